import {
  addSpot,
  atOnce,
  feedEntryOf,
  postCheck,
  postReport,
  signInMany,
  statusesOf,
} from '../testing/actions.js';
import { startServerPair } from '../testing/serverPair.js';
import { DISPUTE, setBan, visibleSpots, withTag } from '../testing/vandalism.js';

const EMAILS = ['first@example.org', 'second@example.org'];

let servers, db, via, close, moderators, author;
beforeAll(async () => {
  const settings = { MODERATOR_EMAILS: EMAILS.join(), DAILY_DISPUTES: '5' };
  ({ servers, db, via, close } = await startServerPair(settings));
  moderators = await Promise.all(EMAILS.map((email, index) => servers[index].signIn(email)));
  author = await servers[0].signIn();
});
afterAll(() => close());

const addSpots = (count) => atOnce(count, () => addSpot(author));

test('two moderators on two processes never leave a case half decided', async () => {
  const reporters = await signInMany(servers[0], 3);
  for (const [round, spot] of (await addSpots(12)).entries()) {
    const [{ body: report }] = await Promise.all(
      reporters.map((driver, index) => postReport(via(driver, index), 'spot', spot).expect(201)),
    );
    const [hider, restorer] = round % 2 ? moderators : moderators.toReversed();
    await Promise.all([
      hider.api.post(`/moderation/reports/${report.id}/hide`).expect(204),
      restorer.api.post(`/moderation/reports/${report.id}/restore`).expect(204),
      round % 3 === 0 &&
        hider.api.post('/moderation/undo').send({ targetType: 'spot', targetId: spot.id }),
    ]);
    const sql = 'SELECT DISTINCT state, handled_by FROM reports WHERE spot_id = $1';
    const rows = await db.query(sql, [spot.id]);
    expect([
      ['hidden', [{ state: 'actioned', handled_by: hider.id }]],
      ['active', [{ state: 'dismissed', handled_by: restorer.id }]],
    ]).toContainEqual([(await feedEntryOf(servers[0].guest, spot)).status, rows]);
  }
});

test('a mailbox’s limit holds across processes and accounts', async () => {
  const first = await servers[0].signIn();
  const accounts = [first, await servers[1].signIn(withTag(first.email))];
  const answers = await Promise.all(
    (await addSpots(12)).map((spot, index) => postCheck(accounts[index % 2], spot, DISPUTE)),
  );
  expect(statusesOf(answers)).toEqual([...Array(5).fill(201), ...Array(7).fill(429)]);
});

test('no write or new account slips past a ban that runs beside it', async () => {
  const spots = await addSpots(20);
  const before = await visibleSpots(servers[0].guest);
  for (let round = 0; round < 3; round++) {
    const vandal = await servers[0].signIn();
    const writing = spots.map(async (spot, index) => postCheck(via(vandal, index), spot));
    await Promise.race(writing);
    const [twin] = await Promise.all([
      servers[0].signIn(withTag(vandal.email)),
      setBan(moderators[1], vandal, 'ban'),
    ]);
    for (const { status } of await Promise.all(writing)) expect([201, 403]).toContain(status);
    await postCheck(twin, spots[0]).expect(403);
  }
  expect(await visibleSpots(servers[1].guest)).toEqual(before);
});

test('a ban and an unban at once leave the feed as the one that came last', async () => {
  const vandal = await servers[0].signIn();
  const spots = await atOnce(60, () => addSpot(vandal));
  for (let round = 0; round < 4; round++) {
    await Promise.all([
      setBan(moderators[round % 2], vandal, 'ban'),
      setBan(moderators[1 - (round % 2)], vandal, 'unban'),
    ]);
    const { body } = await moderators[0].api.get(`/moderation/drivers/${vandal.id}`);
    const shown = await visibleSpots(servers[0].guest);
    expect(spots.filter(({ id }) => shown[id])).toHaveLength(body.isBanned ? 0 : spots.length);
  }
});
