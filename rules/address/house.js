// House numbers in folded text: "29к2", "д. 29, корп. 2", "вл. 15а", "7/5 с1", "23-25".

const WORD_END = '(?![а-я])';
const BLOCK = 'корпус[ае]?|корп|кор|к(?!в[ .]*\\d)';
const BUILDING = 'строени[еяи]|стр|ст|с|сооружение|соор|литера?|лит';
const PART_NUMBER = `\\d{1,5}(?:[а-я](?![а-я\\d]))?|[а-ж]${WORD_END}`;
const PART = `[ ,.]{0,3}(?:(${BLOCK})|${BUILDING})[ .]{0,2}(${PART_NUMBER})`;

const PLOT = 'владени[еяи]|влад|вл|участок|уч';
const NUMBER = new RegExp(`(?:(?:(${PLOT})|(дом[ае]?|д|${BLOCK}))[ .,]{0,3})?(\\d+)`, 'y');
// After a space, a letter with more words behind it is a preposition or an initial.
const LETTER = new RegExp(
  `-?([а-я])(?:${WORD_END}|(?=${PART}))| ([а-я])(?= ?(?:$|[,;()/])|\\.$|${PART})`,
  'y',
);
const SPELT_LETTER = new RegExp(`[ ,.]{0,3}(?:литера?|лит|буква)[ .]{0,2}([а-я])${WORD_END}`, 'y');
const SECOND_NUMBER = / ?(?:(-)|[/\\_]|дробь) ?(\d{1,4})(?:[а-я](?![а-я\d]))?/y;
const NEXT_PART = new RegExp(PART, 'y');

// Houses on one long street can lie a range apart, but "81-6" means block 6 of house 81.
const LONGEST_RANGE = 40;

function matchAt(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The house that starts exactly at `start`, with the `end` of its text, or null. */
export function readHouse(text, start) {
  const head = matchAt(NUMBER, text, start);
  if (!head) return null;
  const number = Number(head[3]);
  const house = {
    number,
    lastNumber: number,
    letter: '',
    second: '',
    block: '',
    building: '',
    isPlot: Boolean(head[1]),
    isMarked: Boolean(head[1] ?? head[2]),
    end: start + head[0].length,
  };
  const take = (pattern) => {
    const found = matchAt(pattern, text, house.end);
    if (found) house.end += found[0].length;
    return found;
  };

  const spelt = take(SPELT_LETTER);
  if (spelt) house.letter = spelt[1];
  else if (!matchAt(NEXT_PART, text, house.end))
    house.letter = take(LETTER)?.[0].match(/[а-я]/)[0] ?? '';
  for (let found = take(SECOND_NUMBER); found; found = take(SECOND_NUMBER)) {
    const span = found[2] - number;
    if (found[1] && span > 0 && span <= LONGEST_RANGE) house.lastNumber = number + span;
    else house.second ||= found[2];
  }
  for (let found = take(NEXT_PART); found; found = take(NEXT_PART)) {
    house[found[1] ? 'block' : 'building'] ||= found[2];
  }
  return house;
}

/** The house in a folded house-number field, whatever stands before it. */
export function findHouse(text) {
  const start = text.search(/\d/);
  if (start < 0) return null;
  // A building without a house number, such as "с1", is not house 1.
  if (/^(?:с|стр|соор)[ .]*$/.test(text.slice(0, start))) return null;
  return readHouse(text, 0) ?? readHouse(text, start);
}

/** The same for every spelling of one house: "6к1", "6 к1" and "6, корпус 1". */
export const houseKey = ({ number, lastNumber, letter, second, block, building, isPlot }) =>
  [number, lastNumber, letter, second, block, building, isPlot].join();

/** A house as a sign would have it: "29А/2 к1". */
export function writeHouse({ number, lastNumber, letter, second, block, building }) {
  const range = lastNumber === number ? '' : `-${lastNumber}`;
  const head = `${number}${letter.toUpperCase()}${range}${second && `/${second}`}`;
  return `${head}${block && ` к${block}`}${building && ` с${building}`}`;
}

// A house with no block or building stands nearest to the first one.
function partGap(one, other) {
  if (one === other) return 0;
  const apart = Math.abs((parseInt(one, 10) || 1) - (parseInt(other, 10) || 1));
  return 1 + apart / (apart + 10);
}

const OTHER_NUMBER_GAP = 10;
const OTHER_SIDE_GAP = 4;
const PLOT_GAP = 0.01;

/** How unlike the `typed` house a `known` one is. Only the order of gaps has a meaning. */
export function houseGap(typed, known) {
  const apart = Math.max(typed.number - known.lastNumber, known.number - typed.lastNumber, 0);
  const isOtherSide = (typed.number - known.number) % 2 !== 0;
  if (apart > 0 || isOtherSide) {
    const details = known.letter || known.block || known.building ? 0.5 : 0;
    return OTHER_NUMBER_GAP + apart + (isOtherSide ? OTHER_SIDE_GAP : 0) + details;
  }
  // People write "35/2" and "35-2" for block 2 as well as for a corner house.
  const isBlockAsSecond = typed.second && !typed.block && typed.second === known.block;
  return (
    (typed.number === known.number ? 0 : 1.5) +
    (typed.lastNumber === known.lastNumber ? 0 : 0.2) +
    (typed.letter === known.letter ? 0 : 2) +
    (isBlockAsSecond ? 0.1 : partGap(typed.block, known.block)) +
    (isBlockAsSecond || typed.second === known.second ? 0 : 0.3) +
    partGap(typed.building, known.building) * 0.8 +
    (typed.isPlot === known.isPlot ? 0 : PLOT_GAP)
  );
}

/** 'house': the one typed. 'building': its number, with another letter or block. Else 'nearest'. */
export function matchOfGap(gap) {
  if (gap <= PLOT_GAP) return 'house';
  return gap < OTHER_NUMBER_GAP ? 'building' : 'nearest';
}
