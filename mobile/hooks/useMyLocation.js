import { locate, locateQuietly, useLocationStore } from '../stores/map/location';

/**
 * `fix` is the last position found, `{ lat, lon, accuracy, time, doubtful }`. `status` is 'idle',
 * 'locating', 'located', 'refused' or 'unavailable'. Nothing here ever moves a map or a pin.
 */
export function useMyLocation() {
  const { fix, status } = useLocationStore();
  return { fix, status, locate, locateQuietly };
}
