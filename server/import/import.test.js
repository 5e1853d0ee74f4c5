import { jest } from '@jest/globals';
import { SetupError } from '../config.js';
import { newSpot } from '../testing/client.js';
import { createNeighbourhood, importInto, NEIGHBOURHOOD } from '../testing/neighbourhood.js';
import { createExtract, dataBlock, headerBlock, ringOfBox } from '../demo/osmPbf.js';
import { startTestServer } from '../testing/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const load = (bytes) => importInto(server.services, bytes);
const get = async (path) => (await server.guest.get(path).expect(200)).body;
const addresses = () =>
  server.db.query(
    'SELECT street, house, lat, lon, town FROM addresses ORDER BY street, house, lat',
  );
const everything = async () => ({
  addresses: await addresses(),
  places: await server.db.query('SELECT kind, name, lat, lon FROM places ORDER BY name, kind'),
  cells: await server.db.query('SELECT z, x, y, md5(data) FROM map_cells ORDER BY z, x, y'),
  districts: (await get('/districts')).districts,
});
const address = (street, house) => ({ 'addr:street': street, 'addr:housenumber': house });
const outline = (lat, lon) =>
  ringOfBox({ south: lat, west: lon, north: lat + 2e-4, east: lon + 4e-4 });

test('an import reassigns spots, and phones hear of it', async () => {
  const { api } = await server.signIn();
  const [moving, staying] = [newSpot({ lat: 55.757, lon: 37.6145 }), newSpot()];
  for (const spot of [moving, staying]) await api.post('/spots').send(spot).expect(201);
  const before = await get('/spots');

  expect(await load()).toMatchObject({
    addresses: 5,
    streets: 2,
    metroStations: 1,
    importedDistricts: 2,
    reassignedSpots: 1,
  });
  const delta = await get(`/spots?updatedAfter=${encodeURIComponent(before.syncedAt)}`);
  expect(delta.spots).toEqual([expect.objectContaining({ id: moving.id, districtId: 'arbat' })]);
  expect(delta.districtsVersion).not.toBe(before.districtsVersion);
  expect((await get('/districts')).version).toBe(delta.districtsVersion);
});

test('a repeated import changes nothing, whatever the order and compression of the file', async () => {
  await load();
  const first = await everything();
  expect(await load()).toMatchObject({ reassignedSpots: 0 });
  expect(await everything()).toEqual(first);

  const [nodes, ways, relations] = createNeighbourhood().blocks();
  const blocks = [relations, ways, nodes.toReversed()].map((block) => dataBlock(block, 'raw'));
  await load(Buffer.concat([headerBlock(), ...blocks]));
  expect(await everything()).toEqual(first);
});

/** The neighbourhood without its untagged nodes, whose positions may be put on the ways. */
function withoutBareNodes({ isLocated }) {
  const [nodes, ways, relations] = createNeighbourhood().blocks();
  const located = (way) => ({
    ...way,
    nodes: way.refs.map((ref) => nodes.find(({ id }) => id === ref)),
  });
  const blocks = [
    nodes.filter(({ tags }) => tags),
    isLocated ? ways.map(located) : ways,
    relations,
  ];
  const header = headerBlock(undefined, isLocated ? ['LocationsOnWays'] : []);
  return Buffer.concat([header, ...blocks.map((block) => dataBlock(block))]);
}

test('a file with locations on its ways gives the same as a plain one', async () => {
  await load();
  const plain = await everything();
  await importInto(server.services, withoutBareNodes({ isLocated: true }), {});
  expect(await everything()).toEqual(plain);
});

test('named places are found by each of their names, and houses with no street by their town', async () => {
  const extract = createNeighbourhood();
  const places = [
    ['mall', 'Ивушка', { shop: 'mall' }],
    ['mall', 'ТЦ Осина', { building: 'retail' }],
    ['station', 'Липовый вокзал', { railway: 'station' }],
    ['hospital', 'Вязовская больница', { amenity: 'hospital' }],
    ['theatre', 'Театр теней', { amenity: 'theatre', short_name: 'Тенёк' }],
    ['stadium', 'Ясень', { leisure: 'stadium' }],
  ];
  places.forEach(([, name, tags], at) =>
    extract.way(outline(55.758, 37.602 + at / 1000), { name, ...tags }),
  );
  extract.node([37.2, 55.98], { 'addr:housenumber': 'к1144' });
  const inEstate = {
    'addr:city': 'Троицк',
    'addr:place': 'микрорайон В',
    'addr:housenumber': '50',
  };
  extract.node([37.3, 55.49], inEstate);
  await load(extract.toBuffer());

  const first = async (q) => (await get(`/geocode?q=${encodeURIComponent(q)}`)).results[0];
  for (const [match, address] of [...places, ['theatre', 'Тенёк'], ['park', 'Кленовый сад']]) {
    expect(await first(address)).toMatchObject({ address, match });
  }
  expect(await first('корпус 1144')).toMatchObject({ match: 'house', lat: 55.98 });
  expect(await first('г. Троицк, мкр. В, д. 50')).toMatchObject({ match: 'house', lat: 55.49 });
});

test('addresses are read in each way that they are mapped, once for each house', async () => {
  const extract = createExtract();
  extract.node([37.5001, 55.7001], { shop: 'bakery', ...address('Главная улица', '1') });
  extract.way(outline(55.7, 37.5), {
    building: 'yes',
    ...address('Главная улица', '1'),
    'addr2:street': 'Боковая улица',
    'addr2:housenumber': '2',
  });
  extract.node([37.9, 55.3], address(' Главная\0 улица ', '1'));
  const outer = [extract.way(outline(55.71, 37.5))];
  extract.relation(
    { outer },
    { type: 'multipolygon', building: 'yes', ...address('Главная улица', '3') },
  );
  const house = [extract.node([37.5, 55.72], { 'addr:housenumber': '5' })];
  extract.relation({ house }, { type: 'associatedStreet', name: 'Главная улица' });
  extract.node([37.2, 55.98], { 'addr:city': 'Зеленоград', 'addr:housenumber': 'к1104' });
  extract.node([37.3, 55.5], { 'addr:place': 'Сосенки', 'addr:housenumber': '9' });
  extract.node([37.4, 55.6], { 'addr:housenumber': '11' });
  extract.node([38.01, 55.7], address('Дальняя улица', '1'));
  await load(extract.toBuffer());

  const found = (await addresses()).map(
    (row) => `${row.street}, ${row.house} ${row.lon.toFixed(4)}`,
  );
  expect(found.sort()).toEqual([
    'Боковая улица, 2 37.5002',
    'Главная улица, 1 37.5002',
    'Главная улица, 1 37.9000',
    'Главная улица, 3 37.5002',
    'Главная улица, 5 37.5000',
    'Зеленоград, к1104 37.2000',
    'Сосенки, 9 37.3000',
  ]);
  const namesakes = await server.db.query(`SELECT FROM places WHERE name = 'Главная улица'`);
  expect(namesakes).toHaveLength(2);
});

test('clipped ways and broken relations leave the rest, and the current districts', async () => {
  const { districts } = await get('/districts');
  const extract = createExtract();
  const street = [37.5, 37.501, 37.502, 37.503].map((lon) => [lon, 55.7]);
  extract.way(street, { highway: 'residential', name: 'Обрезанная улица' });
  extract.drop(extract.node(street[2]));
  const box = { south: 55.69, west: 37.49, north: 55.71, east: 37.51 };
  extract.boundary(8, 'район Раменки', ringOfBox(box));
  extract.drop(extract.node([box.west, box.north]));
  const inner = [extract.way(outline(55.705, 37.505))];
  const outer = [{ type: 'way', id: 999_999 }];
  extract.relation({ outer, inner }, { type: 'multipolygon', natural: 'water' });

  const summary = await load(extract.toBuffer());
  expect(summary).toMatchObject({ streets: 1, features: 1, importedDistricts: 0 });
  expect((await get('/districts')).districts).toEqual(districts);
});

/**
 * Blocks as osmium writes them: nodes, two of ways, and relations. One house in ten is a relation,
 * and those come last. A mapper has left `looseCount` ways that belong to nothing.
 */
function sortedBlocks({ relationCount, looseCount = 0 }) {
  const extract = createExtract();
  const houseAt = (index) => outline(55.7 + index / 1000, 37.5);
  const tagsOf = (index) => ({ building: 'yes', ...address('Главная улица', `${index + 1}`) });
  for (let index = 0; index < 18; index++) extract.way(houseAt(index), tagsOf(index));
  for (let index = 0; index < looseCount; index++) extract.way(houseAt(100 + index));
  for (let left = relationCount; left > 2; left--) extract.relation({}, { type: 'site' });
  for (const index of [18, 19].slice(0, relationCount)) {
    const outer = [extract.way(houseAt(index))];
    extract.relation({ outer }, { type: 'multipolygon', ...tagsOf(index) });
  }
  const [nodes, ways, relations] = extract.blocks();
  const blocks = [nodes, ways.slice(0, 15), ways.slice(15), relations.slice(0, 8000)];
  if (relationCount > 8000) blocks.push(relations.slice(8000));
  return [headerBlock(), ...blocks.map((block) => dataBlock(block))];
}

const loadGuarded = (bytes) => importInto(server.services, bytes, {});

test.each([
  [{ relationCount: 8000, looseCount: 1 }, 20],
  [{ relationCount: 8001, looseCount: 1 }, 20],
  [{ relationCount: 0, looseCount: 60 }, 18],
])('a whole file is not taken for a cut one: %j', async (contents, addresses) => {
  const bytes = Buffer.concat(sortedBlocks(contents));
  await server.db.query('TRUNCATE addresses, places, geo_import');
  expect(await loadGuarded(bytes)).toMatchObject({ addresses });
  expect(await loadGuarded(bytes)).toMatchObject({ addresses });
});

test.each([
  ['no relations, and 20 nodes and ways', 2],
  ['no relations, and 2 nodes and ways', 3],
  ['ends with a full block', 4],
])('a file that is cut between blocks does not replace a whole one: %s', async (sign, count) => {
  const blocks = sortedBlocks({ relationCount: 8001 });
  await load(Buffer.concat(blocks));
  const refusal = loadGuarded(Buffer.concat(blocks.slice(0, count + 1)));
  await expect(refusal).rejects.toThrow(sign);
  await expect(refusal).rejects.toThrow('addresses where 20 are stored');
  expect(await addresses()).toHaveLength(20);
});

test('a whole file that would lose most of what is stored needs the flag', async () => {
  await load(Buffer.concat(sortedBlocks({ relationCount: 2 })));
  const smaller = createNeighbourhood().toBuffer();
  await expect(loadGuarded(smaller)).rejects.toThrow(/only 5 addresses where 20 .*--allow-loss/);
  expect(await load(smaller)).toMatchObject({ addresses: 5 });
});

test('a file with the houses but none of the map needs the flag too', async () => {
  await load();
  const extract = createExtract();
  for (const { street, house, lat, lon } of NEIGHBOURHOOD.houses)
    extract.node([lon, lat], address(street, house));
  await expect(loadGuarded(extract.toBuffer())).rejects.toThrow(/only 0 map features where \d+/);
});

describe('a failed import changes nothing', () => {
  const whole = createNeighbourhood().toBuffer();
  const [nodes] = createNeighbourhood().blocks();
  const withHeader = (block) => Buffer.concat([headerBlock(), block]);
  const elsewhere = createExtract();
  elsewhere.node([30.3, 59.9], address('Невский проспект', '1'));
  let before;
  const state = async () => ({
    ...(await everything()),
    version: await server.services.geo.version(),
  });

  beforeAll(async () => {
    await load();
    before = await state();
  });

  test.each([
    ['is empty', Buffer.alloc(0)],
    ['is OSM XML', Buffer.from('<?xml version="1.0"?><osm/>')],
    ['is a web page', Buffer.from('<!DOCTYPE html><title>404</title>')],
    ['is an archive', Buffer.from([0x1f, 0x8b, 8, 0])],
    ['is not an OpenStreetMap extract', Buffer.from('name,lat,lon')],
    ['is cut off', whole.subarray(0, -1)],
    ['is cut off', whole.subarray(0, headerBlock().length + 2)],
    ['nodes but no ways', withHeader(dataBlock(nodes))],
    [
      'ways without their nodes, as `osmium tags-filter -R`',
      withoutBareNodes({ isLocated: false }),
    ],
    ['is damaged', Buffer.from(whole).fill(7, whole.length - 40, whole.length - 20)],
    ['is damaged', Buffer.concat([whole, Buffer.from('trailing text')])],
    ['zstd compression', withHeader(dataBlock(nodes, 'zstd_data'))],
    ['HistoricalInformation', headerBlock(['HistoricalInformation'])],
    ['inside the Moscow box', elsewhere.toBuffer()],
  ])('when the file: %s', async (cause, bytes) => {
    const error = await load(bytes).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).toContain(cause);
    expect(await state()).toEqual(before);
  });

  test('when saving fails after most of the rows are written', async () => {
    const extract = createNeighbourhood();
    extract.node([NEIGHBOURHOOD.centre.lon, 55.758], address('Новая улица', '1'));
    const now = jest.fn(() => {
      throw new Error('interrupted');
    });
    await expect(importInto({ ...server.services, now }, extract.toBuffer())).rejects.toThrow(
      'interrupted',
    );
    expect(await state()).toEqual(before);
  });
});
