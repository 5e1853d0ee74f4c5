import {
  ACTIVITY_ITEMS_SHOWN,
  isOutdatedRating,
  mapValues,
  nextCheckAfter,
  nextCheckTime,
  pick,
} from '@free-parking-map/rules';
import { hasId, overlayComments, ratingOf, tagged } from './items';

export const NO_ACTIVITY = {
  ratings: [],
  checks: [],
  comments: [],
  reports: [],
  goneFavorites: [],
  spotIdsUnderReview: [],
  hidden: { spots: [], comments: [], photos: [] },
};

const standing = (ops, kind) => ops.filter((op) => op.kind === kind && op.state !== 'failed');

const apartFrom = (spotId, items) => items.filter((item) => item.spotId !== spotId);

export const ratingOfSpot = ({ ratings }, spotId) => ratings.find((one) => one.spotId === spotId);

function checkOf(op) {
  const { id, verdict, createdAt } = op.payload;
  // Until the server has said when the next check may come, the time of this one stands in.
  const estimate = nextCheckAfter(Date.parse(createdAt));
  const nextCheckAt = op.state === 'failed' ? createdAt : (op.result?.nextCheckAt ?? estimate);
  return tagged({ id, spotId: op.spotId, verdict, createdAt, nextCheckAt }, op);
}

function withOp(activity, op, author) {
  const { spotId, payload } = op;
  const { checks, ratings, reports } = activity;
  switch (op.kind) {
    case 'check':
      return hasId(checks, payload.id)
        ? activity
        : { ...activity, checks: [checkOf(op), ...checks] };
    case 'rating': {
      const rating = tagged(ratingOf(op), op);
      if (isOutdatedRating(rating, ratingOfSpot(activity, spotId))) return activity;
      return { ...activity, ratings: [rating, ...apartFrom(spotId, ratings)] };
    }
    case 'report': {
      const { id, targetType, targetId } = payload;
      if (reports.some((report) => report.targetId === targetId)) return activity;
      return { ...activity, reports: [tagged({ id, targetType, targetId }, op), ...reports] };
    }
    case 'favorite':
      if (payload.isFavorite || op.state === 'failed') return activity;
      return { ...activity, goneFavorites: apartFrom(spotId, activity.goneFavorites) };
    case 'deleteSpot': {
      if (op.state === 'failed') return activity;
      const lists = pick(activity, ['checks', 'comments', 'ratings']);
      return { ...activity, ...mapValues(lists, (items) => apartFrom(spotId, items)) };
    }
    default:
      return { ...activity, comments: overlayComments(activity.comments, op, author) };
  }
}

export function overlayActivity(snapshot, ops, author) {
  const stored = snapshot?.activity ?? NO_ACTIVITY;
  return ops.reduce((activity, op) => withOp(activity, op, author), stored);
}

/** Newest first. */
export function overlayFavoriteIds(snapshot, ops) {
  // The server lists them newest first, and a set grows at its end.
  const ids = new Set((snapshot?.favorites ?? []).map(({ spotId }) => spotId).reverse());
  for (const { spotId, payload } of standing(ops, 'favorite')) {
    if (payload.isFavorite) ids.add(spotId);
    else ids.delete(spotId);
  }
  standing(ops, 'deleteSpot').forEach(({ spotId }) => ids.delete(spotId));
  return [...ids].reverse();
}

/** The driver's own names for favourites, by the spot's id. */
export function overlayFavoriteNames(snapshot, ops) {
  const namings = [
    ...(snapshot?.favorites ?? []),
    ...standing(ops, 'favorite').map(({ spotId, payload }) => ({ spotId, ...payload })),
  ];
  const names = {};
  for (const { spotId, name, isFavorite = true } of namings) {
    if (name) names[spotId] = name;
    else if (name === '' || !isFavorite) delete names[spotId];
  }
  return names;
}

/** The profile with a pending name or avatar, or null before the account's first sync. */
export function overlayProfile(snapshot, ops) {
  if (!snapshot) return null;
  return ops.reduce((profile, op) => {
    if (op.kind === 'rename')
      return tagged({ ...profile, ...op.payload, hasDefaultName: false }, op);
    if (op.kind !== 'avatar') return profile;
    const avatarUrl = op.result?.avatarUrl ?? null;
    return tagged({ ...profile, avatarUrl, avatarLocalPath: op.payload.path }, op);
  }, snapshot.profile);
}

/** Each is the length of the list that it opens, plus what the server left off a very long one. */
export function overlayCounts({ profile, activity: stored }, activity, spotCount) {
  const count = (list, total) =>
    activity[list].length +
    (stored[list].length < ACTIVITY_ITEMS_SHOWN ? 0 : total - stored[list].length);
  return {
    spots: spotCount,
    confirmations: count('checks', profile.counts.confirmations),
    comments: count('comments', profile.counts.comments),
  };
}

/** From when (ms) the driver may confirm a spot, and dispute it. Null means never checked. */
export function nextCheckTimesOf(activity, spotId) {
  const checks = activity.checks.filter((check) => check.spotId === spotId && check.nextCheckAt);
  return {
    nextCheckAt: nextCheckTime(checks, 'free') || null,
    nextDisputeAt: nextCheckTime(checks, 'paid_or_forbidden') || null,
  };
}
