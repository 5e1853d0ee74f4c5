import { boxAround, MOSCOW_BOX, tilesInBox } from '@free-parking-map/rules';
import { codedError } from '../../device/errors';

// The whole city is about 5,000 tiles.
const MAX_TILES = 100_000;
export const MAX_PLACES = 300;
// House numbers start at zoom 16.
const METRES_AROUND_PLACE = { 16: 300, 17: 120 };

export const badAnswer = () => codedError('bad_answer', 'What arrived is not the map.');

const isRow = (row) => Array.isArray(row) && row.length === 3 && row.every(Number.isInteger);
const rowLength = ([, firstX, lastX]) => Math.max(0, lastX - firstX + 1);

/** The server's description of its pack. The version names a folder, so it is checked strictly. */
export async function fetchManifest(api, signal) {
  const manifest = await api.get('/tiles/pack.json', { signal });
  const rows = Object.values(manifest?.zooms ?? {}).flat();
  const count = rows.every(isRow) ? rows.reduce((sum, row) => sum + rowLength(row), 0) : 0;
  const isSound = /^\w[\w.-]{0,63}$/.test(manifest?.version ?? '') && count === manifest.tileCount;
  if (!isSound || count === 0 || count > MAX_TILES) throw badAnswer();
  return manifest;
}

/** Overview zooms come first, so that a pack cut short already shows the whole city. */
export function tilesOfManifest({ zooms }) {
  return Object.entries(zooms).flatMap(([z, rows]) =>
    rows.flatMap((row) =>
      Array.from({ length: rowLength(row) }, (_, step) => ({
        z: Number(z),
        x: row[1] + step,
        y: row[0],
      })),
    ),
  );
}

export const tileName = ({ z, x, y }) => `${z}/${x}/${y}`;

function boxInMoscow(place, metres) {
  const { south, west, north, east } = boxAround(place, metres);
  return {
    south: Math.max(south, MOSCOW_BOX.south),
    west: Math.max(west, MOSCOW_BOX.west),
    north: Math.min(north, MOSCOW_BOX.north),
    east: Math.min(east, MOSCOW_BOX.east),
  };
}

/** The closer zooms around a driver's favourites and own spots, each tile once. */
export function tilesAroundPlaces(places) {
  const tiles = places
    .slice(0, MAX_PLACES)
    .flatMap((place) =>
      Object.entries(METRES_AROUND_PLACE).flatMap(([z, metres]) =>
        tilesInBox(boxInMoscow(place, metres), Number(z)),
      ),
    );
  return [...new Map(tiles.map((tile) => [tileName(tile), tile])).values()];
}
