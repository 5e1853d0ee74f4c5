import { chmod, mkdir, readdir } from 'node:fs/promises';
import { SetupError } from '../config.js';
import { copySecret, listImages, mirrorImages, readImageKeys } from './files.js';
import { writeManifest } from './manifest.js';
import { openDatabase } from '../db/index.js';
import { listMigrations, listTables, saveTable } from './tables.js';

async function prepareDirectory(directory) {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) {
    throw new SetupError(`${directory} is not empty. Name a new directory for each backup.`);
  }
  // It will hold e-mail addresses, password hashes and the secret.
  await chmod(directory, 0o700);
}

function saveSnapshot(db, directory) {
  return db.transaction(async (tx) => {
    await tx.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const rows = {};
    for (const table of await listTables(tx)) rows[table] = await saveTable(tx, table, directory);
    return { migrations: await listMigrations(tx), rows, keys: await readImageKeys(tx) };
  });
}

/** Starts over if a driver deletes an image between the snapshot and the copying of its file. */
async function saveRowsAndImages(db, dataDir, directory) {
  const { keys, ...snapshot } = await saveSnapshot(db, directory);
  await mirrorImages(dataDir, directory, keys);
  const saved = await listImages(directory);
  const savedKeys = new Set(saved.map(({ key }) => key));
  const missing = [...keys].filter((key) => !savedKeys.has(key));
  const keysNow = await readImageKeys(db);
  if (missing.some((key) => !keysNow.has(key))) return saveRowsAndImages(db, dataDir, directory);
  return { ...snapshot, imageFiles: saved.length, missingImages: missing.length };
}

/** Saves one moment of the database with its images, and gives the manifest. Migrates nothing. */
export async function backUp(config, log, directory) {
  const db = await openDatabase(config, log, 0);
  try {
    if ((await listMigrations(db)).length === 0) {
      throw new SetupError('This database has never been used. Check DATABASE_URL and DATA_DIR.');
    }
    await prepareDirectory(directory);
    await copySecret(config.dataDir, directory);
    return await writeManifest(directory, await saveRowsAndImages(db, config.dataDir, directory));
  } finally {
    await db.close();
  }
}
