import { TILE_SIZE_PX } from '@free-parking-map/rules';
import pLimit from 'p-limit';
import { downloadChecked, hasBytesAt } from '../checkedDownload';
import { tileName } from './manifest';

export const PACKS_DIR = 'tiles';
const PARALLEL_DOWNLOADS = 6;
const TRIES = 3;

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_SIZE_OFFSET = 16;
const PNG_SIDE = [0, 0, TILE_SIZE_PX >> 8, TILE_SIZE_PX & 255];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

export const packDir = (version) => `${PACKS_DIR}/${version}`;

/** The layout that react-native-maps reads: no extension and no index. */
export const tilePath = (dir, tile) => `${dir}/${tileName(tile)}`;

// Android's map throws on a file that is no image, and crops by the size it was promised.
function isWholeTile(bytes) {
  return (
    hasBytesAt(bytes, 0, PNG_START) &&
    hasBytesAt(bytes, PNG_SIZE_OFFSET, [...PNG_SIDE, ...PNG_SIDE]) &&
    hasBytesAt(bytes, bytes.length - PNG_END.length, PNG_END)
  );
}

async function downloadTile({ api, files }, version, tile, signal) {
  const url = api.url(`/tiles/${tileName(tile)}.png`);
  for (let tries = 1; ; tries++) {
    try {
      const options = { signal, isValid: isWholeTile };
      return await downloadChecked(files, url, tilePath(packDir(version), tile), options);
    } catch (error) {
      if (tries === TRIES || signal.aborted || error.code === 'storage_full') throw error;
    }
  }
}

/** Stops at the first tile that cannot be had, and settles only once nothing is being written. */
export async function downloadTiles(device, { version, tiles, signal, onTile }) {
  const failures = [];
  await pLimit(PARALLEL_DOWNLOADS).map(tiles, async (tile) => {
    if (failures.length > 0) return;
    await downloadTile(device, version, tile, signal).then(onTile, (error) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}

/** Removes every pack folder but those of `versions`. Gives the sizes of the files that stay. */
export async function keepOnlyPacks(files, versions) {
  const sizes = new Map();
  const strays = new Set();
  for (const { path, bytes } of await files.list(PACKS_DIR)) {
    const version = path.split('/')[1];
    if (versions.includes(version)) sizes.set(path, bytes);
    else strays.add(version);
  }
  for (const version of strays) await files.remove(packDir(version));
  return sizes;
}
