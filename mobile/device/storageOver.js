import { rejectAsFull } from './errors';
import { createLocks } from './locks';

// iOS gives a value of this length a file, and removes the file before it has saved a shorter
// value in its place. So a value that has been this long is kept so, with spaces at its end.
const FILE_CHARACTERS = 1025;

/**
 * Text by key; a missing value is null, and a short one must not end in white space. One `set` of
 * a key that is new or has been read is atomic, but `setMany` is not on iOS, and Android cannot
 * read back a value of over about 2 MB.
 */
export function storageOver(AsyncStorage) {
  const longKeys = new Set();

  function padded(key, text) {
    if (text.length >= FILE_CHARACTERS) longKeys.add(key);
    return longKeys.has(key) ? text.padEnd(FILE_CHARACTERS) : text;
  }

  function unpadded(key, text) {
    if (text?.length >= FILE_CHARACTERS) longKeys.add(key);
    return text?.length === FILE_CHARACTERS ? text.trimEnd() : text;
  }

  return {
    get: async (key) => unpadded(key, await AsyncStorage.getItem(key)),
    /** The values, in the order of `keys`. */
    async getMany(keys) {
      if (keys.length === 0) return [];
      const found = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => unpadded(key, found.get(key) ?? null));
    },
    set: (key, text) => AsyncStorage.setItem(key, padded(key, text)).catch(rejectAsFull),
    async setMany(entries) {
      const pairs = entries.map(([key, text]) => [key, padded(key, text)]);
      if (pairs.length > 0) await AsyncStorage.multiSet(pairs).catch(rejectAsFull);
    },
    async remove(keys) {
      // iOS needs room for this too, since it writes its list of keys anew.
      if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(rejectAsFull);
    },
    keys: () => AsyncStorage.getAllKeys(),
    lock: createLocks(),
    /** Hears of keys that another running copy of the app changed. A phone runs only one. */
    watch: () => () => {},
  };
}
