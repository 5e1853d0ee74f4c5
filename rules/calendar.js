// Days and hours in Moscow. An offline phone cannot know each year's decree on days off, so a day
// is surely off, surely working, or neither.
import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits.js';

// Moscow keeps no summer time.
const MOSCOW_OFFSET_MS = 3 * HOUR_MS;
const MORNING_MS = 8 * HOUR_MS;
const EVENING_MS = 20 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// As month * 100 + day.
const HOLIDAYS = [101, 102, 103, 104, 105, 106, 107, 108, 223, 308, 501, 509, 612, 1104];
const MAY_BREAK = { from: 429, to: 511 };
const DAYS_AROUND = [-2, -1, 0, 1, 2];

/** A Date whose UTC fields show the wall clock in Moscow. */
export const moscowClock = (time) => new Date(time + MOSCOW_OFFSET_MS);

/** Moscow's date, in days since 1970. */
export const moscowDay = (time) => Math.floor((time + MOSCOW_OFFSET_MS) / DAY_MS);
export const startOfDay = (day) => day * DAY_MS - MOSCOW_OFFSET_MS;

/** Minutes since Monday began, with their fraction. 1970 began on a Thursday. */
export const minuteOfWeek = (time) =>
  ((time + MOSCOW_OFFSET_MS + 3 * DAY_MS) % (7 * DAY_MS)) / MINUTE_MS;

function dateOf(day) {
  const date = new Date(day * DAY_MS);
  return (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
}

function periodsOfDay(day) {
  const date = dateOf(day);
  const isSunday = new Date(day * DAY_MS).getUTCDay() === 0;
  const isNearHoliday =
    DAYS_AROUND.some((offset) => HOLIDAYS.includes(dateOf(day + offset))) ||
    (date >= MAY_BREAK.from && date <= MAY_BREAK.to);
  const isOff = isSunday || HOLIDAYS.includes(date);
  const isWorking = !isSunday && !isNearHoliday;
  return [false, true].map((isNight) => ({ day, isOff, isWorking, isNight }));
}

// Every pin asks about the same few days.
const knownDays = new Map();

/** `{ day, isOff, isWorking, isNight }`: the same object for all of one date's day, or night. */
export function periodOf(time) {
  const day = Math.floor((time + MOSCOW_OFFSET_MS) / DAY_MS);
  const sinceMidnight = time + MOSCOW_OFFSET_MS - day * DAY_MS;
  let periods = knownDays.get(day);
  if (!periods) knownDays.set(day, (periods = periodsOfDay(day)));
  return periods[sinceMidnight < MORNING_MS || sinceMidnight >= EVENING_MS ? 1 : 0];
}

/** The periods that a stay touches. Its last moment is the one before `to`. */
export function periodsBetween(from, to) {
  const periods = new Set([periodOf(from)]);
  for (let day = moscowDay(from); day <= moscowDay(to); day++) {
    for (const edge of [0, MORNING_MS, EVENING_MS].map((ms) => startOfDay(day) + ms)) {
      if (edge > from && edge < to) periods.add(periodOf(edge));
    }
  }
  return [...periods];
}

/** Whether finding a spot free in the period `seen` says anything about the period `wanted`. */
export const vouches = (seen, wanted) =>
  (seen.isWorking || wanted.isOff || seen.day === wanted.day) && (wanted.isNight || !seen.isNight);
