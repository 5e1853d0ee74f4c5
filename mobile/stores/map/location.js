import { openSettings } from 'expo-linking';
import { create } from 'zustand';
import { locationPermission, readPosition } from '../../device/location';
import { doubtAboutFix } from '../../utils/map/doubtAboutFix';
import { formatDistance } from '../../utils/wording/format';
import { i18n } from '../../utils/wording/i18n';
import { showError, showToast } from '../messages/toast';

export const NOTICE_MS = 7000;
// A driver has moved on by then, so distances from the old position would mislead.
const FIX_LIFE_MS = 5 * 60 * 1000;

export const useLocationStore = create(() => ({ fix: null, status: 'idle', lastTrusted: null }));

let expiry;

async function findFix(ask) {
  const permission = await locationPermission({ ask });
  if (permission.status !== 'granted') {
    return { status: permission.status === 'denied' ? 'refused' : 'idle', permission };
  }
  useLocationStore.setState({ status: 'locating' });
  const position = await readPosition({ ask });
  if (!position) return { status: 'unavailable' };
  const doubt = doubtAboutFix(position, useLocationStore.getState().lastTrusted);
  if (!doubt) useLocationStore.setState({ lastTrusted: position });
  return { status: 'located', fix: { ...position, doubt, doubtful: Boolean(doubt) } };
}

async function update(ask) {
  const outcome = await findFix(ask).catch(() => ({ status: 'unavailable' }));
  const { status, fix = null } = outcome;
  useLocationStore.setState({ status, fix });
  clearTimeout(expiry);
  if (fix)
    expiry = setTimeout(useLocationStore.setState, FIX_LIFE_MS, { fix: null, status: 'idle' });
  return outcome;
}

function explain({ status, fix, permission }) {
  const say = (key, values, action) =>
    showToast(i18n.t(`map.location.${key}`, values), { durationMs: NOTICE_MS, action });
  if (fix?.doubt) say(fix.doubt, { distance: formatDistance(fix.accuracy ?? 0) });
  else if (status === 'unavailable') say('unavailable');
  else if (permission?.canAskAgain === false) {
    say(
      'refused',
      {},
      { title: i18n.t('map.location.settings'), onPress: () => openSettings().catch(showError) },
    );
  } else if (permission) say('refused');
}

/** Asks for permission if need be. Gives a fix or null, and tells the driver what is wrong. */
export async function locate() {
  const outcome = await update(true);
  explain(outcome);
  return outcome.fix ?? null;
}

/** Gives a fix only if permission was given before, and shows nothing. */
export async function locateQuietly() {
  return (await update(false)).fix ?? null;
}
