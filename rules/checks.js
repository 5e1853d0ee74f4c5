import { isSamePlace } from './geo.js';
import { DAY_MS } from './limits.js';

export const isConfirmation = (check) => check.verdict === 'free';

/** When a driver may check a spot again, given when the server accepted their last check (ms). */
export function nextCheckTime(acceptedAt) {
  return acceptedAt + DAY_MS;
}

/** The time (ms) to record for a spot or check: when the driver made it, never in the future. */
export function recordedTime(claimedIso, now) {
  return claimedIso ? Math.min(Date.parse(claimedIso), now) : now;
}

/**
 * Whether a check speaks for a spot at `position`. A confirmation belongs to the place where it
 * was made, and one without a position was made right here. A dispute follows the spot.
 */
export function checkApplies(check, position) {
  return !isConfirmation(check) || check.lat === undefined || isSamePlace(check, position);
}
