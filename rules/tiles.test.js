import { MOSCOW_BOX } from './limits.js';
import { latOfY, lonOfX, tileAt, tilesInBox, xOfLon, yOfLat } from './tiles.js';

test('a point falls on its standard XYZ tile', () => {
  expect(tileAt({ lat: 55.7522, lon: 37.6156 }, 15)).toEqual({ z: 15, x: 19807, y: 10243 });
  expect(tileAt({ lat: -1, lon: -1 }, 1)).toEqual({ z: 1, x: 0, y: 1 });
});

test('the projection can be undone', () => {
  expect(latOfY(yOfLat(55.7522))).toBeCloseTo(55.7522, 10);
  expect(lonOfX(xOfLon(37.6156))).toBeCloseTo(37.6156, 10);
});

test.each([
  [8, 4],
  [10, 30],
  [12, 315],
  [15, 17820],
])('at zoom %i the Moscow box has %i tiles', (z, count) => {
  expect(tilesInBox(MOSCOW_BOX, z)).toHaveLength(count);
});
