import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { blockNameOf, cellInBlock, decodeCell } from '../../rules/detail.js';
import { fingerprintOf } from '../../rules/fingerprint.js';
import { cornerTiles, MOSCOW_BOX, tileAt, tilesInBox, tilesOfRuns } from '../../rules/index.js';
import { importInto, NEIGHBOURHOOD } from '../testing/neighbourhood.js';
import { readTile } from '../testing/pixels.js';
import { startTestServer } from '../testing/testServer.js';
import { createTiles } from './index.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const urlOf = ({ z, x, y }) => `/tiles/${z}/${x}/${y}.png`;
const getTile = (tile) =>
  server.guest.get(urlOf(tile)).expect(200).expect('Content-Type', 'image/png');
const getJson = async (name) => (await server.guest.get(`/tiles/${name}.json`).expect(200)).body;
const cacheDir = () => path.join(server.services.config.dataDir, 'tiles');
const tilesOf = ({ zooms }) => tilesOfRuns(zooms);
const getBytes = (url) => server.guest.get(url).responseType('blob');

const CENTRE = tileAt(NEIGHBOURHOOD.centre, 15);
let versionBeforeImport;

describe('before an import', () => {
  test('a tile is a 512 px palette PNG of district outlines and names', async () => {
    const { body } = await getTile(tileAt(NEIGHBOURHOOD.centre, 12));
    expect(await sharp(body).metadata()).toMatchObject({
      width: 512,
      height: 512,
      isPalette: true,
    });
    const { row } = await readTile(body);
    const colours = Array.from({ length: 64 }, (_, index) => row(index * 8)).flat();
    expect([...new Set(colours)]).toEqual(
      expect.arrayContaining(['land', 'border', 'districtText']),
    );
  });

  test('the pack says that it has no streets', async () => {
    const pack = await getJson('pack');
    expect(pack).toMatchObject({ hasStreets: false, tileCount: tilesOf(pack).length });
    expect(await getJson('names')).toEqual({ version: pack.version, names: [] });
    versionBeforeImport = pack.version;
  });

  test('only the box and the drawn zooms have tiles', async () => {
    const [first, last] = cornerTiles(MOSCOW_BOX, 15);
    await Promise.all([first, last].map(getTile));
    const outside = [
      { ...first, x: first.x - 1 },
      { ...last, y: last.y + 1 },
      { ...first, x: -1 },
      { z: '9'.repeat(400), x: 0, y: 0 },
      ...[7, 19].map((z) => tileAt(NEIGHBOURHOOD.centre, z)),
    ];
    for (const tile of outside) await server.guest.get(urlOf(tile)).expect(404);
    await server.guest.get('/tiles/15/1.5/x.png').expect(400);
  });
});

describe('after an import', () => {
  beforeAll(async () => {
    await getTile(CENTRE);
    await importInto(server.services);
  });

  test.each([
    ['water', 15, { lat: 55.7488, lon: 37.611 }],
    ['park', 13, { lat: 55.7483, lon: 37.6165 }],
    ['building', 15, NEIGHBOURHOOD.houses[4]],
    ['road', 15, { lat: 55.753, lon: 37.614 }],
    ['mainRoad', 18, { lat: 55.75197, lon: 37.6065 }],
    ['land', 15, { lat: 55.756, lon: 37.612 }],
  ])('%s is drawn in its place at zoom %i', async (colour, z, point) => {
    const tile = await readTile((await getTile(tileAt(point, z))).body);
    expect(tile.colourOf(point, z)).toBe(colour);
  });

  test('the disk cache is renewed, read, and mended if a file is cut short', async () => {
    const { body, headers } = await getTile(CENTRE);
    const version = headers['x-tiles-version'];
    expect(version).not.toBe(versionBeforeImport);
    expect(await readdir(cacheDir())).toEqual([version]);

    const file = path.join(cacheDir(), version, `15/${CENTRE.x}/${CENTRE.y}.png`);
    const other = (await getTile({ ...CENTRE, x: CENTRE.x + 9 })).body;
    await writeFile(file, other);
    expect((await getTile(CENTRE)).body.equals(other)).toBe(true);
    await writeFile(file, body.subarray(0, 200));
    expect((await getTile(CENTRE)).body.equals(body)).toBe(true);
    expect((await readFile(file)).equals(body)).toBe(true);
  });

  test('HTTP caches keep a tile only under its current version', async () => {
    const { version } = await getJson('pack');
    const get = (v) => server.guest.get(urlOf(CENTRE)).query({ v });
    await get(version).expect('Cache-Control', /immutable/);
    await get(versionBeforeImport).expect('Cache-Control', 'no-cache');
    await get().set('If-None-Match', `"${version}"`).expect(304);
    await get().set('If-None-Match', `"${versionBeforeImport}"`).expect(200);
  });

  test('the pack has the whole box from afar and every house up close', async () => {
    const pack = await getJson('pack');
    const tiles = tilesOf(pack);
    expect(pack).toMatchObject({ hasStreets: true, tileCount: tiles.length });
    expect(tiles.filter(({ z }) => z === 11)).toEqual(tilesInBox(MOSCOW_BOX, 11));
    expect(new Set(tiles.filter(({ z }) => z === 15).map(urlOf))).toEqual(
      new Set(NEIGHBOURHOOD.houses.map((house) => urlOf(tileAt(house, 15)))),
    );
    const drawn = await Promise.all(tiles.map(server.services.tiles.tile));
    const bytes = drawn.reduce((sum, { png }) => sum + png.length, 0);
    expect(Math.abs(pack.bytes / bytes - 1)).toBeLessThan(0.25);
  });

  test('each file of the pack is as listed, and a cell is the same online as in its block', async () => {
    const { files } = await getJson('pack');
    expect(files).toHaveProperty('houses');
    for (const [name, { hash, bytes }] of Object.entries(files)) {
      const { body } = await getBytes(`/tiles/files/${name}?v=${hash}`).expect(
        'Cache-Control',
        /immutable/,
      );
      expect([body.length, fingerprintOf(body)]).toEqual([bytes, hash]);
      await getBytes(`/tiles/files/${name}?v=older`).expect(404);
    }
    const cell = tileAt(NEIGHBOURHOOD.houses[1], 14);
    const { body: block } = await getBytes(`/tiles/files/${blockNameOf(cell)}`).expect(200);
    const { body } = await getBytes(`/tiles/detail/${cell.x}/${cell.y}`).expect(200);
    expect(body.equals(cellInBlock(block, cell))).toBe(true);
    expect(decodeCell(body, cell).labels).toContainEqual(
      expect.objectContaining({ kind: 'house', text: '3' }),
    );
    await getBytes('/tiles/detail/1/1').expect(404);
  });

  test('files and tiles come by range', async () => {
    const name = blockNameOf(tileAt(NEIGHBOURHOOD.centre, 14));
    for (const url of [`/tiles/files/${name}`, urlOf(CENTRE)]) {
      const { body: whole } = await getBytes(url);
      const get = (range) => getBytes(url).set('Range', `bytes=${range}`);
      expect((await get('20-49').expect(206)).body).toEqual(whole.subarray(20, 50));
      expect((await get('20-999999').expect(206)).body).toEqual(whole.subarray(20));
      expect((await get('999999-').expect(200)).body).toEqual(whole);
    }
  });

  test('fingerprints follow the order of the pack', async () => {
    const tiles = tilesOf(await getJson('pack'));
    const { body } = await getBytes('/tiles/fingerprints/2').expect(200);
    expect(body).toHaveLength(4 * (tiles.length - 100));
    expect(body.readUInt32BE(4).toString(16)).toBe(fingerprintOf((await getTile(tiles[101])).body));
  });

  test('the names list streets and metro stations with a point each', async () => {
    const { names } = await getJson('names');
    expect(names).toContainEqual({ kind: 'metro', ...NEIGHBOURHOOD.metro });
    const streets = names.filter(({ kind }) => kind === 'street').map(({ name }) => name);
    expect(streets).toEqual(['Берёзовый переулок', 'Кленовая улица']);
  });
});

test('past its limit of waiting tiles the server refuses, and then recovers', async () => {
  const tiles = createTiles(server.services, 2);
  const wanted = [0, 1, 2].map((step) => ({ z: 18, x: CENTRE.x * 8 + step, y: CENTRE.y * 8 }));
  try {
    const outcomes = await Promise.allSettled(wanted.map(tiles.tile));
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['rate_limited']);
    expect((await tiles.tile(wanted[2])).png.length).toBeGreaterThan(0);
  } finally {
    await tiles.close();
  }
});
