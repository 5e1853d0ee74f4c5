import {
  boxAround,
  findDuplicates,
  isSamePlace,
  isSolidGreen,
  SAME_PLACE_METRES,
} from '@free-parking-map/rules';
import { passesFilters } from './pinFilters.js';
import { pinsAround } from './pinGrid.js';

const LISTED = 50;
// A sort key holds the pin's position in the input below its distance, within a double's 53 bits.
const POSITIONS = 2 ** 22;
const DECIMETRES_PER_DEGREE = 1111950;

/** The pins close enough to `place` to ask "Same place?", nearest first. */
export const duplicatePins = (place, pins) =>
  findDuplicates(place, pinsAround(pins, boxAround(place, SAME_PLACE_METRES)));

/**
 * The ids of the pins nearest to `origin`, nearest first: fifty, and beyond that all those at
 * the origin itself. `needsCheck` keeps the ones that are not solid green for `stay`.
 */
export function nearestPinIds(pins, origin, { filters, needsCheck, stay }) {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const keys = new Float64Array(pins.length);
  for (let at = 0; at < pins.length; at++) {
    const degrees = Math.hypot(pins[at].lat - origin.lat, (pins[at].lon - origin.lon) * lonScale);
    keys[at] = Math.round(degrees * DECIMETRES_PER_DEGREE) * POSITIONS + at;
  }
  const ids = [];
  for (const key of keys.sort()) {
    const pin = pins[key % POSITIONS];
    if (ids.length >= LISTED && !isSamePlace(origin, pin)) break;
    if (passesFilters(filters, pin, stay) && !(needsCheck && isSolidGreen(pin.facts, stay))) {
      ids.push(pin.id);
    }
  }
  return ids;
}
