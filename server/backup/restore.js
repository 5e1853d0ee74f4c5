import { isDeepStrictEqual } from 'node:util';
import { SetupError } from '../config.js';
import { openDatabase } from '../db/index.js';
import { copyImages, copySecret, listImages } from './files.js';
import { readManifest } from './manifest.js';
import { liftForeignKeys, listMigrations, listTables, loadTable, lockTables } from './tables.js';

const damaged = (what) =>
  new SetupError(`The backup is damaged, and nothing was restored: ${what}.`);

async function refuseUsedDatabase(tx, tables) {
  // All else that is worth keeping hangs on one of these.
  for (const table of tables.filter((name) => ['profiles', 'spots', 'geo_import'].includes(name))) {
    if ((await tx.query(`SELECT FROM ${table} LIMIT 1`)).length === 0) continue;
    throw new SetupError(
      'This database has accounts or imported data, and a restore overwrites nothing. ' +
        'Point DATABASE_URL, or DATA_DIR for the embedded database, at a new one.',
    );
  }
}

async function refuseOtherFormat(tx, manifest) {
  const migrations = await listMigrations(tx);
  if (isDeepStrictEqual(migrations, manifest.migrations)) return;
  throw new SetupError(
    migrations.length > manifest.migrations.length
      ? 'The backup is from an earlier release. Restore it before the server first starts on this database.'
      : 'The backup is from a later release. Restore it with that release.',
  );
}

// Class 22 is bad data and 23 a broken constraint. Any other fault is not the backup's.
const blame = (part) => (error) => {
  throw /^(ENOENT|2[23])/.test(error.code) ? damaged(`${part}: ${error.message}`) : error;
};

export async function loadTables(tx, tables, directory, manifest) {
  const putKeysBack = await liftForeignKeys(tx);
  for (const table of tables) {
    const count = await loadTable(tx, table, directory).catch(blame(table));
    if (count !== manifest.rows[table]) {
      throw damaged(`${table} has ${count} of ${manifest.rows[table]} rows`);
    }
  }
  await putKeysBack().catch(blame('a row is missing'));
}

/**
 * Loads a backup into an empty database, wholly or not at all, and gives its manifest.
 * The tables are made as they were then; the server's next start migrates them.
 */
export async function restore(config, log, directory) {
  const manifest = await readManifest(directory);
  const { length: imageFiles } = await listImages(directory);
  if (imageFiles !== manifest.imageFiles) {
    throw damaged(`it has ${imageFiles} of ${manifest.imageFiles} image files`);
  }
  const db = await openDatabase(config, log, parseInt(manifest.migrations.at(-1), 10));
  try {
    await db.transaction(async (tx) => {
      await tx.allowPauses();
      const tables = await listTables(tx);
      await lockTables(tx, tables);
      await refuseUsedDatabase(tx, tables);
      await refuseOtherFormat(tx, manifest);
      await loadTables(tx, tables, directory, manifest);
      // Phones may hold changes that the backup lacks. A new epoch makes them sync afresh.
      await tx.query('UPDATE feed SET epoch = gen_random_uuid()');
      await copyImages(directory, config.dataDir);
      await copySecret(directory, config.dataDir);
    });
    return manifest;
  } finally {
    await db.close();
  }
}
