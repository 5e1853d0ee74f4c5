import { countCharacters } from '@free-parking-map/rules';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, sizes, space, type } from '../../theme';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text, TEXT_SCALES } from './Text';

/**
 * A pill field with its label, and its error or hint beneath. `limit` shows a counter and never
 * cuts the text. `trailing` is a control inside the pill.
 */
export function Field({
  label,
  hideLabel,
  icon,
  trailing,
  hint,
  error,
  limit,
  value,
  multiline,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const length = limit ? countCharacters(value.trim()) : 0;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="section" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.pill,
          multiline && styles.box,
          focused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={TEXT_SCALES.page}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.lines, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error || hint || limit) && (
        <View style={styles.notes}>
          {error ? (
            <ErrorText style={styles.note}>{error}</ErrorText>
          ) : (
            <Text variant="muted" style={styles.note}>
              {hint}
            </Text>
          )}
          {Boolean(limit) && (
            <Text variant="muted" color={length > limit ? colors.destructive : undefined}>
              {`${length}/${limit}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.xs + 2 },
  pill: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: sizes.field / 2,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  box: { paddingVertical: space.md, borderRadius: radius.card },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {
    minHeight: type.body.lineHeight * 4,
    paddingVertical: 0,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  notes: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
  note: { flex: 1 },
}));
