import { useMemo } from 'react';
import { pinsWithIds } from '../utils/pins/nearestPins';
import { rankOwnSpots } from '../utils/pins/ownSpots';
import { useMySpotIds } from './useMySpotIds';
import { useNow } from './useNow';
import { usePins } from './usePins';

/** `{ pins, ids, toCheck }`: the driver's spots in the order of My spots, and how many need them. */
export function useRankedOwnSpots() {
  const [all, ids, now] = [usePins(), useMySpotIds(), useNow()];
  const pins = useMemo(() => pinsWithIds(all, ids), [all, ids]);
  return useMemo(() => ({ pins, ...rankOwnSpots(pins, now) }), [pins, now]);
}
