import { addSpot, postCheck, postReport, signInMany, syncFrom } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';

let server, driver, author, reporters, spot;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [driver, author, ...reporters] = await signInMany(server, 5);
  spot = await addSpot(author);
});

const save = (body) => driver.api.put(`/favorites/${spot.id}`).send(body);
const names = async () =>
  (await driver.api.get('/favorites')).body.favorites.map(({ name }) => name);
const activity = async () => (await driver.api.get('/me/activity')).body;

test('a name is private, outlives a plain save, and goes when it is emptied', async () => {
  await save({ name: ' Работа ' }).expect(204);
  await save().expect(204);
  await save({ name: 'я'.repeat(41) }).expect(400);
  expect(await names()).toEqual(['Работа']);
  expect(JSON.stringify(await syncFrom(server.guest))).not.toContain('Работа');
  await save({ name: '' }).expect(204);
  expect(await names()).toEqual([undefined]);
});

test('a hidden or deleted favourite leaves a line without its text, until it is removed', async () => {
  await save({ name: 'Work' }).expect(204);
  await postCheck(driver, spot).expect(201);
  const line = { spotId: spot.id, name: 'Work', kind: spot.kind, districtId: spot.districtId };
  for (const reporter of reporters) await postReport(reporter, 'spot', spot).expect(201);
  expect((await activity()).goneFavorites).toEqual([{ ...line, status: 'hidden' }]);
  expect((await activity()).spotIdsUnderReview).toEqual([spot.id]);

  await author.api.delete(`/spots/${spot.id}`).expect(204);
  expect(await names()).toEqual([]);
  expect((await activity()).goneFavorites).toEqual([{ ...line, status: 'deleted' }]);
  await driver.api.delete(`/favorites/${spot.id}`).expect(204);
  expect((await activity()).goneFavorites).toEqual([]);
});
