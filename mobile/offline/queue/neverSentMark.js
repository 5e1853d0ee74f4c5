import { readEach } from '../records';

// Phones already hold the mark under this key.
const MARK_KEY = 'queue/lull';

/**
 * New ops carry the device's present mark, which is dropped before anything is sent. So an op whose
 * mark is still the present one cannot have reached the server. Dropping needs no room on the disk.
 */
export function createNeverSentMark({ storage, newId }) {
  let stored = null;
  let mark;

  return {
    current: () => mark,

    async load() {
      [stored] = await readEach(storage, [MARK_KEY]);
      mark = stored ?? newId();
    },

    async keepFor(ops) {
      if (!stored && ops.some((op) => op.neverSentMark === mark)) await storage.set(MARK_KEY, mark);
    },

    drop: () => storage.remove([MARK_KEY]),
  };
}
