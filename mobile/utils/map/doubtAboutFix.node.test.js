import { MINUTE_MS, MOSCOW_CENTRE } from '@free-parking-map/rules';
import { doubtAboutFix } from './doubtAboutFix';

const before = { ...MOSCOW_CENTRE, accuracy: 10, time: 0 };

test.each([
  ['a kilometre in a minute', { lat: 55.761, time: MINUTE_MS }, null],
  ['ten kilometres in a minute', { lat: 55.842, time: MINUTE_MS }, 'jump'],
  ['ten kilometres in ten minutes', { lat: 55.842, time: 10 * MINUTE_MS }, null],
  ['approximate access', { accuracy: 2000 }, 'poor'],
  ['a runway at Vnukovo', { lat: 55.597, lon: 37.27, time: 60 * MINUTE_MS }, 'airfield'],
])('%s', (_, changes, doubt) => {
  expect(doubtAboutFix({ ...before, ...changes }, before)).toBe(doubt);
});
