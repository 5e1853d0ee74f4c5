import {
  countCharacters,
  formatCoordinates,
  isInMoscow,
  parseCoordinates,
  SPOT_SIZES,
  TEXT_LIMITS,
} from '../../rules/index.js';
import { lettersOf } from './columns.js';
import { plainText } from './plainText.js';

const KIND_WORDS = {
  courtyard: ['courtyard', 'yard', 'двор', 'водворе'],
  street: ['street', 'улица', 'наулице'],
  mall_lot: ['malllot', 'mall', 'shoppingcentre', 'тц', 'утц', 'торговыйцентр', 'уторговогоцентра'],
  metro: ['metro', 'nearmetro', 'метро', 'уметро'],
  park: ['park', 'nearapark', 'парк', 'упарка'],
};

const kindOf = (text = '') =>
  Object.keys(KIND_WORDS).find((kind) => KIND_WORDS[kind].includes(lettersOf(text))) ?? 'other';

/** `[fewest, most]` cars in "12", "5–10 мест", "20+" or "более 20"; else nothing. */
function carsIn(text) {
  const bare = text.replace(/\p{Pd}/gu, '-').replace(/[\s\p{L}]/gu, '');
  const [, fewest, most = fewest, plus] = /^(\d+)(?:-(\d+)|(\+))?$/.exec(bare) ?? [];
  const isOpen = plus || /более|больше|свыше|over/i.test(text);
  return fewest ? [Number(fewest), isOpen ? Infinity : Number(most)] : [];
}

function conditionsOf(text = '') {
  const [fewest, most] = carsIn(text);
  const size = SPOT_SIZES.find((one) => fewest >= carsIn(one)[0] && most <= carsIn(one)[1]);
  return size ? { size } : {};
}

// A spreadsheet saves a number as its cell shows it, and two decimals are about a kilometre.
const isRounded = (degrees) => Number(degrees.toFixed(2)) === degrees;

const oneLine = (text) => plainText(text).replaceAll('\n', ' ');

/** The point's `{ lat, lon }`, or the `reason` why it has none that a spot may have. */
export function placeOf(point) {
  const { position, problem } = parseCoordinates(point.position);
  if (problem === 'swapped')
    return { reason: 'outside Moscow: latitude and longitude look swapped' };
  if (problem === 'ambiguous') return { reason: 'no position: its commas can be read in two ways' };
  if (!position) return { reason: 'no position' };
  return isInMoscow(position) ? position : { reason: 'outside Moscow' };
}

/** A point's spot, and `remarks` on it for the report. */
export async function spotOfPoint(point, { lat, lon }, addressAt) {
  const name = oneLine(point.name);
  const address =
    oneLine(point.address) ||
    (await addressAt({ lat, lon })) ||
    name ||
    formatCoordinates({ lat, lon });
  const texts = {
    address,
    description: plainText(point.description) || (name === address ? '' : name),
  };
  const shortened = Object.keys(texts).filter(
    (field) => countCharacters(texts[field]) > TEXT_LIMITS[field].max,
  );
  for (const field of shortened) {
    texts[field] = `${[...texts[field]].slice(0, TEXT_LIMITS[field].max - 1).join('')}…`;
  }
  const fields = {
    lat,
    lon,
    ...texts,
    kind: kindOf(point.kind),
    conditions: conditionsOf(point.size),
  };
  const remarks = shortened.map((field) => `${field} shortened`);
  if ([lat, lon].every(isRounded)) remarks.push('its position looks rounded, and may be far off');
  return { fields, remarks };
}
