import { ACTIVITY_ITEMS_SHOWN, nextCheckAfter } from '../../rules/index.js';
import { asList } from '../db/sql.js';
import { photoView } from '../media/photoView.js';
import { commentView, NEWEST_COMMENTS_FIRST, SELECT_COMMENTS } from './commentView.js';
import { loadSpots } from './spotView.js';

const SPOT_REMAINS = "(SELECT status FROM spots WHERE spots.id = spot_id) <> 'deleted'";
const OWN_HIDDEN = "WHERE author_id = $1 AND status = 'hidden' ORDER BY created_at DESC";

const LISTS = {
  ratings: `SELECT spot_id, stars, updated_at FROM ratings
    WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY updated_at DESC`,
  checks: `SELECT id, spot_id, verdict, created_at, accepted_at FROM checks
    WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY created_at DESC, accepted_at DESC`,
  comments: `${SELECT_COMMENTS}
    WHERE author_id = $1 AND status <> 'deleted' ${NEWEST_COMMENTS_FIRST}`,
  reports: `SELECT id, target_type AS "targetType", target_id AS "targetId" FROM reports
    WHERE reporter_id = $1 ORDER BY created_at DESC`,
  // Nothing that their authors wrote, which is hidden or erased.
  gone_favorites: `SELECT spot_id AS "spotId", status, name, kind, district_id AS "districtId"
    FROM favorites JOIN spots ON spots.id = spot_id
    WHERE user_id = $1 AND status <> 'active' AND (status = 'deleted' OR author_id IS DISTINCT FROM $1)
    ORDER BY favorites.created_at DESC, spot_id`,
  under_review: `SELECT id FROM spots WHERE status = 'hidden' AND id IN (
      SELECT spot_id FROM checks WHERE user_id = $1
      UNION ALL SELECT spot_id FROM comments WHERE author_id = $1)
    ORDER BY id`,
  hidden_spots: `SELECT id FROM spots ${OWN_HIDDEN}`,
  hidden_photos: `SELECT * FROM photos ${OWN_HIDDEN}`,
};

const SELECT_LISTS = `SELECT ${Object.entries(LISTS).map(
  ([name, sql]) => `${asList(`${sql} LIMIT ${ACTIVITY_ITEMS_SHOWN}`)} AS ${name}`,
)}`;

/** What a driver has done, which the feed leaves out because it is theirs alone to know. */
export async function readActivity(db, account, now) {
  const [lists] = await db.query(SELECT_LISTS, [account.id]);
  const comments = lists.comments.map(commentView);
  const hiddenSpotIds = lists.hidden_spots.map(({ id }) => id);
  return {
    ratings: lists.ratings.map((row) => ({
      spotId: row.spot_id,
      stars: row.stars,
      updatedAt: new Date(row.updated_at),
    })),
    checks: lists.checks.map((row) => ({
      id: row.id,
      spotId: row.spot_id,
      verdict: row.verdict,
      createdAt: new Date(row.created_at),
      nextCheckAt: nextCheckAfter(Date.parse(row.accepted_at), now),
    })),
    comments,
    reports: lists.reports,
    goneFavorites: lists.gone_favorites,
    spotIdsUnderReview: lists.under_review.map(({ id }) => id),
    hidden: {
      spots: await loadSpots(db, hiddenSpotIds, now),
      comments: comments.filter(({ status }) => status === 'hidden'),
      photos: lists.hidden_photos.map(photoView),
    },
  };
}
