import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const FONT_FILES = { 500: '500Medium', 600: '600SemiBold' };
const MEASURING_SIZE = 100;
const LONGEST_ROW = 15;

// As on Moscow's street signs. Lower case only: «Набережная улица» keeps its name.
const ABBREVIATIONS = new Map([
  ['улица', 'ул.'],
  ['переулок', 'пер.'],
  ['проспект', 'просп.'],
  ['проезд', 'пр.'],
  ['бульвар', 'бул.'],
  ['набережная', 'наб.'],
  ['площадь', 'пл.'],
  ['шоссе', 'ш.'],
  ['тупик', 'туп.'],
]);

const { resolve } = createRequire(import.meta.url);
for (const [weight, name] of Object.entries(FONT_FILES)) {
  const file = resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  GlobalFonts.registerFromPath(file, `Map${weight}`);
}

const ruler = createCanvas(1, 1).getContext('2d');
const widths = Object.fromEntries(Object.keys(FONT_FILES).map((weight) => [weight, new Map()]));

export const fontOf = (weight, size) => `${size}px Map${weight}`;

/** Adds up remembered letter widths, since an import measures millions of labels. */
export function textWidth(text, weight, size) {
  let width = 0;
  for (const letter of text) {
    if (!widths[weight].has(letter)) {
      ruler.font = fontOf(weight, MEASURING_SIZE);
      widths[weight].set(letter, ruler.measureText(letter).width / MEASURING_SIZE);
    }
    width += widths[weight].get(letter);
  }
  return width * size;
}

export const abbreviate = (name) =>
  name
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');

/** Breaks a long name into rows, after spaces and hyphens. */
export function wrap(name) {
  const rows = [''];
  for (const word of name.split(/(?<=[ -])/)) {
    const row = rows.at(-1);
    if (row.length > 4 && (row + word).trimEnd().length > LONGEST_ROW) rows.push(word);
    else rows[rows.length - 1] += word;
  }
  return rows.map((row) => row.trimEnd()).join('\n');
}
