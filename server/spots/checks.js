import { nextCheckTime, recordedTime, Refusal } from '../../rules/index.js';
import { lockVisibleSpot } from './access.js';
import { publishLockedSpot } from './publish.js';
import { findReplay } from './replay.js';
import { loadSpotForReplay } from './spotView.js';

export const nextCheckAfter = (acceptedAt) => new Date(nextCheckTime(acceptedAt.getTime()));

/** When the driver may check this spot again, or undefined if they never have. */
async function readNextCheck(tx, spotId, account) {
  const [{ latest }] = await tx.query(
    'SELECT max(accepted_at) AS latest FROM checks WHERE user_id = $1 AND spot_id = $2',
    [account.id, spotId],
  );
  return latest ? nextCheckAfter(latest) : undefined;
}

export async function recordCheck(write, spotId, check) {
  const { tx, account, now } = write;
  const earlier = await findReplay(tx, 'checks', check.id, account);
  if (earlier) {
    const spot = await loadSpotForReplay(write, earlier.spot_id);
    return {
      created: false,
      item: { spot, nextCheckAt: await readNextCheck(tx, spot.id, account) },
    };
  }
  const position = await lockVisibleSpot(tx, spotId, account);
  const nextCheckAt = await readNextCheck(tx, spotId, account);
  if (nextCheckAt && now < nextCheckAt.getTime()) {
    throw new Refusal('check_too_soon', 'You can check again tomorrow', { nextCheckAt });
  }
  const { id, verdict, lat = position.lat, lon = position.lon } = check;
  const createdAt = new Date(recordedTime(check.createdAt, now));
  const acceptedAt = new Date(now);
  await tx.query(
    `INSERT INTO checks (id, spot_id, user_id, verdict, lat, lon, created_at, accepted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, spotId, account.id, verdict, lat, lon, createdAt, acceptedAt],
  );
  const spot = await publishLockedSpot(tx, spotId, now);
  return { created: true, item: { spot, nextCheckAt: nextCheckAfter(acceptedAt) } };
}
