import { NUMBERED_THROUGH, NUMBERED_THROUGH_WORDS } from './areas.js';
import { fitName } from './fit.js';
import { PLACE_WORDS } from './kinds.js';
import { createLexicon, LIKENESS } from './lexicon.js';
import { localitySpellings } from './locality.js';
import { foldText } from './text.js';
import { readWords, typesStartingWith } from './words.js';
import { remember } from '../collections.js';

// Enough that "Королёва" means Moscow's "Сергея Королёва" before a town's "улица Королёва".
const OUTSIDE_PENALTY = 0.45;
// A street or a station comes before a mall or a park of the same name.
const PLACE_PENALTY = 0.05;
const SAME_SCORE = 0.01;
const SHORTEST_CUT = 4;
const TOWN_MARKERS = ['г', 'город'];

const spellingOf = ({ text, number }) => (number === undefined ? text : String(number));
const isKey = ({ role }) => role === 'key';
const isOwn = ({ role }) => role !== 'type' && role !== 'filler';

/** "г. Тула" is a town though the data has none such, but "Москва г Тверская" names none. */
function isCalledTown(typed, at) {
  const [before, marker, word] = [typed[at - 2], typed[at - 1], typed[at]];
  const startsPhrase = before?.phrase !== word.phrase && marker?.phrase === word.phrase;
  return isKey(word) && startsPhrase && TOWN_MARKERS.includes(marker.text);
}

/** A query may have or lack the words for a place's kind: "Европейский" is "ТЦ Европейский". */
function withPlaceWords(own, placeWords) {
  const isTelling = (word) => isKey(word) && !placeWords.includes(word.text);
  const hasName = own.some(isTelling);
  const absent = placeWords.filter((text) => !own.some((word) => word.text === text));
  return [
    ...own.map((word) =>
      hasName && isKey(word) && !isTelling(word) ? { ...word, role: 'note' } : word,
    ),
    ...absent.map((text) => ({ text, role: 'note' })),
  ];
}

/** The words that a query is compared with, and the name's types apart from them. */
function describeName(words, kind) {
  const types = words.filter(({ role }) => role === 'type').flatMap((word) => word.types);
  let own = words.filter(isOwn).map((word) => {
    const isKeyNumber = word.house || (word.number && types.includes('километр'));
    return { text: spellingOf(word), role: isKeyNumber ? 'key' : word.role };
  });
  // "Новая площадь" and "Набережная улица" are made of common words alone.
  if (!own.some(isKey)) {
    const typeWords = words.filter(({ role }) => role === 'type');
    const named = own.length === 0 || typeWords.length > 1 ? typeWords : [];
    own = [...own, ...named.filter((word) => word.types[0] !== 'улица')].map(({ text }) => ({
      text,
      role: 'key',
    }));
  }
  if (kind in PLACE_WORDS) own = withPlaceWords(own, PLACE_WORDS[kind].split(' '));
  // "Станция" is read as a word for the metro.
  return {
    words: own,
    types: kind === 'metro' || kind === 'station' ? [...types, 'метро'] : types,
  };
}

/** Streets and places, found by their names as people type them. Each holds its `entries`. */
export function createNameIndex() {
  const lexicon = createLexicon();
  const namesByKey = new Map();
  const wordsByArea = new Map();
  const areaWords = new Set();
  const localities = new Set();
  for (const word of Object.values(PLACE_WORDS).join(' ').split(' ')) lexicon.add(word);

  function wordsOfArea(area) {
    return remember(wordsByArea, area, () => {
      const words =
        area === NUMBERED_THROUGH
          ? NUMBERED_THROUGH_WORDS
          : readWords(foldText(area)).filter(isKey).map(spellingOf);
      words.forEach((word) => areaWords.add(word));
      return words;
    });
  }

  /**
   * Spellings of one name in one area ("ул. Усачёва", "Усачева улица") give the same object.
   * `notes` are words that help to find it, and that a query need not have.
   */
  function nameFor(words, { kind, notes, area = '', isOutside = false }) {
    const name = describeName(words, kind);
    for (const note of notes.filter(isOwn))
      name.words.push({ text: spellingOf(note), role: 'note' });
    const spellings = name.words.map(({ text }) => text);
    const key = [kind, area, isOutside, ...spellings.concat(name.types).sort()].join('|');
    return remember(namesByKey, key, () => {
      // "Парк" alone would lead to every park.
      const leading =
        kind in PLACE_WORDS ? name.words.filter(({ role }) => role !== 'note') : name.words;
      for (const spelling of new Set(leading.map(({ text }) => text))) lexicon.add(spelling, name);
      return Object.assign(name, {
        kind,
        area,
        isOutside,
        isCommon: !words.some(isKey) && !notes.some(isKey),
        lastKey: name.words.findLast(isKey),
        areaWords: wordsOfArea(area),
        entries: [],
        size: 0,
      });
    });
  }

  function readingsOf(word, next) {
    const isUnfinished = !next && !word.house;
    if (word.house || !(isOwn(word) || isUnfinished)) return new Map([[word.text, LIKENESS.same]]);
    // "Ленингр. пр-т" and "профсоюз 5"
    const isLastOfName = next?.phrase === word.phrase && (next.house || next.role === 'type');
    const mayBeCut =
      word.text.length >= SHORTEST_CUT && !word.isArea && (word.isCut || isLastOfName);
    const isFirstHalf = next?.phrase === word.phrase && isKey(next);
    const readings = /^\d/.test(word.text)
      ? new Map()
      : lexicon.readingsOf(word.text, { isUnfinished, mayBeCut, isFirstHalf });
    return word.role === 'ordinal' ? readings.set(spellingOf(word), LIKENESS.same) : readings;
  }

  function readQuery(query) {
    const typed = readWords(foldText(query));
    const keys = typed.filter(isKey);
    // A town's name comes first or stands apart. Elsewhere it is a word like any other.
    const standsApart = ({ phrase }) =>
      keys.every((key) => key.phrase !== phrase || areaWords.has(key.text));
    typed.forEach((word, at) => {
      const isKnownArea = areaWords.has(word.text) && (word === keys[0] || standsApart(word));
      word.isArea = isKnownArea || isCalledTown(typed, at);
      word.readings = readingsOf(word, typed[at + 1]);
    });
    const last = typed.at(-1);
    if (typed.length > 1 && isOwn(last) && !last.house) last.types = typesStartingWith(last.text);
    return typed;
  }

  function fitsThrough(words, typed) {
    const names = new Set();
    for (const word of new Set(words.flatMap(({ readings }) => [...readings.keys()]))) {
      for (const name of lexicon.namesWith(word)) names.add(name);
    }
    const fits = [];
    for (const name of names) {
      const fit = fitName(name, typed);
      if (!fit) continue;
      const penalty =
        (name.isOutside ? OUTSIDE_PENALTY : 0) + (name.kind in PLACE_WORDS ? PLACE_PENALTY : 0);
      fits.push({ name, ...fit, rank: fit.score - penalty });
    }
    return fits;
  }

  /** `{ name, house, isSure, score }` for each name that the query may mean, best first. */
  function find(query) {
    const typed = readQuery(query);
    // Common words lead to hundreds of names, so they are followed only when the others fail.
    const telling = typed.filter((word) => isKey(word) && word.types.length === 0);
    let fits = fitsThrough(telling, typed);
    const isAnswer = ({ isSure, house, spareHouse }) => isSure && (house || !spareHouse);
    if (!fits.some(isAnswer)) fits = fitsThrough(typed, typed);
    return fits.sort(
      (one, other) =>
        other.isSure - one.isSure ||
        other.rank - one.rank ||
        one.start - other.start ||
        isStationFirst(other, typed) - isStationFirst(one, typed) ||
        Boolean(one.name.area) - Boolean(other.name.area) ||
        other.name.size - one.name.size,
    );
  }

  /** Whether the query names a town, and a street or a place in it. */
  function isInNamedArea(query) {
    const [best] = find(query);
    return Boolean(best?.isSure && best.isInArea);
  }

  /** Notes a district or a station, which people name before a street. */
  const addLocality = (label) => localitySpellings(label).forEach((name) => localities.add(name));

  const { isKnown, respell } = lexicon;
  return { nameFor, find, isInNamedArea, addLocality, localities, isKnown, respell };
}

/** A bare "Тверская" is the station, and "Ленинский проспект" the street. */
function isStationFirst({ name }, typed) {
  return (name.kind === 'metro') !== typed.some(({ role }) => role === 'type');
}

/** The fits that may give a house: sure ones that explain the query as well as the best does. */
export function fitsWithHouse(fits) {
  const [best] = fits;
  if (!best?.isSure || !best.house) return [];
  return fits.filter(
    ({ isSure, house, score }) =>
      isSure && house === best.house && score >= best.score - SAME_SCORE,
  );
}
