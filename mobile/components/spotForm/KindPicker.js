import { SPOT_KINDS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { kindIcon } from '../spot/kindIcon';
import { Chip } from '../ui/Chip';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

export function KindPicker({ value, onChange, isChecked }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.picker}>
      <SectionTitle>{t('adding.kind.label')}</SectionTitle>
      <View role="radiogroup" aria-label={t('adding.kind.label')} style={styles.kinds}>
        {SPOT_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            icon={kindIcon(kind)}
            title={t(`common.kinds.${kind}`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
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
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
