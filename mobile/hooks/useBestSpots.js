import { distanceMetres } from '@free-parking-map/rules';
import { useMemo } from 'react';
import { useMapStore } from '../stores/map/view';
import { justTried, useDestinations } from '../stores/trip/destination';
import { bestPins, WALK_METRES } from '../utils/pins/bestPins';
import { useDestination } from './useDestination';
import { useShownPins } from './useShownPins';
import { useStay } from './useStay';

/** The few pins to suggest for `origin`, best first, under the map's filters and without those just tried. */
export function useBestSpots(origin, exceptId) {
  const pins = useShownPins();
  const stay = useStay();
  const filters = useMapStore((state) => state.filters);
  const tried = useDestinations((state) => state.tried);
  return useMemo(() => {
    const leftOut = [exceptId, ...justTried(tried, stay.now).map(({ spotId }) => spotId)];
    return origin ? bestPins(pins, origin, { filters, stay, leftOut }) : [];
  }, [pins, origin, filters, stay, tried, exceptId]);
}

/**
 * Where to go when `spot` is of no use, and `from` where that is measured. A destination stays until
 * it is cleared, so one that is far from the spot belongs to another trip.
 */
export function useNextBestSpot({ id, lat, lon }) {
  const destination = useDestination();
  const from = useMemo(() => {
    const here = { lat, lon, kind: 'tried' };
    return destination && distanceMetres(destination, here) <= 2 * WALK_METRES ? destination : here;
  }, [destination, lat, lon]);
  return { next: useBestSpots(from, id)[0], from };
}
