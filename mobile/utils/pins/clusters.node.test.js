import {
  DAY_MS,
  findDuplicates,
  isInBox,
  MINUTE_MS,
  MOSCOW_BOX,
  MOSCOW_CENTRE,
  SPOT_KINDS,
  HOUR_MS,
  stayAt,
  trustFacts,
  trustState,
} from '@free-parking-map/rules';
import {
  authors,
  free,
  freeFrom,
  moscow,
  paid,
  spotWith,
} from '@free-parking-map/rules/testing/checks';
import fc from 'fast-check';
import { createClusters, MAX_MARKERS } from './clusters';
import { boxOfView, clampZoom, viewOfBox } from '../map/mapView';
import { duplicatePins, nearestPinIds } from './nearestPins';
import { NO_FILTERS, passesFilters } from './pinFilters';

const NOW = moscow('2026-06-01 12:00');
const PHONE = { width: 430, height: 932 };
const FRESH = trustFacts(spotWith([free(NOW)]));
const DISPUTED = trustFacts(spotWith([paid(NOW)]));

const pinsAt = (points) =>
  points.map((point, at) => ({
    id: `spot-${at}`,
    kind: 'street',
    facts: FRESH,
    ...MOSCOW_CENTRE,
    ...point,
  }));

function draw(pins, view, { size = PHONE, filters = NO_FILTERS, now = NOW, ...ids } = {}) {
  const clusters = createClusters(pins, filters);
  return {
    markers: clusters.markersIn(boxOfView(view, size), view.zoom, {
      stay: stayAt(now),
      ...ids,
    }),
  };
}

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const anyCheck = fc
  .tuple(fc.constantFrom(free, free, free, authors, paid), fc.nat(70 * 24))
  .map(([make, hours]) => make(NOW - hours * HOUR_MS));
const anyFacts = fc
  .tuple(
    fc.array(anyCheck, { maxLength: 8 }),
    fc.constantFrom({}, {}, freeFrom('13:00', '22:00'), { maxStayMinutes: 60, barrier: true }),
  )
  .map(([checks, conditions]) => trustFacts(spotWith(checks, { conditions })));
const anyPins = fc
  .constantFrom(0.001, 0.002, 0.02, 0.3)
  .chain((spread) =>
    fc.array(
      fc.record({
        lat: between(MOSCOW_CENTRE.lat - spread, MOSCOW_CENTRE.lat + spread),
        lon: between(MOSCOW_CENTRE.lon - spread, MOSCOW_CENTRE.lon + spread),
        kind: fc.constantFrom(...SPOT_KINDS),
        facts: anyFacts,
      }),
      // Among a few pins, no other one forces the recount that a mistake would miss.
      { maxLength: spread === 0.001 ? 4 : 400, size: 'max' },
    ),
  )
  .map(pinsAt);

const anyMoves = fc.array(
  fc.record({
    north: between(-1, 1),
    east: between(-1, 1),
    zoomBy: fc.constantFrom(0, 0, 0, 0.001, 1, -1),
    days: fc.constantFrom(0, 0, 0.01, 0.1, 0.3, 1, 9, -3),
    minutes: fc.constantFrom(0, 0, 0, 180),
    selected: fc.option(fc.nat(400), { freq: 2 }),
  }),
  { minLength: 1, maxLength: 8 },
);

function expectTrueMarkers(pins, filters, clusters, { view, stay, selectedId }) {
  const box = boxOfView(view, PHONE);
  const suggestedIds = pins
    .filter((pin) => passesFilters(filters, pin, stay))
    .slice(0, 3)
    .map(({ id }) => id);
  const markers = clusters.markersIn(box, view.zoom, { stay, selectedId, suggestedIds });
  const stateOf = ({ facts }) => trustState(facts, stay);
  const passing = pins.filter((pin) => pin.id === selectedId || passesFilters(filters, pin, stay));
  const membersOf = (marker) =>
    marker.count ? clusters.pinsIn(marker) : pins.filter(({ id }) => id === marker.id);
  const drawn = new Set(markers.flatMap(membersOf));

  expect(markers.flatMap(membersOf)).toHaveLength(drawn.size);
  expect(new Set(markers.map(({ id }) => id)).size).toBe(markers.length);
  expect(passing.filter((pin) => isInBox(pin, box) && !drawn.has(pin))).toEqual([]);
  expect(passing.filter((pin) => drawn.has(pin))).toHaveLength(drawn.size);
  for (const marker of markers) {
    const members = membersOf(marker);
    const mean = (axis) => members.reduce((sum, pin) => sum + pin[axis], 0) / members.length;
    const disputed = members.filter((pin) => /disputed|reportedPaid/.test(stateOf(pin))).length;
    expect(marker).toMatchObject({
      lat: expect.closeTo(mean('lat'), 7),
      lon: expect.closeTo(mean('lon'), 7),
      ...(members.length > 1
        ? { count: members.length, disputed }
        : { state: stateOf(members[0]), selected: marker.id === selectedId }),
    });
  }
}

test('as the map moves and time passes, each spot in view is in exactly one true marker', () => {
  const anyFilters = fc.record({
    kinds: fc.subarray(SPOT_KINDS),
    confirmedOnly: fc.boolean(),
    noBarrier: fc.boolean(),
  });
  const walk = (pins, zoom, filters, moves) => {
    const clusters = createClusters(pins, filters);
    let [view, now] = [{ ...MOSCOW_CENTRE, zoom }, NOW];
    for (const { north, east, zoomBy, days, minutes, selected } of moves) {
      const step = 200 / 2 ** view.zoom;
      const zoomed = clampZoom(view.zoom + zoomBy);
      view = { lat: view.lat + north * step, lon: view.lon + east * step, zoom: zoomed };
      now += days * DAY_MS;
      expectTrueMarkers(pins, filters, clusters, {
        view,
        stay: stayAt(now, now, minutes),
        selectedId: pins[selected]?.id,
      });
    }
  };
  expect.hasAssertions();
  fc.assert(fc.property(anyPins, between(9, 18), anyFilters, anyMoves, walk), {
    seed: 1,
    numRuns: 80,
  });
});

test('a marker stays the same object through a pan and a minute', () => {
  const clusters = createClusters(pinsAt([{}, {}, { lat: 55.78 }]), NO_FILTERS);
  const at = (lon, now) =>
    clusters.markersIn(boxOfView({ ...MOSCOW_CENTRE, lon, zoom: 12 }, PHONE), 12, {
      stay: stayAt(now),
    });
  const [before, after] = [at(37.6, NOW), at(37.63, NOW + MINUTE_MS)];
  expect(after.filter((marker) => before.includes(marker))).toHaveLength(2);
});

test('the duplicate check finds what a scan of every pin does', () => {
  const isLikeScan = (pins) => {
    for (const place of [...pins.slice(0, 20), MOSCOW_CENTRE, { lat: 59.9, lon: 30.3 }]) {
      expect(new Set(duplicatePins(place, pins))).toEqual(new Set(findDuplicates(place, pins)));
    }
  };
  fc.assert(fc.property(anyPins, isLikeScan), { seed: 1, numRuns: 20 });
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

test('suggested spots leave their cluster, except on a view of the city', () => {
  const pins = pinsAt([{}, {}, {}, {}]);
  const at = (zoom) =>
    draw(pins, { ...MOSCOW_CENTRE, zoom }, { suggestedIds: ['spot-1', 'spot-2'] }).markers;
  expect(at(14)).toMatchObject([{ count: 2 }, { id: 'spot-1' }, { id: 'spot-2' }]);
  expect(at(11)).toMatchObject([{ count: 4 }]);
});

test('"confirmed only" hides disputed and unconfirmed spots, and one that ages', () => {
  const pins = pinsAt([{}, { facts: DISPUTED }, { facts: trustFacts(spotWith([authors(NOW)])) }]);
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
    nearestPinIds(pins, MOSCOW_CENTRE, { filters: NO_FILTERS, stay: stayAt(NOW), ...options });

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
