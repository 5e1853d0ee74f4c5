import { randomUUID } from 'node:crypto';
import { mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from './config.js';

// The embedded database does not survive a failure to add a file of 16 MB to its log.
const EMBEDDED_RESERVE_BYTES = 24 * 2 ** 20;
const RECHECK_MS = 1000;

// The system's codes, and PostgreSQL's.
const CAUSES = {
  ENOSPC: 'the disk is full',
  EDQUOT: 'the disk quota is used up',
  EFBIG: 'files may not grow',
  EROFS: 'the disk is read-only',
  EACCES: 'this user may not write there',
  EPERM: 'this user may not write there',
  53100: "the database's disk is full",
  25006: 'the database is read-only',
};

/** In words, why nothing can be stored, if that is what `error` means. */
export const storageCause = (error) => CAUSES[error.code];

async function tryWriting({ dataDir, databaseUrl }) {
  const file = path.join(dataDir, `write-test-${randomUUID()}`);
  await mkdir(dataDir, { recursive: true });
  await writeFile(file, 'x').finally(() => rm(file, { force: true }));
  const { bavail, bsize } = await statfs(dataDir);
  if (databaseUrl || bavail * bsize >= EMBEDDED_RESERVE_BYTES) return;
  throw Object.assign(new Error(`Under ${EMBEDDED_RESERVE_BYTES / 2 ** 20} MB are free`), {
    code: 'ENOSPC',
  });
}

export function requireWritableDataDir(config) {
  return tryWriting(config).catch((error) => {
    const cause = storageCause(error) ?? 'it is of no use';
    throw new SetupError(
      `Cannot write to DATA_DIR, ${config.dataDir}: ${cause}. ${error.message}.`,
    );
  });
}

/** Middleware that keeps writes from the embedded database while it could not take them. */
export function guardEmbeddedDatabase(config) {
  let last = { at: -Infinity };
  return async (req, res, next) => {
    if (config.databaseUrl || ['GET', 'HEAD'].includes(req.method)) return next();
    const now = performance.now();
    if (now - last.at > RECHECK_MS) last = { at: now, outcome: tryWriting(config) };
    await last.outcome;
    next();
  };
}
