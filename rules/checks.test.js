import { checkApplies, nextCheckAfter, nextCheckTime, recordedTime } from './checks.js';

const NOW = Date.parse('2025-06-18T09:00:00Z');

test('the next check is allowed 24 hours after the last was accepted', () => {
  expect(nextCheckAfter(NOW)).toBe('2025-06-19T09:00:00.000Z');
});

test.each([
  ['free', 'free', '2025-06-19T09:00:00Z'],
  ['free', 'paid_or_forbidden', '2025-06-18T19:00:00Z'],
  ['paid_or_forbidden', 'free', '2025-06-19T09:00:00Z'],
  ['paid_or_forbidden', 'paid_or_forbidden', '2025-06-19T09:00:00Z'],
])('after a late "%s", "%s" is allowed from %s', (verdict, next, time) => {
  const late = { verdict, createdAt: '2025-06-17T19:00:00Z', nextCheckAt: nextCheckAfter(NOW) };
  expect(nextCheckTime([late], next)).toBe(Date.parse(time));
});

test('a check keeps the time when it was made, unless that is in the future', () => {
  expect(recordedTime('2025-06-08T12:00:00+03:00', NOW)).toBe(Date.parse('2025-06-08T09:00:00Z'));
  expect(recordedTime('2025-06-18T09:00:00.001Z', NOW)).toBe(NOW);
  expect(recordedTime(undefined, NOW)).toBe(NOW);
});

test('a confirmation belongs to its place, and a dispute follows the spot', () => {
  const here = { lat: 55.75, lon: 37.6 };
  const [near, far] = [55.7502, 55.7504].map((lat) => ({ ...here, lat }));
  expect(checkApplies({ verdict: 'free', ...near }, here)).toBe(true);
  expect(checkApplies({ verdict: 'free', ...far }, here)).toBe(false);
  expect(checkApplies({ verdict: 'free' }, here)).toBe(true);
  expect(checkApplies({ verdict: 'paid_or_forbidden', ...far }, here)).toBe(true);
});
