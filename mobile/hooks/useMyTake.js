import { useMemo } from 'react';
import { takeIn } from '../offline/overlay/account';
import { useOffline } from '../stores/runtime';
import { useActivity } from './useActivity';

/** `{ isFavorite, stars, nextCheckAt }`. The time (ms) may have passed; null means never checked. */
export function useMyTake(spotId) {
  const activity = useActivity();
  const isFavorite = useOffline(({ favoriteIds }) => favoriteIds.includes(spotId));
  return useMemo(
    () => ({ isFavorite, ...takeIn(activity, spotId) }),
    [activity, isFavorite, spotId],
  );
}
