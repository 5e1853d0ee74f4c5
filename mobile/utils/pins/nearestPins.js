import {
  boxAround,
  distanceMetres,
  findDuplicates,
  isSolidGreen,
  SAME_PLACE_METRES,
} from '@free-parking-map/rules';
import { passesFilters } from './pinFilters.js';
import { pinsAround, POSITIONS } from './pinGrid.js';

const LISTED = 50;
const STEPS_PER_METRE = 100;
// Most searches end in the first rings, and so never measure the whole city.
const RINGS_METRES = [500, 2000, Infinity];

/** The pins close enough to `place` to ask "Same place?", nearest first. */
export const duplicatePins = (place, pins) =>
  findDuplicates(place, pinsAround(pins, boxAround(place, SAME_PLACE_METRES)));

export function pinsWithIds(pins, ids) {
  const wanted = new Set(ids);
  return pins.filter(({ id }) => wanted.has(id));
}

/** Yields `{ pin, metres }`, nearest first, by the same measure that the screens print. */
export function* pinsByDistance(pins, origin) {
  let inner = -1;
  for (const outer of RINGS_METRES) {
    const near = outer < Infinity ? pinsAround(pins, boxAround(origin, outer)) : pins;
    const distances = new Float64Array(near.length);
    const keys = new Float64Array(near.length);
    let count = 0;
    for (let at = 0; at < near.length; at++) {
      const metres = (distances[at] = distanceMetres(origin, near[at]));
      if (metres <= inner || metres > outer) continue;
      keys[count++] = Math.round(metres * STEPS_PER_METRE) * POSITIONS + at;
    }
    for (const key of keys.subarray(0, count).sort()) {
      yield { pin: near[key % POSITIONS], metres: distances[key % POSITIONS] };
    }
    inner = outer;
  }
}

/**
 * The ids of the pins nearest to `origin`, nearest first: fifty, and beyond that all those at
 * the origin itself. `needsCheck` keeps the ones that are not solid green for `stay`.
 */
export function nearestPinIds(pins, origin, { filters, needsCheck, stay }) {
  const ids = [];
  for (const { pin, metres } of pinsByDistance(pins, origin)) {
    if (ids.length >= LISTED && metres > SAME_PLACE_METRES) break;
    if (passesFilters(filters, pin, stay) && !(needsCheck && isSolidGreen(pin.facts, stay))) {
      ids.push(pin.id);
    }
  }
  return ids;
}
