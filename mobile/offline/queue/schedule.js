// When an op may go: what it waits for, and what waits for it.
import { findDuplicates } from '@free-parking-map/rules';
import { createdId, isMedia, isUnsent, laneOf, limitOf, neededIds, placesOf } from './kinds';

/** How long `op` must still wait. A device clock that was set back ends the wait. */
export function remainingWait({ wait }, deviceNow) {
  return wait && deviceNow >= wait.from ? Math.max(0, wait.from + wait.ms - deviceNow) : 0;
}

/** A check is held back for a moment, in case the tap was a slip. */
export const isUndoable = (op, deviceNow) => !op.lastError && remainingWait(op, deviceNow) > 0;

/** By `limitOf`, the ops for which the server has said that it takes none of their kind for now. */
export function pausesAmong(ops, deviceNow) {
  const isPause = (op) =>
    ['rate_limited', 'server_full'].includes(op.lastError) && remainingWait(op, deviceNow) > 0;
  return new Map(ops.filter(isPause).map((op) => [limitOf(op), op]));
}

/** The ops that may go now. */
export function dueAmong(ops, deviceNow) {
  const missing = new Set(ops.filter(isUnsent).map(createdId));
  const pauses = pausesAmong(ops, deviceNow);
  const takenLanes = new Set();
  const takenKinds = new Set();
  const takenPlaces = [];

  return ops.filter((op) => {
    if (op.state !== 'pending' || neededIds(op).some((id) => missing.has(id))) return false;
    const [lane, kind, places] = [laneOf(op), `${laneOf(op)}/${op.kind}`, placesOf(op)];
    // "Same place?" was answered for the neighbours as the driver saw them.
    const followsNeighbour = places.some((place) => findDuplicates(place, takenPlaces).length > 0);
    const isWaiting = remainingWait(op, deviceNow) > 0;
    const isFree = !isWaiting && !followsNeighbour && !pauses.has(limitOf(op));
    const isDue = isFree && !takenLanes.has(lane) && !takenKinds.has(kind);
    takenPlaces.push(...places);
    // A photo retries alone. Another op keeps its place between attempts, but in a longer wait it
    // holds back only its own kind.
    if (!isMedia(op)) takenKinds.add(kind);
    if (isDue || (isWaiting && op.wait.isRetry && !isMedia(op))) takenLanes.add(lane);
    return isDue;
  });
}
