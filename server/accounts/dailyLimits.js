import { DAY_MS, HOUR_MS, Refusal } from '../../rules/index.js';
import { mailboxIdOf } from './accountSql.js';
import { MAILBOX_MEMORY_MS } from './mailboxes.js';

/** Each kind of write that is noted, with the limits that it counts against. */
export const WRITE_KINDS = {
  spots: ['spots'],
  confirmations: ['checks'],
  disputes: ['disputes', 'checks'],
  ratings: [],
  comments: [],
  photos: ['photos'],
  reports: ['reports'],
  renames: ['renames'],
};

const kindsUnder = (limit) =>
  Object.keys(WRITE_KINDS).filter((kind) => WRITE_KINDS[kind].includes(limit));

/** What one mailbox may write in any 24 hours. A `write` is `{ tx, account, now }`. */
export function createDailyLimits({ config, db, now: readClock }) {
  /** Rows far ahead are from a clock that has been put right since, and do not count. */
  async function waitUnder(limit, { tx, account, now }) {
    const [blocking] = await tx.query(
      `SELECT made_at FROM recent_writes JOIN profiles accounts ON accounts.id = account_id
       WHERE accounts.mailbox_id = ${mailboxIdOf('$1')} AND kind = ANY($2::text[])
         AND made_at > $3 AND made_at < $4
       ORDER BY made_at DESC OFFSET $5 LIMIT 1`,
      [
        account.id,
        kindsUnder(limit),
        new Date(now - DAY_MS),
        new Date(now + HOUR_MS),
        config.dailyLimits[limit] - 1,
      ],
    );
    return blocking ? blocking.made_at.getTime() + DAY_MS - now : 0;
  }

  /** Refuses a write of this kind if the day has no room for it. */
  async function requireRoom(write, kind) {
    let longest = { waitMs: 0 };
    for (const limit of WRITE_KINDS[kind]) {
      const waitMs = await waitUnder(limit, write);
      if (waitMs > longest.waitMs) longest = { limit, waitMs };
    }
    const { limit, waitMs } = longest;
    if (!limit) return;
    const max = config.dailyLimits[limit];
    throw new Refusal('rate_limited', `The limit of ${max} ${limit} a day has been reached.`, {
      limit,
      max,
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    });
  }

  /**
   * Counts a write, or refuses it. A mailbox's writes take turns from here until they commit, so
   * call it once the spots are locked, and after the check for a replay.
   */
  async function spend(write, kind) {
    const { tx, account, now } = write;
    if (WRITE_KINDS[kind].length > 0) {
      await tx.query(
        `SELECT pg_advisory_xact_lock(hashtextextended(${mailboxIdOf('$1')}::text, 0))`,
        [account.id],
      );
      await requireRoom(write, kind);
    }
    await tx.query('INSERT INTO recent_writes VALUES ($1, $2, $3)', [
      account.id,
      kind,
      new Date(now),
    ]);
  }

  const sweep = () =>
    db.query('DELETE FROM recent_writes WHERE made_at < $1', [
      new Date(readClock() - MAILBOX_MEMORY_MS),
    ]);

  return { requireRoom, spend, sweep };
}
