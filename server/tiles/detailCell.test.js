import { CELL_UNITS, decodeCell } from '../../rules/detail.js';
import { latOfY, lonOfX } from '../../rules/index.js';
import { addMapFeatures } from '../import/mapFeatures.js';
import { makeDetailCell } from './detailCell.js';
import { createMapBuilder } from './mapBuilder.js';

const CELL = { x: 9903, y: 5120 };
const NEXT_CELL = { ...CELL, x: CELL.x + 1 };

/** The position that lies so many units from the cell's corner. */
const at = (x, y) => [
  lonOfX((CELL.x + x / CELL_UNITS) / 2 ** 14),
  latOfY((CELL.y + y / CELL_UNITS) / 2 ** 14),
];
const ring = (left, top, right, bottom) =>
  [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ].map((point) => at(...point));

function detailOf(elements, cell = CELL) {
  const map = createMapBuilder();
  for (const element of elements) addMapFeatures(map, { gates: [], ...element });
  const stored = map.finish().cellFor({ z: 14, ...cell });
  const { shapes, labels } = decodeCell(makeDetailCell(cell, stored), cell);
  const [left, top] = [CELL.x * CELL_UNITS, CELL.y * CELL_UNITS];
  return {
    shapes: shapes.map(({ kind, parts, bounds }) => ({
      kind,
      partCount: parts.length,
      bounds: bounds.map((edge, side) => edge - (side % 2 ? top : left)),
    })),
    labels: labels.map((label) => ({ ...label, x: label.x - left, y: label.y - top })),
  };
}

test('a building keeps its place, its courtyard and its number', () => {
  const rings = [ring(100, 100, 400, 400), ring(200, 200, 300, 300)];
  const { shapes, labels } = detailOf([
    { tags: { building: 'yes', 'addr:housenumber': '5 к2' }, rings },
  ]);
  expect(shapes).toEqual([{ kind: 'building', partCount: 2, bounds: [100, 100, 400, 400] }]);
  expect(labels).toMatchObject([{ kind: 'house', text: '5 к2', zoom: 16 }]);
});

test('a building across two cells is marked as cut in both, and numbered in one', () => {
  const tags = { building: 'yes', 'addr:housenumber': '7' };
  const both = [CELL, NEXT_CELL].map((cell) =>
    detailOf([{ tags, rings: [ring(3800, 100, 4400, 200)] }], cell),
  );
  expect(both.flatMap(({ shapes }) => shapes.map(({ kind }) => kind))).toEqual([
    'cutBuilding',
    'cutBuilding',
  ]);
  expect(both.flatMap(({ labels }) => labels)).toHaveLength(1);
});

test("a driveway's ways are one line, its gate lies across it, and its arrows point its way", () => {
  const tags = { highway: 'service', oneway: '-1' };
  const { shapes, labels } = detailOf([
    { tags, lines: [[at(500, 500), at(500, 700), at(500, 900)]], gates: [at(500, 700)] },
    { tags, lines: [[at(500, 900), at(500, 1500)]] },
  ]);
  expect(shapes).toEqual([{ kind: 'driveway', partCount: 1, bounds: [500, 500, 500, 1500] }]);
  expect(labels.find(({ kind }) => kind === 'gate')).toMatchObject({ x: 500, y: 700, angle: 180 });
  const arrows = labels.filter(({ kind }) => kind === 'oneWay');
  expect(new Set(arrows.map(({ angle }) => angle))).toEqual(new Set([-90]));
});

test("a street's name reads from the left, and entrances and car parks are signed", () => {
  const { labels } = detailOf([
    {
      tags: { highway: 'residential', name: 'Кленовая улица' },
      lines: [[at(3000, 3000), at(1000, 1000)]],
    },
    { tags: { railway: 'subway_entrance', ref: '4' }, position: at(2000, 300) },
    { tags: { amenity: 'parking' }, rings: [ring(3000, 100, 3200, 200)] },
  ]);
  expect(labels).toEqual(
    expect.arrayContaining(
      [
        { kind: 'street', text: 'Кленовая ул.', angle: 45, zoom: 16 },
        { kind: 'entrance', text: '4', x: 2000, y: 300 },
        { kind: 'parking', y: 150 },
      ].map((label) => expect.objectContaining(label)),
    ),
  );
});
