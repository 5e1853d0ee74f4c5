import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO_LIMITS, Refusal } from '../../rules/index.js';

export const MAX_MEGAPIXELS = 30;
const MAX_SIDE_PX = 16_000;
const MAX_UNPACKED_BYTES = 56e6;
// About how many rows of a plain PNG are in memory at once.
const PNG_ROWS_HELD = 2000;
const HEAVY_BYTES = 12e6;
const THUMBNAIL_PX = 400;
const AVATAR_PX = 512;
const JPEG_OPTIONS = { quality: PHOTO_LIMITS.jpegQuality * 100 };

// JPEG, PNG and WebP. Nothing else reaches sharp, which would also parse SVG, TIFF and more.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// sharp shares Node's four background threads with file reads and compression, which every other
// call needs.
const inTurn = pLimit(2);
const heavyInTurn = pLimit(1);
// No image is seen twice, and the cache would keep the decoders' memory.
sharp.cache(false);

function refuseUnreadable() {
  throw new Refusal('invalid', 'file: must be a whole JPEG, PNG or WebP image', { field: 'file' });
}

/** About what decoding takes. Only a plain JPEG or a WebP can be shrunk as it is read. */
function unpackedBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}) {
  const rows = isProgressive ? height : Math.min(height, PNG_ROWS_HELD);
  // A 16-bit sample is worked on in 32.
  if (format === 'png') return width * rows * channels * (depth === 'ushort' ? 4 : 1);
  if (!isProgressive) return width * height;
  return width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2);
}

/**
 * Gives `draw` an upright, opaque pipeline, once the header alone has shown the image to be worth
 * decoding. `file` is its bytes, or the path of an upload, which goes if its client does.
 */
async function withImage(file, draw) {
  const buffer = Buffer.isBuffer(file) ? file : await readFile(file).catch(refuseUnreadable);
  if (!SIGNATURES.test(buffer.toString('hex', 0, 12))) refuseUnreadable();
  // Some cameras write files that raise warnings and still show a whole picture.
  const image = sharp(buffer, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(refuseUnreadable);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `An image may have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const bytes = unpackedBytes(header);
  if (bytes > MAX_UNPACKED_BYTES || Math.max(header.width, header.height) > MAX_SIDE_PX) {
    throw new Refusal('too_large', 'This image takes too much to unpack. Send a plain JPEG.');
  }
  image.flatten({ background: 'white' });
  return bytes > HEAVY_BYTES ? heavyInTurn(draw, image) : draw(image);
}

const fitWithin = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg(JPEG_OPTIONS);

/** Encodes the pixels afresh, so that no metadata survives. */
async function drawPhoto(image) {
  const { data: full, info } = await fitWithin(image, PHOTO_LIMITS.longSidePx)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const thumbnail = await fitWithin(sharp(full), THUMBNAIL_PX).toBuffer();
  return { width: info.width, height: info.height, variants: { full, thumbnail } };
}

function drawAvatar(image) {
  return image.resize(AVATAR_PX, AVATAR_PX).jpeg(JPEG_OPTIONS).toBuffer().catch(refuseUnreadable);
}

export const renderPhoto = (file) => inTurn(withImage, file, drawPhoto);
export const renderAvatar = (file) => inTurn(withImage, file, drawAvatar);
