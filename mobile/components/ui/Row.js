import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A hairline row with a chevron. `value` stands at the right, `children` go under the title, and
 * `titleLines` cuts a long one.
 */
export function Row({
  icon,
  title,
  titleLines,
  detail,
  value,
  destructive,
  hasChevron = true,
  children,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = destructive ? colors.destructive : undefined;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <Text color={color} numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="muted">{detail}</Text>}
        {children}
      </View>
      {Boolean(value) && (
        <Text variant="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.grey} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, gap: space.xs },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
