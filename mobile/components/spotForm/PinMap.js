import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePins } from '../../hooks/usePins';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { MapCanvas } from '../map/MapCanvas';
import { IconButton } from '../ui/IconButton';
import { Text, TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { Crosshair } from './Crosshair';

const INSETS = { top: 0, bottom: space.lg };

/** The map under the crosshair, with the other spots on it. `placement` is `usePinPlacement`'s. */
export function PinMap({ draft, placement, hasMap, isBlank, onHasMap }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useScreenInsets();
  const allPins = usePins();
  const pins = useMemo(() => allPins.filter(({ id }) => id !== draft.id), [allPins, draft.id]);

  function findHint() {
    if (placement.isCoarse) return t('adding.map.zoomIn');
    if (isBlank) return !draft.isPlaced && t('adding.map.blank');
    return !draft.isTouched && t('adding.map.aim');
  }

  return (
    // Below the header, since Apple Maps moves its centre when it reaches under the status bar.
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
      <TextScaleLimit value={TEXT_SCALES.overlay}>
        {hasMap ? (
          <Crosshair hint={findHint()} />
        ) : (
          <View style={styles.unavailable}>
            <Text variant="muted" centred>
              {t('adding.map.unavailable')}
            </Text>
          </View>
        )}
      </TextScaleLimit>
      <IconButton
        raised
        icon="navigate"
        busy={placement.isLocating}
        color={colors.locate}
        label={t('adding.map.myLocation')}
        onPress={placement.placeAtMyLocation}
        style={styles.locate}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  area: { flex: 1, marginBottom: -space.lg },
  map: { flex: 1 },
  unavailable: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: sizes.touch + space.xl,
    backgroundColor: colors.field,
  },
  locate: { position: 'absolute', top: space.md, left: space.md },
}));
