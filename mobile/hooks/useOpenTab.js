import { useSyncExternalStore } from 'react';
import { navigationRef } from '../stores/navigation/navigationRef';

const watchNavigation = (onChange) => navigationRef.addListener('state', onChange);

/** The tab in view, or null while another screen covers the tabs. */
export function openTabName() {
  const isAtTabs = navigationRef.isReady() && navigationRef.getRootState()?.routes.length === 1;
  return isAtTabs ? navigationRef.getCurrentRoute().name : null;
}

export const useOpenTab = () => useSyncExternalStore(watchNavigation, openTabName);
