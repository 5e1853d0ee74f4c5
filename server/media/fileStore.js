import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS, Refusal } from '../../rules/index.js';

// Far longer than any process takes between writing a file and committing the row that uses it.
export const ORPHAN_AGE_MS = 15 * MINUTE_MS;

const SUFFIXES = { full: '.jpg', thumbnail: '.thumbnail.jpg' };

export const IMAGES_DIR = 'photos';
export const imageFile = (storageKey, variant) =>
  path.join(storageKey.slice(0, 2), storageKey + SUFFIXES[variant]);

/**
 * Image files under DATA_DIR/photos. A key enters `stored_files` before its files are written
 * and leaves after they are removed, so the sweep finds whatever a crash left behind. It goes by
 * that table, not by the directory: started on the wrong database, it deletes nothing.
 */
export function createFileStore({ config, db, log, now }) {
  const root = path.join(config.dataDir, IMAGES_DIR);
  const fullPath = (storageKey, variant) => path.join(root, imageFile(storageKey, variant));

  /** Never fails the request whose transaction has committed: the sweep tries again. */
  async function remove(storageKeys) {
    if (storageKeys.length === 0) return;
    try {
      for (const storageKey of storageKeys) {
        for (const variant of Object.keys(SUFFIXES)) {
          await rm(fullPath(storageKey, variant), { force: true });
        }
      }
      await db.query('DELETE FROM stored_files WHERE storage_key = ANY($1)', [storageKeys]);
    } catch (error) {
      log.warn({ err: error }, 'image files were not removed');
    }
  }

  /** Writes `{ full, thumbnail? }` under a new key, and gives the key. */
  async function save(variants) {
    const storageKey = randomUUID();
    await db.query('INSERT INTO stored_files (storage_key, created_at) VALUES ($1, $2)', [
      storageKey,
      new Date(now()),
    ]);
    await mkdir(path.dirname(fullPath(storageKey, 'full')), { recursive: true });
    for (const [variant, bytes] of Object.entries(variants)) {
      await writeFile(fullPath(storageKey, variant), bytes, { flush: true });
    }
    return storageKey;
  }

  /** For the `catch` of the transaction that was to use these saved images. */
  const removeIfRefused = (storageKeys) => async (error) => {
    // After any other failure the commit may have happened, so the sweep decides.
    if (error instanceof Refusal) await remove(storageKeys);
    throw error;
  };

  async function sweep() {
    const orphans = await db.query(
      `SELECT storage_key FROM stored_files f
       WHERE created_at < $1
         AND NOT EXISTS (SELECT FROM photos WHERE storage_key = f.storage_key)
         AND NOT EXISTS (SELECT FROM profiles WHERE avatar_key = f.storage_key)`,
      [new Date(now() - ORPHAN_AGE_MS)],
    );
    await remove(orphans.map((row) => row.storage_key));
  }

  /** A browser may keep the file but must ask each time, so that a hide takes effect at once. */
  function send(res, storageKey, variant) {
    res.sendFile(imageFile(storageKey, variant), {
      root,
      cacheControl: false,
      acceptRanges: false,
      headers: { 'Cache-Control': 'private, no-cache' },
    });
  }

  return { save, remove, removeIfRefused, sweep, send };
}
