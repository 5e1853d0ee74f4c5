import { DAY_MS } from './limits.js';
import { authors, free, freeFrom, moscow, paid, spotWith } from './testing/checks.js';
import { assessTrust } from './trust.js';

// In July 2025, which is far from any holiday, the 6th, 13th and 20th are Sundays.
const july = (when) => moscow(`2025-07-${when}`);
const NOW = july('16 12:00');
const NIGHTS = freeFrom('20:00', '08:00');
const stateOf = (checks, { now = NOW, parkAt, stay, ...more } = {}) =>
  assessTrust(spotWith(checks, more), now, parkAt, stay).state;
const freeOn = (...times) => times.map((when) => free(july(when)));
const paidOn = (...times) => times.map((when) => paid(july(when)));

test.each([
  [30, 0, 'fresh'],
  [30, 1, 'ageing'],
  [180, 0, 'ageing'],
  [180, 1, 'stale'],
])('%d days and %d ms after a confirmation, or after being added, is %s', (days, ms, state) => {
  const now = NOW + days * DAY_MS + ms;
  expect(stateOf([free(NOW)], { now })).toBe(state);
  expect(stateOf([], { now, createdAt: free(NOW).createdAt })).toBe(`${state}Unconfirmed`);
});

describe('a confirmation vouches', () => {
  test.each([
    ['15 12:00', '16 12:00', 0, 'fresh'],
    ['12 12:00', '16 12:00', 0, 'fresh'],
    ['13 12:00', '16 12:00', 0, 'freshDaysOff'],
    ['13 12:00', '20 12:00', 0, 'fresh'],
    ['13 12:00', '20 23:00', 60, 'fresh'],
    ['13 12:00', '20 23:00', 61, 'freshDaysOff'],
    ['15 19:59', '16 12:00', 0, 'fresh'],
    ['15 20:00', '16 12:00', 0, 'freshNights'],
    ['15 07:59', '16 12:00', 0, 'freshNights'],
    ['15 08:00', '16 12:00', 0, 'fresh'],
    ['15 22:00', '16 20:00', 720, 'fresh'],
    ['15 22:00', '16 20:00', 721, 'freshNights'],
    ['15 22:00', '16 19:59', 0, 'freshNights'],
    ['13 22:00', '20 12:00', 0, 'freshNights'],
    ['13 22:00', '16 22:00', 0, 'freshDaysOff'],
  ])('from %s, for %s and %d minutes: %s', (seen, parkAt, stay, state) => {
    expect(stateOf(freeOn(seen), { parkAt: july(parkAt), stay })).toBe(state);
  });

  test('for its own day, when that may be a day off', () => {
    const checks = [free('2025-06-13 09:00')];
    expect(stateOf(checks, { now: moscow('2025-06-13 23:59') })).toBe('fresh');
    expect(stateOf(checks, { now: moscow('2025-06-14 00:00') })).toBe('freshDaysOff');
  });

  test('together with others, each for a part of the stay', () => {
    const stay = { parkAt: july('20 12:00'), stay: 18 * 60 };
    expect(stateOf(freeOn('13 12:00'), stay)).toBe('freshDaysOff');
    expect(stateOf(freeOn('13 12:00', '15 22:00'), stay)).toBe('fresh');
  });

  test("for 30 days, which neither a Sunday's nor the author's prolongs", () => {
    const old = free(NOW - 30 * DAY_MS - 1);
    expect(stateOf([old, ...freeOn('13 12:00')])).toBe('freshDaysOff');
    expect(stateOf([old, authors(NOW)])).toBe('freshAuthor');
    expect(stateOf([...freeOn('01 12:00'), authors(NOW)])).toBe('fresh');
  });
});

describe('conditions', () => {
  test.each([
    [NIGHTS, '16 19:59', 0, 'outsideHours'],
    [NIGHTS, '16 20:00', 720, 'fresh'],
    [NIGHTS, '16 20:00', 721, 'outsideHours'],
    [NIGHTS, '17 08:00', 0, 'outsideHours'],
    [freeFrom('20:00', '08:00', [7]), '20 23:00', 540, 'fresh'],
    [{ maxStayMinutes: 120, barrier: true }, '16 12:00', 120, 'fresh'],
    [{ maxStayMinutes: 120 }, '16 12:00', 121, 'tooShort'],
  ])('%j at %s for %d minutes: %s', (conditions, parkAt, stay, state) => {
    expect(stateOf(freeOn('15 12:00'), { conditions, parkAt: july(parkAt), stay })).toBe(state);
  });
});

describe('a dispute', () => {
  test.each([
    ["the author's word", [authors(july('15 12:00'))], 'disputed'],
    ['an earlier confirmation', freeOn('10 12:00'), 'disputed'],
    ['one of the same moment', freeOn('11 12:00'), 'disputed'],
    ["a Sunday's", freeOn('13 12:00'), 'disputed'],
    ["a night's", freeOn('14 22:00'), 'disputed'],
    ["a working day's", freeOn('11 12:01'), 'fresh'],
  ])('followed by %s', (name, checks, state) => {
    expect(stateOf([...paidOn('11 12:00'), ...checks])).toBe(state);
  });

  test('needs an answer of its own, unless it is a repeat', () => {
    const [first, second] = paidOn('08 12:00', '09 12:00');
    const trust = assessTrust(spotWith([first, second, ...freeOn('14 12:00')]), NOW);
    expect(trust).toMatchObject({ state: 'disputed', dispute: second });
    expect(stateOf([first, second, ...freeOn('14 12:00', '15 12:00')])).toBe('fresh');
    expect(stateOf([first, { ...second, repeat: true }, ...freeOn('14 12:00')])).toBe('fresh');
    expect(stateOf([{ ...second, repeat: true }])).toBe('disputed');
  });

  test('leaves another the only answer that will do for it', () => {
    const checks = [...paidOn('08 12:00', '09 22:00'), ...freeOn('14 22:00', '15 12:00')];
    expect(stateOf(checks)).toBe('fresh');
  });

  test('may share an answer after 60 days, but never lapses', () => {
    const checks = [paid(NOW - 60 * DAY_MS), ...paidOn('09 12:00'), ...freeOn('15 12:00')];
    expect([stateOf(checks), stateOf(checks, { now: NOW + 1 })]).toEqual(['disputed', 'fresh']);
    expect(stateOf([paid(NOW - 1000 * DAY_MS)])).toBe('disputed');
  });

  test.each([
    ['15 09:00', undefined, 'disputed'],
    ['15 09:01', undefined, 'freshRecheck'],
    ['15 18:59', 'paid', 'freshRecheck'],
    ['15 19:00', 'paid', 'disputed'],
    ['15 12:00', 'other_hours', 'freshRecheck'],
    ['15 12:00', 'no_parking', 'disputed'],
    ['15 12:00', 'barrier', 'disputed'],
  ])('of a spot free at night, made at %s as %s: %s', (when, reason, state) => {
    const checks = [...freeOn('14 22:00'), paid(july(when), { reason })];
    const atNight = { conditions: NIGHTS, parkAt: july('16 22:00') };
    expect(stateOf(checks, atNight)).toBe(state);
    expect(stateOf([...checks, ...freeOn('16 11:00')], atNight)).toBe('fresh');
  });
});

describe('"Reported paid"', () => {
  const three = paidOn('08 12:00', '09 12:00', '10 12:00');

  test('needs a balance of −3, which old confirmations do not mask', () => {
    expect(stateOf([...three, free(NOW - 61 * DAY_MS)])).toBe('reportedPaid');
    expect(stateOf([...three, ...freeOn('15 12:00')])).toBe('disputed');
  });

  test('comes and goes as checks pass 60 days', () => {
    const edge = NOW - 60 * DAY_MS;
    const states = (checks) => [NOW, NOW + 1].map((now) => stateOf(checks, { now }));
    expect(states([...three, free(edge)])).toEqual(['disputed', 'reportedPaid']);
    expect(states([...three.slice(1), paid(edge)])).toEqual(['reportedPaid', 'disputed']);
  });

  test("is not turned green by the author's word", () => {
    const excused = [...three, ...paidOn('11 12:00'), ...freeOn('14 22:00')];
    const atNight = { conditions: NIGHTS, parkAt: july('16 22:00') };
    expect(stateOf(excused, atNight)).toBe('reportedPaid');
    expect(stateOf([...excused, authors(NOW)], atNight)).toBe('disputed');
  });
});

test('a listed spot is grey until it is confirmed, and a hidden one is never green', () => {
  const listed = { source: 'A list', createdAt: free(NOW).createdAt };
  expect(stateOf([], listed)).toBe('listed');
  expect(stateOf(freeOn('15 12:00'), listed)).toBe('fresh');
  expect(stateOf(freeOn('15 12:00'), { status: 'hidden' })).toBe('underReview');
});
