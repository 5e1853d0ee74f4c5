import { chmod, mkdir, readdir } from 'node:fs/promises';
import { SetupError } from '../config.js';
import { openDatabase } from '../db/index.js';
import { copySecret, mirrorImages, readImages } from './files.js';
import { writeManifest } from './manifest.js';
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
    await tx.allowPauses();
    const rows = {};
    for (const table of await listTables(tx)) rows[table] = await saveTable(tx, table, directory);
    return { migrations: await listMigrations(tx), rows, images: await readImages(tx) };
  });
}

/** Starts over if a driver deletes an image between the snapshot and the copying of its files. */
export async function saveRowsAndImages(db, dataDir, directory) {
  const { images, ...snapshot } = await saveSnapshot(db, directory);
  const saved = await mirrorImages(dataDir, directory, [...images.values()].flat());
  const missing = [...images.keys()].filter((key) =>
    images.get(key).some((file) => !saved.has(file)),
  );
  const imagesNow = await readImages(db);
  if (missing.some((key) => !imagesNow.has(key))) return saveRowsAndImages(db, dataDir, directory);
  return { ...snapshot, imageFiles: saved.size, missingImages: missing.length };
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
