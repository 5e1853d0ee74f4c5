import { randomUUID } from 'node:crypto';
import { assessTrust, DAY_MS } from '../../rules/index.js';
import { WORKING_NOON } from '../../rules/testing/checks.js';
import {
  addSpot,
  feedEntryOf,
  northOf,
  postCheck,
  readSpot,
  signInMany,
} from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { DISPUTE } from '../testing/vandalism.js';
import { RECENT_CHECKS_SHOWN } from './limits.js';

let server, author, drivers, driver, spot;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze(WORKING_NOON);
  [author, ...drivers] = await signInMany(server, 7);
  [driver] = drivers;
});
beforeEach(async () => (spot = await addSpot(author)));
afterAll(() => server.close());

const inDays = (days) => server.clock.iso(days * DAY_MS);
const check = async (who, fields) => (await postCheck(who, spot, fields).expect(201)).body.spot;
const stateOf = (checked) => assessTrust(checked, server.clock.now()).state;

async function move(metres) {
  const body = { ...northOf(spot, metres), allowDuplicate: true };
  return (await author.api.patch(`/spots/${spot.id}`).send(body).expect(200)).body;
}

test('a confirmation reaches the feed with no name on it', async () => {
  const { body } = await postCheck(driver, spot).expect(201);
  expect(body.nextCheckAt).toBe(inDays(1));
  expect(body.spot).toMatchObject({ confirmFree: 1, confirmPaid: 0, lastConfirmedAt: inDays(0) });
  expect(body.spot.checks).toEqual([{ verdict: 'free', createdAt: inDays(0), byAuthor: false }]);
  expect(await feedEntryOf(server.guest, spot)).toEqual(body.spot);
});

test('a dispute confirms nothing', async () => {
  expect(await check(driver, DISPUTE)).toMatchObject({ confirmPaid: 1, lastConfirmedAt: null });
});

describe('the daily limit', () => {
  test('ends exactly 24 h after the server accepted the check, however it was dated', async () => {
    await check(driver, { createdAt: inDays(-10) });
    const nextCheckAt = inDays(1);
    server.clock.advance(DAY_MS - 1);
    const { body } = await postCheck(driver, spot).expect(429);
    expect(body.error).toMatchObject({ code: 'check_too_soon', nextCheckAt });
    server.clock.advance(1);
    expect((await check(driver)).confirmFree).toBe(2);
  });

  test('lets a dispute follow a confirmation that was sent late, and nothing more', async () => {
    await check(driver, { createdAt: inDays(-0.75) });
    const { body } = await postCheck(driver, spot, DISPUTE).expect(429);
    expect(body.error.nextCheckAt).toBe(inDays(0.25));
    await check(drivers[1], { createdAt: inDays(-1) });
    await check(drivers[1], { createdAt: inDays(-5), ...DISPUTE });
    await postCheck(drivers[1], spot, DISPUTE).expect(429);
    await postCheck(drivers[1], spot).expect(429);
  });

  test('is per driver and per spot, and shows on a second device', async () => {
    const id = randomUUID();
    await check(driver, { id, createdAt: inDays(-2) });
    await check(drivers[1]);
    await postCheck(driver, await addSpot(author)).expect(201);
    const { body } = await (await server.signIn(driver.email)).api.get('/me/activity');
    expect(body.checks).toContainEqual({
      id,
      spotId: spot.id,
      verdict: 'free',
      createdAt: inDays(-2),
      nextCheckAt: inDays(1),
    });
  });

  test('does not meet a replay, which counts once', async () => {
    const id = randomUUID();
    const { body } = await postCheck(driver, spot, { id }).expect(201);
    await postCheck(driver, spot, { id, ...DISPUTE }).expect(200, body);
    await postCheck(drivers[1], spot, { id }).expect(409);
    await author.api.delete(`/spots/${spot.id}`).expect(204);
    const tombstone = await feedEntryOf(server.guest, spot);
    await postCheck(driver, spot, { id }).expect(200, { ...body, spot: tombstone });
  });
});

describe('dates', () => {
  test('a check sent ten days late keeps its date', async () => {
    expect((await check(driver, { createdAt: inDays(-10) })).lastConfirmedAt).toBe(inDays(-10));
  });

  test('a check from the future is dated now', async () => {
    expect((await check(driver, { createdAt: inDays(365) })).lastConfirmedAt).toBe(inDays(0));
  });

  test('a late confirmation neither ages the spot nor clears a newer dispute', async () => {
    await check(drivers[0], { createdAt: inDays(-3) });
    await check(drivers[1], { createdAt: inDays(-2), ...DISPUTE });
    const checked = await check(drivers[2], { createdAt: inDays(-10) });
    expect(checked.lastConfirmedAt).toBe(inDays(-3));
    expect(stateOf(checked)).toBe('disputed');
  });

  test('past 60 days only the checks that trust needs are listed, and all are counted', async () => {
    await check(drivers[0], { createdAt: inDays(-100), ...DISPUTE });
    await check(drivers[1], { createdAt: inDays(-90), ...DISPUTE });
    await check(drivers[2], { createdAt: inDays(-61) });
    await check(drivers[3], { createdAt: inDays(-60) });
    const checked = await check(drivers[4], { createdAt: inDays(-1) });
    expect(checked.checks.map(({ createdAt }) => createdAt)).toEqual([-1, -60, -90].map(inDays));
    expect(checked).toMatchObject({ confirmFree: 3, confirmPaid: 2 });
  });
});

test('an author cannot clear a dispute, and another driver can', async () => {
  await check(driver, { createdAt: inDays(-80), ...DISPUTE });
  const vouched = await check(author);
  expect(vouched.checks[0].byAuthor).toBe(true);
  expect(stateOf(vouched)).toBe('disputed');
  expect(stateOf(await check(drivers[1]))).toBe('fresh');
});

test('old confirmations do not mask three recent disputes', async () => {
  for (const who of drivers.slice(0, 3)) await check(who, { createdAt: inDays(-61) });
  await check(drivers[3], DISPUTE);
  expect(stateOf(await check(drivers[4], DISPUTE))).toBe('disputed');
  expect(stateOf(await check(drivers[5], DISPUTE))).toBe('reportedPaid');
});

describe('moving a spot', () => {
  test('20 m twice loses its confirmations and keeps its disputes', async () => {
    await check(drivers[0], { createdAt: inDays(-1), ...DISPUTE });
    await check(drivers[1]);
    const nudged = await move(20);
    expect(nudged).toMatchObject({ confirmFree: 1, lastConfirmedAt: inDays(0) });
    expect(nudged.checks[0]).toMatchObject({ lat: spot.lat, lon: spot.lon });
    const moved = await move(40);
    expect(moved).toMatchObject({ confirmFree: 0, confirmPaid: 1, lastConfirmedAt: null });
    expect(moved.checks).toEqual([{ ...DISPUTE, createdAt: inDays(-1), byAuthor: false }]);
  });

  test('makes a queued confirmation of the old place count for nothing', async () => {
    const seen = { lat: spot.lat, lon: spot.lon };
    await move(40);
    await check(drivers[0], seen);
    const checked = await check(drivers[1], { ...seen, ...DISPUTE });
    expect(checked).toMatchObject({ confirmFree: 0, confirmPaid: 1, lastConfirmedAt: null });
  });
});

async function floodWithAuthorsWord() {
  await server.db.query(
    `INSERT INTO checks (id, spot_id, user_id, verdict, lat, lon, created_at, accepted_at)
     SELECT gen_random_uuid(), id, author_id, 'free', lat, lon, created_at, created_at
     FROM spots, generate_series(0, $2::int) WHERE id = $1`,
    [spot.id, RECENT_CHECKS_SHOWN],
  );
}

test('a flood of checks is listed up to a limit, with the dispute that it cannot clear', async () => {
  await check(driver, { createdAt: inDays(-5), ...DISPUTE });
  await floodWithAuthorsWord();
  const flooded = await readSpot(server.guest, spot);
  expect(flooded.confirmFree).toBe(RECENT_CHECKS_SHOWN + 1);
  expect(flooded.checks).toHaveLength(RECENT_CHECKS_SHOWN + 1);
  expect(stateOf(flooded)).toBe('disputed');
});

test('the author cannot bury three disputes under checks, for one confirmation to clear', async () => {
  for (const who of drivers.slice(1, 4)) await check(who, { createdAt: inDays(-5), ...DISPUTE });
  await floodWithAuthorsWord();
  expect(stateOf(await check(driver))).toBe('disputed');
});
