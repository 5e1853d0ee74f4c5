import { HOUR_MS, isSamePlace } from '@free-parking-map/rules';
import { engine } from '../engine';
import { persistedStore } from '../persistedStore';

const RECENT_KEPT = 8;
// By then a car park that was full may have room again.
const TRIED_MS = 3 * HOUR_MS;

/**
 * Where the driver is going, as `{ lat, lon, label }`, until they clear it. `tried` has the spots
 * that let them down, as `{ spotId, at }`, and `isFolded` shrinks the destination's card.
 */
export const useDestinations = persistedStore('destinations', {
  destination: null,
  recent: [],
  tried: [],
  isFolded: false,
});

export function keepDestination({ lat, lon, label }) {
  const destination = { lat, lon, label };
  const isOther = (place) => place.label !== label || !isSamePlace(place, destination);
  useDestinations.setState(({ recent }) => ({
    destination,
    recent: [destination, ...recent.filter(isOther)].slice(0, RECENT_KEPT),
    isFolded: false,
  }));
}

export const clearDestination = () => useDestinations.setState({ destination: null, tried: [] });
export const foldDestination = (isFolded) => useDestinations.setState({ isFolded });
export const forgetRecentDestinations = () => useDestinations.setState({ recent: [] });

export const justTried = (tried, now) => tried.filter(({ at }) => now - at < TRIED_MS);

/** After "No room" or a dispute. The spot is not suggested again for a while. */
export function noteSpotTried(spotId) {
  const at = engine.now();
  useDestinations.setState(({ tried }) => ({ tried: [...justTried(tried, at), { spotId, at }] }));
}

export function forgetSpotTried(spotId) {
  useDestinations.setState(({ tried }) => ({
    tried: tried.filter((one) => one.spotId !== spotId),
  }));
}
