import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would probe a Google address. Only our own server's answer counts, and the app asks it.
NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const network = {
  /** Calls `listener({ onWifi })` now and whenever the connection changes. */
  watch: (listener) =>
    NetInfo.addEventListener(({ type, details }) =>
      listener({ onWifi: type === 'wifi' && !details?.isConnectionExpensive }),
    ),
  /** On a phone the map's tiles have connections of their own, so none needs freeing. */
  freeConnections() {},
  isInForeground: () => AppState.currentState !== 'background',
  watchForeground: (listener) => watchAppState((state) => state === 'active' && listener()),
  /** On iOS the app switcher, from which an app is closed, makes it only 'inactive'. */
  watchLeaving: (listener) =>
    watchAppState((state) => state !== 'active' && listener({ isClosing: false })),
};
