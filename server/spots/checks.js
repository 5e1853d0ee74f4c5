import {
  DAY_MS,
  isConfirmation,
  nextCheckAfter,
  nextCheckTime,
  recordedTime,
  Refusal,
} from '../../rules/index.js';
import { noSuch } from '../http/errors.js';
import { lockVisibleSpot } from './access.js';
import { lockHolders } from './placeDisputes.js';
import { publishLockedSpot, publishSpots } from './publish.js';
import { findReplay } from './replay.js';
import { loadSpotForReplay } from './spotView.js';

/** When the driver may give `verdict` on this spot. */
async function readNextCheck({ tx, account, now }, spotId, verdict) {
  const rows = await tx.query(
    `SELECT DISTINCT ON (verdict) verdict, created_at, accepted_at FROM checks
     WHERE user_id = $1 AND spot_id = $2 ORDER BY verdict, accepted_at > $3, accepted_at DESC`,
    [account.id, spotId, new Date(now + DAY_MS)],
  );
  const ownChecks = rows.map((row) => ({
    verdict: row.verdict,
    createdAt: row.created_at.toISOString(),
    nextCheckAt: nextCheckAfter(row.accepted_at.getTime(), now),
  }));
  return new Date(nextCheckTime(ownChecks, verdict));
}

export async function recordCheck(write, spotId, check) {
  const { tx, account, now } = write;
  const earlier = await findReplay(tx, 'checks', check.id, account);
  if (earlier) {
    const spot = await loadSpotForReplay(write, earlier.spot_id);
    const nextCheckAt = await readNextCheck(write, spot.id, 'free');
    return { created: false, item: { spot, nextCheckAt } };
  }
  const position = await lockVisibleSpot(tx, spotId, account);
  const { id, verdict, reason = null, lat = position.lat, lon = position.lon } = check;
  const nextCheckAt = await readNextCheck(write, spotId, verdict);
  if (now < nextCheckAt.getTime()) {
    throw new Refusal('check_too_soon', 'You can check again tomorrow', { nextCheckAt });
  }
  await write.daily.spend(write, isConfirmation(check) ? 'confirmations' : 'disputes');
  const createdAt = new Date(recordedTime(check.createdAt, now));
  await tx.query(
    `INSERT INTO checks (id, spot_id, user_id, verdict, reason, lat, lon, created_at, accepted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, spotId, account.id, verdict, reason, lat, lon, createdAt, new Date(now)],
  );
  const spot = await publishLockedSpot(tx, spotId, now);
  return { created: true, item: { spot, nextCheckAt: nextCheckAfter(now) } };
}

/** The reason is asked after the dispute is saved, so it may follow the dispute here. */
export async function explainDispute({ tx, account, now }, checkId, reason) {
  const [check] = await tx.query(
    'SELECT id, spot_id, verdict FROM checks WHERE id = $1 AND user_id = $2',
    [checkId, account.id],
  );
  if (!check || isConfirmation(check)) throw noSuch('dispute');
  const spotIds = await lockHolders(tx, check);
  const changed = await tx.query(
    'UPDATE checks SET reason = $2 WHERE id = $1 AND reason IS DISTINCT FROM $2 RETURNING id',
    [checkId, reason],
  );
  if (changed.length > 0) await publishSpots(tx, spotIds, now);
}
