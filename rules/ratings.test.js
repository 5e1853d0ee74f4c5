import { applyRating, averageRating } from './ratings.js';

test('4 and 2, then the 4 changed to 5, give 3.5 from two ratings', () => {
  const both = applyRating(applyRating({ ratingSum: 0, ratingCount: 0 }, null, 4), undefined, 2);
  const changed = applyRating(both, 4, 5);
  expect(changed).toEqual({ ratingSum: 7, ratingCount: 2 });
  expect(averageRating(changed)).toBe(3.5);
});

test.each([
  [0, 0, null],
  [10, 3, 3.3],
  [11, 3, 3.7],
  [87, 20, 4.4],
  [23, 20, 1.2],
])('%d stars from %d drivers average %p', (ratingSum, ratingCount, average) => {
  expect(averageRating({ ratingSum, ratingCount })).toBe(average);
});
