import { Refusal } from '../../rules/index.js';
import { lockSpot } from '../spots/access.js';
import { publishLockedSpot } from '../spots/publish.js';
import { findReport } from './reports.js';
import { reviewVisibility } from './targets.js';

const ON_TARGET = 'WHERE target_type = $1 AND target_id = $2';

export const DECISIONS = {
  hide: {
    summary: "Hide a report's target until it is restored",
    state: 'actioned',
    sql: 'INSERT INTO moderator_hides VALUES ($1, $2) ON CONFLICT DO NOTHING',
  },
  dismiss: {
    summary: "Dismiss a target's reports, which lifts an automatic hide",
    state: 'dismissed',
  },
  restore: {
    summary: "Show a report's target again, whoever hid it",
    state: 'dismissed',
    sql: `DELETE FROM moderator_hides ${ON_TARGET}`,
  },
};

/** Applies one of DECISIONS to a report's target, and settles every report on that target. */
export async function decide({ tx, account, now }, reportId, { state, sql }) {
  const report = await findReport(tx, reportId);
  if (!report) throw new Refusal('not_found', 'There is no such report.');
  await lockSpot(tx, report.spot_id);
  const target = [report.target_type, report.target_id];
  const settled = await tx.query(
    `UPDATE reports SET state = $3, handled_by = $4 ${ON_TARGET} RETURNING id`,
    [...target, state, account.id],
  );
  // Withdrawn meanwhile. A target hidden with no report left could never be restored.
  if (settled.length === 0) throw new Refusal('not_found', 'There is no such report.');
  if (sql) await tx.query(sql, target);
  if (await reviewVisibility(tx, report)) await publishLockedSpot(tx, report.spot_id, now);
}
