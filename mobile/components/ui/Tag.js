import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small pill of words. `tone` names a pair in the theme's `tones`; a `hollow` one has no fill. */
export function Tag({ title, icon, tone = 'neutral', hollow, style }) {
  const { tones } = useTheme();
  const { background, text } = tones[tone];
  const ground = hollow
    ? { borderColor: text }
    : { borderColor: background, backgroundColor: background };
  return (
    <View style={[styles.tag, ground, style]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={text} />}
      <Text variant="tag" color={text} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md - 3,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  title: { flexShrink: 1 },
});
