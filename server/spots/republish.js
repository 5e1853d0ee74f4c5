import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { DAY_MS, MINUTE_MS } from '../../rules/index.js';
import { reviewSpots } from '../moderation/targets.js';
import { lockSpots } from './access.js';
import { claimFeedShape, hasOurShape, markOtherShapes } from './feedShape.js';
import { publishChangedSpots, publishSpots } from './publish.js';

// Few enough that no other write waits long for a batch's locks.
const BATCH_SPOTS = 25;
// At a start everyone waits for the end instead, which larger batches reach sooner.
const STARTING_BATCH_SPOTS = 250;

/**
 * For a change to many spots, in place of `publishSpots`: call this in the change's transaction,
 * and `republisher.catchUp()` once it has committed. The spots need not be locked. With
 * `needsReview`, what is hidden on them is worked out again first.
 */
export function markStale(tx, spotIds, { needsReview = false } = {}) {
  return tx.query(
    'INSERT INTO stale_spots (spot_id, needs_review) SELECT unnest($1::uuid[]), $2::boolean',
    [spotIds, needsReview],
  );
}

/** Marks the spots that show this driver's name. */
export function markSpotsNaming(tx, accountId) {
  return tx.query(
    `INSERT INTO stale_spots (spot_id)
     SELECT id FROM spots WHERE author_id = $1 AND status <> 'deleted'
     UNION SELECT spot_id FROM comments WHERE author_id = $1 AND status <> 'deleted'`,
    [accountId],
  );
}

/** Marks the spots that still show a confirmation taken while the clock was far ahead. */
function markConfirmedAhead(db, now) {
  return db.query(
    `INSERT INTO stale_spots (spot_id) SELECT id FROM spots
     WHERE updated_at > $1 AND (feed_entry::json ->> 'lastConfirmedAt')::timestamptz > $1
       AND id IN (SELECT spot_id FROM checks WHERE created_at > $1)`,
    [new Date(now + 2 * DAY_MS)],
  );
}

/** Gives the id of the last mark that it dealt with, or nothing if there was none. */
async function republishBatch(tx, { after, upTo, size }, now) {
  const marks = await tx.query(
    'SELECT id, spot_id FROM stale_spots WHERE id > $1 AND id <= $2 ORDER BY id LIMIT $3',
    [after, upTo, size],
  );
  if (marks.length === 0) return undefined;
  const spotIds = [...new Set(marks.map((mark) => mark.spot_id))];
  await lockSpots(tx, spotIds);
  // The marks go before the spots are read, so no mark goes whose change was not seen.
  const taken = await tx.query(
    'DELETE FROM stale_spots WHERE spot_id = ANY($1::uuid[]) RETURNING spot_id, needs_review',
    [spotIds],
  );
  const toReview = taken.filter((mark) => mark.needs_review).map((mark) => mark.spot_id);
  if (toReview.length > 0) await reviewSpots(tx, toReview);
  // Another process may have done some meanwhile.
  const due = spotIds.filter((id) => taken.some((mark) => mark.spot_id === id));
  // An older release must not pass an entry as good. What it publishes gets marked again.
  const publish = (await hasOurShape(tx)) ? publishChangedSpots : publishSpots;
  await publish(tx, due, now);
  return marks.at(-1).id;
}

/** Brings the whole feed up to date before the server answers its first call, and keeps it so. */
export async function createRepublisher({ db, log, now }) {
  // Batches would only wait for each other's locks, each on a connection that others need.
  const inTurn = pLimit(1);
  let size = STARTING_BATCH_SPOTS;
  let isClosed = false;

  /** Ends when the feed shows every change that was marked before the call, by any process. */
  async function catchUp() {
    const [{ upTo }] = await db.query('SELECT max(id) AS "upTo" FROM stale_spots');
    for (let after = 0; after < upTo;) {
      if (isClosed) throw new Error('The server stopped before the feed had caught up.');
      const batch = { after, upTo, size };
      after = await inTurn(() => db.transaction((tx) => republishBatch(tx, batch, now())));
      // The embedded database runs on this thread, and would let no request in.
      await nextTurn();
    }
  }

  /** Finishes what a killed process, another release or a wrong clock has left. */
  async function repair() {
    const spots = await markOtherShapes(db);
    if (spots > 0) log.info({ spots }, 'bringing the feed up to date');
    await markConfirmedAhead(db, now());
    await catchUp();
  }

  await claimFeedShape(db);
  await repair();
  size = BATCH_SPOTS;
  const repairing = setInterval(
    () => repair().catch((error) => log.warn({ err: error }, 'feed not brought up to date')),
    MINUTE_MS,
  ).unref();

  return {
    catchUp,
    repair,
    async close() {
      isClosed = true;
      clearInterval(repairing);
      await inTurn(() => {});
    },
  };
}
