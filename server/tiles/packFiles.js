// The pack's files beside its tiles. They are made from what an import stored, once for each
// import and process, and kept in memory.
import { remember } from '../../rules/collections.js';
import { blockNameOf, encodeBlock } from '../../rules/detail.js';
import { fingerprintOf } from '../../rules/fingerprint.js';
import { listDetailCells, readDetailCells } from './queries.js';

/** By name, what gives each file's bytes from the services. The blocks of detail come on top. */
const PACK_FILES = { houses: ({ search }) => search.housesFile() };

const CELLS_PER_QUERY = 16;

async function makeBlock(db, workers, cells) {
  const made = [];
  for (let from = 0; from < cells.length; from += CELLS_PER_QUERY) {
    const stored = await readDetailCells(db, cells.slice(from, from + CELLS_PER_QUERY));
    made.push(...(await workers.run(stored, { name: 'makeDetailCells' })));
  }
  return encodeBlock(made);
}

/** Gives a Map from each name to `{ data, hash }`. */
export async function makePackFiles(services, workers) {
  const blocks = new Map();
  for (const cell of await listDetailCells(services.db)) {
    remember(blocks, blockNameOf(cell), () => []).push(cell);
  }
  const making = [
    ...Object.entries(PACK_FILES).map(([name, make]) => [name, make(services)]),
    ...[...blocks].map(([name, cells]) => [name, makeBlock(services.db, workers, cells)]),
  ];
  const made = await Promise.all(making.map(([, bytes]) => bytes));
  return new Map(
    made.map((bytes, at) => [
      making[at][0],
      { data: Buffer.from(bytes), hash: fingerprintOf(bytes) },
    ]),
  );
}
