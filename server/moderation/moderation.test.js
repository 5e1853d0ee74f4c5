import { randomUUID } from 'node:crypto';
import {
  addComment,
  addPhoto,
  addSpot,
  decide,
  feedEntryOf,
  northOf,
  postCheck,
  postComment,
  postReport,
  queuedFor,
  readSpot,
  signInMany,
  syncFrom,
} from '../testing/actions.js';
import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

let server, moderator, owner, author, stranger, reporters;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.signIn(MODERATOR_EMAIL);
  [owner, author, stranger, ...reporters] = await signInMany(server, 6);
});
afterAll(() => server.close());

async function reportBy(drivers, type, target) {
  const reports = [];
  for (const driver of drivers) {
    reports.push((await postReport(driver, type, target).expect(201)).body);
  }
  return reports;
}

const TYPES = [
  ['spot', 'spots', () => addSpot(author)],
  ['comment', 'comments', async () => addComment(author, await addSpot(owner))],
  ['photo', 'photos', async () => addPhoto(author, await addSpot(owner))],
];

describe.each(TYPES)('a reported %s', (type, plural, make) => {
  let target, spot;
  beforeEach(async () => {
    target = await make();
    spot = { id: target.spotId ?? target.id };
  });

  const holdsTarget = (shown) =>
    type === 'spot' ? 'address' in shown : shown[plural].some(({ id }) => id === target.id);
  const isPublic = async () => holdsTarget(await feedEntryOf(server.guest, spot));
  const isSeenBy = async (api) => holdsTarget((await api.get(`/spots/${spot.id}`)).body);

  test('is hidden by the third reporter, from all but its author and moderators', async () => {
    await reportBy(reporters.slice(0, 2), type, target);
    expect(await isPublic()).toBe(true);
    const { syncedAt } = await syncFrom(server.guest);
    await reportBy(reporters.slice(2), type, target);

    expect((await syncFrom(author.api, syncedAt)).spots.map(holdsTarget)).toEqual([false]);
    const viewers = [server.guest, stranger.api, owner.api, author.api, moderator.api];
    expect(await Promise.all(viewers.map(isSeenBy))).toEqual([false, false, false, true, true]);
    const hidden = expect.objectContaining({ id: target.id, status: 'hidden' });
    expect((await author.api.get('/me/activity')).body.hidden[plural]).toContainEqual(hidden);
    const open = { state: 'open', spotId: spot.id, target: hidden };
    expect(await queuedFor(moderator, target)).toMatchObject([open, open, open]);
  });

  test('counts one driver’s three reports once', async () => {
    const [first] = await reportBy([stranger], type, target);
    await postReport(stranger, type, target, { reason: 'other' }).expect(200, first);
    await postReport(stranger, type, target, { id: first.id }).expect(200, first);
    await postReport(owner, type, target, { id: first.id }).expect(409);
    expect(await isPublic()).toBe(true);
    expect(await queuedFor(moderator, target)).toHaveLength(1);
  });

  test.each(['dismiss', 'restore'])('%s lifts an automatic hide for good', async (decision) => {
    const [report] = await reportBy(reporters, type, target);
    await decide(moderator, report, decision);
    for (const reporter of reporters) await postReport(reporter, type, target).expect(200);
    await reportBy([stranger], type, target);
    expect(await isPublic()).toBe(true);
    const settled = { state: 'dismissed', handledBy: moderator.id };
    expect(await queuedFor(moderator, target, 'dismissed')).toMatchObject([
      settled,
      settled,
      settled,
    ]);
    expect(await queuedFor(moderator, target)).toHaveLength(1);
  });

  test('hidden by a moderator stays listed and hidden until it is restored', async () => {
    const [report] = await reportBy(reporters.slice(0, 2), type, target);
    await decide(moderator, report, 'hide');
    await decide(moderator, report, 'hide');
    expect(await queuedFor(moderator, target)).toEqual([]);
    expect(await queuedFor(moderator, target, 'actioned')).toHaveLength(2);
    await reportBy([stranger], type, target);
    await decide(moderator, report, 'dismiss');
    expect(await isPublic()).toBe(false);
    expect(await queuedFor(moderator, target, 'hidden')).toHaveLength(3);

    await decide(moderator, report, 'restore');
    expect(await isPublic()).toBe(true);
    expect(await queuedFor(moderator, target, 'hidden')).toEqual([]);
  });

  test('deleted by its author leaves the queue, and no decision brings it back', async () => {
    const [report] = await reportBy(reporters, type, target);
    await author.api.delete(`/${plural}/${target.id}`).expect(204);
    expect(await queuedFor(moderator, target)).toEqual([]);
    await postReport(stranger, type, target).expect(404);
    await decide(moderator, report, 'hide');
    await decide(moderator, report, 'restore');
    expect(await isSeenBy(moderator.api)).toBe(false);
  });

  test('shows again when a deleted account’s report no longer counts', async () => {
    const leaver = await server.signIn();
    await reportBy([leaver, ...reporters.slice(1)], type, target);
    await leaver.api.delete('/me').expect(204);
    expect(await queuedFor(moderator, target)).toHaveLength(2);
    expect(await isPublic()).toBe(true);
  });

  test('stays as a moderator left it when the reporter’s account goes', async () => {
    const leaver = await server.signIn();
    const { body } = await postReport(leaver, type, target, { text: 'Личное' }).expect(201);
    await decide(moderator, body, 'hide');
    await leaver.api.delete('/me').expect(204);
    expect(await isPublic()).toBe(false);
    expect(await queuedFor(moderator, target, 'hidden')).toMatchObject([{ text: '' }]);
  });
});

test('a hidden spot takes nothing from others and gives nothing away', async () => {
  const spot = await addSpot(author, { lat: 55.95, lon: 37.9 });
  const checkId = randomUUID();
  await postCheck(stranger, spot, { id: checkId }).expect(201);
  await stranger.api.put(`/favorites/${spot.id}`).expect(204);
  const [own, others] = [await addComment(stranger, spot), await addComment(owner, spot)];
  const [report] = await reportBy(reporters, 'spot', spot);
  await author.api.patch(`/spots/${spot.id}`).send({ address: 'Поправка' }).expect(200);

  const tombstone = await feedEntryOf(server.guest, spot);
  expect(tombstone).toEqual({ id: spot.id, status: 'hidden', updatedAt: expect.any(String) });
  const replay = await postCheck(stranger, spot, { id: checkId }).expect(200);
  expect(replay.body.spot).toEqual(tombstone);
  await postCheck(owner, spot).expect(404);
  await postComment(stranger, spot).expect(404);
  await stranger.api.get(`/spots/${spot.id}/comments`).expect(404);
  await stranger.api.delete(`/comments/${others.id}`).expect(404);
  await stranger.api.delete(`/comments/${own.id}`).expect(204);
  await stranger.api.get('/favorites').expect(200, { favorites: [] });
  await addSpot(stranger, northOf(spot, 5));

  await decide(moderator, report, 'restore');
  expect((await stranger.api.get('/favorites')).body.favorites).toHaveLength(1);
});

test('a hidden comment is out of lists, counts and answers, and an edit does not show it', async () => {
  const spot = await addSpot(owner);
  const comment = await addComment(author, spot);
  await reportBy(reporters, 'comment', comment);
  await author.api.patch(`/comments/${comment.id}`).send({ text: 'Поправка' }).expect(200);

  const path = `/spots/${spot.id}/comments`;
  await owner.api.get(path).expect(200, { comments: [], hasMore: false });
  expect((await author.api.get(path)).body.comments).toMatchObject([{ status: 'hidden' }]);
  const none = { comments: [], commentCount: 0 };
  expect(await readSpot(owner.api, spot)).toMatchObject(none);
  expect((await postCheck(author, spot)).body.spot).toMatchObject(none);
});

test('a report needs a target of the named type, and a decision needs a report', async () => {
  await postReport(stranger, 'comment', await addSpot(owner)).expect(404);
  await moderator.api.post(`/moderation/reports/${randomUUID()}/hide`).expect(404);
  await moderator.api.get('/moderation/reports?state=all').expect(400);
});

test('the queue pages through reports of one moment', async () => {
  const spot = await addSpot(owner);
  await server.db.query(
    `WITH made AS (
       INSERT INTO comments (id, spot_id, author_id, text, created_at)
       SELECT gen_random_uuid(), $1, $2, 'Спам', $3 FROM generate_series(1, 250) RETURNING id
     ) INSERT INTO reports (id, reporter_id, target_type, target_id, spot_id, reason, text, created_at)
       SELECT id, $2, 'comment', id, $1, 'spam', '', $3 FROM made`,
    [spot.id, owner.id, new Date(server.clock.now())],
  );
  const readPage = async (before) =>
    (await moderator.api.get('/moderation/reports').query({ before }).expect(200)).body;
  const first = await readPage();
  const second = await readPage(first.reports.at(-1).id);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  const listed = [...first.reports, ...second.reports].filter(({ spotId }) => spotId === spot.id);
  expect([listed.length, new Set(listed.map(({ id }) => id)).size]).toEqual([250, 250]);
});

test('a page after a withdrawn report is refused, not taken for the end of the queue', async () => {
  const leaving = await server.signIn();
  const [report] = await reportBy([leaving], 'spot', await addSpot(owner));
  await leaving.api.delete('/me').expect(204);
  const { body } = await moderator.api.get('/moderation/reports').query({ before: report.id });
  expect(body.error).toMatchObject({ code: 'invalid', field: 'before' });
});

test('a reporter never learns which moderator decided', async () => {
  const spot = await addSpot(owner);
  const [report] = await reportBy([stranger], 'spot', spot);
  await decide(moderator, report, 'dismiss');
  for (const id of [report.id, randomUUID()]) {
    const { body } = await postReport(stranger, 'spot', spot, { id }).expect(200);
    expect(body).toMatchObject({ id: report.id, handledBy: null });
  }
});
