import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { SECRET_FILE } from '../accounts/secret.js';
import { imageFile, IMAGES_DIR } from '../media/fileStore.js';

// A backup keeps images and the secret where the data directory does. Drawn tiles are only a cache.

/** The files of each image that the database refers to, by its key. */
export async function readImages(db) {
  const rows = await db.query(
    `SELECT storage_key AS key, true AS has_thumbnail FROM photos WHERE storage_key IS NOT NULL
     UNION ALL SELECT avatar_key, false FROM profiles WHERE avatar_key IS NOT NULL`,
  );
  const filesOf = ({ key, has_thumbnail: hasThumbnail }) =>
    (hasThumbnail ? ['full', 'thumbnail'] : ['full']).map((variant) =>
      path.join(IMAGES_DIR, imageFile(key, variant)),
    );
  return new Map(rows.map((row) => [row.key, filesOf(row)]));
}

export async function listImages(directory) {
  const root = path.join(directory, IMAGES_DIR);
  const names = existsSync(root) ? await readdir(root, { recursive: true }) : [];
  return names.filter((name) => name.endsWith('.jpg')).map((name) => path.join(IMAGES_DIR, name));
}

async function copy(from, to, file) {
  await mkdir(path.dirname(path.join(to, file)), { recursive: true });
  await copyFile(path.join(from, file), path.join(to, file));
}

export async function copySecret(from, to) {
  if (existsSync(path.join(from, SECRET_FILE))) await copy(from, to, SECRET_FILE);
}

export async function copyImages(from, to) {
  for (const file of await listImages(from)) await copy(from, to, file);
}

/** Makes `backup` hold these image files and no others. Gives those of them that it now holds. */
export async function mirrorImages(dataDir, backup, files) {
  const wanted = new Set(files);
  const held = new Set();
  for (const file of await listImages(backup)) {
    if (wanted.has(file)) held.add(file);
    else await rm(path.join(backup, file));
  }
  for (const file of files.filter((one) => !held.has(one))) {
    try {
      await copy(dataDir, backup, file);
      held.add(file);
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
    }
  }
  return held;
}
