import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../rules/index.js';
import { readConfig } from '../config.js';
import { addSpot, makeJpeg, postCheck, postReport, statusesOf } from '../testing/actions.js';
import { dailyLimitsAt, newSpot } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { DISPUTE, withTag } from '../testing/vandalism.js';

let server;
beforeAll(async () => {
  server = await startTestServer(dailyLimitsAt('2'));
  server.clock.freeze();
});
afterAll(() => server.close());

const anySpot = async () => addSpot(await server.signIn());
const WRITES = {
  spots: ({ api }) => api.post('/spots').send(newSpot()),
  checks: async (driver) => postCheck(driver, await anySpot()),
  disputes: async (driver) => postCheck(driver, await anySpot(), DISPUTE),
  reports: async (driver) => postReport(driver, 'spot', await anySpot()),
  async photos({ api }) {
    const [{ id: spotId }, file] = [await anySpot(), await makeJpeg()];
    return api.post('/photos').field({ id: randomUUID(), spotId }).attach('file', file, 'a.jpg');
  },
  renames: ({ api }) => api.patch('/me').send({ displayName: randomUUID() }),
};

test('the limits have their defaults, and none can be zero', () => {
  const usual = { spots: 300, checks: 100, disputes: 20, reports: 20, photos: 200, renames: 5 };
  expect(readConfig({}).dailyLimits).toEqual(usual);
  expect(() => readConfig({ DAILY_SPOTS: '0' })).toThrow('DAILY_SPOTS');
});

test.each(Object.entries(WRITES))(
  '%s are limited by mailbox, for 24 hours from each',
  async (limit, write) => {
    const first = await server.signIn();
    expect((await write(first)).ok).toBe(true);
    server.clock.advance(HOUR_MS);
    expect((await write(await server.signIn(withTag(first.email)))).ok).toBe(true);
    await first.api.delete('/me').expect(204);

    const again = await server.signIn(first.email);
    const refused = await write(again);
    const retryAfterSeconds = 23 * 3600;
    expect(refused.body.error).toMatchObject({
      code: 'rate_limited',
      limit,
      max: 2,
      retryAfterSeconds,
    });
    expect(refused.headers['retry-after']).toBe(String(retryAfterSeconds));
    expect((await write(await server.signIn())).ok).toBe(true);

    server.clock.advance(23 * HOUR_MS);
    expect([(await write(again)).ok, (await write(again)).ok]).toEqual([true, false]);
  },
);

test('disputes count among the checks', async () => {
  const driver = await server.signIn();
  await WRITES.checks(driver);
  await WRITES.disputes(driver);
  expect((await WRITES.disputes(driver)).body.error).toMatchObject({ limit: 'checks' });
});

test('replays and refused calls cost nothing, and deleting gives nothing back', async () => {
  const { api } = await server.signIn();
  const spot = newSpot();
  await api.post('/spots').send(spot).expect(201);
  await api
    .post('/spots')
    .send({ ...spot, id: randomUUID() })
    .expect(409);
  await api.post('/spots').send(spot).expect(200);
  await api
    .post('/spots')
    .send(newSpot({ createdAt: '2020-01-01T00:00:00Z' }))
    .expect(201);
  await api.delete(`/spots/${spot.id}`).expect(204);
  await api.post('/spots').send(newSpot()).expect(429);
  await api.post('/spots').send(spot).expect(200);
});

test('writes sent at once stop at the limit', async () => {
  const driver = await server.signIn();
  const spots = [await anySpot(), await anySpot(), await anySpot(), await anySpot()];
  const answers = await Promise.all(spots.map((spot) => postCheck(driver, spot)));
  expect(statusesOf(answers)).toEqual([201, 201, 429, 429]);
});

test('what was written under a clock a year ahead blocks nothing once it is put right', async () => {
  const driver = await server.signIn();
  const spend = (now) =>
    server.db.transaction((tx) =>
      server.services.accounts.daily.spend({ tx, account: driver, now }, 'spots'),
    );
  await spend(server.clock.now() + 365 * DAY_MS);
  await spend(server.clock.now() + 365 * DAY_MS);
  await WRITES.spots(driver).expect(201);
});
