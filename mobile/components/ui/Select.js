import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { sizes, space, type } from '../../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The platform's own picker in a pill, under its label. `options` are `{ value, title }`. */
export function Select({ label, options, value, onChange, error, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {/* On iOS the picker's name never reaches its wheel, so VoiceOver needs this one. */}
      <Text variant="section" aria-hidden={Platform.OS !== 'ios'}>
        {label}
      </Text>
      <View style={[styles.pill, Boolean(error) && styles.wrong]}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={onChange}
          dropdownIconColor={colors.muted}
          style={styles.picker}
          itemStyle={styles.item}
          {...props}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.title} />
          ))}
        </Picker>
      </View>
      {Boolean(error) && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.xs + 2 },
  pill: {
    paddingHorizontal: space.md,
    borderRadius: sizes.field / 2,
    borderWidth: 1.5,
    borderColor: colors.field,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  wrong: { borderColor: colors.destructive },
  picker: {
    minHeight: sizes.field,
    borderWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontSize: type.body.fontSize,
  },
  item: { color: colors.text, fontSize: type.body.fontSize },
}));
