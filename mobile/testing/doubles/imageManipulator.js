import { Platform } from 'react-native';
import { fileSystem } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that hold a bitmap and have not been released. */
export const heldBitmaps = new Set();

function held(members) {
  const object = { ...members, release: () => heldBitmaps.delete(object) };
  heldBitmaps.add(object);
  return object;
}

let saved = 0;

/** The saved file is a JPEG's first and last markers around JSON that says how it was made. */
function imageRef({ width, height, padding = 0 }) {
  return held({
    width,
    height,
    async saveAsync(options) {
      const content = Buffer.concat([
        Buffer.from([0xff, 0xd8]),
        Buffer.from(JSON.stringify({ width, height, ...options })),
        Buffer.alloc(padding),
        Buffer.from([0xff, 0xd9]),
      ]);
      const written = content.subarray(0, fileSystem.isFull ? 0 : fileSystem.room);
      // Android does not look whether `Bitmap.compress` succeeded.
      if (written.length < content.length && Platform.OS === 'ios') {
        throw new Error('Writing image data to the file has failed');
      }
      return { uri: fileSystem.addToCache(`saved-${++saved}.jpg`, written), width, height };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    const image = JSON.parse(Buffer.from(fileSystem.files.get(uri)));
    return held({
      crop({ originX, originY, width, height }) {
        if (originX + width > image.width || originY + height > image.height) {
          throw new Error('Invalid crop');
        }
        Object.assign(image, { width, height });
      },
      // Like the real one, it enlarges too.
      resize: (size) => Object.assign(image, size),
      async renderAsync() {
        if (!(image.width >= 1 && image.height >= 1)) throw new Error('Could not load the image');
        return imageRef(image);
      },
    });
  },
};
