import { currentSession, onSessionChange } from './session';
import { showError } from '../messages/toast';
import { goBack, navigationRef } from '../navigation/navigationRef';

const isSignedIn = ({ accountId, expired }) => Boolean(accountId) && !expired;
const isSignInOpen = () =>
  navigationRef.getRootState()?.routes.some(({ name }) => name === 'SignIn');

let stopWaiting;

/** Gives true once the driver has signed in, and false if they left Sign-in. */
function askToSignIn() {
  // A double tap asks twice, and only one of the two may go on.
  stopWaiting?.(false);
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (!isSignInOpen()) stopWaiting(isSignedIn(currentSession()));
    });
    stopWaiting = (signedIn) => {
      unsubscribe();
      stopWaiting = undefined;
      resolve(signedIn);
    };
    navigationRef.navigate('SignIn');
  });
}

async function runAsAccount(action) {
  if (!currentSession().accountId && !(await askToSignIn())) return undefined;
  const { accountId } = currentSession();
  try {
    return await action();
  } catch (error) {
    if (error.code !== 'unauthorized') throw error;
    // What one account began is never finished as another.
    const isBack = (await askToSignIn()) && currentSession().accountId === accountId;
    return isBack ? action() : undefined;
  }
}

/**
 * Runs `action` once, by way of Sign-in for a guest or after a 401, and shows any error that it
 * throws. Gives its result, or undefined if it failed or the driver left Sign-in.
 */
export function withAccount(action) {
  return runAsAccount(action).catch(showError);
}

/** Returns the driver from Sign-in to where they were. Gives the function that stops watching. */
export function closeSignInOnSuccess() {
  return onSessionChange((session, before) => {
    const succeeded = isSignedIn(session) && !isSignedIn(before);
    if (succeeded && navigationRef.getCurrentRoute()?.name === 'SignIn') goBack();
  });
}
