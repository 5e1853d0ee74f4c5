import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `raised` makes it a round white map button. */
export function IconButton({ icon, label, color = colors.title, size, raised, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, raised && styles.raised, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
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
