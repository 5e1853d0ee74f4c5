import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `raised` makes it a round white map button, and `busy` a spinner. */
export function IconButton({
  icon,
  label,
  color = colors.title,
  size,
  raised,
  busy,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, raised && styles.raised, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: { backgroundColor: colors.surface, ...shadows.control },
});
