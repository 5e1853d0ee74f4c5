import { randomUUID } from 'node:crypto';
import { sendPhoto, storedFiles } from '../media/testing/photos.js';
import { addComment, addSpot, postComment } from '../testing/actions.js';
import { newEmail } from '../testing/client.js';
import { startServerPair } from '../testing/serverPair.js';
import { HOURLY_LIMITS } from './limits.js';
import { sendAvatar } from './testing/avatars.js';
import { readTables } from './testing/readTables.js';

let servers, db, dataDir, via, close;
beforeAll(async () => ({ servers, db, dataDir, via, close } = await startServerPair()));
afterAll(() => close());

/** Sends `count` calls at once, to the two processes in turn, and gives their statuses. */
async function spread(count, path, body) {
  const calls = Array.from({ length: count }, (_, index) =>
    servers[index % 2].guest.post(path).send(body),
  );
  return (await Promise.all(calls)).map(({ status }) => status);
}
const countOf = (statuses, wanted) => statuses.filter((status) => status === wanted).length;

async function askForCode(email) {
  await servers[0].guest.post('/auth/code').send({ email }).expect(204);
  return servers[0].readCode(email);
}

test('a code is used once between the processes', async () => {
  const email = newEmail();
  const statuses = await spread(10, '/auth/verify', { email, code: await askForCode(email) });
  expect([countOf(statuses, 200), countOf(statuses, 401)]).toEqual([1, 9]);
});

test('wrong tries add up between the processes', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  await spread(5, '/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
  expect(await spread(2, '/auth/verify', { email, code })).toEqual([401, 401]);
});

test('the hourly limits are shared', async () => {
  const email = newEmail();
  const limit = HOURLY_LIMITS.emailFromNetwork;
  expect(countOf(await spread(limit * 2, '/auth/code', { email }), 204)).toBe(limit);
  const guesses = await spread(limit * 2, '/auth/password', { email, password: 'a guess' });
  expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([limit, limit]);
});

test('no write that races a deletion outlives it', async () => {
  const owner = await servers[0].signIn();
  const spots = [await addSpot(owner), await addSpot(owner)];
  for (let round = 0; round < 8; round++) {
    const words = `words ${randomUUID().slice(0, 18)}`;
    const driver = await servers[0].signIn();
    const otherPhone = via(driver, 1);
    await addComment(driver, spots[0], { text: words });
    const writes = spots.flatMap((spot) => [
      postComment(otherPhone, spot, { text: words }),
      otherPhone.api.patch('/me').send({ displayName: words }),
      sendPhoto(otherPhone, spot.id),
      sendAvatar(otherPhone),
      owner.api.put(`/spots/${spot.id}/rating`).send({ stars: 1 + (round % 5) }),
    ]);
    // Each round, the deletion starts after a different one of the writes has ended.
    const deletion = writes[round].then(() => driver.api.delete('/me').expect(204));
    const [answers] = await Promise.all([Promise.all(writes), deletion]);

    expect(answers.filter(({ status }) => ![200, 201, 401].includes(status))).toEqual([]);
    expect(await readTables(db)).not.toContain(words);
    expect(await storedFiles(dataDir)).toEqual([]);
  }
});
