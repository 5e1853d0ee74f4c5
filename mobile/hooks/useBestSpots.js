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
 * it is cleared, so a spot that could not have been suggested for it belongs to another trip.
 */
export function useNextBestSpot({ id, lat, lon }) {
  const destination = useDestination();
  const tried = useMemo(() => ({ lat, lon, kind: 'tried' }), [lat, lon]);
  const forDestination = useBestSpots(destination, id);
  const reach = Math.max(
    2 * WALK_METRES,
    ...forDestination.map((pin) => distanceMetres(destination, pin)),
  );
  const isSameTrip = destination && distanceMetres(destination, tried) <= reach;
  const nearTried = useBestSpots(isSameTrip ? null : tried, id);
  return isSameTrip
    ? { next: forDestination[0], from: destination }
    : { next: nearTried[0], from: tried };
}
