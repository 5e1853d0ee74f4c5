// A view is { lat, lon, zoom }. At zoom z the world is 2^z tiles wide.
import {
  boxAround,
  boxOfPositions,
  latOfY,
  lonOfX,
  TILE_POINTS,
  xOfLon,
  yOfLat,
} from '@free-parking-map/rules';

// From `street` on, the app draws detail over the enlarged tiles.
export const MAP_ZOOMS = { min: 9, city: 10, lastOfTiles: 15, street: 16, max: 19 };

export const worldPoints = (zoom) => TILE_POINTS * 2 ** zoom;
export const clampZoom = (zoom) => Math.min(MAP_ZOOMS.max, Math.max(MAP_ZOOMS.min, zoom));

/** What a map of `size` points shows. */
export function boxOfView({ lat, lon, zoom }, { width, height }) {
  const halfWidth = width / 2 / worldPoints(zoom);
  const halfHeight = height / 2 / worldPoints(zoom);
  return {
    south: latOfY(yOfLat(lat) + halfHeight),
    west: lonOfX(xOfLon(lon) - halfWidth),
    north: latOfY(yOfLat(lat) - halfHeight),
    east: lonOfX(xOfLon(lon) + halfWidth),
  };
}

/** The closest view in which a map of `size` points shows all of `box`. Its zoom is not limited. */
export function viewOfBox({ south, west, north, east }, { width, height }) {
  const [top, bottom] = [yOfLat(north), yOfLat(south)];
  const points = Math.min(width / (xOfLon(east) - xOfLon(west)), height / (bottom - top));
  return {
    lat: latOfY((top + bottom) / 2),
    lon: (west + east) / 2,
    zoom: Math.log2(points / TILE_POINTS),
  };
}

/** The view that shows the centre of `view` that many points higher up the screen. */
export function shiftViewUp(view, points) {
  return { ...view, lat: latOfY(yOfLat(view.lat) + points / worldPoints(view.zoom)) };
}

/** `view` at another `zoom`, with `anchor` where it was on the screen. */
export function zoomViewAbout(view, anchor, zoom) {
  const share = 2 ** (view.zoom - zoom);
  const towards = (from, to) => from + (to - from) * share;
  return {
    lat: latOfY(towards(yOfLat(anchor.lat), yOfLat(view.lat))),
    lon: towards(anchor.lon, view.lon),
    zoom,
  };
}

export const boxOfPoints = (points) => boxOfPositions(points.map(({ lat, lon }) => [lon, lat]));

const SURROUNDINGS_METRES = 100;

/** The box of `points`, with enough round the first to tell where it is. */
export function boxToShow(points) {
  const { south, west, north, east } = boxAround(points[0], SURROUNDINGS_METRES);
  return boxOfPoints([...points, { lat: south, lon: west }, { lat: north, lon: east }]);
}
