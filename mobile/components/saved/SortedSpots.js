import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyLocation } from '../../hooks/useMyLocation';
import { showSpotsOnMap, useMapStore } from '../../stores/map/view';
import { space } from '../../theme';
import { idsByDistance } from '../../utils/pins/ownSpots';
import { FIRST_ROWS, SpotList } from '../spot/SpotList';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SavedRow } from './SavedRow';

const ORDERS = ['need', 'distance'];
const NONE = [];

/** For the header of such a list: opens the Map with its spots alone. */
export function OnMapButton({ pins, title }) {
  const { t } = useTranslation();
  if (pins.length === 0) return null;
  const show = () => showSpotsOnMap({ ids: pins.map(({ id }) => id), title });
  return <IconButton icon="map-outline" label={t('saved.onMap')} onPress={show} />;
}

/** Favourites or own spots: in the order of `ids`, which is by need, or by distance. */
export function SortedSpots({ pins, ids, lostIds = NONE, canName, heading, empty }) {
  const { t } = useTranslation();
  const { driver, locateQuietly } = useMyLocation();
  // The map's centre when the driver asked for distances. It stands in until there is a position.
  const [centre, setCentre] = useState(null);
  const origin = centre && (driver ?? centre);
  const sorted = useMemo(
    () => (origin ? [...new Set([...idsByDistance(pins, origin), ...lostIds])] : ids),
    [origin, pins, ids, lostIds],
  );

  function choose(order) {
    setCentre(order === 'distance' ? { ...useMapStore.getState().view, kind: 'centre' } : null);
    if (order === 'distance') locateQuietly();
  }

  const header = (
    <>
      {heading}
      {pins.length > 1 && (
        <View role="radiogroup" aria-label={t('saved.order')} style={styles.orders}>
          {ORDERS.map((order) => (
            <Chip
              key={order}
              role="radio"
              title={t(`saved.orders.${order}`)}
              selected={(order === 'distance') === Boolean(origin)}
              onPress={() => choose(order)}
            />
          ))}
        </View>
      )}
    </>
  );
  return (
    <SpotList
      ids={sorted}
      initialNumToRender={FIRST_ROWS}
      header={header}
      empty={empty}
      renderItem={({ item }) => <SavedRow spotId={item} from={origin} canName={canName} />}
    />
  );
}

const styles = StyleSheet.create({
  orders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
