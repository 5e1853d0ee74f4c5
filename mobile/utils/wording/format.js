import { DAY_MS, HOUR_MS, MINUTE_MS, moscowClock } from '@free-parking-map/rules';
import { i18n } from './i18n';

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };

// Building a formatter is slow on Hermes, so each is built once a language.
function formatter(Format, options) {
  const built = {};
  return (value) =>
    (built[i18n.language] ??= new Format(LOCALES[i18n.language], options)).format(value);
}

/** Takes ms or an ISO string. Moscow time, since the weekday there decides what is free. */
function moscowFormatter(options) {
  const format = formatter(Intl.DateTimeFormat, { ...options, timeZone: 'UTC' });
  // Russian's «г.» after the year says nothing, and would wrap onto a line of its own.
  return (time) => format(moscowClock(new Date(time).getTime())).replace(/\sг\./, '');
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };

export const formatDate = moscowFormatter(DATE);
export const formatDateWithWeekday = moscowFormatter({ ...DATE, weekday: 'long' });
export const formatDateTime = moscowFormatter({ ...DATE, hour: '2-digit', minute: '2-digit' });
/** With the hour, since a night's check says less than a day's. */
export const formatDateTimeWithWeekday = (time) =>
  `${formatDateWithWeekday(time)}, ${formatTime(time)}`;
export const formatTime = (time) =>
  moscowClock(new Date(time).getTime()).toISOString().slice(11, 16);

export function formatWeekday(time, { withDate = false } = {}) {
  const clock = moscowClock(time);
  const name = i18n.t(`trust.conditions.days.${clock.getUTCDay() || 7}`);
  return withDate ? `${name}\u00a0${clock.getUTCDate()}` : name;
}

export const formatNumber = formatter(Intl.NumberFormat, { maximumFractionDigits: 1 });
export const formatOneDecimal = formatter(Intl.NumberFormat, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

const AGE_STEPS = [
  { unit: 'years', from: 730 * DAY_MS, ms: 365 * DAY_MS },
  { unit: 'months', from: 61 * DAY_MS, ms: 30 * DAY_MS },
  { unit: 'days', from: DAY_MS, ms: DAY_MS },
  { unit: 'hours', from: HOUR_MS, ms: HOUR_MS },
  { unit: 'minutes', from: MINUTE_MS, ms: MINUTE_MS },
];

/** "just now", "3 days ago". Takes ms or an ISO string. */
export function formatAgo(time, now) {
  const age = now - new Date(time).getTime();
  const step = AGE_STEPS.find(({ from }) => age >= from);
  if (!step) return i18n.t('common.ago.now');
  return i18n.t(`common.ago.${step.unit}`, { count: Math.floor(age / step.ms) });
}

export function formatDistance(metres) {
  const rounded = metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10;
  return rounded < 1000
    ? i18n.t('common.metres', { value: rounded })
    : i18n.t('common.kilometres', { value: formatNumber(metres / 1000) });
}

export function formatBytes(bytes) {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? i18n.t('common.kilobytes', { value: kilobytes })
    : i18n.t('common.megabytes', { value: formatNumber(bytes / 1e6) });
}
