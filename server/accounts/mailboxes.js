import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../rules/index.js';
import { takeLock } from '../db/sql.js';
import { markStale } from '../spots/republish.js';
import { mailboxOf } from './mailboxOf.js';

export const MAILBOX_MEMORY_MS = 60 * DAY_MS;
const BATCH_ACCOUNTS = 1000;

const SENT = 'unnest($1::uuid[], $2::text[]) AS sent (account_id, digest)';

/** Ties accounts to their mailboxes, which are known only by a keyed digest. */
export function createMailboxes({ db, now, republisher }, digest) {
  const keyTag = digest('mailbox key');
  const digestOf = (email) => digest('mailbox', mailboxOf(email));

  /** The mailbox for a sign-in. It stays locked, so that a ban cannot miss the new account. */
  async function open(tx, email) {
    const [{ id }] = await tx.query(
      `INSERT INTO mailboxes VALUES ($1, $2, $3)
       ON CONFLICT (digest) DO UPDATE SET key_tag = $3 RETURNING id`,
      [randomUUID(), digestOf(email), keyTag],
    );
    const banned = await tx.query('SELECT FROM profiles WHERE mailbox_id = $1 AND is_banned', [id]);
    return { id, isBanned: banned.length > 0 };
  }

  /** Gives the last account's id, or nothing if none was left. */
  async function linkBatch(tx, afterId) {
    await takeLock(tx, 'mailbox linking');
    const accounts = await tx.query(
      `SELECT id, email FROM profiles WHERE email IS NOT NULL AND ($2::uuid IS NULL OR id > $2)
         AND NOT EXISTS (SELECT FROM mailboxes WHERE id = mailbox_id AND key_tag = $1)
       ORDER BY id LIMIT ${BATCH_ACCOUNTS}`,
      [keyTag, afterId],
    );
    if (accounts.length === 0) return undefined;
    const sent = [accounts.map(({ id }) => id), accounts.map(({ email }) => digestOf(email))];
    await tx.query(
      `INSERT INTO mailboxes
       SELECT DISTINCT ON (mailbox_id) * FROM (
         SELECT DISTINCT ON (digest) mailbox_id, digest, $3::text
         FROM ${SENT} JOIN profiles ON id = account_id
         WHERE NOT EXISTS (SELECT FROM mailboxes WHERE digest = sent.digest)
       ) unknown
       ON CONFLICT (id) DO UPDATE SET digest = excluded.digest, key_tag = $3`,
      [...sent, keyTag],
    );
    // A joined account's word may now be the author's, and its disputes may be repeats.
    const changed = await tx.query(
      `WITH joined AS (
         UPDATE profiles SET mailbox_id = mailboxes.id FROM ${SENT} JOIN mailboxes USING (digest)
         WHERE profiles.id = account_id AND mailbox_id <> mailboxes.id RETURNING profiles.id
       )
       SELECT spot_id FROM checks JOIN joined ON joined.id = user_id
       UNION SELECT spots.id FROM spots JOIN joined ON joined.id = author_id`,
      sent,
    );
    await markStale(
      tx,
      changed.map((row) => row.spot_id),
    );
    return accounts.at(-1).id;
  }

  /** For accounts that are older than mailboxes, and for all of them under a new secret. */
  async function linkAccounts() {
    let afterId = null;
    do afterId = await db.transaction((tx) => linkBatch(tx, afterId));
    while (afterId);
    await republisher.catchUp();
  }

  /** Forgets the mailboxes whose last account was deleted long ago, unless they are banned. */
  async function sweep() {
    await db.query(
      `DELETE FROM mailboxes WHERE NOT EXISTS (
         SELECT FROM profiles
         WHERE mailbox_id = mailboxes.id AND (deleted_at IS NULL OR deleted_at > $1 OR is_banned)
       )`,
      [new Date(now() - MAILBOX_MEMORY_MS)],
    );
    await linkAccounts();
  }

  return { open, sweep };
}
