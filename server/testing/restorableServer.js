// The server, with a backup and a restore that take no restart, for the simulation's many runs.
// It obeys the lines `backUp` and `restore` on its standard input.
import path from 'node:path';
import { createInterface } from 'node:readline';
import { loadTables } from '../backup/restore.js';
import { listTables, saveTable } from '../backup/tables.js';
import { readConfig } from '../config.js';
import { serve } from '../serve.js';

const config = readConfig(process.env);
const { url, services } = await serve(config);
const directory = path.join(config.dataDir, 'backup');
const rows = {};

const ORDERS = {
  async backUp(tx) {
    for (const table of await listTables(tx)) rows[table] = await saveTable(tx, table, directory);
  },
  async restore(tx) {
    await loadTables(tx, await listTables(tx), directory, { rows });
    await tx.query('UPDATE feed SET epoch = gen_random_uuid()');
  },
};

console.log(`The restorable server is at ${url}`);
for await (const line of createInterface({ input: process.stdin })) {
  await services.db.transaction(ORDERS[line]);
  console.log(`Done: ${line}`);
}
