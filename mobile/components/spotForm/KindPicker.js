import { SPOT_KINDS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { kindIcon } from '../spot/kindIcon';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

export function KindPicker({ value, onChange, isChecked }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.picker}>
      <ChipGroup
        label={t('adding.kind.label')}
        options={SPOT_KINDS.map((kind) => ({
          value: kind,
          icon: kindIcon(kind),
          title: t(`common.kinds.${kind}`),
        }))}
        value={value}
        onChange={onChange}
      />
      {isChecked && !value && (
        <Text role="alert" variant="muted" color={colors.destructive}>
          {t('adding.kind.required')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
});
