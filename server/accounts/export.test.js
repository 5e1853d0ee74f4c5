import { randomUUID } from 'node:crypto';
import {
  addComment,
  addPhoto,
  addSpot,
  postCheck,
  postReport,
  signInMany,
} from '../testing/actions.js';
import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { EXPORTED } from './export.js';

// Their keys are digests of an address or a network, and they last an hour at most.
const NOT_EXPORTED = ['sign_in_codes.email_digest'];

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const exportOf = async ({ api }) => (await api.get('/me/export').expect(200)).body;

test('no column that names an account is left out', async () => {
  const naming = await server.db.query(
    `SELECT attrelid::regclass || '.' || attname AS name
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'profiles'
       AND (attname ~ '^(account|user|author|driver|moderator|carrier|mailbox|email)(_id|_digest)?$|_by$'
         OR EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND attnum = ANY (conkey)
           AND confrelid IN ('profiles'::regclass, 'mailboxes'::regclass)))`,
  );
  const exported = Object.values(EXPORTED).flatMap(({ table, columns = [] }) =>
    columns.map((column) => `${table}.${column}`),
  );
  expect(naming.map(({ name }) => name).sort()).toEqual([...exported, ...NOT_EXPORTED].sort());
});

test("holds the caller's records, hidden ones too, and nothing private of others", async () => {
  const [driver, other, ...reporters] = await signInMany(server, 4);
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const own = await addSpot(driver, { description: 'За аптекой' });
  const theirs = await addSpot(other);
  const comment = await addComment(driver, theirs, { text: 'Моё слово' });
  const rude = await addComment(other, own, { text: 'Чужое слово' });
  const photo = await addPhoto(driver, theirs);
  await postCheck(driver, theirs).expect(201);
  await postCheck(other, own).expect(201);
  await driver.api.put(`/spots/${theirs.id}/rating`).send({ stars: 4 }).expect(200);
  await driver.api.put(`/favorites/${theirs.id}`).send({ name: 'Работа' }).expect(204);
  await other.api.put(`/favorites/${own.id}`).send({ name: 'Чужое имя' }).expect(204);
  const report = (await postReport(driver, 'comment', rude, { text: 'Моя жалоба' })).body;
  await moderator.api.post(`/moderation/reports/${report.id}/hide`).expect(204);
  for (const reporter of [other, ...reporters]) {
    await postReport(reporter, 'spot', own, { text: 'Чужая жалоба' }).expect(201);
  }
  const { token } = (await driver.api.put('/me/password').send({ password: 'long enough' })).body;
  driver.api.set('Authorization', `Bearer ${token}`);

  const exported = await exportOf(driver);

  expect(exported).toMatchObject({
    profile: { id: driver.id, email: driver.email, hasPassword: true, isBanned: false },
    spots: [{ id: own.id, description: 'За аптекой', status: 'hidden', createdAt: own.createdAt }],
    checks: [{ spotId: theirs.id, verdict: 'free', lat: theirs.lat }],
    ratings: [{ spotId: theirs.id, stars: 4 }],
    comments: [{ id: comment.id, text: 'Моё слово' }],
    photos: [photo],
    favorites: [{ spotId: theirs.id, name: 'Работа' }],
    reports: [{ id: report.id, text: 'Моя жалоба', state: 'actioned' }],
    mailboxes: [{ digest: expect.any(String) }],
  });
  const others = [other, moderator, ...reporters].flatMap(({ id, email }) => [id, email]);
  const leaks = (text, secrets) => secrets.filter((secret) => text.includes(secret));
  expect(leaks(JSON.stringify(exported), [...others, 'Чуж', '$2'])).toEqual([]);

  const moderators = await exportOf(moderator);
  expect(moderators.reportsSettled).toMatchObject([{ id: report.id }]);
  expect(leaks(JSON.stringify(moderators), [driver.id, other.id, 'жалоба', 'Чуж'])).toEqual([]);
});

test('a list of many pages comes whole, each row once', async () => {
  const driver = await server.signIn();
  const spot = await addSpot(driver);
  const ids = Array.from({ length: 600 }, () => randomUUID());
  await server.db.query(
    `INSERT INTO comments (id, spot_id, author_id, text, created_at)
     SELECT unnest($1::uuid[]), $2, $3, '', now()`,
    [ids, spot.id, driver.id],
  );
  await server.db.query(
    `INSERT INTO recent_writes SELECT $1, 'comments', now() FROM generate_series(1, 450)`,
    [driver.id],
  );
  const { comments, recentWrites } = await exportOf(driver);
  expect(comments.map(({ id }) => id)).toEqual(ids.sort());
  expect(recentWrites).toHaveLength(451);
});
