// react-native-maps 1.29, with the limits read from its Android and iOS sources. What would crash
// or silently draw nothing on a phone throws here.
import { TILE_SIZE_PX } from '@free-parking-map/rules';
import { act, screen } from '@testing-library/react-native';
import { Children, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions, Platform, View } from 'react-native';

const MAX_MARKERS = 155;

/**
 * Set `becomesReady` to false for a phone with no Play services, and `settlesEarly` for a map that
 * reports where it is before it has made the move it was given.
 */
export const maps = { becomesReady: true, settlesEarly: false };

function refuse(isBroken, why) {
  if (isBroken) throw new Error(`react-native-maps on ${Platform.OS}: ${why}`);
}

const zoomOf = ({ longitudeDelta }) =>
  Math.log2((360 * Dimensions.get('window').width) / 256 / longitudeDelta);

function zoomedTo(region, zoom) {
  const scale = 2 ** (zoomOf(region) - zoom);
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...region,
    latitudeDelta: latitudeDelta * scale,
    longitudeDelta: longitudeDelta * scale,
  };
}

export default function MapView({ ref, children, ...props }) {
  const isAndroid = Platform.OS === 'android';
  const [isReady, setReady] = useState(false);
  const [region, setRegion] = useState(props.initialRegion);
  const latest = useRef(props);
  latest.current = props;
  const { hasGoogleMapsKey } = require('expo-constants').default.expoConfig.extra;
  refuse(isAndroid && !hasGoogleMapsKey, 'the map crashes without a Google key');
  refuse(!isAndroid && props.mapType === 'none', 'mapType "none" is Android only');
  refuse(Children.toArray(children).length > MAX_MARKERS, 'too many markers');

  function withinZoomLimits(wanted) {
    // Apple Maps' limits are counted in tiles of 512 points.
    const [min, max] = [props.minZoomLevel, props.maxZoomLevel].map((zoom) => zoom + !isAndroid);
    const zoom = zoomOf(wanted);
    return zoomedTo(wanted, Math.min(max, Math.max(min, zoom)));
  }

  function settle(wanted, isGesture) {
    refuse(!Object.values(wanted).every(Number.isFinite), 'a region must be finite');
    const next = withinZoomLimits(wanted);
    setRegion(next);
    // Apple Maps never sets isGesture.
    latest.current.onRegionChangeComplete(next, { isGesture: isAndroid && isGesture });
  }

  // A command sent before the map is ready is dropped.
  useImperativeHandle(ref, () => ({
    animateToRegion: (next) => isReady && settle(maps.settlesEarly ? region : next, false),
  }));
  useEffect(() => setReady(maps.becomesReady), []);
  useEffect(() => {
    if (isReady) latest.current.onMapReady();
  }, [isReady]);

  function drag(next) {
    latest.current.onPanDrag?.();
    settle(next, true);
  }

  return (
    <View
      testID="map"
      region={region}
      onDrag={drag}
      onMapReady={props.onMapReady}
      onPress={props.onPress}
    >
      {isReady ? children : null}
    </View>
  );
}

export function UrlTile(props) {
  const [mounted] = useState(props);
  const { tileCachePath: path, offlineMode } = props;
  refuse(path && !offlineMode, 'an online layer writes any answer into its cache path');
  refuse(path && !/^\/[^%]*$/.test(path), 'the cache path must be plain and decoded');
  refuse(path !== mounted.tileCachePath, 'the cache path is fixed at mount');
  refuse(offlineMode !== mounted.offlineMode, 'the caching mode is fixed at mount');
  refuse('minimumZ' in props, 'Android throws below minimumZ');
  refuse(props.tileSize !== TILE_SIZE_PX, 'tileSize must match the real pixels');
  refuse(!/^https?:\/\/.*\{z\}\/\{x\}\/\{y\}/.test(props.urlTemplate), 'the URL must be absolute');
  return <View testID={offlineMode ? 'pack-layer' : 'online-layer'} {...props} />;
}

export function Marker({ children, onPress, ...props }) {
  refuse(Platform.OS === 'ios' && props.image, 'the image prop draws nothing');
  refuse(!props.image && !children, 'this would be the default red marker');
  refuse(props.tracksViewChanges === undefined, 'Android would snapshot it on every frame');
  refuse(props.accessibilityLabel, 'a name given to the marker itself reaches no screen reader');
  // Both platforms can report the same tap to the map too.
  function press() {
    onPress();
    screen.getAllByTestId('map').at(-1).props.onPress();
  }
  return (
    <View {...props} onPress={press}>
      {children}
    </View>
  );
}

const topMap = () => screen.getAllByTestId('map').at(-1);

/** Where the map in view looks. */
export function mapView() {
  const { region } = topMap().props;
  return { lat: region.latitude, lon: region.longitude, zoom: zoomOf(region) };
}

/** Moves the map in view as a finger does. */
export function dragMapTo({ lat, lon, zoom = mapView().zoom }) {
  const { region, onDrag } = topMap().props;
  act(() => onDrag({ ...zoomedTo(region, zoom), latitude: lat, longitude: lon }));
}
