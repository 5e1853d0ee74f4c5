import { isSameValue, WEEKDAYS } from '@free-parking-map/rules';

const wholeDays = (days) => ({ days, from: '00:00', to: '00:00' });
export const NIGHTS = { days: WEEKDAYS, from: '20:00', to: '08:00' };

export const FREE_TIME_PRESETS = {
  always: [],
  nights: [NIGHTS],
  weekends: [wholeDays([6, 7])],
  sundays: [wholeDays([7])],
  nightsAndWeekends: [NIGHTS, wholeDays([6, 7])],
};

export const presetOf = (freeTimes) =>
  Object.keys(FREE_TIME_PRESETS).find((name) => isSameValue(FREE_TIME_PRESETS[name], freeTimes));

/** `conditions` with `changes`, less the parts that say nothing. */
export function withConditions(conditions, changes) {
  const says = ([, value]) => Boolean(value) && value.length !== 0;
  return Object.fromEntries(Object.entries({ ...conditions, ...changes }).filter(says));
}
