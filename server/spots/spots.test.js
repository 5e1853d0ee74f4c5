import { randomUUID } from 'node:crypto';
import { DAY_MS, SPOT_DEFAULTS } from '../../rules/index.js';
import {
  addComment,
  addSpot,
  feedEntryOf,
  northOf,
  postCheck,
  postComment,
  readSpot,
  signInMany,
} from '../testing/actions.js';
import { MODERATOR_EMAIL, newSpot } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

let server, author, stranger, khamovniki;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze();
  [author, stranger] = await signInMany(server, 2);
  const { districts } = (await server.guest.get('/districts')).body;
  khamovniki = districts.find(({ name }) => name === 'Хамовники');
});
afterAll(() => server.close());

const post = (driver, body) => driver.api.post('/spots').send(body);
const patch = (spot, changes) => author.api.patch(`/spots/${spot.id}`).send(changes);

describe('adding', () => {
  test('a new spot is the same in the answer, by id and in the feed', async () => {
    const place = { lat: 55.7299, lon: 37.5734 };
    const spot = await addSpot(author, { ...place, address: '  Усачёва улица, 3 ', kind: 'park' });
    expect(spot).toEqual({
      ...SPOT_DEFAULTS,
      ...place,
      id: expect.any(String),
      authorId: author.id,
      authorName: expect.any(String),
      address: 'Усачёва улица, 3',
      districtId: khamovniki.id,
      kind: 'park',
      createdAt: server.clock.iso(),
      updatedAt: expect.any(String),
    });
    expect(await readSpot(server.guest, spot)).toEqual(spot);
    expect(await feedEntryOf(server.guest, spot)).toEqual(spot);
  });

  test('a past date is kept and a future one becomes now', async () => {
    const past = server.clock.iso(-10 * DAY_MS);
    expect((await addSpot(author, { createdAt: past })).createdAt).toBe(past);
    expect((await addSpot(author, { createdAt: server.clock.iso(DAY_MS) })).createdAt).toBe(
      server.clock.iso(),
    );
  });

  test('markup, SQL and escapes stay text', async () => {
    const text = `<b>"x"</b> '); DROP TABLE spots; -- \\u0000 {a,b} $1 \\ NULL 🚗`;
    const spot = await addSpot(author, { address: text, description: text });
    expect(await feedEntryOf(server.guest, spot)).toMatchObject({
      address: text,
      description: text,
    });
  });

  test.each([
    [55.0999, 37.5],
    [56.1001, 37.5],
    [55.7, 36.7999],
    [55.7, 38.0001],
  ])('%d, %d is outside Moscow', async (lat, lon) => {
    const { body } = await post(author, newSpot({ lat, lon })).expect(422);
    expect(body.error.code).toBe('outside_moscow');
  });

  test('a corner of the box is inside it, in no district', async () => {
    expect((await addSpot(author, { lat: 56.1, lon: 38 })).districtId).toBeNull();
  });

  test.each([
    ['address', '   '],
    ['address', 'а'.repeat(201)],
    ['description', 'a\0b'],
    ['kind', 'roof'],
    ['lat', '55.7'],
    ['id', '7'],
    ['createdAt', 'yesterday'],
  ])('a bad %s is refused by name', async (field, value) => {
    const { body } = await post(author, newSpot({ [field]: value })).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid', field });
  });

  test('fields that are not the driver’s to set are ignored', async () => {
    const spot = await addSpot(author, { authorId: stranger.id, confirmFree: 9, status: 'hidden' });
    expect(spot).toMatchObject({ authorId: author.id, confirmFree: 0, status: 'active' });
  });
});

describe('"Same place?"', () => {
  test('29 m asks and 31 m does not', async () => {
    const first = await addSpot(author, { lat: 55.9, lon: 37.9 });
    const { body } = await post(stranger, newSpot(northOf(first, 29))).expect(409);
    expect(body.error).toMatchObject({ code: 'duplicate_nearby', spots: [first] });
    await post(stranger, newSpot(northOf(first, 31))).expect(201);
  });

  test('the driver may continue, and later ones are shown the nearest first', async () => {
    const first = await addSpot(author, { lat: 55.91, lon: 37.9 });
    const second = await addSpot(stranger, { ...northOf(first, 20), allowDuplicate: true });
    const { body } = await post(author, newSpot(northOf(first, 15))).expect(409);
    expect(body.error.spots.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  test('a deleted spot is no duplicate', async () => {
    const first = await addSpot(author, { lat: 55.92, lon: 37.9 });
    await author.api.delete(`/spots/${first.id}`).expect(204);
    await post(stranger, newSpot(northOf(first, 0))).expect(201);
  });
});

describe('replays', () => {
  test('change nothing, also after an edit or a deletion', async () => {
    const body = newSpot();
    const { body: spot } = await post(author, body).expect(201);
    await post(author, body).expect(200, spot);
    const { body: edited } = await patch(spot, { address: 'Новый адрес' }).expect(200);
    await post(author, body).expect(200, edited);
    await author.api.delete(`/spots/${spot.id}`).expect(204);
    await post(author, body).expect(200, await feedEntryOf(server.guest, spot));
    await server.guest.get(`/spots/${spot.id}`).expect(404);
  });

  test('see an id in capitals as the same id', async () => {
    const spot = await addSpot(author);
    await post(author, newSpot({ id: spot.id.toUpperCase() })).expect(200, spot);
  });

  test('by another account are refused', async () => {
    const { id } = await addSpot(author);
    expect((await post(stranger, newSpot({ id })).expect(409)).body.error.code).toBe('id_taken');
  });
});

describe('editing', () => {
  test('changes only what was sent', async () => {
    const spot = await addSpot(author, { description: 'За шлагбаумом' });
    const { body } = await patch(spot, { kind: 'metro' }).expect(200);
    expect(body).toEqual({ ...spot, kind: 'metro', updatedAt: expect.any(String) });
    expect(body.updatedAt > spot.updatedAt).toBe(true);
    await patch(spot, { kind: 'metro', lat: spot.lat }).expect(200, body);
  });

  test('a move reruns the box, duplicate and district rules', async () => {
    const other = await addSpot(stranger, { lat: 55.731, lon: 37.575 });
    const spot = await addSpot(author, { lat: 56.09, lon: 37.99 });
    await patch(spot, { lat: 59.9 }).expect(422);
    await patch(spot, northOf(spot, 5)).expect(200);
    await patch(spot, northOf(other, 10)).expect(409);
    const moved = await patch(spot, { ...northOf(other, 10), allowDuplicate: true }).expect(200);
    expect(moved.body.districtId).toBe(khamovniki.id);
    await patch(spot, { ...northOf(other, 10), address: 'Рядом' }).expect(200);
  });

  test('is the author’s alone', async () => {
    const spot = await addSpot(author);
    for (const { api } of [stranger, await server.signIn(MODERATOR_EMAIL)]) {
      await api.patch(`/spots/${spot.id}`).send({ address: 'Чужой' }).expect(403);
      await api.delete(`/spots/${spot.id}`).expect(403);
    }
    await patch({ id: randomUUID() }, { address: 'Нет' }).expect(404);
    expect(await readSpot(server.guest, spot)).toEqual(spot);
  });
});

test('deleting leaves only a tombstone, and can be repeated', async () => {
  const spot = await addSpot(author);
  await addComment(stranger, spot);
  await stranger.api.put(`/favorites/${spot.id}`).expect(204);
  await author.api.delete(`/spots/${spot.id}`).expect(204);
  const tombstone = await feedEntryOf(server.guest, spot);
  expect(tombstone).toEqual({ id: spot.id, status: 'deleted', updatedAt: expect.any(String) });

  await author.api.delete(`/spots/${spot.id}`).expect(204);
  await author.api.get(`/spots/${spot.id}`).expect(404);
  await patch(spot, { address: 'Снова' }).expect(404);
  await postCheck(stranger, spot).expect(404);
  await postComment(stranger, spot).expect(404);
  await stranger.api.get('/favorites').expect(200, { favorites: [] });
  expect((await stranger.api.get('/me/activity')).body.comments).toEqual([]);
  expect(await feedEntryOf(server.guest, spot)).toEqual(tombstone);
});
