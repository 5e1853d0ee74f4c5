import {
  addComment,
  addPhoto,
  addSpot,
  decide,
  postReport,
  queuedFor,
  signInMany,
} from '../testing/actions.js';
import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { withTag } from '../testing/vandalism.js';

const COLLEAGUE = 'colleague@example.org';

let server, moderator, colleague, author, reporters, spot;
beforeAll(async () => {
  server = await startTestServer({ MODERATOR_EMAILS: `${MODERATOR_EMAIL},${COLLEAGUE}` });
  [moderator, colleague] = [await server.signIn(MODERATOR_EMAIL), await server.signIn(COLLEAGUE)];
});
afterAll(() => server.close());
beforeEach(async () => {
  [author, ...reporters] = await signInMany(server, 4);
  spot = await addSpot(author, { description: 'Как было' });
});

const onSpot = ({ api }, action) =>
  api.post(`/moderation/${action}`).send({ targetType: 'spot', targetId: spot.id });
const report = async (driver, type = 'spot', target = spot) =>
  (await postReport(driver, type, target).expect(201)).body;
const isPublic = async () => (await server.guest.get(`/spots/${spot.id}`)).ok;
const readCase = async () => [
  await isPublic(),
  await server.db.query('SELECT * FROM reports WHERE spot_id = $1 ORDER BY id', [spot.id]),
];

test.each([
  ['hide', 1],
  ['dismiss', 3],
  ['restore', 3],
])('%s, even sent twice, is undone in one step', async (action, reportCount) => {
  const reports = [];
  for (const driver of reporters.slice(0, reportCount)) reports.push(await report(driver));
  if (action === 'restore') await decide(colleague, reports[0], 'hide');
  const before = await readCase();
  await decide(moderator, reports[0], action);
  await decide(moderator, reports[0], action);
  expect(await isPublic()).toBe(!before[0]);
  await onSpot(moderator, 'undo').expect(204);
  await onSpot(moderator, 'undo').expect(204);
  expect(await readCase()).toEqual(before);
});

test('an item that nobody reported is hidden, listed, and undone without a trace', async () => {
  await onSpot(moderator, 'hide').expect(204);
  await onSpot(moderator, 'hide').expect(204);
  expect(await isPublic()).toBe(false);
  expect(await queuedFor(moderator, spot, 'hidden')).toMatchObject([
    { state: 'actioned', reporterId: moderator.id },
  ]);
  await onSpot(moderator, 'undo').expect(204);
  expect(await readCase()).toEqual([true, []]);
});

test('undo leaves a colleague’s later decision alone', async () => {
  const first = await report(reporters[0]);
  await decide(moderator, first, 'hide');
  await decide(colleague, first, 'hide');
  const { body } = await onSpot(moderator, 'undo').expect(403);
  expect([body.error.problem, await isPublic()]).toEqual(['decidedSince', false]);
});

test('undo keeps a later report, and does not reopen a deleted account’s', async () => {
  await decide(moderator, await report(reporters[0]), 'dismiss');
  await reporters[0].api.delete('/me').expect(204);
  const later = await report(reporters[1]);
  await onSpot(moderator, 'undo').expect(204);
  expect(await queuedFor(moderator, spot)).toMatchObject([{ id: later.id }]);
});

describe('what was reported', () => {
  let comment;
  beforeEach(async () => {
    comment = await addComment(author, spot, { text: 'Как было' });
    await report(reporters[0]);
    await report(reporters[0], 'comment', comment);
    await author.api.patch(`/spots/${spot.id}`).send({ description: 'Как стало' }).expect(200);
    await author.api.patch(`/comments/${comment.id}`).send({ text: 'Как стало' }).expect(200);
  });

  test('is shown beside what it is now', async () => {
    const both = (field) => [
      { reported: { [field]: 'Как было' }, target: { [field]: 'Как стало' } },
    ];
    expect(await queuedFor(moderator, spot)).toMatchObject(both('description'));
    expect(await queuedFor(moderator, comment)).toMatchObject(both('text'));
  });

  test.each([
    ['account', () => '/me'],
    ['spot', () => `/spots/${spot.id}`],
  ])('is erased with the %s', async (_, path) => {
    await author.api.delete(path()).expect(204);
    expect((await readCase())[1].map(({ reported }) => reported)).toEqual([null, null]);
  });
});

test('a reported photo names its author', async () => {
  await author.api.patch('/me').send({ displayName: 'Фотограф' }).expect(200);
  const photo = await addPhoto(author, spot);
  await report(reporters[0], 'photo', photo);
  expect(await queuedFor(moderator, photo)).toMatchObject([{ target: { authorName: 'Фотограф' } }]);
});

test('reporters cannot hide a restored spot again through new accounts, but others can', async () => {
  const reports = [];
  for (const driver of reporters) reports.push(await report(driver));
  await decide(moderator, reports[0], 'restore');
  for (const { email } of reporters) await report(await server.signIn(withTag(email)));
  expect(await isPublic()).toBe(true);
  for (const driver of await signInMany(server, 3)) await report(driver);
  expect(await isPublic()).toBe(false);
});
