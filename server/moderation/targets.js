import { REPORTS_TO_HIDE } from '../../rules/index.js';
import { isBanned, mailboxIdOf } from '../accounts/accountSql.js';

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
 * An item is hidden while its author is banned, or while a moderator's decision or enough open
 * reports stand against it. A mailbox whose report was dismissed gets no new say through another
 * account. Brings in line the items whose `column` is one of `ids`.
 */
function review(tx, type, column, ids) {
  const { table, shown } = TARGETS[type];
  const onItem = `WHERE target_type = '${type}' AND target_id = item.id`;
  return tx.query(
    `UPDATE ${table} item SET status = CASE status WHEN 'hidden' THEN '${shown}' ELSE 'hidden' END
     WHERE ${column} = ANY($1::uuid[]) AND status <> 'deleted' AND (status = 'hidden') <> (
       ${isBanned('item.author_id')}
       OR EXISTS (SELECT FROM moderator_hides ${onItem})
       OR (SELECT count(*) FROM reports ${onItem}
           AND state = 'open' AND NOT ${isBanned('reporter_id')}
           AND ${mailboxIdOf('reporter_id')} NOT IN (
             SELECT ${mailboxIdOf('reporter_id')} FROM reports ${onItem} AND state = 'dismissed'
           )) >= ${REPORTS_TO_HIDE})
     RETURNING status`,
    [ids],
  );
}

/** Reviews a report's target under its spot's lock, and gives its status if that changed. */
export async function reviewVisibility(tx, { target_type: type, target_id: id }) {
  return (await review(tx, type, 'id', [id]))[0]?.status;
}

/** Reviews these locked spots, and all that is on them. */
export async function reviewSpots(tx, spotIds) {
  for (const [type, { spotColumn }] of Object.entries(TARGETS)) {
    await review(tx, type, spotColumn, spotIds);
  }
}
