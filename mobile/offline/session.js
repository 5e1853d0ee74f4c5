import { DAY_MS } from '@free-parking-map/rules';
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import { keysUnder, largeRecord } from './records';

const GUEST = { token: null, accountId: null, role: null, expired: false, snapshot: null };
export const SNAPSHOT_PREFIX = 'account/';

function claimsOf(token) {
  try {
    return jwtDecode(token);
  } catch {
    return null;
  }
}

/**
 * Who is signed in, with the `snapshot` of their profile, favourites and activity from the last
 * sync. The two change together, so one account never sees another's data.
 */
export function createSession({ storage, newId, tokenStore, onChange }) {
  const mutex = new Mutex();
  const inTurn = (task) => mutex.runExclusive(task);
  const snapshotOf = (accountId) =>
    largeRecord({ storage, newId }, 'snapshot', SNAPSHOT_PREFIX + accountId);
  let current = GUEST;

  function change(next) {
    current = next;
    return onChange();
  }

  /** It goes by what is on the disk, which also holds what release 1.0.0 or a kill left behind. */
  async function removeSnapshotsBut(accountId) {
    const keys = await keysUnder(storage, SNAPSHOT_PREFIX);
    const owners = new Set(keys.map((key) => key.split('/')[1]));
    for (const owner of owners) if (owner !== accountId) await snapshotOf(owner).remove();
  }

  async function adopt(token) {
    const claims = claimsOf(token);
    if (!claims?.sub) return change(GUEST).then(() => removeSnapshotsBut(null));
    const snapshot = await snapshotOf(claims.sub).read();
    const expired = current.expired && token === current.token;
    await change({ token, accountId: claims.sub, role: claims.role, expired, snapshot });
    await removeSnapshotsBut(claims.sub);
  }

  /** A token that the device will not store still serves until the app is closed. */
  async function store(token) {
    // The last driver's token must not come back at the next launch.
    const isNewcomer = claimsOf(token)?.sub !== current.accountId;
    await tokenStore.write(token).catch(() => isNewcomer && tokenStore.clear());
    await adopt(token);
  }

  return {
    current: () => current,
    /** The token to send, unless the server has turned it down. */
    liveToken: () => (current.expired ? null : current.token),
    load: () => inTurn(async () => adopt(await tokenStore.read())),
    signIn: (token) => inTurn(() => store(token)),

    signOut: () => inTurn(() => tokenStore.clear().then(() => adopt(null))),

    /** A 401 for a token that has since been replaced says nothing about the present one. */
    expire: (token) =>
      inTurn(() => token === current.token && change({ ...current, expired: true })),

    isDueForRenewal: (now) => now - claimsOf(current.token).iat * 1000 > DAY_MS,
    renew: (oldToken, token) => inTurn(() => oldToken === current.token && store(token)),

    saveSnapshot: (accountId, snapshot) =>
      inTurn(async () => {
        if (accountId !== current.accountId) return;
        await snapshotOf(accountId).write(snapshot);
        await change({ ...current, snapshot });
      }),
  };
}
