import { HOUR_MS, moscowDay, periodOf, startOfDay } from '../index.js';
import { assessTrust, TRUST_STATES } from '../trust.js';

/** All but the one that only a spot's author sees. */
export const DEMO_STATES = new Set(TRUST_STATES.filter((state) => state !== 'underReview'));

/** The states of `spots` for three hours from the next noon that is not surely a day off. */
export function statesOnAWorkingDay(spots, now) {
  let noon = startOfDay(moscowDay(now) + 1) + 12 * HOUR_MS;
  while (periodOf(noon).isOff) noon += 24 * HOUR_MS;
  return new Set(spots.map((spot) => assessTrust(spot, now, noon, 180).state));
}
