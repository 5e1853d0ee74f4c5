import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO_LIMITS, Refusal } from '../../rules/index.js';

export const MAX_MEGAPIXELS = 30;
const THUMBNAIL_PX = 400;
const AVATAR_PX = 512;
const JPEG_OPTIONS = { quality: PHOTO_LIMITS.jpegQuality * 100 };

// JPEG, PNG and WebP. Nothing else reaches sharp, which would also parse SVG, TIFF and more.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// sharp shares Node's four background threads with file reads and compression, which every other
// call needs.
const inTurn = pLimit(2);

function refuseUnreadable() {
  throw new Refusal('invalid', 'file: must be a whole JPEG, PNG or WebP image', { field: 'file' });
}

/** An upright, opaque pipeline, once the header alone has shown the image to be worth decoding. */
async function openUpload(buffer) {
  if (!SIGNATURES.test(buffer.toString('hex', 0, 12))) refuseUnreadable();
  // Some cameras write files that raise warnings and still show a whole picture.
  const image = sharp(buffer, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `An image may have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image.flatten({ background: 'white' });
}

const fitWithin = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg(JPEG_OPTIONS);

/** Encodes the pixels afresh, so that no metadata survives. */
async function drawPhoto(buffer) {
  const { data: full, info } = await fitWithin(await openUpload(buffer), PHOTO_LIMITS.longSidePx)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const thumbnail = await fitWithin(sharp(full), THUMBNAIL_PX).toBuffer();
  return { width: info.width, height: info.height, variants: { full, thumbnail } };
}

async function drawAvatar(buffer) {
  const image = await openUpload(buffer);
  return image.resize(AVATAR_PX, AVATAR_PX).jpeg(JPEG_OPTIONS).toBuffer().catch(refuseUnreadable);
}

export const renderPhoto = (buffer) => inTurn(drawPhoto, buffer);
export const renderAvatar = (buffer) => inTurn(drawAvatar, buffer);
