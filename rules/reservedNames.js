// What the app writes in place of a name, in both languages. A test keeps this equal to the texts.
const LABELS = ['You', 'Вы', 'Former driver', 'Бывший водитель'];

// Cyrillic and Greek letters and digits, each before the Latin letter that it can pass for.
const LOOKALIKES = Object.fromEntries(
  'аa вb еe ёe кk мm нh оo рp сc тt уy хx іi ѵv ԁd ьb οo υu νv 0o 1i li'
    .split(' ')
    .map((pair) => [...pair]),
);

/** What is left of a name for a quick eye: no case, spaces, signs or change of alphabet. */
const outlineOf = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|[\u115F\u1160]/gu, '')
    .replace(/./gu, (letter) => LOOKALIKES[letter] ?? letter);

const RESERVED = new Set(LABELS.map(outlineOf));

export const isReservedName = (name) => RESERVED.has(outlineOf(name));
