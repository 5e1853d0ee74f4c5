import { isRepeatedEdit } from '../spots/replay.js';
import { markSpotsNaming } from '../spots/republish.js';
import { lockAccount, saveAvatarKey, saveDisplayName } from './profiles.js';

export async function renameDriver({ accounts, db, now, republisher }, req) {
  const { displayName } = req.input.body;
  await db.transaction(async (tx) => {
    const before = await lockAccount(tx, req.account.id);
    if (await isRepeatedEdit(tx, req, now())) return;
    await saveDisplayName(tx, before.id, displayName);
    if (displayName === before.displayName) return;
    await accounts.daily.spend({ tx, account: before, now: now() }, 'renames');
    await markSpotsNaming(tx, before.id);
  });
  await republisher.catchUp();
}

/** A request without a file removes the avatar. */
export async function replaceAvatar({ db, media, now }, req) {
  const newKeys = req.file ? [await media.storeAvatar(req.file.path)] : [];
  const unusedKeys = await db
    .transaction(async (tx) => {
      const before = await lockAccount(tx, req.account.id);
      if (await isRepeatedEdit(tx, req, now())) return newKeys;
      await saveAvatarKey(tx, before.id, newKeys[0] ?? null);
      return before.avatarKey ? [before.avatarKey] : [];
    })
    .catch(media.files.removeIfRefused(newKeys));
  await media.removeFiles(unusedKeys);
}
