import { mapValues } from '@free-parking-map/rules';
import { createContext, useContext } from 'react';
import { PixelRatio, Platform, StyleSheet, Text as NativeText } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { type } from '../../theme';

/** How far the system may enlarge text. Text that floats over a map cannot scroll, so gets less. */
export const TEXT_SCALES = { page: 2, overlay: 1.3 };

export const TextScaleLimit = createContext(TEXT_SCALES.page);

/** Past the limit Android stops enlarging letters but not lines, so there we enlarge both. */
function heldToLimit(props) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier: limit } = props;
  if (Platform.OS !== 'android' || !allowFontScaling || PixelRatio.getFontScale() <= limit)
    return props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const sizes = { fontSize: fontSize * limit, lineHeight: lineHeight && lineHeight * limit };
  return { ...props, allowFontScaling: false, style: [style, sizes] };
}

/** `variant` names a style in the theme's `type`. */
export function Text({ variant = 'body', color, centred, style, ...props }) {
  const styles = useStyles();
  const nativeProps = heldToLimit({
    maxFontSizeMultiplier: useContext(TextScaleLimit),
    style: [styles[variant], color && { color }, centred && styles.centred, style],
    ...props,
  });
  return <NativeText {...nativeProps} />;
}

const useStyles = themedStyles(({ colors }) => ({
  ...mapValues(type, ({ ink, ...font }) => ({ ...font, color: colors[ink] })),
  centred: { textAlign: 'center' },
}));
