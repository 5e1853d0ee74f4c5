import { jest } from '@jest/globals';
import { addSpot, readSpot, syncFrom } from '../testing/actions.js';
import { publishMany } from '../testing/manySpots.js';
import { startTestServer } from '../testing/testServer.js';
import { createRepublisher, markStale } from './republish.js';

let server, driver, ids;
beforeAll(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  ids = await publishMany(server.services, driver, 300);
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

const sync = (cursor) => syncFrom(server.guest, cursor);
const idsOf = ({ spots }) => spots.map(({ id }) => id);
const withoutTimes = ({ spots }) => spots.map((spot) => ({ ...spot, updatedAt: undefined }));
const start = async () => (await createRepublisher(server.services)).close();

const WITHOUT_KIND = "feed_entry = (feed_entry::jsonb - 'kind')::text";
async function storeOlderShape() {
  await server.db.query(`UPDATE spots SET ${WITHOUT_KIND}`);
  await server.db.query("UPDATE feed SET shape = 'older'");
}

/** From its `count`th transaction on the process is as good as killed: nothing commits. */
function dieAtTransaction(count) {
  const { transaction } = server.db;
  jest.spyOn(server.db, 'transaction').mockImplementation((work) =>
    transaction(async (tx) => {
      const result = await work(tx);
      if ((count -= 1) <= 0) throw new Error('killed');
      return result;
    }),
  );
}

test('after a change of shape a phone gets every spot once, though two processes start', async () => {
  const before = await sync();
  await storeOlderShape();
  await Promise.all([start(), start()]);
  expect(withoutTimes(await sync(before.syncedAt))).toEqual(withoutTimes(before));
  const [{ position }] = await server.db.query('SELECT position FROM feed');
  expect(position).toBe(2 * ids.length);
});

test('the next start finishes what a kill cut short', async () => {
  const before = await sync();
  await storeOlderShape();
  dieAtTransaction(3);
  await expect(start()).rejects.toThrow('killed');
  jest.restoreAllMocks();
  const first = await sync(before.syncedAt);
  expect(first.spots.length).toBeGreaterThan(0);

  await start();
  const rest = await sync(first.syncedAt);
  expect(rest.spots.length).toBeGreaterThan(0);
  expect([...withoutTimes(first), ...withoutTimes(rest)]).toEqual(withoutTimes(before));
});

test('entries that would stay the same are not sent again', async () => {
  const { syncedAt } = await sync();
  await server.db.query("UPDATE feed SET shape = 'older'");
  await start();
  await markStale(server.db, ids);
  await server.services.republisher.catchUp();
  expect((await sync(syncedAt)).spots).toEqual([]);
});

test('what an older release publishes beside this one is put right', async () => {
  await server.db.query(
    `WITH head AS (UPDATE feed SET position = position + 1 RETURNING position)
     UPDATE spots SET feed_position = position, ${WITHOUT_KIND} FROM head WHERE id = $1`,
    [ids[0]],
  );
  await addSpot(await server.signIn());
  await server.services.republisher.repair();
  expect((await sync()).spots.at(-1)).toEqual(await readSpot(server.guest, { id: ids[0] }));
});

test('a rename that dies halfway is finished by its repeat', async () => {
  const { syncedAt } = await sync();
  const rename = () => driver.api.patch('/me').send({ displayName: 'Новое имя' });
  dieAtTransaction(3);
  await rename().expect(500);
  jest.restoreAllMocks();
  await rename().expect(200);
  const delta = await sync(syncedAt);
  expect(idsOf(delta).sort()).toEqual(ids);
  expect(new Set(delta.spots.map(({ authorName }) => authorName))).toEqual(new Set(['Новое имя']));
});

test('another write gets its turn between the batches', async () => {
  const other = await server.signIn();
  await publishMany(server.services, driver, 300);
  const { syncedAt } = await sync();
  const renaming = driver.api.patch('/me').send({ displayName: 'Третье имя' }).then();
  while ((await sync(syncedAt)).spots.length === 0);
  const { id } = await addSpot(other);
  await renaming;
  const order = idsOf(await sync(syncedAt));
  expect(order).toHaveLength(601);
  expect(order.at(-1)).not.toBe(id);
});
