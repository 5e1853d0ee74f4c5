import { isSolidGreen } from '@free-parking-map/rules';

export const NO_FILTERS = { kinds: [], confirmedOnly: false, noBarrier: false };

export const hasFilters = ({ kinds, confirmedOnly, noBarrier }) =>
  kinds.length > 0 || confirmedOnly || Boolean(noBarrier);

/** Whether a pin is shown for a `stayAt`. No chosen kind means every kind. */
export function passesFilters(filters, pin, stay) {
  if (filters.kinds.length > 0 && !filters.kinds.includes(pin.kind)) return false;
  if (filters.noBarrier && pin.facts.limits?.barrier) return false;
  return !filters.confirmedOnly || isSolidGreen(pin.facts, stay);
}
