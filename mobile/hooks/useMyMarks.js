import { useMemo } from 'react';
import { ratingAndCheckOf } from '../offline/overlay/account';
import { useEngineState } from '../stores/engine';
import { useActivity } from './useActivity';

/** `{ isFavorite, stars, nextCheckAt }`. The time (ms) may have passed; null means never checked. */
export function useMyMarks(spotId) {
  const activity = useActivity();
  const isFavorite = useEngineState(({ favoriteIds }) => favoriteIds.includes(spotId));
  return useMemo(
    () => ({ isFavorite, ...ratingAndCheckOf(activity, spotId) }),
    [activity, isFavorite, spotId],
  );
}
