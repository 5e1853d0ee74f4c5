import pLimit from 'p-limit';
import { badAnswer, fetchWhileMoving } from '../checkedDownload';
import { LARGEST_RANGE_BYTES, SMALL_RANGE_BYTES } from './rangeSize';

const PARALLEL_DOWNLOADS = 6;
const TRIES = 3;

/** Stops at the first item that fails, and settles only once nothing is being written. */
export async function eachSideBySide(items, task) {
  const failures = [];
  await pLimit(PARALLEL_DOWNLOADS).map(items, async (item) => {
    if (failures.length === 0) await task(item).catch((error) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}

const rangeHeaders = (from, length) => ({
  Range: `bytes=${from}-${from + length - 1}`,
  // A link that freezes counts all that a connection has carried.
  ...(length === SMALL_RANGE_BYTES && { 'X-Close-Connection': '1' }),
});

/**
 * Gives `fetchRange(path, { from, total, isSound })`, which resolves with the next bytes of a file
 * as `{ from, bytes }`. `total` is the file's size, if known. `isSound(range, asked)` may refuse them.
 */
export function createTransfer({ api, files }, { rangeSize, signal, onStall }) {
  async function fetchOnce(path, asked, { from = 0, total, isSound = () => true }) {
    // A file of unknown size is a tile, and most links pass a tile whole.
    const isWhole = from === 0 && asked === LARGEST_RANGE_BYTES && !(total > asked);
    const headers = isWhole ? undefined : rangeHeaders(from, asked);
    const bytes = await fetchWhileMoving(files, api.url(path), { signal, headers });
    // A cache on the way may answer with the whole file.
    const range = { from: bytes.length > asked || bytes.length === total ? 0 : from, bytes };
    const fits = !total || [total, Math.min(asked, total - from)].includes(bytes.length);
    if (!fits || !isSound(range, asked)) throw badAnswer();
    return range;
  }

  return async function fetchRange(path, wanted) {
    for (let tries = 1; ; tries++) {
      const asked = rangeSize.current();
      try {
        const range = await fetchOnce(path, asked, wanted);
        rangeSize.noteArrival(range.bytes.length);
        return range;
      } catch (error) {
        if (error.code === 'stalled') {
          rangeSize.noteStall(asked);
          onStall();
        }
        if (tries === TRIES || signal.aborted || error.code === 'storage_full') throw error;
      }
    }
  };
}
