import {
  applyChecks,
  checksForTrust,
  DAY_MS,
  isConfirmedAhead,
  RECENT_CHECKS_MS,
} from '../../rules/index.js';
import { isBanned, mailboxIdOf } from '../accounts/accountSql.js';
import { RECENT_CHECKS_SHOWN } from './limits.js';

// In the order of arrival, so that a backdated dispute never makes a repeat of one that stands.
const IS_REPEAT = `verdict <> 'free' AND abs(extract(epoch FROM created_at - lag(created_at)
  OVER (PARTITION BY mailbox_id, verdict ORDER BY accepted_at, id))) <= ${RECENT_CHECKS_MS / 1000}`;

/**
 * Every check of `spots.id`, with the disputes that it took on with its place. One that
 * `is_withdrawn` counts for nothing until a ban is lifted.
 */
export const CHECKS_OF_SPOT = `
  SELECT held.*, mailbox_id, is_banned OR ${isBanned('carrier_id')} AS is_withdrawn,
    coalesce(mailbox_id = ${mailboxIdOf('spots.author_id')}, false) AS "byAuthor",
    coalesce(${IS_REPEAT}, false) AS repeat
  FROM (
    SELECT *, NULL::uuid AS carrier_id, accepted_at AS held_since FROM checks
    WHERE spot_id = spots.id
    UNION ALL
    SELECT checks.*, carrier_id, inherited_at FROM inherited_disputes JOIN checks ON id = check_id
    WHERE inherited_disputes.spot_id = spots.id
  ) held, LATERAL (SELECT mailbox_id, is_banned FROM profiles WHERE id = user_id) maker`;

/**
 * The checks that count for `spots.id`, without a history of any length: the newest one by one,
 * and the rest counted by kind, each kind with its latest time. The author's have a share of their
 * own, so that no number of them can push other drivers' disputes into one.
 */
export const SELECT_CHECKS = `
  SELECT verdict, lat, lon, reason, repeat, "byAuthor",
    (extract(epoch FROM max(created_at)) * 1000)::bigint AS time, count(*)
  FROM (
    SELECT *, row_number() OVER (PARTITION BY "byAuthor" ORDER BY created_at DESC, id) AS place
    FROM (${CHECKS_OF_SPOT}) every_check WHERE NOT is_withdrawn
  ) checks
  GROUP BY 1, 2, 3, 4, 5, 6, created_at > spots.loosened_at,
    CASE WHEN place <= ${RECENT_CHECKS_SHOWN} THEN place END
  ORDER BY "byAuthor", min(place)`;

/** The spot with the rows of SELECT_CHECKS counted in. */
export function withChecks(spot, rows, now) {
  const checks = rows.map(({ time, ...row }) => ({
    ...row,
    createdAt: new Date(time).toISOString(),
  }));
  // A clock that has only stepped back a little must not take confirmations out of the feed.
  const checked = applyChecks(
    spot,
    checks.filter((check) => !isConfirmedAhead(check, now + DAY_MS)),
  );
  const needed = checksForTrust(checked, now);
  if (needed.length <= RECENT_CHECKS_SHOWN) return { ...checked, checks: needed };
  const newest = [false, true].flatMap((byAuthor) =>
    needed.filter((check) => check.byAuthor === byAuthor).slice(0, RECENT_CHECKS_SHOWN),
  );
  const listed = new Set([...newest, ...checksForTrust(checked, Infinity)]);
  return { ...checked, checks: checked.checks.filter((check) => listed.has(check)) };
}
