import { create } from 'zustand';
import { queryClient } from '../queryClient';
import { engine } from '../engine';

/** `expired` means that the server turned the token down: the data stays, and the queue waits. */
export const useSession = create(() => engine.store.getState().session);

engine.store.subscribe(({ session }, before) => {
  if (session === before.session) return;
  if (session.accountId !== before.session.accountId) queryClient.clear();
  useSession.setState(session);
});

export const { signIn, savePassword, signOut, forgetAccount } = engine;

/** Calls `listener(accountId)` once an account is deleted, from this device or from another. */
export function onAccountForgotten(listener) {
  engine.store.subscribe(({ forgottenAccountId: id }, before) => {
    if (id && id !== before.forgottenAccountId) listener(id);
  });
}
