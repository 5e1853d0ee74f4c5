import { lockVisibleSpot } from './access.js';
import { publishLockedSpot } from './publish.js';
import { loadSpot } from './spotView.js';

export async function rateSpot({ tx, account, now }, spotId, stars) {
  await lockVisibleSpot(tx, spotId, account);
  const changed = await tx.query(
    `INSERT INTO ratings (spot_id, user_id, stars, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (spot_id, user_id) DO UPDATE SET stars = $3, updated_at = $4
       WHERE ratings.stars <> $3
     RETURNING stars`,
    [spotId, account.id, stars, new Date(now)],
  );
  return changed.length > 0 ? publishLockedSpot(tx, spotId, now) : loadSpot(tx, spotId, now);
}
