import fc from 'fast-check';
import { assessTrust, DAY_MS, HOUR_MS, VERDICTS } from '../../rules/index.js';
import { WORKING_NOON } from '../../rules/testing/checks.js';
import {
  addComment,
  addSpot,
  northOf,
  postCheck,
  signInMany,
  syncFrom,
} from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';

let server, drivers;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze(WORKING_NOON);
  drivers = await signInMany(server, 4);
});
afterAll(() => server.close());

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('check', 'check', 'check', 'rate', 'comment', 'erase', 'move', 'wait'),
    who: fc.nat(3),
    verdict: fc.constantFrom(...VERDICTS),
    daysAgo: fc.nat(120),
    stars: fc.integer({ min: 1, max: 5 }),
    metres: fc.constantFrom(0, 20, 40),
  }),
  { minLength: 5, maxLength: 20 },
);

/** Each does its step on the server, and notes in `log` what the server should then count. */
const ACTIONS = {
  async check({ who, verdict, daysAgo }, spot, log) {
    // A millisecond apart, since either of two tied checks may be named as the latest.
    server.clock.advance(1);
    const now = server.clock.now();
    const createdAt = new Date(now - daysAgo * DAY_MS).toISOString();
    const heldFrom = (old) =>
      old.verdict === 'free' && verdict !== 'free' ? Date.parse(old.createdAt) : old.acceptedAt;
    const isAllowed = !log.checks.some((old) => old.who === who && now - heldFrom(old) < DAY_MS);
    await postCheck(drivers[who], spot, { verdict, createdAt }).expect(isAllowed ? 201 : 429);
    const made = { verdict, createdAt, byAuthor: who === 0, metres: log.metres };
    const last = log.checks.findLast((old) => old.who === who && old.verdict === verdict);
    const repeat = Math.abs(Date.parse(last?.createdAt) - Date.parse(createdAt)) <= 60 * DAY_MS;
    if (isAllowed) log.checks.push({ ...made, repeat, who, acceptedAt: now });
  },
  async rate({ who, stars }, spot, log) {
    await drivers[who].api.put(`/spots/${spot.id}/rating`).send({ stars }).expect(200);
    log.stars.set(who, stars);
  },
  async comment({ who }, spot, log) {
    log.comments.push({ who, id: (await addComment(drivers[who], spot)).id });
  },
  async erase(step, spot, log) {
    const last = log.comments.pop();
    if (last) await drivers[last.who].api.delete(`/comments/${last.id}`).expect(204);
  },
  async move({ metres }, spot, log) {
    await drivers[0].api.patch(`/spots/${spot.id}`).send(northOf(spot, metres)).expect(200);
    log.metres = metres;
  },
  wait: () => server.clock.advance(13 * HOUR_MS),
};

async function expectFeedToEqualRecount(history) {
  const { syncedAt } = await syncFrom(server.guest);
  const spot = await addSpot(drivers[0]);
  const log = { checks: [], stars: new Map(), comments: [], metres: 0 };
  for (const step of history) await ACTIONS[step.action](step, spot, log);

  const disputes = log.checks.filter(({ verdict }) => verdict !== 'free');
  const confirmations = log.checks.filter(
    ({ verdict, metres }) => verdict === 'free' && Math.abs(metres - log.metres) <= 30,
  );
  const recount = {
    confirmFree: confirmations.length,
    confirmPaid: disputes.length,
    lastConfirmedAt:
      confirmations
        .map(({ createdAt }) => createdAt)
        .sort()
        .at(-1) ?? null,
    ratingSum: [...log.stars.values()].reduce((sum, stars) => sum + stars, 0),
    ratingCount: log.stars.size,
    commentCount: log.comments.length,
  };
  const [stored] = (await syncFrom(server.guest, syncedAt)).spots;
  expect(stored).toMatchObject(recount);
  const whole = { ...stored, checks: [...confirmations, ...disputes] };
  const now = server.clock.now();
  expect(assessTrust(stored, now).state).toBe(assessTrust(whole, now).state);
}

test('after any history, stored counts and trust equal a recount', async () => {
  await fc.assert(fc.asyncProperty(steps, expectFeedToEqualRecount), {
    seed: 1,
    numRuns: 20,
    endOnFailure: true,
  });
});
