import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const LIFETIME = '90 days';
const ALGORITHM = 'HS256';

const toSeconds = (ms) => Math.floor(ms / 1000);

export function createTokens(secret, now) {
  // Given a string, the library would first try to parse it as a key pair on every call.
  const key = createSecretKey(secret, 'utf8');
  return {
    /** `codeAt` (ms) is when the driver last proved the mailbox theirs, if the token says so. */
    issue: ({ id, role, tokenVersion }, codeAt) =>
      jwt.sign({ sub: id, role, tokenVersion, codeAt, iat: toSeconds(now()) }, key, {
        algorithm: ALGORITHM,
        expiresIn: LIFETIME,
      }),

    /** The claims, or null for a token that is malformed, forged or out of date. */
    read(token) {
      try {
        return jwt.verify(token, key, {
          algorithms: [ALGORITHM],
          clockTimestamp: toSeconds(now()),
        });
      } catch {
        return null;
      }
    },
  };
}
