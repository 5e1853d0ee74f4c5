import { addComment, addSpot, postCheck } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';

let server, driver, other, spot, comment;
beforeAll(async () => {
  server = await startTestServer();
  [driver, other] = [await server.signIn(), await server.signIn()];
  spot = await addSpot(other);
  comment = await addComment(driver, spot);
  await postCheck(driver, spot).expect(201);
  await driver.api.put(`/favorites/${spot.id}`).expect(204);
});
afterAll(() => server.close());

const read = async (path, query = {}) => (await driver.api.get(path).query(query).expect(200)).body;

test('the first call gives the three answers, and a later one with no news only digests', async () => {
  const { digests, ...parts } = await read('/me/changes');
  expect(parts).toEqual({
    profile: await read('/me'),
    activity: await read('/me/activity'),
    favorites: await read('/favorites'),
  });
  await addSpot(other);
  server.clock.advance(60_000);
  expect(await read('/me/changes', digests)).toEqual({ digests });
});

test('a change is noticed whoever made it, and brings only the answers that it touches', async () => {
  const changed = async (change) => {
    const { digests } = await read('/me/changes');
    await change();
    return Object.keys(await read('/me/changes', digests)).slice(1);
  };
  const hide = "UPDATE comments SET status = 'hidden' WHERE id = $1";
  expect(await changed(() => server.db.query(hide, [comment.id]))).toEqual(['activity']);
  expect(await changed(() => other.api.delete(`/spots/${spot.id}`))).toEqual([
    'profile',
    'activity',
    'favorites',
  ]);
});
