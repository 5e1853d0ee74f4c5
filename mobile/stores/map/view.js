import { MOSCOW_CENTRE } from '@free-parking-map/rules';
import { openTab } from '../navigation/navigationRef';
import { MAP_ZOOMS } from '../../utils/map/mapView';
import { NO_FILTERS } from '../../utils/pins/pinFilters';
import { persistedStore } from '../persistedStore';

export const CITY_VIEW = { ...MOSCOW_CENTRE, zoom: MAP_ZOOMS.city };

/**
 * `view`, `filters` and `packOffered` outlive the app. `request` waits for the Map screen to carry
 * it out, and `movedAt` is when the driver last chose where the map looks.
 */
export const useMapStore = persistedStore(
  'map',
  {
    view: CITY_VIEW,
    filters: NO_FILTERS,
    packOffered: false,
    selectedId: null,
    request: null,
    place: null,
    movedAt: null,
  },
  {
    keep: 'device',
    partialize: ({ view, filters, packOffered }) => ({ view, filters, packOffered }),
  },
);

export function changeFilters(changes) {
  useMapStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function selectSpot(selectedId) {
  useMapStore.setState({ selectedId });
}

/** Sends the Map to `{ lat, lon, zoom?, spotId?, label? }` or `{ box }` when it is next in view. */
export function moveMapWhenShown(request) {
  const { lat, lon, label, spotId = null } = request;
  const place = label ? { lat, lon, label } : null;
  useMapStore.setState({ request, place, selectedId: spotId, movedAt: Date.now() });
}

export function showOnMap(request) {
  moveMapWhenShown(request);
  openTab('Map');
}
