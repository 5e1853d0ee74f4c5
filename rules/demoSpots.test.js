import { demoSpotsAt } from './demoSpots.js';
import { HOUR_MS } from './limits.js';
import { free, moscow, spotWith } from './testing/checks.js';
import { DEMO_STATES, statesOnAWorkingDay } from './testing/demoStates.js';

test('the demo shows every state, at whatever hour and date of a year it starts', () => {
  for (
    let now = moscow('2026-01-01 00:00');
    now < moscow('2027-01-01 00:00');
    now += 17 * HOUR_MS
  ) {
    const spots = demoSpotsAt(now).map(({ fields, checks, time, source, driver: author }) =>
      spotWith(
        checks.map(({ time: made, driver, ...more }) =>
          free(made, { ...more, byAuthor: driver === author }),
        ),
        { ...fields, source, createdAt: new Date(time).toISOString() },
      ),
    );
    expect(statesOnAWorkingDay(spots, now)).toEqual(DEMO_STATES);
  }
});
