import { COMMENTS_PER_PAGE, withSpotDefaults } from '../../rules/index.js';
import { isBanned } from '../accounts/accountSql.js';
import { asList } from '../db/sql.js';
import { photoView } from '../media/photoView.js';
import { seenByViewer, spotAsSeenBy, viewerValues } from './access.js';
import { SELECT_CHECKS, withChecks } from './checkSummary.js';
import { commentView, NEWEST_COMMENTS_FIRST, SELECT_COMMENTS } from './commentView.js';
import { fieldsOfRow, SPOT_COLUMNS } from './spotColumns.js';

const SEEN_COMMENTS = `WHERE spot_id = spots.id AND ${seenByViewer('comments')}`;

// One statement, so that a spot and its counts come from one moment.
const SELECT_SPOTS = `
  SELECT ${SPOT_COLUMNS}, rated.*,
    (SELECT display_name FROM profiles WHERE id = spots.author_id) AS author_name,
    ${asList(SELECT_CHECKS)} AS checks,
    (SELECT count(*) FROM comments ${SEEN_COMMENTS}) AS comment_count,
    ${asList(`
      ${SELECT_COMMENTS} ${SEEN_COMMENTS}
      ${NEWEST_COMMENTS_FIRST} LIMIT ${COMMENTS_PER_PAGE}`)} AS comments,
    ${asList(`
      SELECT * FROM photos WHERE spot_id = spots.id AND ${seenByViewer('photos')}
      ORDER BY created_at, id`)} AS photos
  FROM spots, LATERAL (
    SELECT coalesce(sum(stars), 0) AS rating_sum, count(*) AS rating_count
    FROM ratings WHERE spot_id = spots.id AND NOT ${isBanned('user_id')}
  ) rated`;
// PostgreSQL keeps the plan for one id, and makes a new one for each list.
const SELECT_ONE = `${SELECT_SPOTS} WHERE id = $3`;
const SELECT_MANY = `${SELECT_SPOTS} WHERE id = ANY($3::uuid[])`;

function spotView(row, now) {
  const spot = withSpotDefaults({
    ...fieldsOfRow(row),
    authorName: row.author_name,
    ratingSum: row.rating_sum,
    ratingCount: row.rating_count,
    commentCount: row.comment_count,
    comments: row.comments.map(commentView),
    photos: row.photos.map(photoView),
  });
  return withChecks(spot, row.checks, now);
}

async function selectSpots(db, [sql, wanted], now, viewer) {
  const rows = await db.query(sql, [...viewerValues(viewer), wanted]);
  return rows.map((row) => spotView(row, now));
}

/** A whole spot, whatever its status, with the hidden comments and photos that `viewer` may see. */
export async function loadSpot(db, spotId, now, viewer) {
  return (await selectSpots(db, [SELECT_ONE, spotId], now, viewer))[0];
}

/** Whole spots in the order of `spotIds`, with no hidden comments or photos. */
export async function loadSpots(db, spotIds, now) {
  if (spotIds.length === 0) return [];
  const spots = await selectSpots(db, [SELECT_MANY, spotIds], now);
  const byId = new Map(spots.map((spot) => [spot.id, spot]));
  return spotIds.flatMap((id) => byId.get(id) ?? []);
}

/** The spot for the answer to a replayed write, which succeeds even if the spot is gone. */
export async function loadSpotForReplay({ tx, account, now }, spotId) {
  return spotAsSeenBy(await loadSpot(tx, spotId, now), account);
}
