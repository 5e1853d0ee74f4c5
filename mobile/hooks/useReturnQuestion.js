import { useLastCheck } from '../stores/trip/lastCheck';
import { isTripRecent, useTrip } from '../stores/trip/trip';
import { useCanCheck } from './useCanCheck';
import { useNow } from './useNow';

/** The trip that the driver is back from, if it was to this spot and has not lapsed. */
export function useEndedTrip(spotId) {
  const now = useNow();
  return useTrip(({ trip, phase }) =>
    phase === 'back' && trip?.spotId === spotId && isTripRecent(trip, now) ? trip : null,
  );
}

/** Whether to ask a driver who is back from the navigator if this spot was still free. */
export function useReturnQuestion(spotId) {
  const trip = useEndedTrip(spotId);
  const { canDispute } = useCanCheck(spotId);
  const isJustAnswered = Boolean(useLastCheck(spotId));
  return Boolean(trip) && !trip.hadNoRoom && (canDispute || isJustAnswered);
}
