import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
// Loaded here first, or its libraries are unloaded under other threads when a worker ends.
import 'sharp';
import { remember } from '../../rules/collections.js';
import { blockNameOf, cellInBlock, EMPTY_CELL } from '../../rules/detail.js';
import { fingerprintOf } from '../../rules/fingerprint.js';
import { Refusal, TILES_PER_FINGERPRINT_PAGE, tilesOfRuns } from '../../rules/index.js';
import { keptByVersion } from '../geo/keptByVersion.js';
import { cellOf } from './cells.js';
import { makePackFiles } from './packFiles.js';
import { readCell, readNames, readPack } from './queries.js';
import { STYLE_VERSION } from '../../rules/mapStyle.js';
import { createTileCache } from './tileCache.js';

export { tileRoutes } from './routes.js';

const MAX_THREADS = 4;
const IDLE_MS = 60_000;
// Each waiting tile holds its cell in memory, and this many outlast any client's patience.
const MAX_WAITING = 2000;

const styled = (dataVersion) => `${dataVersion}-${STYLE_VERSION}`;

export function createTiles(services, maxWaiting = MAX_WAITING) {
  const { config, db, geo, log } = services;
  const cache = createTileCache(path.join(config.dataDir, 'tiles'), log);
  const workers = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(MAX_THREADS, availableParallelism() - 1)),
    idleTimeout: IDLE_MS,
  });
  const drawing = new Map();
  const bundledVersion = styled(geo.bundledVersion);

  const currentVersion = async () => styled(await geo.version());

  async function draw(tile) {
    const imported = await readCell(db, cellOf(tile));
    const name = imported ? 'drawImportedTile' : 'drawBundledTile';
    const png = Buffer.from(await workers.run({ tile, cell: imported?.cell }, { name }));
    const version = imported ? styled(imported.version) : bundledVersion;
    await cache.write(version, tile, png);
    return { version, png };
  }

  async function readTile(tile) {
    const version = await currentVersion();
    const png = await cache.read(version, tile);
    if (png) return { version, png };
    const key = `${version}/${tile.z}/${tile.x}/${tile.y}`;
    return remember(drawing, key, () => {
      if (drawing.size >= maxWaiting) {
        throw new Refusal('rate_limited', 'The server is busy drawing tiles. Try again later.');
      }
      return draw(tile).finally(() => drawing.delete(key));
    });
  }

  const tilePlan = keptByVersion(currentVersion, async () => {
    const imported = await readPack(db);
    if (imported) return { version: styled(imported.version), hasStreets: true, ...imported.pack };
    const pack = await workers.run(null, { name: 'planBundledPack' });
    return { version: bundledVersion, hasStreets: false, ...pack };
  });
  const packFiles = keptByVersion(currentVersion, async () =>
    (await tilePlan()).hasStreets ? makePackFiles(services, workers) : new Map(),
  );

  return {
    version: currentVersion,
    tile: readTile,

    /** Makes the pack's files ahead. If that fails, the first call for them says why. */
    warmUp: () => packFiles().catch(() => {}),

    async pack() {
      const files = [...(await packFiles())].map(([name, { hash, data }]) => [
        name,
        { hash, bytes: data.length },
      ]);
      return { ...(await tilePlan()), files: Object.fromEntries(files) };
    },

    /** `{ hash, data }`, or nothing. */
    file: async (name) => (await packFiles()).get(name),

    /** The `hash` is that of the cell's block. */
    async detail(cell) {
      const block = (await packFiles()).get(blockNameOf(cell));
      const bytes = block ? cellInBlock(block.data, cell) : EMPTY_CELL;
      return { hash: block?.hash, data: Buffer.from(bytes) };
    },

    /** Four bytes for each tile on one page of the pack's list. */
    async fingerprints(page) {
      const from = page * TILES_PER_FINGERPRINT_PAGE;
      const tiles = tilesOfRuns((await tilePlan()).zooms);
      const drawn = await Promise.all(
        tiles.slice(from, from + TILES_PER_FINGERPRINT_PAGE).map(readTile),
      );
      const digits = drawn.map(({ png }) => fingerprintOf(png).padStart(8, '0'));
      return Buffer.from(digits.join(''), 'hex');
    },

    async names() {
      const imported = await readNames(db);
      if (!imported) return { version: bundledVersion, names: [] };
      return { version: styled(imported.version), names: imported.names };
    },

    close: () => workers.destroy(),
  };
}
