import { useMemo } from 'react';
import { ratingAndCheckOf } from '../offline/overlay/account';
import { useActivity } from './useActivity';

/** `{ stars, nextCheckAt }`. The time (ms) may have passed; null means never checked. */
export function useMyRatingAndCheck(spotId) {
  const activity = useActivity();
  return useMemo(() => ratingAndCheckOf(activity, spotId), [activity, spotId]);
}
