import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { HOUR_MS } from '../../rules/index.js';
import { startTestServer } from '../testing/testServer.js';
import { createSearch } from './index.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

/** Replaces the address data in one transaction, as an import by another process does. */
function replaceData({ addresses = [], places = [] }) {
  const numbered = (rows) =>
    JSON.stringify(rows.map((row, id) => ({ id, lat: 55.7, lon: 37.6, ...row })));
  return server.db.transaction(async (tx) => {
    for (const [table, rows] of Object.entries({ addresses, places })) {
      await tx.query(`DELETE FROM ${table}`);
      await tx.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1::text::json)`,
        [numbered(rows)],
      );
    }
    await tx.query('DELETE FROM geo_import');
    await tx.query(`INSERT INTO geo_import (version, imported_at, pack) VALUES ($1, $2, '{}')`, [
      randomUUID(),
      new Date(server.clock.now()),
    ]);
  });
}

const geocode = async (q) =>
  (await server.guest.get('/geocode').query({ q }).expect(200)).body.results;
const addressesFor = async (q) => (await geocode(q)).map(({ address }) => address);
const inKhamovniki = (street, house) => ({ street, house, district_id: 'hamovniki' });

test('before any import there are no results', async () => {
  expect(await geocode('Усачёва 29')).toEqual([]);
});

test('a guest finds houses and stations, and each import replaces what is found', async () => {
  await replaceData({
    addresses: [{ ...inKhamovniki('улица Усачёва', '29 к2'), lat: 55.72412, lon: 37.56341 }],
    places: [{ kind: 'metro', name: 'Спортивная', district_id: 'hamovniki' }],
  });
  expect(await geocode('ул. усачева, д. 29, корп. 2')).toEqual([
    { address: 'улица Усачёва, 29 к2', lat: 55.72412, lon: 37.56341, match: 'house' },
  ]);
  expect(await geocode('м. Спортивная')).toMatchObject([{ address: 'Спортивная', match: 'metro' }]);

  await replaceData({ addresses: [inKhamovniki('улица Плющиха', '3')] });
  expect(await geocode('Усачёва 29к2')).toEqual([]);
  expect(await addressesFor('Плющиха 3')).toEqual(['улица Плющиха, 3']);
});

test('streets of one name are told apart by their town, with old Moscow first', async () => {
  const { districts } = await server.services.geo.currentDistricts();
  const idOf = (name) => districts.find((district) => district.name === name).id;
  const street = { street: 'Лесная улица', house: '3' };
  await replaceData({
    addresses: [
      { ...street, town: 'Реутов', lon: 37.86 },
      { ...street, district_id: idOf('Сосенское'), town: 'Коммунарка', lon: 37.48 },
      { ...street, district_id: idOf('Крюково'), town: 'Москва', lon: 37.17 },
      { ...street, district_id: idOf('Тверской'), town: 'Тверской район' },
    ],
  });
  expect(await addressesFor('Лесная 3')).toEqual([
    'Лесная улица, 3',
    'Сосенское, Коммунарка, Лесная улица, 3',
    'Зеленоград, Лесная улица, 3',
    'Реутов, Лесная улица, 3',
  ]);
  expect(await addressesFor('Реутов, Лесная 3')).toEqual(['Реутов, Лесная улица, 3']);
  expect(await addressesFor('пос. Коммунарка, ул. Лесная, 3')).toHaveLength(1);
});

test("a district of New Moscow or Zelenograd before a street never gives old Moscow's house", async () => {
  await replaceData({
    addresses: [
      inKhamovniki('Лесная улица', '3'),
      inKhamovniki('улица Усачёва', '9'),
      { street: 'Лесная улица', house: '3', district_id: 'troick', lat: 55.48 },
      { street: 'Лесная улица', house: '3', district_id: 'savelki', lat: 55.99 },
      { street: 'Зеленоград', house: 'к301', district_id: 'savelki', lat: 55.99 },
    ],
  });
  expect(await addressesFor('Троицк, Лесная 3')).toEqual(['Троицк, Лесная улица, 3']);
  expect(await geocode('Троицк, Усачёва 9')).toMatchObject([{ match: 'street', isSimilar: true }]);
  expect(await addressesFor('Савёлки, Лесная 3')).toEqual(['Зеленоград, Лесная улица, 3']);
  expect(await addressesFor('район Савёлки, корпус 301')).toEqual(['Зеленоград, к301']);
  expect(await geocode('Силино, Усачёва 9')).toMatchObject([{ match: 'street', isSimilar: true }]);
  expect(await addressesFor('Хамовники, Усачёва 9')).toEqual(['улица Усачёва, 9']);
});

describe('while the index is being built', () => {
  let search;
  const open = (patienceMs) => (search = createSearch(server.services, patienceMs));
  const found = async (q) => (await search.geocode(q)).map(({ address }) => address);
  afterEach(() => search.close());

  const longStreet = (street) =>
    Array.from({ length: 4500 }, (_, at) => inKhamovniki(street, String(at + 1)));

  /** Runs `interrupt` once, in front of the query for the second page of addresses. */
  function betweenPages(interrupt) {
    const query = server.db.query.bind(server.db);
    let pages = 0;
    jest.spyOn(server.db, 'query').mockImplementation(async (sql, values) => {
      if (sql.includes('FROM addresses') && ++pages === 2) await interrupt();
      return query(sql, values);
    });
  }

  test('an import that lands leaves no mix of old and new', async () => {
    open(HOUR_MS);
    await found('Лесная 1');
    await replaceData({ addresses: longStreet('Лесная улица') });
    betweenPages(() => replaceData({ addresses: longStreet('Полевая улица') }));
    expect(await Promise.all(['Лесная 1', 'Полевая 1', 'Полевая 4500'].map(found))).toEqual([
      [],
      ['Полевая улица, 1'],
      ['Полевая улица, 4500'],
    ]);
  });

  test('a slow rebuild leaves searches with the earlier data until it is done', async () => {
    open(1);
    await replaceData({ addresses: longStreet('Лесная улица') });
    await found('Лесная 1');
    await replaceData({ addresses: longStreet('Полевая улица') });
    let resume;
    const resumed = new Promise((resolve) => (resume = resolve));
    betweenPages(() => resumed);
    expect(await found('Лесная 1')).toEqual(['Лесная улица, 1']);
    resume();
    await search.housesFile();
    expect(await found('Полевая 1')).toEqual(['Полевая улица, 1']);
  });

  test('a database failure is not remembered', async () => {
    open(HOUR_MS);
    await found('Лесная 1');
    await replaceData({ addresses: longStreet('Лесная улица') });
    betweenPages(() => Promise.reject(new Error('connection lost')));
    await expect(found('Лесная 1')).rejects.toThrow('connection lost');
    expect(await found('Лесная 1')).toEqual(['Лесная улица, 1']);
  });
});

test.each(['', '   ', "'; DROP TABLE addresses; --", '<b>%_\\', '((('.repeat(100)])(
  'the query "%s" is only text',
  async (q) => {
    expect(await geocode(q)).toEqual([]);
  },
);

test.each(['', '?q=a&q=b', '?q=%00', `?q=${'a'.repeat(501)}`])(
  '/geocode%s is refused',
  async (query) => {
    const { body } = await server.guest.get(`/geocode${query}`).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid', field: 'q' });
  },
);
