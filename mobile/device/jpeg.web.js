import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { fitPhoto } from './photoFit';

// expo-image-manipulator's web build resamples pixel by pixel in JavaScript, freezing the page.
export async function drawJpeg(asset, options) {
  const upright = await createImageBitmap(asset.file);
  const { crop, size } = fitPhoto(upright, options);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would make it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  const source = [crop.originX, crop.originY, crop.width, crop.height];
  context.drawImage(upright, ...source, 0, 0, size.width, size.height);
  upright.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_LIMITS.jpegQuality,
  });
  const uri = URL.createObjectURL(blob);
  return { uri, ...size, bytes: blob.size, discard: () => URL.revokeObjectURL(uri) };
}
