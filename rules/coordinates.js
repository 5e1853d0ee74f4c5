import { isInMoscow } from './geo.js';
import { readMapLinks } from './mapLinks.js';
import { positionSchema } from './schemas.js';

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const MAX_LENGTH = 2000;

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES = String.raw`(${DECIMAL})(?: ?'|(?= |$|[nsew]))(?: ?(${DECIMAL})(?: ?")?)?`;
// A sign, degrees, minutes and seconds, with the hemisphere before or after.
const ANGLE = new RegExp(
  String.raw`^(?:([nsew]) ?)?([+-])?(${DECIMAL})(?:( ?° ?| )(?:${MINUTES})?)?(?: ?([nsew]))?$`,
);
// Four decimals are too many for a price or a time.
const PAIR_AMONG_WORDS = /(?:^|[^\d.,-])(\d\d[.,]\d{4,}[,;]? ?\d\d[.,]\d{4,})(?![.,]?\d)/g;
const ANGLE_AMONG_WORDS = String.raw`\d{2,3}(?:[.,]\d{1,15})? ?°(?:[\d '".,]*[\d'"])?`;
const ANGLES_AMONG_WORDS = new RegExp(
  `n ?${ANGLE_AMONG_WORDS},? e ?${ANGLE_AMONG_WORDS}|${ANGLE_AMONG_WORDS} ?n,? ${ANGLE_AMONG_WORDS} ?e`,
  'g',
);

function tidy(text) {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/с\.? ?ш\.?/g, 'n')
    .replace(/ю\.? ?ш\.?/g, 's')
    .replace(/в\.? ?д\.?/g, 'e')
    .replace(/з\.? ?д\.?/g, 'w')
    .replace(/(^|[^а-я])([св])(?![а-я])/g, (all, start, side) => start + (side === 'с' ? 'n' : 'e'))
    .replace(/(?:latitude|lat|широта) ?[:=]?/g, 'n')
    .replace(/(?:longitude|long|lon|lng|долгота) ?[:=]?/g, 'e')
    .replace(/([\d°'"][ns])(?=\d)|([\d°'"])(?=[ew] ?\d)/g, '$& ')
    .replace(/^ | ?[.,;]? ?$/g, '');
}

function readAngle(text) {
  const [isAngle, before, sign, whole, mark, ...rest] = text.match(ANGLE) ?? [];
  const after = rest.pop();
  if (!isAngle || (before && after)) return undefined;
  const parts = [whole, ...rest].filter(Boolean).map((part) => Number(part.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger))
    return undefined;
  const hemisphere = before ?? after;
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  return {
    value: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis: hemisphere && ('ns'.includes(hemisphere) ? 'lat' : 'lon'),
    partCount: parts.length,
    isBare: parts.length > 1 && mark === ' ',
  };
}

/** Every way to read the text as two angles, since a comma may be a separator or a decimal sign. */
function readPairs(text) {
  return [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(({ index, 0: separator }) => {
    const first = readAngle(text.slice(0, index));
    const second = readAngle(text.slice(index + separator.length));
    if (!first || !second || (first.axis && first.axis === second.axis)) return [];
    // With only spaces between the numbers, nothing else shows where one angle ends.
    if ((first.isBare || second.isBare) && first.partCount !== second.partCount) return [];
    const lonFirst = first.axis === 'lon' || second.axis === 'lat';
    const [lat, lon] = lonFirst ? [second, first] : [first, second];
    return [{ lat: lat.value, lon: lon.value }];
  });
}

function readTyped(text) {
  const readings = readPairs(tidy(text));
  if (readings.length > 0) return readings;
  const pairs = [...text.matchAll(PAIR_AMONG_WORDS)].map(([, pair]) => pair);
  return [...pairs, ...(tidy(text).match(ANGLES_AMONG_WORDS) ?? [])].flatMap(readPairs);
}

/**
 * Reads coordinates as people paste them: "55.75, 37.61", "55,75 37,61", degrees and minutes, or
 * a map's link, alone or among words.
 * Gives `{ position }`, which may lie outside Moscow, or `{ problem }`: 'unreadable',
 * 'link' (it holds no position), 'ambiguous', 'outOfRange', or with a `suggestion`, 'swapped' or
 * 'searchCentre' (the link searches for a name around that point).
 */
export function parseCoordinates(input) {
  if (input.length > MAX_LENGTH) return { problem: 'unreadable' };
  const text = input.trim().toLowerCase();
  const { targets, geoPoints, rest } = readMapLinks(text);
  // Two whole numbers in a link are a search for a house.
  const inLinks = targets.map((target) => (/[.°]/.test(target) ? readPairs(tidy(target)) : []));
  const readings = inLinks.find((found) => found.length > 0) ?? readTyped(rest);
  if (readings.length === 0) {
    const [suggestion] = geoPoints.flatMap(readPairs);
    if (suggestion) return { problem: 'searchCentre', suggestion };
    return { problem: targets.length > 0 ? 'link' : 'unreadable' };
  }
  // "55,75" is more likely half a position than a whole one.
  if (readings.length > 1 || /^\d+,\d+$/.test(text)) return { problem: 'ambiguous' };
  const [position] = readings;
  const suggestion = { lat: position.lon, lon: position.lat };
  if (isInMoscow(suggestion)) return { problem: 'swapped', suggestion };
  return positionSchema.safeParse(position).success ? { position } : { problem: 'outOfRange' };
}
