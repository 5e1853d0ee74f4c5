import { soundOf } from './latin.js';
import { COMMON_WORDS } from './words.js';
import { isAdjective, isOneSlipApart, isSignForm, stemOf } from './text.js';
import { remember } from '../collections.js';

/** How well a typed word stands for a known one. */
export const LIKENESS = { same: 1, inflected: 0.8, unfinished: 0.7, misspelt: 0.6, initial: 0.5 };

// Shorter words are one slip away from too many real names.
const SHORTEST_MISSPELT = 7;
const SHORTEST_CLIPPED = 5;

const fileUnder = (map, key, value) => remember(map, key, () => []).push(value);

const startKey = (word) => word.slice(0, 2);
// A slip in the first letter is rare, and often another street: Душинская, Тушинская.
const shapeKey = (word, length) => `${word[0]}${length}`;

/** Every word of the known names, and which names hold it. */
export function createLexicon() {
  const namesByWord = new Map();
  const byStem = new Map();
  const byStart = new Map();
  const byShape = new Map();
  const sounds = new Map();

  /** Without a `name` the word is understood, but leads nowhere. */
  function add(word, name) {
    if (!namesByWord.has(word)) {
      fileUnder(byStem, stemOf(word), word);
      fileUnder(byStart, startKey(word), word);
      fileUnder(byShape, shapeKey(word, word.length), word);
    }
    const names = remember(namesByWord, word, () => []);
    if (name) names.push(name);
  }

  function misspellingsOf(typed) {
    return [-1, 0, 1]
      .flatMap((more) => byShape.get(shapeKey(typed, typed.length + more)) ?? [])
      .filter((word) => isOneSlipApart(typed, word));
  }

  const startingWith = (start) =>
    byStart.get(startKey(start))?.filter((word) => word.startsWith(start));

  /** A Map from each known word that `typed` may stand for to its likeness. */
  function readingsOf(typed, { isUnfinished, mayBeCut, isFirstHalf }) {
    const readings = new Map();
    const note = (words, likeness) => words?.forEach((word) => readings.set(word, likeness));
    // A word that names something as it stands is not taken for a slip or a short form.
    const isKnown = namesByWord.has(typed);
    if (!isKnown && typed.length >= SHORTEST_MISSPELT)
      note(misspellingsOf(typed), LIKENESS.misspelt);
    // "Комсомола" may be "Комсомольский" clipped and declined, which is as unsure as a slip.
    const stem = stemOf(typed);
    if (mayBeCut && !isKnown && stem.length >= SHORTEST_CLIPPED)
      note(startingWith(stem), LIKENESS.misspelt);
    if (isUnfinished || (mayBeCut && !isKnown)) note(startingWith(typed), LIKENESS.unfinished);
    // "Кедровой" is a form of "Кедровая", but "Кедрова" for it is at best a slip.
    for (const word of byStem.get(stem) ?? []) {
      const isSlip =
        isSignForm(typed) && isSignForm(word) && !(isUnfinished && word.startsWith(typed));
      readings.set(word, isSlip ? LIKENESS.misspelt : LIKENESS.inflected);
    }
    // "Садово-Кудринская" and "Садовая-Кудринская" are one street.
    if (isFirstHalf && typed.endsWith('о'))
      note(byStem.get(typed.slice(0, -1))?.filter(isAdjective), LIKENESS.inflected);
    else if (isFirstHalf && namesByWord.has(`${stem}о`) && isAdjective(typed))
      note([`${stem}о`], LIKENESS.inflected);
    if (isKnown) readings.set(typed, LIKENESS.same);
    return readings;
  }

  /** The known word that sounds like `spelt`, or else `spelt` itself. */
  function respell(spelt) {
    if (namesByWord.has(spelt)) return spelt;
    const sound = soundOf(spelt);
    const soundFor = (word) => remember(sounds, word, () => soundOf(word));
    const starts = [...byStart.keys()].filter((start) => soundFor(start)[0] === sound[0]);
    const words = [...COMMON_WORDS, ...starts.flatMap((start) => byStart.get(start))];
    return words.find((word) => soundFor(word) === sound) ?? spelt;
  }

  return {
    add,
    readingsOf,
    respell,
    isKnown: (word) => namesByWord.has(word),
    namesWith: (word) => namesByWord.get(word) ?? [],
  };
}
