import { randomUUID } from 'node:crypto';
import { addSpot, readSpot, statusesOf } from '../testing/actions.js';
import { clientFor } from '../testing/client.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { createTestStorage } from '../testing/storage.js';
import { sendPhoto, storedFiles } from './testing/photos.js';

let storage, servers;

beforeAll(async () => {
  storage = await createTestStorage();
  servers = [await startServerProcess(storage.env), await startServerProcess(storage.env)];
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await storage.remove();
});

test('two processes that get the same uploads store each once, and serve and delete them alike', async () => {
  const driver = await servers[0].signIn();
  const callers = servers.map(({ url }) => ({ api: clientFor(url, driver.token) }));
  const spot = await addSpot(driver);

  for (let round = 0; round < 5; round++) {
    const id = randomUUID();
    const answers = await Promise.all(callers.map((caller) => sendPhoto(caller, spot.id, { id })));
    expect(statusesOf(answers)).toEqual([200, 201]);
    for (const { guest } of servers) await guest.get(answers[0].body.url).expect(200);
  }
  expect((await readSpot(driver.api, spot)).photos).toHaveLength(5);
  expect(await storedFiles(storage.env.DATA_DIR)).toHaveLength(10);

  await Promise.all([
    sendPhoto(callers[0], spot.id),
    callers[1].api.delete(`/spots/${spot.id}`).expect(204),
  ]);
  expect(await storedFiles(storage.env.DATA_DIR)).toEqual([]);
});
