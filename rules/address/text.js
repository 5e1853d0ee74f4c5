// Folding: the one way that typed and stored addresses are made comparable.

const LATIN_LOOK_ALIKES = 'abcehkmoptxy';
const CYRILLIC_TWINS = 'авсенкмортху';

/** Lower case, ё as е, Latin look-alikes as Cyrillic, one kind of dash, nothing invisible. */
export function foldText(text) {
  return text
    .replace(/№/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[ёë]/g, 'е')
    .replace(/[abcehkmoptxy]/g, (letter) => CYRILLIC_TWINS[LATIN_LOOK_ALIKES.indexOf(letter)])
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

const ENDING = /(?:ого|его|[аяь]я|[оеь]е|[оеыи]й|[ое]м|ую|юю|[ыи][ех]|[аяеуюыи])$/;

/** A word without its ending, so that "на Тверской" finds "Тверская". */
export function stemOf(word) {
  const stem = word.replace(ENDING, '');
  return stem.length >= 3 ? stem : word;
}

/** Whether a word ends as it would on a street sign, and so is not a declined form of another. */
export const isSignForm = (word) => /(?:[ая]я|[ыи]й|[ое]е|а)$/.test(word);

export const isAdjective = (word) => /(?:[ая]я|[ыио]й|[ое]е)$/.test(word);

/** Whether one letter added, dropped or changed, or two swapped, turns `one` into `other`. */
export function isOneSlipApart(one, other) {
  if (Math.abs(one.length - other.length) > 1) return false;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  if (one.length > other.length) return one.slice(at + 1) === other.slice(at);
  if (one.length < other.length) return one.slice(at) === other.slice(at + 1);
  if (one.slice(at + 1) === other.slice(at + 1)) return true;
  return (
    one[at] === other[at + 1] &&
    one[at + 1] === other[at] &&
    one.slice(at + 2) === other.slice(at + 2)
  );
}
