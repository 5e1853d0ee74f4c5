import { noSuch } from '../http/errors.js';
import { lockSpot } from '../spots/access.js';
import { leaveDisputesTo, lockForLeaving } from '../spots/placeDisputes.js';
import { publishLockedSpot } from '../spots/publish.js';
import { findReplay } from '../spots/replay.js';
import { readContent } from './reportedContent.js';
import { findTarget, reviewVisibility } from './targets.js';

/** A report as its reporter sees it, who is not told which moderator decided. */
export function reportView(row) {
  return {
    id: row.id,
    reporterId: row.reporter_id,
    targetType: row.target_type,
    targetId: row.target_id,
    spotId: row.spot_id,
    reason: row.reason,
    text: row.text,
    state: row.state,
    handledBy: null,
    createdAt: row.created_at.toISOString(),
  };
}

export async function findReport(db, id) {
  return (await db.query('SELECT * FROM reports WHERE id = $1', [id]))[0];
}

/**
 * Locks the target's spot. Gives the target, named as in a row of `reports`, and the caller's
 * report on it if there is one.
 */
export async function lockTarget({ tx, account }, { targetType, targetId }) {
  const spotId = (await findTarget(tx, targetType, targetId))?.spot_id;
  if (!spotId) throw noSuch(targetType);
  const twins = targetType === 'spot' ? await lockForLeaving(tx, spotId) : [];
  await lockSpot(tx, spotId);
  const [ownReport] = await tx.query(
    'SELECT * FROM reports WHERE target_type = $1 AND target_id = $2 AND reporter_id = $3',
    [targetType, targetId, account.id],
  );
  const found = await findTarget(tx, targetType, targetId);
  return { target: { ...found, target_type: targetType, target_id: targetId, twins }, ownReport };
}

/** Hides or shows a `target` from `lockTarget` if that is now due. It must be the last call. */
export async function hideOrShow({ tx, now }, target) {
  const status = await reviewVisibility(tx, target);
  if (status === 'hidden') await leaveDisputesTo(tx, target.twins, target.spot_id, now);
  if (status) await publishLockedSpot(tx, target.spot_id, now);
}

/** Stores an open report on a `target` from `lockTarget`. */
export async function insertReport(write, target, { id, targetType, targetId, reason, text = '' }) {
  const { tx, account, now } = write;
  if (target.status === 'deleted') throw noSuch(targetType);
  const content = await readContent(write, targetType, targetId);
  const [row] = await tx.query(
    `INSERT INTO reports
       (id, reporter_id, target_type, target_id, spot_id, reason, text, created_at, reported)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9::text::json) RETURNING *`,
    [
      id,
      account.id,
      targetType,
      targetId,
      target.spot_id,
      reason,
      text,
      new Date(now),
      content && JSON.stringify(content),
    ],
  );
  return row;
}

/** A hidden target still takes reports: the driver saw it before it left their phone. */
export async function fileReport(write, report) {
  const replayed = await findReplay(write.tx, 'reports', report.id, write.account);
  if (replayed) return { created: false, item: reportView(replayed) };
  const { target, ownReport } = await lockTarget(write, report);
  if (ownReport) return { created: false, item: reportView(ownReport) };
  const row = await insertReport(write, target, report);
  await write.daily.spend(write, 'reports');
  await hideOrShow(write, target);
  return { created: true, item: reportView(row) };
}

/**
 * Withdraws a departing driver's open reports, and erases their words from the settled ones.
 * The caller holds the spots' locks. Gives the spots on which something is no longer hidden.
 */
export async function withdrawReports(tx, accountId) {
  const withdrawn = await tx.query(
    "DELETE FROM reports WHERE reporter_id = $1 AND state = 'open' RETURNING *",
    [accountId],
  );
  await tx.query("UPDATE reports SET text = '' WHERE reporter_id = $1", [accountId]);
  const spotIds = [];
  for (const report of withdrawn) {
    if (await reviewVisibility(tx, report)) spotIds.push(report.spot_id);
  }
  return spotIds;
}
