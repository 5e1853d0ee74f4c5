import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';

/** `floating` is for a card over the map. */
export function Card({ floating, style, ...props }) {
  return <View style={[styles.card, floating && styles.floating, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  floating: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
