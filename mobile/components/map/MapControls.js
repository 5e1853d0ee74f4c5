import { isInMoscow } from '@free-parking-map/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useMyLocation } from '../../hooks/useMyLocation';
import { useStay } from '../../hooks/useStay';
import { usePins } from '../../hooks/usePins';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useSyncState } from '../../hooks/useSyncState';
import { useTheme } from '../../hooks/useTheme';
import { moveMapWhenShown, CITY_VIEW, useMapStore } from '../../stores/map/view';
import { shadows, space } from '../../theme';
import { passesFilters } from '../../utils/pins/pinFilters';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { DataBadge } from './DataBadge';
import { FilterChips } from './FilterChips';

/** Says why the map has no pins, where the badge does not. */
function EmptyMapHint() {
  const { t } = useTranslation();
  const pins = usePins();
  const stay = useStay();
  const filters = useMapStore((state) => state.filters);
  const isAway = useMapStore((state) => !isInMoscow(state.view));
  const { lastSyncedAt } = useSyncState();
  const { online } = useConnection();
  const hasPins = useMemo(
    () => pins.some((pin) => passesFilters(filters, pin, stay)),
    [pins, filters, stay],
  );
  if (isAway)
    return (
      <Button compact title={t('map.backToMoscow')} onPress={() => moveMapWhenShown(CITY_VIEW)} />
    );
  if (hasPins) return null;
  const hint = (key) => <Tag tone="info" title={t(key)} style={styles.hint} />;
  if (!lastSyncedAt) return online === false && hint('map.connectOnce');
  return hint(pins.length > 0 ? 'map.filters.noMatch' : 'map.noSpots');
}

/** What floats over the top of the map. */
export function MapControls({ onLocate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { top } = useScreenInsets();
  const isLocating = useMyLocation().status === 'locating';
  const place = useMapStore((state) => state.place);
  return (
    <TextScaleLimit value={TEXT_SCALES.overlay}>
      <View style={[styles.controls, { top }]}>
        <FilterChips />
        <View style={styles.row}>
          <View style={styles.column}>
            <IconButton
              raised
              icon="navigate"
              color={colors.locate}
              label={t('map.myLocation')}
              busy={isLocating}
              onPress={onLocate}
            />
            <IconButton
              raised
              icon="list"
              color={colors.primary}
              label={t('map.nearby.title')}
              onPress={() => navigation.navigate('Nearby', place ?? undefined)}
            />
          </View>
          <View style={[styles.column, styles.notices]}>
            <DataBadge />
            <EmptyMapHint />
          </View>
        </View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, gap: space.xs, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  column: { gap: space.sm, pointerEvents: 'box-none' },
  notices: { flex: 1, alignItems: 'flex-end' },
  hint: { alignSelf: 'flex-end', pointerEvents: 'none', ...shadows.control },
});
