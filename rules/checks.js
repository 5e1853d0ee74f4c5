import { isSamePlace } from './geo.js';
import { DAY_MS, MINUTE_MS } from './limits.js';

export const isConfirmation = (check) => check.verdict === 'free';
export const isIndependentConfirmation = (check) => isConfirmation(check) && !check.byAuthor;
export const timeOfCheck = (check) => Date.parse(check.createdAt);

/** Orders anything that has a `createdAt`. */
export const newestFirst = (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt);

export function latestCheck(checks, matches) {
  let found;
  for (const check of checks) {
    if (matches(check) && (!found || timeOfCheck(check) > timeOfCheck(found))) found = check;
  }
  return found;
}

// How far apart two good clocks may be.
export const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** A confirmation dated after `now` was taken by a server with a wrong clock, and counts for nothing. */
export const isConfirmedAhead = (check, now) =>
  isConfirmation(check) && timeOfCheck(check) > now + CLOCK_SLACK_MS;

/**
 * A check's `nextCheckAt`, given when the server accepted it (ms). One accepted while the server's
 * clock was far ahead of `now` holds nothing back.
 */
export function nextCheckAfter(acceptedAt, now = acceptedAt) {
  return new Date(acceptedAt > now + DAY_MS ? 0 : acceptedAt + DAY_MS).toISOString();
}

/**
 * From when (ms) a driver may give `verdict`, or 0, given their checks of that spot, each with its
 * `nextCheckAt`. A confirmation that was sent late holds a dispute back only for a day from when
 * it was made.
 */
export function nextCheckTime(ownChecks, verdict) {
  return ownChecks.reduce((latest, check) => {
    const yields = isConfirmation(check) && !isConfirmation({ verdict });
    const end = Date.parse(check.nextCheckAt);
    return Math.max(latest, yields ? Math.min(end, timeOfCheck(check) + DAY_MS) : end);
  }, 0);
}

/** The time (ms) to record for a spot or check: when the driver made it, never in the future. */
export function recordedTime(claimedIso, now) {
  return claimedIso ? Math.min(Date.parse(claimedIso), now) : now;
}

/**
 * The time (ms) that places a photo among a spot's. A driver's own keep the order they chose,
 * whichever arrives first, but none is dated back past `othersLatest` to become the cover.
 */
export function photoTime(claimedIso, othersLatest, now) {
  const time = recordedTime(claimedIso, now);
  return time > othersLatest ? time : now;
}

/**
 * Whether a check speaks for a spot. A dispute always does. A confirmation belongs to the place
 * where it was made (right here, if it has no position), and to conditions no looser than then.
 */
export function checkApplies(check, spot) {
  if (!isConfirmation(check)) return true;
  if (spot.loosenedAt && timeOfCheck(check) <= Date.parse(spot.loosenedAt)) return false;
  return check.lat === undefined || isSamePlace(check, spot);
}
