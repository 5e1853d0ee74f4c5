import { useMemo } from 'react';
import { rankOwnSpots } from '../utils/pins/ownSpots';
import { useMySpotIds } from './useMySpotIds';
import { useNow } from './useNow';
import { usePins } from './usePins';

/** `{ ids, toCheck }`: the driver's spots in the order of My spots, and how many need a check. */
export function useRankedOwnSpots() {
  const pins = usePins();
  const ids = useMySpotIds();
  const now = useNow();
  const ownPins = useMemo(() => {
    const own = new Set(ids);
    return pins.filter(({ id }) => own.has(id));
  }, [pins, ids]);
  return useMemo(() => rankOwnSpots(ownPins, now), [ownPins, now]);
}
