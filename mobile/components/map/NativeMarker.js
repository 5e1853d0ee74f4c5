import { memo } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { MarkerPicture } from './MarkerPicture';
import { useSnapshotTracking } from './useSnapshotTracking';

// Drawn by `npm run pins:draw`.
const PIN_ICONS = {
  fresh: require('../../assets/pins/fresh.png'),
  freshDaysOff: require('../../assets/pins/freshDaysOff.png'),
  freshNights: require('../../assets/pins/freshNights.png'),
  freshRecheck: require('../../assets/pins/freshRecheck.png'),
  freshAuthor: require('../../assets/pins/freshAuthor.png'),
  freshUnconfirmed: require('../../assets/pins/freshUnconfirmed.png'),
  ageing: require('../../assets/pins/ageing.png'),
  ageingUnconfirmed: require('../../assets/pins/ageingUnconfirmed.png'),
  stale: require('../../assets/pins/stale.png'),
  staleUnconfirmed: require('../../assets/pins/staleUnconfirmed.png'),
  listed: require('../../assets/pins/listed.png'),
  tooShort: require('../../assets/pins/tooShort.png'),
  outsideHours: require('../../assets/pins/outsideHours.png'),
  underReview: require('../../assets/pins/underReview.png'),
  disputed: require('../../assets/pins/disputed.png'),
  reportedPaid: require('../../assets/pins/reportedPaid.png'),
};

/**
 * Plain pins are bundled icons on Android, which spares it their snapshots. On iOS the `image` prop
 * silently draws nothing.
 */
export const NativeMarker = memo(function NativeMarker({ drawing, isTitled, onPress }) {
  const { lat, lon, side, anchorY } = drawing;
  const image = Platform.OS === 'android' ? PIN_ICONS[drawing.plainState] : undefined;
  const isTracking = useSnapshotTracking(!image);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: side * (0.5 - anchorY) }}
      title={isTitled ? drawing.label : undefined}
      image={image}
      tracksViewChanges={isTracking}
      zIndex={drawing.zIndex}
      opacity={drawing.opacity}
      testID={drawing.testID}
      stopPropagation
      onPress={() => onPress(drawing)}
    >
      {!image && (
        <View collapsable={false} style={{ width: side, height: side }}>
          <MarkerPicture {...drawing.picture} />
        </View>
      )}
    </Marker>
  );
});
