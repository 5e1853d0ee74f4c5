import {
  FOREVER,
  FRESH_MS,
  isSolidGreen,
  solidGreenSupport,
  warningOf,
} from '@free-parking-map/rules';
import { hasFilters, passesFilters } from './pinFilters.js';

export const isDisputed = ({ facts }, now) => warningOf(facts, now) !== null;

const isSameList = (one, other) =>
  one.length === other.length && one.every((item, at) => item === other[at]);

/**
 * Running totals over those of the `sorted` pins that pass `filters` for `stay`. The difference of
 * two entries gives a run's count, centre and disputes without visiting its pins.
 */
export function totalPins(sorted, filters, stay) {
  const total = sorted.length;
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
  let [count, disputed, lat, lon] = [0, 0, 0, 0];
  for (let rank = 0; rank < total;) {
    const pin = sorted[rank++];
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
    if (passes) {
      count++;
      lat += pin.lat;
      lon += pin.lon;
      if (disputedUntil === FOREVER) disputed++;
      else if ((disputedUntil !== null || facts.votes !== null) && isDisputed(pin, now)) disputed++;
    }
    counts[rank] = count;
    disputes[rank] = disputed;
    lats[rank] = lat;
    lons[rank] = lon;
  }

  const markOf = (pin, at) =>
    confirmedOnly ? isSolidGreen(pin.facts, at) : isDisputed(pin, at.now);
  const holdFor = (later) =>
    later.now >= now &&
    later.now <= Math.min(firstLapse, oldestSupport + FRESH_MS) &&
    (!confirmedOnly || isSameList(later.periods, stay.periods)) &&
    watched.every((pin) => markOf(pin, later) === markOf(pin, stay));
  return { counts, disputes, lats, lons, holdFor };
}
