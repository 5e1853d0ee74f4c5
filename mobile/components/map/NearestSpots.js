import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyLocation } from '../../hooks/useMyLocation';
import { useStay } from '../../hooks/useStay';
import { usePins } from '../../hooks/usePins';
import { changeFilters, useMapStore } from '../../stores/map/view';
import { space } from '../../theme';
import { nearestPinIds } from '../../utils/pins/nearestPins';
import { hasFilters, NO_FILTERS } from '../../utils/pins/pinFilters';
import { SpotList } from '../spot/SpotList';
import { OnceSynced } from '../sync/OnceSynced';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { FilterChips } from './FilterChips';

function NothingListed({ hasPins, filters }) {
  const { t } = useTranslation();
  if (!hasPins) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('map.nearby.empty')}
        message={t('map.nearby.emptyHint')}
      />
    );
  }
  if (!hasFilters(filters))
    return <EmptyState icon="checkmark-circle-outline" title={t('map.nearby.allChecked')} />;
  const action = { title: t('map.filters.reset'), onPress: () => changeFilters(NO_FILTERS) };
  return <EmptyState icon="funnel-outline" title={t('map.filters.noMatch')} action={action} />;
}

/** The spots nearest to the driver, or to `place` (the map's centre by default), under the map's filters. */
export function NearestSpots({ place, header }) {
  const { t } = useTranslation();
  const pins = usePins();
  const stay = useStay();
  const { fix, status, locate } = useMyLocation();
  const filters = useMapStore((state) => state.filters);
  const centre = useMapStore((state) => state.view);
  const [wantsFix, setWantsFix] = useState(
    () => !place && fix?.doubtful === false && !useMapStore.getState().movedAt,
  );
  const [needsCheck, setNeedsCheck] = useState(false);
  const isFromFix = wantsFix && Boolean(fix);
  const origin = isFromFix ? fix : (place ?? centre);
  const ids = useMemo(
    () => nearestPinIds(pins, origin, { filters, needsCheck, stay }),
    [pins, origin, filters, needsCheck, stay],
  );

  const choices = (
    <View>
      {header}
      <View role="radiogroup" aria-label={t('map.nearby.origin')} style={styles.row}>
        <Chip
          role="radio"
          title={t(status === 'locating' ? 'map.nearby.locating' : 'map.nearby.fromMe')}
          selected={isFromFix}
          style={styles.fromMe}
          onPress={async () => setWantsFix(Boolean(await locate()))}
        />
        <Chip
          role="radio"
          titleLines={1}
          title={place ? (place.label ?? t('map.nearby.thisPoint')) : t('map.nearby.fromCentre')}
          selected={!isFromFix}
          style={styles.origin}
          onPress={() => setWantsFix(false)}
        />
      </View>
      <View style={styles.edgeToEdge}>
        <FilterChips inset={space.gutter} needsCheck={needsCheck} onNeedsCheck={setNeedsCheck} />
      </View>
    </View>
  );
  const empty = (
    <OnceSynced>
      <NothingListed hasPins={pins.length > 0} filters={filters} />
    </OnceSynced>
  );
  return <SpotList ids={ids} from={origin} header={choices} empty={empty} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  fromMe: { flexGrow: 1, maxWidth: '55%' },
  origin: { flexGrow: 1, flexShrink: 1 },
  edgeToEdge: { marginHorizontal: -space.gutter },
});
