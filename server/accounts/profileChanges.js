import { publishAuthor } from '../spots/publish.js';
import { lockAccount, saveAvatarKey, saveDisplayName } from './profiles.js';

export function renameDriver({ db, now }, accountId, displayName) {
  return db.transaction(async (tx) => {
    const before = await lockAccount(tx, accountId);
    await saveDisplayName(tx, accountId, displayName);
    if (displayName !== before.displayName) await publishAuthor(tx, accountId, now());
  });
}

/** A null `image` removes the avatar. */
export async function replaceAvatar({ db, media }, accountId, image) {
  const avatarKey = image && (await media.storeAvatar(image));
  let unusedKey = avatarKey;
  try {
    unusedKey = await db.transaction(async (tx) => {
      const before = await lockAccount(tx, accountId);
      await saveAvatarKey(tx, accountId, avatarKey);
      return before.avatarKey;
    });
  } finally {
    if (unusedKey) await media.removeFiles([unusedKey]);
  }
}
