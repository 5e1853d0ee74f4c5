import { applyRating, checkApplies, isConfirmation } from '@free-parking-map/rules';
import { hasId, newestFirst, overlayComments, tagged, withDeletion } from './items';

const lastConfirmation = (checks) => checks.find(isConfirmation)?.createdAt ?? null;

function newSpot(op, { author, districtIdAt }) {
  const { allowDuplicate, description = '', ...fields } = op.payload;
  return {
    ...fields,
    ...author,
    description,
    districtId: districtIdAt(fields),
    status: 'active',
    ratingSum: 0,
    ratingCount: 0,
    confirmFree: 0,
    confirmPaid: 0,
    lastConfirmedAt: null,
    updatedAt: fields.createdAt,
    checks: [],
    comments: [],
    commentCount: 0,
    photos: [],
  };
}

/** Confirmations stay with the place where they were made. */
function moved(spot, to, districtIdAt) {
  const checks = spot.checks
    .map((check) => (isConfirmation(check) ? { lat: spot.lat, lon: spot.lon, ...check } : check))
    .filter((check) => checkApplies(check, to));
  const lastConfirmedAt = lastConfirmation(checks);
  const confirmFree = lastConfirmedAt ? spot.confirmFree - (spot.checks.length - checks.length) : 0;
  return { ...spot, checks, lastConfirmedAt, confirmFree, districtId: districtIdAt(to) };
}

function withEdit(spot, op, { districtIdAt }) {
  const { allowDuplicate, ...changes } = op.payload;
  const { lat, lon } = { ...spot, ...changes };
  const stays = lat === spot.lat && lon === spot.lon;
  return tagged({ ...(stays ? spot : moved(spot, { lat, lon }, districtIdAt)), ...changes }, op);
}

function withCheck(spot, op, { author }) {
  const { verdict, createdAt, lat, lon } = op.payload;
  // The feed's checks have no ids, but a time to the millisecond tells them apart.
  const isThere = spot.checks.some((one) => one.createdAt === createdAt && one.verdict === verdict);
  // A refused confirmation must not turn a pin green. A refused dispute errs on the safe side.
  const isRefused = op.state === 'failed' && isConfirmation(op.payload);
  if (isThere || isRefused || !checkApplies(op.payload, spot)) return spot;
  const isElsewhere = isConfirmation(op.payload) && (lat !== spot.lat || lon !== spot.lon);
  const byAuthor = spot.authorId === author.authorId;
  const check = tagged({ verdict, createdAt, byAuthor, ...(isElsewhere && { lat, lon }) }, op);
  const checks = [check, ...spot.checks].sort(newestFirst);
  return isConfirmation(check)
    ? {
        ...spot,
        checks,
        confirmFree: spot.confirmFree + 1,
        lastConfirmedAt: lastConfirmation(checks),
      }
    : { ...spot, checks, confirmPaid: spot.confirmPaid + 1 };
}

function withRating(spot, op, { starsBefore }) {
  if (op.state === 'failed') return spot;
  if (op.state !== 'sent')
    return { ...spot, ...applyRating(spot, starsBefore(op), op.payload.stars) };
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
  return { ...spot, photos: [...spot.photos, tagged({ ...photo, localPath: path }, op)] };
}

const EFFECTS = {
  editSpot: withEdit,
  deleteSpot: (spot, op) => withDeletion([spot], op)[0] ?? null,
  check: withCheck,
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
    ...spot,
    comments: merged(spot.comments, hidden.comments).sort(newestFirst),
    photos: merged(spot.photos, hidden.photos).sort((one, other) => newestFirst(other, one)),
  };
}

/** A spot, or null, as it will be once its `ops` have arrived. */
export function overlaySpot(stored, ops, { stars, ...context }) {
  const ratings = ops.filter(({ kind }) => kind === 'rating');
  const starsBefore = (op) => ratings[ratings.indexOf(op) - 1]?.payload.stars ?? stars;
  return ops.reduce((spot, op) => {
    if (op.kind === 'createSpot') return spot ?? tagged(newSpot(op, context), op);
    const effect = EFFECTS[op.kind];
    return spot && effect ? effect(spot, op, { ...context, starsBefore }) : spot;
  }, stored);
}
