// Checks and spots for tests, dated by the clock in Moscow.

/** Takes '2025-06-18 12:00', or a time in ms. */
export const moscow = (when) =>
  typeof when === 'number' ? when : Date.parse(`${when.replace(' ', 'T')}+03:00`);
/** A Wednesday far from any holiday, when a confirmation vouches for any time. */
export const WORKING_NOON = moscow('2025-09-17 12:00');

const iso = (when) => new Date(moscow(when)).toISOString();

export const free = (when, more) => ({
  verdict: 'free',
  createdAt: iso(when),
  byAuthor: false,
  ...more,
});
export const authors = (when) => free(when, { byAuthor: true });
export const paid = (when, more) => ({ ...free(when, more), verdict: 'paid_or_forbidden' });

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const freeFrom = (from, to, days = EVERY_DAY) => ({ freeTimes: [{ days, from, to }] });

export function spotWith(checks, more) {
  const confirmed = checks.filter(({ verdict }) => verdict === 'free').map((one) => one.createdAt);
  const lastConfirmedAt = confirmed.sort().at(-1) ?? null;
  return { checks, createdAt: iso('2020-01-15 12:00'), lastConfirmedAt, ...more };
}
