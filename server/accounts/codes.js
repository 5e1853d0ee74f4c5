import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LIMITS } from '../../rules/index.js';

export const newCode = () =>
  String(randomInt(10 ** CODE_LIMITS.digits)).padStart(CODE_LIMITS.digits, '0');

/**
 * One-time codes. A code belongs to the device that asked for it, so nobody else can use up its
 * tries. Asking again leaves earlier codes alive, since mail can arrive late or out of order.
 */
export function createCodes({ db, now }, digest) {
  const ownerOf = ({ email, deviceId }) => [digest(email), digest(email, deviceId)];

  return {
    async store(caller, code, language) {
      const id = randomUUID();
      await db.query(
        `INSERT INTO sign_in_codes
           (email_digest, device_digest, id, code_digest, language, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [
          ...ownerOf(caller),
          id,
          digest(id, code),
          language,
          new Date(now() + CODE_LIMITS.lifetimeMs),
        ],
      );
    },

    /** The right code ends all the caller's codes, and a wrong one costs each of them a try. */
    async redeem(tx, caller, code) {
      const alive = await tx.query(
        `SELECT id, code_digest, language FROM sign_in_codes
         WHERE email_digest = $1 AND device_digest = $2 AND expires_at > $3 AND wrong_tries < $4
         ORDER BY id FOR UPDATE`,
        [...ownerOf(caller), new Date(now()), CODE_LIMITS.wrongTries],
      );
      const match = alive.find((row) => row.code_digest === digest(row.id, code));
      await tx.query(
        match
          ? 'DELETE FROM sign_in_codes WHERE id = ANY($1)'
          : 'UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE id = ANY($1)',
        [alive.map(({ id }) => id)],
      );
      return match && { language: match.language };
    },

    forget: (tx, email) =>
      tx.query(
        `DELETE FROM sign_in_codes WHERE id IN (
           SELECT id FROM sign_in_codes WHERE email_digest = $1 ORDER BY id FOR UPDATE)`,
        [digest(email)],
      ),

    sweep: () => db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [new Date(now())]),
  };
}
