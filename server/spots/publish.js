import { batchesOf } from '../../rules/collections.js';
import { PACKED_FORMAT, packEntry } from '../../rules/packed/entry.js';
import { lockSpots, spotAsSeenBy } from './access.js';
import { FEED_SHAPE, selectPackedEntry } from './feedShape.js';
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
  ), entry AS (
    SELECT id, body, packed_body, start + place AS position, updated_at
    FROM head, unnest($1::uuid[], $2::text[], $5::text[])
      WITH ORDINALITY AS given (id, body, packed_body, place)
  ), packed AS (
    INSERT INTO packed_entries SELECT id, position, ${PACKED_FORMAT}, packed_body FROM entry
    ON CONFLICT (spot_id) DO UPDATE
    SET feed_position = excluded.feed_position, format = excluded.format, body = excluded.body
  )
  UPDATE spots
  SET feed_position = entry.position, feed_entry = entry.body, updated_at = entry.updated_at
  FROM entry WHERE spots.id = entry.id
  RETURNING spots.updated_at`;

const entryOf = (spot) => JSON.stringify({ ...spotAsSeenBy(spot), updatedAt: undefined });

function packedOf(entry) {
  const spot = JSON.parse(entry);
  return spot.status === 'active' ? JSON.stringify(packEntry(spot)) : entry;
}

async function appendToFeed(tx, spots, now) {
  const entries = spots.map(entryOf);
  const ids = spots.map(({ id }) => id);
  const values = [ids, entries, new Date(now), FEED_SHAPE, entries.map(packedOf)];
  const [row] = await tx.query(APPEND_TO_FEED, values);
  return row.updated_at.toISOString();
}

/**
 * Recounts these spots and moves them to the end of the feed. It must be the last call in any
 * transaction that changes what a spot shows. For more than a few spots, see `markStale`.
 */
export async function publishSpots(tx, spotIds, now) {
  const ids = (await lockSpots(tx, spotIds)).map(({ id }) => id);
  for (const batch of batchesOf(ids, BATCH_SPOTS)) {
    await appendToFeed(tx, await loadSpots(tx, batch, now), now);
  }
}

/** The same for one spot whose lock the caller holds. Gives the spot. */
export async function publishLockedSpot(tx, spotId, now) {
  const spot = await loadSpot(tx, spotId, now);
  return { ...spot, updatedAt: await appendToFeed(tx, [spot], now) };
}

/** The same for those of a few locked spots whose entry would differ, so phones fetch no others. */
export async function publishChangedSpots(tx, spotIds, now) {
  const stored = await tx.query(
    `SELECT feed_entry FROM spots
     WHERE id = ANY($1::uuid[]) AND EXISTS (${selectPackedEntry(PACKED_FORMAT)})`,
    [spotIds],
  );
  const entries = new Set(stored.map((row) => row.feed_entry));
  const changed = (await loadSpots(tx, spotIds, now)).filter((spot) => !entries.has(entryOf(spot)));
  if (changed.length > 0) await appendToFeed(tx, changed, now);
}
