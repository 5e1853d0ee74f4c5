import { Refusal } from '../../rules/index.js';
import { isBanned } from '../accounts/accountSql.js';
import { photoView } from '../media/photoView.js';
import { commentView, SELECT_COMMENTS } from '../spots/commentView.js';
import { loadSpots } from '../spots/spotView.js';
import { findReport, reportView } from './reports.js';
import { TARGETS } from './targets.js';

const REPORTS_PER_PAGE = 200;

const ofTarget = (column) =>
  `CASE target_type ${Object.entries(TARGETS)
    .map(
      ([type, { table }]) =>
        `WHEN '${type}' THEN (SELECT ${column} FROM ${table} WHERE id = target_id)`,
    )
    .join(' ')} END`;

/** Deleted targets leave nothing to decide. */
const inState = (state) => `state = '${state}' AND ${ofTarget('status')} <> 'deleted'`;

// A ban withdraws a driver's open reports, and no decision could show their items.
const NOT_WITHDRAWN = `NOT ${isBanned(ofTarget('author_id'))}
  AND NOT (state = 'open' AND ${isBanned('reporter_id')})`;

export const QUEUE_FILTERS = {
  open: `${inState('open')} AND ${NOT_WITHDRAWN}`,
  actioned: inState('actioned'),
  dismissed: inState('dismissed'),
  hidden: `${ofTarget('status')} = 'hidden' AND ${NOT_WITHDRAWN}`,
};

async function loadTargets(db, reports, now) {
  const idsOf = (type) => [
    ...new Set(reports.filter((row) => row.target_type === type).map((row) => row.target_id)),
  ];
  const byId = (items) => new Map(items.map((item) => [item.id, item]));
  const [spots, comments, photos] = await Promise.all([
    loadSpots(db, idsOf('spot'), now),
    db.query(`${SELECT_COMMENTS} WHERE id = ANY($1::uuid[])`, [idsOf('comment')]),
    db.query(
      `SELECT photos.*, display_name FROM photos JOIN profiles ON profiles.id = author_id
       WHERE photos.id = ANY($1::uuid[])`,
      [idsOf('photo')],
    ),
  ]);
  return {
    spot: byId(spots),
    comment: byId(comments.map(commentView)),
    photo: byId(photos.map((row) => ({ ...photoView(row), authorName: row.display_name }))),
  };
}

/** A page of reports, newest first, each with its target. */
export async function readQueue(db, { state, before = null }, now) {
  const rows = await db.query(
    `SELECT *,
       (SELECT json_build_object('address', address, 'status', status) FROM spots
        WHERE spots.id = spot_id) AS spot,
       (target_type, target_id) IN (SELECT * FROM moderator_hides) AS is_kept_hidden
     FROM reports WHERE ${QUEUE_FILTERS[state]} AND ($1::uuid IS NULL
       OR (created_at, id) < (SELECT created_at, id FROM reports WHERE id = $1))
     ORDER BY created_at DESC, id DESC LIMIT ${REPORTS_PER_PAGE + 1}`,
    [before],
  );
  // A report is withdrawn when its reporter deletes their account.
  if (rows.length === 0 && before && !(await findReport(db, before))) {
    throw new Refusal('invalid', 'before: there is no such report', { field: 'before' });
  }
  const page = rows.slice(0, REPORTS_PER_PAGE);
  const targets = await loadTargets(db, page, now);
  return {
    reports: page.map((row) => ({
      ...reportView(row),
      handledBy: row.handled_by,
      reported: row.reported,
      spot: row.spot,
      hiddenByModerator: row.is_kept_hidden,
      target: targets[row.target_type].get(row.target_id),
    })),
    hasMore: rows.length > REPORTS_PER_PAGE,
  };
}
