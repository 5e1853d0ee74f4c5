import { FOREVER, FRESH_MS, isSolidGreen, warningOf } from '@free-parking-map/rules';
import { hasFilters, passesFilters } from './pinFilters.js';

export const isDisputed = ({ facts }, now) => warningOf(facts, now) !== null;

/** The time of the oldest confirmation that a solid green pin may be resting on. */
function oldestSupport({ vouchedAt, partlyVouchedAt }, now) {
  if (now - vouchedAt <= FRESH_MS) return vouchedAt;
  let at = partlyVouchedAt.length - 1;
  while (now - partlyVouchedAt[at] > FRESH_MS) at--;
  return partlyVouchedAt[at];
}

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
  const passesAll = !hasFilters(filters);
  const counts = new Int32Array(total + 1);
  const disputes = new Int32Array(total + 1);
  const lats = new Float64Array(total + 1);
  const lons = new Float64Array(total + 1);
  // Few pins can change the totals by themselves. The others do so only when a dispute or a
  // confirmation lapses, or when the stay enters another day or night.
  const watched = [];
  let holdsUntil = Infinity;
  let [count, disputed, lat, lon] = [0, 0, 0, 0];
  for (let rank = 0; rank < total;) {
    const pin = sorted[rank++];
    const { facts } = pin;
    const { votes, disputedUntil } = facts;
    const stands = now <= disputedUntil;
    if (stands && disputedUntil < holdsUntil) holdsUntil = disputedUntil;
    if (disputedUntil !== FOREVER && (votes || (confirmedOnly && facts.limits))) watched.push(pin);
    if (passesAll || passesFilters(filters, pin, stay)) {
      count++;
      lat += pin.lat;
      lon += pin.lon;
      if (confirmedOnly) {
        const lapse = oldestSupport(facts, now) + FRESH_MS;
        if (lapse < holdsUntil) holdsUntil = lapse;
      } else if (stands || (votes && isDisputed(pin, now))) disputed++;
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
    later.now <= holdsUntil &&
    (!confirmedOnly || isSameList(later.periods, stay.periods)) &&
    watched.every((pin) => markOf(pin, later) === markOf(pin, stay));
  return { counts, disputes, lats, lons, holdFor };
}
