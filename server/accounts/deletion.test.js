import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { storedFiles } from '../media/testing/photos.js';
import {
  addComment,
  addPhoto,
  addSpot,
  postCheck,
  postReport,
  readSpot,
  syncFrom,
} from '../testing/actions.js';
import { clientFor, findCode, MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { sendAvatar } from './testing/avatars.js';
import { readTables } from './testing/readTables.js';

const PASSWORD = 'no barrier today';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const images = () => storedFiles(server.services.config.dataDir);
const report = (driver, type, target, text) =>
  postReport(driver, type, target, { text }).expect(201);

/** A driver who has done everything that a driver can, on a spot of their own and on another's. */
async function busyDriver() {
  const mark = (what) => `${what} ${randomUUID().slice(0, 18)}`;
  const words = { name: mark('name'), comment: mark('comment'), report: mark('report') };
  const other = await server.signIn();
  const { id, email, api: firstApi } = await server.signIn();
  const { token } = (await firstApi.put('/me/password').send({ password: PASSWORD })).body;
  const driver = { id, email, api: clientFor(server.url, token) };
  const [own, foreign] = [await addSpot(driver), await addSpot(other)];
  const othersPhoto = await addPhoto(other, own);
  const othersComment = await addComment(other, own);
  const othersImages = await images();

  await server.guest
    .post('/auth/password')
    .send({ email, password: PASSWORD, deviceId: randomUUID() })
    .expect(200);
  await driver.api.patch('/me').send({ displayName: words.name }).expect(200);
  const { avatarUrl } = (await sendAvatar(driver).expect(200)).body;
  const photos = [];
  for (const spot of [own, foreign]) {
    await addComment(driver, spot, { text: words.comment });
    photos.push(await addPhoto(driver, spot));
  }
  await postCheck(driver, foreign).expect(201);
  await driver.api.put(`/spots/${foreign.id}/rating`).send({ stars: 4 }).expect(200);
  await driver.api.put(`/favorites/${foreign.id}`).expect(204);
  await report(driver, 'spot', foreign, words.report);
  return {
    driver,
    other,
    own,
    foreign,
    words,
    avatarUrl,
    photos,
    othersPhoto,
    othersComment,
    othersImages,
  };
}

test('a phone that had synced sees a former driver, and none of their comments or photos', async () => {
  const { driver, own, foreign, words, othersComment, othersPhoto } = await busyDriver();
  const { syncedAt } = await syncFrom(server.guest);
  expect((await readSpot(server.guest, own)).authorName).toBe(words.name);

  await driver.api.delete('/me').expect(204);

  const { spots } = await syncFrom(server.guest, syncedAt);
  expect(spots.find(({ id }) => id === own.id)).toMatchObject({
    status: 'active',
    authorName: null,
    commentCount: 1,
    comments: [{ id: othersComment.id }],
    photos: [{ id: othersPhoto.id }],
  });
  expect(spots.find(({ id }) => id === foreign.id)).toMatchObject({
    comments: [],
    commentCount: 0,
    photos: [],
    confirmFree: 1,
    ratingSum: 4,
    ratingCount: 1,
  });
});

test('no table and no file keeps the name, address, password, words or pictures', async () => {
  const { driver, other, foreign, words, avatarUrl, photos, othersImages } = await busyDriver();
  // A hidden comment, a settled report and a waiting code are the easy ones to miss.
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const hidden = await addComment(driver, foreign, { text: words.comment });
  const settled = [
    ['hide', await report(other, 'comment', hidden)],
    ['dismiss', await report(driver, 'comment', await addComment(other, foreign), words.report)],
  ];
  for (const [action, { body }] of settled) {
    await moderator.api.post(`/moderation/reports/${body.id}/${action}`).expect(204);
  }
  await server.guest.post('/auth/code').send({ email: driver.email }).expect(204);
  const [stored] = await server.db.query(
    'SELECT password_hash, avatar_key FROM profiles WHERE id = $1',
    [driver.id],
  );
  const traces = [
    driver.email,
    ...Object.values(words),
    ...Object.values(stored),
    ...photos.map(({ storageKey }) => storageKey),
  ];
  const findTraces = async () => {
    const tables = await readTables(server.db);
    return traces.filter((trace) => tables.includes(trace));
  };
  expect(await findTraces()).toEqual(traces);

  await driver.api.delete('/me').expect(204);

  expect(await findTraces()).toEqual([]);
  expect((await images()).sort()).toEqual(othersImages.sort());
  for (const url of [avatarUrl, ...photos.map((photo) => photo.url)]) {
    await moderator.api.get(url).expect(404);
  }
  const leftovers = await server.db.query(
    `SELECT 1 FROM favorites WHERE user_id = $1 UNION ALL SELECT 1 FROM known_devices WHERE account_id = $1
     UNION ALL SELECT 1 FROM reports WHERE reporter_id = $1 AND state = 'open'`,
    [driver.id],
  );
  expect(leftovers).toEqual([]);
});

test('tokens, the password and waiting codes die, and the address starts afresh', async () => {
  const { driver, own } = await busyDriver();
  const { email } = driver;
  const otherPhone = await server.signIn(email);
  await server.guest.post('/auth/code').send({ email }).expect(204);

  await driver.api.delete('/me').expect(204);

  await server.guest
    .post('/auth/verify')
    .send({ email, code: findCode(server.output, email) })
    .expect(401);
  await server.guest.post('/auth/password').send({ email, password: PASSWORD }).expect(401);
  const newcomer = await server.signIn(email);
  expect(newcomer.id).not.toBe(driver.id);
  expect((await newcomer.api.get('/me')).body).toMatchObject({
    hasDefaultName: true,
    hasPassword: false,
    avatarUrl: null,
    counts: { spots: 0, confirmations: 0, comments: 0 },
  });
  expect((await newcomer.api.get('/favorites')).body.favorites).toEqual([]);
  await newcomer.api.delete(`/spots/${own.id}`).expect(403);
  for (const { api } of [driver, otherPhone]) {
    const { body } = await api.post('/auth/refresh').expect(401);
    expect(body.error).toMatchObject({ code: 'unauthorized', accountDeleted: true });
  }
});

test('a deletion that fails midway changes nothing', async () => {
  const { driver } = await busyDriver();
  const { media } = server.services;
  const snapshot = async () => [
    (await driver.api.get('/me').expect(200)).body,
    (await syncFrom(server.guest)).spots,
    await images(),
  ];
  const before = await snapshot();
  const { eraseByAuthor } = media;
  jest.spyOn(media, 'eraseByAuthor').mockImplementationOnce(async (...args) => {
    await eraseByAuthor(...args);
    throw new Error('The connection was lost');
  });

  await driver.api.delete('/me').expect(500);

  expect(await snapshot()).toEqual(before);
  await driver.api.delete('/me').expect(204);
});
