import { storage } from '../device/storage';
import { keysUnder, readEach } from '../offline/records';
import { showError } from './messages/toast';

export const STORE_PREFIX = 'store:';

let texts = new Map();
// For each key, the last text that is known to have reached the disk.
let saved = new Map();

/** What the stores keep on the device. It is held in memory, so a change of driver waits for no disk. */
export const storedTexts = {
  async load() {
    const keys = await keysUnder(storage, STORE_PREFIX);
    const values = await readEach(storage, keys);
    texts = new Map(keys.map((key, index) => [key, values[index]]));
    saved = new Map(texts);
  },
  async reload(key) {
    texts.set(key, (await readEach(storage, [key]))[0]);
    saved.set(key, texts.get(key));
  },
  keys: () => [...texts.keys()],
  getItem: (key) => texts.get(key) ?? null,

  /** Gives whether it reached the disk. */
  async setItem(key, text) {
    // A store asks at each change, also of a part that it does not keep, and reads wait for writes.
    if (saved.get(key) === text) return true;
    texts.set(key, text);
    saved.delete(key);
    const isSaved = await storage.set(key, text).then(() => true, showError);
    if (isSaved && texts.get(key) === text) saved.set(key, text);
    else saved.delete(key);
    return isSaved;
  },

  removeItem(key) {
    texts.delete(key);
    saved.delete(key);
    return storage.remove([key]).catch(showError);
  },
};
