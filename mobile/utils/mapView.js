// A view is { lat, lon, zoom }. At zoom z the world is 256 * 2^z points wide, as in XYZ tiles.
const WORLD_POINTS = 256;
const RADIANS = Math.PI / 180;

// Android enlarges a missing pack tile from at most three zooms below, and the pack reaches 15.
export const MAP_ZOOMS = { min: 9, city: 10, street: 16, max: 18 };

/** Web Mercator, with the world as a unit square. */
export const xOfLon = (lon) => lon / 360 + 0.5;
export const yOfLat = (lat) => 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI);
export const lonOfX = (x) => (x - 0.5) * 360;
export const latOfY = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

export const worldPoints = (zoom) => WORLD_POINTS * 2 ** zoom;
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
    zoom: Math.log2(points / WORLD_POINTS),
  };
}

/** The view that shows the centre of `view` that many points higher up the screen. */
export function raiseView(view, points) {
  return { ...view, lat: latOfY(yOfLat(view.lat) + points / worldPoints(view.zoom)) };
}

export function boxOfPoints(points) {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    box.south = Math.min(box.south, lat);
    box.west = Math.min(box.west, lon);
    box.north = Math.max(box.north, lat);
    box.east = Math.max(box.east, lon);
  }
  return box;
}
