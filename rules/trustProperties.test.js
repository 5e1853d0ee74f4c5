import fc from 'fast-check';
import { periodOf, vouches } from './calendar.js';
import { freeHoursOf, freeSpellAt, minutesOutside } from './conditions.js';
import { DAY_MS, DISPUTE_REASONS, HOUR_MS, MINUTE_MS } from './limits.js';
import { withSpotDefaults } from './spot.js';
import { applyChecks, applyEdit } from './spotChanges.js';
import { authors, free, freeFrom, moscow, paid, spotWith } from './testing/checks.js';
import { assessTrust, checksForTrust } from './trust.js';

// The months before it hold the May and June holidays.
const NOW = moscow('2025-06-14 12:00');
const HERE = { lat: 55.75, lon: 37.6 };

const anyTime = fc
  .oneof(fc.nat(24 * 5), fc.nat(24 * 40), fc.nat(24 * 120))
  .map((hours) => NOW - hours * HOUR_MS);
const anyDispute = fc
  .tuple(
    anyTime,
    fc.constantFrom(undefined, ...DISPUTE_REASONS),
    fc.constantFrom(false, false, true),
  )
  .map(([time, reason, repeat]) => paid(time, { reason, repeat }));
const anyChecks = fc.array(
  fc.oneof(
    { arbitrary: anyTime.map((time) => free(time)), weight: 4 },
    anyTime.map(authors),
    anyDispute,
  ),
  { maxLength: 12 },
);
const anyConditions = fc.constantFrom(
  {},
  {},
  freeFrom('20:00', '08:00'),
  freeFrom('06:00', '23:00'),
  freeFrom('00:00', '00:00', [6, 7]),
  { maxStayMinutes: 120 },
);
const anyAsking = fc
  .tuple(fc.constantFrom(0, 0, 3, 20, 70), fc.nat(24 * 7), fc.constantFrom(0, 60, 600, 1800))
  .map(([days, hours, stay]) => [NOW + days * DAY_MS, NOW + days * DAY_MS + hours * HOUR_MS, stay]);

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 1500 });
const stateOf = (checks, conditions, asking) =>
  assessTrust(spotWith(checks, { conditions }), ...asking).state;
const timeOf = (check) => Date.parse(check.createdAt);

/** The rule as docs/trust.md words it, by brute force and with no pin facts. */
function byTheBook(checks, conditions, [now, parkAt, stay]) {
  const isWithin = (days) => (check) => now - timeOf(check) <= days * DAY_MS;
  const speaksFor = (check, time) => vouches(periodOf(timeOf(check)), periodOf(time));
  const others = checks.filter(({ verdict, byAuthor }) => verdict === 'free' && !byAuthor);
  const disputes = checks.filter(({ verdict }) => verdict !== 'free');
  const excused = disputes.filter(
    (check) =>
      !['no_parking', 'barrier'].includes(check.reason) &&
      minutesOutside(freeHoursOf(conditions), timeOf(check)) > 60,
  );
  const canAnswer = ([dispute, ...rest], unused) =>
    !dispute ||
    (dispute.repeat || !isWithin(60)(dispute) ? others : unused).some(
      (answer) =>
        timeOf(answer) > timeOf(dispute) &&
        speaksFor(answer, timeOf(dispute)) &&
        canAnswer(
          rest,
          unused.filter((one) => one !== answer || dispute.repeat || !isWithin(60)(dispute)),
        ),
    );
  const lead = disputes.filter(isWithin(60)).length - others.filter(isWithin(60)).length;
  if (
    lead >= 3 ||
    !canAnswer(
      disputes.filter((one) => !excused.includes(one)),
      others,
    )
  )
    return 'red';
  const usable = others
    .filter(isWithin(30))
    .filter((check) => excused.every((dispute) => timeOf(check) > timeOf(dispute)));
  const hours = Array.from({ length: stay / 60 || 1 }, (_, hour) => parkAt + hour * 60 * MINUTE_MS);
  const isGood = (time) =>
    freeSpellAt(conditions, time)?.isFree !== false && usable.some((one) => speaksFor(one, time));
  return hours.every(isGood) && !(conditions.maxStayMinutes < stay) ? 'solid' : 'weaker';
}

const COLOURS = { fresh: 'solid', disputed: 'red', reportedPaid: 'red' };
const colourOf = (state) => COLOURS[state] ?? 'weaker';
const greenness = (state) => ['red', 'weaker', 'solid'].indexOf(colourOf(state));

test('the state is what the rule says, word for word', () => {
  const seen = new Set();
  holds(anyChecks, anyConditions, anyAsking, (...given) => {
    seen.add(byTheBook(...given));
    expect(colourOf(stateOf(...given))).toBe(byTheBook(...given));
  });
  expect(seen.size).toBe(3);
});

test('adding a dispute never makes a spot greener', () => {
  holds(anyChecks, anyDispute, anyConditions, anyAsking, (checks, dispute, ...rest) => {
    const [before, after] = [checks, [...checks, dispute]].map((some) => stateOf(some, ...rest));
    expect(greenness(after)).toBeLessThanOrEqual(greenness(before));
    if (after.startsWith('fresh')) expect(before).toMatch(/^fresh/);
  });
});

test('nothing that the author does alone gives a solid green that others did not earn', () => {
  const anyMove = fc.oneof(
    anyTime.map((time) => (spot) => applyChecks(spot, [authors(time)])),
    anyConditions.map((conditions) => (spot) => applyEdit(spot, { conditions }, NOW)),
    fc.nat(3).map((step) => (spot) => applyEdit(spot, { lat: HERE.lat + step / 5000 }, NOW)),
  );
  holds(
    anyChecks,
    anyConditions,
    fc.array(anyMove, { maxLength: 4 }),
    anyAsking,
    (all, conditions, moves, asking) => {
      const checks = all.filter(({ byAuthor }) => !byAuthor);
      const start = withSpotDefaults(spotWith(checks, { ...HERE, conditions }));
      const end = moves.reduce((spot, move) => move(spot), start);
      if (assessTrust(end, ...asking).state !== 'fresh') return;
      // Narrower hours may excuse a dispute, but only for drivers who confirmed after it.
      expect(stateOf(checks, end.conditions, asking)).toBe('fresh');
      // Looser conditions earn nothing: the ones that drivers saw cover this stay too.
      expect(stateOf([], conditions, asking)).not.toMatch(/outsideHours|tooShort/);
    },
  );
});

test('the checks kept for trust give the same state as all of them, at any later time', () => {
  holds(anyChecks, anyConditions, anyAsking, (checks, conditions, asking) => {
    const kept = checksForTrust({ checks, conditions }, NOW);
    expect(stateOf(kept, conditions, asking)).toBe(stateOf(checks, conditions, asking));
  });
});
