import { rejectAsFull } from './errors';
import { createLocks } from './locks';

/**
 * Text by key; a missing value is null. One `set` is atomic, but `setMany` is not on iOS, and
 * Android cannot read back a value of over about 2 MB.
 */
export const storageOver = (AsyncStorage) => ({
  get: (key) => AsyncStorage.getItem(key),
  /** The values, in the order of `keys`. */
  async getMany(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, text) => AsyncStorage.setItem(key, text).catch(rejectAsFull),
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(rejectAsFull);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
  lock: createLocks(),
  /** Hears of keys that another running copy of the app changed. A phone runs only one. */
  watch: () => () => {},
});
