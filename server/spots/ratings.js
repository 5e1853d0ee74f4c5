import { applyRating } from '../../rules/index.js';
import { lockVisibleSpot } from './access.js';
import { publishLockedSpot } from './publish.js';
import { loadSpot } from './spotView.js';

export async function rateSpot({ tx, account, now }, spotId, stars) {
  await lockVisibleSpot(tx, spotId, account);
  const key = [spotId, account.id];
  const [previous] = await tx.query(
    'SELECT stars FROM ratings WHERE spot_id = $1 AND user_id = $2',
    key,
  );
  const spot = await loadSpot(tx, spotId, now);
  if (applyRating(spot, previous, { stars }) === spot) return spot;
  await tx.query(
    `INSERT INTO ratings (spot_id, user_id, stars, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (spot_id, user_id) DO UPDATE SET stars = $3, updated_at = $4`,
    [...key, stars, new Date(now)],
  );
  return publishLockedSpot(tx, spotId, now);
}
