// Russian typed in Latin letters, on purpose or with the keyboard left in English.

const ENGLISH_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~/?';
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё.,';
// A comma or a slash is one of those keys only within a word: "ndthcrfz, 7/5".
const WRONG_KEYS = /[a-z[\];'`{}:"<>~?]|[,.](?=[a-z[\];'`])|(?<=[a-z])\//g;

export const hasLatinWord = (text) => /[a-z]{2}/i.test(text);

/** "ndthcrfz" is "тверская". */
export const inRussianLayout = (text) =>
  text.toLowerCase().replace(WRONG_KEYS, (key) => RUSSIAN_KEYS[ENGLISH_KEYS.indexOf(key)]);

const pairs = (text) =>
  new Map(
    text
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split('=')),
  );

const ENGLISH_WORDS = pairs(`
  street=улица st=улица avenue=проспект ave=проспект prospect=проспект lane=переулок
  highway=шоссе hwy=шоссе boulevard=бульвар blvd=бульвар square=площадь sq=площадь
  embankment=набережная emb=набережная station=станция moscow=москва russia=россия
  building=строение bldg=строение bld=строение theatre=театр theater=театр stadium=стадион`);

const LETTERS = pairs(`
  shch=щ sch=щ zh=ж kh=х ch=ч sh=ш ts=ц tz=ц ya=я ja=я yu=ю ju=ю yo=е jo=е ye=е je=е
  a=а b=б c=ц d=д e=е f=ф g=г h=х i=и j=й k=к l=л m=м n=н o=о p=п q=к r=р s=с t=т u=у v=в w=в
  x=кс y=ы z=з '=ь`);
const LETTER = new RegExp([...LETTERS.keys()].join('|'), 'g');

/** What is left of a word when all that Latin spellings disagree on is dropped. */
export const soundOf = (word) =>
  word
    .replace(/[ьъ]/g, '')
    .replace(/[ый]/g, 'и')
    .replace(/и?[еэ]|ио/g, 'е')
    .replace(/и?я|иа/g, 'я')
    .replace(/и?ю|иу/g, 'ю')
    .replace(/тс/g, 'ц')
    .replace(/с?ч|щ/g, 'ш')
    .replace(/(.)\1+/g, '$1');

/** "Bolshaya" is "болшая" letter by letter; `respell` gives the known word that sounds like it. */
export function transliterated(text, respell) {
  return text
    .toLowerCase()
    .replace(/(\d)(?:st|nd|rd|th|-?ya|-?y)(?![a-z])/g, '$1-я')
    .replace(/[a-z][a-z']*/g, (word) => {
      const spelt = word.replace(LETTER, (letters) => LETTERS.get(letters));
      return ENGLISH_WORDS.get(word) ?? (word.length > 2 ? respell(spelt) : spelt);
    });
}
