import { createHash } from 'node:crypto';
import { Refusal } from '../../rules/index.js';
import { takeLock } from '../db/sql.js';
import { EDIT_MEMORY_MS } from './limits.js';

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
  await takeLock(tx, `${table} ${id}`);
  const [row] = await tx.query(`SELECT * FROM ${table} WHERE id = $1`, [id]);
  if (row && row[OWNER_COLUMNS[table]] !== account.id) {
    throw new Refusal('id_taken', 'Another account has used this id.');
  }
  return row;
}

/**
 * Whether this very edit, named by its Idempotency-Key, has been applied before; notes it if not.
 * Applied again after a lost answer, it would undo a later edit from the driver's other phone.
 */
export async function isRepeatedEdit(tx, req, now) {
  const key = req.get('Idempotency-Key');
  if (!key) return false;
  const digest = createHash('sha256')
    .update(JSON.stringify([key, req.method, req.route.path, req.input]))
    .digest('base64url');
  const noted = await tx.query(
    `WITH expired AS (
       DELETE FROM applied_edits WHERE account_id = $1 AND applied_at < $4 AND digest <> $2
     )
     INSERT INTO applied_edits VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING digest`,
    [req.account.id, digest, new Date(now), new Date(now - EDIT_MEMORY_MS)],
  );
  return noted.length === 0;
}
