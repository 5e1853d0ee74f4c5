import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { codedError } from './errors';
import { files } from './files';
import { newId } from './ids';
import { drawJpeg } from './jpeg';

const isHeic = ({ mimeType, fileName }) => /[./]hei[cf]\b/i.test(`${mimeType} ${fileName}`);

/**
 * Makes a picked asset fit to send, and keeps it out of the cache, which the system may purge.
 * Rejects with code 'unreadable', 'unreadable_heic', 'too_large' or 'storage_full'.
 */
export async function keepPhoto(asset, options) {
  const jpeg = await drawJpeg(asset, options).catch((cause) => {
    if (cause.code === 'storage_full') throw cause;
    const code = isHeic(asset) ? 'unreadable_heic' : 'unreadable';
    throw codedError(code, 'The image cannot be read.', { cause });
  });
  try {
    if (jpeg.bytes > PHOTO_LIMITS.bytes) throw codedError('too_large', 'The photo is too large.');
    const id = newId();
    const path = `outbox/${id}.jpg`;
    await files.keep(jpeg.uri, path);
    return { id, path, width: jpeg.width, height: jpeg.height };
  } finally {
    jpeg.discard();
  }
}
