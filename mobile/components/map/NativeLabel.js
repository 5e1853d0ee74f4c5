import { RADIANS } from '@free-parking-map/rules';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useSnapshotTracking } from './useSnapshotTracking';

const CENTRE = { x: 0.5, y: 0.5 };
// Under every pin, so that Android gives a tap on both to the pin.
const Z_INDEX = -1;

/**
 * Android cuts a marker off at its frame, and draws it off centre if the unturned text sticks out.
 * iOS does neither, and a frame this small can catch no tap.
 */
function frameOf({ width, height, angle }) {
  if (Platform.OS === 'ios') return { width: 1, height: 1 };
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => Math.abs(ratio(angle * RADIANS)));
  return {
    width: Math.ceil(Math.max(width, width * cos + height * sin)),
    height: Math.ceil(Math.max(height, width * sin + height * cos)),
  };
}

/** One label of `chooseDetail`. It must be mounted anew when its look changes. */
export const NativeLabel = memo(function NativeLabel({ isTitled, ...label }) {
  const { kind, lat, lon, text, angle, size, width, height, colour, halo, plate } = label;
  const frame = frameOf(label);
  const place = {
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    width,
    height,
    backgroundColor: plate,
    transform: [{ rotate: `${angle}deg` }],
  };
  const ink = { fontSize: size, lineHeight: height, color: colour, textShadowColor: halo };
  return (
    <Marker
      testID={`label-${kind}`}
      coordinate={{ latitude: lat, longitude: lon }}
      title={isTitled ? text : undefined}
      anchor={CENTRE}
      zIndex={Z_INDEX}
      tracksViewChanges={useSnapshotTracking(true)}
    >
      <View aria-hidden collapsable={false} style={frame}>
        <View style={[styles.place, place]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, halo && styles.halo, ink]}
          >
            {text}
          </Text>
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', borderRadius: 4, pointerEvents: 'none' },
  text: { fontWeight: '600', textAlign: 'center' },
  // iOS draws no shadow without an offset.
  halo: { textShadowRadius: 2, textShadowOffset: { width: 0, height: 0 } },
});
