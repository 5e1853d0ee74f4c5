import { DAY_MS, HOUR_MS, MINUTE_MS } from '@free-parking-map/rules';
import { randomUUID } from 'node:crypto';
import { startFakeBackend } from './testing/backends';
import { createDevice, LINKS, onCalls } from './testing/device';

let backend, driver, spot, phone, calls;
beforeEach(async () => {
  backend = await startFakeBackend();
  driver = await backend.signIn();
  spot = await (await backend.signIn()).addSpot();
  phone = await (await createDevice(backend).launch()).signIn(driver);
  // The server's clock moves with the phone's timers.
  backend.db.now = () => phone.timers.now() - phone.timers.skew;
  calls = [];
});

const noting = (link) => (config, forward) => calls.push(config) && link(config, forward);
const paths = () => new Set(calls.map(({ url }) => url));

async function goOffline() {
  phone.link = LINKS.down;
  await phone.sync();
}

describe('an open app', () => {
  test('shows a change within 75 s, asks nothing else, and does not look busy', async () => {
    phone.link = noting(LINKS.working);
    const busy = [];
    phone.engine.store.subscribe(({ syncing }) => busy.push(syncing));
    await phone.advance(10 * MINUTE_MS);
    await driver.call('POST', `/spots/${spot.id}/checks`, {
      id: randomUUID(),
      verdict: 'paid_or_forbidden',
    });
    await driver.call('PUT', `/favorites/${spot.id}`);
    await phone.advance(75_000);
    expect(await phone.spot(spot.id)).toMatchObject({ confirmPaid: 1 });
    expect(phone.state().favoriteIds).toEqual([spot.id]);
    expect(paths()).toEqual(new Set(['/me/changes', '/spots']));
    expect(busy).not.toContain(true);
  });

  test('finds out that it is offline, and that it is back', async () => {
    phone.link = LINKS.down;
    await phone.advance(MINUTE_MS);
    expect(phone.state().online).toBe(false);
    await driver.addSpot();
    phone.link = LINKS.working;
    await phone.advance(MINUTE_MS);
    expect(phone.state()).toMatchObject({ online: true, error: null, summary: { spotCount: 2 } });
  });

  test.each(['working', 'down', 'serverError'])(
    'asks nothing in the background on a link that is %s, and polls again on its return',
    async (name) => {
      phone.link = LINKS[name];
      await phone.sync();
      phone.link = noting(LINKS.working);
      phone.isInForeground = false;
      await phone.advance(HOUR_MS);
      expect(calls).toEqual([]);
      phone.isInForeground = true;
      phone.comeBack();
      await phone.settle();
      await driver.addSpot();
      await phone.advance(MINUTE_MS);
      expect(phone.state().pins).toHaveLength(2);
    },
  );
});

describe('a link that freezes', () => {
  /** Hangs on any answer of over `bytes`. */
  const freezingAfter = (bytes) => async (config, forward) => {
    const answer = await forward(config);
    return JSON.stringify(answer.data).length > bytes ? LINKS.silent(config) : answer;
  };
  const limits = () =>
    calls.filter(({ url }) => url === '/spots').map(({ params }) => params.limit);

  test('gets smaller pages on connections of their own, and larger ones once it thaws', async () => {
    for (let count = 0; count < 120; count += 1) await driver.addSpot();
    phone.link = noting(freezingAfter(16_000));
    await phone.sync();
    await phone.advance(35_000);
    expect(phone.state()).toMatchObject({ error: null, summary: { spotCount: 121 } });
    expect(limits()).toEqual([undefined, 25, 50, 25, 25, 25, 25]);
    expect(calls.at(-1).headers.get('X-Close-Connection')).toBe('1');

    await phone.advance(HOUR_MS);
    calls = [];
    phone.link = noting(LINKS.working);
    await phone.engine.clearSpotCopy();
    await phone.sync();
    expect(limits()).toEqual([25, 50, 100]);
    expect(calls.at(-1).headers.has('X-Close-Connection')).toBe(false);
  });

  test('does not cut an upload that the server is still receiving', async () => {
    let idleMs = 1000;
    const progress = onCalls(/^GET \/uploads/, async () => ({ status: 200, data: { idleMs } }));
    const upload = onCalls(/^POST \/photos/, noting(LINKS.silent));
    phone.link = (config, forward) => upload(config, () => progress(config, forward));
    await phone.writes.addPhoto(spot.id, phone.takePhoto());
    await phone.advance(5 * MINUTE_MS);
    expect(calls.map(({ signal }) => signal.aborted)).toEqual([false]);
    idleMs = 15_000;
    await phone.advance(15_000);
    expect(calls[0].signal.aborted).toBe(true);
  });
});

test.each([
  [403, '<html>Access denied</html>'],
  [502, ''],
  [403, { error: { code: 'Forbidden' } }],
  [401, { message: 'Log in to the Wi-Fi' }],
])("a proxy's own %d is no answer from our server", async (status, data) => {
  phone.link = onCalls(/^POST/, async () => ({ status, data }));
  await phone.writes.comment(spot.id, 'Waits');
  await phone.advance(HOUR_MS);
  expect(phone.state().pendingOps).toMatchObject([{ state: 'pending', attempts: 0 }]);
  phone.link = LINKS.working;
  await phone.advance(15 * MINUTE_MS);
  expect(backend.db.comments).toHaveLength(1);
});

describe('a clock that was wrong at the last sync, and is put right offline', () => {
  async function errorOfNextCheck(skew, { isRestarted }) {
    phone.timers.skew = skew;
    await phone.sync();
    await goOffline();
    await phone.advance(10 * MINUTE_MS);
    phone.timers.skew = 0;
    if (isRestarted) await phone.launch();
    const madeAt = backend.db.now();
    await phone.writes.check(spot, 'free');
    await phone.advance(HOUR_MS);
    phone.link = LINKS.working;
    await phone.advance(MINUTE_MS);
    return Math.abs(Date.parse(backend.db.checks[0].createdAt) - madeAt);
  }

  const hours = [0.25, 3, 48, 24 * 365].flatMap((count) => [count, -count]);
  test.each(hours)('dates the next check truly after being %d h off', async (count) => {
    expect(await errorOfNextCheck(count * HOUR_MS, { isRestarted: false })).toBeLessThan(5000);
  });

  test.each(hours.slice(2))('does so across a restart after being %d h off', async (count) => {
    expect(await errorOfNextCheck(count * HOUR_MS, { isRestarted: true })).toBeLessThan(5000);
  });
});

test("the phone's time recovers from a server's clock that jumps a year ahead and back", async () => {
  const { now } = backend.db;
  backend.db.now = () => now() + 365 * DAY_MS;
  await phone.sync();
  await goOffline();
  const madeAt = now();
  await phone.writes.check(spot, 'free');
  backend.db.now = now;
  await phone.advance(HOUR_MS);
  phone.link = LINKS.working;
  await phone.advance(2 * MINUTE_MS);
  const { now: shown, summary } = phone.state();
  for (const time of [shown, summary.lastSyncedAt]) {
    expect(Math.abs(time - now())).toBeLessThan(2 * MINUTE_MS);
  }
  expect(Math.abs(Date.parse(backend.db.checks[0].createdAt) - madeAt)).toBeLessThan(5000);
});

test('a link that passes only the feed does not make the phone sync without a pause', async () => {
  const passesFeed = (config, forward) =>
    (config.url === '/spots' && calls.length < 100 ? LINKS.working : LINKS.down)(config, forward);
  await goOffline();
  phone.link = noting(passesFeed);
  await phone.sync();
  await phone.advance(1000);
  expect(calls.length).toBeLessThan(10);
});
