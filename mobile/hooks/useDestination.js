import { useMemo } from 'react';
import { useDestinations } from '../stores/trip/destination';

/** `{ lat, lon, label }` as an origin for distances, or null. */
export function useDestination() {
  const destination = useDestinations((state) => state.destination);
  return useMemo(() => destination && { ...destination, kind: 'destination' }, [destination]);
}
