import { SPOT_KINDS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { changeFilters, useMapStore } from '../../stores/map/view';
import { space } from '../../theme';
import { hasFilters, NO_FILTERS } from '../../utils/pins/pinFilters';
import { Chip } from '../ui/Chip';

/**
 * `needsCheck` and `onNeedsCheck` add that filter, which is the caller's own. No spot is both
 * confirmed and in need of a check, so each of the two turns the other off.
 */
export function FilterChips({ inset = space.lg, needsCheck = false, onNeedsCheck }) {
  const { t } = useTranslation();
  const filters = useMapStore((state) => state.filters);
  const { kinds, confirmedOnly, noBarrier } = filters;
  const toggled = (kind) =>
    kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind];

  function change(changes, nextNeedsCheck = needsCheck) {
    changeFilters(changes);
    onNeedsCheck?.(nextNeedsCheck);
  }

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
        selected={!hasFilters(filters) && !needsCheck}
        onPress={() => change(NO_FILTERS, false)}
      />
      {onNeedsCheck && (
        <Chip
          title={t('map.nearby.needsCheck')}
          icon="help-circle-outline"
          selected={needsCheck}
          onPress={() => change({ confirmedOnly: false }, !needsCheck)}
        />
      )}
      <Chip
        title={t('map.filters.confirmedOnly')}
        icon="checkmark-circle-outline"
        selected={confirmedOnly}
        onPress={() => change({ confirmedOnly: !confirmedOnly }, false)}
      />
      <Chip
        title={t('map.filters.noBarrier')}
        selected={noBarrier}
        onPress={() => change({ noBarrier: !noBarrier })}
      />
      {SPOT_KINDS.map((kind) => (
        <Chip
          key={kind}
          title={t(`common.kinds.${kind}`)}
          selected={kinds.includes(kind)}
          onPress={() => change({ kinds: toggled(kind) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: space.sm },
});
