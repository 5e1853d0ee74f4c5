import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataBadge } from '../components/map/DataBadge';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapCards } from '../components/map/MapCards';
import { MapControls } from '../components/map/MapControls';
import { NearestSpots } from '../components/map/NearestSpots';
import { PreviewSheet } from '../components/map/PreviewSheet';
import { ReturnCard } from '../components/spot/ReturnCard';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMyLocation } from '../hooks/useMyLocation';
import { usePins } from '../hooks/usePins';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { themedStyles } from '../hooks/useTheme';
import { withAccount } from '../stores/account/withAccount';
import { selectSpot, useMapStore } from '../stores/map/view';
import { sizes, space } from '../theme';

// The chips, the round buttons and a selected pin beneath them.
const ROOM_FOR_CONTROLS = 5 * sizes.touch;

const closePreview = () => selectSpot(null);

function ListInPlaceOfMap({ place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <View>
      <Text variant="muted">{t('map.unavailable')}</Text>
      <DataBadge />
      <ReturnCard />
    </View>
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.list]}>
      <NearestSpots key={place?.label} place={place ?? undefined} header={header} />
    </View>
  );
}

export function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  const { height } = useWindowDimensions();
  const pins = usePins();
  const { fix } = useMyLocation();
  const filters = useMapStore((state) => state.filters);
  const place = useMapStore((state) => state.place);
  const selectedId = useMapStore((state) => state.selectedId);
  const [initialView] = useState(() => useMapStore.getState().view);
  const [isUnavailable, setUnavailable] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { canvas, rememberView, goToMyLocation } = useMapCamera();
  const selected =
    selectedId && !isUnavailable ? pins.find(({ id }) => id === selectedId) : undefined;
  const covered = selected ? Math.max(bottom, sheetHeight) : bottom;
  const room = height - top - covered;
  // On a small phone the preview leaves a strip of map, which goes to the pin.
  const isCramped = Boolean(selected) && room < ROOM_FOR_CONTROLS;
  // As far as there is room, a selected pin stays clear of where the chips and the badge stand.
  const clearance = selected ? Math.min(3 * sizes.touch, room - sizes.touch) : sizes.touch;
  const { lat, lon } = selected ?? {};

  useEffect(() => {
    if (lat !== undefined) canvas.current.keepInView({ lat, lon });
  }, [canvas, lat, lon, covered]);

  const addSpot = () => withAccount(() => navigation.navigate('SpotForm'));
  return (
    <View style={styles.screen}>
      <Header
        actions={
          <IconButton
            icon="add"
            size={sizes.icon + space.sm}
            label={t('map.addSpot')}
            onPress={addSpot}
          />
        }
      />
      <MapCanvas
        ref={canvas}
        initialView={initialView}
        pins={pins}
        filters={filters}
        selectedId={selectedId}
        fix={fix}
        place={place}
        insets={{ top: top + clearance, bottom: covered }}
        onViewChange={rememberView}
        onSelect={selectSpot}
        onOpenStack={(point) => navigation.navigate('Nearby', point)}
        onUnavailable={() => setUnavailable(true)}
        onReady={() => setUnavailable(false)}
      />
      {isUnavailable && <ListInPlaceOfMap place={place} />}
      {!isUnavailable && !isCramped && <MapControls onLocate={goToMyLocation} />}
      {!isUnavailable && !selected && <MapCards />}
      {selected && (
        <PreviewSheet
          spotId={selected.id}
          from={fix?.doubtful ? undefined : (fix ?? undefined)}
          onClose={closePreview}
          onHeight={setSheetHeight}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  list: { backgroundColor: colors.surface },
}));
