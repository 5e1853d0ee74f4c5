import { MINUTE_MS } from '../../rules/index.js';

const MAX_BYTES = 32 * 2 ** 20;
const IDLE_MS = MINUTE_MS;

/** Answers that clients are reading part by part. Past the limit the oldest go, never the newest. */
export function createKeptAnswers(maxBytes = MAX_BYTES) {
  const kept = new Map();
  let total = 0;

  function drop(key) {
    const answer = kept.get(key);
    if (!answer) return;
    clearTimeout(answer.expiry);
    total -= answer.bytes.length;
    kept.delete(key);
  }

  return {
    keep(key, bytes) {
      drop(key);
      while (kept.size > 0 && total + bytes.length > maxBytes) drop(kept.keys().next().value);
      kept.set(key, { bytes, expiry: setTimeout(drop, IDLE_MS, key).unref() });
      total += bytes.length;
    },

    find(key) {
      const answer = kept.get(key);
      answer?.expiry.refresh();
      return answer?.bytes;
    },
  };
}
