import { Refusal } from '../../rules/index.js';
import { accountDeleted, findProfile, refuseIfBanned, roleOf } from './profiles.js';

export const signInRequired = () => new Refusal('unauthorized', 'Sign in to do this.');

/** Gives `guard(route)`: middleware that enforces `route.access` and sets `req.account`. */
export function createGuard({ config, db }, { tokens, limits }) {
  /** The token only names the account. What the account may do is read afresh each time. */
  async function identify(req) {
    const token = req.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const claims = token && tokens.read(token);
    const profile = claims && (await findProfile(db, claims.sub));
    if (profile?.deletedAt) return { refuse: accountDeleted };
    if (!profile || profile.tokenVersion !== claims.tokenVersion) return { refuse: signInRequired };
    return { account: { ...profile, role: roleOf(profile, config), codeAt: claims.codeAt } };
  }

  return ({ access, method, evenIfBanned }) => {
    if (access === 'public') return [];
    return async (req, res, next) => {
      const { account, refuse } = await identify(req);
      req.account = account;
      if (!account) return access === 'optional' ? next() : next(refuse());
      if (access === 'moderator' && account.role !== 'moderator') {
        throw new Refusal('forbidden', 'Only a moderator can do this.');
      }
      if (method !== 'get') {
        if (!evenIfBanned) refuseIfBanned(account);
        await limits.spend([['writes', account.id]]);
      }
      next();
    };
  };
}
