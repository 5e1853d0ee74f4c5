import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How each role says that it is on. A button, which leads elsewhere, does not.
const STATE_PROPS = { checkbox: 'aria-checked', radio: 'aria-checked', tab: 'aria-selected' };

/** A choice that is on or off. `titleLines` cuts a long title. */
export function Chip({ title, titleLines, icon, selected, role = 'checkbox', style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = selected ? colors.onColor : colors.text;
  const state = STATE_PROPS[role] && { [STATE_PROPS[role]]: Boolean(selected) };
  return (
    <Touchable role={role} aria-label={title} style={[styles.target, style]} {...state} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={ink} />}
        <Text
          variant="muted"
          color={ink}
          numberOfLines={titleLines}
          style={[styles.title, selected && styles.selectedTitle]}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.floating,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { flexShrink: 1 },
  selectedTitle: { fontWeight: '600' },
}));
