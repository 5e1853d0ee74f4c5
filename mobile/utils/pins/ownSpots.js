import { distanceMetres, stayAt, trustState } from '@free-parking-map/rules';

// Most urgent first. A spot that the server turned down is 'refused', and needs an edit.
const URGENT_STATES = [
  'reportedPaid',
  'disputed',
  'underReview',
  'refused',
  'stale',
  'staleUnconfirmed',
  'listed',
  'ageing',
  'ageingUnconfirmed',
];

/** A pin's place in URGENT_STATES, or the one after them if it needs neither a check nor an edit. */
function urgencyOf({ facts, delivery }, stay) {
  const isRefused = ['failed', 'duplicate'].includes(delivery?.state);
  // Whether it needs a check does not depend on the hour.
  const state = isRefused
    ? 'refused'
    : trustState(facts.limits ? { ...facts, limits: null } : facts, stay);
  const urgency = URGENT_STATES.indexOf(state);
  return urgency >= 0 ? urgency : URGENT_STATES.length;
}

/** `{ ids, toCheck }`: the pins that need the driver, longest waiting first, then the rest by `orderOf`. */
export function rankByNeed(pins, now, orderOf) {
  const stay = stayAt(now);
  const ranked = pins.map((pin) => {
    const rank = urgencyOf(pin, stay);
    return {
      id: pin.id,
      rank,
      order: rank < URGENT_STATES.length ? pin.facts.since : orderOf(pin),
    };
  });
  ranked.sort((one, other) => one.rank - other.rank || one.order - other.order);
  return {
    ids: ranked.map(({ id }) => id),
    toCheck: ranked.filter(({ rank }) => rank < URGENT_STATES.length).length,
  };
}

/** After those that need the driver come unsent ones, then the newest. */
export const rankOwnSpots = (pins, now) =>
  rankByNeed(pins, now, ({ delivery, facts }) => -facts.since - (delivery ? now : 0));

export function idsByDistance(pins, origin) {
  return pins
    .map((pin) => ({ id: pin.id, metres: distanceMetres(origin, pin) }))
    .sort((one, other) => one.metres - other.metres)
    .map(({ id }) => id);
}
