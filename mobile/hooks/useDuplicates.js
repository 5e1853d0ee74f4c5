import { useMemo } from 'react';
import { duplicatePins } from '../utils/pins/nearestPins';
import { hasNewPosition } from '../utils/spotForm/spotDraft';
import { usePins } from './usePins';

/** The ids of the local copy's spots near the draft's pin, and whether the driver has yet to see one. */
export function useDuplicates(draft) {
  const pins = usePins();
  const { id, position, acceptedDuplicateIds } = draft;
  const applies = hasNewPosition(draft);
  const ids = useMemo(
    () => (applies ? duplicatePins({ id, ...position }, pins).map((pin) => pin.id) : []),
    [applies, id, position, pins],
  );
  return { ids, needsAnswer: ids.some((one) => !acceptedDuplicateIds.includes(one)) };
}
