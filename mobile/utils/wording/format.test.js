import { DAY_MS } from '@free-parking-map/rules';
import { formatAgo, formatBytes, formatDateWithWeekday, formatDistance } from './format';
import { applyLanguage } from './i18n';

afterEach(() => applyLanguage('en'));

test.each([
  [1, '1 день назад'],
  [2, '2 дня назад'],
  [5, '5 дней назад'],
  [21, '21 день назад'],
  [90, '3 месяца назад'],
])('%i days reads "%s" in Russian', (days, words) => {
  applyLanguage('ru');
  expect(formatAgo(0, days * DAY_MS)).toBe(words.replace(' ', '\u00a0'));
});

test('a time ahead of the clock is "just now"', () => {
  expect(formatAgo(DAY_MS, 0)).toBe('just now');
});

test("the weekday is Moscow's, wherever the phone is", () => {
  expect(formatDateWithWeekday('2027-01-02T20:59:00Z')).toContain('Saturday');
  expect(formatDateWithWeekday('2027-01-02T21:00:00Z')).toContain('Sunday');
});

test('a Russian date ends with its year', () => {
  applyLanguage('ru');
  expect(formatDateWithWeekday('2027-08-05T09:00:00Z')).toBe('четверг, 5 авг. 2027');
});

test('distances and sizes are rounded to what a driver needs, and keep their unit on the line', () => {
  expect([29.4, 347, 996, 1540].map(formatDistance)).toEqual([
    '29\u00a0m',
    '350\u00a0m',
    '1\u00a0km',
    '1.5\u00a0km',
  ]);
  applyLanguage('ru');
  expect([0, 1, 3_140_000].map(formatBytes)).toEqual(['0\u00a0КБ', '1\u00a0КБ', '3,1\u00a0МБ']);
});
