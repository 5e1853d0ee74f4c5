import { randomUUID } from 'node:crypto';
import { addComment, addSpot, northOf, readSpot, signInMany } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { EDIT_MEMORY_MS } from './limits.js';

let server, driver, other, spot, key;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => {
  [driver, other] = await signInMany(server, 2);
  spot = await addSpot(driver);
  key = { 'Idempotency-Key': randomUUID() };
});
afterAll(() => server.close());

const rate = ({ api }, stars, headers = key) =>
  api.put(`/spots/${spot.id}/rating`).set(headers).send({ stars }).expect(200);

async function expectReplayToKeepLaterEdit(method, path, first, later) {
  await driver.api[method](path).set(key).send(first).expect(200);
  const { body } = await driver.api[method](path).send(later).expect(200);
  await driver.api[method](path).set(key).send(first).expect(200, body);
}

test('a replayed edit of a spot, a rating or a comment does not undo a later one', async () => {
  const path = `/spots/${spot.id}`;
  const { id } = await addComment(driver, spot);
  await expectReplayToKeepLaterEdit('patch', path, { kind: 'park' }, { kind: 'metro' });
  await expectReplayToKeepLaterEdit('put', `${path}/rating`, { stars: 1 }, { stars: 5 });
  await expectReplayToKeepLaterEdit('patch', `/comments/${id}`, { text: 'Да' }, { text: 'Нет' });
});

test('a replayed favourite does not undo a later choice', async () => {
  const path = `/favorites/${spot.id}`;
  const count = async () => (await driver.api.get('/favorites')).body.favorites.length;
  await driver.api.put(path).set(key).expect(204);
  await driver.api.delete(path).set(key).expect(204);
  await driver.api.put(path).set(key).expect(204);
  expect(await count()).toBe(0);
  await driver.api.put(path).expect(204);
  await driver.api.delete(path).set(key).expect(204);
  expect(await count()).toBe(1);
});

test('a key holds back neither another account nor another edit', async () => {
  await rate(driver, 2);
  await rate(other, 2);
  await rate(driver, 5);
  expect((await readSpot(server.guest, spot)).ratingSum).toBe(7);
});

test('a refused edit does not use up its key', async () => {
  const inTheWay = await addSpot(other, northOf(spot, 50));
  const place = northOf(spot, 45);
  const move = () => driver.api.patch(`/spots/${spot.id}`).set(key).send(place);
  await move().expect(409);
  await other.api.delete(`/spots/${inTheWay.id}`).expect(204);
  expect((await move().expect(200)).body).toMatchObject(place);
});

test('keys are forgotten with age and with the account', async () => {
  const kept = () =>
    server.db.query('SELECT FROM applied_edits WHERE account_id = $1', [driver.id]);
  await rate(driver, 1);
  server.clock.advance(EDIT_MEMORY_MS + 1000);
  driver = await server.signIn(driver.email);
  await rate(driver, 2);
  expect(await kept()).toHaveLength(1);
  await driver.api.delete('/me').expect(204);
  expect(await kept()).toHaveLength(0);
});
