import { REPORTS_TO_HIDE } from '../../rules/index.js';

/** Where each type of target lives, and its status while everyone may see it. */
export const TARGETS = {
  spot: { table: 'spots', spotColumn: 'id', shown: 'active' },
  comment: { table: 'comments', spotColumn: 'spot_id', shown: 'visible' },
  photo: { table: 'photos', spotColumn: 'spot_id', shown: 'ready' },
};

export async function findTarget(tx, type, id) {
  const { table, spotColumn } = TARGETS[type];
  const sql = `SELECT ${spotColumn} AS spot_id, status FROM ${table} WHERE id = $1`;
  return (await tx.query(sql, [id]))[0];
}

/**
 * A target is hidden while a moderator's decision or enough open reports stand against it.
 * Brings its status in line with that, under its spot's lock, and tells whether it changed.
 */
export async function reviewVisibility(tx, { target_type: type, target_id: id }) {
  const { table, shown } = TARGETS[type];
  const [{ is_hidden: isHidden }] = await tx.query(
    `SELECT EXISTS (SELECT FROM moderator_hides WHERE target_type = $1 AND target_id = $2)
       OR (SELECT count(*) FROM reports
           WHERE target_type = $1 AND target_id = $2 AND state = 'open') >= ${REPORTS_TO_HIDE}
       AS is_hidden`,
    [type, id],
  );
  const [from, to] = isHidden ? [shown, 'hidden'] : ['hidden', shown];
  const changed = await tx.query(
    `UPDATE ${table} SET status = $3 WHERE id = $1 AND status = $2 RETURNING id`,
    [id, from, to],
  );
  return changed.length > 0;
}
