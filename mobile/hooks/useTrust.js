import { assessTrust } from '@free-parking-map/rules';
import { useMemo } from 'react';
import { useStay } from './useStay';

/** How far to trust a spot for the driver's time of parking. */
export function useTrust(spot) {
  const { now, parkAt, minutes } = useStay();
  return useMemo(() => assessTrust(spot, now, parkAt, minutes), [spot, now, parkAt, minutes]);
}
