// react-native-maps 1.29, with the limits read from its Android and iOS sources. What would crash
// or silently draw nothing on a phone throws here.
import { MOSCOW_CENTRE, TILE_SIZE_PX } from '@free-parking-map/rules';
import { useIsFocused } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { fileSystem } from './fileSystem';

// Our own budgets; the window is a tablet's.
const SCREENS = (Dimensions.get('window').width * Dimensions.get('window').height) / (430 * 932);
const MOST = { pin: 155, label: 60 * SCREENS, shape: 400 * SCREENS + 20 };

/**
 * Set `becomesReady` to false for a phone with no Play services, `settlesEarly` for a map that
 * reports where it is before it has made the move it was given, and `swallowsMoves` for an Apple
 * map that does not report a move it was given. `height` is the room that the layout leaves it.
 */
export const maps = {};

export function resetMaps() {
  const { height } = Dimensions.get('window');
  Object.assign(maps, { becomesReady: true, settlesEarly: false, swallowsMoves: false, height });
}

const MapContext = createContext(null);

function refuse(isBroken, why) {
  if (isBroken) throw new Error(`react-native-maps on ${Platform.OS}: ${why}`);
}

const width = () => Dimensions.get('window').width;

/** Apple's camera sees 30 degrees from the top of the map to its foot. */
function zoomAtDistance(metres) {
  const metresPerPoint = (2 * metres * Math.tan(Math.PI / 12)) / Dimensions.get('window').height;
  const parallel = 40_075_017 * Math.cos((MOSCOW_CENTRE.lat * Math.PI) / 180);
  return Math.log2(parallel / 256 / metresPerPoint);
}

const zoomOf = ({ longitudeDelta }) => Math.log2((360 * width()) / 256 / longitudeDelta);

function zoomedTo(region, zoom) {
  const scale = 2 ** (zoomOf(region) - zoom);
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...region,
    latitudeDelta: latitudeDelta * scale,
    longitudeDelta: longitudeDelta * scale,
  };
}

/** A map shows the whole of the region that it is given, so either side may set its zoom. */
function fitted(region, height) {
  const cosine = Math.cos((region.latitude * Math.PI) / 180);
  const zoom = Math.log2((360 * height * cosine) / 256 / region.latitudeDelta);
  return zoomedTo(region, Math.min(zoom, zoomOf(region)));
}

export default function MapView({ ref, children, ...props }) {
  const isAndroid = Platform.OS === 'android';
  const [isReady, setReady] = useState(false);
  const height = () => Math.max(maps.height, StyleSheet.flatten(props.style).minHeight ?? 0);
  const [region, setRegion] = useState(() => fitted(props.initialRegion, height()));
  // Apple's `ignoreRegionChanges`, which outlasts an unreported move until the next one has ended.
  const isDeaf = useRef(false);
  const latest = useRef(props);
  latest.current = props;
  const { hasGoogleMapsKey } = require('expo-constants').default.expoConfig.extra;
  refuse(isAndroid && !hasGoogleMapsKey, 'the map crashes without a Google key');
  refuse(!isAndroid && props.mapType === 'none', 'mapType "none" is Android only');
  refuse(
    !isAndroid && (props.minZoomLevel ?? props.maxZoomLevel),
    'limits given as zoom levels can freeze the map',
  );
  const isDetached = !useIsFocused() && isAndroid;
  useEffect(() => refuse(isDetached, 'a detached map leaks and loses its markers'), [isDetached]);
  const [moves, setMoves] = useState(0);
  const [tally] = useState(() => ({ counts: {}, arrivals: 0 }));

  function withinZoomLimits(wanted) {
    const range = props.cameraZoomRange;
    const [min, max] = isAndroid
      ? [props.minZoomLevel, props.maxZoomLevel]
      : [range.maxCenterCoordinateDistance, range.minCenterCoordinateDistance].map(zoomAtDistance);
    return zoomedTo(wanted, Math.min(max, Math.max(min, zoomOf(wanted))));
  }

  function settle(wanted, isGesture) {
    refuse(!Object.values(wanted).every(Number.isFinite), 'a region must be finite');
    const next = withinZoomLimits(wanted);
    setRegion(next);
    setMoves((count) => count + 1);
    const isUnheard = isGesture ? isDeaf.current : !isAndroid && maps.swallowsMoves;
    isDeaf.current = isUnheard && !isGesture;
    if (isUnheard) return;
    // Apple Maps never sets isGesture.
    latest.current.onRegionChangeComplete(next, { isGesture: isAndroid && isGesture });
  }

  function animateToRegion(next, duration) {
    // A command sent before the map is ready is dropped.
    if (!isReady) return;
    refuse(isAndroid && height() === 0, 'a map with no size cannot be given a region');
    if (duration > 0) return settle(maps.settlesEarly ? region : fitted(next, height()), false);
    isDeaf.current = false;
    // The app jumps only for a jump's side effects, so it must not show.
    const points = (next.longitude - region.longitude) / (region.longitudeDelta / width());
    refuse(!(Math.abs(points) < 1), 'the map jumped');
    setMoves((count) => count + 1);
  }

  useImperativeHandle(ref, () => ({ animateToRegion }));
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
      onLongPress={props.onLongPress}
    >
      <MapContext value={{ tally, moves, zoom: zoomOf(region) }}>{isReady && children}</MapContext>
    </View>
  );
}

function useBudget(kind) {
  const { counts } = useContext(MapContext).tally;
  useLayoutEffect(() => {
    counts[kind] = (counts[kind] ?? 0) + 1;
    refuse(counts[kind] > MOST[kind], `too many of the kind ${kind}`);
    return () => counts[kind]--;
  }, [counts, kind]);
}

/**
 * Where an overlay lies. Apple Maps ignores zIndex, and puts one on top whenever its `look` is new.
 * Android goes by arrival among those of one zIndex.
 */
function useLevel(zIndex, look) {
  const { tally } = useContext(MapContext);
  const arrival = useRef({});
  if (arrival.current.look !== look) arrival.current = { look, level: ++tally.arrivals };
  return Platform.OS === 'ios' ? arrival.current.level : zIndex + arrival.current.level / 1e6;
}

function Shape(props) {
  useBudget('shape');
  refuse(props.tappable !== false, "a shape would take the map's taps");
  return <View {...props} level={useLevel(props.zIndex, JSON.stringify(props))} />;
}

export function Polygon(props) {
  refuse(
    [props.coordinates, ...props.holes].some((ring) => ring.length < 3),
    'a ring needs three corners',
  );
  refuse(!props.strokeColor, 'a polygon has a black edge by default');
  // Android's PolygonManager does not pass zIndex on.
  return <Shape {...props} zIndex={0} />;
}

export function Polyline(props) {
  refuse(props.coordinates.length < 2, 'a line needs two points');
  // A line that changes its place among the children is drawn anew from its first options.
  const look = `${props.strokeColor}/${props.strokeWidth}/${props.zIndex}`;
  const [firstLook] = useState(look);
  refuse(Platform.OS === 'android' && look !== firstLook, 'a line may go back to its first look');
  return <Shape {...props} />;
}

const holdsEmptyFile = (path) =>
  [...fileSystem.files].some(
    ([uri, bytes]) => bytes.length === 0 && decodeURIComponent(uri).startsWith(`file://${path}/`),
  );

/** `isPainted` is false while iOS may show nothing: from when it is given a URL until the map moves. */
export function UrlTile(props) {
  const { moves, zoom } = useContext(MapContext);
  const attached = useRef({});
  if (attached.current.url !== props.urlTemplate)
    attached.current = { url: props.urlTemplate, moves };
  const [mounted] = useState(props);
  const { tileCachePath: path, offlineMode } = props;
  refuse(path && !offlineMode, 'an online layer writes any answer into its cache path');
  refuse(path && !/^\/[^%]*$/.test(path), 'the cache path must be plain and decoded');
  refuse(path !== mounted.tileCachePath, 'the cache path is fixed at mount');
  refuse(offlineMode !== mounted.offlineMode, 'the caching mode is fixed at mount');
  refuse(Platform.OS === 'android' && holdsEmptyFile(path), 'enlarging an empty tile throws');
  refuse('minimumZ' in props, 'Android throws below minimumZ');
  refuse(props.tileSize !== TILE_SIZE_PX, 'tileSize must match the real pixels');
  refuse(
    !/^https?:\/\/.*\{z\}\/\{x\}\/\{y\}/.test(props.urlTemplate),
    'a relative URL crashes Android',
  );
  return (
    <View
      testID={offlineMode ? 'pack-layer' : 'online-layer'}
      {...props}
      level={useLevel(props.zIndex, 'mounted')}
      isPainted={Platform.OS === 'android' || moves > attached.current.moves}
      // Android enlarges the closest native zoom, or else a stored tile up to three zooms down.
      farthestZoom={Math.min(
        props.maximumNativeZ,
        Math.round(zoom) - (Platform.OS === 'ios' ? 5 : 3),
      )}
    />
  );
}

export function Marker({ children, onPress, stopPropagation, ...props }) {
  useBudget(onPress ? 'pin' : 'label');
  refuse(Platform.OS === 'ios' && props.image, 'the image prop draws nothing');
  refuse(!props.image && !children, 'this would be the default red marker');
  refuse(props.tracksViewChanges === undefined, 'Android would snapshot it on every frame');
  refuse(props.accessibilityLabel, 'a name given to the marker itself reaches no screen reader');
  // On iOS a marker is one element to VoiceOver, and on Android a picture.
  refuse(children?.props?.['aria-label'], "a name on a marker's views reaches no screen reader");
  const [firstTitle] = useState(props.title);
  refuse(firstTitle && !props.title, 'a title that is taken away leaves an empty bubble');
  // Android's MarkerManager reads zIndex only when it makes the marker.
  const [firstZIndex] = useState(props.zIndex);
  const zIndex = Platform.OS === 'android' ? firstZIndex : props.zIndex;
  // The topmost marker takes a tap, whether it wants one or not. iOS reports it to the map too.
  function press() {
    onPress?.();
    if (Platform.OS === 'ios' || !stopPropagation) topMap().props.onPress();
  }
  return (
    <View {...props} zIndex={zIndex} onPress={press}>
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

export function longPressMapAt({ lat, lon }) {
  const coordinate = { latitude: lat, longitude: lon };
  act(() => topMap().props.onLongPress({ nativeEvent: { coordinate } }));
}
