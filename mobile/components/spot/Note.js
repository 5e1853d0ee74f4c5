import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A line of small print after an icon. */
export function Note({ icon, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={sizes.iconSmall + 2} color={colors.muted} />
      <Text variant="muted" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, minWidth: 0 },
});
