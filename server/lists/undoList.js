import { batchesOf } from '../../rules/collections.js';
import { lockSpots } from '../spots/access.js';
import { publishSpots } from '../spots/publish.js';
import { eraseSpots } from '../spots/spots.js';

const BATCH_SPOTS = 100;

const SELECT_UNTOUCHED = `
  SELECT id, status FROM spots
  WHERE id = ANY($1::uuid[]) AND status <> 'deleted' AND NOT EXISTS (
    SELECT FROM (
      SELECT user_id FROM checks WHERE spot_id = spots.id AND verdict = 'free'
      UNION ALL SELECT author_id FROM comments WHERE spot_id = spots.id AND status <> 'deleted'
      UNION ALL SELECT author_id FROM photos WHERE spot_id = spots.id AND status <> 'deleted'
    ) work (driver_id) JOIN profiles ON profiles.id = driver_id WHERE NOT is_banned
  )`;

const idsOf = (rows) => rows.map(({ id }) => id);

async function undoBatch(write, spotIds, isDryRun) {
  const { tx, now } = write;
  await lockSpots(tx, spotIds);
  const untouched = await tx.query(SELECT_UNTOUCHED, [spotIds]);
  if (isDryRun) return { count: untouched.length, storageKeys: [] };
  const storageKeys = await eraseSpots(write, idsOf(untouched));
  // A list may bring these again. The place of a hidden one stays taken.
  await tx.query('DELETE FROM listed_places WHERE spot_id = ANY($1::uuid[])', [
    idsOf(untouched.filter(({ status }) => status === 'active')),
  ]);
  await publishSpots(tx, idsOf(untouched), now);
  return { count: untouched.length, storageKeys };
}

/** Deletes a source's spots, but keeps those that drivers have confirmed, photographed or commented on. */
export async function undoList({ db, media, now }, { source, isDryRun }) {
  const spotIds = idsOf(
    await db.query("SELECT id FROM spots WHERE source = $1 AND status <> 'deleted'", [source]),
  );
  let removed = 0;
  for (const batch of batchesOf(spotIds, BATCH_SPOTS)) {
    const { count, storageKeys } = await db.transaction((tx) =>
      undoBatch({ tx, media, now: now() }, batch, isDryRun),
    );
    await media.removeFiles(storageKeys);
    removed += count;
  }
  return { removed, kept: spotIds.length - removed };
}

export async function listSources(db) {
  const rows = await db.query(
    "SELECT DISTINCT source FROM spots WHERE source IS NOT NULL AND status <> 'deleted' ORDER BY 1",
  );
  return rows.map(({ source }) => source);
}
