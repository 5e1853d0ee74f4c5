import { epochTag, writeCursor } from './cursor.js';
import { selectPackedEntry } from './feedShape.js';
import { FEED_PAGE_BYTES, FEED_PAGE_SPOTS } from './limits.js';
import { withReadAhead } from './readAhead.js';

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
    `SELECT feed_position FROM spots WHERE updated_at > $1 AND feed_position IS NOT NULL
     ORDER BY updated_at, feed_position LIMIT 1`,
    [new Date(Math.max(time, 0))],
  );
  return first ? first.feed_position - 1 : head.position;
}

// The entries are joined as bytes and sent in base64. As text, decoding them from UTF-8 and
// encoding them again would be most of the server's work under load.
const SELECT_PAGE = `
  SELECT max(feed_position) AS position, max(updated_at) AS updated_at,
    (SELECT updated_at FROM spots WHERE feed_position <= $1
     ORDER BY feed_position DESC LIMIT 1) AS previous_update,
    encode(string_agg(
      substr(convert_to(entry, 'UTF8'), 1, octet_length(entry) - 1) || convert_to(
        ',"updatedAt":"' || to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS')
          || 'Z"}', 'UTF8'),
      ',' ORDER BY feed_position), 'base64') AS entries
  FROM (
    SELECT feed_position, updated_at, entry,
      sum(octet_length(entry)) OVER (ORDER BY feed_position ROWS UNBOUNDED PRECEDING)
        - octet_length(entry) AS bytes_before
    FROM (
      SELECT feed_position, updated_at, coalesce((${selectPackedEntry('$3')}), feed_entry) AS entry
      FROM spots WHERE feed_position > $1 ORDER BY feed_position LIMIT $2
    ) next
  ) page WHERE bytes_before < ${FEED_PAGE_BYTES}`;

/**
 * The next `entries` after `position` with commas between them, the cursor at their `end`, and
 * the time of the change before them.
 */
async function readAfter(db, position, head, { limit, packed }) {
  const values = [position, limit, packed];
  const [page] = position < head.position ? await db.shared.query(SELECT_PAGE, values) : [];
  if (!page?.entries) return { entries: Buffer.alloc(0), end: head, previousTime: head.time };
  return {
    entries: Buffer.from(page.entries, 'base64'),
    end: { tag: head.tag, position: page.position, time: page.updated_at.getTime() },
    previousTime: page.previous_update?.getTime() ?? 0,
  };
}

/**
 * Nothing if the cursor comes from a past that this database does not share. One put back from a
 * copy with its old epoch is either behind the cursor, or has since filled its positions at later
 * times.
 */
async function readAfterCursor(db, read, cursor, head) {
  if (!cursor) return read(0);
  if (!cursor.tag) return read(await positionAt(db, cursor.time, head));
  if (cursor.tag !== head.tag || cursor.position > head.position) return undefined;
  if (cursor.position === head.position && cursor.time !== head.time) return undefined;
  const page = await read(cursor.position);
  return page.previousTime <= cursor.time ? page : undefined;
}

export function createFeed({ db, geo, now }) {
  // Every change moves the head, so a page that was read ahead is never served out of date.
  const pages = withReadAhead((...args) => readAfter(db, ...args), now);

  /**
   * One page of changes, as the `body` of its JSON, made without parsing the stored entries.
   * `prepareNext()` reads the page after it while the client is busy with this one.
   */
  async function readPage({ updatedAfter: cursor, limit, packed = null }) {
    const form = { limit: Math.min(limit ?? Infinity, FEED_PAGE_SPOTS), packed };
    const head = await readHead(db.shared);
    const read = (position) => pages.read(position, head, form);
    const page = await readAfterCursor(db, read, cursor, head);
    const { entries, end } = page ?? (await read(0));
    const hasMore = end.position < head.position;
    const rest = JSON.stringify({
      syncedAt: writeCursor(end),
      hasMore,
      reset: !page,
      serverTime: new Date(now()),
      epoch: head.epoch,
      districtsVersion: head.importVersion ?? geo.bundledVersion,
    });
    return {
      body: Buffer.concat([Buffer.from('{"spots":['), entries, Buffer.from(`],${rest.slice(1)}`)]),
      // A client that names a limit is on a bad link, and often changes it.
      prepareNext: () => hasMore && !limit && pages.readAhead(end.position, head, form),
    };
  }

  return { readPage, close: pages.settled };
}
