import { Refusal } from '../../rules/index.js';
import { lockVisibleSpot, seenByViewer, viewerValues } from './access.js';
import { FAVORITES_PER_DRIVER } from './limits.js';

/** A hidden spot stays saved, and is listed again once it is restored. */
export async function readFavorites(db, account) {
  const rows = await db.query(
    `SELECT spot_id AS "spotId", favorites.created_at AS "createdAt", name
     FROM favorites JOIN spots ON spots.id = spot_id
     WHERE user_id = $1 AND ${seenByViewer('spots')}
     ORDER BY favorites.created_at DESC, spot_id`,
    viewerValues(account),
  );
  return { favorites: rows.map(({ name, ...saved }) => (name ? { ...saved, name } : saved)) };
}

export async function addFavorite({ tx, account, now }, spotId, name) {
  await lockVisibleSpot(tx, spotId, account);
  const added = await tx.query(
    `INSERT INTO favorites (user_id, spot_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING (SELECT count(*) FROM favorites WHERE user_id = $1) AS count_before`,
    [account.id, spotId, new Date(now)],
  );
  if (added[0]?.count_before >= FAVORITES_PER_DRIVER) {
    throw new Refusal('too_large', `A driver can keep ${FAVORITES_PER_DRIVER} favourites at most.`);
  }
  if (name === undefined) return;
  await tx.query('UPDATE favorites SET name = $3 WHERE user_id = $1 AND spot_id = $2', [
    account.id,
    spotId,
    name,
  ]);
}

export async function removeFavorite({ tx, account }, spotId) {
  await tx.query('DELETE FROM favorites WHERE user_id = $1 AND spot_id = $2', [account.id, spotId]);
}
