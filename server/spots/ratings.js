import { applyRating, isOutdatedRating, recordedTime } from '../../rules/index.js';
import { lockVisibleSpot } from './access.js';
import { publishLockedSpot } from './publish.js';
import { loadSpot } from './spotView.js';

export async function rateSpot(write, spotId, { stars, createdAt }) {
  const { tx, account, now } = write;
  await lockVisibleSpot(tx, spotId, account);
  const key = [spotId, account.id];
  const [previous] = await tx.query(
    'SELECT stars, updated_at AS "updatedAt" FROM ratings WHERE spot_id = $1 AND user_id = $2',
    key,
  );
  const rating = { stars, updatedAt: new Date(recordedTime(createdAt, now)) };
  const spot = await loadSpot(tx, spotId, now);
  if (isOutdatedRating(rating, previous)) return spot;
  if (!previous) await write.daily.spend(write, 'ratings');
  // The same stars again change no total, but their time still outdates a rating on its way.
  await tx.query(
    `INSERT INTO ratings (spot_id, user_id, stars, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (spot_id, user_id) DO UPDATE SET stars = $3, updated_at = $4`,
    [...key, stars, rating.updatedAt],
  );
  return applyRating(spot, previous, rating) === spot ? spot : publishLockedSpot(tx, spotId, now);
}
