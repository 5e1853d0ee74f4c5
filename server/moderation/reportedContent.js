// What a target said when it was reported, since its author may edit it before a moderator looks.
import { pick, WRITABLE_SPOT_FIELDS } from '../../rules/index.js';
import { loadSpot } from '../spots/spotView.js';

/** Null for a photo, which cannot be edited. */
export async function readContent({ tx, now }, type, id) {
  if (type === 'spot') return pick(await loadSpot(tx, id, now), WRITABLE_SPOT_FIELDS);
  if (type === 'photo') return null;
  return (await tx.query('SELECT text FROM comments WHERE id = $1', [id]))[0];
}

/** Erases it for the spots or the comments whose `column` has this value. */
export function eraseReportedContent(tx, type, column, value) {
  return tx.query(
    `UPDATE reports SET reported = NULL WHERE reported IS NOT NULL AND target_type = '${type}'
       AND target_id IN (SELECT id FROM ${type}s WHERE ${column} = $1)`,
    [value],
  );
}
