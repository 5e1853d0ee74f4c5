import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `counts` is a list of `{ value, label, color?, onPress? }`. */
export function CountStrip({ counts }) {
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {counts.map(({ value, label, color = colors.primary, onPress }) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell key={label} accessible style={styles.cell} {...(onPress && { onPress })}>
            <Text variant="heading" color={color}>
              {value}
            </Text>
            <Text variant="caption" centred>
              {label}
            </Text>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, alignItems: 'center' },
});
