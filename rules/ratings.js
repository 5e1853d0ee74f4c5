/** The average to one decimal, or null with no ratings. */
export function averageRating({ ratingSum, ratingCount }) {
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}

/** A spot's totals once a driver's `stars` replace their `previousStars`, if any. */
export function applyRating({ ratingSum, ratingCount }, previousStars, stars) {
  return {
    ratingSum: ratingSum - (previousStars ?? 0) + stars,
    ratingCount: ratingCount + (previousStars ? 0 : 1),
  };
}
