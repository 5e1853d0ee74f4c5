// Numbers in words, which are read as digits in typed and stored names alike.

const TEENS =
  'одиннадцат двенадцат тринадцат четырнадцат пятнадцат шестнадцат семнадцат восемнадцат девятнадцат';

// Each number with its stem as an ordinal ("сороков-ая"), and then its cardinal forms.
const NUMBERS = [
  [1, 'перв один'],
  [2, 'втор два двух'],
  [3, 'трет три трех'],
  [4, 'четверт четыре четырех'],
  [5, 'пят пять пяти'],
  [6, 'шест шесть шести'],
  [7, 'седьм семь семи'],
  [8, 'восьм восемь восьми'],
  [9, 'девят девять девяти'],
  ...`десят ${TEENS} двадцат`.split(' ').map((stem, at) => [10 + at, `${stem} ${stem}ь ${stem}и`]),
  [30, 'тридцат тридцать тридцати'],
  [40, 'сороков сорок сорока'],
  [50, 'пятидесят пятьдесят пятидесяти'],
  [60, 'шестидесят шестьдесят шестидесяти'],
  [70, 'семидесят семьдесят семидесяти'],
  [80, 'восьмидесят восемьдесят восьмидесяти'],
  [90, 'девяност девяносто девяноста'],
  [100, 'сот сто ста'],
  [200, 'двухсот двести двухсот'],
  [300, 'трехсот триста трехсот'],
  [400, 'четырехсот четыреста четырехсот'],
  [500, 'пятисот пятьсот пятисот'],
  [600, 'шестисот шестьсот шестисот'],
  [700, 'семисот семьсот семисот'],
  [800, 'восьмисот восемьсот восьмисот'],
  [900, 'девятисот девятьсот девятисот'],
  [1000, 'тысячн тысяча тысяче'],
];

const ORDINALS = new Map();
const CARDINALS = new Map();
for (const [number, forms] of NUMBERS) {
  const [stem, ...cardinals] = forms.split(' ');
  ORDINALS.set(stem, number);
  for (const cardinal of cardinals) CARDINALS.set(cardinal, number);
}

const ORDINAL_ENDING = /(?:ого|ьего|ая|ья|ое|ье|[оыи]й|ьей|ом|ьем|ую|ью)$/;
// "восьмисотлетия" and "шестидесятипятилетия"
const CARDINAL = new RegExp([...CARDINALS.keys()].sort().reverse().join('|'), 'g');
const ANNIVERSARY = new RegExp(`^((?:${CARDINAL.source})+)(лети[яюе])$`);

/** `{ number, suffix }`, where a suffix ends the number; or undefined for any other word. */
function readNumeral(word) {
  if (CARDINALS.has(word)) return { number: CARDINALS.get(word), suffix: '' };
  const stem = word.replace(ORDINAL_ENDING, '');
  if (stem !== word && ORDINALS.has(stem)) return { number: ORDINALS.get(stem), suffix: '-я' };
  const [, parts, years] = (word.includes('лети') && ANNIVERSARY.exec(word)) || [];
  if (!parts) return undefined;
  const number = parts.match(CARDINAL).reduce((sum, part) => sum + CARDINALS.get(part), 0);
  return { number, suffix: `-${years}` };
}

/** "двадцать" goes on with a number under ten, and "семь" with none. */
const roomAfter = (number) => (number < 20 ? 0 : 10 ** (String(number).length - 1));

/** "тысяча девятьсот пятого года" is "1905-я года": the ending only marks an ordinal. */
export function numeralsAsDigits(text) {
  const pieces = [];
  let open = null;
  // Words stand at the odd places.
  text.split(/([а-я]{3,})/).forEach((piece, at) => {
    const numeral = at % 2 === 1 && readNumeral(piece);
    if (!numeral) {
      if (piece !== ' ') open = null;
      pieces.push(piece);
      return;
    }
    const goesOn = open && numeral.number < open.room;
    if (goesOn) pieces.length -= 2;
    const sum = numeral.number + (goesOn ? open.sum : 0);
    pieces.push(`${sum}${numeral.suffix}`);
    open = numeral.suffix ? null : { sum, room: roomAfter(numeral.number) };
  });
  return pieces.join('');
}
