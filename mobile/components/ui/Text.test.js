import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { type } from '../../theme';
import { Text } from './Text';

/** As a phone draws it. Android limits the letters, but not the lines. */
function drawnSizes({ style, allowFontScaling = true, maxFontSizeMultiplier }) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scale = allowFontScaling ? PixelRatio.getFontScale() : 1;
  const limited = Math.min(scale, maxFontSizeMultiplier);
  return [fontSize * limited, lineHeight * (Platform.OS === 'android' ? scale : limited)];
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { fontScale: 1.1, props: { maxFontSizeMultiplier: 1.25 }, grows: 1.1 },
  { fontScale: 2, props: { maxFontSizeMultiplier: 1.25 }, grows: 1.25 },
  { fontScale: 3, props: {}, grows: 2 },
  { fontScale: 3, props: { allowFontScaling: false }, grows: 1 },
])('letters and lines grow $grows times at $fontScale× with $props', async (example) => {
  const { fontScale, props, grows } = example;
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await render(<Text {...props}>Двор</Text>);
  expect(drawnSizes(screen.getByText('Двор').props)).toEqual([
    type.body.fontSize * grows,
    type.body.lineHeight * grows,
  ]);
});
