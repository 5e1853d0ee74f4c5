import { useMemo } from 'react';
import { useSpotSet } from '../stores/map/view';
import { pinsWithIds } from '../utils/pins/nearestPins';
import { usePins } from './usePins';

/** Every pin, or only those of the set that another screen has put on the map. */
export function useShownPins() {
  const pins = usePins();
  const ids = useSpotSet((state) => state.ids);
  return useMemo(() => (ids ? pinsWithIds(pins, ids) : pins), [pins, ids]);
}
