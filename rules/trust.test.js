import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from './limits.js';
import { assessTrust, checksForTrust, TRUST_STATES, trustFacts, trustState } from './trust.js';

// A Wednesday, at noon in Moscow.
const NOW = Date.parse('2025-06-18T09:00:00Z');
const daysAgo = (days) => new Date(NOW - days * DAY_MS).toISOString();
const free = (days, byAuthor = false) => ({ verdict: 'free', createdAt: daysAgo(days), byAuthor });
const paid = (days) => ({ ...free(days), verdict: 'paid_or_forbidden' });

function spotWith(checks, ageDays = 400) {
  const confirmed = checks.filter(({ verdict }) => verdict === 'free').map((c) => c.createdAt);
  return { checks, createdAt: daysAgo(ageDays), lastConfirmedAt: confirmed.sort().at(-1) ?? null };
}
const stateOf = (checks, laterMs = 0) => assessTrust(spotWith(checks), NOW + laterMs).state;

describe('freshness', () => {
  test.each([
    [30, 0, 'fresh'],
    [30, 1, 'ageing'],
    [180, 0, 'ageing'],
    [180, 1, 'stale'],
  ])('%d days and %d ms after a confirmation is %s', (days, ms, state) => {
    expect(stateOf([free(days)], ms)).toBe(state);
    expect(assessTrust(spotWith([], days), NOW + ms)).toMatchObject({
      state: `${state}Unconfirmed`,
      freshness: state,
      confirmed: false,
    });
  });

  test('the author’s word counts, and is labelled', () => {
    expect(assessTrust(spotWith([free(1, true), free(5)]), NOW)).toMatchObject({
      state: 'fresh',
      confirmedByAuthor: true,
    });
    expect(assessTrust(spotWith([free(1), free(5, true)]), NOW).confirmedByAuthor).toBe(false);
  });
});

describe('"Reported paid"', () => {
  test('needs a balance of −3, and −2 is only disputed', () => {
    expect(stateOf([paid(1), paid(2)])).toBe('disputed');
    expect(stateOf([paid(1), paid(2), paid(3), free(4)])).toBe('disputed');
    expect(stateOf([paid(1), paid(2), paid(3)])).toBe('reportedPaid');
  });

  test('stands even when the newest check confirms', () => {
    expect(stateOf([free(0), paid(1), paid(2), paid(3), paid(4)])).toBe('reportedPaid');
  });

  test('is not masked by old confirmations', () => {
    const old = Array.from({ length: 20 }, (_, index) => free(61 + index));
    expect(stateOf([paid(1), paid(2), paid(3), ...old])).toBe('reportedPaid');
  });

  test('lapses after 60 days with no sync, and the dispute stays', () => {
    const facts = JSON.parse(JSON.stringify(trustFacts(spotWith([paid(1), paid(2), paid(60)]))));
    expect(trustState(facts, NOW)).toBe('reportedPaid');
    expect(trustState(facts, NOW + 1)).toBe('disputed');
    expect(trustState(facts, NOW + 1000 * DAY_MS)).toBe('disputed');
  });

  test('appears with no sync when a confirmation ages out', () => {
    const checks = [paid(1), paid(2), paid(3), free(60)];
    expect([stateOf(checks), stateOf(checks, 1)]).toEqual(['disputed', 'reportedPaid']);
  });
});

describe('a dispute', () => {
  test('is cleared by a later confirmation of another driver', () => {
    expect(stateOf([free(1), paid(2)])).toBe('fresh');
  });

  test.each([
    ['the author', free(1, true)],
    ['an earlier confirmation', free(3)],
    ['a confirmation of the same moment', free(2)],
  ])('is not cleared by %s', (_, confirmation) => {
    expect(assessTrust(spotWith([confirmation, paid(2)]), NOW)).toMatchObject({
      state: 'disputed',
      disputedAt: NOW - 2 * DAY_MS,
    });
  });
});

describe('Sundays only', () => {
  const sundaysOnly = (checks) => assessTrust(spotWith(checks), NOW).sundaysOnly;

  test('looks at recent confirmations alone', () => {
    expect(sundaysOnly([free(3), free(10), paid(20), free(70)])).toBe(true);
    expect(sundaysOnly([free(3), free(9)])).toBe(false);
    expect(sundaysOnly([free(66)])).toBe(false);
  });

  test.each([
    ['2025-06-14T20:59:59Z', false],
    ['2025-06-14T21:00:00Z', true],
    ['2025-06-15T20:59:59Z', true],
    ['2025-06-15T21:00:00Z', false],
  ])('goes by the clock in Moscow: %s', (createdAt, expected) => {
    expect(sundaysOnly([{ ...free(0), createdAt }])).toBe(expected);
  });
});

test('the checks kept for trust give the same answer as all of them, at any later time', () => {
  const check = fc
    .tuple(fc.nat(150), fc.boolean(), fc.boolean())
    .map(([days, isFree, byAuthor]) => (isFree ? free(days, byAuthor) : paid(days)));
  const agree = (checks, laterHours) => {
    const spot = spotWith(checks);
    const then = NOW + laterHours * HOUR_MS;
    const answer = assessTrust(spot, then);
    expect(TRUST_STATES).toContain(answer.state);
    expect(assessTrust({ ...spot, checks: checksForTrust(checks, NOW) }, then)).toEqual(answer);
  };
  fc.assert(fc.property(fc.array(check, { maxLength: 15 }), fc.nat(5000), agree), {
    seed: 1,
    numRuns: 500,
  });
});
