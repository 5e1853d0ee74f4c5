import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDestination } from '../../hooks/useDestination';
import { useHeldWhileTouched } from '../../hooks/useHeldWhileTouched';
import { useMyLocation } from '../../hooks/useMyLocation';
import { useShownPins } from '../../hooks/useShownPins';
import { useStay } from '../../hooks/useStay';
import { useMapStore } from '../../stores/map/view';
import { space } from '../../theme';
import { nearestPinIds } from '../../utils/pins/nearestPins';
import { hasFilters } from '../../utils/pins/pinFilters';
import { describeAge, describeFixTrouble } from '../../utils/wording/tripWords';
import { Note } from '../spot/Note';
import { SpotList } from '../spot/SpotList';
import { ParkingTimeInView } from '../spot/TrustBadge';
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
  if (hasFilters(filters))
    return <EmptyState icon="funnel-outline" title={t('map.filters.noMatch')} />;
  return <EmptyState icon="checkmark-circle-outline" title={t('map.nearby.allChecked')} />;
}

function LocationWarning({ fix, driver }) {
  const { t } = useTranslation();
  const warnings = [
    fix && describeFixTrouble(fix),
    driver?.ageMs && t('trip.oldPosition', { ago: describeAge(driver.ageMs) }),
  ].filter(Boolean);
  return warnings.length > 0 && <Note icon="warning-outline">{warnings.join(' ')}</Note>;
}

/** What the list is measured from when it is not the driver. */
function usePlace(point) {
  const { t } = useTranslation();
  const destination = useDestination();
  const centre = useMapStore((state) => state.view);
  return useMemo(() => {
    if (point) return { ...point, kind: 'point', label: t('map.nearby.thisPoint') };
    return destination ?? { ...centre, kind: 'centre', label: t('map.nearby.fromCentre') };
  }, [point, destination, centre, t]);
}

/** The spots nearest to the driver, `point`, the destination or the map's centre, under the map's filters. */
export function NearestSpots({ point, header }) {
  const { t } = useTranslation();
  const pins = useShownPins();
  const stay = useStay();
  const place = usePlace(point);
  const location = useMyLocation();
  const { held, touchProps, letGo } = useHeldWhileTouched(location);
  const filters = useMapStore((state) => state.filters);
  const [wantsDriver, setWantsDriver] = useState(
    () => place.kind === 'centre' && Boolean(location.fix) && !useMapStore.getState().movedAt,
  );
  const [needsCheck, setNeedsCheck] = useState(false);
  const origin = (wantsDriver && held.driver) || place;
  const ids = useMemo(
    () => nearestPinIds(pins, origin, { filters, needsCheck, stay }),
    [pins, origin, filters, needsCheck, stay],
  );

  async function measureFromDriver() {
    setWantsDriver(true);
    letGo();
    await location.locate();
  }

  const choices = (
    <View>
      {header}
      <View role="radiogroup" aria-label={t('map.nearby.origin')} style={styles.row}>
        <Chip
          role="radio"
          title={t(location.isLocating ? 'map.nearby.locating' : 'map.nearby.fromMe')}
          selected={origin !== place}
          style={styles.fromMe}
          onPress={measureFromDriver}
        />
        <Chip
          role="radio"
          titleLines={1}
          title={place.label}
          selected={origin === place}
          style={styles.origin}
          onPress={() => setWantsDriver(false)}
        />
      </View>
      <View style={styles.edgeToEdge}>
        <FilterChips inset={space.gutter} needsCheck={needsCheck} onNeedsCheck={setNeedsCheck} />
      </View>
      {wantsDriver && <LocationWarning {...held} />}
    </View>
  );
  const empty = (
    <OnceSynced>
      <NothingListed hasPins={pins.length > 0} filters={filters} />
    </OnceSynced>
  );
  return (
    <ParkingTimeInView value>
      <SpotList ids={ids} from={origin} header={choices} empty={empty} {...touchProps} />
    </ParkingTimeInView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  fromMe: { flexGrow: 1, maxWidth: '55%' },
  origin: { flexGrow: 1, flexShrink: 1 },
  edgeToEdge: { marginHorizontal: -space.gutter },
});
