import { randomUUID } from 'node:crypto';
import { addSpot, readSpot, statusesOf } from '../testing/actions.js';
import { startServerPair } from '../testing/serverPair.js';
import { sendPhoto, storedFiles } from './testing/photos.js';

let servers, dataDir, via, close;
beforeAll(async () => ({ servers, dataDir, via, close } = await startServerPair()));
afterAll(() => close());

test('two processes that get the same uploads store each once, and serve and delete them alike', async () => {
  const driver = await servers[0].signIn();
  const callers = [via(driver, 0), via(driver, 1)];
  const spot = await addSpot(driver);

  for (let round = 0; round < 5; round++) {
    const id = randomUUID();
    const answers = await Promise.all(callers.map((caller) => sendPhoto(caller, spot.id, { id })));
    expect(statusesOf(answers)).toEqual([200, 201]);
    for (const { guest } of servers) await guest.get(answers[0].body.url).expect(200);
  }
  expect((await readSpot(driver.api, spot)).photos).toHaveLength(5);
  expect(await storedFiles(dataDir)).toHaveLength(10);

  await Promise.all([
    sendPhoto(callers[0], spot.id),
    callers[1].api.delete(`/spots/${spot.id}`).expect(204),
  ]);
  expect(await storedFiles(dataDir)).toEqual([]);
});
