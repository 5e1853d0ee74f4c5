import { DAY_MS, trustFacts } from '@free-parking-map/rules';
import { rankOwnSpots } from './ownSpots';

const NOW = Date.parse('2026-06-10T12:00:00Z');
const daysAgo = (days) => new Date(NOW - days * DAY_MS).toISOString();

function pin(id, { added = 400, confirmed, disputes = 0, delivery }) {
  const checks = Array.from({ length: disputes }, () => ({
    verdict: 'paid_or_forbidden',
    createdAt: daysAgo(1),
  }));
  const spot = {
    checks: confirmed ? [...checks, { verdict: 'free', createdAt: daysAgo(confirmed) }] : checks,
    createdAt: daysAgo(added),
    lastConfirmedAt: confirmed && daysAgo(confirmed),
  };
  return { id, delivery, facts: trustFacts(spot) };
}

test('disputed, refused and ageing spots come first, then unsent ones, then the newest', () => {
  const expected = [
    pin('reported paid', { confirmed: 100, disputes: 3 }),
    pin('disputed', { confirmed: 2, disputes: 1 }),
    pin('refused', { added: 2, delivery: { state: 'failed' } }),
    pin('stale', { confirmed: 200 }),
    pin('ageing longer', { confirmed: 90 }),
    pin('ageing', { confirmed: 31 }),
    pin('never confirmed', { added: 40 }),
    pin('unsent', { added: 9, delivery: { state: 'pending' } }),
    pin('new', { added: 1 }),
    pin('fresh', { confirmed: 29 }),
  ];
  expect(rankOwnSpots([...expected].reverse(), NOW)).toEqual({
    ids: expected.map(({ id }) => id),
    toCheck: 7,
  });
});

test('a spot comes to need a check by the clock alone', () => {
  const pins = [pin('fresh', { confirmed: 29 })];
  expect(rankOwnSpots(pins, NOW).toCheck).toBe(0);
  expect(rankOwnSpots(pins, NOW + 2 * DAY_MS).toCheck).toBe(1);
});
