import { MINUTE_MS } from '@free-parking-map/rules';

// The server's own bound.
const MOST_SPOTS = 1000;
// About 10 kB compressed, which a link that freezes after 16 kB lets through.
const SAFE_SPOTS = 25;
// A stall costs 15 s, so a size that has stalled is not tried again sooner than this.
const SHUN_MS = 2 * MINUTE_MS;

/** How many spots to ask for at once: fewer after a stall, and more again after success. */
export function createPageSize(timers) {
  let limit = MOST_SPOTS;
  let shunned = { limit: Infinity, at: 0 };
  let hasJustStalled = false;

  return {
    /** Undefined while the server may choose. */
    limit: () => (limit < MOST_SPOTS ? limit : undefined),

    /** Gives false if there is nothing smaller left to try. */
    noteStall() {
      // Further stalls in a row are more likely connections that were used up earlier.
      if (!hasJustStalled) shunned = { limit, at: timers.now() };
      hasJustStalled = true;
      const before = limit;
      limit = Math.min(SAFE_SPOTS, Math.ceil(limit / 2));
      return limit < before;
    },

    /** Only a full page shows what the link can carry. */
    notePage({ spots }) {
      hasJustStalled = false;
      const larger = Math.min(MOST_SPOTS, 2 * limit);
      const isShunned = larger >= shunned.limit && Math.abs(timers.now() - shunned.at) < SHUN_MS;
      if (spots.length >= limit && !isShunned) limit = larger;
    },
  };
}
