import { DEMO_SPOTS } from '@free-parking-map/rules/demoSpots';
import { DEMO_STATES, statesOnAWorkingDay } from '@free-parking-map/rules/testing/demoStates';
import { randomUUID as newId } from 'node:crypto';
import { createFakeServer } from '.';
import { seedDemo } from './seedDemo';

test("the fake server is empty until it is seeded, and then shows the demo's trust states", () => {
  const now = Date.parse('2026-10-14T09:00:00Z');
  const { handle } = createFakeServer({ newId, now: () => now });
  const readSpots = () => handle({ method: 'GET', path: '/spots' }).data.spots;
  expect(readSpots()).toEqual([]);

  seedDemo({ handle, newId, now });
  const spots = readSpots();
  expect(spots.filter(({ address }) => address.startsWith('DEMO'))).toHaveLength(
    DEMO_SPOTS.length - 1,
  );
  expect(statesOnAWorkingDay(spots, now).add('listed')).toEqual(DEMO_STATES);
  expect(spots.filter(({ authorName }) => authorName === null)).toHaveLength(1);
});
