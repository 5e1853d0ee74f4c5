import { MOSCOW_BOX, tileAt, tilesInBox } from '../../rules/index.js';
import { drawTile } from './drawTile.js';

const OVERVIEW_ZOOMS = [8, 9, 10, 11];
const CITY_ZOOMS = [12, 13, 14, 15];
const SAMPLES_PER_ZOOM = 12;

function tilesHolding(points, z) {
  const tiles = new Map();
  for (const point of points) {
    const tile = tileAt(point, z);
    tiles.set(tile.y * 2 ** z + tile.x, tile);
  }
  return [...tiles].sort(([one], [other]) => one - other).map(([, tile]) => tile);
}

/** Tiles in reading order as `[y, firstX, lastX]`. */
function runsOf(tiles) {
  const runs = [];
  for (const { x, y } of tiles) {
    const run = runs.at(-1);
    if (run?.[0] === y && run[2] === x - 1) run[2] = x;
    else runs.push([y, x, x]);
  }
  return runs;
}

/** Draws a few tiles, evenly spread from the emptiest to the fullest. */
async function estimateBytes(tiles, cellFor) {
  const fullness = (tile) => cellFor(tile)?.length ?? 0;
  const sorted = tiles.toSorted((one, other) => fullness(one) - fullness(other));
  const count = Math.min(SAMPLES_PER_ZOOM, tiles.length);
  let bytes = 0;
  for (let index = 0; index < count; index++) {
    const tile = sorted[Math.floor(((index + 0.5) * tiles.length) / count)];
    bytes += (await drawTile(tile, cellFor(tile))).length / count;
  }
  return Math.round(bytes * tiles.length);
}

/** The offline pack: the whole box from afar, and up close each tile that holds an address. */
export async function planPack(addresses, cellFor, walk = (zooms) => zooms) {
  const pack = { bytes: 0, tileCount: 0, zooms: {} };
  for (const z of walk([...OVERVIEW_ZOOMS, ...CITY_ZOOMS])) {
    const tiles = CITY_ZOOMS.includes(z) ? tilesHolding(addresses, z) : tilesInBox(MOSCOW_BOX, z);
    if (tiles.length === 0) continue;
    pack.zooms[z] = runsOf(tiles);
    pack.tileCount += tiles.length;
    pack.bytes += await estimateBytes(tiles, cellFor);
  }
  return pack;
}
