import { Platform } from 'react-native';
import { fileSystem } from './fileSystem';

/**
 * The test's handle on the camera and the gallery. An image is `{ width, height }` as it should
 * be shown, or `{}` for a damaged file. With no `images`, the driver cancels.
 */
export const picker = {
  images: [],
  allowsCamera: true,
  /** What Android holds after it closed the app behind the picker. */
  interrupted: null,
  /** The code that a launch rejects with, as when Android 9 is refused its storage. */
  failure: null,
  /** Android's module is waiting for an answer, which a destroyed activity never gives. */
  isOpen: false,
  reset: () =>
    Object.assign(picker, {
      images: [],
      allowsCamera: true,
      interrupted: null,
      failure: null,
      isOpen: false,
    }),
};

let picked = 0;

function resultOf(images) {
  if (picker.failure) throw Object.assign(new Error('Rejected'), { code: picker.failure });
  if (images.length === 0) return { canceled: true, assets: null };
  const assets = images.map((image) => {
    const content = Buffer.from(JSON.stringify({ ...image, exif: 'GPS' }));
    const uri = fileSystem.addToCache(`picked-${++picked}.jpg`, content);
    // The real picker may not know the size.
    return { uri, width: 0, height: 0, mimeType: 'image/jpeg' };
  });
  return { canceled: false, assets };
}

/** As ImagePickerModule.kt's `launchContract`: a launch over an open one is cancelled, and ends it. */
async function launch(limit) {
  try {
    if (picker.isOpen) return { canceled: true, assets: null };
    picker.isOpen = Platform.OS === 'android';
    return resultOf((await picker.images).slice(0, limit));
  } finally {
    picker.isOpen = false;
  }
}

export const requestCameraPermissionsAsync = async () => ({ granted: picker.allowsCamera });

export async function launchCameraAsync() {
  if (!picker.allowsCamera) throw new Error('Missing camera permission');
  return launch(1);
}

export async function launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }) {
  return launch(allowsMultipleSelection ? selectionLimit || Infinity : 1);
}

export async function getPendingResultAsync() {
  const images = Platform.OS === 'android' && picker.interrupted;
  picker.interrupted = null;
  return images ? resultOf(images) : null;
}
