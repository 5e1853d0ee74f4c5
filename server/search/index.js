import { setImmediate as nextTurn } from 'node:timers/promises';
import { createAddressIndex, createWhereabouts } from '../../rules/index.js';
import { readAddressPages, readPlacePages } from './queries.js';

export { searchRoutes } from './routes.js';

/** Geocodes from an index in memory, which is rebuilt when any process imports new data. */
export function createSearch({ db, geo }) {
  let current;

  async function fill(build) {
    const index = createAddressIndex();
    const whereabouts = createWhereabouts((await geo.currentDistricts()).districts);
    for (const [pages, add] of [
      [readPlacePages(db), index.addPlace],
      [readAddressPages(db), index.addHouse],
    ]) {
      for await (const rows of pages) {
        for (const row of rows) add(row, whereabouts(row));
        await nextTurn();
        if (current !== build) return null;
      }
    }
    // An import may have landed between two pages.
    return (await geo.version()) === build.version ? index : null;
  }

  async function currentIndex() {
    const version = await geo.version();
    if (current?.version !== version) {
      current = { version };
      current.index = fill(current);
    }
    const build = current;
    let index;
    try {
      index = await build.index;
    } finally {
      // Neither a failed build nor an outdated one is kept.
      if (!index && current === build) current = undefined;
    }
    return index ?? currentIndex();
  }

  return { geocode: async (query) => (await currentIndex()).search(query) };
}
