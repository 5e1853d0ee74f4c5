import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { rejectAsFull } from './errors';
import { fitPhoto } from './photoFit';

const endsJpeg = (bytes) => bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;

async function saveWhole(image) {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_LIMITS.jpegQuality,
  });
  const file = new File(uri);
  const discard = () => file.exists && file.delete();
  const content = await file.bytes();
  // On a nearly full disk Android writes what fits, and reports no error.
  if (!endsJpeg(content)) {
    discard();
    throw new Error('The file was cut short.');
  }
  return { uri, width, height, bytes: content.length, discard };
}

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
    return await saveWhole(fitted).catch(rejectAsFull);
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
  }
}
