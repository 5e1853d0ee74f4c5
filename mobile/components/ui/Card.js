import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { radius, shadows, space } from '../../theme';

/** `floating` is for a card over the map. */
export function Card({ floating, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, floating && styles.floating, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  floating: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.floatingEdge,
    backgroundColor: colors.floating,
    ...shadows.floating,
  },
}));
