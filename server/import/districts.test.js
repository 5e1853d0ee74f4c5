import fc from 'fast-check';
import { createDistrictLocator } from '../../rules/index.js';
import { findOverlaps } from '../testing/districtOverlaps.js';
import { ringOfBox } from '../demo/osmPbf.js';
import { mergeDistricts } from './districts.js';

const strip = (west, east) => ringOfBox({ south: 55.7, west, north: 55.8, east });

let lastId = 0;
const boundary = (level, name, ring, { tags, members = [] } = {}) => ({
  id: ++lastId,
  tags: { admin_level: `${level}`, name, ...tags },
  members,
  rings: ring ? [ring] : [],
  isComplete: Boolean(ring),
});
const approximate = (id, ring) => ({
  id,
  name: id,
  okrug: 'Южный',
  approximate: true,
  polygon: { type: 'Polygon', coordinates: [ring] },
});
const CURRENT = [approximate('arbat', strip(37.4, 37.5)), approximate('sokol', strip(37.5, 37.6))];
const CITY = boundary(4, 'Москва', strip(37.3, 37.7));

const merge = (...boundaries) => mergeDistricts(boundaries, CURRENT).districts;
const describeAll = (districts) =>
  districts.map(({ id, okrug, approximate: rough }) => `${id} ${okrug}${rough ? ' ~' : ''}`).sort();

test('the whole city replaces every district, leaving out those of other regions', () => {
  const districts = merge(
    CITY,
    boundary(5, 'Северный административный округ', strip(37.3, 37.7)),
    boundary(8, 'район Арбат', strip(37.3, 37.45)),
    boundary(8, 'Новый район', strip(37.45, 37.5)),
    boundary(8, 'Соседний район', strip(37.7, 37.8)),
  );
  expect(describeAll(districts)).toEqual(['arbat Северный', 'novyj Северный']);
});

test('a district whose relation is broken keeps its current border, less what is now known', () => {
  const districts = merge(
    CITY,
    boundary(8, 'Арбат', strip(37.4, 37.58)),
    boundary(8, 'район Сокол'),
  );
  expect(describeAll(districts)).toEqual(['arbat Южный', 'sokol Южный ~']);
  expect(createDistrictLocator(districts)({ lat: 55.75, lon: 37.59 })).toBe('sokol');
  expect(findOverlaps(districts)).toEqual([]);
});

test('a part of the city keeps the districts elsewhere, and drops those that it covers', () => {
  expect(describeAll(merge(boundary(8, 'Новый район', strip(37.41, 37.52))))).toEqual([
    'novyj Южный',
    'sokol Южный ~',
  ]);
});

test('an okrug with no whole border still claims the districts that it lists', () => {
  const district = boundary(8, 'поселение Дальнее', strip(37, 37.1));
  const members = [{ type: 'relation', ref: district.id, role: 'subarea' }];
  const okrug = boundary(5, 'Троицкий административный округ', null, { members });
  expect(describeAll(merge(district, okrug))).toContain('dalnee Троицкий');
});

test.each([
  ['городское поселение Одинцово', strip(37.4, 37.5), {}],
  ['Чужой район', strip(37.4, 37.5), { 'oktmo:user': '46641101' }],
  ['Чужой район', strip(37.4, 37.5), { 'addr:region': 'Московская область' }],
  ['район Сокол', strip(39, 39.1), {}],
])("without the city's border, «%s» is still told from Moscow's own", (name, ring, tags) => {
  expect(mergeDistricts([boundary(8, name, ring, { tags })], CURRENT)).toEqual({
    districts: CURRENT,
    importedCount: 0,
  });
});

test('an enclave keeps its ground when the district around it has no hole', () => {
  const around = boundary(8, 'Арбат', strip(37.4, 37.6));
  const enclave = ringOfBox({ south: 55.74, west: 37.48, north: 55.76, east: 37.52 });
  const locate = createDistrictLocator(merge(CITY, around, boundary(8, 'Сокол', enclave)));
  expect([37.45, 37.5].map((lon) => locate({ lat: 55.75, lon }))).toEqual(['arbat', 'sokol']);
});

test('no two districts overlap, however their borders cross each other and themselves', () => {
  const degrees = (from) => fc.integer({ min: 0, max: 999_999 }).map((step) => from + step / 1e7);
  const ring = fc
    .array(fc.tuple(degrees(37.45), degrees(55.7)), { minLength: 3, maxLength: 7 })
    .map((corners) => [...corners, corners[0]]);
  const hasNoOverlap = (rings) => {
    const boundaries = rings.map((one, index) => boundary(8, `район ${index}`, one));
    return findOverlaps(merge(CITY, ...boundaries)).length === 0;
  };
  fc.assert(fc.property(fc.array(ring, { minLength: 2, maxLength: 5 }), hasNoOverlap), { seed: 1 });
});
