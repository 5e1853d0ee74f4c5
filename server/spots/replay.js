import { Refusal } from '../../rules/index.js';

const OWNER_COLUMNS = {
  spots: 'author_id',
  comments: 'author_id',
  photos: 'author_id',
  checks: 'user_id',
  reports: 'reporter_id',
};

/**
 * The row that an earlier call by this account made with `id`, if any. Calls with one id take
 * turns, so that a retry which overtakes its first attempt is still seen as a replay.
 */
export async function findReplay(tx, table, id, account) {
  await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${table} ${id}`]);
  const [row] = await tx.query(`SELECT * FROM ${table} WHERE id = $1`, [id]);
  if (row && row[OWNER_COLUMNS[table]] !== account.id) {
    throw new Refusal('id_taken', 'Another account has used this id.');
  }
  return row;
}
