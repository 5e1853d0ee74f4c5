// How well one name (a street or a place) explains the words of a query.
import { LIKENESS } from './lexicon.js';

const FOUND = { key: 1, qualifier: 0.5, ordinal: 0.5, title: 0.3, note: 0.5 };
const MISSING = { key: 0.4, qualifier: 0.3, ordinal: 0.3, title: 0, note: 0 };
const TYPE_SCORE = 0.5;
const HOUSE_SCORE = { adjacent: 0.6, apart: 0.1 };
const AREA_SCORE = 1;
const DOUBT_PENALTY = 0.5;
const LONGEST_INITIAL = 3;

const isDistinction = ({ role }) => role === 'qualifier' || role === 'ordinal';
const isPadding = (role) => role === 'type' || role === 'filler';
const isStranger = ({ role, types, isArea }) => role === 'key' && types.length === 0 && !isArea;

/** "Парковая 3" is a house; "3 Парковая" and "Парковая 3, д. 5" are the third such street. */
function mayClaim(word, typed, at) {
  const { house } = typed[at];
  if (!house) return true;
  if (house.isMarked || house.letter || house.block || house.building) return false;
  return word.role === 'key' || typed[at + 1]?.phrase === typed[at].phrase || typed[at + 1]?.house;
}

const isShortFor = (short, whole) =>
  whole.text.startsWith(short.text) &&
  (short.text.length <= LONGEST_INITIAL || whole.role !== 'key');

/** Pairs the name's words with typed ones. `paired[i]` is the partner of `typed[i]`. */
function pairWords(name, typed) {
  const fit = { paired: [], missing: [], score: 0, first: typed.length, last: -1, keys: 0 };
  const pair = (word, at, likeness) => {
    fit.paired[at] = word;
    fit.score += FOUND[word.role] * likeness;
    fit.isRespelt ||= likeness === LIKENESS.misspelt && word.role === 'key';
    fit.first = Math.min(fit.first, at);
    fit.last = Math.max(fit.last, at);
  };

  const isCloser = (earlier, later) => {
    const houseAt = typed.findIndex(({ house }, at) => house && at > earlier);
    return houseAt > later && typed[earlier].phrase !== typed[later].phrase;
  };

  const unpaired = [];
  for (const word of name.words) {
    let bestAt = -1;
    let best = 0;
    for (let at = 0; at < typed.length; at += 1) {
      const likeness = typed[at].readings.get(word.text) ?? 0;
      // Of a word typed twice, the one that stands closer before a house counts.
      const isBetter =
        likeness > best || (likeness > 0 && likeness === best && isCloser(bestAt, at));
      if (isBetter && !fit.paired[at] && mayClaim(word, typed, at)) {
        bestAt = at;
        best = likeness;
      }
    }
    if (bestAt < 0) unpaired.push(word);
    else pair(word, bestAt, best);
    if (bestAt >= 0 && word.role === 'key') fit.keys += 1;
  }

  // Initials and short forms count only beside a whole word: "Б. Якиманка", "Ак. Королёва".
  for (const word of unpaired) {
    const at = typed.findIndex(
      (other, index) =>
        index >= fit.first - 2 &&
        index <= fit.last + 2 &&
        !fit.paired[index] &&
        other.number === undefined &&
        word.role !== 'note' &&
        (isShortFor(other, word) || (word.role !== 'key' && isShortFor(word, other))),
    );
    if (at >= 0) pair(word, at, LIKENESS.initial);
    else fit.missing.push(word);
  }
  return fit;
}

/** Walks outwards from the paired words, and notes what else seems part of the typed name. */
function readNeighbours(typed, fit) {
  const near = {
    typeWords: [],
    hasDistinction: false,
    hasStranger: false,
    hasTitle: false,
    end: fit.last,
  };
  function visit(at, step) {
    const word = typed[at];
    if (!word || word.role === 'filler' || word.isArea) return false;
    const isPastComma = word.phrase !== typed[at - step].phrase;
    if (word.house) {
      // A bare number in front is an ordinal if a house follows: "3 Парковая 5".
      const isHouseNext = typed.some(({ house }, index) => house && index > fit.last);
      if (step < 0 && !isPastComma && !word.house.isMarked && isHouseNext)
        near.hasDistinction = true;
      return false;
    }
    if (word.types.length > 0) {
      if (isPastComma && near.typeWords.length > 0) return false;
      near.typeWords.push(word);
    } else if (isPastComma && word.role !== 'ordinal') {
      return false;
    } else if (isDistinction(word)) {
      near.hasDistinction = true;
    } else if (word.role === 'title') {
      near.hasTitle = true;
    } else {
      if (fit.paired[at - step]) near.hasStranger = true;
      return false;
    }
    near.end = Math.max(near.end, at);
    return true;
  }
  for (let at = fit.first + 1; at < fit.last; at += 1) if (!fit.paired[at]) visit(at, 1);
  for (let at = fit.first - 1; visit(at, -1); at -= 1);
  for (let at = fit.last + 1; visit(at, 1); at += 1);
  return near;
}

/** "кв. 5" is a flat, but "Капотня, 2 кв. 5" is house 5 of the second quarter. */
const isFlat = (name, typed, at) => typed[at - 1].text === 'кв' && !name.types.includes('квартал');

/** The house that follows the name, unless another street stands between; else one before it. */
function findTypedHouse(name, typed, fit, near) {
  let isAdjacent = true;
  for (let at = fit.first + 1; at < typed.length; at += 1) {
    const { house, role } = typed[at];
    if (fit.paired[at] || (house && isFlat(name, typed, at))) continue;
    if (house) return { house, isAdjacent };
    if (at <= near.end) continue;
    if (role === 'type') return null;
    if (role !== 'filler') isAdjacent = false;
  }
  // "д. 5 по ул. Поречной", but not "Туристская, 6 (бульвар Яна Райниса)".
  const at = typed.findLastIndex(({ role }, index) => index < fit.first && !isPadding(role));
  const isFree = typed[at]?.house && (at === 0 || typed[at - 1].role === 'filler');
  return isFree ? { house: typed[at].house, isAdjacent: false } : null;
}

function compareTypes(name, typeWords) {
  const agrees = ({ types }) => types.some((type) => name.types.includes(type));
  const agreeing = Math.min(typeWords.filter(agrees).length, name.types.length);
  // "ул." is put before anything: "ул. Керамический проезд".
  const isHabit = ({ types }) => agreeing > 0 && types[0] === 'улица';
  const isOther = (word) => word.role === 'type' && !agrees(word) && !isHabit(word);
  return { agreeing, hasOtherType: name.types.length > 0 && typeWords.some(isOther) };
}

/**
 * `{ score, house, spareHouse, isSure, isWhole, isInArea, start }`, or null if the query names
 * something else. A name that is not sure may be another street than the one meant, so it is
 * offered without a house. `spareHouse` is a typed number that is no part of the name, on this
 * street or not.
 */
export function fitName(name, typed) {
  const fit = pairWords(name, typed);
  if (fit.last < 0) return null;
  const near = readNeighbours(typed, fit);
  const found = name.kind === 'street' ? findTypedHouse(name, typed, fit, near) : null;
  const lacksKey = fit.missing.some(({ role }) => role === 'key');
  const lacksLastKey = fit.missing.includes(name.lastKey);
  const spareWords = typed.filter((word, at) => !fit.paired[at] && isStranger(word));

  if (near.hasDistinction && (lacksKey || fit.missing.some(isDistinction))) return null;
  const hasOnlyNumbers = typed.every((word, at) => !fit.paired[at] || word.number !== undefined);
  if (lacksKey && (near.hasStranger || hasOnlyNumbers)) return null;
  // Half a name is enough only when nothing else was typed.
  if ((fit.keys === 0 || lacksLastKey) && spareWords.length > 0) return null;
  if (fit.keys === 0 && lacksKey && found) return null;
  // "Большая улица" is not in "Большая улица Полянка".
  if (name.isCommon && spareWords.some(({ phrase }) => phrase === typed[fit.last].phrase))
    return null;

  const { agreeing, hasOtherType } = compareTypes(name, near.typeWords);
  const areas = typed.filter(({ isArea }, at) => isArea && !fit.paired[at]);
  const isInArea = areas.some(({ text }) => name.areaWords.includes(text));
  const isTownUnknown = name.isOutside && !name.area;
  const doubts = [
    hasOtherType && fit.paired.some(({ role }) => role !== 'note'),
    near.hasStranger,
    near.hasDistinction,
    // "Л. Бабушкина" is not "Ивана Бабушкина".
    near.hasTitle && fit.missing.some(({ role }) => role === 'key' || role === 'title'),
    areas.length > 0 && !isInArea && !isTownUnknown,
    // "Тверская улица, 5" is a whole name, and not the first half of "Тверская-Ямская".
    lacksLastKey && near.typeWords.length > 0 && found,
    // "Таманская" may be a slip for "Таганская", or a street that the data lacks.
    fit.isRespelt,
  ].filter(Boolean).length;
  if (doubts > (name.isCommon ? 0 : 1)) return null;
  const score =
    fit.score -
    fit.missing.reduce((sum, { role }) => sum + MISSING[role], 0) +
    agreeing * TYPE_SCORE -
    doubts * DOUBT_PENALTY +
    (found ? HOUSE_SCORE[found.isAdjacent ? 'adjacent' : 'apart'] : 0) +
    (isInArea ? AREA_SCORE : 0);
  const isWhole = fit.missing.every(({ role }) => MISSING[role] === 0);
  const spareHouse =
    found?.house ?? typed.findLast(({ house }, at) => house && !fit.paired[at])?.house;
  return {
    score,
    house: found?.house ?? null,
    spareHouse,
    isSure: doubts === 0,
    isWhole,
    isInArea,
    start: fit.first,
  };
}
