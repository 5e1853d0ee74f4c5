import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitPhoto } from './photoFit';

/**
 * Draws a picked image afresh as an upright JPEG in the cache, which drops its metadata. Gives
 * `{ uri, width, height, bytes, discard() }`.
 */
export async function drawJpeg(asset, options) {
  // A camera's bitmap takes tens of megabytes, too much to leave to the garbage collector.
  const held = [];
  const hold = (nativeObject) => {
    held.push(nativeObject);
    return nativeObject;
  };
  try {
    const context = hold(ImageManipulator.manipulate(asset.uri));
    // The picker's own width and height may be zero, or those from before the rotation.
    const upright = hold(await context.renderAsync());
    const { crop, size } = fitPhoto(upright, options);
    if (options.square) context.crop(crop);
    if (size.width < crop.width || size.height < crop.height) context.resize(size);
    const fitted = hold(await context.renderAsync());
    const { uri, width, height } = await fitted.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_LIMITS.jpegQuality,
    });
    const file = new File(uri);
    return { uri, width, height, bytes: file.size, discard: () => file.exists && file.delete() };
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
  }
}
