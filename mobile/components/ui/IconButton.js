import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, shadows, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `raised` makes it a round map button, and `busy` a spinner. */
export function IconButton({ icon, label, color, size, raised, busy, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = color ?? colors.title;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, raised && styles.raised, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} color={ink} size={size} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: {
    borderWidth: 1,
    borderColor: colors.floatingEdge,
    backgroundColor: colors.floating,
    ...shadows.control,
  },
}));
