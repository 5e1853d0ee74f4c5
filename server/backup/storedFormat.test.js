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

describe.each(readdirSync(FIXTURES))('data stored in %s', (name) => {
  let storage, server, api, feed, spot;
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

  test('has a feed in today’s shape, equal to a recount', async () => {
    expect(ANSWERS['GET /spots'].safeParse(feed).error).toBeUndefined();
    const counts = { confirmFree: 1, confirmPaid: 1, ratingSum: 4, commentCount: 1 };
    const active = feed.spots.filter(({ status }) => status === 'active');
    expect(feed.spots).toHaveLength(3);
    expect(active).toMatchObject([counts, { authorName: null }]);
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

// PostgreSQL cannot open the files of another major version, so changing it needs a way across.
test('the embedded database keeps its major version', async () => {
  const file = path.join(process.env.TEST_DATA_TEMPLATE, 'database/PG_VERSION');
  expect((await readFile(file, 'utf8')).trim()).toBe('19');
});
