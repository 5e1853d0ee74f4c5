import { forgetDriver, lockDriverSpots } from '../spots/forgetDriver.js';
import { emptyProfile, lockAccount } from './profiles.js';

/** One transaction. Spots, checks and ratings stay, tied to a profile row that says nothing. */
export async function deleteAccount({ accounts, db, media, now, republisher }, { id, email }) {
  const storageKeys = await db.transaction(async (tx) => {
    // A sign-in locks its codes before the profile, so this does too.
    await accounts.codes.forget(tx, email);
    const { avatarKey } = await lockAccount(tx, id);
    await accounts.devices.forget(tx, id);
    await emptyProfile(tx, id, now());
    await lockDriverSpots(tx, id);
    const photos = await media.eraseByAuthor(tx, id);
    await forgetDriver(tx, id, photos.spotIds);
    return [...photos.storageKeys, avatarKey].filter(Boolean);
  });
  await media.removeFiles(storageKeys);
  await republisher.catchUp();
}
