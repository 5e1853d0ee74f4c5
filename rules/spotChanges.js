// What a check, a rating and an edit do to a spot. The server, the fake server and the app's view
// of unsent work all call these, so they cannot disagree.
import { checkApplies, isConfirmation, newestFirst } from './checks.js';
import { isLoosened } from './conditions.js';
import { isSamePoint } from './geo.js';
import { changedFields } from './spot.js';

const total = (checks) => checks.reduce((sum, { count = 1 }) => sum + count, 0);
const lastConfirmation = (checks) => checks.find(isConfirmation)?.createdAt ?? null;

/** With its position a phone can warn of the confirmations that a further move would drop. */
function asListed({ count, lat, lon, reason, repeat, ...check }, spot) {
  if (!isConfirmation(check))
    return { ...check, ...(reason && { reason }), ...(repeat && { repeat }) };
  return lat === undefined || isSamePoint({ lat, lon }, spot) ? check : { ...check, lat, lon };
}

/**
 * The spot with those of `checks` that speak for it. Each is `{ verdict, createdAt, byAuthor }`
 * with the `lat` and `lon` that the driver saw. One with a `count` stands for that many.
 */
export function applyChecks(spot, checks) {
  const counted = checks.filter((check) => checkApplies(check, spot));
  const confirmations = total(counted.filter(isConfirmation));
  const listed = [...counted.map((check) => asListed(check, spot)), ...spot.checks];
  listed.sort(newestFirst);
  return {
    ...spot,
    confirmFree: spot.confirmFree + confirmations,
    confirmPaid: spot.confirmPaid + total(counted) - confirmations,
    lastConfirmedAt: lastConfirmation(listed),
    checks: listed,
  };
}

/** A rating that waited on one phone loses to a later one from another. */
export const isOutdatedRating = (rating, previous) =>
  new Date(previous?.updatedAt) > new Date(rating.updatedAt);

/** The spot once a driver's `rating` replaces their `previous` one. The same spot if it need not. */
export function applyRating(spot, previous, rating) {
  if (previous?.stars === rating.stars || isOutdatedRating(rating, previous)) return spot;
  return {
    ...spot,
    ratingSum: spot.ratingSum - (previous?.stars ?? 0) + rating.stars,
    ratingCount: spot.ratingCount + (previous ? 0 : 1),
  };
}

/**
 * The spot after its author's edit at `now` (ms), or the same spot if `input` changes nothing.
 * Confirmations stay with the place where they were made, and do not cover looser conditions.
 */
export function applyEdit(spot, input, now) {
  const changes = changedFields(spot, input);
  if (Object.keys(changes).length === 0) return spot;
  const edited = { ...spot, ...changes };
  if (isLoosened(spot.conditions, edited.conditions))
    edited.loosenedAt = new Date(now).toISOString();
  const checks = spot.checks
    .map((check) => ({ lat: spot.lat, lon: spot.lon, ...check }))
    .filter((check) => checkApplies(check, edited))
    .map((check) => asListed(check, edited));
  const lastConfirmedAt = lastConfirmation(checks);
  const dropped = spot.checks.length - checks.length;
  const confirmFree = lastConfirmedAt ? spot.confirmFree - dropped : 0;
  return { ...edited, checks, lastConfirmedAt, confirmFree };
}
