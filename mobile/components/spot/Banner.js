import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A warning too important for a tag. `tone` names a pair in the theme's `tones`. */
export function Banner({ tone, icon, title, message }) {
  const { tones } = useTheme();
  const { background, text } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background, borderColor: text }]}>
      <Icon name={icon} color={text} />
      <View style={styles.words}>
        <Text variant="strong" color={text}>
          {title}
        </Text>
        <Text variant="muted" color={text}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
