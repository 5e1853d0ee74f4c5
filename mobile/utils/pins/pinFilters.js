export const NO_FILTERS = { kinds: [], confirmedOnly: false };

export const hasFilters = ({ kinds, confirmedOnly }) => kinds.length > 0 || confirmedOnly;

/** Whether a spot of `kind` in the trust `state` is shown. No chosen kind means every kind. */
export function passesFilters(filters, kind, state) {
  if (filters.confirmedOnly && state !== 'fresh') return false;
  return filters.kinds.length === 0 || filters.kinds.includes(kind);
}
