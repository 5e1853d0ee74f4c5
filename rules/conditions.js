// The author's account of a place: when it is free, the longest stay, a barrier, a size.
import { z } from 'zod';
import { DAY_MINUTES, minuteOfWeek, WEEK_MINUTES } from './calendar.js';
import { CONDITION_LIMITS, MINUTE_MS, SPOT_SIZES } from './limits.js';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 08:00');

// Strict, since a misspelt `freeTimes` that was dropped would leave the spot free at all hours.
const freeTimeSchema = z.strictObject({
  days: z.array(z.int().min(1).max(7)).min(1).max(7).describe('1 is Monday'),
  from: clockTime,
  to: clockTime.describe('If it is not after `from`, it is on the next day'),
});

export const conditionsSchema = z.preprocess(
  (value) => (value === null ? {} : value),
  z.strictObject({
    freeTimes: z.array(freeTimeSchema).max(CONDITION_LIMITS.freeTimes).optional(),
    maxStayMinutes: z.int().min(1).max(CONDITION_LIMITS.stayMinutes).optional(),
    barrier: z.boolean().optional(),
    size: z.enum(SPOT_SIZES).optional(),
  }),
);

export const minutesOfClock = (text) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3));

export const clockOfMinutes = (minutes) =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map((n) => String(n).padStart(2, '0')).join(':');

function spansOf({ days, from, to }) {
  const start = minutesOfClock(from);
  const length = (minutesOfClock(to) - start + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
  return days.map((day) => (day - 1) * DAY_MINUTES + start).map((at) => [at, at + length]);
}

/**
 * The free times as `[start, end]` minutes of the week, in order and apart, or null for all hours.
 * The last may run past the week's end.
 */
export function freeHoursOf({ freeTimes = [] } = {}) {
  const hours = [];
  for (const span of freeTimes.flatMap(spansOf).sort((one, other) => one[0] - other[0])) {
    const last = hours.at(-1);
    if (last && span[0] <= last[1]) last[1] = Math.max(last[1], span[1]);
    else hours.push(span);
  }
  const last = hours.at(-1);
  while (hours.length > 1 && hours[0][0] + WEEK_MINUTES <= last[1]) {
    last[1] = Math.max(last[1], hours.shift()[1] + WEEK_MINUTES);
  }
  return last && last[1] - last[0] < WEEK_MINUTES ? hours : null;
}

const minutesAfter = (start, minute) => (minute - start + WEEK_MINUTES) % WEEK_MINUTES;

/** For how many minutes it stays free from this minute of the week: 0 if it is not free then. */
export function freeMinutesFrom(hours, minute) {
  if (!hours) return Infinity;
  for (let at = 0; at < hours.length; at++) {
    const left = hours[at][1] - hours[at][0] - minutesAfter(hours[at][0], minute);
    if (left > 0) return left;
  }
  return 0;
}

const minutesUntilFree = (hours, minute) =>
  Math.min(...hours.map(([start]) => minutesAfter(minute, start)));

/** How far `time` is from the nearest free moment, in minutes. */
export function minutesOutside(hours, time) {
  const minute = minuteOfWeek(time);
  if (freeMinutesFrom(hours, minute) > 0) return 0;
  const sinceFree = hours.map(([, end]) => minutesAfter(end % WEEK_MINUTES, minute));
  return Math.min(minutesUntilFree(hours, minute), ...sinceFree);
}

/** `{ isFree, until }` at `time`, or null for a spot that is free at all hours. */
export function freeSpellAt(conditions, time) {
  const hours = freeHoursOf(conditions);
  if (!hours) return null;
  const minute = minuteOfWeek(time);
  const left = freeMinutesFrom(hours, minute);
  const until = Math.round(time + (left || minutesUntilFree(hours, minute)) * MINUTE_MS);
  return { isFree: left > 0, until };
}

/** Whether `after` promises more than `before`: a newly free minute, a longer stay, no barrier. */
export function isLoosened(before = {}, after = {}) {
  const hours = freeHoursOf(before);
  const isNewlyFree = ([start, end]) => freeMinutesFrom(hours, start) < end - start;
  return (
    (freeHoursOf(after) ?? [[0, WEEK_MINUTES]]).some(isNewlyFree) ||
    (after.maxStayMinutes ?? Infinity) > (before.maxStayMinutes ?? Infinity) ||
    (Boolean(before.barrier) && !after.barrier)
  );
}
