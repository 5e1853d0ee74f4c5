import { SPOT_KINDS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { kindIcon } from '../spot/kindIcon';
import { ChipGroup } from '../ui/ChipGroup';
import { ErrorText } from '../ui/ErrorText';

export function KindPicker({ value, onChange, isChecked }) {
  const { t } = useTranslation();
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
      {isChecked && !value && <ErrorText>{t('adding.kind.required')}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
});
