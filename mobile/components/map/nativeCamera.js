// Between our views and the regions and limits of react-native-maps.
import { MOSCOW_CENTRE, RADIANS } from '@free-parking-map/rules';
import { Platform } from 'react-native';
import { boxOfView, MAP_ZOOMS, viewOfBox, worldPoints } from '../../utils/map/mapView';

const METRES_ROUND_MOSCOWS_PARALLEL = 40_075_017 * Math.cos(MOSCOW_CENTRE.lat * RADIANS);
// From the top of the map to its foot. Apple does not document it.
const APPLE_FIELD_OF_VIEW = 30 * RADIANS;

/** In points. Android crashes when a map with no height is moved, as one over a keyboard may be. */
export const LEAST_HEIGHT = 2;

/**
 * A map zooms out until it shows the whole region. Its height is unknown at first, and the keyboard
 * and the status bar take from it, so the region is a strip that only the width can limit.
 */
export function regionOfView(view, { width }) {
  const { south, west, north, east } = boxOfView(view, { width, height: LEAST_HEIGHT / 2 });
  return {
    latitude: view.lat,
    longitude: view.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function viewOfRegion({ latitude: lat, longitude: lon, longitudeDelta }, size) {
  const line = { south: lat, north: lat, west: lon, east: lon + longitudeDelta };
  return { lat, lon, zoom: viewOfBox(line, size).zoom };
}

/** Apple Maps can freeze at a limit given as a zoom level, so it gets the camera's heights. */
export function zoomLimits({ height }) {
  if (Platform.OS !== 'ios') return { minZoomLevel: MAP_ZOOMS.min, maxZoomLevel: MAP_ZOOMS.max };
  const distanceAt = (zoom) =>
    (height * METRES_ROUND_MOSCOWS_PARALLEL) /
    worldPoints(zoom) /
    (2 * Math.tan(APPLE_FIELD_OF_VIEW / 2));
  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: distanceAt(MAP_ZOOMS.max),
      maxCenterCoordinateDistance: distanceAt(MAP_ZOOMS.min),
    },
  };
}
