import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataBadge } from '../components/map/DataBadge';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapCards } from '../components/map/MapCards';
import { MapControls } from '../components/map/MapControls';
import { NearestSpots } from '../components/map/NearestSpots';
import { PreviewSheet } from '../components/map/PreviewSheet';
import { ReturnCard } from '../components/spot/ReturnCard';
import { DestinationCard, useDestinationCardHeight } from '../components/trip/DestinationCard';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { useBestSpots } from '../hooks/useBestSpots';
import { useDestination } from '../hooks/useDestination';
import { useMapCamera } from '../hooks/useMapCamera';
import { useFollowDriver, useMyLocation } from '../hooks/useMyLocation';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useShownPins } from '../hooks/useShownPins';
import { themedStyles } from '../hooks/useTheme';
import { withAccount } from '../stores/account/withAccount';
import { markPoint, selectSpot, useMapStore } from '../stores/map/view';
import { useDestinations } from '../stores/trip/destination';
import { sizes, space } from '../theme';

// The chips, the badge, the round buttons and a selected pin between them.
const ROOM_FOR_CONTROLS = 5 * sizes.touch;

// The card of a long press, and the row of buttons over it.
const PRESSED_POINT_COVER = 4 * sizes.touch;

const closePreview = () => selectSpot(null);

const MapHeader = memo(function MapHeader({ navigation }) {
  const { t } = useTranslation();
  const addButton = (
    <IconButton
      icon="add"
      size={sizes.icon + space.sm}
      label={t('map.addSpot')}
      onPress={() => withAccount(() => navigation.navigate('SpotForm'))}
    />
  );
  return <Header actions={addButton} />;
});

function ListInPlaceOfMap() {
  const { t } = useTranslation();
  const styles = useStyles();
  const destination = useDestination();
  const header = (
    <View style={styles.listHeader}>
      <Text variant="muted">{t('map.unavailable')}</Text>
      <DataBadge />
      {destination && <DestinationCard destination={destination} />}
      <ReturnCard />
    </View>
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.list]}>
      <NearestSpots key={destination?.label} header={header} />
    </View>
  );
}

/** How much of the map's head and foot is covered. `sheetHeight` is null with no preview open. */
function useCoveredParts(controlsHeight, sheetHeight) {
  const { top, bottom } = useScreenInsets();
  const { height } = useWindowDimensions();
  const cardHeight = useDestinationCardHeight();
  const hasCard = useDestinations(({ destination, isFolded }) => Boolean(destination) && !isFolded);
  const hasPressedPoint = useMapStore((state) => Boolean(state.pressedPoint));
  const hasPreview = sheetHeight !== null;
  const foot = Math.max(bottom, sheetHeight);
  const room = height - top - foot;
  // On a small phone the preview leaves a strip of map, which goes to the pin.
  const isCramped = hasPreview && room < ROOM_FOR_CONTROLS;
  // Above the map's credit line.
  const cardsBottom = foot + space.xl;
  let [head, covered] = [sizes.touch, foot];
  if (isCramped) head = Math.min(sizes.touch, room - sizes.touch);
  else if (hasPreview) [head, covered] = [controlsHeight + sizes.touch, cardsBottom + sizes.touch];
  else if (hasPressedPoint) covered = cardsBottom + PRESSED_POINT_COVER;
  else if (hasCard) covered = cardsBottom + cardHeight;
  return {
    isCramped,
    insets: { top: top + head, bottom: covered, credit: foot },
    lane: { top, bottom: cardsBottom, room: height - top - controlsHeight - cardsBottom },
  };
}

export function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pins = useShownPins();
  const { fix } = useMyLocation();
  const destination = useDestination();
  const filters = useMapStore((state) => state.filters);
  const pressedPoint = useMapStore((state) => state.pressedPoint);
  const selectedId = useMapStore((state) => state.selectedId);
  const outline = useMapStore((state) => state.outline);
  const [initialView] = useState(() => useMapStore.getState().view);
  const [isUnavailable, setUnavailable] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(2 * sizes.touch);
  const best = useBestSpots(destination);
  const suggestedIds = useMemo(() => best.map(({ id }) => id), [best]);
  const { canvas, rememberView, goToMyLocation } = useMapCamera(best);
  const selected = useMemo(
    () => selectedId && pins.find(({ id }) => id === selectedId),
    [pins, selectedId],
  );
  const { isCramped, insets, lane } = useCoveredParts(
    controlsHeight,
    selected ? sheetHeight : null,
  );
  const flag = useMemo(
    () => (pressedPoint ? { ...pressedPoint, label: t('map.nearby.thisPoint') } : destination),
    [pressedPoint, destination, t],
  );
  const { lat, lon } = selected || pressedPoint || {};
  const anchor = selected || flag;
  const zoom = useCallback((steps) => canvas.current.zoomBy(steps, anchor), [canvas, anchor]);

  useFollowDriver();
  useEffect(() => {
    if (lat !== undefined) canvas.current.keepInView({ lat, lon });
  }, [canvas, lat, lon, insets.bottom]);

  return (
    <View style={styles.screen}>
      <MapHeader navigation={navigation} />
      <MapCanvas
        ref={canvas}
        initialView={initialView}
        pins={pins}
        filters={filters}
        selectedId={selectedId}
        suggestedIds={suggestedIds}
        fix={fix}
        place={flag}
        outline={outline}
        insets={insets}
        onViewChange={rememberView}
        onSelect={selectSpot}
        onLongPress={markPoint}
        onOpenStack={(point) => navigation.navigate('Nearby', point)}
        onUnavailable={() => setUnavailable(true)}
        onReady={() => setUnavailable(false)}
      />
      {isUnavailable && <ListInPlaceOfMap />}
      {!isUnavailable && !isCramped && (
        <>
          <MapControls onHeight={setControlsHeight} />
          <MapCards
            {...lane}
            isOverPreview={Boolean(selected)}
            onZoom={zoom}
            onLocate={goToMyLocation}
          />
        </>
      )}
      {Boolean(selected) && (
        <PreviewSheet spotId={selected.id} onClose={closePreview} onHeight={setSheetHeight} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  listHeader: { gap: space.sm },
  list: { backgroundColor: colors.surface },
}));
