import { applyChecks, checksForTrust } from '../../rules/index.js';
import { RECENT_CHECKS_SHOWN } from './limits.js';

/**
 * The checks of `spots.id`, without its whole history: those made since `recentSince` one by one,
 * and the rest counted by kind, each kind with its latest time.
 */
export const selectChecks = (recentSince) => `
  SELECT verdict, lat, lon, user_id = spots.author_id AS "byAuthor",
    (extract(epoch FROM max(created_at)) * 1000)::bigint AS time, count(*)
  FROM (
    SELECT *, row_number() OVER (ORDER BY created_at DESC, id) AS place
    FROM checks WHERE spot_id = spots.id
  ) checks
  GROUP BY 1, 2, 3, 4,
    CASE WHEN created_at >= ${recentSince} AND place <= ${RECENT_CHECKS_SHOWN} THEN place END
  ORDER BY min(place)`;

/** The spot with the rows of `selectChecks` counted in. */
export function withChecks(spot, rows, now) {
  const checks = rows.map(({ time, ...row }) => ({
    ...row,
    createdAt: new Date(time).toISOString(),
  }));
  const checked = applyChecks(spot, checks);
  const decisive = checksForTrust(checked.checks, Infinity);
  const newest = checksForTrust(checked.checks, now).slice(0, RECENT_CHECKS_SHOWN);
  return { ...checked, checks: [...new Set([...newest, ...decisive])] };
}
