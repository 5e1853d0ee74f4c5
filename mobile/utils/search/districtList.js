import { TRUST_STATES, trustState } from '@free-parking-map/rules';

/** Confirmed spots first and disputed ones last; among equals, the most recent. */
export function mostTrustedFirst(pins, stay) {
  return pins
    .map((pin) => ({ pin, rank: TRUST_STATES.indexOf(trustState(pin.facts, stay)) }))
    .sort((one, other) => one.rank - other.rank || other.pin.facts.since - one.pin.facts.since)
    .map(({ pin }) => pin);
}
