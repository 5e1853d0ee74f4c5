import { randomUUID } from 'node:crypto';
import { clientFor, newSpot } from './testing/client.js';
import { startServerProcess } from './testing/serverProcess.js';
import { createTestStorage } from './testing/storage.js';

let storage;
let running;

async function start(env) {
  const server = await startServerProcess({ ...storage.env, ...env });
  running.push(server);
  return server;
}

beforeEach(async () => {
  storage = await createTestStorage({ embedded: true });
  running = [];
});

afterEach(async () => {
  await Promise.all(running.map((server) => server.stop('SIGKILL')));
  await storage.remove();
});

test('every acknowledged write, and the sign-in, survive a kill', async () => {
  const first = await start();
  const { api, token } = await first.signIn();
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      const { body } = await api.post('/spots').send(newSpot()).expect(201);
      await api
        .post(`/spots/${body.id}/checks`)
        .send({ id: randomUUID(), verdict: 'free' })
        .expect(201);
      if (acknowledged.push(body.id) === 20) await first.stop('SIGKILL');
    }
  }
  await Promise.allSettled([writeUntilKilled(), writeUntilKilled(), writeUntilKilled()]);

  const second = await start();
  const { spots } = (await second.guest.get('/spots').expect(200)).body;
  const checked = spots.filter(({ confirmFree }) => confirmFree === 1).map(({ id }) => id);
  expect(acknowledged.length).toBeGreaterThanOrEqual(20);
  expect(checked).toEqual(expect.arrayContaining(acknowledged));
  await clientFor(second.url, token).get('/me').expect(200);
});

test('a second process on the embedded database is refused, and the first goes on', async () => {
  const first = await start();
  await expect(start()).rejects.toThrow('Another process is using the embedded database');
  await first.guest.get('/health').expect(204);
});

test('SIGTERM ends the server cleanly', async () => {
  const server = await start();
  await server.signIn();
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('a taken port gets a message that names it', async () => {
  const { port } = new URL((await start()).url);
  const other = await createTestStorage({ embedded: true });
  await expect(start({ ...other.env, PORT: port })).rejects.toThrow(
    `127.0.0.1:${port} (EADDRINUSE)`,
  );
  await other.remove();
});
