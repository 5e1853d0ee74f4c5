import { DAY_MS, isInBox, MOSCOW_BOX, MOSCOW_CENTRE, SPOT_KINDS } from '@free-parking-map/rules';
import fc from 'fast-check';
import { markersInView, MAX_MARKERS, pinsInCluster } from './clusters';
import { boxOfView, viewOfBox } from './mapView';
import { nearestPinIds } from './nearestPins';
import { NO_FILTERS } from './pinFilters';
import { filterIndex, indexPins } from './pinIndex';

const NOW = Date.UTC(2026, 5, 1);
const PHONE = { width: 430, height: 932 };
const FRESH = { since: NOW, confirmed: true, disputed: false, votes: null };
const DISPUTED = { ...FRESH, disputed: true };

const pinsAt = (points) =>
  points.map((point, at) => ({
    id: `spot-${at}`,
    kind: 'street',
    facts: FRESH,
    ...MOSCOW_CENTRE,
    ...point,
  }));

function draw(pins, view, { size = PHONE, filters = NO_FILTERS, selectedId, now = NOW } = {}) {
  const shown = filterIndex(indexPins(pins, now), filters, selectedId);
  const markers = markersInView(shown, { box: boxOfView(view, size), zoom: view.zoom });
  const idsOf = (marker) =>
    (marker.count ? pinsInCluster(shown, marker) : [marker]).map(({ id }) => id);
  return { markers, idsOf };
}

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const anyPins = fc
  .constantFrom(0.001, 0.02, 0.3)
  .chain((spread) =>
    fc.array(
      fc.record({
        lat: between(MOSCOW_CENTRE.lat - spread, MOSCOW_CENTRE.lat + spread),
        lon: between(MOSCOW_CENTRE.lon - spread, MOSCOW_CENTRE.lon + spread),
        kind: fc.constantFrom(...SPOT_KINDS),
        facts: fc.constantFrom(FRESH, DISPUTED),
      }),
      { maxLength: 400, size: 'max' },
    ),
  )
  .map(pinsAt);

test('each spot in view is in exactly one marker, whose counts are true', () => {
  const property = fc.property(
    anyPins,
    between(9, 18),
    fc.subarray(SPOT_KINDS),
    (pins, zoom, kinds) => {
      const view = { ...MOSCOW_CENTRE, zoom };
      const { markers, idsOf } = draw(pins, view, { filters: { kinds, confirmedOnly: false } });
      const byId = new Map(pins.map((pin) => [pin.id, pin]));
      const passing = pins.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind));
      const inView = passing.filter((pin) => isInBox(pin, boxOfView(view, PHONE)));
      const drawn = new Set(markers.flatMap(idsOf));

      expect(markers.flatMap(idsOf)).toHaveLength(drawn.size);
      expect(inView.filter(({ id }) => !drawn.has(id))).toEqual([]);
      expect(passing.filter(({ id }) => drawn.has(id))).toHaveLength(drawn.size);
      for (const cluster of markers.filter(({ count }) => count)) {
        const members = idsOf(cluster).map((id) => byId.get(id));
        expect(cluster.state).toBeUndefined();
        expect(cluster.count).toBe(members.length);
        expect(cluster.disputed).toBe(members.filter(({ facts }) => facts.disputed).length);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test.each([PHONE, { width: 3840, height: 2160 }])(
  'a dense city stays within the limit at %o',
  (size) => {
    const pins = pinsAt(
      Array.from({ length: 10_000 }, (_, at) => ({
        lat: 55.7 + (at % 100) / 1000,
        lon: 37.52 + Math.floor(at / 100) / 500,
      })),
    );
    for (let zoom = 9; zoom <= 18; zoom += 0.75) {
      const { markers } = draw(pins, { ...MOSCOW_CENTRE, zoom }, { size, selectedId: 'spot-0' });
      expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
      expect(markers.length).toBeGreaterThan(1);
    }
  },
);

test('the corners of the Moscow box are on the map', () => {
  const { south, west, north, east } = MOSCOW_BOX;
  for (const corner of [
    { lat: south, lon: east },
    { lat: north, lon: west },
  ]) {
    expect(draw(pinsAt([corner]), { ...corner, zoom: 18 }).markers).toMatchObject([corner]);
  }
});

test('the selected spot leaves its cluster', () => {
  const { markers } = draw(
    pinsAt([{}, {}, {}]),
    { ...MOSCOW_CENTRE, zoom: 12 },
    { selectedId: 'spot-1' },
  );
  expect(markers).toMatchObject([{ count: 2 }, { id: 'spot-1', selected: true }]);
});

test('"confirmed only" hides disputed and unconfirmed spots, and one that ages', () => {
  const pins = pinsAt([{}, { facts: DISPUTED }, { facts: { ...FRESH, confirmed: false } }]);
  const filters = { kinds: [], confirmedOnly: true };
  const at = (now) => draw(pins, { ...MOSCOW_CENTRE, zoom: 12 }, { filters, now }).markers;
  expect(at(NOW)).toMatchObject([{ id: 'spot-0', state: 'fresh' }]);
  expect(at(NOW + 31 * DAY_MS)).toEqual([]);
});

test('a view and its box give each other back', () => {
  const view = viewOfBox(boxOfView({ ...MOSCOW_CENTRE, zoom: 13.4 }, PHONE), PHONE);
  expect(view).toEqual({
    lat: expect.closeTo(MOSCOW_CENTRE.lat, 8),
    lon: expect.closeTo(MOSCOW_CENTRE.lon, 8),
    zoom: expect.closeTo(13.4, 8),
  });
});

describe('the nearest spots', () => {
  const list = (pins, options) =>
    nearestPinIds(pins, MOSCOW_CENTRE, { filters: NO_FILTERS, now: NOW, ...options });

  test('are ordered by metres, not degrees', () => {
    const pins = pinsAt([{ lat: MOSCOW_CENTRE.lat + 0.01 }, { lon: MOSCOW_CENTRE.lon + 0.015 }]);
    expect(list(pins)).toEqual(['spot-1', 'spot-0']);
  });

  test('include all of a stack, however many', () => {
    expect(list(pinsAt([...Array(80).fill({}), { lat: 55.8 }]))).toHaveLength(80);
  });

  test('can be only those that need a check', () => {
    expect(list(pinsAt([{}, { facts: DISPUTED }]), { needsCheck: true })).toEqual(['spot-1']);
  });
});
