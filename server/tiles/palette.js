// Every tile is reduced to the same few colours. A palette chosen tile by tile would shift the
// flat colours and show the seams, and its finer shades of each edge would double the pack.
import sharp from 'sharp';
import { TILE_SIZE_PX } from '../../rules/index.js';
import { COLOURS } from '../../rules/mapStyle.js';

// Pairs that meet at an edge worth smoothing, and the number of shades between them.
const BLENDS = [
  ['text', 'road', 3],
  ['faintText', 'building', 1],
  ['districtText', 'road', 2],
  ['parkText', 'road', 1],
  ['waterText', 'road', 1],
  ['metro', 'road', 2],
  ['border', 'land', 1],
];

// About a fifteenth of the way from black to white.
const PASSABLE_ERROR = 900;

const channelsOf = (name) => [...Buffer.from(COLOURS[name].slice(1), 'hex')];

function shadesBetween([from, to, count]) {
  const [start, end] = [channelsOf(from), channelsOf(to)];
  return Array.from({ length: count }, (_, step) =>
    start.map((value, channel) =>
      Math.round(value + ((end[channel] - value) * (step + 1)) / (count + 1)),
    ),
  );
}

const PALETTE = [...Object.keys(COLOURS).map(channelsOf), ...BLENDS.flatMap(shadesBetween)];
const PIXELS = new Uint32Array(Uint8Array.from(PALETTE.flatMap((rgb) => [...rgb, 255])).buffer);
const matches = new Map();

/** The nearest colour, and the others that could pass for this pixel. */
function findMatch(pixel) {
  const [red, green, blue] = new Uint8Array(Uint32Array.of(pixel).buffer);
  const errors = PALETTE.map(([r, g, b]) => {
    const [dr, dg, db] = [r - red, g - green, b - blue];
    // A wrong hue along an edge shows more than a wrong brightness.
    return (dr + dg + db) ** 2 / 3 + 2 * ((dr - dg) ** 2 + (dg - db) ** 2 + (db - dr) ** 2);
  });
  const least = Math.min(...errors);
  const passable = least === 0 ? [] : PIXELS.filter((_, index) => errors[index] < PASSABLE_ERROR);
  return { nearest: PIXELS[errors.indexOf(least)], passable: [...passable] };
}

/** Overwrites `rgba`. A pixel on a faint edge repeats a neighbour, which compresses far better. */
export function encodePng(rgba) {
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  let [previous, match] = [];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] !== previous) {
      previous = pixels[index];
      if (!matches.has(previous)) matches.set(previous, findMatch(previous));
      match = matches.get(previous);
    }
    const { nearest, passable } = match;
    if (passable.length === 0) pixels[index] = nearest;
    else if (passable.includes(pixels[index - 1])) pixels[index] = pixels[index - 1];
    else if (passable.includes(pixels[index + 1])) pixels[index] = pixels[index + 1];
    else pixels[index] = nearest;
  }
  return sharp(Buffer.from(rgba.buffer, rgba.byteOffset, rgba.length), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 },
  })
    .removeAlpha()
    .png({ palette: true, dither: 0, effort: 1, compressionLevel: 9 })
    .toBuffer();
}
