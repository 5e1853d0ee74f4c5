// The pack's files beside its tiles. They are made from what an import stored, once for each
// import and process, and kept in memory.
import { batchesOf, remember } from '../../rules/collections.js';
import { blockNameOf, encodeBlock } from '../../rules/detail.js';
import { fingerprintOf } from '../../rules/fingerprint.js';
import { listDetailCells, readDetailCells } from './queries.js';

const CELLS_PER_QUERY = 16;

async function makeBlock(db, workers, cells) {
  const made = [];
  for (const batch of batchesOf(cells, CELLS_PER_QUERY)) {
    const stored = await readDetailCells(db, batch);
    made.push(...(await workers.run(stored, { name: 'makeDetailCells' })));
  }
  return encodeBlock(made);
}

/** Gives a Map from each name to `{ data, hash }`. */
export async function makePackFiles({ db, search }, workers) {
  const blocks = new Map();
  for (const cell of await listDetailCells(db)) {
    remember(blocks, blockNameOf(cell), () => []).push(cell);
  }
  const fileOf = (name, bytes) => [name, { data: Buffer.from(bytes), hash: fingerprintOf(bytes) }];
  return new Map(
    await Promise.all([
      search.housesFile().then((bytes) => fileOf('houses', bytes)),
      ...[...blocks].map(async ([name, cells]) =>
        fileOf(name, await makeBlock(db, workers, cells)),
      ),
    ]),
  );
}
