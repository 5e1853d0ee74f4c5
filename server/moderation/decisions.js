import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/index.js';
import { noSuch } from '../http/errors.js';
import { findReport, hideOrShow, insertReport, lockTarget } from './reports.js';

const ON_TARGET = 'WHERE target_type = $1 AND target_id = $2';

/** `hides` is what becomes of a moderator's hide; without it, that stays as it is. */
export const DECISIONS = {
  hide: { summary: "Hide a report's target until it is restored", state: 'actioned', hides: true },
  dismiss: {
    summary: "Dismiss a target's reports, which lifts an automatic hide",
    state: 'dismissed',
  },
  restore: {
    summary: "Show a report's target again, whoever hid it",
    state: 'dismissed',
    hides: false,
  },
};

const keyOf = (target) => [target.target_type, target.target_id];

async function setHide(write, target, hides) {
  await write.tx.query(
    hides
      ? 'INSERT INTO moderator_hides VALUES ($1, $2) ON CONFLICT DO NOTHING'
      : `DELETE FROM moderator_hides ${ON_TARGET}`,
    keyOf(target),
  );
  await hideOrShow(write, target);
}

/** Settles every report on a locked target. `madeReportId` is a report made for this decision. */
async function settle(write, target, { state, hides }, madeReportId) {
  const { tx, account } = write;
  const key = keyOf(target);
  const reports = await tx.query(`SELECT id, state, handled_by FROM reports ${ON_TARGET}`, key);
  // Withdrawn meanwhile. A target hidden with no report left could never be restored.
  if (reports.length === 0) throw noSuch('report');
  const hid = (await tx.query(`SELECT FROM moderator_hides ${ON_TARGET}`, key)).length > 0;
  const willHide = hides ?? hid;
  // A repeat must leave the first call's undo in place.
  const isSettled = (one) => one.state === state && one.handled_by === account.id;
  if (willHide === hid && reports.every(isSettled)) return;

  await tx.query(
    `INSERT INTO last_decisions VALUES ($1, $2, $3, $4::text::json)
     ON CONFLICT (target_type, target_id) DO UPDATE SET moderator_id = $3, before = excluded.before`,
    [...key, account.id, JSON.stringify({ hid, reports, madeReportId })],
  );
  await tx.query(`UPDATE reports SET state = $3, handled_by = $4 ${ON_TARGET}`, [
    ...key,
    state,
    account.id,
  ]);
  await setHide(write, target, willHide);
}

/** Applies one of DECISIONS to a report's target. */
export async function decide(write, reportId, decision) {
  const report = await findReport(write.tx, reportId);
  if (!report) throw noSuch('report');
  const named = { targetType: report.target_type, targetId: report.target_id };
  await settle(write, (await lockTarget(write, named)).target, decision);
}

/** Hides an item that nobody need have reported. The moderator's own report keeps it listed. */
export async function hideTarget(write, named) {
  const { target, ownReport } = await lockTarget(write, named);
  if (ownReport) return settle(write, target, DECISIONS.hide);
  const made = await insertReport(write, target, { ...named, id: randomUUID(), reason: 'other' });
  return settle(write, target, DECISIONS.hide, made.id);
}

/** Puts a target and its reports back as they were before the caller's latest decision on it. */
export async function undoDecision(write, named) {
  const { tx, account } = write;
  const { target } = await lockTarget(write, named);
  const [last] = await tx.query(
    `DELETE FROM last_decisions ${ON_TARGET} RETURNING *`,
    keyOf(target),
  );
  if (!last) return;
  if (last.moderator_id !== account.id) {
    throw new Refusal('forbidden', 'Another moderator has decided this since.', {
      problem: 'decidedSince',
    });
  }
  const { hid, reports, madeReportId = null } = last.before;
  await tx.query(
    `UPDATE reports SET state = before.state, handled_by = before.handled_by
     FROM json_populate_recordset(NULL::reports, $1::text::json) before WHERE reports.id = before.id`,
    [JSON.stringify(reports)],
  );
  // A deleted account has no open reports.
  await tx.query(
    `DELETE FROM reports ${ON_TARGET} AND (id = $3 OR state = 'open'
       AND (SELECT deleted_at FROM profiles WHERE profiles.id = reporter_id) IS NOT NULL)`,
    [...keyOf(target), madeReportId],
  );
  await setHide(write, target, hid);
}
