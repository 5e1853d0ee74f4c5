import { DAY_MS, stayAt, trustFacts } from '@free-parking-map/rules';
import { free, moscow, paid, spotWith } from '@free-parking-map/rules/testing/checks';
import { mostTrustedFirst } from './districtList';

test('a disputed spot is listed last, however recent', () => {
  const now = moscow('2025-07-16 12:00');
  const pin = (id, days, disputed) => ({
    id,
    facts: trustFacts(spotWith([(disputed ? paid : free)(now - days * DAY_MS)])),
  });
  const pins = [pin('disputed', 0, true), pin('stale', 300), pin('week', 7), pin('day', 1)];
  expect(mostTrustedFirst(pins, stayAt(now)).map(({ id }) => id)).toEqual([
    'day',
    'week',
    'stale',
    'disputed',
  ]);
});
