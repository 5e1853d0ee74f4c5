import { assessTrust, DAY_MS, TRUST_STATES } from '@free-parking-map/rules';
import { applyLanguage, i18n } from './i18n';
import { describeSpot, trustTags } from './spotWords';

// A Wednesday.
const NOW = Date.parse('2025-09-17T09:00:00Z');
const daysAgo = (days) => new Date(NOW - days * DAY_MS).toISOString();
const free = (days, byAuthor = false) => ({ verdict: 'free', createdAt: daysAgo(days), byAuthor });
const paid = (days) => ({ ...free(days), verdict: 'paid_or_forbidden' });

function tagsOf(checks, addedDaysAgo = 400) {
  const lastConfirmedAt = checks.find(({ verdict }) => verdict === 'free')?.createdAt ?? null;
  const spot = { checks, lastConfirmedAt, createdAt: daysAgo(addedDaysAgo) };
  return trustTags(assessTrust(spot, NOW), NOW).map(
    ({ tone, title }) => `${tone}: ${title.replaceAll('\u00a0', ' ')}`,
  );
}

beforeEach(() => applyLanguage('en'));

test.each([
  [[free(30)], ['good: Confirmed free 30 days ago']],
  [[free(1, true), free(29)], ['good: Confirmed free 29 days ago']],
  [[free(32)], ['caution: Needs a check: confirmed 32 days ago']],
  [[free(181)], ['neutral: Out of date: confirmed 6 months ago']],
  [[free(1, true)], ["good: Only the author's word, 1 day ago"]],
  [
    [free(40, true)],
    ['caution: Needs a check: confirmed 40 days ago', "neutral: The author's word"],
  ],
  [[free(1.5)], ['good: Confirmed only at night']],
  [[free(1.5), free(3)], ['good: Confirmed only on days off and at night']],
  [[{ ...paid(5), reason: 'no_parking' }], ['danger: Found forbidden 5 days ago']],
  [[free(3), free(10)], ['good: Confirmed only on days off']],
  [[free(3, true), paid(5)], ['danger: Found paid or forbidden 5 days ago']],
  [[free(1), paid(2), paid(4), paid(5), paid(6)], ['danger: Reported paid']],
])('checks %j read as %j', (checks, tags) => {
  expect(tagsOf(checks)).toEqual(tags);
});

test.each([
  [2, 'good: Added 2 days ago, not yet confirmed'],
  [90, 'caution: Added 3 months ago, not yet confirmed'],
  [300, 'neutral: Added 10 months ago, not yet confirmed'],
])('a spot added %i days ago and never confirmed says so', (days, tag) => {
  expect(tagsOf([], days)).toEqual([tag]);
});

test.each([
  [1, '1 день', '1 оценка', '1 звезда'],
  [2, '2 дня', '2 оценки', '2 звезды'],
  [5, '5 дней', '5 оценок', '5 звёзд'],
  [11, '11 дней', '11 оценок', '11 звёзд'],
  [21, '21 день', '21 оценка', '21 звезда'],
])('Russian counts agree with %i', (count, days, ratings, stars) => {
  applyLanguage('ru');
  expect(tagsOf([free(count)])).toEqual([`good: Было бесплатно ${days} назад`]);
  expect(i18n.t('spot.rating.count', { count })).toBe(ratings);
  expect(i18n.t('spot.rating.stars', { count })).toBe(stars);
});

test.each(['en', 'ru'])('every state has words of its own for a pin in %s', (language) => {
  const words = i18n.getResource(language, 'translation', 'trust.states');
  expect(Object.keys(words)).toEqual(TRUST_STATES);
  expect(new Set(Object.values(words)).size).toBe(TRUST_STATES.length);
});

test('a summary has the kind, the distance if known, and the rating', () => {
  const spot = { kind: 'courtyard', lat: 55.75, lon: 37.6, ratingSum: 8, ratingCount: 2 };
  expect(describeSpot(spot, { lat: 55.753, lon: 37.6, kind: 'driver' })).toBe(
    'Courtyard · 330\u00a0m from you · ★ 4.0 (2)',
  );
  expect(describeSpot({ ...spot, ratingSum: 0, ratingCount: 0 })).toBe('Courtyard · No ratings');
});
