import multer from 'multer';
import { PHOTO_LIMITS, Refusal } from '../../rules/index.js';

// multer reads a refused body to its end, so that the client hears why. Not one this long.
const HOPELESS_BYTES = 10 * PHOTO_LIMITS.bytes;

const readMultipart = multer({
  limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, parts: 11, fieldSize: 1024 },
}).single('file');

const tooLarge = () =>
  new Refusal('too_large', `A file may have at most ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);

/** Reads a multipart body into `req.body` and `req.file.buffer`, and touches no disk. */
export function upload(req, res, next) {
  if (Number(req.get('Content-Length')) > HOPELESS_BYTES) return next(tooLarge());
  readMultipart(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(tooLarge());
    if (error) return next(new Refusal('invalid', `The upload cannot be read: ${error.message}.`));
    if (!req.file) {
      return next(new Refusal('invalid', 'file: must be sent as multipart', { field: 'file' }));
    }
    next();
  });
}
