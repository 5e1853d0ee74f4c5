import { themes } from './theme';

const TEXT = 4.5;
const DRAWING = 3;

function channelsOf(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return color.match(/[\d.]+/g).map(Number);
}

/** The colour that results from laying `layers` over each other, the lowest first. */
const blend = (...layers) =>
  layers
    .map(channelsOf)
    .reduce((under, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((value, at) => value * alpha + under[at] * (1 - alpha)),
    );

function luminance(channels) {
  const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  const [red, green, blue] = channels.map((value) => linear(value / 255));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ...ground) {
  const [one, other] = [blend(ink), blend(...ground)].map((color) => luminance(color) + 0.05);
  return Math.max(one / other, other / one);
}

test('day and night name the same colours', () => {
  expect(Object.keys(themes.night.colors)).toEqual(Object.keys(themes.day.colors));
  expect(Object.keys(themes.night.tones)).toEqual(Object.keys(themes.day.tones));
});

describe.each(Object.entries(themes))('by %s', (_, { colors, tones }) => {
  const GROUNDS = ['surface', 'floating', 'card', 'field'];

  function expectContrast(least, inks, grounds) {
    const pairs = inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least)).toEqual(
      [],
    );
  }

  test('text stands out from every ground and fill', () => {
    expectContrast(TEXT, ['text', 'muted', 'title', 'primary', 'green', 'destructive'], GROUNDS);
    expectContrast(TEXT, ['onColor'], ['primary', 'title', 'green', 'destructive']);
    expectContrast(TEXT, ['title'], ['mauve', 'mauveSoft']);
    expectContrast(TEXT, ['onGallery'], ['gallery']);
  });

  test('icons and the crosshair stand out', () => {
    expectContrast(DRAWING, ['locate', 'grey', 'red'], GROUNDS);
  });

  test.each(Object.entries(tones))('the %s tone is readable', (__, { text, background }) => {
    expect(contrast(text, background)).toBeGreaterThanOrEqual(TEXT);
  });

  test.each(['#000000', '#ffffff'])('the tab bar and the credit are readable over %s', (map) => {
    for (const ink of [colors.text, colors.activeTab]) {
      expect(contrast(ink, map, colors.tabBarTint)).toBeGreaterThanOrEqual(DRAWING);
      expect(contrast(ink, colors.field, colors.tabBarTint)).toBeGreaterThanOrEqual(TEXT);
    }
    expect(contrast(colors.text, map, colors.headerVeil[0])).toBeGreaterThanOrEqual(TEXT);
  });

  test('the title is readable where the header is most purple', () => {
    expect(contrast(colors.title, colors.surface, colors.headerFade[0])).toBeGreaterThanOrEqual(
      TEXT,
    );
  });
});
