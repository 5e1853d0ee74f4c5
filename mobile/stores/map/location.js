import { distanceMetres, isInMoscow } from '@free-parking-map/rules';
import { openSettings } from 'expo-linking';
import { create } from 'zustand';
import { followPosition, locationPermission, readPosition } from '../../device/location';
import { doubtAboutFix } from '../../utils/map/doubtAboutFix';
import { describeFixTrouble } from '../../utils/wording/tripWords';
import { i18n } from '../../utils/wording/i18n';
import { engine } from '../engine';
import { showError, showToast } from '../messages/toast';

export const NOTICE_MS = 7000;
// A standing car's position trembles, and each report would redraw the map and the list.
const SAME_FIX = { metres: 10, ms: 30_000 };

/**
 * `fix` is the latest position, `believed` the latest with no doubt, and `reference` the latest of
 * those in Moscow, which the next is judged against. `isAllowed` turns true when a tap finds it so.
 */
export const useLocationStore = create(() => ({
  fix: null,
  believed: null,
  reference: null,
  isLocating: false,
  isAllowed: false,
}));

function judge({ ageMs, ...position }) {
  const dated = { ...position, time: engine.now() - ageMs };
  const doubt = doubtAboutFix(dated, useLocationStore.getState().reference);
  return { ...dated, doubt, doubtful: Boolean(doubt) };
}

function keep(fix) {
  const believed = !fix.doubt && { believed: fix, ...(isInMoscow(fix) && { reference: fix }) };
  useLocationStore.setState({ fix, ...believed });
  return fix;
}

/** Keeps the store up to date, without a question or a message. Gives the function that stops it. */
export function followDriver() {
  return followPosition((position) => {
    const [last, fix] = [useLocationStore.getState().fix, judge(position)];
    const isSame =
      last?.doubt === fix.doubt &&
      fix.time - last.time < SAME_FIX.ms &&
      distanceMetres(last, fix) < SAME_FIX.metres;
    if (!isSame) keep(fix);
  });
}

/** Gives `{ fix }`, or the `refusal` of permission, or neither if no position could be found. */
async function findFix(ask, onLate) {
  try {
    const permission = await locationPermission({ ask });
    if (permission.status !== 'granted') return { refusal: permission };
    useLocationStore.setState({ isLocating: true, isAllowed: true });
    const takeLate = (late) => {
      const fix = keep(judge(late));
      onLate?.(fix);
    };
    const position = await readPosition({ ask, onLate: takeLate }).finally(() =>
      useLocationStore.setState({ isLocating: false }),
    );
    return { fix: position && keep(judge(position)) };
  } catch {
    return {};
  }
}

function explain({ fix, refusal }) {
  const say = (message, action) => showToast(message, { durationMs: NOTICE_MS, action });
  if (refusal) {
    const onPress = () => openSettings().catch(showError);
    const settings = { title: i18n.t('map.location.settings'), onPress };
    say(i18n.t('map.location.refused'), refusal.canAskAgain ? undefined : settings);
  } else if (!fix) say(i18n.t('map.location.unavailable'));
  else if (fix.doubt) say(describeFixTrouble(fix));
}

/**
 * Asks for permission if need be. Gives a fix or null, and tells the driver what is wrong. A cold
 * start can outlast the wait: its fix then goes to `onLate`.
 */
export async function locate(onLate) {
  const outcome = await findFix(true, onLate);
  explain(outcome);
  return outcome.fix ?? null;
}

/** Gives a fix only if permission was given before, and shows nothing. */
export async function locateQuietly() {
  return (await findFix(false)).fix ?? null;
}
