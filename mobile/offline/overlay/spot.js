import {
  applyChecks,
  applyEdit,
  applyRating,
  isConfirmation,
  isOutdatedRating,
  isSamePoint,
  newestFirst,
  withSpotDefaults,
  writtenFields,
} from '@free-parking-map/rules';
import { hasId, overlayComments, ratingOf, tagged, withDeletion } from './items';

function newSpot({ payload }, { author, districtIdAt }) {
  const { id, createdAt } = payload;
  return withSpotDefaults({
    ...writtenFields(payload),
    ...author,
    id,
    districtId: districtIdAt(payload),
    createdAt,
    updatedAt: createdAt,
  });
}

function withEdit(spot, op, { districtIdAt }) {
  const edited = applyEdit(spot, op.payload, Date.parse(op.createdAt));
  const districtId = isSamePoint(spot, edited) ? spot.districtId : districtIdAt(edited);
  return tagged({ ...edited, districtId }, op);
}

function withCheck(spot, op, { author }) {
  const { id, ...check } = op.payload;
  // The feed's checks have no ids, but a time to the millisecond tells them apart.
  const isThere = spot.checks.some(
    (one) => one.createdAt === check.createdAt && one.verdict === check.verdict,
  );
  if (isThere || op.state === 'failed') return spot;
  return applyChecks(spot, [tagged({ ...check, byAuthor: spot.authorId === author.authorId }, op)]);
}

function withReason(spot, { state, payload: { createdAt, reason } }) {
  if (state === 'failed') return spot;
  const isMeant = (check) => check.createdAt === createdAt && !isConfirmation(check);
  return { ...spot, checks: spot.checks.map((one) => (isMeant(one) ? { ...one, reason } : one)) };
}

function withRating(spot, op, { ratingBefore }) {
  if (op.state === 'failed') return spot;
  if (op.state !== 'sent') return applyRating(spot, ratingBefore(op), ratingOf(op));
  const { ratingSum, ratingCount, updatedAt } = op.result;
  return spot.updatedAt > updatedAt ? spot : { ...spot, ratingSum, ratingCount };
}

function withComments(spot, op, { author }) {
  const comments = overlayComments(spot.comments, op, author);
  const countVisible = (list) => list.filter(({ status }) => status !== 'hidden').length;
  const commentCount = spot.commentCount + countVisible(comments) - countVisible(spot.comments);
  return { ...spot, comments, commentCount };
}

function withPhoto(spot, op, { author: { authorId } }) {
  const { path, ...fields } = op.payload;
  if (hasId(spot.photos, fields.id)) return spot;
  const status = op.state === 'sent' ? 'ready' : 'uploading';
  const photo = { ...fields, spotId: spot.id, authorId, status, createdAt: op.createdAt };
  // A later one of the driver's may have arrived first.
  const next = spot.photos.findIndex(
    (one) => one.authorId === authorId && one.createdAt > op.createdAt,
  );
  const photos = [...spot.photos];
  photos.splice(next < 0 ? photos.length : next, 0, tagged({ ...photo, localPath: path }, op));
  return { ...spot, photos };
}

const EFFECTS = {
  editSpot: withEdit,
  deleteSpot: (spot, op) => withDeletion([spot], op)[0] ?? null,
  check: withCheck,
  checkReason: withReason,
  rating: withRating,
  comment: withComments,
  editComment: withComments,
  deleteComment: withComments,
  photo: withPhoto,
  deletePhoto: (spot, op) => ({ ...spot, photos: withDeletion(spot.photos, op) }),
};

/** The driver's own hidden comments and photos, which the feed leaves out, put back in a spot. */
export function withHiddenItems(spot, hidden) {
  if (!spot) return null;
  function merged(shown, own) {
    const here = own.filter(({ spotId }) => spotId === spot.id);
    return [...shown.filter(({ id }) => !hasId(here, id)), ...here];
  }
  return {
    ...withSpotDefaults(spot),
    comments: merged(spot.comments, hidden.comments).sort(newestFirst),
    photos: merged(spot.photos, hidden.photos).sort((one, other) => newestFirst(other, one)),
  };
}

/** A spot, or null, as it will be once its `ops` have arrived. */
export function overlaySpot(stored, ops, { rating, ...context }) {
  const ratings = ops.filter(({ kind }) => kind === 'rating');
  const later = (one, other) => (isOutdatedRating(other, one) ? one : other);
  const ratingBefore = (op) =>
    ratings.slice(0, ratings.indexOf(op)).map(ratingOf).reduce(later, rating);
  return ops.reduce((spot, op) => {
    if (op.kind === 'createSpot') return spot ?? tagged(newSpot(op, context), op);
    const effect = EFFECTS[op.kind];
    return spot && effect ? effect(spot, op, { ...context, ratingBefore }) : spot;
  }, stored);
}
