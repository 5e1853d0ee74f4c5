// Drivers as moderators see them: by name and by work, never by address.
import { DAY_MS, mapValues } from '../../rules/index.js';
import { mailboxIdOf } from '../accounts/accountSql.js';
import { WRITE_KINDS } from '../accounts/dailyLimits.js';
import { asList } from '../db/sql.js';
import { noSuch } from '../http/errors.js';

const LATELY_MS = 3 * DAY_MS;
const DRIVERS_SHOWN = 500;
// So that one mailbox's many accounts cannot push everyone else off the list.
const ACCOUNTS_SHOWN_OF_A_MAILBOX = 25;
const WORK_SHOWN_OF_A_KIND = 50;

const KINDS = Object.keys(WRITE_KINDS);
const countsOf = (count) =>
  `json_build_object(${KINDS.map((kind) => `'${kind}', ${count(kind)}`)})`;

/** Accounts with their counts. `chosen` must take or leave a mailbox's accounts together. */
const selectDrivers = (chosen) => `
  SELECT id, display_name AS "displayName", deleted_at IS NOT NULL AS "isDeleted",
    is_banned AS "isBanned", ${countsOf((kind) => kind)} AS counts,
    json_build_object(
      'id', mailbox_id, 'accounts', count(*) OVER mailbox,
      'counts', ${countsOf((kind) => `sum(${kind}) OVER mailbox`)}) AS mailbox,
    sum(lately) OVER mailbox AS lately, sum(total) OVER mailbox AS total,
    row_number() OVER (mailbox ORDER BY total DESC, created_at DESC, id) AS place
  FROM (
    SELECT accounts.*, count(kind) AS total, count(*) FILTER (WHERE made_at > $1) AS lately,
      ${KINDS.map((kind) => `count(*) FILTER (WHERE kind = '${kind}') AS ${kind}`)}
    FROM profiles accounts LEFT JOIN recent_writes ON account_id = id
    WHERE ${chosen} GROUP BY id
  ) counted
  WINDOW mailbox AS (PARTITION BY mailbox_id)`;

const driverView = ({ lately, total, place, ...driver }) => driver;

export const DRIVER_FILTERS = { active: 'true', banned: 'is_banned' };

// Found from the last days alone, so that only these have their 60 days counted.
const amongBusiest = (filter) => `mailbox_id = ANY(ARRAY(
  SELECT mailbox_id FROM profiles LEFT JOIN recent_writes ON account_id = id AND made_at > $1
  WHERE ${filter} GROUP BY mailbox_id
  ORDER BY count(kind) DESC FETCH FIRST ${DRIVERS_SHOWN} ROWS WITH TIES))`;

/** The busiest mailbox comes first, with its accounts together. */
export async function listDrivers(db, { state }, now) {
  const rows = await db.query(
    `SELECT * FROM (${selectDrivers(amongBusiest(DRIVER_FILTERS[state]))}) drivers
     WHERE place <= ${ACCOUNTS_SHOWN_OF_A_MAILBOX} AND (total > 0 OR "isBanned")
     ORDER BY lately DESC, total DESC, mailbox->>'id', place LIMIT ${DRIVERS_SHOWN}`,
    [new Date(now - LATELY_MS)],
  );
  return { drivers: rows.map(driverView) };
}

const THEIRS = `= ANY(ARRAY(SELECT id FROM profiles theirs WHERE mailbox_id = ${mailboxIdOf('$1')}))`;
const checksWhere = (verdict) => `
  SELECT spot_id, reason AS detail, accepted_at AS time FROM checks
  WHERE user_id ${THEIRS} AND verdict ${verdict}`;

// `detail` is the item's own words, or its reason, or its stars.
const WORK = {
  spots: `SELECT id AS spot_id, description AS detail, created_at AS time FROM spots
    WHERE author_id ${THEIRS} AND status <> 'deleted'`,
  confirmations: checksWhere("= 'free'"),
  disputes: checksWhere("<> 'free'"),
  ratings: `SELECT spot_id, stars::text AS detail,
    updated_at AS time FROM ratings WHERE user_id ${THEIRS}`,
  comments: `SELECT spot_id, text AS detail, created_at AS time FROM comments
    WHERE author_id ${THEIRS} AND status <> 'deleted'`,
  photos: `SELECT spot_id, NULL::text AS detail, created_at AS time FROM photos
    WHERE author_id ${THEIRS} AND status <> 'deleted'`,
  reports: `SELECT spot_id, reason AS detail, created_at AS time FROM reports
    WHERE reporter_id ${THEIRS}`,
};

export const WORK_KINDS = Object.keys(WORK);

const SELECT_WORK = `SELECT ${Object.entries(WORK).map(
  ([kind, sql]) =>
    `${asList(`
      SELECT done.*, address FROM (${sql}) done JOIN spots ON spots.id = spot_id
      WHERE spots.status <> 'deleted' ORDER BY time DESC, spot_id LIMIT ${WORK_SHOWN_OF_A_KIND}`)} AS ${kind}`,
)}`;

const workView = ({ spot_id: spotId, address, detail, time }) => ({
  spotId,
  address,
  detail: detail ?? '',
  createdAt: new Date(time).toISOString(),
});

/** An account, with the latest work of each kind from its whole mailbox. */
export async function readDriver(db, accountId, now) {
  const [driver] = await db.query(
    `SELECT * FROM (${selectDrivers(`mailbox_id = ${mailboxIdOf('$2')}`)}) drivers WHERE id = $2`,
    [new Date(now - LATELY_MS), accountId],
  );
  if (!driver) throw noSuch('driver');
  const [lists] = await db.query(SELECT_WORK, [accountId]);
  return { ...driverView(driver), work: mapValues(lists, (rows) => rows.map(workView)) };
}
