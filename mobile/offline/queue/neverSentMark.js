import { readEach } from '../records';

// Phones already hold the mark under this key.
const MARK_KEY = 'queue/lull';

/**
 * A new op carries the device's present mark until it is first sent, so an op that has it cannot
 * have reached the server. With no room on the disk to take it off one op, it is dropped for all.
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
