import { createFileStore, ORPHAN_AGE_MS } from './fileStore.js';
import { renderAvatar } from './images.js';
import { erasePhotos } from './photos.js';
import { createUploads } from './upload.js';

export { mediaRoutes } from './routes.js';

export async function createMedia(services) {
  const files = createFileStore(services);
  const uploads = createUploads(services);
  const sweep = () =>
    Promise.all([files.sweep(), uploads.sweep()]).catch((error) =>
      services.log.warn({ err: error }, 'image sweep failed'),
    );
  await sweep();
  const sweeping = setInterval(sweep, ORPHAN_AGE_MS).unref();

  return {
    files,
    upload: uploads.read,
    uploadIdleMs: uploads.idleMs,
    storeAvatar: async (file) => files.save({ full: await renderAvatar(file) }),
    avatarUrl: (storageKey) => (storageKey ? `/avatars/${storageKey}.jpg` : null),
    // Erase inside a transaction, with the spots locked; remove the files once it has committed.
    eraseByAuthor: (tx, accountId) => erasePhotos(tx, 'author_id', accountId),
    eraseBySpot: (tx, spotId) => erasePhotos(tx, 'spot_id', spotId),
    removeFiles: files.remove,
    close: () => clearInterval(sweeping),
  };
}
