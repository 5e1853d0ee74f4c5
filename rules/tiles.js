// Standard XYZ tiles. Each covers 256 points of the screen and has twice as many pixels a side.
export const TILE_SIZE_PX = 512;
export const TILE_ZOOMS = { min: 8, max: 18 };

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export function toMercator({ lat, lon }) {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon + 180) / 360, y: (1 - northing / Math.PI) / 2 };
}

export function tileAt(point, z) {
  const { x, y } = toMercator(point);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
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
