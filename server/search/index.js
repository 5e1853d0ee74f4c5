import { setTimeout as after, setImmediate as nextTurn } from 'node:timers/promises';
import {
  createAddressIndex,
  createHousesWriter,
  createWhereabouts,
  findAddressAt,
  localityNames,
  openHousesFile,
} from '../../rules/index.js';
import { readAddressPages, readPlacePages } from './queries.js';

export { searchRoutes } from './routes.js';

// After an import, a search waits this long for the new index before it uses the old one.
const PATIENCE_MS = 3000;
const NAMES_PER_TURN = 200;

/** Lets other calls be served between batches. */
async function visitInTurns(items, visit) {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % NAMES_PER_TURN === 0) await nextTurn();
  }
}

/** Answers from the houses file, which is made again when any process imports new data. */
export function createSearch({ db, geo, log }, patienceMs = PATIENCE_MS) {
  let ready;
  let building;
  let isClosed = false;

  /** Null if the server is closing, or an import landed between two pages. */
  async function writeFile(version) {
    const { districts } = await geo.currentDistricts();
    const writer = createHousesWriter(localityNames(districts));
    const whereabouts = createWhereabouts(districts);
    for (const [pages, add] of [
      [readPlacePages(db), writer.addPlace],
      [readAddressPages(db), writer.addHouse],
    ]) {
      for await (const rows of pages) {
        for (const row of rows) add(row, whereabouts(row));
        await nextTurn();
        if (isClosed) return null;
      }
    }
    return (await geo.version()) === version ? writer.finish(visitInTurns) : null;
  }

  async function catchUp() {
    while (!isClosed) {
      const version = await geo.version();
      if (version === ready?.version) return;
      const bytes = await writeFile(version);
      if (!bytes) continue;
      const file = openHousesFile(bytes);
      const index = createAddressIndex(file);
      await visitInTurns(file.records, index.add);
      ready = { version, bytes, file, index };
    }
  }

  const build = () => (building ??= catchUp().finally(() => (building = undefined)));

  async function latest() {
    if ((await geo.version()) !== ready?.version) {
      await (ready ? Promise.race([build(), after(patienceMs, null, { ref: false })]) : build());
    }
    return ready;
  }

  return {
    geocode: async (query) => (await latest()).index.search(query),
    addressAt: async (point) => findAddressAt((await latest()).file, point),

    /** For the offline pack: always of the current import, however long that takes. */
    async housesFile() {
      while (!isClosed && (await geo.version()) !== ready?.version) await build();
      return ready.bytes;
    },

    /** Builds the index before anyone asks for it. */
    warmUp() {
      build().catch((error) => log.warn({ err: error }, 'address index not built'));
    },

    async close() {
      isClosed = true;
      await Promise.allSettled([building]);
    },
  };
}
