import { MINUTE_MS } from '@free-parking-map/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { followDriver, locate, locateQuietly, useLocationStore } from '../stores/map/location';
import { useNow } from './useNow';

const OLD_MS = MINUTE_MS;

/**
 * `fix` is the last position found, `{ lat, lon, accuracy, time, doubt, doubtful }`, and an old one
 * is `doubtful` too. `driver` is the last believed one, as an origin for distances. Nothing here
 * ever moves a map or a pin.
 */
export function useMyLocation() {
  const { fix: latest, believed, isLocating } = useLocationStore();
  const now = useNow();
  const isOld = Boolean(latest) && now - latest.time >= OLD_MS;
  const fix = useMemo(() => (isOld ? { ...latest, doubtful: true } : latest), [latest, isOld]);
  const ageMs = believed && now - believed.time >= OLD_MS ? now - believed.time : 0;
  const driver = useMemo(
    () => believed && { lat: believed.lat, lon: believed.lon, kind: 'driver', ageMs },
    [believed, ageMs],
  );
  return { fix, driver, isLocating, locate, locateQuietly };
}

/** Keeps the position fresh while this screen is in view. The system pauses it in the background. */
export function useFollowDriver() {
  const isAllowed = useLocationStore((state) => state.isAllowed);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- starts anew once permission is given
  useFocusEffect(useCallback(() => followDriver(), [isAllowed]));
}
