import pg from 'pg';
import {
  addSpot,
  feedEntryOf,
  postCheck,
  postReport,
  signInMany,
  statusesOf,
} from '../testing/actions.js';
import { clientFor } from '../testing/client.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { createTestStorage } from '../testing/storage.js';
import { DISPUTE, setBan, visibleSpots, withTag } from '../testing/vandalism.js';

const EMAILS = ['first@example.org', 'second@example.org'];

let storage, servers, db, moderators, author;
beforeAll(async () => {
  storage = await createTestStorage();
  const env = { ...storage.env, MODERATOR_EMAILS: EMAILS.join(), DAILY_DISPUTES: '5' };
  servers = await Promise.all(EMAILS.map(() => startServerProcess(env)));
  moderators = await Promise.all(EMAILS.map((email, index) => servers[index].signIn(email)));
  author = await servers[0].signIn();
  db = new pg.Client(storage.env.DATABASE_URL);
  await db.connect();
});
afterAll(async () => {
  await Promise.all([db.end(), ...servers.map((server) => server.stop())]);
  await storage.remove();
});

const addSpots = (count) => Promise.all(Array.from({ length: count }, () => addSpot(author)));
const through = (index, { token }) => ({ api: clientFor(servers[index % 2].url, token) });

test('two moderators on two processes never leave a case half decided', async () => {
  const reporters = await signInMany(servers[0], 3);
  for (const [round, spot] of (await addSpots(12)).entries()) {
    const [{ body: report }] = await Promise.all(
      reporters.map((driver, index) =>
        postReport(through(index, driver), 'spot', spot).expect(201),
      ),
    );
    const [hider, restorer] = round % 2 ? moderators : moderators.toReversed();
    await Promise.all([
      hider.api.post(`/moderation/reports/${report.id}/hide`).expect(204),
      restorer.api.post(`/moderation/reports/${report.id}/restore`).expect(204),
      round % 3 === 0 &&
        hider.api.post('/moderation/undo').send({ targetType: 'spot', targetId: spot.id }),
    ]);
    const sql = 'SELECT DISTINCT state, handled_by FROM reports WHERE spot_id = $1';
    const { rows } = await db.query(sql, [spot.id]);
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
    const writing = spots.map(async (spot, index) => postCheck(through(index, vandal), spot));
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
  const spots = await Promise.all(Array.from({ length: 60 }, () => addSpot(vandal)));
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
