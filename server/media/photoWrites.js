import { PHOTO_LIMITS, photoTime, Refusal } from '../../rules/index.js';
import { lockSpot, lockVisibleSpot } from '../spots/access.js';
import { publishSpots } from '../spots/publish.js';
import { findReplay } from '../spots/replay.js';
import { writeAs } from '../spots/write.js';
import { renderPhoto } from './images.js';
import { countShownPhotos, erasePhotos, insertPhoto, readOthersLatestTime } from './photos.js';

/** Other drivers' photos never take the author's room. */
async function requireRoom(tx, spot, account) {
  const limit = PHOTO_LIMITS.perSpot;
  const onlyBy = spot.author_id === account.id ? account.id : null;
  if ((await countShownPhotos(tx, spot.id, onlyBy)) < limit) return;
  throw new Refusal('invalid', `A spot may have at most ${limit} photos.`, {
    problem: 'tooManyPhotos',
    limit,
  });
}

/** Refuses an upload that has no place to go. Gives the earlier photo if this is a replay. */
async function admit(write, { id, spotId }) {
  const { tx, account } = write;
  const earlier = await findReplay(tx, 'photos', id, account);
  if (earlier) return earlier;
  await requireRoom(tx, await lockVisibleSpot(tx, spotId, account), account);
  await write.daily.requireRoom(write, 'photos');
  return undefined;
}

async function record(write, photo) {
  const earlier = await admit(write, photo);
  if (earlier) return { created: false, row: earlier };
  await write.daily.spend(write, 'photos');
  const own = { ...photo, authorId: write.account.id };
  const time = photoTime(photo.createdAt, await readOthersLatestTime(write.tx, own), write.now);
  const row = await insertPhoto(write.tx, own, time);
  await publishSpots(write.tx, [photo.spotId], write.now);
  return { created: true, row };
}

/** Admits the photo before decoding it and again after, so that no lock waits on an image. */
export async function addPhoto(services, account, { file, ...ids }) {
  const { files } = services.media;
  const earlier = await writeAs(services, account, (write) => admit(write, ids));
  if (earlier) return { created: false, row: earlier };

  const { variants, ...size } = await renderPhoto(file);
  const storageKey = await files.save(variants);
  const photo = { ...ids, ...size, storageKey };
  const recording = writeAs(services, account, (write) => record(write, photo));
  const outcome = await recording.catch(files.removeIfRefused([storageKey]));
  if (!outcome.created) await files.remove([storageKey]);
  return outcome;
}

/** Works on a hidden spot too: a driver can always take their own photo back. */
export async function deletePhoto(services, account, photo) {
  const storageKeys = await writeAs(services, account, async ({ tx, now }) => {
    await lockSpot(tx, photo.spot_id);
    const erased = await erasePhotos(tx, 'id', photo.id);
    await publishSpots(tx, erased.spotIds, now);
    return erased.storageKeys;
  });
  await services.media.files.remove(storageKeys);
}
