import { DAY_MS, HOUR_MS } from '@free-parking-map/rules';
import { newSpot } from '../../../server/testing/client.js';
import { startFakeBackend } from '../testing/backends';
import { createDevice, LINKS, onCalls } from '../testing/device';

let backend;
let driver;
let stranger;
let spots;
let phone;
beforeEach(async () => {
  backend = await startFakeBackend();
  [driver, stranger] = [await backend.signIn(), await backend.signIn()];
  spots = [await driver.addSpot(), await stranger.addSpot(), await stranger.addSpot()];
  phone = await (await createDevice(backend).launch()).signIn(driver);
});

const ops = () => phone.state().pendingOps;
const texts = () => backend.db.comments.map(({ text }) => text);

async function goOffline() {
  phone.link = LINKS.down;
  await phone.sync();
}

function reconnect() {
  phone.link = LINKS.working;
  return phone.advance(45_000);
}

test('when the second of three ops gets 404, the others land and its text is kept', async () => {
  await goOffline();
  for (const [index, { id }] of spots.entries()) await phone.writes.comment(id, `Text ${index}`);
  await stranger.call('DELETE', `/spots/${spots[1].id}`);
  await reconnect();
  await phone.launch();
  expect(texts()).toEqual(['Text 0', 'Text 2']);
  expect(ops()).toMatchObject([
    { state: 'failed', lastError: 'not_found', payload: { text: 'Text 1' } },
  ]);
});

test('hanging uploads hold back neither reads nor other ops, and time out', async () => {
  phone.link = onCalls(/^POST \/photos/, LINKS.silent);
  for (const { id } of spots) await phone.writes.addPhoto(id, phone.takePhoto());
  await phone.writes.comment(spots[0].id, 'Goes ahead');
  const added = await stranger.addSpot();
  await phone.sync();
  expect(texts()).toEqual(['Goes ahead']);
  expect(await phone.spot(added.id)).toEqual(added);
  await phone.advance(15_000);
  expect(ops().map(({ lastError }) => lastError)).toEqual(['blocked', 'blocked', null]);
});

test('an upload that keeps moving outlasts the timeout', async () => {
  let upload;
  phone.link = onCalls(/^POST \/photos/, (config) => LINKS.silent((upload = config)));
  await phone.writes.addPhoto(spots[0].id, phone.takePhoto());
  for (const progress of [0.2, 0.4, 0.6]) {
    await phone.advance(14_000);
    upload.onUploadProgress({ progress });
  }
  expect(upload.signal.aborted).toBe(false);
  expect(phone.state().progress).toEqual({ [ops()[0].id]: 0.6 });
});

test.each(['silent', 'captivePortal'])(
  'two hours on a %s network fail and damage nothing',
  async (link) => {
    phone.link = LINKS[link];
    await phone.writes.comment(spots[1].id, 'Patient');
    await phone.writes.deleteSpot(spots[0].id);
    await phone.launch();
    await phone.advance(2 * HOUR_MS);
    expect(phone.state().online).toBe(false);
    expect(ops()).toMatchObject(Array(2).fill({ state: 'pending', attempts: 0 }));
    expect(await phone.spot(spots[2].id)).toEqual(spots[2]);
    await reconnect();
    expect(phone.state()).toMatchObject({ online: true, pendingOps: [] });
    expect(texts()).toEqual(['Patient']);
  },
);

test('a 500 is retried after 5 s, 30 s, 2 min and 10 min, then waits for Retry', async () => {
  const seconds = [];
  phone.link = onCalls(/^POST/, () => {
    seconds.push(phone.timers.elapsed / 1000);
    return LINKS.serverError();
  });
  await phone.writes.comment(spots[1].id, 'Unlucky');
  await phone.advance(HOUR_MS);
  expect(seconds).toEqual([0, 5, 35, 155, 755]);
  expect((await phone.spot(spots[1].id)).comments[0].delivery.state).toBe('failed');
  phone.link = LINKS.working;
  await phone.writes.retry(ops()[0].id);
  await phone.settle();
  expect(texts()).toEqual(['Unlucky']);
});

test('a confirmation that failed no longer counts, and is still flagged', async () => {
  const { id } = spots[1];
  const isConfirmed = () => phone.state().pins.find((pin) => pin.id === id).facts.confirmed;
  phone.link = onCalls(/^POST/, LINKS.serverError);
  await phone.writes.check(await phone.spot(id), 'free');
  await phone.settle();
  expect(isConfirmed()).toBe(true);
  await phone.advance(HOUR_MS);
  expect(isConfirmed()).toBe(false);
  expect(await phone.spot(id)).toMatchObject({ confirmFree: 0, lastConfirmedAt: null });
  expect(phone.state().activity.checks).toMatchObject([{ delivery: { state: 'failed' } }]);
});

test('a rating, favourite, check or comment that failed counts for nothing on the spot', async () => {
  const { id } = spots[1];
  await phone.writes.rate(id, 2);
  await phone.settle();
  phone.link = onCalls(/^(PUT|POST)/, LINKS.serverError);
  await phone.writes.rate(id, 5);
  await phone.writes.setFavorite(id, true);
  await phone.writes.check(spots[1], 'free');
  await phone.writes.comment(id, 'Refused');
  expect(await phone.spot(id)).toMatchObject({ ratingSum: 5, ratingCount: 1 });
  await phone.advance(2 * HOUR_MS);
  expect(await phone.spot(id)).toMatchObject({ ratingSum: 2, ratingCount: 1 });
  expect(phone.state()).toMatchObject({
    favoriteIds: [],
    // Each count equals its list, which shows them flagged.
    profile: { counts: { confirmations: 1, comments: 1 } },
    activity: { ratings: [{ stars: 5, delivery: { state: 'failed' } }] },
  });
});

test('discarding or deleting what never left the phone leaves nothing waiting', async () => {
  await goOffline();
  const added = newSpot();
  await phone.writes.createSpot(added, [phone.takePhoto()]);
  await phone.writes.comment(spots[1].id, 'Regretted');
  await phone.writes.addPhoto(spots[1].id, phone.takePhoto());
  await phone.launch();
  const [, , comment, photo] = ops();
  await phone.writes.deleteSpot(added.id);
  await phone.writes.discard(comment.id);
  await phone.writes.discard(photo.id);
  expect([ops(), phone.photos.size]).toEqual([[], 0]);
});

test.each([
  ['with room on the disk', Infinity],
  ['with a full disk', 0],
])('discarding a comment that arrived unanswered %s takes it back', async (name, writesLeft) => {
  await goOffline();
  await phone.writes.comment(spots[1].id, 'Regretted');
  phone.disk.writesLeft = writesLeft;
  phone.link = onCalls(/^POST/, (config, forward) => forward(config).then(phone.kill));
  await phone.advance(45_000);
  expect(texts()).toEqual(['Regretted']);

  phone.disk.writesLeft = Infinity;
  phone.link = LINKS.down;
  await phone.launch();
  await phone.writes.comment(spots[2].id, 'Made later');
  await phone.writes.discard(ops()[0].id);
  await reconnect();
  expect((await phone.spot(spots[1].id)).comments).toEqual([]);
  expect(ops()).toEqual([]);
});

test('discarding the edits of an unsent comment sends its first words', async () => {
  await goOffline();
  await phone.writes.comment(spots[1].id, 'First');
  const comment = { id: ops()[0].payload.id, spotId: spots[1].id };
  await phone.writes.editComment(comment, 'Second');
  await phone.writes.editComment(comment, 'Third');
  await phone.writes.discard(ops()[1].id);
  await reconnect();
  expect(texts()).toEqual(['First']);
});

test("a hidden spot's pin is not safe, and its restored version wins", async () => {
  const [{ id }] = spots;
  const row = backend.db.spots.find((spot) => spot.id === id);
  const report = { targetType: 'spot', targetId: id, reason: 'paid_or_forbidden' };
  for (const reporter of [stranger, await backend.signIn(), await backend.signIn()]) {
    await reporter.call('POST', '/reports', { ...report, id: newSpot().id });
  }
  await phone.sync();
  expect(phone.state().pins.find((pin) => pin.id === id).facts.fixedState).toBe('underReview');

  phone.link = onCalls(/^GET \/me/, LINKS.serverError);
  row.status = 'active';
  await stranger.call('PUT', `/spots/${id}/rating`, { stars: 1 });
  await phone.sync();
  expect(await phone.spot(id)).toMatchObject({ status: 'active', ratingCount: 1 });
});

test("one account's work is neither sent as another nor shown to it", async () => {
  await goOffline();
  await phone.writes.createSpot(newSpot());
  await phone.writes.comment(spots[1].id, 'Private');
  await phone.writes.setFavorite(spots[1].id, true);
  await phone.engine.signOut();
  await phone.signIn(stranger);
  await reconnect();
  expect(phone.state()).toMatchObject({ pendingOps: [], favoriteIds: [], pins: [{}, {}, {}] });
  expect((await phone.spot(spots[1].id)).comments).toEqual([]);
  expect(texts()).toEqual([]);
  await phone.signIn(driver);
  expect(backend.db.comments).toMatchObject([{ text: 'Private', authorId: driver.id }]);
});

test('an expired token pauses the queue and spends no attempt', async () => {
  backend.db.tokens.clear();
  await phone.writes.comment(spots[1].id, 'Later');
  await phone.advance(HOUR_MS);
  expect(phone.state().session).toMatchObject({ accountId: driver.id, expired: true });
  expect(ops()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  await phone.signIn(await backend.signIn(driver.email));
  expect(texts()).toEqual(['Later']);
});

test('a token is renewed once it is a day old', async () => {
  backend.db.now = () => Date.now() + 2 * DAY_MS;
  await phone.sync();
  backend.db.tokens.delete(driver.token);
  await phone.launch();
  expect(phone.state().session).toMatchObject({ accountId: driver.id, expired: false });
});

test('a failed edit, tried again, cannot undo a later one', async () => {
  phone.link = onCalls(/^PATCH/, LINKS.serverError);
  await phone.writes.editSpot(spots[0].id, { kind: 'park', description: 'Older' });
  await phone.advance(HOUR_MS);
  const [failed] = ops();
  phone.link = LINKS.working;
  await phone.writes.editSpot(spots[0].id, { description: 'Newer' });
  await phone.writes.retry(failed.id);
  await phone.settle();
  expect(backend.db.spots[0]).toMatchObject({ kind: 'park', description: 'Newer' });
});

test('a duplicate waits with its photos, and moving the pin frees it', async () => {
  const added = newSpot({ lat: spots[1].lat, lon: spots[1].lon });
  await phone.writes.createSpot(added, [phone.takePhoto()]);
  await phone.advance(HOUR_MS);
  expect(ops().map(({ state }) => state)).toEqual(['duplicate', 'pending']);
  await phone.writes.editSpot(added.id, { lat: 55.9 });
  await phone.settle();
  expect(await driver.read(`/spots/${added.id}`)).toMatchObject({ lat: 55.9, photos: [{}] });
});

test('a check can be undone, and only the newest unsent one is kept', async () => {
  await goOffline();
  await phone.writes.check(spots[1], 'free');
  await expect(phone.writes.check(spots[1], 'free')).rejects.toMatchObject({
    code: 'check_too_soon',
  });
  phone.timers.skew = DAY_MS + 1;
  const slip = await phone.writes.check(spots[1], 'paid_or_forbidden');
  expect(ops()).toMatchObject([{ id: slip.id }]);
  await phone.writes.discard(slip.id);
  await reconnect();
  expect(backend.db.checks).toMatchObject([{ verdict: 'free' }]);
});

test('a spot with photos is stored whole or not at all, wherever the app is killed', async () => {
  const sizes = new Set();
  for (let writes = 0; writes < 8; writes += 1) {
    const victim = await (
      await createDevice(backend, { link: LINKS.down }).launch()
    ).signIn(driver);
    victim.killAfterWrites(writes);
    await victim.unlessKilled(
      victim.writes.createSpot(newSpot(), [victim.takePhoto(), victim.takePhoto()]),
    );
    sizes.add((await victim.launch()).state().pendingOps.length);
  }
  expect([...sizes]).toEqual([0, 3]);
});

test("two tabs keep each other's ops, and send each once", async () => {
  await goOffline();
  const tab = await phone.openTab();
  await Promise.all([
    tab.writes.comment(spots[1].id, 'One'),
    phone.writes.comment(spots[1].id, 'Two'),
  ]);
  let posts = 0;
  phone.link = onCalls(/^POST/, (config, forward) => ++posts && forward(config));
  await phone.advance(45_000);
  expect([texts(), posts]).toEqual([['One', 'Two'], 2]);
});

test('a full disk refuses a write in words, and the queue still empties', async () => {
  await goOffline();
  await phone.writes.comment(spots[1].id, 'Saved in time');
  phone.disk.writesLeft = 0;
  await expect(phone.writes.comment(spots[1].id, 'No room')).rejects.toMatchObject({
    code: 'storage_full',
  });
  await reconnect();
  expect(phone.state()).toMatchObject({ pendingOps: [], error: { code: 'storage_full' } });
  expect(texts()).toEqual(['Saved in time']);
});

test('on an iPhone with no room left at all, an op arrives once, and the driver is told', async () => {
  await goOffline();
  await phone.writes.comment(spots[1].id, 'Saved in time');
  Object.assign(phone.disk, { writesLeft: 0, fitsManifest: () => false });
  await reconnect();
  await phone.advance(60_000);
  expect(phone.state()).toMatchObject({ error: { code: 'storage_full' } });
  Object.assign(phone.disk, { writesLeft: Infinity, fitsManifest: () => true });
  await phone.advance(60_000);
  expect([texts(), phone.state().pendingOps]).toEqual([['Saved in time'], []]);
});

test('a damaged op is flagged and spoils no other', async () => {
  await goOffline();
  await phone.writes.comment(spots[1].id, 'Damaged');
  await phone.writes.comment(spots[1].id, 'Whole');
  phone.disk.values.set(`queue/op/${driver.id}/${ops()[0].id}`, '{"form');
  await phone.launch();
  await reconnect();
  expect(texts()).toEqual(['Whole']);
  expect(ops()).toMatchObject([{ state: 'failed', lastError: 'unreadable' }]);
});
