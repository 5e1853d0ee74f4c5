import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { codedError } from './errors';

// Full quality from the picker, since the photo is compressed once, after it is resized.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

let isUnanswered = false;

/**
 * A launch gets no answer if Android destroys the activity behind it. The library then answers the
 * next one with "cancelled" without opening, and only after that works again.
 */
async function assetsFrom(launch) {
  const isStuck = isUnanswered && Platform.OS === 'android';
  isUnanswered = true;
  const { assets } = await launch().finally(() => (isUnanswered = false));
  return assets ?? (isStuck ? assetsFrom(launch) : []);
}

/** Gives the picker's assets, none if cancelled. Rejects with code 'camera_refused'. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw codedError('camera_refused', 'The camera was refused.');
  return assetsFrom(() => ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

/** The system's picker needs no permission. */
export function chooseFromGallery(limit) {
  const many = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return assetsFrom(() => ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...many }));
}

/** What the picker returned after Android had closed the app behind it. Gives it once. */
export async function takeInterruptedPick() {
  return (await ImagePicker.getPendingResultAsync().catch(() => null))?.assets ?? [];
}
