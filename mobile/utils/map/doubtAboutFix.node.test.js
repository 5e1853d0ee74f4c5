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

test.each([
  ["the west end of Sheremetyevo's old runways", 55.968, 37.392, 'airfield'],
  ["Sheremetyevo's third runway", 55.9847, 37.3537, 'airfield'],
  ["the east end of Sheremetyevo's runways", 55.978, 37.445, 'airfield'],
  ["the west end of Vnukovo's long runway", 55.587, 37.236, 'airfield'],
  ["between Domodedovo's runways", 55.4088, 37.9063, 'airfield'],
  ['Ostafyevo', 55.5117, 37.5072, 'airfield'],
  ['the middle of Lobnya', 56.012, 37.481, null],
  ['South Butovo', 55.542, 37.531, null],
])('a first fix at %s', (_, lat, lon, doubt) => {
  expect(doubtAboutFix({ lat, lon, accuracy: 10, time: 0 }, null)).toBe(doubt);
});
