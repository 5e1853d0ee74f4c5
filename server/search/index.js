import { setTimeout as after, setImmediate as nextTurn } from 'node:timers/promises';
import { createAddressIndex, createWhereabouts } from '../../rules/index.js';
import { readAddressPages, readPlacePages } from './queries.js';

export { searchRoutes } from './routes.js';

// After an import, a search waits this long for the new index before it uses the old one.
const PATIENCE_MS = 3000;

/** Geocodes from an index in memory, which is rebuilt when any process imports new data. */
export function createSearch({ db, geo, log }) {
  let ready;
  let building;
  let isClosed = false;

  /** Null if the server is closing, or an import landed between two pages. */
  async function readIndex(version) {
    const index = createAddressIndex();
    const whereabouts = createWhereabouts((await geo.currentDistricts()).districts);
    for (const [pages, add] of [
      [readPlacePages(db), index.addPlace],
      [readAddressPages(db), index.addHouse],
    ]) {
      for await (const rows of pages) {
        for (const row of rows) add(row, whereabouts(row));
        await nextTurn();
        if (isClosed) return null;
      }
    }
    return (await geo.version()) === version ? index : null;
  }

  async function catchUp() {
    while (!isClosed) {
      const version = await geo.version();
      if (version === ready?.version) return;
      const index = await readIndex(version);
      if (index) ready = { version, index };
    }
  }

  const build = () => (building ??= catchUp().finally(() => (building = undefined)));

  return {
    async geocode(query) {
      if ((await geo.version()) !== ready?.version) {
        await (ready ? Promise.race([build(), after(PATIENCE_MS, null, { ref: false })]) : build());
      }
      return ready.index.search(query);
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
