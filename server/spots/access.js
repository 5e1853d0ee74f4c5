import { canChangeSpot, Refusal } from '../../rules/index.js';
import { noSuch } from '../http/errors.js';

// Enough to tell who may see or change a spot, and where it is.
const ACCESS_COLUMNS = 'id, author_id, lat, lon, status';

function canSeeHidden(authorId, account) {
  return Boolean(account) && (account.id === authorId || account.role === 'moderator');
}

/** Whether `account`, which a guest lacks, may see a row of spots, comments or photos. */
export function canSee(row, account) {
  if (!row || row.status === 'deleted') return false;
  return row.status !== 'hidden' || canSeeHidden(row.author_id, account);
}

/** Hidden and missing items get the same answer. */
export function requireVisible(row, account, noun) {
  if (!canSee(row, account)) throw noSuch(noun);
  return row;
}

// Only a spot can lack an author, so its rule serves comments and photos too.
const canChange = (row, { id, role }) =>
  canChangeSpot({ authorId: row.author_id }, { accountId: id, isModerator: role === 'moderator' });

export function requireAuthor(row, account, noun) {
  requireVisible(row, account, noun);
  if (!canChange(row, account)) {
    throw new Refusal('forbidden', `Only its author can change this ${noun}.`);
  }
  return row;
}

export function wasDeletedBy(row, account) {
  return row?.status === 'deleted' && canChange(row, account);
}

export async function findSpot(db, spotId) {
  return (await db.query(`SELECT ${ACCESS_COLUMNS} FROM spots WHERE id = $1`, [spotId]))[0];
}

/**
 * A spot's lock also guards its checks, ratings, comments, photos and reports. To rule out
 * deadlocks, locks go in one order: the profile, spots by id, their children, the feed.
 */
export function lockSpots(tx, spotIds) {
  return tx.query(
    `SELECT ${ACCESS_COLUMNS} FROM spots WHERE id = ANY($1::uuid[]) ORDER BY id FOR NO KEY UPDATE`,
    [spotIds],
  );
}

export async function lockSpot(tx, spotId) {
  return (await lockSpots(tx, [spotId]))[0];
}

export async function lockVisibleSpot(tx, spotId, account) {
  return requireVisible(await lockSpot(tx, spotId), account, 'spot');
}

/** `canSee` as an SQL condition. Its query takes `viewerValues(account)` as $1 and $2. */
export const seenByViewer = (table) =>
  `${table}.status <> 'deleted'
   AND (${table}.status <> 'hidden' OR ${table}.author_id = $1::uuid OR $2::boolean)`;

export const viewerValues = (account) => [account?.id ?? null, account?.role === 'moderator'];

/** The whole spot if `account` may see it, else only the fact that it is gone. */
export function spotAsSeenBy(spot, account) {
  const { id, authorId, status, updatedAt } = spot;
  return canSee({ author_id: authorId, status }, account) ? spot : { id, status, updatedAt };
}
