import { HOUR_MS, moscowDay } from '@free-parking-map/rules';
import { AppState } from 'react-native';
import { openRoute } from '../../device/navigators';
import { i18n } from '../../utils/wording/i18n';
import { NAVIGATORS } from '../../utils/map/navigatorLinks';
import { persistedStore } from '../persistedStore';
import { engine } from '../engine';
import { chooseSetting, useSettings } from '../settings';
import { showToast } from '../messages/toast';
import { selectSpot } from '../map/view';
import { noteSpotTried } from './destination';
import { dismissLastCheck } from './lastCheck';
import { refreshForRoute } from './spotNews';

const LATE_TRIP_MS = 2 * HOUR_MS;

/**
 * The spot that the driver last set out for. The phone often kills the app behind a navigator, so
 * the trip is kept until the question about it is closed or lapses, and a fresh start counts as 'back'.
 */
export const useTrip = persistedStore(
  'trip',
  { trip: null, phase: 'back' },
  { partialize: ({ trip }) => ({ trip }) },
);

export const endTrip = () => useTrip.setState({ trip: null });

/** It is no check and no dispute, since a full car park is still free of charge. */
export function noteNoRoom() {
  const { trip } = useTrip.getState();
  useTrip.setState({ trip: { ...trip, hadNoRoom: true } });
  noteSpotTried(trip.spotId);
  // The card with the next best spot lies under the preview.
  selectSpot(null);
}

AppState.addEventListener('change', (appState) => {
  const { phase } = useTrip.getState();
  if (phase === 'leaving' && appState === 'background') useTrip.setState({ phase: 'away' });
  if (phase === 'away' && appState === 'active') useTrip.setState({ phase: 'back' });
});

/** A check is dated when it is made, so Monday morning must not answer for Sunday's parking. */
export function isTripRecent({ startedAt }, now) {
  return now - startedAt <= LATE_TRIP_MS || moscowDay(now) === moscowDay(startedAt);
}

/** Asks which navigator to use from now on. Gives undefined if the driver cancels. */
export const chooseNavigator = () =>
  chooseSetting('navigator', {
    title: i18n.t('spot.navigate.question'),
    message: i18n.t('spot.navigate.remembered'),
    values: NAVIGATORS,
    titleOf: (navigator) => i18n.t(`spot.navigate.${navigator}`),
  });

export async function startTrip(spot) {
  const navigator = useSettings.getState().navigator ?? (await chooseNavigator());
  if (!navigator) return;
  const trip = { spotId: spot.id, startedAt: engine.now() };
  useTrip.setState({ trip, phase: 'leaving' });
  dismissLastCheck();
  refreshForRoute(spot.id);
  try {
    await openRoute(navigator, spot);
  } catch {
    endTrip();
    showToast(i18n.t('spot.navigate.failed'), { isError: true });
  }
}
