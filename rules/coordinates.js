import { isInMoscow } from './geo.js';
import { positionSchema } from './schemas.js';

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const MAX_LENGTH = 2000;

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES = String.raw` ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?")?`;
// A sign, degrees, minutes and seconds, with the hemisphere before or after.
const ANGLE = new RegExp(
  String.raw`^(?:([nsew]) ?)?([+-])?(${DECIMAL})(?: ?°(?:${MINUTES})?)?(?: ?([nsew]))?$`,
);

// Each link gives latitude and longitude in its own order. A pin's position beats the view's.
const LINK_PAIR = String.raw`(-?\d+\.\d+), ?(-?\d+\.\d+)`;
const LINKS = [
  { host: /google\./, pair: String.raw`!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)` },
  { host: /^geo:|google\.|apple\./, pair: `[?&](?:q|query|ll|coordinate)=${LINK_PAIR}` },
  { host: /google\./, pair: `/@${LINK_PAIR}` },
  { host: /^geo:/, pair: `^geo:${LINK_PAIR}` },
  { host: /yandex\./, pair: String.raw`[?&](?:pt|\w+\[point\])=${LINK_PAIR}`, lonFirst: true },
  { host: /yandex\./, pair: `[?&]ll=${LINK_PAIR}`, lonFirst: true },
  { host: /2gis\./, pair: `/${LINK_PAIR}`, lonFirst: true },
  { host: /2gis\./, pair: `[?&]m=${LINK_PAIR}`, lonFirst: true },
];

function readLink(text) {
  const link = text.replace(/%(2c|5b|5d|20)/g, decodeURIComponent);
  for (const { host, pair, lonFirst } of LINKS) {
    const [lat, lon] = (host.test(link) && link.match(pair)?.slice(1).map(Number)) || [];
    if (lat !== undefined) return [lonFirst ? { lat: lon, lon: lat } : { lat, lon }];
  }
  return [];
}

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
    .replace(/(?:latitude|lat|широта) ?[:=]?/g, 'n')
    .replace(/(?:longitude|long|lon|lng|долгота) ?[:=]?/g, 'e')
    .replace(/^ | ?[.,;]? ?$/g, '');
}

function readAngle(text) {
  const [, before, sign, ...rest] = text.match(ANGLE) ?? [];
  const after = rest.pop();
  const [degrees, minutes, seconds] = rest.map((part) => Number(part?.replace(',', '.') ?? 0));
  if (!(minutes < 60 && seconds < 60) || (before && after)) return undefined;
  const hemisphere = before ?? after;
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  return {
    value: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis: hemisphere && ('ns'.includes(hemisphere) ? 'lat' : 'lon'),
  };
}

/** Every way to read the text as two angles, since a comma may be a separator or a decimal sign. */
function readPairs(text) {
  return [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(({ index, 0: separator }) => {
    const first = readAngle(text.slice(0, index));
    const second = readAngle(text.slice(index + separator.length));
    if (!first || !second || (first.axis && first.axis === second.axis)) return [];
    const lonFirst = first.axis === 'lon' || second.axis === 'lat';
    const [lat, lon] = lonFirst ? [second, first] : [first, second];
    return [{ lat: lat.value, lon: lon.value }];
  });
}

/**
 * Reads coordinates as people paste them: "55.75, 37.61", "55,75 37,61", degrees and minutes, or
 * a map's link. Gives `{ position }`, which may lie outside Moscow, or `{ problem }`: 'unreadable',
 * 'link' (it holds no position), 'ambiguous', 'outOfRange', or 'swapped' with a `suggestion`.
 */
export function parseCoordinates(input) {
  if (input.length > MAX_LENGTH) return { problem: 'unreadable' };
  const text = input.trim().toLowerCase();
  const isLink = /^geo:|https?:\/\//.test(text);
  const readings = isLink ? readLink(text) : readPairs(tidy(text));
  if (readings.length === 0) return { problem: isLink ? 'link' : 'unreadable' };
  // "55,75" is more likely half a position than a whole one.
  if (readings.length > 1 || /^\d+,\d+$/.test(text)) return { problem: 'ambiguous' };
  const [position] = readings;
  const suggestion = { lat: position.lon, lon: position.lat };
  if (isInMoscow(suggestion)) return { problem: 'swapped', suggestion };
  return positionSchema.safeParse(position).success ? { position } : { problem: 'outOfRange' };
}
