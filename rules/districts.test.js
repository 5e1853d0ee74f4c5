import fc from 'fast-check';
import { createDistrictLocator, districtBox, isInRings } from './districts.js';

const square = (west, south, side) =>
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ].map(([x, y]) => [west + x * side, south + y * side]);

const withExclave = {
  id: 'outer',
  polygon: {
    type: 'MultiPolygon',
    coordinates: [[square(0, 0, 9), square(3, 3, 3)], [square(20, 1, 2)]],
  },
};
const enclave = { id: 'enclave', polygon: { type: 'Polygon', coordinates: [square(3, 3, 2)] } };

test.each([
  [1, 1, 'outer'],
  [21, 2, 'outer'],
  [4, 4, 'enclave'],
  [5.5, 5.5, null],
  [15, 2, null],
])('longitude %d and latitude %d are in %s', (lon, lat, id) => {
  expect(createDistrictLocator([withExclave, enclave])({ lat, lon })).toBe(id);
});

test("a district's box is that of its main part, which need not be the largest", () => {
  const [farm, town, plot] = [
    square(37, 55.7, 0.1),
    square(37.4, 55.7, 0.07),
    square(37.55, 55.7, 0.01),
  ];
  const polygon = { type: 'MultiPolygon', coordinates: [[farm], [town], [plot]] };
  expect(districtBox({ polygon })).toMatchObject({ south: 55.7, west: 37.4 });
});

test('a point on a shared border is on exactly one side', () => {
  const [south, north] = [
    [37.5113, 55.6007],
    [37.6931, 55.8209],
  ];
  const sides = [
    [south, north, [37, 55.7], south],
    [north, south, [38, 55.7], north],
  ];
  const onBorder = fc.integer({ min: 1, max: 9999 }).map((step) => ({
    lon: south[0] + ((north[0] - south[0]) * step) / 10000,
    lat: south[1] + ((north[1] - south[1]) * step) / 10000,
  }));
  const isOnOneSide = (point) => sides.filter((ring) => isInRings(point, [ring])).length === 1;
  fc.assert(fc.property(onBorder, isOnOneSide), { seed: 1 });
});
