import fc from 'fast-check';
import { WEEK_MINUTES } from './calendar.js';
import {
  conditionsSchema,
  freeHoursOf,
  freeMinutesFrom,
  freeSpellAt,
  isLoosened,
} from './conditions.js';
import { spotEditSchema } from './spot.js';
import { EVERY_DAY, freeFrom, moscow } from './testing/checks.js';

const NIGHTS = freeFrom('20:00', '08:00');

test.each([
  [NIGHTS, '2025-06-18 19:59', false, '2025-06-18 20:00'],
  [NIGHTS, '2025-06-18 20:00', true, '2025-06-19 08:00'],
  [NIGHTS, '2025-06-19 08:00', false, '2025-06-19 20:00'],
  // Sunday's night runs past the end of the week.
  [freeFrom('20:00', '08:00', [7]), '2025-06-23 07:00', true, '2025-06-23 08:00'],
  [freeFrom('20:00', '08:00', [7]), '2025-06-23 09:00', false, '2025-06-29 20:00'],
  [freeFrom('00:00', '00:00', [1, 6, 7]), '2025-06-21 10:00', true, '2025-06-24 00:00'],
])('%j at %s', (conditions, when, isFree, until) => {
  expect(freeSpellAt(conditions, moscow(when))).toEqual({ isFree, until: moscow(until) });
});

test.each([{}, { freeTimes: [] }, freeFrom('09:00', '09:00')])('%j is free at all hours', (all) => {
  expect(freeSpellAt(all, 0)).toBeNull();
});

test.each([
  [NIGHTS, freeFrom('19:59', '08:00'), true],
  [NIGHTS, freeFrom('21:00', '08:00'), false],
  [NIGHTS, {}, true],
  [{}, NIGHTS, false],
  [{ maxStayMinutes: 60 }, { maxStayMinutes: 61 }, true],
  [{ maxStayMinutes: 60 }, {}, true],
  [{ maxStayMinutes: 60 }, { maxStayMinutes: 59 }, false],
  [{ barrier: true }, {}, true],
  [{ barrier: false, size: '1-5' }, { size: '20+' }, false],
])('from %j to %j loosens: %s', (before, after, loosens) => {
  expect(isLoosened(before, after)).toBe(loosens);
});

test('free hours and loosening agree with a count of every hour of the week', () => {
  const clock = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const days = fc.subarray(EVERY_DAY, { minLength: 1 });
  const anyConditions = fc.record({
    freeTimes: fc.array(fc.record({ days, from: clock, to: clock }), {
      minLength: 1,
      maxLength: 4,
    }),
  });
  function hoursOfWeek({ freeTimes }) {
    const isFree = Array(168).fill(false);
    for (const { days: some, from, to } of freeTimes) {
      const [start, end] = [parseInt(from), parseInt(to)];
      for (const day of some) {
        for (let hour = start; hour < (end > start ? end : end + 24); hour++) {
          isFree[((day - 1) * 24 + hour) % 168] = true;
        }
      }
    }
    return isFree;
  }
  const agree = (before, after) => {
    const [was, is] = [before, after].map(hoursOfWeek);
    const hours = freeHoursOf(before);
    const left = was.map((_, hour) => [...was, ...was].indexOf(false, hour) - hour);
    expect(was.map((_, hour) => Math.min(WEEK_MINUTES, freeMinutesFrom(hours, hour * 60)))).toEqual(
      left.map((count) => (count < 0 ? WEEK_MINUTES : count * 60)),
    );
    expect(isLoosened(before, after)).toBe(is.some((isFree, hour) => isFree && !was[hour]));
  };
  fc.assert(fc.property(anyConditions, anyConditions, agree), { seed: 1, numRuns: 200 });
});

test.each([
  freeFrom('8:00', '20:00'),
  freeFrom('08:00', '24:00'),
  freeFrom('08:00', '20:00', []),
  freeFrom('08:00', '20:00', [0]),
  { freeTimes: Array(5).fill(NIGHTS.freeTimes[0]) },
  { freetimes: NIGHTS.freeTimes },
  { maxStayMinutes: 0 },
  { size: 'big' },
  [],
])('%j is refused', (conditions) => {
  expect(conditionsSchema.safeParse(conditions).success).toBe(false);
});

test('an edit clears conditions with null, and leaves them alone when it omits them', () => {
  expect(spotEditSchema.parse({ conditions: null })).toStrictEqual({ conditions: {} });
  expect(spotEditSchema.parse({})).toStrictEqual({});
});
