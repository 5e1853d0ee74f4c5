import { COMMENTS_PER_PAGE, recordedTime, Refusal } from '../../rules/index.js';
import { eraseReportedContent } from '../moderation/reportedContent.js';
import {
  findSpot,
  lockSpot,
  lockVisibleSpot,
  requireAuthor,
  requireVisible,
  seenByViewer,
  viewerValues,
  wasDeletedBy,
} from './access.js';
import { commentView, NEWEST_COMMENTS_FIRST, SELECT_COMMENTS } from './commentView.js';
import { publishLockedSpot } from './publish.js';
import { findReplay } from './replay.js';

async function findComment(db, commentId) {
  return (await db.query(`${SELECT_COMMENTS} WHERE id = $1`, [commentId]))[0];
}

export const loadComment = async (db, commentId) => commentView(await findComment(db, commentId));

/** The comment as it stands once its spot is locked, with that spot. */
async function lockComment(tx, commentId) {
  const found = await findComment(tx, commentId);
  if (!found) return {};
  const spot = await lockSpot(tx, found.spot_id);
  return { spot, comment: await findComment(tx, commentId) };
}

export async function listComments(db, spotId, account, beforeId) {
  requireVisible(await findSpot(db, spotId), account, 'spot');
  const before = beforeId && (await findComment(db, beforeId));
  if (beforeId && before?.spot_id !== spotId) {
    throw new Refusal('invalid', 'before: must be a comment on this spot', { field: 'before' });
  }
  const rows = await db.query(
    `${SELECT_COMMENTS} WHERE spot_id = $3 AND ${seenByViewer('comments')}
       AND ($4::timestamptz IS NULL OR (created_at, arrival) < ($4, $5::bigint))
     ${NEWEST_COMMENTS_FIRST} LIMIT ${COMMENTS_PER_PAGE + 1}`,
    [...viewerValues(account), spotId, before?.created_at ?? null, before?.arrival ?? null],
  );
  return {
    comments: rows.slice(0, COMMENTS_PER_PAGE).map(commentView),
    hasMore: rows.length > COMMENTS_PER_PAGE,
  };
}

export async function addComment(write, spotId, { id, text, createdAt }) {
  const { tx, account, now } = write;
  if (await findReplay(tx, 'comments', id, account)) {
    return { created: false, item: await loadComment(tx, id) };
  }
  await lockVisibleSpot(tx, spotId, account);
  await write.daily.spend(write, 'comments');
  await tx.query(
    'INSERT INTO comments (id, spot_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)',
    [id, spotId, account.id, text, new Date(recordedTime(createdAt, now))],
  );
  const item = await loadComment(tx, id);
  await publishLockedSpot(tx, spotId, now);
  return { created: true, item };
}

/** Drivers keep control of their own words, also while the spot is hidden from them. */
function requireOwnComment({ spot, comment }, account) {
  if (comment?.author_id !== account.id) requireVisible(spot, account, 'comment');
  return requireAuthor(comment, account, 'comment');
}

export async function editComment({ tx, account, now }, commentId, text) {
  const comment = requireOwnComment(await lockComment(tx, commentId), account);
  if (comment.text === text) return commentView(comment);
  const editedAt = new Date(now);
  await tx.query('UPDATE comments SET text = $2, edited_at = $3 WHERE id = $1', [
    commentId,
    text,
    editedAt,
  ]);
  await publishLockedSpot(tx, comment.spot_id, now);
  return commentView({ ...comment, text, edited_at: editedAt });
}

/** Empties the comments whose `column` (id, spot_id or author_id) has this value. */
export async function eraseComments(tx, column, value) {
  await eraseReportedContent(tx, 'comment', column, value);
  await tx.query(
    `UPDATE comments SET status = 'deleted', text = '', edited_at = NULL
     WHERE ${column} = $1 AND status <> 'deleted'`,
    [value],
  );
}

export async function deleteComment({ tx, account, now }, commentId) {
  const locked = await lockComment(tx, commentId);
  if (wasDeletedBy(locked.comment, account)) return;
  const comment = requireOwnComment(locked, account);
  await eraseComments(tx, 'id', commentId);
  await publishLockedSpot(tx, comment.spot_id, now);
}
