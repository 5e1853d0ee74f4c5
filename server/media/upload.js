import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import multer from 'multer';
import { idSchema, PHOTO_LIMITS, Refusal } from '../../rules/index.js';
import { ORPHAN_AGE_MS } from './fileStore.js';

// multer reads a refused body to its end, so that the client hears why. Not one this long.
const HOPELESS_BYTES = 10 * PHOTO_LIMITS.bytes;
const LIMITS = { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, parts: 11, fieldSize: 1024 };

const tooLarge = () =>
  new Refusal('too_large', `A file may have at most ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  // A fault of our own disk is not the client's.
  if (error.path || error.syscall === 'write') return error;
  return new Refusal('invalid', `The upload cannot be read: ${error.message}.`);
}

/**
 * Uploads in DATA_DIR/uploads, each for as long as its request lasts. In memory, stalled ones
 * would add up without limit, and another process could not see how they are getting on.
 */
export function createUploads({ config, log }) {
  const directory = path.join(config.dataDir, 'uploads');
  const prefixOf = (account, key) => `${account.id}_${idSchema.safeParse(key).data}_`;
  const remove = (file) =>
    rm(file, { force: true }).catch((error) => log.warn({ err: error }, 'upload not removed'));

  function filename(req, file, done) {
    const name = prefixOf(req.account, req.get('Idempotency-Key')) + randomUUID();
    req.res.once('close', () => remove(path.join(directory, name)));
    done(null, name);
  }
  const destination = (req, file, done) => done(null, directory);
  const storage = multer.diskStorage({ destination, filename });
  const readMultipart = multer({ limits: LIMITS, storage }).single('file');

  /** The files whose names begin so, each with the time since it last grew. */
  async function list(prefix) {
    const names = await readdir(directory).catch(() => []);
    const found = [];
    for (const name of names.filter((one) => one.startsWith(prefix))) {
      const file = path.join(directory, name);
      const stats = await stat(file).catch(() => undefined);
      if (stats) found.push({ file, idleMs: Math.max(0, Math.round(Date.now() - stats.mtimeMs)) });
    }
    return found;
  }

  return {
    /** Reads a multipart body into `req.body` and the file at `req.file.path`. */
    async read(req, res, next) {
      if (Number(req.get('Content-Length')) > HOPELESS_BYTES) throw tooLarge();
      await mkdir(directory, { recursive: true, mode: 0o700 });
      readMultipart(req, res, (error) => {
        if (error) return next(explain(error));
        if (req.file) return next();
        next(new Refusal('invalid', 'file: must be sent as multipart', { field: 'file' }));
      });
    },

    /** How long ago the upload with this Idempotency-Key last moved. Null if there is none. */
    async idleMs(account, key) {
      const tries = await list(prefixOf(account, key));
      return tries.length > 0 ? Math.min(...tries.map(({ idleMs }) => idleMs)) : null;
    },

    /** Removes what a killed process left. */
    async sweep() {
      for (const { file, idleMs } of await list('')) if (idleMs > ORPHAN_AGE_MS) await remove(file);
    },
  };
}
