import { jest } from '@jest/globals';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../rules/index.js';
import { plainImage, storedFiles } from '../media/testing/photos.js';
import { addComment, addSpot, postCheck, syncFrom } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { sendAvatar } from './testing/avatars.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const readProfile = async ({ api }) => (await api.get('/me').expect(200)).body;
const rename = ({ api }, displayName) => api.patch('/me').send({ displayName });
const images = () => storedFiles(server.services.config.dataDir);

test('a new profile has a name that says nothing of the address', async () => {
  const driver = await server.signIn('someone.private@example.org');
  expect(await readProfile(driver)).toEqual({
    id: driver.id,
    displayName: expect.stringMatching(/^Водитель \d{4}$/),
    avatarUrl: null,
    role: 'driver',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    deletedAt: null,
    email: driver.email,
    hasPassword: false,
    hasDefaultName: true,
    counts: { spots: 0, confirmations: 0, comments: 0 },
  });
});

test('a name is trimmed, counted in code points and kept as typed', async () => {
  const driver = await server.signIn();
  for (const name of ['Ёж', '👩‍🔧 на «Ниве»', '🚗'.repeat(40), "<b>'; -- $1"]) {
    const { body } = await rename(driver, `  ${name} `).expect(200);
    expect(body).toMatchObject({ displayName: name, hasDefaultName: false });
  }
  await server.signIn(driver.email);
  expect((await readProfile(driver)).displayName).toBe("<b>'; -- $1");
});

test.each([
  [' я '],
  ['🚗'],
  ['x'.repeat(41)],
  ['a\0b'],
  ['two\nlines'],
  ['\u200B\u3164'],
  ['ab\u202E'],
  [null],
  [12],
])('the name %j is refused and changes nothing', async (name) => {
  const driver = await server.signIn();
  const before = await readProfile(driver);
  await rename(driver, name).expect(400);
  expect(await readProfile(driver)).toEqual(before);
});

test('only the name can be changed', async () => {
  const driver = await server.signIn();
  const { body } = await driver.api
    .patch('/me')
    .send({ displayName: 'Night owl', role: 'moderator', email: 'other@example.org' });
  expect(body).toMatchObject({ role: 'driver', email: driver.email });
});

test("a new name reaches other phones' copies of the driver's spots and comments", async () => {
  const [driver, other] = [await server.signIn(), await server.signIn()];
  const [own, foreign] = [await addSpot(driver), await addSpot(other)];
  await addComment(driver, foreign);
  const { syncedAt } = await syncFrom(server.guest);

  await rename(driver, 'Night owl').expect(200);

  const { spots } = await syncFrom(server.guest, syncedAt);
  expect(spots.find(({ id }) => id === own.id).authorName).toBe('Night owl');
  expect(spots.find(({ id }) => id === foreign.id).comments[0].authorName).toBe('Night owl');
  expect(JSON.stringify(spots)).not.toContain(driver.email);
});

test('the counts follow the lists that they open', async () => {
  const [driver, other] = [await server.signIn(), await server.signIn()];
  const [kept, dropped, foreign] = [
    await addSpot(driver),
    await addSpot(driver),
    await addSpot(other),
  ];
  await postCheck(driver, kept);
  await postCheck(driver, dropped);
  await postCheck(driver, foreign, { verdict: 'paid_or_forbidden' });
  await postCheck(other, kept);
  await addComment(driver, foreign);
  await addComment(driver, dropped);
  await addComment(other, kept);
  const regretted = await addComment(driver, kept);
  expect((await readProfile(driver)).counts).toEqual({ spots: 2, confirmations: 3, comments: 3 });

  await driver.api.delete(`/comments/${regretted.id}`).expect(204);
  await driver.api.delete(`/spots/${dropped.id}`).expect(204);

  expect((await readProfile(driver)).counts).toEqual({ spots: 1, confirmations: 2, comments: 1 });
  const { checks, comments } = (await driver.api.get('/me/activity')).body;
  expect([checks.length, comments.length]).toEqual([2, 1]);
});

test('an avatar is square and stripped; replacing or removing it leaves no file', async () => {
  const driver = await server.signIn();
  const before = await images();
  const tagged = await plainImage(900, 600)
    .withExif({ IFD0: { Artist: 'Me' } })
    .jpeg()
    .toBuffer();
  const first = (await sendAvatar(driver, tagged).expect(200)).body.avatarUrl;
  const { width, height, exif } = await sharp((await driver.api.get(first)).body).metadata();
  expect({ width, exif }).toEqual({ width: height, exif: undefined });

  await sendAvatar(driver).expect(200);
  await driver.api.get(first).expect(404);
  expect(await images()).toHaveLength(before.length + 1);

  expect((await driver.api.delete('/me/avatar').expect(200)).body.avatarUrl).toBeNull();
  await driver.api.delete('/me/avatar').expect(200);
  expect(await images()).toEqual(before);
});

test('a bad upload keeps the avatar', async () => {
  const driver = await server.signIn();
  const { avatarUrl } = (await sendAvatar(driver)).body;
  await sendAvatar(driver, Buffer.from('not a picture')).expect(400);
  await sendAvatar(driver, Buffer.alloc(PHOTO_LIMITS.bytes + 1)).expect(413);
  await driver.api.put('/me/avatar').send({ file: 'me.jpg' }).expect(400);
  expect((await readProfile(driver)).avatarUrl).toBe(avatarUrl);
  await driver.api.get(avatarUrl).expect(200);
});

test("a change replayed after a lost answer does not undo one from the driver's other phone", async () => {
  const driver = await server.signIn();
  const firstPhone = () => [
    rename(driver, 'Early bird').set('Idempotency-Key', 'first').expect(200),
    sendAvatar(driver).set('Idempotency-Key', 'second').expect(200),
  ];
  await Promise.all(firstPhone());
  await rename(driver, 'Night owl').expect(200);
  const { body: latest } = await sendAvatar(driver).expect(200);
  const before = await images();

  await Promise.all(firstPhone());

  expect(await readProfile(driver)).toEqual(latest);
  expect(await images()).toEqual(before);
});

test('an avatar stays when its commit succeeds but is never confirmed', async () => {
  const driver = await server.signIn();
  const { transaction } = server.db;
  jest.spyOn(server.db, 'transaction').mockImplementationOnce(async (work) => {
    await transaction(work);
    throw new Error('Connection terminated unexpectedly');
  });
  await sendAvatar(driver).set('Idempotency-Key', 'once').expect(500);
  const { body } = await sendAvatar(driver).set('Idempotency-Key', 'once').expect(200);
  await driver.api.get(body.avatarUrl).expect(200);
});
