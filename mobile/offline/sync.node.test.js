import { DAY_MS, MINUTE_MS, stayAt, trustState } from '@free-parking-map/rules';
import { NO_ACTIVITY } from './overlay/account';
import { startFakeBackend } from './testing/backends';
import { createDevice, LINKS, onCalls } from './testing/device';
import storedFormat1 from './testing/storedFormat1.json';

let backend;
let driver;
let spots;
let phone;
beforeEach(async () => {
  backend = await startFakeBackend();
  driver = await backend.signIn();
  spots = [];
  // Three pages of the fake server's feed.
  while (spots.length < 120) spots.push(await driver.addSpot());
  phone = await (await createDevice(backend, { platform: 'android' }).launch()).signIn(driver);
});

const pinIds = (device = phone) => device.state().pins.map(({ id }) => id);

function keyEnding(part) {
  const found = [...phone.disk.values.keys()].find((key) => key.endsWith(part));
  expect(found).toBeDefined();
  return found;
}

async function expectSameAsServer(device = phone) {
  expect(await device.engine.readSpots(pinIds(device))).toEqual(await backend.readFeed());
}

/** A link that lets `pages` pages of the feed through, and notes the cursors asked for. */
function cutAfter(pages, cursors = []) {
  return onCalls(/^GET \/spots$/, (config, forward) =>
    cursors.push(config.params.updatedAfter) > pages ? LINKS.down() : forward(config),
  );
}

test('a first sync that is cut off resumes, and no favourite vanishes', async () => {
  await driver.call('PUT', `/favorites/${spots.at(-1).id}`);
  const fresh = await createDevice(backend, { link: LINKS.down }).launch();
  fresh.link = cutAfter(1);
  await fresh.signIn(driver);
  expect(fresh.state()).toMatchObject({
    favoriteIds: [spots.at(-1).id],
    summary: { spotCount: 50, lastSyncedAt: null },
  });
  const cursors = [];
  fresh.link = cutAfter(Infinity, cursors);
  await fresh.launch();
  expect(cursors).toEqual([expect.any(String), expect.any(String)]);
  expect(fresh.state().favoriteIds).toEqual([spots.at(-1).id]);
  await expectSameAsServer(fresh);
});

test.each([
  [0, 50],
  [5000, 100],
])('with pages %d ms apart, %d pins show before the third', async (ms, pinCount) => {
  const waiting = [];
  const held = (config, forward) => new Promise((go) => waiting.push(() => go(forward(config))));
  const fresh = await createDevice(backend, { link: onCalls(/^GET \/spots$/, held) }).launch();
  for (let page = 0; page < 2; page += 1) {
    waiting.shift()();
    await fresh.advance(ms);
  }
  expect(pinIds(fresh)).toHaveLength(pinCount);
});

test('a kill between any two writes of a delta leaves a copy that converges', async () => {
  for (let writes = 0; writes < 12; writes += 1) {
    await driver.call('DELETE', `/spots/${spots[writes].id}`);
    await driver.addComment(spots[119 - writes], 'Changed');
    phone.killAfterWrites(writes);
    await phone.sync();
    await phone.launch();
    await expectSameAsServer();
  }
  const { segments } = JSON.parse(phone.disk.values.get('copy/manifest')).value;
  const segmentKeys = [...phone.disk.values.keys()].filter((key) => key.startsWith('copy/segment'));
  expect(segmentKeys).toHaveLength(segments.length * 3);
});

test.each([365, -365])(
  'a clock that is %d days off spoils neither freshness nor dates',
  async (days) => {
    phone.timers.skew = days * DAY_MS;
    await phone.sync();
    phone.link = LINKS.down;
    await phone.launch();
    expect(trustState(phone.state().pins[0].facts, stayAt(phone.state().now))).toBe(
      'freshUnconfirmed',
    );
    await phone.writes.check(spots[0], 'free');
    phone.link = LINKS.working;
    await phone.advance(MINUTE_MS);
    expect(Math.abs(Date.parse(backend.db.checks[0].createdAt) - Date.now())).toBeLessThan(DAY_MS);
    await expectSameAsServer();
  },
);

test('a clock that is set back while offline, and then put right, ages nothing', async () => {
  phone.link = LINKS.down;
  for (const skew of [-365 * DAY_MS, -900 * DAY_MS, 0]) {
    phone.timers.skew = skew;
    await phone.advance(MINUTE_MS);
    expect(Math.abs(phone.state().now - Date.now())).toBeLessThan(DAY_MS);
  }
});

test('a clock that is set back, and left so, never makes time run backwards', async () => {
  phone.link = LINKS.down;
  const times = [];
  for (const skew of [2, -3, -1, 0, 1].map((days) => days * DAY_MS)) {
    phone.timers.skew = skew;
    await phone.advance(MINUTE_MS);
    times.push(phone.state().now);
  }
  expect(times).toEqual([...times].sort((one, other) => one - other));
  phone.link = LINKS.working;
  await phone.sync();
  expect(Math.abs(phone.state().now - Date.now())).toBeLessThan(DAY_MS);
});

test('a page that keeps coming outlasts the timeout', async () => {
  let page;
  phone.link = onCalls(/^GET \/spots$/, (config) => LINKS.silent((page = config)));
  await phone.sync();
  for (let chunk = 0; chunk < 3; chunk += 1) {
    await phone.advance(14_000);
    page.onDownloadProgress({});
  }
  const { signal } = page;
  expect(signal.aborted).toBe(false);
  await phone.advance(15_000);
  expect(signal.aborted).toBe(true);
});

test('a sync with no news changes no spot', async () => {
  const { spotsVersion } = phone.state();
  await phone.sync();
  expect(phone.state().spotsVersion).toBe(spotsVersion);
});

test("spots' photos are read from their details once, and again after a change", async () => {
  const photoCounts = async () =>
    (await phone.engine.readPhotoLists([spots[0].id, spots[119].id])).map(
      ({ photos }) => photos.length,
    );
  await photoCounts();
  await phone.launch();
  const reads = jest.spyOn(phone.disk.values, 'get');
  expect(await photoCounts()).toEqual([0, 0]);
  expect(reads.mock.calls.join()).not.toContain('/details');

  await phone.writes.addPhoto(spots[0].id, phone.takePhoto());
  await phone.settle();
  await phone.launch();
  expect(await photoCounts()).toEqual([1, 0]);
  await driver.call('DELETE', `/spots/${spots[0].id}`);
  await phone.sync();
  expect(await photoCounts()).toEqual([0]);
  await phone.engine.clearSpotCopy();
  const left = [...phone.disk.values.keys()].filter((key) => key.startsWith('copy/'));
  expect(left).toEqual(['copy/manifest']);
});

test('a delta does not hide a pending edit', async () => {
  phone.link = onCalls(/^PATCH/, LINKS.serverError);
  await phone.writes.editSpot(spots[0].id, { kind: 'park' });
  await driver.addComment(spots[0], 'From elsewhere');
  await phone.sync();
  expect(await phone.spot(spots[0].id)).toMatchObject({ kind: 'park', commentCount: 1 });
  expect(phone.state().pins.find(({ id }) => id === spots[0].id).kind).toBe('park');
});

test('an accepted write stays in view, once, from the tap to the end of the next sync', async () => {
  const { id } = spots[0];
  phone.link = LINKS.down;
  await phone.writes.comment(id, 'Steady');
  await phone.writes.rate(id, 4);
  await phone.writes.check(spots[0], 'free', { canUndo: false });
  await phone.writes.setFavorite(id, true);
  const seen = new Set();
  phone.engine.store.subscribe(({ favoriteIds, profile: { counts } }) => {
    const spot = phone.engine.peekSpot(id);
    const totals = [spot.comments.length, spot.ratingSum, spot.confirmFree];
    seen.add([...totals, favoriteIds.length, counts.comments, counts.confirmations].join());
  });
  phone.link = LINKS.working;
  await phone.advance(MINUTE_MS);
  expect([...seen]).toEqual(['1,4,1,1,1,1']);
  expect([...phone.disk.values.keys()].join()).not.toContain('queue/op/');
  await expectSameAsServer();
});

test.each([
  ['a new epoch', (db) => (db.epoch = 'restored')],
  ['the same epoch', (db) => (db.position = 110)],
])(
  'after a restore with %s, the map is never blank and ends with no stale spot',
  async (name, restore) => {
    backend.db.spots.length = 110;
    restore(backend.db);
    const cut = cutAfter(2);
    phone.link = (config, forward) =>
      config.method === 'post' ? LINKS.down() : cut(config, forward);
    await phone.writes.comment(spots[0].id, 'Unsent');
    await phone.sync();
    await phone.launch();
    expect(pinIds()).toHaveLength(120);
    phone.link = LINKS.working;
    await phone.advance(MINUTE_MS);
    expect(backend.db.comments).toMatchObject([{ text: 'Unsent' }]);
    await expectSameAsServer();
  },
);

test.each(['/pins', '/details', '/addresses', 'copy/manifest'])(
  'damage to %s brings a resync, and the queue survives',
  async (part) => {
    phone.link = LINKS.down;
    await phone.writes.comment(spots[0].id, 'Survives');
    phone.disk.values.set(keyEnding(part), '[["cut');
    await phone.launch();
    await phone.engine.readSpots(pinIds());
    await phone.engine.readSpotAddresses();
    phone.link = LINKS.working;
    await phone.advance(MINUTE_MS);
    expect(backend.db.comments).toHaveLength(1);
    expect(await phone.engine.readSpotAddresses()).toHaveLength(120);
    await expectSameAsServer();
  },
);

test('a disk that fills during a sync keeps the old copy, and the next sync recovers', async () => {
  await driver.addSpot();
  phone.disk.writesLeft = 4;
  await phone.sync();
  expect(phone.state()).toMatchObject({
    error: { code: 'storage_full' },
    summary: { spotCount: 120 },
  });
  phone.disk.writesLeft = Infinity;
  await phone.advance(MINUTE_MS);
  await expectSameAsServer();
});

test("the longest comments stay within Android's limit on one value", async () => {
  const text = '😀'.repeat(1000);
  for (const spot of spots.slice(0, 30)) {
    for (let count = 0; count < 20; count += 1) await driver.addComment(spot, text);
  }
  await phone.sync();
  phone.link = LINKS.down;
  await phone.launch();
  expect(phone.state().activity.comments.filter((comment) => comment.text === text)).toHaveLength(
    600,
  );
  await expectSameAsServer();
});

test('pins load without details, and keep their array until one changes', async () => {
  phone.link = LINKS.down;
  phone.disk.values.delete(keyEnding('/details'));
  const { pins } = (await phone.launch()).state();
  expect(pins).toHaveLength(120);
  await phone.writes.rename('Другое имя');
  expect(phone.state().pins).toBe(pins);
});

test('an iPhone that has room for a page but not for its manifest keeps the old copy', async () => {
  const iPhone = await createDevice(backend, { platform: 'ios' }).launch();
  await driver.addComment(spots[0], 'News');
  iPhone.disk.beforeWrite = (key) => key === 'copy/manifest' && (iPhone.disk.writesLeft = 0);
  await iPhone.sync();
  expect(iPhone.state().error).toMatchObject({ code: 'storage_full' });
  iPhone.link = LINKS.down;
  await iPhone.launch();
  expect(pinIds(iPhone)).toHaveLength(120);
});

test('Clear frees the copy on an iPhone with no room left at all', async () => {
  const iPhone = await createDevice(backend, { platform: 'ios' }).launch();
  const hasSegments = () => [...iPhone.disk.values.keys()].some((key) => key.includes('/segment/'));
  expect(hasSegments()).toBe(true);
  iPhone.disk.fitsManifest = () => !hasSegments();
  iPhone.link = LINKS.down;
  await iPhone.engine.clearSpotCopy();
  expect(hasSegments()).toBe(false);
});

test('Clear removes the copy and its cursor, and keeps unsent work and the sign-in', async () => {
  phone.link = LINKS.down;
  await phone.writes.comment(spots[0].id, 'Kept');
  await phone.engine.clearSpotCopy();
  await phone.launch();
  expect(phone.state()).toMatchObject({
    pins: [],
    pendingOps: [{}],
    session: { accountId: driver.id },
  });
  phone.link = LINKS.working;
  await phone.advance(MINUTE_MS);
  await expectSameAsServer();
});

test('data stored in format 1 opens', async () => {
  const old = createDevice(backend, { link: LINKS.down, token: storedFormat1.token });
  old.disk.values = new Map(Object.entries(storedFormat1.values));
  await old.launch();
  const { pins, favoriteIds, pendingOps, profile } = old.state();
  expect(pins).toHaveLength(2);
  expect(Object.keys(old.state().activity).sort()).toEqual(Object.keys(NO_ACTIVITY).sort());
  expect(profile.counts).toEqual({ spots: 2, confirmations: 1, comments: 2 });
  expect(pendingOps.map(({ kind }) => kind)).toEqual(['createSpot', 'photo', 'comment', 'check']);
  expect((await old.spot(favoriteIds[0])).comments.map(({ text }) => text)).toEqual([
    'Unsent',
    'Sent',
  ]);
});
