import { create } from 'zustand';
import { queryClient } from './queryClient';
import { offline } from './runtime';

/** `expired` means that the server turned the token down: the data stays, and the queue waits. */
export const useSession = create(() => offline.store.getState().session);

offline.store.subscribe(({ session }, before) => {
  if (session === before.session) return;
  if (session.accountId !== before.session.accountId) queryClient.clear();
  useSession.setState(session);
});

export const { signIn, savePassword, signOut, forgetAccount } = offline;

/** Calls `listener(accountId)` once an account is deleted, from this device or from another. */
export function onAccountForgotten(listener) {
  offline.store.subscribe(({ forgottenAccountId: id }, before) => {
    if (id && id !== before.forgottenAccountId) listener(id);
  });
}
