import { averageRating } from './ratings.js';

test.each([
  [0, 0, null],
  [10, 3, 3.3],
  [11, 3, 3.7],
  [87, 20, 4.4],
  [23, 20, 1.2],
])('%d stars from %d drivers average %p', (ratingSum, ratingCount, average) => {
  expect(averageRating({ ratingSum, ratingCount })).toBe(average);
});
