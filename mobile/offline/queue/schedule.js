import { MINUTE_MS } from '@free-parking-map/rules';
import { createdId, isMedia, isUnsent, laneOf, neededIds } from './kinds';

const RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];

/** How long `op` must still wait. A device clock that was set back ends the wait. */
export function remainingWait({ wait }, deviceNow) {
  return wait && deviceNow >= wait.from ? Math.max(0, wait.from + wait.ms - deviceNow) : 0;
}

/** A check is held back for a moment, in case the tap was a slip. */
export const isUndoable = (op, deviceNow) => op.attempts === 0 && remainingWait(op, deviceNow) > 0;

/** The pending ops that no earlier op holds back. */
export function nextInLine(ops, deviceNow) {
  const missing = new Set(ops.filter(isUnsent).map(createdId));
  const takenLanes = new Set();
  return ops.filter((op) => {
    if (op.state !== 'pending' || neededIds(op).some((id) => missing.has(id))) return false;
    if (takenLanes.has(laneOf(op))) return false;
    // A photo retries alone, and a check that can still be undone has not joined the line.
    const standsAside = isMedia(op) ? remainingWait(op, deviceNow) > 0 : isUndoable(op, deviceNow);
    if (!standsAside) takenLanes.add(laneOf(op));
    return true;
  });
}

/** The op after a failure that may pass, such as a timeout or a 500. */
export function afterSetback(op, error, deviceNow) {
  const ms = RETRY_DELAYS_MS[op.attempts];
  const tried = { ...op, attempts: op.attempts + 1, lastError: error.code };
  return ms ? { ...tried, wait: { from: deviceNow, ms } } : { ...tried, state: 'failed' };
}

/** The op after an answer that trying again would not change. */
export function afterRefusal(op, error) {
  const tried = { ...op, attempts: op.attempts + 1, lastError: error.code };
  if (error.code !== 'duplicate_nearby') return { ...tried, state: 'failed' };
  // Comments and photos could make the record too large, and the question needs neither.
  const duplicates = error.details.spots.map((spot) => ({ ...spot, comments: [], photos: [] }));
  return { ...tried, state: 'duplicate', duplicates };
}

/** The op at the start of a new round of attempts. */
export function asUntried({ wait, duplicates, ...op }) {
  return { ...op, state: 'pending', attempts: 0, lastError: null };
}

/** The ids of the ops that wait for another. */
export function heldIdsAmong(ops) {
  const free = new Set(nextInLine(ops, Date.now()));
  return new Set(ops.filter((op) => !free.has(op)).map(({ id }) => id));
}
