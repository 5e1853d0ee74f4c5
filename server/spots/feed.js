import { epochTag, writeCursor } from './cursor.js';
import { FEED_PAGE_BYTES, FEED_PAGE_SPOTS } from './limits.js';

/** All that an empty delta needs, in one query, since that is by far the commonest call. */
async function readHead(db) {
  const [{ epoch, position, updated_at: updatedAt, version }] = await db.query(
    'SELECT epoch, position, updated_at, (SELECT version FROM geo_import) FROM feed',
  );
  const time = updatedAt.getTime();
  return { epoch, tag: epochTag(epoch), position, time, importVersion: version };
}

/** Times never fall as positions rise, so a time names a position. */
async function positionAt(db, time, head) {
  if (time >= head.time) return head.position;
  const [first] = await db.query(
    `SELECT feed_position FROM spots WHERE updated_at > $1
     ORDER BY updated_at, feed_position LIMIT 1`,
    [new Date(Math.max(time, 0))],
  );
  return first ? first.feed_position - 1 : head.position;
}

/**
 * Whether the cursor comes from a past that this database shares. One put back from a copy with
 * its old epoch is either behind the cursor, or has since filled its positions at later times.
 */
async function isFromThisHistory(db, cursor, head) {
  if (cursor.tag !== head.tag || cursor.position > head.position) return false;
  if (cursor.position === head.position) return cursor.time === head.time;
  const [last] = await db.query(
    'SELECT updated_at FROM spots WHERE feed_position <= $1 ORDER BY feed_position DESC LIMIT 1',
    [cursor.position],
  );
  return !last || last.updated_at.getTime() <= cursor.time;
}

async function findStart(db, cursor, head) {
  if (!cursor) return { position: 0, reset: false };
  if (!cursor.tag) return { position: await positionAt(db, cursor.time, head), reset: false };
  const isKnown = await isFromThisHistory(db, cursor, head);
  return { position: isKnown ? cursor.position : 0, reset: !isKnown };
}

function readEntries(db, position) {
  return db.query(
    `SELECT feed_position, updated_at, feed_entry FROM (
       SELECT feed_position, updated_at, feed_entry,
         sum(octet_length(feed_entry)) OVER (ORDER BY feed_position ROWS UNBOUNDED PRECEDING)
           - octet_length(feed_entry) AS bytes_before
       FROM spots WHERE feed_position > $1 ORDER BY feed_position LIMIT ${FEED_PAGE_SPOTS}
     ) page WHERE bytes_before < ${FEED_PAGE_BYTES} ORDER BY feed_position`,
    [position],
  );
}

const entryJson = (row) =>
  `${row.feed_entry.slice(0, -1)},"updatedAt":"${row.updated_at.toISOString()}"}`;

/** One page of changes as JSON text, joined from the stored entries without parsing them. */
export async function readFeedPage({ db, geo, now }, cursor) {
  const head = await readHead(db);
  const { position, reset } = await findStart(db, cursor, head);
  const rows = position < head.position ? await readEntries(db, position) : [];
  const last = rows.at(-1);
  const end = last
    ? { tag: head.tag, position: last.feed_position, time: last.updated_at.getTime() }
    : head;
  const rest = JSON.stringify({
    syncedAt: writeCursor(end),
    hasMore: end.position < head.position,
    reset,
    serverTime: new Date(now()),
    epoch: head.epoch,
    districtsVersion: head.importVersion ?? geo.bundledVersion,
  });
  return `{"spots":[${rows.map(entryJson).join(',')}],${rest.slice(1)}`;
}
