import { photoView } from '../media/photoView.js';
import { nextCheckAfter } from './checks.js';
import { commentView, NEWEST_COMMENTS_FIRST, SELECT_COMMENTS } from './commentView.js';
import { ACTIVITY_ITEMS_SHOWN } from './limits.js';
import { loadSpots } from './spotView.js';

const SPOT_REMAINS = "(SELECT status FROM spots WHERE spots.id = spot_id) <> 'deleted'";
const OWN_HIDDEN = "WHERE author_id = $1 AND status = 'hidden' ORDER BY created_at DESC";

const LISTS = [
  `SELECT spot_id AS "spotId", stars, updated_at AS "updatedAt" FROM ratings
   WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY updated_at DESC`,
  `SELECT id, spot_id AS "spotId", verdict, created_at AS "createdAt", accepted_at FROM checks
   WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY created_at DESC, accepted_at DESC`,
  `${SELECT_COMMENTS} WHERE author_id = $1 AND status <> 'deleted' ${NEWEST_COMMENTS_FIRST}`,
  `SELECT id, target_type AS "targetType", target_id AS "targetId" FROM reports
   WHERE reporter_id = $1 ORDER BY created_at DESC`,
  `SELECT id FROM spots ${OWN_HIDDEN}`,
  `SELECT * FROM photos ${OWN_HIDDEN}`,
];

/** What a driver has done, which the feed leaves out because it is theirs alone to know. */
export async function readActivity(db, account, now) {
  // All at once: on a busy server each query waits its turn for a connection.
  const [ratings, checks, comments, reports, hiddenSpots, hiddenPhotos] = await Promise.all(
    LISTS.map((sql) => db.query(`${sql} LIMIT ${ACTIVITY_ITEMS_SHOWN}`, [account.id])),
  );
  const hiddenSpotIds = hiddenSpots.map(({ id }) => id);
  return {
    ratings,
    checks: checks.map(({ accepted_at: acceptedAt, ...check }) => ({
      ...check,
      nextCheckAt: nextCheckAfter(acceptedAt),
    })),
    comments: comments.map(commentView),
    reports,
    hidden: {
      spots: await loadSpots(db, hiddenSpotIds, now),
      comments: comments.filter(({ status }) => status === 'hidden').map(commentView),
      photos: hiddenPhotos.map(photoView),
    },
  };
}
