import fc from 'fast-check';
import { boxAround, distanceMetres, findDuplicates, isInBox, isInMoscow } from './geo.js';
import { northOf } from './testing/places.js';

const CENTRE = { lat: 55.75, lon: 37.6 };
const north = (metres) => northOf(CENTRE, metres);
// On the mean sphere a degree of longitude here is 62,581 m.
const east = (metres) => ({ ...CENTRE, lon: CENTRE.lon + metres / 62_581 });

test('the Moscow box includes its edges and nothing past them', () => {
  expect(isInMoscow({ lat: 55.1, lon: 36.8 })).toBe(true);
  expect(isInMoscow({ lat: 56.1, lon: 38 })).toBe(true);
  expect(isInMoscow({ lat: 56.100001, lon: 38 })).toBe(false);
  expect(isInMoscow({ lat: 37.6, lon: 55.75 })).toBe(false);
  expect(isInMoscow({ lat: NaN, lon: 37.6 })).toBe(false);
});

test('distances are right near and far', () => {
  expect(distanceMetres(CENTRE, CENTRE)).toBe(0);
  expect(distanceMetres(CENTRE, north(100))).toBeCloseTo(100, 1);
  expect(distanceMetres(CENTRE, east(100))).toBeCloseTo(100, 1);
  expect(distanceMetres({ lat: 0, lon: 0 }, { lat: 90, lon: 0 }) / 1000).toBeCloseTo(10_007.6, 0);
});

test('opposite points of the globe are half its girth apart', () => {
  const halfWay = (thousandths) => {
    const lat = thousandths / 1000;
    const metres = distanceMetres({ lat, lon: 37.6 }, { lat: -lat, lon: -142.4 });
    expect(metres / 1000).toBeCloseTo(20_015, 0);
  };
  fc.assert(fc.property(fc.nat(90_000), halfWay), { seed: 1, numRuns: 2000 });
});

test('29 m is the same place and 31 m is not, in either direction, nearest first', () => {
  const spots = [north(31), north(29), east(-31), east(-28), east(5)].map((point, id) => ({
    id,
    ...point,
  }));
  expect(findDuplicates(CENTRE, spots).map(({ id }) => id)).toEqual([4, 3, 1]);
});

test('a spot is no duplicate of itself', () => {
  expect(findDuplicates({ id: 'a', ...north(3) }, [{ id: 'a', ...CENTRE }])).toEqual([]);
});

test('the box around a point holds everything within its radius', () => {
  const offset = fc.integer({ min: -2000, max: 2000 });
  const holds = (northward, eastward) => {
    const point = { lat: north(northward).lat, lon: east(eastward).lon };
    return isInBox(point, boxAround(CENTRE, distanceMetres(CENTRE, point)));
  };
  fc.assert(fc.property(offset, offset, holds), { seed: 1, numRuns: 500 });
});
