import { readHouse } from './house.js';
import { numeralsAsDigits } from './numerals.js';
import { stemOf } from './text.js';

const list = (words) => words.trim().split(/\s+/);

// Each type with its short forms. A short form may stand for several types.
const TYPES = {
  улица: 'ул',
  переулок: 'пер переулке переулка переулку п-к',
  проспект: 'пр просп пр-т пр-кт пр-кте пр-те пркт прт п-т',
  проезд: 'пр пр-д пр-зд прд',
  бульвар: 'б-р бул бульв бр',
  шоссе: 'ш шос',
  набережная: 'наб',
  площадь: 'пл площади',
  тупик: 'туп',
  аллея: 'ал',
  линия: 'лин',
  просек: 'пр',
  микрорайон: 'мкр мкрн мкр-н м-н',
  квартал: 'кв-л',
  километр: 'км',
  метро: 'м ст станция',
};
const TYPE_NAMES = Object.keys(TYPES);

const QUALIFIERS = list('больш мал верхн нижн средн нов стар');
const SHORT_QUALIFIERS = list('б бол');
const TITLES = list(`
  академик маршал генерал адмирал летчик авиаконструктор конструктор архитектор скульптор
  космонавт геро профессор писател поэт композитор художник доктор капитан братьев имен год`);
const FILLERS = list(`
  москва мск подмосковье россия рф г город обл область район р-н округ поселение поселок пос п деревня дер село
  д дом дома вл владение к корп корпус с стр строение у на в во по за от до со и им около возле
  вблизи напротив рядом между перед угол двор дворе парковка стоянка кв подъезд
  цао сао свао вао ювао юао юзао зао сзао зелао тинао`);

const QUALIFIER = { role: 'qualifier', types: [] };
const TITLE = { role: 'title', types: [] };
const KEY_WORD = { role: 'key', types: [] };

function describeWords() {
  const words = new Map();
  for (const word of FILLERS) words.set(word, { role: 'filler', types: [] });
  for (const word of SHORT_QUALIFIERS) words.set(word, QUALIFIER);
  for (const [type, shortForms] of Object.entries(TYPES)) {
    for (const word of [type, ...list(shortForms)]) {
      words.set(word, { role: 'type', types: [...(words.get(word)?.types ?? []), type] });
    }
  }
  return words;
}
const BY_WORD = describeWords();
const BY_STEM = new Map([
  ...QUALIFIERS.map((stem) => [stem, QUALIFIER]),
  ...TITLES.map((stem) => [stem, TITLE]),
  ...TYPE_NAMES.map((type) => [stemOf(type), { role: 'type', types: [type] }]),
]);

// Initials tell streets apart no better than titles do.
const describe = (word) =>
  BY_WORD.get(word) ?? BY_STEM.get(stemOf(word)) ?? (word.length > 2 ? KEY_WORD : TITLE);

const LETTERS = 'a-zа-я\\u00df-\\u024f\\u0450-\\u04ff';
const HYPHENATED = [...BY_WORD.keys()].filter((word) => word.includes('-')).join('|');
const ORDINAL_ENDING = '(?:(?: ?- ?| )?(?:[аь]?я|[оыи]?й|[оь]е|о?го)|-(?:е|[тм]?и))';
const ESTATE = '(?:мкрн?|мкр-н|м-н|микрорайон|квартал|кв-л)';
// "МКАД, 41 км" is the 41st kilometre and "1 мкр 23" in the first microdistrict: neither is a house.
const COUNTED = ` ?(?:км|километр|${ESTATE}\\.?(?: ?$|,| ?\\d| д(?:ом)?[ .\\d]))`;
const ORDINAL = `(\\d+)(?:${ORDINAL_ENDING}(?![${LETTERS}])|(?=${COUNTED}))`;
// "мкр. В, 50" is named by a letter, but in "мкр. д. 5" the letter belongs to the house.
const LETTERED = new RegExp(`${ESTATE}[. "«]+(?![дк][ .]*\\d)[а-я](?![а-я])`, 'g');
const PIECE = new RegExp(
  `([,;()]| - )|${ORDINAL}|(?:${HYPHENATED})(?![${LETTERS}])|[${LETTERS}]+|\\d+`,
  'g',
);
const POSTCODE = /^\d{6}$/;
// Numbers that are neither a house nor part of a name: "подъезд 4", "2-й этаж", "в 50 м от".
const NUMBERED_THING = '(?:подъезд|этаж|эт|квартира|офис|оф|помещение|пом|выход)';
const OTHER_NUMBER = new RegExp(
  [
    `(?<![а-я])${NUMBERED_THING}[. ]*\\d+`,
    `\\d+${ORDINAL_ENDING}? ${NUMBERED_THING}(?![а-я]|[. ]*\\d)`,
    `\\d+ ?(?:м|метр[а-я]*)\\.? от(?![а-я])`,
  ].join('|'),
  'g',
);

/**
 * The words of a folded address, each `{ text, role, types, number, house, phrase, isCut }`.
 * Roles: 'key' (tells streets apart), 'qualifier' ("большая"), 'ordinal', 'title' ("академика"),
 * 'type', 'filler', and 'number', which is a `house` unless a name claims it ("8 марта").
 * Commas and brackets start a new `phrase`. A word `isCut` if a full stop follows it.
 */
export function readWords(folded) {
  const text = numeralsAsDigits(folded).replace(OTHER_NUMBER, '');
  const letterEnds = [...text.matchAll(LETTERED)].map((name) => name.index + name[0].length);
  const words = [];
  let phrase = 0;
  PIECE.lastIndex = 0;
  for (let piece = PIECE.exec(text); piece; piece = PIECE.exec(text)) {
    const [spelling, punctuation, ordinal] = piece;
    if (punctuation) phrase += 1;
    if (punctuation || POSTCODE.test(spelling)) continue;

    const house = ordinal ? null : readHouse(text, piece.index);
    const { role, types } = letterEnds.includes(PIECE.lastIndex) ? KEY_WORD : describe(spelling);
    const isCut = text[PIECE.lastIndex] === '.';
    const word = { text: spelling, role, types, number: undefined, house, phrase, isCut };
    if (ordinal) Object.assign(word, { text: ordinal, role: 'ordinal', number: Number(ordinal) });
    if (house) {
      Object.assign(word, { text: String(house.number), role: 'number', number: house.number });
      PIECE.lastIndex = house.end;
    }
    words.push(word);
  }
  // "м. Сокол" is a station, but a station has no houses: "М. Бронная, 5" is "Малая".
  if (words.at(-1)?.house) {
    for (const word of words)
      if (word.text === 'м' && word.role === 'type') Object.assign(word, QUALIFIER);
  }
  return words;
}

/** The types that an unfinished word may turn out to be. */
export const typesStartingWith = (text) => TYPE_NAMES.filter((type) => type.startsWith(text));

/** The words that are known whatever the data holds. */
export const COMMON_WORDS = [...BY_WORD.keys()];
