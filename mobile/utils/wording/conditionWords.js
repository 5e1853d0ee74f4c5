import {
  DAY_MS,
  freeHoursOf,
  freeSpellAt,
  MINUTE_MS,
  moscowDay,
  WEEKDAYS,
} from '@free-parking-map/rules';
import { formatTime, formatWeekday } from './format';
import { i18n } from './i18n';

const say = (key, values) => i18n.t(`trust.conditions.${key}`, values);

export function formatDuration(total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const parts = [hours > 0 && say('hours', { hours }), minutes > 0 && say('minutes', { minutes })];
  return parts.filter(Boolean).join('\u00a0');
}

/** Lengths of stay to choose from, with the `chosen` one even if it is not among the usual. */
export const stayOptions = (usual, chosen) =>
  [...new Set([...usual, chosen])]
    .filter(Boolean)
    .sort((one, other) => one - other)
    .map((value) => ({ value, title: formatDuration(value) }));

/** "Mon–Fri", "Sat, Sun". */
function describeDays(days) {
  const runs = [];
  for (const day of WEEKDAYS.filter((one) => days.includes(one))) {
    if (days.includes(day - 1)) runs.at(-1).push(say(`days.${day}`));
    else runs.push([say(`days.${day}`)]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

export function describeFreeTime({ days, from, to }) {
  const isDaily = WEEKDAYS.every((day) => days.includes(day));
  if (from === '00:00' && to === '00:00') return describeDays(days);
  const hours = `${from}–${to === '00:00' ? '24:00' : to}`;
  return isDaily ? hours : `${describeDays(days)} ${hours}`;
}

export const describeFreeTimes = (conditions) =>
  freeHoursOf(conditions) &&
  say('free', { times: conditions.freeTimes.map(describeFreeTime).join('; ') });

export const describeSize = (size) => say('size', { size: size.replace('-', '–') });

/** "Free 20:00–08:00 · 2 h · barrier", or '' for a spot with no conditions. */
export function describeConditions(conditions = {}) {
  const { maxStayMinutes, barrier, size } = conditions;
  const hours = describeFreeTimes(conditions);
  const stay = maxStayMinutes && formatDuration(maxStayMinutes);
  return [
    hours,
    stay && (hours ? stay : say('free', { times: stay })),
    barrier && say('barrier'),
    size && describeSize(size),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "free until 08:00" or "free from Sat 00:00", for a car parked at `parkAt`. Null for all hours. */
export function describeFreeSpell(conditions, parkAt) {
  const spell = freeSpellAt(conditions, parkAt);
  if (!spell) return null;
  const limit = spell.isFree && conditions.maxStayMinutes;
  const edge = limit ? Math.min(spell.until, parkAt + limit * MINUTE_MS) : spell.until;
  const time =
    edge - parkAt < DAY_MS ? formatTime(edge) : `${formatWeekday(edge)} ${formatTime(edge)}`;
  return say(spell.isFree ? 'until' : 'from', { time });
}

/** "Today", "Tomorrow", "Wed 14". */
export function describeDay(time, now) {
  const name = ['today', 'tomorrow'][moscowDay(time) - moscowDay(now)];
  return name ? i18n.t(`trust.when.${name}`) : formatWeekday(time, { withDate: true });
}

/** "Now", "Tomorrow, 09:00 · 8 h". */
export function describeStay({ now, parkAt, minutes }) {
  const start =
    parkAt === now
      ? i18n.t('trust.when.now')
      : `${describeDay(parkAt, now)}, ${formatTime(parkAt)}`;
  return minutes > 0 ? `${start} · ${formatDuration(minutes)}` : start;
}
