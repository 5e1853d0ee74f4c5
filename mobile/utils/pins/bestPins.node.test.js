import { distanceMetres, MOSCOW_CENTRE, stayAt, trustFacts } from '@free-parking-map/rules';
import { northOf } from '@free-parking-map/rules/testing/places';
import fc from 'fast-check';
import { bestPins } from './bestPins';
import { pinsByDistance } from './nearestPins';
import { NO_FILTERS } from './pinFilters';

const WEDNESDAY_NOON = Date.parse('2026-09-16T12:00:00+03:00');
const createdAt = '2026-09-15T12:00:00+03:00';
const confirmed = { checks: [{ verdict: 'free', createdAt }], lastConfirmedAt: createdAt };
const SPOTS = {
  green: confirmed,
  new: { checks: [] },
  disputed: { checks: [{ verdict: 'paid_or_forbidden', createdAt }] },
  nights: {
    ...confirmed,
    conditions: { freeTimes: [{ days: [1, 2, 3, 4, 5, 6, 7], from: '20:00', to: '08:00' }] },
  },
};

/** Each name is a kind of spot and its distance in metres. */
function best(names, { parkAt = WEDNESDAY_NOON, leftOut = [], filters = NO_FILTERS } = {}) {
  const pins = names.map((id) => {
    const [kind, metres] = id.split(' ');
    const facts = trustFacts({ status: 'active', conditions: {}, createdAt, ...SPOTS[kind] });
    return { id, ...northOf(MOSCOW_CENTRE, metres), facts };
  });
  const stay = stayAt(WEDNESDAY_NOON, parkAt);
  return bestPins(pins, MOSCOW_CENTRE, { filters, stay, leftOut }).map(({ id }) => id);
}

test('solid green comes first, and then distance decides', () => {
  expect(best(['new 300', 'green 1900', 'new 50', 'green 600'])).toEqual([
    'green 600',
    'green 1900',
    'new 50',
  ]);
});

test('beyond a walk, green counts for no more than the rest', () => {
  expect(best(['green 2100', 'new 1500', 'new 9000', 'new 2050'])).toEqual([
    'new 1500',
    'new 2050',
    'green 2100',
  ]);
});

test('a spot is suggested only for a time when it is free, and never while disputed', () => {
  const names = ['disputed 10', 'nights 20', 'new 700'];
  expect(best(names)).toEqual(['new 700']);
  const parkAt = Date.parse('2026-09-16T22:00:00+03:00');
  expect(best(names, { parkAt })).toEqual(['nights 20', 'new 700']);
});

test('spots just tried, and those that a filter hides, are left out', () => {
  const filters = { ...NO_FILTERS, confirmedOnly: true };
  expect(best(['green 100', 'new 200', 'green 300'], { leftOut: ['green 100'], filters })).toEqual([
    'green 300',
  ]);
});

test('from anywhere on earth, every pin comes once, in the order of the printed distance', () => {
  const between = (min, max) => fc.nat(1e6).map((share) => min + ((max - min) * share) / 1e6);
  const inTown = fc.record({ lat: between(55.73, 55.77), lon: between(37.59, 37.65) });
  const inMoscow = fc.record({ lat: between(55.25, 56), lon: between(37, 38) });
  const anywhere = fc.record({ lat: between(-90, 90), lon: between(-180, 180) });
  const anyPins = fc.array(fc.oneof(inTown, inMoscow), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(anyPins, fc.oneof(inTown, anywhere), (pins, origin) => {
      const metres = [...pinsByDistance(pins, origin)].map(({ pin }) =>
        distanceMetres(origin, pin),
      );
      const sorted = pins.map((pin) => distanceMetres(origin, pin)).sort((a, b) => a - b);
      expect(metres).toEqual(sorted.map((value) => expect.closeTo(value, 1)));
    }),
    { seed: 1, numRuns: 60 },
  );
});
