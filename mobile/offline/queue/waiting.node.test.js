// Work that the server cannot take yet waits, and goes by itself.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@free-parking-map/rules';
import { randomUUID } from 'node:crypto';
import { newSpot } from '../../../server/testing/client.js';
import { startFakeBackend } from '../testing/backends';
import { createDevice, LINKS, onCalls } from '../testing/device';
import { proxyPage, rateLimited, serverFull, WRITE_CALLS } from '../testing/serverFaults';

let backend, driver, spot, phone;
beforeEach(async () => {
  backend = await startFakeBackend();
  driver = await backend.signIn();
  spot = await (await backend.signIn()).addSpot();
  phone = await (await createDevice(backend).launch()).signIn(driver);
  backend.db.now = phone.timers.now;
  await phone.sync();
});

const ops = () => phone.state().pendingOps;
const verdicts = () => backend.db.checks.map(({ verdict }) => verdict);
const PAID = 'paid_or_forbidden';

async function useLink(link, ms = MINUTE_MS) {
  phone.link = link;
  await phone.sync();
  await phone.advance(ms);
}

/** Time that passes with no timer running, which is quicker to play. */
async function passDays(days) {
  phone.timers.skew += days * DAY_MS;
  await phone.launch();
  await phone.advance(MINUTE_MS);
}

test('a rate limit pauses one kind until its end, across a restart, and fails nothing', async () => {
  await useLink(LINKS.down);
  for (const text of ['One', 'Two', 'Three']) await phone.writes.comment(spot.id, text);
  await phone.writes.rate(spot.id, 4);
  const refuse = jest.fn(rateLimited(3600));
  await useLink(onCalls(/^POST .*comments/, refuse));
  await phone.launch();
  await phone.advance(50 * MINUTE_MS);
  expect(refuse).toHaveBeenCalledTimes(1);
  expect(backend.db.ratings).toHaveLength(1);
  expect(ops()).toMatchObject(Array(3).fill({ state: 'pending', attempts: 0 }));
  expect(await phone.writes.foreseeDiscard(ops()[0].id)).toMatchObject({ mayHaveArrived: false });
  await useLink(LINKS.working, 11 * MINUTE_MS);
  expect(backend.db.comments.map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
});

test.each([
  ['a full server', serverFull, 'server_full'],
  ["a proxy's 403 page", proxyPage(403), 'blocked'],
  ["a proxy's 502 page", proxyPage(502), 'blocked'],
])('an hour of %s spends no attempt', async (name, answer, lastError) => {
  phone.link = onCalls(WRITE_CALLS, answer);
  await phone.writes.comment(spot.id, 'Patient');
  await phone.advance(HOUR_MS);
  expect(ops()).toMatchObject([{ state: 'pending', attempts: 0, lastError }]);
  await useLink(LINKS.working, 10 * MINUTE_MS);
  expect([ops(), backend.db.comments.length]).toEqual([[], 1]);
});

test('on a link that freezes uploads, text goes and the photo waits unmarked', async () => {
  phone.link = onCalls(/^POST \/photos/, LINKS.silent);
  await phone.writes.createSpot(newSpot(), [phone.takePhoto()]);
  await phone.advance(HOUR_MS);
  expect(ops()).toMatchObject([{ kind: 'photo', state: 'pending', attempts: 0 }]);
  await useLink(LINKS.working, 11 * MINUTE_MS);
  expect(backend.db.photos).toHaveLength(1);
});

test("a 500 on the first photo leaves it the spot's cover", async () => {
  const [added, photos] = [newSpot(), [phone.takePhoto(), phone.takePhoto(), phone.takePhoto()]];
  const upload = jest.fn(LINKS.working).mockImplementationOnce(LINKS.serverError);
  phone.link = onCalls(/^POST \/photos/, upload);
  await phone.writes.createSpot(added, photos);
  const shownIds = async () => (await phone.spot(added.id)).photos.map(({ id }) => id);
  await phone.settle();
  expect([ops().length, await shownIds()]).toEqual([1, photos.map(({ id }) => id)]);
  await phone.advance(MINUTE_MS);
  expect([ops().length, await shownIds()]).toEqual([0, photos.map(({ id }) => id)]);
});

test('a dispute is never dropped, and later checks wait their turn', async () => {
  await useLink(LINKS.down);
  await phone.writes.check(spot, PAID);
  await passDays(1);
  await phone.writes.check(spot, 'free');
  await passDays(1);
  const { payload } = await phone.writes.check(spot, 'free');
  await phone.writes.comment(spot.id, 'Not held back');
  await useLink(LINKS.working);
  expect([verdicts(), backend.db.comments.length]).toEqual([[PAID], 1]);
  expect(ops()).toMatchObject([{ state: 'pending', attempts: 0, lastError: 'check_too_soon' }]);
  await passDays(1);
  expect(backend.db.checks).toMatchObject([{ verdict: PAID }, { createdAt: payload.createdAt }]);
});

test("a dispute refused for the other phone's check is flagged, and Retry makes it wait", async () => {
  await useLink(LINKS.down);
  await phone.writes.check(spot, PAID);
  await driver.call('POST', `/spots/${spot.id}/checks`, { id: randomUUID(), verdict: 'free' });
  await useLink(LINKS.working);
  expect(ops()).toMatchObject([{ state: 'failed', lastError: 'check_too_soon' }]);
  await phone.writes.retry(ops()[0].id);
  await phone.settle();
  await passDays(1);
  expect(verdicts()).toEqual(['free', PAID]);
});

test('a check goes as the app leaves the foreground', async () => {
  const { id } = await phone.writes.check(spot, PAID);
  await phone.settle();
  expect([verdicts(), phone.state().undoableOpIds]).toEqual([[], [id]]);
  phone.leave({ isClosing: false });
  await phone.settle();
  expect(verdicts()).toEqual([PAID]);
  await phone.launch();
  await phone.advance(MINUTE_MS);
  expect([verdicts(), ops()]).toEqual([[PAID], []]);
});

describe('a tab that closes just after a check', () => {
  async function closeAndReopenOffline() {
    phone.leave({ isClosing: true });
    await phone.settle();
    phone.link = LINKS.down;
    await phone.launch();
    await phone.advance(MINUTE_MS);
  }

  test('sends it, so Discard says that it may have arrived', async () => {
    const { id } = await phone.writes.check(spot, PAID);
    expect(await phone.writes.foreseeDiscard(id)).toMatchObject({ mayHaveArrived: false });
    await closeAndReopenOffline();
    expect(verdicts()).toEqual([PAID]);
    expect(await phone.writes.foreseeDiscard(id)).toMatchObject({ mayHaveArrived: true });
  });

  test('keeps one made with no signal, which Discard knows has not arrived', async () => {
    await useLink(LINKS.down);
    const { id } = await phone.writes.check(spot, PAID);
    await useLink(LINKS.working, 0);
    await closeAndReopenOffline();
    expect(verdicts()).toEqual([]);
    expect(await phone.writes.foreseeDiscard(id)).toMatchObject({ mayHaveArrived: false });
  });
});
