import { northOf } from '@free-parking-map/rules/testing/places';
import {
  addressOf,
  changesOf,
  draftOfSpot,
  dropsConfirmations,
  hasUnsavedWork,
  hasValidAddress,
  hasValidPosition,
  newDraft,
  withDraftDefaults,
} from './spotDraft';

const HERE = { lat: 55.75, lon: 37.61 };
const north = (metres) => northOf(HERE, metres);
const SPOT = { id: 'a', ...HERE, address: 'Тверская, 1', kind: 'street', description: '' };

describe('the address', () => {
  const draft = { ...newDraft('a', HERE), lookup: { ...HERE, address: 'Тверская, 1' } };

  test('survives a nudge of the pin, but not a move', () => {
    expect(addressOf({ ...draft, position: north(10) })).toBe('Тверская, 1');
    expect(addressOf({ ...draft, position: north(100) })).toBe('');
  });

  test.each(['У аптеки', ''])('is what the driver typed, even %j', (typedAddress) => {
    expect(addressOf({ ...draft, typedAddress })).toBe(typedAddress);
  });

  test.each([
    ['🚗'.repeat(200), true],
    ['🚗'.repeat(201), false],
    ['   ', false],
    ['a\0b', false],
  ])('is checked as the server checks it, case %#', (typedAddress, isValid) => {
    expect(hasValidAddress({ ...draft, typedAddress })).toBe(isValid);
  });
});

test.each([
  [null, true],
  [' ', true],
  ['56.1, 38', true],
  ['56.10001, 38', false],
  ['37.61, 55.75', false],
  ['55.7x', false],
])('typed coordinates %j let the driver go on: %s', (typedCoordinates, isValid) => {
  expect(hasValidPosition({ ...newDraft('a', HERE), typedCoordinates })).toBe(isValid);
});

test('an edit holds only what changed, with both halves of a position', () => {
  const draft = { ...draftOfSpot(SPOT), isTouched: true, typedAddress: ' Тверская, 1 ' };
  expect(changesOf(draft)).toEqual({});
  expect(hasUnsavedWork(draft)).toBe(false);
  expect(changesOf({ ...draft, kind: 'park' })).toEqual({ kind: 'park' });
  expect(changesOf({ ...draft, position: north(5) })).toEqual(north(5));
});

describe('a move drops confirmations', () => {
  const withChecks = (checks, confirmFree) => ({ ...SPOT, checks, confirmFree });

  test('beyond 30 m of where they were made', () => {
    const spot = withChecks([{ verdict: 'free' }], 1);
    expect(dropsConfirmations(spot, north(29))).toBe(false);
    expect(dropsConfirmations(spot, north(31))).toBe(true);
  });

  test('when small moves add up', () => {
    const spot = withChecks([{ verdict: 'free', ...north(-20) }], 1);
    expect(dropsConfirmations(spot, north(9))).toBe(false);
    expect(dropsConfirmations(spot, north(11))).toBe(true);
  });

  test('perhaps, if a moved spot has old ones whose places are not listed', () => {
    expect(dropsConfirmations(withChecks([{ verdict: 'free', ...north(-5) }], 9), north(9))).toBe(
      true,
    );
  });

  test('but never disputes', () => {
    expect(dropsConfirmations(withChecks([{ verdict: 'paid_or_forbidden' }], 0), north(99))).toBe(
      false,
    );
  });
});

test('a draft stored before a field existed has its default, and does not send it as an edit', () => {
  const without = ({ description, ...rest }) => rest;
  const draft = { ...draftOfSpot(SPOT), kind: 'park' };
  const opened = withDraftDefaults({ ...without(draft), original: without(draft.original) });
  expect(opened).toEqual(draft);
  expect(changesOf(opened)).toEqual({ kind: 'park' });
});
