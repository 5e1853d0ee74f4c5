import { randomUUID } from 'node:crypto';
import {
  addComment,
  addSpot,
  feedEntryOf,
  postCheck,
  postReport,
  signInMany,
} from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { FAVORITES_PER_DRIVER } from './limits.js';

let server, first, second, spot;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => {
  [first, second] = await signInMany(server, 2);
  spot = await addSpot(first);
});
afterAll(() => server.close());

const rate = ({ api }, stars) => api.put(`/spots/${spot.id}/rating`).send({ stars });
const save = ({ api }, { id }) => api.put(`/favorites/${id}`);
const favoritesOf = async ({ api }) =>
  (await api.get('/favorites').expect(200)).body.favorites.map(({ spotId }) => spotId);

test('a new rating replaces the old, and a repeated one changes nothing', async () => {
  await rate(first, 4).expect(200);
  await rate(second, 2).expect(200);
  const { body } = await rate(first, 5).expect(200);
  expect(body).toMatchObject({ ratingSum: 7, ratingCount: 2 });
  await rate(first, 5).expect(200, body);
  await rate(first, 6).expect(400);
  expect(await feedEntryOf(server.guest, spot)).toEqual(body);
});

test('favourites belong to one account, come newest first and can be repeated', async () => {
  const later = await addSpot(first);
  await save(second, spot).expect(204);
  server.clock.advance(1000);
  await save(second, later).expect(204);
  await save(second, spot).expect(204);
  await save(second, { id: randomUUID() }).expect(404);
  expect(await favoritesOf(await server.signIn(second.email))).toEqual([later.id, spot.id]);
  expect(await favoritesOf(first)).toEqual([]);

  await second.api.delete(`/favorites/${later.id}`).expect(204);
  await second.api.delete(`/favorites/${later.id}`).expect(204);
  expect(await favoritesOf(second)).toEqual([spot.id]);
});

test('a full list of favourites refuses a new one, and not one that it holds', async () => {
  await server.db.query(
    `WITH copies AS (
       INSERT INTO spots (id, author_id, lat, lon, address, kind, created_at, updated_at)
       SELECT gen_random_uuid(), author_id, 56, 37, address, kind, created_at, updated_at
       FROM spots, generate_series(2, $3::int) WHERE id = $1 RETURNING id, created_at
     ) INSERT INTO favorites SELECT $2, id, created_at FROM copies`,
    [spot.id, second.id, FAVORITES_PER_DRIVER],
  );
  await save(second, spot).expect(204);
  await save(second, await addSpot(first)).expect(413);
  await save(second, spot).expect(204);
  expect(await favoritesOf(second)).toHaveLength(FAVORITES_PER_DRIVER);
});

test('activity lists the caller’s own doings, until their spot is deleted', async () => {
  const hidden = { spots: [], comments: [], photos: [] };
  const nothing = {
    ratings: [],
    checks: [],
    comments: [],
    reports: [],
    goneFavorites: [],
    spotIdsUnderReview: [],
    hidden,
  };
  await rate(second, 3).expect(200);
  await postCheck(second, spot).expect(201);
  const comment = await addComment(second, spot);
  const { body: report } = await postReport(second, 'spot', spot).expect(201);
  const reports = [{ id: report.id, targetType: 'spot', targetId: spot.id }];

  expect((await second.api.get('/me/activity')).body).toEqual({
    ratings: [{ spotId: spot.id, stars: 3, updatedAt: expect.any(String) }],
    checks: [expect.objectContaining({ spotId: spot.id, verdict: 'free' })],
    comments: [comment],
    goneFavorites: [],
    spotIdsUnderReview: [],
    reports,
    hidden,
  });
  await first.api.get('/me/activity').expect(200, nothing);

  await first.api.delete(`/spots/${spot.id}`).expect(204);
  await second.api.get('/me/activity').expect(200, { ...nothing, reports });
  const { counts } = (await second.api.get('/me')).body;
  expect(counts).toEqual({ spots: 0, confirmations: 0, comments: 0 });
});
