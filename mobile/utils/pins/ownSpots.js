import { stayAt, trustState } from '@free-parking-map/rules';

// Most urgent first.
const STATES_TO_CHECK = [
  'reportedPaid',
  'disputed',
  'underReview',
  'stale',
  'staleUnconfirmed',
  'ageing',
  'ageingUnconfirmed',
];

/** Orders a driver's pins: disputed and ageing ones, then unsent ones, then the newest. */
export function rankOwnSpots(pins, now) {
  const stay = stayAt(now);
  const ranked = pins.map(({ id, facts, delivery }) => {
    // Whether it needs a check does not depend on the hour.
    const urgency = STATES_TO_CHECK.indexOf(trustState({ ...facts, limits: null }, stay));
    if (urgency >= 0) return { id, rank: urgency, order: facts.since };
    return { id, rank: STATES_TO_CHECK.length + (delivery ? 0 : 1), order: -facts.since };
  });
  ranked.sort((one, other) => one.rank - other.rank || one.order - other.order);
  return {
    ids: ranked.map(({ id }) => id),
    toCheck: ranked.filter(({ rank }) => rank < STATES_TO_CHECK.length).length,
  };
}
