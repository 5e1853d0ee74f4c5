import { trustState } from '@free-parking-map/rules';
import { passesFilters } from './pinFilters.js';

export const isDisputed = ({ facts }, now) =>
  facts.disputed || (Boolean(facts.votes) && trustState(facts, now) === 'reportedPaid');

/**
 * Running totals over those of the `sorted` pins that pass `filters` at `now`. The difference of
 * two entries gives a run's count, centre and disputes without visiting its pins.
 */
export function totalPins(sorted, filters, now) {
  const total = sorted.length;
  const { confirmedOnly } = filters;
  const counts = new Int32Array(total + 1);
  const disputes = new Int32Array(total + 1);
  const lats = new Float64Array(total + 1);
  const lons = new Float64Array(total + 1);
  // Time changes the totals only through a pin with votes that lapse, or one that ceases to be
  // fresh, which the oldest does first.
  const watched = [];
  let oldest;
  let [count, disputed, lat, lon] = [0, 0, 0, 0];
  for (let rank = 0; rank < total;) {
    const pin = sorted[rank++];
    const { facts } = pin;
    if (facts.votes) watched.push(pin);
    if (passesFilters(filters, pin.kind, confirmedOnly && trustState(facts, now))) {
      count++;
      lat += pin.lat;
      lon += pin.lon;
      if (isDisputed(pin, now)) disputed++;
      if (confirmedOnly && !(oldest?.facts.since <= facts.since)) oldest = pin;
    }
    counts[rank] = count;
    disputes[rank] = disputed;
    lats[rank] = lat;
    lons[rank] = lon;
  }
  if (oldest) watched.push(oldest);

  const holdAt = (time) =>
    time === now ||
    (time > now &&
      watched.every(({ facts }) => trustState(facts, time) === trustState(facts, now)));
  return { counts, disputes, lats, lons, holdAt };
}
