import { eraseReportedContent } from '../moderation/reportedContent.js';
import { withdrawReports } from '../moderation/reports.js';
import { lockSpots } from './access.js';
import { eraseComments } from './comments.js';
import { markSpotsNaming, markStale } from './republish.js';

/**
 * Locks every spot that a driver's deletion touches, in one step.
 * It must come before anything of the driver's is erased, photos included.
 */
export async function lockDriverSpots(tx, accountId) {
  const rows = await tx.query(
    `SELECT id FROM spots WHERE author_id = $1 AND status <> 'deleted'
     UNION SELECT spot_id FROM comments WHERE author_id = $1 AND status <> 'deleted'
     UNION SELECT spot_id FROM photos WHERE author_id = $1 AND status <> 'deleted'
     UNION SELECT spot_id FROM reports WHERE reporter_id = $1
     UNION SELECT spot_id FROM favorites WHERE user_id = $1`,
    [accountId],
  );
  const ids = rows.map(({ id }) => id);
  await lockSpots(tx, ids);
}

/** The last step of deleting an account, once its profile is empty and its spots are locked. */
export async function forgetDriver(tx, accountId, alsoStaleSpotIds) {
  await markSpotsNaming(tx, accountId);
  await eraseReportedContent(tx, 'spot', 'author_id', accountId);
  await eraseComments(tx, 'author_id', accountId);
  await tx.query('DELETE FROM favorites WHERE user_id = $1', [accountId]);
  await tx.query('DELETE FROM applied_edits WHERE account_id = $1', [accountId]);
  const uncovered = await withdrawReports(tx, accountId);
  await markStale(tx, [...uncovered, ...alsoStaleSpotIds]);
}
