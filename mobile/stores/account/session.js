import { eraseStoresOf, openStoresOf, switchStoresTo } from '../persistedStore';
import { queryClient } from '../queryClient';
import { engine, useEngineState } from '../engine';

/** `expired` means that the server turned the token down: the data stays, and the queue waits. */
export const currentSession = () => engine.store.getState().session;

export const useSession = (select = (session) => session) =>
  useEngineState(({ session }) => select(session));

/** Calls `listener(session, before)` on each change. Gives the function that stops it. */
export function onSessionChange(listener) {
  return engine.store.subscribe(({ session }, before) => {
    if (session !== before.session) listener(session, before.session);
  });
}

export const { signIn, savePassword, signOut } = engine;

engine.store.subscribe(({ session: { accountId }, forgottenAccountId }, before) => {
  if (accountId !== before.session.accountId) {
    queryClient.clear();
    switchStoresTo(accountId);
  }
  if (forgottenAccountId && forgottenAccountId !== before.forgottenAccountId) {
    eraseStoresOf(forgottenAccountId);
  }
});

/** Call once the engine has started. */
export async function openAccountStores() {
  await openStoresOf(currentSession().accountId);
  // The launch sync may have learnt of a deletion already.
  const { forgottenAccountId } = engine.store.getState();
  if (forgottenAccountId) eraseStoresOf(forgottenAccountId);
}
