import { PHOTO_LIMITS } from '@free-parking-map/rules';
import * as ImagePicker from 'expo-image-picker';
import { codedError } from './errors';
import { files } from './files';
import { newId } from './ids';
import { drawJpeg } from './jpeg';

// Full quality from the picker, since the photo is compressed once, after it is resized.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Gives the picker's assets, none if cancelled. Rejects with code 'camera_refused'. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw codedError('camera_refused', 'The camera was refused.');
  return (await ImagePicker.launchCameraAsync(PICKER_OPTIONS)).assets ?? [];
}

/** The system's picker needs no permission. A browser ignores `limit`. */
export async function chooseFromGallery(limit) {
  const many = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return (await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...many })).assets ?? [];
}

/** What the picker returned after Android had closed the app behind it. Gives it once. */
export async function takeInterruptedPick() {
  return (await ImagePicker.getPendingResultAsync().catch(() => null))?.assets ?? [];
}

const isHeic = ({ mimeType, fileName }) => /[./]hei[cf]\b/i.test(`${mimeType} ${fileName}`);

/**
 * Makes a picked asset fit to send, and keeps it out of the cache, which the system may purge.
 * Rejects with code 'unreadable', 'unreadable_heic', 'too_large' or 'storage_full'.
 */
export async function keepPhoto(asset, options) {
  const jpeg = await drawJpeg(asset, options).catch((cause) => {
    const code = isHeic(asset) ? 'unreadable_heic' : 'unreadable';
    throw codedError(code, 'The image cannot be read.', { cause });
  });
  try {
    if (jpeg.bytes > PHOTO_LIMITS.bytes) throw codedError('too_large', 'The photo is too large.');
    const id = newId();
    const path = `outbox/${id}.jpg`;
    await files.keep(jpeg.uri, path);
    return { id, path, width: jpeg.width, height: jpeg.height };
  } finally {
    jpeg.discard();
  }
}
