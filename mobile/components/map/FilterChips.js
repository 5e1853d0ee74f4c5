import { SPOT_KINDS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { changeFilters, useMapStore } from '../../stores/map';
import { space } from '../../theme';
import { hasFilters, NO_FILTERS } from '../../utils/pinFilters';
import { Chip } from '../ui/Chip';

/** `children` are chips of the caller's own, placed after "All". */
export function FilterChips({ inset = space.lg, children }) {
  const { t } = useTranslation();
  const filters = useMapStore((state) => state.filters);
  const { kinds, confirmedOnly } = filters;
  const toggled = (kind) =>
    kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind];
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.filters.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      <Chip
        title={t('map.filters.all')}
        selected={!hasFilters(filters)}
        onPress={() => changeFilters(NO_FILTERS)}
      />
      {children}
      <Chip
        title={t('map.filters.confirmedOnly')}
        icon="checkmark-circle-outline"
        selected={confirmedOnly}
        onPress={() => changeFilters({ confirmedOnly: !confirmedOnly })}
      />
      {SPOT_KINDS.map((kind) => (
        <Chip
          key={kind}
          title={t(`common.kinds.${kind}`)}
          selected={kinds.includes(kind)}
          onPress={() => changeFilters({ kinds: toggled(kind) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: space.sm },
});
