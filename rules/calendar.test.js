import { periodOf, periodsBetween } from './calendar.js';
import { moscow } from './testing/checks.js';

const dayOf = (date) => periodOf(moscow(`${date} 12:00`));
const HOLIDAYS =
  '01-01 01-02 01-03 01-04 01-05 01-06 01-07 01-08 02-23 03-08 05-01 05-09 06-12 11-04';

// Weekdays that were made days off, less the decrees of 2020 and 2021.
const MOVED_DAYS_OFF = {
  2013: '05-02 05-03 05-10',
  2014: '03-10 05-02 06-13 11-03',
  2015: '01-09 03-09 05-04 05-11',
  2016: '02-22 03-07 05-02 05-03 06-13',
  2017: '02-24 05-08 11-06',
  2018: '03-09 04-30 05-02 06-11 11-05 12-31',
  2019: '05-02 05-03 05-10',
  2020: '02-24 03-09 05-04 05-05 05-11',
  2021: '02-22 05-03 05-10 06-14 11-05 12-31',
  2022: '03-07 05-02 05-03 05-10 06-13',
  2023: '02-24 05-08 11-06',
  2024: '04-29 04-30 05-10 12-30 12-31',
  2025: '05-02 05-08 06-13 11-03 12-31',
  2026: '01-09 03-09 05-11 12-31',
};

test.each(Object.entries(MOVED_DAYS_OFF))('no day off of %s is surely working', (year, moved) => {
  const daysOf = (dates) => dates.split(' ').map((date) => dayOf(`${year}-${date}`));
  expect(daysOf(`${HOLIDAYS} ${moved}`).filter(({ isWorking }) => isWorking)).toEqual([]);
  expect(daysOf(HOLIDAYS).filter(({ isOff }) => !isOff)).toEqual([]);
});

test.each([
  ['2025-06-21', 'working'],
  ['2025-06-22', 'off'],
  ['2025-06-09', 'working'],
  ['2025-06-10', 'unsure'],
  ['2025-11-06', 'unsure'],
  ['2025-11-07', 'working'],
  ['2025-12-29', 'working'],
  ['2025-12-30', 'unsure'],
  ['2026-04-28', 'working'],
  ['2026-05-05', 'unsure'],
  ['2026-05-12', 'working'],
])('%s is %s', (date, kind) => {
  expect(dayOf(date)).toMatchObject({ isOff: kind === 'off', isWorking: kind === 'working' });
});

test('days and nights go by the clock in Moscow', () => {
  const at = (time) => periodOf(Date.parse(`2025-06-${time}Z`));
  expect(['21T20:59:59', '21T21:00:00'].map((time) => at(time).isOff)).toEqual([false, true]);
  expect(
    ['18T04:59:59', '18T05:00:00', '18T16:59:59', '18T17:00:00'].map((time) => at(time).isNight),
  ).toEqual([true, false, false, true]);
});

test('a stay ends just before its last minute is over', () => {
  const nights = (to) =>
    periodsBetween(moscow('2025-06-18 22:00'), moscow(to)).map(({ isNight }) => isNight);
  expect(nights('2025-06-19 08:00')).toEqual([true, true]);
  expect(nights('2025-06-19 08:01')).toEqual([true, true, false]);
});
