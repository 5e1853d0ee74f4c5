import { isInMoscow } from '@free-parking-map/rules';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useStay } from '../../hooks/useStay';
import { useShownPins } from '../../hooks/useShownPins';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useSyncState } from '../../hooks/useSyncState';
import { moveMapWhenShown, CITY_VIEW, useMapStore } from '../../stores/map/view';
import { shadows, space } from '../../theme';
import { passesFilters } from '../../utils/pins/pinFilters';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';
import { TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { DataBadge } from './DataBadge';
import { FilterChips } from './FilterChips';

/** Says why the map has no pins, where the badge does not. */
function EmptyMapHint() {
  const { t } = useTranslation();
  const pins = useShownPins();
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
export const MapControls = memo(function MapControls({ onHeight }) {
  const { top } = useScreenInsets();
  return (
    <TextScaleLimit value={TEXT_SCALES.overlay}>
      <View
        style={[styles.controls, { top }]}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && onHeight(nativeEvent.layout.height)
        }
      >
        <FilterChips />
        <View style={styles.notices}>
          <DataBadge />
          <EmptyMapHint />
        </View>
      </View>
    </TextScaleLimit>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  notices: {
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'flex-end', pointerEvents: 'none', ...shadows.control },
});
