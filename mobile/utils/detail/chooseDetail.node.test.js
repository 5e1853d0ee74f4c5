import { decodeCell, encodeCell } from '@free-parking-map/rules/detail';
import { box, CELL, inCell, label, line, YARD } from '../../testing/detailCells';
import { boxOfView } from '../map/mapView';
import { chooseDetail } from './chooseDetail';
import { cellsOfFrame, frameOfView, positionOf } from './frame';

const PHONE = { width: 390, height: 800 };
const frameAt = (zoom, x = 2048) => frameOfView({ ...inCell(x, 2048), zoom }, PHONE);
const choose = (contents, zoom, isNight = false) =>
  chooseDetail(frameAt(zoom), [{ ...CELL, ...decodeCell(encodeCell(contents), CELL) }], isNight);
const shapesOf = ({ layers }, id) => layers.find((layer) => layer.id === id)?.shapes ?? [];
const grid = (step, make) =>
  Array.from({ length: (4096 / step) ** 2 }, (_, at) =>
    make((at * step) % 4096, Math.floor((at * step) / 4096) * step, at),
  );

test('detail starts at zoom 16, and its frame covers the screen', () => {
  expect(frameAt(15.4)).toBeNull();
  for (const zoom of [15.9, 16, 17.4, 19, 19.4]) {
    const [left, top, right, bottom] = frameAt(zoom, 4090).bounds;
    const [[north, west], [south, east]] = [positionOf(left, top), positionOf(right, bottom)];
    const screen = boxOfView({ ...inCell(4090, 2048), zoom }, PHONE);
    const gaps = [
      north - screen.north,
      screen.west - west,
      screen.south - south,
      east - screen.east,
    ];
    expect(Math.min(...gaps)).toBeGreaterThan(-1e-9);
    expect(cellsOfFrame(frameAt(zoom, 4090))).toEqual([CELL, { ...CELL, x: CELL.x + 1 }]);
  }
});

test('a yard is drawn in its place, from the ground up, as plain data', () => {
  const detail = choose(YARD, 18);
  expect(detail.layers.map(({ id }) => id).join(' ')).toBe(
    'land parking building drivewayEdge streetEdge driveway street gate',
  );
  const { lat, lon } = inCell(2100, 2100);
  expect(detail.labels).toContainEqual(expect.objectContaining({ text: '12', lat, lon }));
  expect(shapesOf(detail, 'building')[0].parts[0][0]).toEqual(Object.values(inCell(2060, 2060)));
  expect(JSON.parse(JSON.stringify(detail))).toEqual(detail);
});

test('a crowded view keeps to its budget, and gives up paths and sheds before driveways', () => {
  const crowd = {
    shapes: [
      ...grid(64, (x, y) => box('building', x, y, 12)),
      ...grid(128, (x, y) => line('path', [x, y], [x + 100, y])),
      ...YARD.shapes,
    ],
    labels: [...grid(64, (x, y, at) => label('house', `${at}`, x, y)), YARD.labels[0]],
  };
  for (const zoom of [16, 17]) {
    const detail = choose(crowd, zoom);
    expect(detail.layers.flatMap(({ shapes }) => shapes)).toHaveLength(400);
    expect(['land', 'driveway', 'street', 'path'].map((id) => shapesOf(detail, id).length)).toEqual(
      [1, 1, 1, 0],
    );
    expect(detail.labels).toHaveLength(60);
    expect(detail.labels.map(({ text }) => text)).toContain('Кленовая ул.');
  }
});

test('labels neither overlap nor repeat, and wait for the zoom that has room', () => {
  const labels = [
    label('house', '1', 2048, 2048),
    label('house', '3', 2062, 2048),
    label('street', 'Кленовая ул.', 2048, 1900),
    label('street', 'Кленовая ул.', 2048, 1780),
    label('street', 'Короткий туп.', 2048, 2100, { zoom: 18 }),
  ];
  const texts = (zoom) =>
    choose({ shapes: [], labels }, zoom)
      .labels.map(({ text }) => text)
      .sort();
  expect(texts(17)).toEqual(['1', 'Кленовая ул.']);
  expect(texts(19)).toEqual(['1', '3', 'Кленовая ул.', 'Кленовая ул.', 'Короткий туп.']);
});

test.each([false, true])('text stands out from what it is written on (night: %s)', (isNight) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
      const value = parseInt(hex.substr(1 + 2 * at, 2), 16) / 255;
      return sum + weight * ((value + 0.055) / 1.055) ** 2.4;
    }, 0.05);
  const { layers, labels } = choose(YARD, 18, isNight);
  const layer = (id) => layers.find((one) => one.id === id);
  for (const [kind, ground] of [
    ['house', layer('building').fill],
    ['street', layer('street').stroke],
  ]) {
    const ratio = luminance(labels.find((one) => one.kind === kind).colour) / luminance(ground);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
  }
});

test("a page that is no cell, such as a network's sign-in page, is refused", () => {
  expect(() => decodeCell(Buffer.from('<html>Войдите в сеть</html>'.repeat(40)), CELL)).toThrow();
});
