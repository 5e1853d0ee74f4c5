import { z } from 'zod';
import { idSchema, PHOTO_LIMITS, timeSchema } from '../../rules/index.js';
import { noSuch } from '../http/errors.js';
import { canSee, requireAuthor, requireVisible, wasDeletedBy } from '../spots/access.js';
import { answerCreate, createAnswers, idParams, NO_SUCH_SPOT } from '../spots/routeParts.js';
import { MAX_MEGAPIXELS } from './images.js';
import { findPhotoWithSpot, isAvatarInUse } from './photos.js';
import { photoView } from './photoView.js';
import { addPhoto, deletePhoto } from './photoWrites.js';

/** A photo is as hidden as its spot, except from the driver who took it. */
async function findVisiblePhoto(db, id, account) {
  const photo = await findPhotoWithSpot(db, id);
  if (photo && photo.author_id === account?.id) return photo;
  const spot = photo && { status: photo.spot_status, author_id: photo.spot_author_id };
  return canSee(spot, account) ? photo : undefined;
}

export function mediaRoutes(services) {
  const { db, media } = services;

  const fileRoute = (path, variant, summary) => ({
    method: 'get',
    path,
    access: 'optional',
    summary,
    params: idParams,
    answers: { 200: 'A JPEG', 404: 'Deleted, or hidden from this caller' },
    async handle(req, res) {
      const photo = await findVisiblePhoto(db, req.input.params.id, req.account);
      requireVisible(photo, req.account, 'photo');
      media.files.send(res, photo.storage_key, variant);
    },
  });

  return [
    {
      method: 'post',
      path: '/photos',
      access: 'driver',
      summary: 'Add a photo to a spot',
      upload: media.upload,
      body: z.object({ id: idSchema, spotId: idSchema, createdAt: timeSchema.optional() }),
      answers: {
        ...createAnswers('photo'),
        ...NO_SUCH_SPOT,
        400: `Not an image, or the spot has ${PHOTO_LIMITS.perSpot} photos`,
        413: `Over ${PHOTO_LIMITS.bytes / 2 ** 20} MB or ${MAX_MEGAPIXELS} megapixels`,
      },
      async handle(req, res) {
        const sent = { ...req.input.body, file: req.file.path };
        const { created, row } = await addPhoto(services, req.account, sent);
        answerCreate(res, { created, item: photoView(row) });
      },
    },
    {
      method: 'get',
      path: '/uploads/:id',
      access: 'driver',
      summary: 'Tell whether your upload with this Idempotency-Key is still arriving',
      params: idParams,
      answers: { 200: 'The time since its last byte, or null if there is no such upload' },
      async handle({ account, input }, res) {
        res.json({ idleMs: await media.uploadIdleMs(account, input.params.id) });
      },
    },
    {
      method: 'delete',
      path: '/photos/:id',
      access: 'driver',
      summary: 'Delete your own photo',
      params: idParams,
      answers: { 204: 'Deleted', 403: "Another driver's photo", 404: 'No such photo' },
      async handle(req, res) {
        const { account } = req;
        const photo = await findVisiblePhoto(db, req.input.params.id, account);
        if (!wasDeletedBy(photo, account)) {
          await deletePhoto(services, account, requireAuthor(photo, account, 'photo'));
        }
        res.status(204).end();
      },
    },
    fileRoute('/photos/:id.jpg', 'full', 'Get a photo'),
    fileRoute('/photos/:id/thumbnail.jpg', 'thumbnail', "Get a photo's thumbnail"),
    {
      method: 'get',
      path: '/avatars/:id.jpg',
      access: 'public',
      summary: 'Get an avatar',
      params: idParams,
      answers: { 200: 'A JPEG', 404: 'Replaced or removed' },
      async handle(req, res) {
        const storageKey = req.input.params.id;
        if (!(await isAvatarInUse(db, storageKey))) {
          throw noSuch('avatar');
        }
        media.files.send(res, storageKey, 'full');
      },
    },
  ];
}
