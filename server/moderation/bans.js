import { Refusal } from '../../rules/index.js';
import { mailboxIdOf } from '../accounts/accountSql.js';
import { roleOf } from '../accounts/profiles.js';
import { noSuch } from '../http/errors.js';
import { lockPlacement } from '../spots/placement.js';
import { markStale } from '../spots/republish.js';

const SPOTS_WORKED_ON = `
  SELECT id AS spot_id FROM spots WHERE author_id = ANY($1::uuid[]) AND status <> 'deleted'
  UNION SELECT spot_id FROM checks WHERE user_id = ANY($1)
  UNION SELECT spot_id FROM ratings WHERE user_id = ANY($1)
  UNION SELECT spot_id FROM comments WHERE author_id = ANY($1) AND status <> 'deleted'
  UNION SELECT spot_id FROM photos WHERE author_id = ANY($1) AND status <> 'deleted'
  UNION SELECT spot_id FROM reports WHERE reporter_id = ANY($1)`;

const HEIRS = `
  SELECT inherited_disputes.spot_id FROM inherited_disputes JOIN checks ON id = check_id
  WHERE user_id = ANY($1::uuid[]) OR carrier_id = ANY($1)`;

/** Waits for the mailbox's sign-ins and running writes, and holds back new ones. */
async function lockMailbox(tx, accountId) {
  await tx.query(`SELECT FROM mailboxes WHERE id = ${mailboxIdOf('$1')} FOR UPDATE`, [accountId]);
  return tx.query(
    `SELECT id, email, is_banned FROM profiles accounts WHERE mailbox_id = ${mailboxIdOf('$1')}
     ORDER BY id FOR NO KEY UPDATE`,
    [accountId],
  );
}

async function markSpots(tx, sql, accountIds) {
  const rows = await tx.query(sql, [accountIds]);
  await markStale(
    tx,
    rows.map((row) => row.spot_id),
    { needsReview: true },
  );
}

/**
 * Bans or unbans an account's whole mailbox. Only its flags change, and nothing is erased: what
 * each spot shows follows from them, and is worked out in batches that outlive a kill.
 */
export async function setBan({ config, db, republisher }, accountId, isBanned) {
  await db.transaction(async (tx) => {
    const accounts = await lockMailbox(tx, accountId);
    if (accounts.length === 0) throw noSuch('driver');
    if (isBanned && accounts.some((account) => roleOf(account, config) === 'moderator')) {
      throw new Refusal('forbidden', 'A moderator cannot be banned.', { problem: 'isModerator' });
    }
    const ids = accounts.filter((one) => one.is_banned !== isBanned).map(({ id }) => id);
    if (ids.length === 0) return;
    await tx.query('UPDATE profiles SET is_banned = $2 WHERE id = ANY($1::uuid[])', [
      ids,
      isBanned,
    ]);
    await markSpots(tx, SPOTS_WORKED_ON, ids);
    // No spot may take on one of their disputes between this list and the commit.
    await lockPlacement(tx);
    await markSpots(tx, HEIRS, ids);
  });
  await republisher.catchUp();
}
