import { Refusal } from '../../rules/index.js';
import { accountDeleted, findProfile, refuseIfBanned, roleOf } from './profiles.js';

export const signInRequired = () => new Refusal('unauthorized', 'Sign in to do this.');

/**
 * Gives `guard(route)`: middleware that enforces `route.access` and sets `req.account`. A route
 * that `takesLastToken` also lets in the token that the last change of password ended, and must
 * itself see to `account.hasEndedToken`.
 */
export function createGuard({ config, db }, { tokens, limits }) {
  /** The token only names the account. What the account may do is read afresh each time. */
  async function identify(req, takesLastToken) {
    const token = req.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const claims = token && tokens.read(token);
    const profile = claims && (await findProfile(db, claims.sub));
    if (profile?.deletedAt) return { refuse: accountDeleted };
    if (!profile) return { refuse: signInRequired };
    const hasEndedToken = profile.tokenVersion !== claims.tokenVersion;
    if (hasEndedToken && !(takesLastToken && profile.tokenVersion === claims.tokenVersion + 1)) {
      return { refuse: signInRequired };
    }
    const role = roleOf(profile, config);
    return { account: { ...profile, role, codeAt: claims.codeAt, hasEndedToken } };
  }

  return ({ access, method, evenIfBanned, takesLastToken }) => {
    if (access === 'public') return [];
    return async (req, res, next) => {
      const { account, refuse } = await identify(req, takesLastToken);
      req.account = account;
      if (!account) return access === 'optional' ? next() : next(refuse());
      if (access === 'moderator' && account.role !== 'moderator') {
        throw new Refusal('forbidden', 'Only a moderator can do this.');
      }
      // An ended token must not use up the account's writes.
      if (method !== 'get' && !account.hasEndedToken) {
        if (!evenIfBanned) refuseIfBanned(account);
        await limits.spend([['writes', account.id]]);
      }
      next();
    };
  };
}
