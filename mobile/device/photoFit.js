import { PHOTO_LIMITS } from '@free-parking-map/rules';

/** The part of an upright image to keep, and the size to draw it at: never larger than it is. */
export function fitPhoto(image, { square }) {
  const side = Math.min(image.width, image.height);
  const { width, height } = square ? { width: side, height: side } : image;
  const scale = Math.min(1, PHOTO_LIMITS.longSidePx / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return {
    crop: {
      originX: Math.floor((image.width - width) / 2),
      originY: Math.floor((image.height - height) / 2),
      width,
      height,
    },
    size: { width: scaled(width), height: scaled(height) },
  };
}
