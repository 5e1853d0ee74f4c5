import { findOverlaps } from '../testing/districtOverlaps.js';
import { createNeighbourhood, importInto, NEIGHBOURHOOD } from '../testing/neighbourhood.js';
import { startTestServer } from '../testing/testServer.js';
import { districtIdOf, shortName } from './districtNames.js';

const METRE = 1 / 111_195;

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const reverse = async (point) => (await server.guest.get('/reverse').query(point).expect(200)).body;

describe('before an import', () => {
  test('the bundled districts are served, and no two overlap', async () => {
    const { districts, approximate } = (await server.guest.get('/districts').expect(200)).body;
    expect(districts.length).toBeGreaterThan(120);
    expect(new Set(districts.map(({ id }) => id)).size).toBe(districts.length);
    expect(districts.find(({ id }) => id === 'arbat')).toMatchObject({
      name: 'Арбат',
      okrug: 'Центральный',
    });
    expect(approximate).toBe(districts.some((district) => district.approximate));
    expect(findOverlaps(districts)).toEqual([]);
  });

  test('a point has a district, or none, but no address', async () => {
    expect(await reverse({ lat: 55.751, lon: 37.59 })).toEqual({
      address: null,
      districtId: 'arbat',
    });
    expect(await reverse({ lat: 55.15, lon: 37.95 })).toEqual({ address: null, districtId: null });
  });
});

describe('GET /reverse', () => {
  const lone = { lat: 55.2, lon: 37.9 };
  const house = (street, tags) => ({ 'addr:street': street, 'addr:housenumber': '7', ...tags });

  beforeAll(() => {
    const extract = createNeighbourhood();
    extract.node([lone.lon, lone.lat], house('Лесная улица', { 'addr:city': 'Видное' }));
    // 90 m to the east is nearer than 100 m to the north, although it is more degrees.
    extract.node([37.3, 55.9 + 100 * METRE], house('Северная улица'));
    extract.node([37.3 + (90 * METRE) / 0.5606, 55.9], house('Восточная улица'));
    return importInto(server.services, extract.toBuffer());
  });

  test('gives the nearest house and the district of the point', async () => {
    expect(await reverse({ lat: 55.7525, lon: 37.6178 })).toEqual({
      address: 'Кленовая улица, 5 к2',
      districtId: NEIGHBOURHOOD.districts[1].id,
    });
    expect((await reverse({ lat: 55.9, lon: 37.3 })).address).toBe('Восточная улица, 7');
  });

  test('reaches a house at 150 m and its street at 500 m, naming a town outside Moscow', async () => {
    const at = async (metres) =>
      (await reverse({ ...lone, lat: lone.lat + metres * METRE })).address;
    expect(await at(149)).toBe('Видное, Лесная улица, 7');
    expect(await at(151)).toBe('Видное, Лесная улица');
    expect(await at(502)).toBeNull();
  });

  test('away from houses, gives the street that the point is on, or the park that it is in', async () => {
    expect((await reverse({ lat: 55.7521, lon: 37.6275 })).address).toBe('Кленовая улица');
    expect((await reverse({ lat: 55.7578, lon: 37.6201 })).address).toBe('Берёзовый переулок');
    expect((await reverse({ lat: 55.7484, lon: 37.6165 })).address).toBe('Кленовый сад');
  });

  test('takes decimal commas, and knows nothing far away', async () => {
    expect((await reverse({ lat: ' 55,7523', lon: '37,612' })).address).toBe('Кленовая улица, 1');
    expect(await reverse({ lat: 59.9, lon: 30.3 })).toEqual({ address: null, districtId: null });
  });

  test.each(['', 'lat=55.7', 'lat=&lon=', 'lat=x&lon=37', 'lat=91&lon=37', 'lat=1&lat=2&lon=3'])(
    'refuses "%s"',
    async (query) => {
      const { body } = await server.guest.get(`/reverse?${query}`).expect(400);
      expect(body.error.code).toBe('invalid');
    },
  );
});

test.each([
  ['район Тёплый Стан', 'teplyj-stan'],
  ['Теплый стан', 'teplyj-stan'],
  ['Басманный район', 'basmannyj'],
  ['поселение Щаповское', 'shapovskoe'],
  ['городской округ Троицк', 'troick'],
  ['Фили-Давыдково', 'fili-davydkovo'],
])('the id of «%s» stays %s, which saved spots refer to', (name, id) => {
  expect(districtIdOf(name)).toBe(id);
});

test('a short name has neither status words nor quotation marks', () => {
  expect(shortName('поселение "Мосрентген"')).toBe('Мосрентген');
});
