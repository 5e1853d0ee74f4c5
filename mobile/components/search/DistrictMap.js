import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSpot } from '../../stores/navigation/openSpot';
import { radius, sizes } from '../../theme';
import { viewOfBox } from '../../utils/map/mapView';
import { MapCanvas } from '../map/MapCanvas';

/** A small map around `box`. It gives its room to the list on a phone that cannot draw it. */
export function DistrictMap({ box, outline, pins }) {
  const [size, setSize] = useState(null);
  const [isAvailable, setAvailable] = useState(true);
  if (!isAvailable) return null;
  const view = size && viewOfBox(box, size);
  return (
    <View
      testID="district-map"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {view && (
        <MapCanvas
          initialView={{ ...view, zoom: Math.floor(view.zoom) }}
          pins={pins}
          outline={outline}
          onSelect={(spotId) => spotId && openSpot(spotId)}
          onUnavailable={() => setAvailable(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: sizes.picture, borderRadius: radius.card, overflow: 'hidden' },
});
