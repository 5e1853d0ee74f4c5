import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeJpeg, signInMany, syncFrom } from './testing/actions.js';
import { clientFor, newSpot } from './testing/client.js';
import { startCluster } from './testing/postgresCluster.js';
import { startServerProcess } from './testing/serverProcess.js';
import { createTestStorage } from './testing/storage.js';

const DRIVERS = 8;
const SPOTS_PER_PHASE = 16;

let cluster, storage, servers;
beforeAll(async () => {
  [cluster, storage] = await Promise.all([startCluster(), createTestStorage({ embedded: true })]);
  const env = { ...storage.env, DATABASE_URL: cluster.url };
  servers = await Promise.all([0, 1].map(() => startServerProcess(env)));
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([cluster.remove(), storage.remove()]);
});

test('a killed server and a crashed database lose no acknowledged write and repeat none', async () => {
  const drivers = await signInMany(servers[0], DRIVERS);
  const file = await makeJpeg();
  const finished = [];
  const copy = new Map();
  let [failures, turn, isRunning, cursor] = [0, 0, true];

  /** Calls either server until one answers, as a phone's queue does behind a proxy. */
  async function untilAnswered(token, call) {
    for (;;) {
      const api = clientFor(servers[turn++ % 2].url, token);
      const answer = await call(api).catch(() => ({ status: 599 }));
      if (answer.status < 500) return answer;
      failures += 1;
      await sleep(20);
    }
  }

  async function keepWriting({ token }) {
    while (isRunning) {
      const spot = newSpot();
      const id = randomUUID();
      for (const call of [
        (api) => api.post('/spots').send(spot),
        (api) => api.post(`/spots/${spot.id}/checks`).send({ id, verdict: 'free' }),
        (api) => api.post(`/spots/${spot.id}/comments`).send({ id, text: 'Есть места' }),
        (api) => api.post('/photos').field({ id, spotId: spot.id }).attach('file', file, 'a.jpg'),
      ]) {
        expect([200, 201]).toContain((await untilAnswered(token, call)).status);
      }
      finished.push(spot.id);
    }
  }

  async function readPage() {
    const { body } = await untilAnswered(undefined, (api) =>
      api.get('/spots').query({ updatedAfter: cursor }),
    );
    expect(body.reset).toBe(false);
    for (const spot of body.spots) copy.set(spot.id, spot);
    cursor = body.syncedAt;
    return body.hasMore;
  }

  async function keepReading() {
    while (isRunning) await Promise.all([readPage(), sleep(20)]);
  }

  async function causeFaults() {
    for (const fault of [() => servers[0].stop('SIGKILL'), cluster.restart, () => {}]) {
      const goal = finished.length + SPOTS_PER_PHASE;
      while (isRunning && finished.length < goal) await sleep(10);
      await fault();
    }
  }

  const tasks = [...drivers.map(keepWriting), keepReading(), causeFaults()];
  await Promise.all(tasks.map((task) => task.finally(() => (isRunning = false))));
  while (await readPage());

  const { guest } = servers[1];
  const { spots } = await syncFrom(guest);
  expect(failures).toBeGreaterThan(0);
  expect(spots.map(({ id }) => id).sort()).toEqual(finished.sort());
  expect(copy).toEqual(new Map(spots.map((spot) => [spot.id, spot])));
  for (const spot of spots) {
    expect(spot).toMatchObject({ confirmFree: 1, commentCount: 1, photos: [{ status: 'ready' }] });
    await guest.get(spot.photos[0].url).expect(200);
  }
  await guest.get('/health').expect(204);
}, 180_000);
