import { lockSpots, spotAsSeenBy } from './access.js';
import { FEED_SHAPE } from './feedShape.js';
import { loadSpot, loadSpots } from './spotView.js';

const BATCH_SPOTS = 500;

// Every other writer waits from this statement until the commit, so it comes last and alone.
const APPEND_TO_FEED = `
  WITH head AS (
    UPDATE feed SET position = position + cardinality($1::uuid[]),
      shaped_position = shaped_position
        + CASE WHEN shape = $4 AND shaped_position = position THEN cardinality($1::uuid[]) ELSE 0 END,
      updated_at = greatest($3::timestamptz, updated_at + interval '1 millisecond')
    RETURNING position - cardinality($1::uuid[]) AS start, updated_at
  )
  UPDATE spots
  SET feed_position = head.start + entry.place, feed_entry = entry.body,
    updated_at = head.updated_at
  FROM head, unnest($1::uuid[], $2::text[]) WITH ORDINALITY AS entry (id, body, place)
  WHERE spots.id = entry.id
  RETURNING spots.updated_at`;

const entryOf = (spot) => JSON.stringify({ ...spotAsSeenBy(spot), updatedAt: undefined });

async function appendToFeed(tx, spots, now) {
  const entries = spots.map(entryOf);
  const ids = spots.map(({ id }) => id);
  const [row] = await tx.query(APPEND_TO_FEED, [ids, entries, new Date(now), FEED_SHAPE]);
  return row.updated_at.toISOString();
}

/**
 * Recounts these spots and moves them to the end of the feed. It must be the last call in any
 * transaction that changes what a spot shows. For more than a few spots, see `markStale`.
 */
export async function publishSpots(tx, spotIds, now) {
  const ids = (await lockSpots(tx, spotIds)).map(({ id }) => id);
  for (let start = 0; start < ids.length; start += BATCH_SPOTS) {
    await appendToFeed(tx, await loadSpots(tx, ids.slice(start, start + BATCH_SPOTS), now), now);
  }
}

/** The same for one spot whose lock the caller holds. Gives the spot. */
export async function publishLockedSpot(tx, spotId, now) {
  const spot = await loadSpot(tx, spotId, now);
  return { ...spot, updatedAt: await appendToFeed(tx, [spot], now) };
}

/** The same for those of a few locked spots whose entry would differ, so phones fetch no others. */
export async function publishChangedSpots(tx, spotIds, now) {
  const stored = await tx.query('SELECT feed_entry FROM spots WHERE id = ANY($1::uuid[])', [
    spotIds,
  ]);
  const entries = new Set(stored.map((row) => row.feed_entry));
  const changed = (await loadSpots(tx, spotIds, now)).filter((spot) => !entries.has(entryOf(spot)));
  if (changed.length > 0) await appendToFeed(tx, changed, now);
}
