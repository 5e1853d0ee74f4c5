// A 401 from these means a wrong code or password, not that the session has ended.
const SIGN_IN_PATHS = ['/auth/code', '/auth/verify', '/auth/password'];

/** Calls to the server that keep the session true: a 401 expires it, and a new token replaces it. */
export function createAccountCalls({ send, session, reachability, onAccountDeleted }) {
  let tokenReplacement;

  const request = (call) =>
    send(call).catch(async (error) => {
      // The server ends the old token before the answer with the new one gets here.
      if (error.status === 401 && !call.replacesToken) await tokenReplacement;
      if (error.status === 401 && call.token && call.token === session.current().token) {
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

  /** The change ends every token, this phone's too, so the new one takes its place. */
  function savePassword(body) {
    const oldToken = session.liveToken();
    const saving = call('PUT', '/me/password', { body, replacesToken: true }).then(({ token }) =>
      session.renew(oldToken, token),
    );
    tokenReplacement = Promise.allSettled([saving]);
    return saving;
  }

  return { request, call, savePassword };
}
