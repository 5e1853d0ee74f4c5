import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { tileAt } from '../../rules/index.js';
import { readConfig } from '../config.js';
import { createLog } from '../log.js';
import { ANSWERS } from '../openapi/shapes.js';
import { serve } from '../serve.js';
import { addComment, postCheck, readSpot, syncFrom } from '../testing/actions.js';
import { clientFor } from '../testing/client.js';
import { PASSWORD } from '../testing/sampleCalls.js';
import { createTestStorage } from '../testing/storage.js';
import { restore } from './restore.js';

// One for each released format, made by scripts/writeStoredFixture.js and never changed.
const FIXTURES = fileURLToPath(new URL('./fixtures', import.meta.url));

let server, api, feed, spot;

/** Restores the fixture, and signs in its driver, for the tests of one `describe`. */
function openFixture(name) {
  let storage;
  beforeAll(async () => {
    storage = await createTestStorage();
    const config = readConfig({ PORT: '0', LOG_LEVEL: 'silent', ...storage.env });
    const { createdAt } = await restore(config, createLog(config), path.join(FIXTURES, name));
    server = await serve(config, { now: () => Date.parse(createdAt) });
    const credentials = { email: 'driver@example.org', password: PASSWORD };
    const { body } = await clientFor(server.url)
      .post('/auth/password')
      .send(credentials)
      .expect(200);
    api = clientFor(server.url, body.token);
    feed = await syncFrom(api);
    spot = feed.spots.find(({ authorName }) => authorName);
  });
  afterAll(async () => {
    await server.close();
    await storage.remove();
  });
}

describe.each(readdirSync(FIXTURES))('data stored in %s', (name) => {
  openFixture(name);

  test('has a feed in today’s shape, equal to a recount', async () => {
    expect(ANSWERS['GET /spots'].safeParse(feed).error).toBeUndefined();
    const counts = { confirmFree: 1, confirmPaid: 1, ratingSum: 4, commentCount: 1 };
    const active = feed.spots.filter(({ status }) => status === 'active');
    const { rows } = JSON.parse(await readFile(path.join(FIXTURES, name, 'backup.json')));
    expect(feed.spots).toHaveLength(rows.spots);
    const added = active.filter(({ source }) => !source);
    expect(added).toHaveLength(2);
    expect(spot).toMatchObject(counts);
    expect(added.find((one) => one !== spot).authorName).toBeNull();
    for (const entry of active) expect(await readSpot(clientFor(server.url), entry)).toEqual(entry);
  });

  test('keeps what is the driver’s own, and the images', async () => {
    expect((await api.get('/favorites')).body.favorites).toMatchObject([{ spotId: spot.id }]);
    expect((await api.get('/me/activity')).body.hidden.comments).toMatchObject([
      { text: 'Скрыто' },
    ]);
    const [{ url, thumbnailUrl }] = spot.photos;
    for (const image of [url, thumbnailUrl, (await api.get('/me')).body.avatarUrl]) {
      await api.get(image).expect(200).expect('Content-Type', 'image/jpeg');
    }
  });

  test('keeps its imported map', async () => {
    const { z, x, y } = tileAt(spot, 16);
    await api.get(`/tiles/${z}/${x}/${y}.png`).expect(200);
    const place = { address: 'Кленовая улица, 3', districtId: 'arbat' };
    await api.get('/reverse').query({ lat: spot.lat, lon: spot.lon }).expect(200, place);
  });

  test('knows each account’s mailbox', async () => {
    const { db, accounts } = server.services;
    const { id } = await accounts.mailboxes.open(db, 'driver+again@example.org');
    const sql = 'SELECT email FROM profiles WHERE mailbox_id = $1';
    expect(await db.query(sql, [id])).toEqual([{ email: 'driver@example.org' }]);
  });

  test('takes new writes under the old limits', async () => {
    await postCheck({ api }, spot).expect(429);
    await addComment({ api }, spot);
    expect((await syncFrom(api, feed.syncedAt)).spots).toMatchObject([{ commentCount: 2 }]);
  });
});

describe.each(readdirSync(FIXTURES).slice(1))('what %s holds beyond format 1', (name) => {
  openFixture(name);

  test('conditions and the name of a favourite', async () => {
    expect(spot.conditions).toEqual({
      freeTimes: [{ days: [6, 7], from: '20:00', to: '08:00' }],
      maxStayMinutes: 120,
      barrier: true,
      size: '5-10',
    });
    expect((await api.get('/favorites')).body.favorites).toMatchObject([{ name: 'Работа' }]);
  });

  test('a listed spot, with the dispute of its place', () => {
    expect(feed.spots.filter(({ source }) => source)).toMatchObject([
      { source: 'Список', authorId: null, checks: [{ reason: 'no_parking' }] },
    ]);
  });

  test('a ban, which hides a spot and holds for the whole mailbox', async () => {
    const { db, accounts } = server.services;
    const { id } = await accounts.mailboxes.open(db, 'vandal+again@example.org');
    const sql = 'SELECT is_banned FROM profiles WHERE mailbox_id = $1';
    expect(await db.query(sql, [id])).toEqual([{ is_banned: true }]);
    expect(feed.spots.filter(({ status }) => status === 'hidden')).toHaveLength(1);
  });
});

// PostgreSQL cannot open the files of another major version, so changing it needs a way across.
test('the embedded database keeps its major version', async () => {
  const file = path.join(process.env.TEST_DATA_TEMPLATE, 'database/PG_VERSION');
  expect((await readFile(file, 'utf8')).trim()).toBe('19');
});
