// A 401 from these means a wrong code or password, not that the session has ended.
const SIGN_IN_PATHS = ['/auth/code', '/auth/verify', '/auth/password'];

/** Calls to the server that keep the session true: a 401 expires it, and a new token replaces it. */
export function createAccountCalls({ send, session, reachability, onAccountDeleted }) {
  let tokenReplacement;
  // A change of password that got no answer, and may have ended its token all the same.
  let unanswered;
  // Such a change once it has been repeated, with the token that it gave.
  let saved;

  const request = (call) =>
    send(call).catch(async (error) => {
      // A late 401 may find another driver signed in, and is nothing to them.
      const endsSession = () => call.token && call.token === session.current().token;
      // The server ends the old token before the answer with the new one gets here.
      if (error.status === 401 && !call.replacesToken) {
        if (endsSession() && call.token === unanswered?.token)
          savePassword(unanswered.body, { isRepeat: true }).catch(() => {});
        await tokenReplacement;
      }
      if (error.status === 401 && endsSession()) {
        await (error.details.accountDeleted ? onAccountDeleted() : session.expire(call.token));
      }
      throw error;
    });

  /** A call made by a screen, as whoever is signed in. */
  function call(method, path, options) {
    const token = SIGN_IN_PATHS.includes(path) ? null : session.liveToken();
    return request({ method, path, token, ...options }).catch((error) => {
      if (error.code === 'network' && !options?.signal?.aborted) reachability.probe();
      throw error;
    });
  }

  /** Profile says so at once, although the next sync may be a long way off. */
  async function notePassword(ownerId) {
    const { accountId, snapshot } = session.current();
    if (accountId !== ownerId || !snapshot) return;
    const profile = { ...snapshot.profile, hasPassword: true };
    await session.saveSnapshot(accountId, { ...snapshot, profile }).catch(() => {});
  }

  /** The change ends every token, this phone's too, so the new one takes its place. */
  function savePassword(body, { isRepeat } = {}) {
    const [oldToken, { accountId }] = [session.liveToken(), session.current()];
    // The driver tries again what a 401 has already made this phone repeat.
    if (saved?.token === oldToken && saved.password === body.password) return Promise.resolve();
    unanswered = undefined;
    const saving = call('PUT', '/me/password', { body, replacesToken: true }).then(
      async ({ token }) => {
        saved = isRepeat ? { token, password: body.password } : undefined;
        await session.renew(oldToken, token);
        await notePassword(accountId);
      },
      (error) => {
        if (!(error.status < 500)) unanswered = { token: oldToken, body };
        throw error;
      },
    );
    tokenReplacement = Promise.allSettled([saving]);
    return saving;
  }

  return { request, call, savePassword };
}
