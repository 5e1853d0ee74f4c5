import { assessTrust, DAY_MS, stayAt, trustFacts, trustState } from '../rules/index.js';
import { addSpot, postCheck, syncFrom } from './testing/actions.js';
import { startTestServer } from './testing/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('a check made while the clock was a year ahead neither vouches nor blocks', async () => {
  const spot = await addSpot(await server.signIn());
  server.clock.advance(365 * DAY_MS);
  const driver = await server.signIn();
  await postCheck(driver, spot).expect(201);
  const { syncedAt, spots } = await syncFrom(server.guest);
  server.clock.advance(-365 * DAY_MS);

  const now = server.clock.now();
  // A phone that synced meanwhile still holds the confirmation.
  expect(assessTrust(spots[0], now).state).toBe('freshUnconfirmed');
  expect(trustState(trustFacts(spots[0]), stayAt(now))).toBe('stale');
  await server.services.republisher.repair();
  expect((await syncFrom(server.guest, syncedAt)).spots).toMatchObject([{ checks: [] }]);

  const [{ nextCheckAt }] = (await driver.api.get('/me/activity')).body.checks;
  expect(Date.parse(nextCheckAt)).toBeLessThan(now);
  await postCheck(driver, spot, { verdict: 'paid_or_forbidden' }).expect(201);
  await postCheck(driver, spot, { verdict: 'paid_or_forbidden' }).expect(429);

  const delta = await syncFrom(server.guest, syncedAt);
  expect(assessTrust(delta.spots[0], server.clock.now()).state).toBe('disputed');
  expect(Date.parse(delta.serverTime)).toBeLessThan(now + DAY_MS);
});
