import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { PHOTO_LIMITS } from '../../rules/index.js';
import { addSpot, postReport, signInMany, statusesOf } from '../testing/actions.js';
import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { ORPHAN_AGE_MS } from './fileStore.js';
import { sendPhoto, SMALL_JPEG, storedFiles } from './testing/photos.js';

let server, author, photographer, stranger, moderator, spot, filesBefore;

const filesOnDisk = () => storedFiles(server.services.config.dataDir);

beforeAll(async () => {
  server = await startTestServer();
  [author, photographer, stranger] = await signInMany(server, 3);
  moderator = await server.signIn(MODERATOR_EMAIL);
});
afterAll(() => server.close());
beforeEach(async () => {
  spot = await addSpot(author);
  filesBefore = await filesOnDisk();
});

const newFiles = async () => (await filesOnDisk()).filter((f) => !filesBefore.includes(f));
const readSpot = async () => (await server.guest.get(`/spots/${spot.id}`).expect(200)).body;
const addPhoto = async (options) =>
  (await sendPhoto(photographer, spot.id, options).expect(201)).body;

async function hide(targetType, id) {
  const { body: report } = await postReport(stranger, targetType, { id }).expect(201);
  await moderator.api.post(`/moderation/reports/${report.id}/hide`).expect(204);
}

/** The status of a photo's two files for a guest, a stranger, and those close to it. */
async function accessTo(photo) {
  const viewers = { guest: { api: server.guest }, stranger, author, photographer, moderator };
  const access = {};
  for (const [name, { api }] of Object.entries(viewers)) {
    access[name] = (await api.get(photo.url)).status;
    await api.get(photo.thumbnailUrl).expect(access[name]);
  }
  return access;
}

describe('adding a photo', () => {
  test("any driver's photo shows on the spot, and guests can fetch it", async () => {
    const photo = await addPhoto();
    expect(photo).toMatchObject({ status: 'ready', width: 64, height: 48 });
    expect(photo.storageKey).toEqual(expect.any(String));
    const { photos, updatedAt } = await readSpot();
    expect(photos).toEqual([photo]);
    expect(updatedAt > spot.updatedAt).toBe(true);
    await server.guest.get(photo.url).expect(200).expect('Content-Type', 'image/jpeg');
  });

  test('a replay changes nothing, even after the photo and its spot are deleted', async () => {
    const photo = await addPhoto();
    const before = await readSpot();
    await sendPhoto(photographer, spot.id, { id: photo.id.toUpperCase() }).expect(200, photo);
    expect(await readSpot()).toEqual(before);
    await photographer.api.delete(`/photos/${photo.id}`).expect(204);
    await sendPhoto(photographer, spot.id, { id: photo.id }).expect(200);
    expect((await readSpot()).photos).toEqual([]);
    await author.api.delete(`/spots/${spot.id}`).expect(204);
    await sendPhoto(photographer, spot.id, { id: photo.id }).expect(200);
    expect(await newFiles()).toEqual([]);
  });

  test('the same upload five times at once makes one photo and one pair of files', async () => {
    const id = randomUUID();
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => sendPhoto(photographer, spot.id, { id })),
    );
    expect(statusesOf(answers)).toEqual([200, 200, 200, 200, 201]);
    expect((await readSpot()).photos).toHaveLength(1);
    expect(await newFiles()).toHaveLength(2);
  });

  test("another driver's id is taken", async () => {
    const { id } = await addPhoto();
    const { body } = await sendPhoto(stranger, spot.id, { id }).expect(409);
    expect(body.error.code).toBe('id_taken');
  });

  test('a full spot refuses more, also in a race for its last place, but not its author', async () => {
    for (let count = 1; count < PHOTO_LIMITS.perSpot; count++) await addPhoto();
    const answers = await Promise.all(
      [photographer, stranger].map((one) => sendPhoto(one, spot.id)),
    );
    expect(statusesOf(answers)).toEqual([201, 400]);
    expect(answers.find(({ ok }) => !ok).body.error.problem).toBe('tooManyPhotos');
    expect(await newFiles()).toHaveLength(2 * PHOTO_LIMITS.perSpot);

    await sendPhoto(author, spot.id).expect(201);
    await server.db.query('UPDATE photos SET author_id = $1 WHERE spot_id = $2', [
      author.id,
      spot.id,
    ]);
    await sendPhoto(author, spot.id).expect(400);
  });

  test('5 MB passes and one byte more does not', async () => {
    const padded = (bytes) => Buffer.concat([SMALL_JPEG], bytes);
    await addPhoto({ file: padded(PHOTO_LIMITS.bytes) });
    const file = padded(PHOTO_LIMITS.bytes + 1);
    const { body } = await sendPhoto(photographer, spot.id, { file }).expect(413);
    expect(body.error.code).toBe('too_large');
  });

  test('a huge upload is refused before it is sent', async () => {
    const headers = {
      Authorization: `Bearer ${photographer.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 2 ** 30,
    };
    const request = http.request(`${server.url}/photos`, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  const post = () => photographer.api.post('/photos');
  const ids = () => ({ id: randomUUID(), spotId: spot.id });
  test.each([
    ['a guest', 401, () => sendPhoto({ api: server.guest }, spot.id)],
    ['an unknown spot', 404, () => sendPhoto(photographer, randomUUID())],
    ['a bad id', 400, () => sendPhoto(photographer, spot.id, { id: '../x' })],
    ['text', 400, () => sendPhoto(photographer, spot.id, { file: Buffer.from('text') })],
    ['JSON', 400, () => post().send(ids())],
    ['no file', 400, () => post().field(ids())],
    ['a misnamed file', 400, () => post().field(ids()).attach('photo', SMALL_JPEG, 'a.jpg')],
    ['two files', 400, () => sendPhoto(photographer, spot.id).attach('file', SMALL_JPEG, 'b.jpg')],
    ['no boundary', 400, () => post().type('multipart/form-data').send('x')],
    ['a cut body', 400, () => post().type('multipart/form-data; boundary=x').send('--x\r\n')],
  ])('%s gets %i and stores nothing', async (_, status, send) => {
    await send().expect(status);
    expect(await newFiles()).toEqual([]);
  });
});

describe('who sees a file', () => {
  const strangers = { guest: 404, stranger: 404 };

  test('a hidden photo reaches only its author and moderators', async () => {
    const photo = await addPhoto();
    await hide('photo', photo.id);
    const access = { ...strangers, author: 404, photographer: 200, moderator: 200 };
    expect(await accessTo(photo)).toEqual(access);
    await stranger.api.delete(`/photos/${photo.id}`).expect(404);
  });

  test('a hidden spot hides its photos, which can still be taken back', async () => {
    const photo = await addPhoto();
    await hide('spot', spot.id);
    const access = { ...strangers, author: 200, photographer: 200, moderator: 200 };
    expect(await accessTo(photo)).toEqual(access);
    await sendPhoto(stranger, spot.id).expect(404);
    await photographer.api.delete(`/photos/${photo.id}`).expect(204);
    expect(await newFiles()).toEqual([]);
  });

  test('no cached copy outlives a hide', async () => {
    const photo = await addPhoto();
    const { headers } = await server.guest.get(photo.url);
    expect(headers['cache-control']).toBe('private, no-cache');
    const revalidate = () =>
      server.guest.get(photo.url).set('If-Modified-Since', headers['last-modified']);
    await revalidate().expect(304);
    await hide('photo', photo.id);
    await revalidate().expect(404);
  });
});

describe('removing files', () => {
  test('only its author deletes a photo, and may repeat it', async () => {
    const photo = await addPhoto();
    for (const { api } of [author, moderator]) await api.delete(`/photos/${photo.id}`).expect(403);
    await photographer.api.delete(`/photos/${photo.id}`).expect(204);
    await photographer.api.delete(`/photos/${photo.id}`).expect(204);
    expect(new Set(Object.values(await accessTo(photo)))).toEqual(new Set([404]));
    expect(await newFiles()).toEqual([]);
  });

  test('deleting a spot removes its files, even those arriving at that moment', async () => {
    await addPhoto();
    await Promise.all([
      sendPhoto(photographer, spot.id),
      sendPhoto(stranger, spot.id),
      author.api.delete(`/spots/${spot.id}`).expect(204),
    ]);
    expect(await newFiles()).toEqual([]);
  });

  test('the sweep removes what a crash left, and spares files in use or just written', async () => {
    const { files, eraseBySpot } = server.services.media;
    const kept = await addPhoto();
    await stranger.api.put('/me/avatar').attach('file', SMALL_JPEG, 'me.jpg').expect(200);
    const inUse = await newFiles();

    // One process died before it committed a photo, and another before it removed one.
    await files.save({ full: SMALL_JPEG, thumbnail: SMALL_JPEG });
    const other = await addSpot(author);
    await sendPhoto(author, other.id).expect(201);
    await server.db.transaction((tx) => eraseBySpot(tx, other.id));
    server.clock.advance(ORPHAN_AGE_MS + 1000);
    const beingAdded = await files.save({ full: SMALL_JPEG });

    await files.sweep();
    expect((await newFiles()).sort()).toEqual([...inUse, `${beingAdded}.jpg`].sort());
    await server.guest.get(kept.url).expect(200);
  });

  test('an avatar is served only while a profile uses it', async () => {
    const put = photographer.api.put('/me/avatar').attach('file', SMALL_JPEG, 'me.jpg');
    const { avatarUrl } = (await put.expect(200)).body;
    await server.guest.get(avatarUrl).expect(200).expect('Content-Type', 'image/jpeg');
    await photographer.api.delete('/me/avatar').expect(200);
    await server.guest.get(avatarUrl).expect(404);
    expect(await newFiles()).toEqual([]);
  });
});
