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

onSessionChange(({ accountId }, before) => accountId !== before.accountId && queryClient.clear());

export const { signIn, savePassword, signOut, forgetAccount } = engine;

/** Calls `listener(accountId)` once an account is deleted, from this device or from another. */
export function onAccountForgotten(listener) {
  engine.store.subscribe(({ forgottenAccountId: id }, before) => {
    if (id && id !== before.forgottenAccountId) listener(id);
  });
}
