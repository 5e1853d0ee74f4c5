import { useEffect } from 'react';
import { useLastCheck } from '../stores/trip/lastCheck';
import { isTripRecent, markTripAsked, useTrip } from '../stores/trip/trip';
import { useCanCheck } from './useCanCheck';
import { useNow } from './useNow';

/** Whether to ask a driver who is back from the navigator if this spot was still free. */
export function useReturnQuestion(spotId) {
  const now = useNow();
  const isBack = useTrip(
    ({ trip, phase }) => phase === 'back' && trip?.spotId === spotId && isTripRecent(trip, now),
  );
  const { canCheck } = useCanCheck(spotId);
  const isJustAnswered = Boolean(useLastCheck(spotId));
  const isAsking = isBack && (canCheck || isJustAnswered);

  useEffect(() => {
    if (isAsking) markTripAsked();
  }, [isAsking]);

  return isAsking;
}
