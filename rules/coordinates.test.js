import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates.js';
import { MOSCOW_BOX } from './limits.js';

const near = (lat, lon) => ({
  position: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
});

test.each([
  '55.75, 37.61',
  '55.75,37.61',
  '55.75 37.61',
  '55,75 37,61',
  '55,75, 37,61',
  '55,75,37,61',
  '55,75;37,61',
  '55.75 / 37.61',
  '  55.75 ,\u00a0 37.61.\n',
  '\u200e55.75\t37.61',
  '(55.75, 37.61)',
  '[+55.75, +37.61]',
  '55.75°, 37.61°',
  '55.75° N, 37.61° E',
  'N55.75 E37.61',
  'N 55.75 E 37.61',
  '37.61E 55.75N',
  '55,75000° с.ш., 37,61000° в. д.',
  'lat: 55.75, lng: 37.61',
  'Долгота 37,61 Широта 55,75',
  `55°45'00.0"N 37°36'36.0"E`,
  '55°45′ с. ш. 37°36′36″ в. д.',
  `N 55° 45.0' E 37° 36.6'`,
  'N 55° 45.000 E 037° 36.600',
  'N55 45.0 E37 36.6',
  '55 45 00 37 36 36',
  '55 45,000 37 36,600',
  `55°45'00"N37°36'36"E`,
  'N55.75E37.61',
  '55,75С 37,61В',
  'Я встал тут: 55.7500, 37.6100, у арки',
  'Тайник: N 55° 45.000 E 037° 36.600, у дуба',
  `Вот: 55°45'00.0"N 37°36'36.0"E, жду`,
  'geo:55.75,37.61?z=17',
  'geo:0,0?q=55.75,37.61',
  'https://www.google.com/maps/@55.75,37.61,17z',
  'https://www.google.com/maps/place/X/@55.7,37.6,17z/data=!3m1!3d55.75!4d37.61',
  'https://maps.apple.com/?ll=55.75,37.61&q=Pin',
  'https://yandex.ru/maps/213/moscow/?ll=37.61%2C55.75&z=17',
  'Look https://yandex.ru/maps/?ll=37.6%2C55.7&whatshere%5Bpoint%5D=37.61%2C55.75',
  'https://2gis.ru/moscow/geo/37.61%2C55.75?m=37.6%2C55.7%2F17',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual(near(55.75, 37.61));
});

test('reads places outside Moscow, for the position rule to refuse', () => {
  expect(parseCoordinates('59.9, 30.3')).toEqual(near(59.9, 30.3));
  expect(parseCoordinates('−33.9 18.4w')).toEqual(near(-33.9, -18.4));
});

test.each([
  ['', 'unreadable'],
  ['Тверская, 7', 'unreadable'],
  ['55.75', 'unreadable'],
  ['55.75, NaN', 'unreadable'],
  ['55.7.5, 37.61', 'unreadable'],
  ['55.75, 37.61, 12', 'unreadable'],
  ['55.75n 37.61n', 'unreadable'],
  [`55°75' 37°36'`, 'unreadable'],
  ['55.75\0 37.61', 'unreadable'],
  ['1 '.repeat(5000), 'unreadable'],
  ['от 55.7500, 37.6100 до 55.7000, 37.6000', 'ambiguous'],
  ['55,75', 'ambiguous'],
  ['55,75,37', 'ambiguous'],
  ['155.75, 37.61', 'outOfRange'],
  ['5575 3761', 'outOfRange'],
  ['https://yandex.ru/maps/-/CDabc', 'link'],
  ['https://example.org/?ll=55.75,37.61', 'link'],
])('names the problem with case %#', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({ problem });
});

test('offers the right order for a swapped pair, and does not guess', () => {
  expect(parseCoordinates('37.61, 55.75')).toEqual({
    problem: 'swapped',
    suggestion: { lat: 55.75, lon: 37.61 },
  });
});

test('reads back what it formats, with either decimal sign', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const { south, north, west, east } = MOSCOW_BOX;
  fc.assert(
    fc.property(between(south, north), between(west, east), (lat, lon) => {
      const text = formatCoordinates({ lat, lon });
      for (const written of [text, text.replaceAll('.', ',')]) {
        expect(formatCoordinates(parseCoordinates(written).position)).toBe(text);
      }
    }),
    { seed: 1 },
  );
});

test('gives a position or a problem for any text', () => {
  const unit = fc.constantFrom(...`0135.,; -°'"nesw%`, 'geo:', '55.7', '%2c');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const { position, problem } = parseCoordinates(text);
      expect(position ? Number.isFinite(position.lat + position.lon) : problem).toBeTruthy();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
