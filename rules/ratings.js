/** The average to one decimal, or null with no ratings. */
export function averageRating({ ratingSum, ratingCount }) {
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}
