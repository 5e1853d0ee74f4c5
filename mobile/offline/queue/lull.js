import { readEach } from '../records';

const LULL_KEY = 'queue/lull';

/**
 * A lull is a stretch in which this device sends no op. An op notes the lull that it was made in,
 * and while that lasts it cannot have reached the server. Ending one needs no room on the disk.
 */
export function createLull({ storage, newId }) {
  let stored = null;
  let id;

  return {
    id: () => id,

    async load() {
      [stored] = await readEach(storage, [LULL_KEY]);
      id = stored ?? newId();
    },

    async keepFor(ops) {
      if (!stored && ops.some(({ lull }) => lull === id)) await storage.set(LULL_KEY, id);
    },

    end: () => storage.remove([LULL_KEY]),
  };
}
