import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill. `variant` is 'filled', 'outline' or 'plain'; `busy` shows a spinner and blocks taps. */
export function Button({
  title,
  icon,
  variant = 'filled',
  color: ownColor,
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const color = ownColor ?? colors.primary;
  const ink = variant === 'filled' ? colors.onColor : color;
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      // Android names a busy view with no label just "busy", and never takes that back.
      aria-label={Platform.OS === 'android' ? title : undefined}
      style={[
        styles.pill,
        compact && styles.compact,
        variant === 'filled' && { backgroundColor: color },
        variant !== 'plain' && { borderColor: color },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={sizes.iconSmall + 2} />
      )}
      <Text variant={compact ? 'tag' : 'strong'} color={ink} centred style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
});
