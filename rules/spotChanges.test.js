import { averageRating } from './ratings.js';
import { withSpotDefaults } from './spot.js';
import { applyChecks, applyEdit, applyRating } from './spotChanges.js';
import { northOf } from './testing/places.js';

const here = { lat: 55.75, lon: 37.6 };
const north = (metres) => northOf(here, metres);
const spot = withSpotDefaults({ ...here, address: 'Арбат, 1', kind: 'street' });
const check = (verdict, day, more) => ({
  verdict,
  createdAt: `2026-10-0${day}T09:00:00.000Z`,
  byAuthor: false,
  ...more,
});

test('4 and 2, then the 4 changed to 5, give 3.5 from two ratings', () => {
  const both = applyRating(applyRating(spot, null, { stars: 4 }), undefined, { stars: 2 });
  const changed = applyRating(both, { stars: 4 }, { stars: 5 });
  expect(changed).toMatchObject({ ratingSum: 7, ratingCount: 2 });
  expect(averageRating(changed)).toBe(3.5);
});

test('checks are counted and listed newest first, less confirmations of another place', () => {
  const checked = applyChecks(spot, [
    check('free', 2, { ...here, count: 3 }),
    check('free', 5, north(40)),
    check('paid_or_forbidden', 3, north(40)),
    check('free', 1, north(20)),
  ]);
  expect(checked).toMatchObject({
    confirmFree: 4,
    confirmPaid: 1,
    lastConfirmedAt: check('free', 2).createdAt,
  });
  expect(checked.checks).toStrictEqual([
    check('paid_or_forbidden', 3),
    check('free', 2),
    check('free', 1, north(20)),
  ]);
});

test('small moves add up to drop a confirmation, and a dispute follows the spot', () => {
  const checked = applyChecks(spot, [check('free', 2), check('paid_or_forbidden', 1)]);
  const nudged = applyEdit(checked, north(20));
  expect(nudged.confirmFree).toBe(1);
  expect(applyEdit(nudged, north(40))).toMatchObject({
    confirmFree: 0,
    lastConfirmedAt: null,
    checks: [check('paid_or_forbidden', 1)],
  });
});

test('an edit takes only writable fields, and one that changes none gives the same spot', () => {
  expect(applyEdit(spot, { kind: 'street', status: 'hidden', description: undefined })).toBe(spot);
  expect(applyEdit(spot, { kind: 'park', ratingSum: 5 })).toEqual({ ...spot, kind: 'park' });
});
