import { assessTrust, HOUR_MS } from '@free-parking-map/rules';
import { authors, free, moscow, paid, spotWith } from '@free-parking-map/rules/testing/checks';
import fc from 'fast-check';
import { fromRecord } from './formats';

const NOW = moscow('2025-06-15 12:00');
const isDispute = ({ verdict }) => verdict !== 'free';

/** A spot as release 1.0.0 sent it: 60 days of checks, and the last one of each kind. */
function asStoredBefore(checks) {
  const kinds = [isDispute, (one) => !isDispute(one), (one) => !isDispute(one) && !one.byAuthor];
  const lastOnes = kinds.map((isOfKind) => checks.find(isOfKind));
  const listed = checks.filter(
    (one) => NOW - Date.parse(one.createdAt) <= 60 * 24 * HOUR_MS || lastOnes.includes(one),
  );
  return spotWith(listed, { confirmPaid: checks.filter(isDispute).length });
}

test('until it syncs, a copy from 1.0.0 warns wherever the whole history would', () => {
  const anyHistory = fc
    .array(fc.tuple(fc.constantFrom(free, free, authors, paid), fc.nat(150 * 24)), { maxLength: 8 })
    .map((made) => made.sort((one, other) => one[1] - other[1]))
    .map((made) => made.map(([make, hours]) => make(NOW - hours * HOUR_MS)));
  let hiddenDisputes = 0;
  const isNoGreener = (checks) => {
    const stored = asStoredBefore(checks);
    const opened = fromRecord('segment', { format: 1, value: stored });
    const [whole, asStored, shown] = [spotWith(checks), stored, opened].map(
      (spot) => assessTrust(spot, NOW).state,
    );
    if (asStored !== whole) hiddenDisputes++;
    expect([whole, 'disputed']).toContain(shown);
  };
  fc.assert(fc.property(anyHistory, isNoGreener), { seed: 1, numRuns: 2000 });
  expect(hiddenDisputes).toBeGreaterThan(0);
});
