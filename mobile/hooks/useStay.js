import { stayAt } from '@free-parking-map/rules';
import { useMemo } from 'react';
import { choiceAt, useParkingTime } from '../stores/map/parkingTime';
import { useNow } from './useNow';

/** The `stayAt` that every pin, badge and list is judged for. It is renewed each minute. */
export function useStay() {
  const now = useNow();
  const { parkAt, minutes } = choiceAt(useParkingTime(), now);
  return useMemo(() => stayAt(now, parkAt ?? now, minutes), [now, parkAt, minutes]);
}
