import { TILE_SIZE_PX, TILES_PER_FINGERPRINT_PAGE } from '@free-parking-map/rules';
import { fingerprintOf } from '@free-parking-map/rules/fingerprint';
import { hasBytesAt } from '../checkedDownload';
import { packDir, tileName, tilePath } from './folders';
import { eachSideBySide } from './transfer';

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_SIZE_OFFSET = 16;
const PNG_SIDE = [0, 0, TILE_SIZE_PX >> 8, TILE_SIZE_PX & 255];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const LARGEST_TILE_BYTES = 1e6;

// Android's map throws on a file that is no image, and crops by the size it was promised.
const startsTile = (bytes) =>
  hasBytesAt(bytes, 0, PNG_START) && hasBytesAt(bytes, PNG_SIZE_OFFSET, [...PNG_SIDE, ...PNG_SIDE]);
const endsTile = (bytes) => hasBytesAt(bytes, bytes.length - PNG_END.length, PNG_END);

function joined(start, { from, bytes }) {
  if (from === 0) return bytes;
  const both = new Uint8Array(from + bytes.length);
  both.set(start);
  both.set(bytes, from);
  return both;
}

async function fetchTile(fetchRange, version, tile) {
  const url = `/tiles/${tileName(tile)}.png?v=${version}`;
  let png = new Uint8Array();
  function isSound(range, asked) {
    const sofar = joined(png, range);
    const goesOn = range.bytes.length === asked && sofar.length < LARGEST_TILE_BYTES;
    return startsTile(sofar) && (endsTile(sofar) || goesOn);
  }
  while (!endsTile(png)) png = joined(png, await fetchRange(url, { from: png.length, isSound }));
  return png;
}

/** Gives `unchanged(tile, place)`: the tile of the pack in use, if the server's is the same. */
function createReuse({ files, fetchRange, stored }, tileCount, oldVersion) {
  const pages = new Map();

  function fetchPage(page) {
    const count = Math.min(
      TILES_PER_FINGERPRINT_PAGE,
      tileCount - page * TILES_PER_FINGERPRINT_PAGE,
    );
    return fetchRange(`/tiles/fingerprints/${page}`, { total: 4 * count });
  }

  return async function unchanged(tile, place) {
    const path = tilePath(packDir(oldVersion), tile);
    const png = stored.has(path) && (await files.read(path));
    if (!png) return undefined;
    const page = Math.floor(place / TILES_PER_FINGERPRINT_PAGE);
    if (!pages.has(page)) pages.set(page, fetchPage(page));
    const { bytes } = await pages.get(page);
    const fingerprints = new DataView(bytes.buffer, bytes.byteOffset);
    const wanted = fingerprints.getUint32(4 * (place % TILES_PER_FINGERPRINT_PAGE));
    return fingerprintOf(png) === wanted.toString(16) ? png : undefined;
  };
}

/** Stores those of `tiles` that `version` lacks. `onTile` gets the size of each. */
export async function downloadTiles(job, { version, tiles, oldVersion, onTile }) {
  const { files, fetchRange, stored, signal } = job;
  const unchanged = createReuse(job, tiles.length, oldVersion);
  await eachSideBySide([...tiles.entries()], async ([place, tile]) => {
    const path = tilePath(packDir(version), tile);
    if (stored.has(path)) return;
    const reused = !signal.aborted && (await unchanged(tile, place));
    const png = reused || (await fetchTile(fetchRange, version, tile));
    await files.write(path, png);
    onTile(png.length);
  });
}
