// Standard XYZ tiles. A side is measured in points of the screen, and in pixels of the image.
import { RADIANS } from './geo.js';

export const TILE_POINTS = 256;
export const TILE_SIZE_PX = 2 * TILE_POINTS;
export const TILE_ZOOMS = { min: 8, max: 18 };
export const TILES_PER_FINGERPRINT_PAGE = 50;

// Web Mercator: the world is a square from 0 to 1, eastwards and southwards.
export const xOfLon = (lon) => lon / 360 + 0.5;
export const yOfLat = (lat) => 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI);
export const lonOfX = (x) => (x - 0.5) * 360;
export const latOfY = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

/** Whether two `[left, top, right, bottom]` of the map's plane share any ground. */
export const overlap = (one, other) =>
  one[0] < other[2] && other[0] < one[2] && one[1] < other[3] && other[1] < one[3];

export function tileAt({ lat, lon }, z) {
  return { z, x: Math.floor(xOfLon(lon) * 2 ** z), y: Math.floor(yOfLat(lat) * 2 ** z) };
}

/** The north-western and the south-eastern tile of a box. */
export function cornerTiles({ south, west, north, east }, z) {
  return [tileAt({ lat: north, lon: west }, z), tileAt({ lat: south, lon: east }, z)];
}

export function tilesInBox(box, z) {
  const [first, last] = cornerTiles(box, z);
  const tiles = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** The tiles of a pack's `zooms`, which lists `[y, firstX, lastX]` by zoom. Far zooms come first. */
export function tilesOfRuns(zooms) {
  const tiles = [];
  for (const [z, runs] of Object.entries(zooms)) {
    for (const [y, firstX, lastX] of runs) {
      for (let x = firstX; x <= lastX; x++) tiles.push({ z: Number(z), x, y });
    }
  }
  return tiles;
}
