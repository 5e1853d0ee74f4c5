import { REPORT_REASONS } from '@free-parking-map/rules';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { sizes, space, type } from '../../theme';
import { Text } from '../ui/Text';

/** `reason` is '' until the driver chooses, so that no report goes with a reason they did not. */
export function ReasonPicker({ reason, onChange, error }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="section" aria-hidden>
        {t('moderation.report.reason')}
      </Text>
      <View style={[styles.pill, Boolean(error) && styles.wrong]}>
        <Picker
          testID="report-reason"
          accessibilityLabel={t('moderation.report.reason')}
          selectedValue={reason}
          onValueChange={onChange}
          dropdownIconColor={colors.muted}
          style={styles.picker}
          itemStyle={styles.item}
        >
          <Picker.Item value="" label={t('moderation.report.chooseReason')} />
          {REPORT_REASONS.map((value) => (
            <Picker.Item key={value} value={value} label={t(`moderation.reasons.${value}`)} />
          ))}
        </Picker>
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="muted" color={colors.destructive}>
          {error}
        </Text>
      )}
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
