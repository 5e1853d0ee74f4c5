import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, trustFacts } from '../../rules/index.js';
import { unpackSpot } from '../../rules/packed/details.js';
import { PACKED_FORMAT, rowOfEntry } from '../../rules/packed/entry.js';
import { addComment, addPhoto, addSpot, postCheck, syncFrom } from '../testing/actions.js';
import { publishMany } from '../testing/manySpots.js';
import { importInto } from '../testing/neighbourhood.js';
import { startTestServer } from '../testing/testServer.js';
import { cursorSchema } from './cursor.js';
import { FEED_PAGE_BYTES, FEED_PAGE_SPOTS } from './limits.js';

let server, driver;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze();
  driver = await server.signIn();
});
afterAll(() => server.close());

const sync = (cursor) => syncFrom(server.guest, cursor);
const cursorNow = async () => (await sync()).syncedAt;
const readPage = (updatedAfter) => server.guest.get('/spots').query({ updatedAfter });
const idsOf = (spots) => spots.map(({ id }) => id);

test('an empty database gives a cursor that later finds the first spot', async () => {
  const { body } = await server.guest.get('/spots?updatedAfter=').expect(200);
  expect(body).toEqual({
    spots: [],
    syncedAt: expect.stringMatching(/^\w+$/),
    hasMore: false,
    reset: false,
    serverTime: new Date(server.clock.now()).toISOString(),
    epoch: expect.any(String),
    districtsVersion: (await server.guest.get('/districts')).body.version,
  });
  const spot = await addSpot(driver);
  expect(await sync(body.syncedAt)).toMatchObject({ spots: [spot], reset: false });
});

test('an empty delta is under 300 bytes and keeps its cursor', async () => {
  const cursor = await cursorNow();
  const { body, text } = await readPage(cursor).expect(200);
  expect(body).toMatchObject({ spots: [], syncedAt: cursor, hasMore: false, reset: false });
  expect(Buffer.byteLength(text)).toBeLessThan(300);
});

test('every change to what a spot shows renews it, within one millisecond too', async () => {
  let spot = await addSpot(driver);
  let cursor = await cursorNow();
  let comment, photo;
  const { api } = driver;
  const changes = [
    () => postCheck(driver, spot),
    () => api.put(`/spots/${spot.id}/rating`).send({ stars: 3 }),
    async () => (comment = await addComment(driver, spot)),
    () => api.patch(`/comments/${comment.id}`).send({ text: 'Поправка' }),
    () => api.patch('/me').send({ displayName: 'Новое имя' }),
    () => api.delete(`/comments/${comment.id}`),
    async () => (photo = await addPhoto(driver, spot)),
    () => api.delete(`/photos/${photo.id}`),
    () => api.patch(`/spots/${spot.id}`).send({ kind: 'park' }),
    () => api.delete(`/spots/${spot.id}`),
  ];
  for (const change of changes) {
    await change();
    const { spots, syncedAt } = await sync(cursor);
    const changed = spots.find(({ id }) => id === spot.id);
    expect(changed.updatedAt > spot.updatedAt).toBe(true);
    expect({ ...changed, updatedAt: spot.updatedAt }).not.toEqual(spot);
    [spot, cursor] = [changed, syncedAt];
  }
});

test('a clock that steps back hides no change', async () => {
  const before = await addSpot(driver);
  const cursor = await cursorNow();
  server.clock.advance(-HOUR_MS);
  const after = await addSpot(driver);
  server.clock.advance(HOUR_MS);
  expect((await sync(cursor)).spots).toEqual([after]);
  expect((await sync(before.updatedAt)).spots).toEqual([after]);
});

test('an import changes the districts’ version', async () => {
  const before = await sync();
  await importInto(server.services);
  const { version } = (await server.guest.get('/districts')).body;
  expect(version).not.toBe(before.districtsVersion);
  expect((await sync(before.syncedAt)).districtsVersion).toBe(version);
});

describe('packed entries', () => {
  const readPacked = async (updatedAfter, packed = PACKED_FORMAT) =>
    (await server.guest.get('/spots').query({ updatedAfter, packed }).expect(200)).body.spots;
  const storedBodies = async () =>
    (await server.db.query('SELECT body FROM packed_entries')).map(({ body }) => body).join();
  let cursor, spot;
  beforeEach(async () => {
    cursor = await cursorNow();
    spot = await addSpot(driver, { description: `"Двор"\n🚗 ${randomUUID()}` });
  });

  test('hold all that the plain ones do', async () => {
    await addComment(driver, spot);
    await addPhoto(driver, spot);
    await postCheck(await server.signIn(), spot);
    const { spots } = await sync(cursor);
    const rows = (await readPacked(cursor)).map(rowOfEntry);
    expect(rows.map(unpackSpot)).toEqual(spots);
    expect(rows.map(({ pin }) => pin.facts)).toEqual(spots.map((one) => trustFacts(one)));
  });

  test('are plain for an app of another format', async () => {
    expect(await readPacked(cursor, PACKED_FORMAT + 1)).toEqual([spot]);
    for (const packed of ['yes', 1.5, 2 ** 31]) {
      const { body } = await server.guest.get('/spots').query({ packed }).expect(400);
      expect(body.error.field).toBe('packed');
    }
  });

  test('keep nothing of a deleted spot', async () => {
    const words = spot.description.slice(-36);
    expect(await storedBodies()).toContain(words);
    await driver.api.delete(`/spots/${spot.id}`).expect(204);
    expect(await readPacked(cursor)).toEqual((await sync(cursor)).spots);
    expect(await storedBodies()).not.toContain(words);
  });

  test('give way to what an older release publishes, until that is packed too', async () => {
    await server.db.query(
      `WITH head AS (UPDATE feed SET position = position + 1 RETURNING position)
       UPDATE spots SET feed_position = position, address = 'Newer',
         feed_entry = replace(feed_entry, address, 'Newer') FROM head WHERE id = $1`,
      [spot.id],
    );
    expect(await readPacked(cursor)).toEqual([{ ...spot, address: 'Newer' }]);
    await server.services.republisher.repair();
    expect(await readPacked(cursor)).toMatchObject([{ pin: expect.any(Array), address: 'Newer' }]);
  });
});

describe('a plain ISO time', () => {
  test('gives the spots updated after it, in any offset', async () => {
    const [first, second] = [await addSpot(driver), await addSpot(driver)];
    const inMoscow = new Date(Date.parse(first.updatedAt) + 3 * HOUR_MS)
      .toISOString()
      .replace('Z', '+03:00');
    expect((await sync(inMoscow)).spots).toEqual([second]);
    const unescaped = await server.guest.get(`/spots?updatedAfter=${inMoscow}`).expect(200);
    expect(unescaped.body.spots).toEqual([second]);
    expect((await sync(second.updatedAt)).spots).toEqual([]);
  });

  test.each(['1970-01-01', '0000-01-01T00:00:00Z'])('%s gives everything', async (time) => {
    expect((await sync(time)).spots).toEqual((await sync()).spots);
  });

  test('in the future gives nothing, and a cursor that works', async () => {
    const { spots, syncedAt } = await sync(new Date(server.clock.now() + DAY_MS).toISOString());
    expect(spots).toEqual([]);
    expect(syncedAt).toBe(await cursorNow());
  });

  test.each(['yesterday', '12', '2025-02-30T00:00:00Z'])('%s is refused', async (text) => {
    expect((await readPage(text).expect(400)).body.error.field).toBe('updatedAfter');
  });
});

describe('a cursor from another history starts a full sync', () => {
  async function expectReset(cursor) {
    const { body } = await readPage(cursor).expect(200);
    expect(body).toEqual({ ...(await readPage()).body, reset: true });
  }

  test('after a change of epoch', async () => {
    const cursor = await cursorNow();
    await server.db.query('UPDATE feed SET epoch = $1', [randomUUID()]);
    await expectReset(cursor);
  });

  test('when it is ahead of the server, and also once the server has passed it', async () => {
    const [{ position, updated_at: time }] = await server.db.query('SELECT * FROM feed');
    await publishMany(server.services, driver, 2);
    const cursor = await cursorNow();
    await server.db.query('DELETE FROM spots WHERE feed_position > $1', [position]);
    await server.db.query('UPDATE feed SET position = $1, updated_at = $2', [position, time]);
    server.clock.advance(HOUR_MS);
    for (let added = 0; added < 4; added += 1) {
      await expectReset(cursor);
      await addSpot(driver);
    }
  });
});

describe('pages', () => {
  test('split tied times and miss nothing, also when a spot changes between them', async () => {
    const cursor = await cursorNow();
    await addSpot(driver);
    const ids = await publishMany(server.services, driver, FEED_PAGE_SPOTS + 200);
    const { body: first } = await readPage(cursor).expect(200);
    expect(first.spots).toHaveLength(FEED_PAGE_SPOTS);
    expect(first.hasMore).toBe(true);
    await driver.api.delete(`/spots/${ids[0]}`).expect(204);

    const rest = await sync(first.syncedAt);
    expect(rest.spots[0].updatedAt).toBe(first.spots.at(-1).updatedAt);
    expect(idsOf([...first.spots.slice(1), ...rest.spots])).toEqual([...ids, ids[0]]);
  });

  test('are read ahead, but never served out of date', async () => {
    const cursor = await cursorNow();
    const ids = await publishMany(server.services, driver, FEED_PAGE_SPOTS + 2);
    const { feed, db } = server.services;
    const afterFirst = async () => {
      const { body, prepareNext } = await feed.readPage({
        updatedAfter: cursorSchema.parse(cursor),
      });
      prepareNext();
      return JSON.parse(body).syncedAt;
    };

    // Past any page that an earlier test left waiting.
    server.clock.advance(HOUR_MS);
    const next = await afterFirst();
    const queries = jest.spyOn(db.shared, 'query');
    expect(idsOf((await readPage(next)).body.spots)).toEqual(ids.slice(-2));
    const pageQueries = queries.mock.calls.filter(([sql]) => sql.includes('feed_entry'));
    queries.mockRestore();
    expect(pageQueries).toEqual([]);

    await afterFirst();
    await driver.api.delete(`/spots/${ids.at(-2)}`).expect(204);
    expect((await readPage(next)).body.spots).toMatchObject([
      { id: ids.at(-1), status: 'active' },
      { id: ids.at(-2), status: 'deleted' },
    ]);
  });

  test('hold no more than `limit` asks for, nor than the most', async () => {
    const updatedAfter = await cursorNow();
    const ids = await publishMany(server.services, driver, 3);
    const read = (query) => server.guest.get('/spots').query(query);
    const { body: first } = await read({ updatedAfter, limit: 2 });
    const { body: second } = await read({ updatedAfter: first.syncedAt, limit: 2 });
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([idsOf(first.spots), idsOf(second.spots)]).toEqual([ids.slice(0, 2), ids.slice(2)]);
    expect((await read({ limit: 1e12 })).body.spots).toHaveLength(FEED_PAGE_SPOTS);
    for (const limit of [0, -1, 1.5, 'all']) {
      expect((await read({ limit }).expect(400)).body.error.field).toBe('limit');
    }
  });

  test('are bounded in bytes', async () => {
    const cursor = await cursorNow();
    const ids = await publishMany(server.services, driver, 600, '🚗'.repeat(500));
    const { body, text } = await readPage(cursor).expect(200);
    expect(body.hasMore).toBe(true);
    expect(Buffer.byteLength(text)).toBeLessThan(FEED_PAGE_BYTES * 1.05);
    expect(idsOf((await sync(cursor)).spots)).toEqual(ids);
  });
});
