import { freeFrom, moscow } from '@free-parking-map/rules/testing/checks';
import { describeConditions, describeFreeSpell } from './conditionWords';
import { applyLanguage } from './i18n';

const NIGHTS = freeFrom('20:00', '08:00');
const WEEKENDS = freeFrom('00:00', '00:00', [7, 6]);
const plain = (words) => words?.replaceAll('\u00a0', ' ');

beforeEach(() => applyLanguage('en'));

test.each([
  [{}, ''],
  [{ ...NIGHTS, maxStayMinutes: 120, barrier: true }, 'Free 20:00–08:00 · 2 h · barrier'],
  [{ maxStayMinutes: 90, size: '5-10', barrier: false }, 'Free 1 h 30 min · 5–10 cars'],
  [{ freeTimes: [...NIGHTS.freeTimes, ...WEEKENDS.freeTimes] }, 'Free 20:00–08:00; Sat, Sun'],
  [freeFrom('18:00', '00:00', [1, 2, 3, 5]), 'Free Mon–Wed, Fri 18:00–24:00'],
])('%j reads "%s"', (conditions, words) => {
  expect(plain(describeConditions(conditions))).toBe(words);
});

test.each([
  [NIGHTS, 'free until 08:00'],
  [{ ...NIGHTS, maxStayMinutes: 60 }, 'free until 23:00'],
  [WEEKENDS, 'free from Sat 00:00'],
  [{ maxStayMinutes: 60 }, undefined],
])('%j on a Wednesday at 22:00 is "%s"', (conditions, words) => {
  expect(plain(describeFreeSpell(conditions, moscow('2025-09-17 22:00')))).toBe(words);
});
