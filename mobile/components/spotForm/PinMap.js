import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePins } from '../../hooks/usePins';
import { colors, sizes, space } from '../../theme';
import { MapCanvas } from '../map/MapCanvas';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Crosshair } from './Crosshair';

const INSETS = { top: 0, bottom: space.lg };

/** The map under the crosshair, with the other spots on it. `placement` is `usePinPlacement`'s. */
export function PinMap({ draft, placement, hasMap, onHasMap }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const allPins = usePins();
  const pins = useMemo(() => allPins.filter(({ id }) => id !== draft.id), [allPins, draft.id]);
  const aimHint = !draft.isTouched && t('adding.map.aim');

  return (
    // Apple Maps centres on the part inside the safe area, which must be where the crosshair is.
    <View style={[styles.area, { marginTop: top }]}>
      <View
        style={styles.map}
        onTouchStart={placement.noteTouch}
        onPointerDown={placement.noteTouch}
      >
        <MapCanvas
          {...placement.mapProps}
          pins={pins}
          insets={INSETS}
          onReady={() => onHasMap(true)}
          onUnavailable={() => onHasMap(false)}
        />
      </View>
      {hasMap ? (
        <Crosshair hint={placement.isCoarse ? t('adding.map.zoomIn') : aimHint} />
      ) : (
        <View style={styles.unavailable}>
          <Text variant="muted" centred>
            {t('adding.map.unavailable')}
          </Text>
        </View>
      )}
      <IconButton
        raised
        icon={placement.isLocating ? 'hourglass-outline' : 'navigate'}
        color={colors.locate}
        label={t('adding.map.myLocation')}
        onPress={placement.placeAtMyLocation}
        style={styles.locate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginBottom: -space.lg },
  map: { flex: 1 },
  unavailable: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingTop: sizes.header,
    paddingHorizontal: sizes.touch + space.xl,
    backgroundColor: colors.field,
  },
  locate: { position: 'absolute', top: sizes.header + space.md, left: space.md },
});
