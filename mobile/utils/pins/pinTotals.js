import {
  FOREVER,
  FRESH_MS,
  isSolidGreen,
  solidGreenSupport,
  warningOf,
} from '@free-parking-map/rules';
import { hasFilters, passesFilters } from './pinFilters.js';
import { gridOf } from './pinGrid.js';

export const isDisputed = ({ facts }, now) => warningOf(facts, now) !== null;

const isSameList = (one, other) =>
  one.length === other.length && one.every((item, at) => item === other[at]);

function accumulate(values) {
  const { length } = values;
  for (let at = 1, sum = 0; at < length; at++) values[at] = sum += values[at];
}

/**
 * Running totals, in the grid's order, over the pins that pass `filters` for `stay`. The difference
 * of two entries gives a run's count, centre and disputes without visiting its pins.
 */
export function totalPins(pins, filters, stay) {
  const { ranks } = gridOf(pins);
  const total = pins.length;
  const { now } = stay;
  const { confirmedOnly } = filters;
  const others = { ...filters, confirmedOnly: false };
  const hasOthers = hasFilters(others);
  const counts = new Int32Array(total + 1);
  const disputes = new Int32Array(total + 1);
  const lats = new Float64Array(total + 1);
  const lons = new Float64Array(total + 1);
  // Few pins can change the totals by themselves. The others do so only when a dispute or a
  // confirmation lapses, or when the stay enters another day or night.
  const watched = [];
  let [firstLapse, oldestSupport] = [Infinity, Infinity];
  // The pins are read in the order that they lie in memory, which is far quicker than the grid's.
  for (let at = 0; at < total; at++) {
    const pin = pins[at];
    const { facts } = pin;
    let passes = !hasOthers || passesFilters(others, pin, stay);
    const { disputedUntil } = facts;
    if (passes && disputedUntil !== FOREVER) {
      if (disputedUntil !== null && now <= disputedUntil)
        firstLapse = Math.min(firstLapse, disputedUntil);
      if (facts.votes !== null || (confirmedOnly && facts.limits !== null)) watched.push(pin);
    }
    if (passes && confirmedOnly) {
      const support = solidGreenSupport(facts, stay);
      passes = support !== null;
      if (passes && support < oldestSupport) oldestSupport = support;
    }
    if (!passes) continue;
    const entry = ranks[at] + 1;
    counts[entry] = 1;
    lats[entry] = pin.lat;
    lons[entry] = pin.lon;
    const mayBeDisputed = disputedUntil !== null || facts.votes !== null;
    if (mayBeDisputed && isDisputed(pin, now)) disputes[entry] = 1;
  }
  [counts, disputes, lats, lons].forEach(accumulate);

  const markOf = (pin, at) =>
    confirmedOnly ? isSolidGreen(pin.facts, at) : isDisputed(pin, at.now);
  const holdFor = (later) =>
    later.now >= now &&
    later.now <= Math.min(firstLapse, oldestSupport + FRESH_MS) &&
    (!confirmedOnly || isSameList(later.periods, stay.periods)) &&
    watched.every((pin) => markOf(pin, later) === markOf(pin, stay));
  return { counts, disputes, lats, lons, holdFor };
}
