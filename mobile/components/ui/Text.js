import { mapValues } from '@free-parking-map/rules';
import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { type } from '../../theme';

/** How far the system may enlarge text. Text that floats over a map cannot scroll, so gets less. */
export const TEXT_SCALES = { page: 2, overlay: 1.3 };

export const TextScaleLimit = createContext(TEXT_SCALES.page);

/** `variant` names a style in the theme's `type`. */
export function Text({ variant = 'body', color, centred, style, ...props }) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
      style={[styles[variant], color && { color }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ...mapValues(type, ({ ink, ...font }) => ({ ...font, color: colors[ink] })),
  centred: { textAlign: 'center' },
}));
