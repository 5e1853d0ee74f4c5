import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/index.js';

const COLUMNS = `id, email, display_name AS "displayName", has_default_name AS "hasDefaultName",
  avatar_key AS "avatarKey", password_hash AS "passwordHash", token_version AS "tokenVersion",
  created_at AS "createdAt", deleted_at AS "deletedAt", is_banned AS "isBanned"`;

/** `accountDeleted` tells the driver's other phones to erase what they keep of the account. */
export const accountDeleted = () =>
  new Refusal('unauthorized', 'This account has been deleted.', { accountDeleted: true });

export function refuseIfBanned({ isBanned }) {
  if (!isBanned) return;
  throw new Refusal('forbidden', 'A moderator has blocked this account from making changes.', {
    problem: 'banned',
  });
}

export const roleOf = ({ email }, config) =>
  config.moderatorEmails.includes(email) ? 'moderator' : 'driver';

export async function findProfile(db, id) {
  return (await db.query(`SELECT ${COLUMNS} FROM profiles WHERE id = $1`, [id]))[0];
}

export async function findProfileByEmail(db, email) {
  return (await db.query(`SELECT ${COLUMNS} FROM profiles WHERE email = $1`, [email]))[0];
}

export async function findOrCreateProfile(tx, { email, mailbox, defaultName, now }) {
  const [profile] = await tx.query(
    `INSERT INTO profiles (id, email, display_name, has_default_name, created_at, mailbox_id, is_banned)
     VALUES ($1, $2, $3, true, $4, $5, $6)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${COLUMNS}`,
    [randomUUID(), email, defaultName, new Date(now), mailbox.id, mailbox.isBanned],
  );
  return profile;
}

async function lockLiving(tx, id, strength) {
  const [profile] = await tx.query(
    `SELECT ${COLUMNS} FROM profiles WHERE id = $1 AND deleted_at IS NULL FOR ${strength}`,
    [id],
  );
  if (!profile) throw accountDeleted();
  return profile;
}

/** The first call of each transaction that writes as a driver, so that none outlives a deletion. */
export const holdAccount = (tx, id) => lockLiving(tx, id, 'SHARE');

/** For changing the profile itself: waits for the driver's running writes and holds back new ones. */
export const lockAccount = (tx, id) => lockLiving(tx, id, 'NO KEY UPDATE');

/** Each count is the length of the list that it opens: with hidden items, without deleted ones. */
export async function countContributions(db, id) {
  const [counts] = await db.query(
    `SELECT
       (SELECT count(*) FROM spots WHERE author_id = $1 AND status <> 'deleted') AS spots,
       (SELECT count(*) FROM checks JOIN spots ON spots.id = spot_id
        WHERE user_id = $1 AND status <> 'deleted') AS confirmations,
       (SELECT count(*) FROM comments WHERE author_id = $1 AND status <> 'deleted') AS comments`,
    [id],
  );
  return counts;
}

export function saveDisplayName(tx, id, displayName) {
  return tx.query('UPDATE profiles SET display_name = $2, has_default_name = false WHERE id = $1', [
    id,
    displayName,
  ]);
}

export function saveAvatarKey(tx, id, avatarKey) {
  return tx.query('UPDATE profiles SET avatar_key = $2 WHERE id = $1', [id, avatarKey]);
}

/** Gives the new token version, or nothing if the caller's token has been ended meanwhile. */
export async function savePasswordHash(db, { id, tokenVersion }, passwordHash) {
  const [saved] = await db.query(
    `UPDATE profiles SET password_hash = $3, token_version = token_version + 1
     WHERE id = $1 AND token_version = $2 AND deleted_at IS NULL
     RETURNING token_version AS "tokenVersion"`,
    [id, tokenVersion, passwordHash],
  );
  return saved;
}

export function emptyProfile(tx, id, now) {
  return tx.query(
    `UPDATE profiles SET email = NULL, display_name = NULL, has_default_name = false,
       avatar_key = NULL, password_hash = NULL, deleted_at = $2
     WHERE id = $1`,
    [id, new Date(now)],
  );
}
