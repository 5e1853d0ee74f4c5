import { CODE_LIMITS } from '@free-parking-map/rules';
import { newId } from '../../device/ids';
import { tokenStore } from '../../device/token';
import { i18n } from '../../utils/wording/i18n';
import { showToast } from '../messages/toast';
import { persistedStore } from '../persistedStore';
import { api } from '../engine';
import { signIn } from './session';

/** `deviceId` ties codes to this phone and gives it a limit of its own, out of a stranger's reach. */
const useDevice = persistedStore(
  'signIn',
  { deviceId: null },
  { keep: 'device', migrations: [({ deviceId }) => ({ deviceId })] },
);

/** Kept because a phone may close the app while the driver reads their mail. */
export const useSignInState = persistedStore('sentCode', { sentCode: null });

function callerFor(email) {
  if (!useDevice.getState().deviceId) useDevice.setState({ deviceId: newId() });
  return { email, deviceId: useDevice.getState().deviceId };
}

/** The address that a code which still works was sent to, or null. */
export function addressAwaitingCode() {
  const { sentCode } = useSignInState.getState();
  return sentCode && Date.now() - sentCode.at < CODE_LIMITS.lifetimeMs ? sentCode.email : null;
}

export const forgetSentCode = () => useSignInState.setState({ sentCode: null });

export async function requestCode(email) {
  await api.post('/auth/code', { ...callerFor(email), language: i18n.language });
  useSignInState.setState({ sentCode: { email, at: Date.now() } });
}

async function signInThrough(path, email, proof) {
  const { token } = await api.post(path, { ...callerFor(email), ...proof });
  forgetSentCode();
  await signIn(token);
  if (!(await tokenStore.read())) {
    showToast(i18n.t('profile.signIn.notKept'), { durationMs: 7000, isError: true });
  }
}

export const signInWithCode = (email, code) => signInThrough('/auth/verify', email, { code });

export const signInWithPassword = (email, password) =>
  signInThrough('/auth/password', email, { password });
