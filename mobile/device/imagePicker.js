import * as ImagePicker from 'expo-image-picker';
import { codedError } from './errors';

// Full quality from the picker, since the photo is compressed once, after it is resized.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Gives the picker's assets, none if cancelled. Rejects with code 'camera_refused'. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw codedError('camera_refused', 'The camera was refused.');
  return (await ImagePicker.launchCameraAsync(PICKER_OPTIONS)).assets ?? [];
}

/** The system's picker needs no permission. */
export async function chooseFromGallery(limit) {
  const many = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return (await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...many })).assets ?? [];
}

/** What the picker returned after Android had closed the app behind it. Gives it once. */
export async function takeInterruptedPick() {
  return (await ImagePicker.getPendingResultAsync().catch(() => null))?.assets ?? [];
}
