import { createHash } from 'node:crypto';
import { z } from 'zod';
import { spotSchema } from '../../rules/index.js';
import { PACKED_FORMAT } from '../../rules/packed/entry.js';

// Raise it when entries must be worked out anew although their fields stay the same.
const MEANING = 1;

/** Names the shape of this release's feed entries. */
export const FEED_SHAPE = createHash('sha256')
  .update(JSON.stringify([MEANING, PACKED_FORMAT, z.toJSONSchema(spotSchema)]))
  .digest('hex')
  .slice(0, 16);

/** SQL for the packed entry of a row of `spots`, if it has one in `format` that is up to date. */
export const selectPackedEntry = (format) =>
  `SELECT body FROM packed_entries
   WHERE spot_id = spots.id AND feed_position = spots.feed_position AND format = ${format}`;

/** Makes this release's shape the one that the feed must have. The latest process to start wins. */
export function claimFeedShape(db) {
  return db.query(
    'UPDATE feed SET shape = $1, shaped_position = 0 WHERE shape IS DISTINCT FROM $1',
    [FEED_SHAPE],
  );
}

export async function hasOurShape(tx) {
  return (await tx.query('SELECT FROM feed WHERE shape = $1', [FEED_SHAPE])).length > 0;
}

/** Marks what other releases have published: before an upgrade, or while they still run. */
export function markOtherShapes(db) {
  return db.transaction(async (tx) => {
    const [head] = await tx.query(
      'SELECT shaped_position FROM feed WHERE shape = $1 AND shaped_position < position FOR UPDATE',
      [FEED_SHAPE],
    );
    if (!head) return 0;
    const [{ count }] = await tx.query(
      `WITH marked AS (
         INSERT INTO stale_spots (spot_id)
         SELECT id FROM spots WHERE feed_position > $1 ORDER BY feed_position RETURNING id
       ) SELECT count(*) FROM marked`,
      [head.shaped_position],
    );
    await tx.query('UPDATE feed SET shaped_position = position');
    return count;
  });
}
