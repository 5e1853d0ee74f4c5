import { isOutdatedRating, nextCheckAfter, nextCheckTime } from '@free-parking-map/rules';
import { hasId, overlayComments, ratingOf, tagged } from './items';

export const NO_ACTIVITY = {
  ratings: [],
  checks: [],
  comments: [],
  reports: [],
  hidden: { spots: [], comments: [], photos: [] },
};

const standing = (ops, kind) => ops.filter((op) => op.kind === kind && op.state !== 'failed');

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
      return { ...activity, ratings: [rating, ...ratings.filter((old) => old.spotId !== spotId)] };
    }
    case 'report': {
      const { id, targetType, targetId } = payload;
      if (reports.some((report) => report.targetId === targetId)) return activity;
      return { ...activity, reports: [tagged({ id, targetType, targetId }, op), ...reports] };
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
  const stored = [...(snapshot?.favorites ?? [])].sort((one, other) =>
    one.createdAt < other.createdAt ? -1 : 1,
  );
  const ids = new Set(stored.map(({ spotId }) => spotId));
  for (const { spotId, payload } of standing(ops, 'favorite')) {
    if (payload.isFavorite) ids.add(spotId);
    else ids.delete(spotId);
  }
  standing(ops, 'deleteSpot').forEach(({ spotId }) => ids.delete(spotId));
  return [...ids].reverse();
}

/** The profile with a pending name or avatar, or null before the account's first sync. */
export function overlayProfile(snapshot, ops) {
  if (!snapshot) return null;
  return ops.reduce((profile, op) => {
    if (op.kind === 'rename')
      return tagged({ ...profile, ...op.payload, hasDefaultName: false }, op);
    if (op.kind !== 'avatar') return profile;
    return tagged({ ...profile, avatarUrl: null, avatarLocalPath: op.payload.path }, op);
  }, snapshot.profile);
}

/** The server's counts, with what the overlay added to or took from the lists behind them. */
export function overlayCounts({ profile, activity: stored }, activity, spotCount) {
  function change(list) {
    const isRefused = ({ id, delivery }) =>
      delivery?.state === 'failed' && !hasId(stored[list], id);
    return activity[list].filter((item) => !isRefused(item)).length - stored[list].length;
  }
  return {
    spots: spotCount,
    confirmations: profile.counts.confirmations + change('checks'),
    comments: profile.counts.comments + change('comments'),
  };
}

/** The driver's own rating of a spot, and from when (ms) they may confirm it, and dispute it. */
export function ratingAndCheckOf(activity, spotId) {
  const checks = activity.checks.filter((check) => check.spotId === spotId && check.nextCheckAt);
  return {
    stars: ratingOfSpot(activity, spotId)?.stars ?? null,
    nextCheckAt: nextCheckTime(checks, 'free') || null,
    nextDisputeAt: nextCheckTime(checks, 'paid_or_forbidden') || null,
  };
}

export const myRatingAndCheck = (snapshot, ops, spotId) =>
  ratingAndCheckOf(overlayActivity(snapshot, ops, {}), spotId);
