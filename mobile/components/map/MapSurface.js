import { TILE_SIZE_PX, TILE_ZOOMS } from '@free-parking-map/rules';
import Constants from 'expo-constants';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { files } from '../../device/files';
import { boxOfView, MAP_ZOOMS, viewOfBox } from '../../utils/map/mapView';
import { NativeMarker } from './NativeMarker';

const MOVE_MS = 350;
// Apple Maps reports a tap on a marker as a tap on the map too.
const SAME_TAP_MS = 500;

/** Android's map needs a Google key although it draws none of Google's tiles, and crashes without. */
export const canDrawMap = () =>
  Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

// The library counts Apple Maps' zoom in tiles of 512 points, and Google's in tiles of 256.
const nativeZoom = (zoom) => (Platform.OS === 'ios' ? zoom - 1 : zoom);

function regionOfView(view, size) {
  const { south, west, north, east } = boxOfView(view, size);
  return {
    latitude: view.lat,
    longitude: view.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function viewOfRegion({ latitude: lat, longitude: lon, longitudeDelta }, size) {
  const line = { south: lat, north: lat, west: lon, east: lon + longitudeDelta };
  return { lat, lon, zoom: viewOfBox(line, size).zoom };
}

/**
 * The pack layer never fetches, and the online layer has no cache path, since iOS would save any
 * answer there, error pages included. Neither can change its mode or path once mounted, and iOS
 * stacks layers in the order they were added, so the keys remount them in order.
 */
function tileLayers({ pack, ownUrl, online }) {
  const shared = { tileSize: TILE_SIZE_PX, maximumNativeZ: TILE_ZOOMS.max };
  const lowest = Platform.OS === 'ios' ? { shouldReplaceMapContent: true } : {};
  return [
    pack && (
      <UrlTile
        key={pack.key}
        {...shared}
        {...lowest}
        urlTemplate={ownUrl}
        tileCachePath={files.plainPath(pack.dir)}
        offlineMode
        zIndex={1}
      />
    ),
    online && (
      <UrlTile
        key={`${pack?.key}/${online.key}`}
        {...shared}
        {...(pack ? {} : lowest)}
        urlTemplate={online.url}
        zIndex={2}
      />
    ),
  ];
}

/** Draws what MapCanvas has worked out. `view` is read once; `ref.show(view)` moves the map. */
export function MapSurface({
  ref,
  label,
  view,
  size,
  sources,
  drawings,
  onMarkerPress,
  ...handlers
}) {
  const map = useRef(null);
  const wasTouched = useRef(false);
  const markerPressedAt = useRef(-Infinity);
  const [initialRegion] = useState(() => regionOfView(view, size));

  useImperativeHandle(ref, () => ({
    show(target) {
      wasTouched.current = false;
      map.current.animateToRegion(regionOfView(target, size), MOVE_MS);
    },
  }));

  function settle(region, details) {
    // Apple Maps never sets isGesture.
    const byGesture = Boolean(details?.isGesture) || wasTouched.current;
    wasTouched.current = false;
    if (region.longitudeDelta > 0) handlers.onSettle({ ...viewOfRegion(region, size), byGesture });
  }

  const pressMarker = useCallback(
    (marker) => {
      markerPressedAt.current = performance.now();
      onMarkerPress(marker);
    },
    [onMarkerPress],
  );

  const noteTouch = () => (wasTouched.current = true);
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={nativeZoom(MAP_ZOOMS.min)}
      maxZoomLevel={nativeZoom(MAP_ZOOMS.max)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handlers.onReady}
      onPanDrag={noteTouch}
      onDoublePress={noteTouch}
      onRegionChangeComplete={settle}
      onPress={() =>
        performance.now() - markerPressedAt.current > SAME_TAP_MS && handlers.onPress()
      }
    >
      {tileLayers(sources)}
      {drawings.map((drawing) => (
        <NativeMarker
          key={`${drawing.id}/${drawing.look}`}
          drawing={drawing}
          onPress={pressMarker}
        />
      ))}
    </MapView>
  );
}
