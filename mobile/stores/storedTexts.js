import { storage } from '../device/storage';
import { keysUnder, readEach } from '../offline/records';
import { showError } from './messages/toast';

export const STORE_PREFIX = 'store:';

let texts = new Map();

/** What the stores keep on the device. It is held in memory, so a change of driver waits for no disk. */
export const storedTexts = {
  async load() {
    const keys = await keysUnder(storage, STORE_PREFIX);
    const values = await readEach(storage, keys);
    texts = new Map(keys.map((key, index) => [key, values[index]]));
  },
  async reload(key) {
    texts.set(key, (await readEach(storage, [key]))[0]);
  },
  keys: () => [...texts.keys()],
  getItem: (key) => texts.get(key) ?? null,

  /** Gives whether it reached the disk. */
  setItem(key, text) {
    texts.set(key, text);
    return storage.set(key, text).then(() => true, showError);
  },

  removeItem(key) {
    texts.delete(key);
    return storage.remove([key]).catch(showError);
  },
};
