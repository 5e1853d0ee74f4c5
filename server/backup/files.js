import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

// A backup keeps these where the data directory does. Drawn tiles are only a cache.
const IMAGES = 'photos';
const SECRET = 'jwt-secret';

export async function readImageKeys(db) {
  const rows = await db.query(
    `SELECT storage_key AS key FROM photos WHERE storage_key IS NOT NULL
     UNION SELECT avatar_key FROM profiles WHERE avatar_key IS NOT NULL`,
  );
  return new Set(rows.map(({ key }) => key));
}

/** An image's files are in folders one level down, named by its key and a suffix. */
export async function listImages(directory) {
  const root = path.join(directory, IMAGES);
  const names = existsSync(root) ? await readdir(root, { recursive: true }) : [];
  return names
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => ({ file: path.join(IMAGES, name), key: path.basename(name).split('.')[0] }));
}

async function copy(from, to, file) {
  await mkdir(path.dirname(path.join(to, file)), { recursive: true });
  await copyFile(path.join(from, file), path.join(to, file));
}

export async function copySecret(from, to) {
  if (existsSync(path.join(from, SECRET))) await copy(from, to, SECRET);
}

export async function copyImages(from, to) {
  for (const { file } of await listImages(from)) await copy(from, to, file);
}

/** Makes `backup` hold the images with these keys and no others, as far as they still exist. */
export async function mirrorImages(dataDir, backup, keys) {
  for (const { file, key } of await listImages(backup)) {
    if (!keys.has(key)) await rm(path.join(backup, file));
  }
  for (const { file, key } of await listImages(dataDir)) {
    if (!keys.has(key) || existsSync(path.join(backup, file))) continue;
    await copy(dataDir, backup, file).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}
