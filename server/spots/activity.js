import { photoView } from '../media/photoView.js';
import { nextCheckAfter } from './checks.js';
import { commentView, NEWEST_COMMENTS_FIRST, SELECT_COMMENTS } from './commentView.js';
import { ACTIVITY_ITEMS_SHOWN } from './limits.js';
import { loadSpots } from './spotView.js';

const SPOT_REMAINS = "(SELECT status FROM spots WHERE spots.id = spot_id) <> 'deleted'";

/** What a driver has done, which the feed leaves out because it is theirs alone to know. */
export async function readActivity(db, account, now) {
  const list = (sql) => db.query(`${sql} LIMIT ${ACTIVITY_ITEMS_SHOWN}`, [account.id]);
  const ratings = await list(
    `SELECT spot_id AS "spotId", stars, updated_at AS "updatedAt" FROM ratings
     WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY updated_at DESC`,
  );
  const checks = await list(
    `SELECT id, spot_id AS "spotId", verdict, created_at AS "createdAt", accepted_at FROM checks
     WHERE user_id = $1 AND ${SPOT_REMAINS} ORDER BY created_at DESC, accepted_at DESC`,
  );
  const comments = await list(
    `${SELECT_COMMENTS} WHERE author_id = $1 AND status <> 'deleted' ${NEWEST_COMMENTS_FIRST}`,
  );
  const reports = await list(
    `SELECT id, target_type AS "targetType", target_id AS "targetId" FROM reports
     WHERE reporter_id = $1 ORDER BY created_at DESC`,
  );
  const OWN_HIDDEN = "WHERE author_id = $1 AND status = 'hidden' ORDER BY created_at DESC";
  const hiddenSpotIds = (await list(`SELECT id FROM spots ${OWN_HIDDEN}`)).map(({ id }) => id);
  const hiddenPhotos = await list(`SELECT * FROM photos ${OWN_HIDDEN}`);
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
