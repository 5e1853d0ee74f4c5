import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice that is on or off. `role` is 'checkbox', 'radio' or 'tab'; `titleLines` cuts a long title. */
export function Chip({ title, titleLines, icon, selected, role = 'checkbox', style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = selected ? colors.onColor : colors.text;
  const state = { [role === 'tab' ? 'aria-selected' : 'aria-checked']: Boolean(selected) };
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
