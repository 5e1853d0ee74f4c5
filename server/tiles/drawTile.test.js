import { overlap, tileAt } from '../../rules/index.js';
import { ringOfBox } from '../demo/osmPbf.js';
import { readTile } from '../testing/pixels.js';
import { readRecords } from './cells.js';
import { drawTile } from './drawTile.js';
import { boxesOf } from './labelRoom.js';
import { createMapBuilder } from './mapBuilder.js';

// A meridian between two tiles, and two cells, at every zoom from 12 on.
const EDGE = (2476 / 2 ** 12) * 360 - 180;
const LAT = 55.7555;

function buildMap(fill) {
  const map = createMapBuilder();
  fill(map);
  const { cells, cellFor } = map.finish();
  const drawAt = async (point, z) => {
    const tile = tileAt(point, z);
    return readTile(await drawTile(tile, cellFor(tile)));
  };
  const labelsAt = (zoom) => {
    const records = cells.flatMap(({ data }) => [...readRecords(data)]);
    const labels = records.filter((record) => record.zoom === zoom);
    return [...new Map(labels.map((label) => [JSON.stringify(label), label])).values()];
  };
  return { drawAt, labelsAt };
}

/** The rows with ink within a few pixels of the edge, on the tile to its west and to its east. */
async function inkBesideEdge({ drawAt }, z, ink) {
  const rowsOf = async (lon, columns) => {
    const { column } = await drawAt({ lat: LAT, lon }, z);
    return columns.flatMap((x) => column(x).flatMap((colour, y) => (colour === ink ? y : [])));
  };
  return [
    await rowsOf(EDGE - 1e-5, [506, 507, 508, 509, 510, 511]),
    await rowsOf(EDGE + 1e-5, [0, 1, 2, 3, 4, 5]),
  ];
}

test.each([13, 15, 16])('a name across the edge of two tiles is on both at zoom %i', async (z) => {
  const map = buildMap((builder) => builder.addPointName('metro', 'Шшшшшшшшш', [EDGE + 1e-4, LAT]));
  const [west, east] = await inkBesideEdge(map, z, 'text');
  expect(west.length).toBeGreaterThan(0);
  expect(Math.min(...east)).toBe(Math.min(...west));
});

test.each([
  [0, true],
  [0.0004, false],
])(
  'two cells agree on a house number at their edge, with a rival %d° off',
  async (offset, isShown) => {
    const map = buildMap((builder) => {
      if (offset) builder.addMark('house', [EDGE + offset, LAT], '11');
      builder.addMark('house', [EDGE, LAT], '888 к888');
    });
    const sides = await inkBesideEdge(map, 16, 'faintText');
    expect(sides.map((rows) => rows.length > 0)).toEqual([isShown, isShown]);
  },
);

test('street names are joined across ways, upright, and never on top of each other', () => {
  const { labelsAt } = buildMap((builder) => {
    for (let street = 0; street < 12; street++) {
      for (let piece = 0; piece < 30; piece++) {
        const at = (step) => [37.6 - step * 0.0005, 55.75 + (street - 6) * step * 0.00004];
        builder.addLineName('street', `улица Номер ${street}`, [[at(piece), at(piece + 1)]]);
      }
    }
  });
  const labels = labelsAt(16);
  expect(new Set(labels.map(({ text }) => text)).size).toBe(12);
  const boxes = labels.map(boxesOf);
  labels.forEach(({ text, parts: [path] }, index) => {
    expect(text).toMatch(/^ул\. Номер/);
    expect(path[0][0]).toBeLessThan(path.at(-1)[0]);
    const earlier = boxes.slice(0, index).flat();
    expect(boxes[index].filter((box) => earlier.some((other) => overlap(box, other)))).toEqual([]);
  });
});

test('an area over many cells is filled far from its shore, and its island is not', async () => {
  const { drawAt } = buildMap((builder) =>
    builder.addShape('water', [
      ringOfBox({ south: 55.6, west: 37.4, north: 55.9, east: 37.8 }),
      ringOfBox({ south: 55.7, west: 37.5, north: 55.8, east: 37.6 }),
    ]),
  );
  for (const z of [9, 13, 18]) {
    const colourOf = async (point) => (await drawAt(point, z)).colourOf(point, z);
    expect(await colourOf({ lat: 55.75, lon: 37.7 })).toBe('water');
    expect(await colourOf({ lat: 55.75, lon: 37.55 })).toBe('land');
  }
});
