import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../rules/limits.js';

const THUMBNAIL_PX = 400;
const AVATAR_PX = 512;
const JPEG_OPTIONS = { quality: PHOTO_LIMITS.jpegQuality * 100 };

// No image is seen twice, and the cache would keep the decoders' memory.
sharp.cache(false);

// Some cameras write files that raise warnings and still show a whole picture.
export const openImage = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });

const fitWithin = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg(JPEG_OPTIONS);

const DRAWINGS = {
  async photo(image) {
    const fitted = fitWithin(image, PHOTO_LIMITS.longSidePx);
    const { data: full, info } = await fitted.toBuffer({ resolveWithObject: true });
    const thumbnail = await fitWithin(sharp(full), THUMBNAIL_PX).toBuffer();
    return { width: info.width, height: info.height, variants: { full, thumbnail } };
  },
  avatar: (image) => image.resize(AVATAR_PX, AVATAR_PX).jpeg(JPEG_OPTIONS).toBuffer(),
};

/**
 * Encodes the pixels afresh, upright and opaque, so that no metadata survives.
 * Gives null if they cannot be decoded.
 */
export const drawImage = ({ kind, bytes }) =>
  DRAWINGS[kind](openImage(bytes).flatten({ background: 'white' })).catch(() => null);
