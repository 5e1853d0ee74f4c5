import { MOSCOW_CENTRE } from '@free-parking-map/rules';
import { engine } from '../engine';
import { openTab } from '../navigation/navigationRef';
import { boxToShow, MAP_ZOOMS } from '../../utils/map/mapView';
import { pinsWithIds } from '../../utils/pins/nearestPins';
import { NO_FILTERS } from '../../utils/pins/pinFilters';
import { persistedStore, signInStore } from '../persistedStore';
import { keepDestination } from '../trip/destination';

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
    pressedPoint: null,
    outline: null,
    movedAt: null,
  },
  {
    keep: 'device',
    partialize: ({ view, filters, packOffered }) => ({ view, filters, packOffered }),
  },
);

/** The spots that the map shows alone, under a `title`, while `ids` is set. */
export const useSpotSet = signInStore({ ids: null, title: null });

const dropSpotSet = () => useSpotSet.setState({ ids: null, title: null });

/** A selected pin is drawn whatever the filters say, so a change lets go of it. */
export function changeFilters(changes) {
  useMapStore.setState(({ filters }) => ({
    filters: { ...filters, ...changes },
    selectedId: null,
  }));
}

export function showAllSpots() {
  useMapStore.setState({ filters: NO_FILTERS });
  dropSpotSet();
}

export function selectSpot(selectedId) {
  useMapStore.setState({ selectedId, pressedPoint: null });
}

/** `point` is the `{ lat, lon }` of a long press, or null. */
export function markPoint(point) {
  useMapStore.setState({ pressedPoint: point, selectedId: null });
}

/**
 * Sends the Map to `{ lat, lon, zoom?, spotId? }` or `{ box, outline? }` when it is next in view.
 * A point with a `label` becomes the destination.
 */
export function moveMapWhenShown(request) {
  const { label, spotId = null, outline = null } = request;
  const { ids } = useSpotSet.getState();
  // A set of spots would hide the one asked for, or the best ones for a destination.
  if (label || (spotId && !ids?.includes(spotId))) dropSpotSet();
  if (label) keepDestination(request);
  useMapStore.setState({
    request,
    selectedId: spotId,
    pressedPoint: null,
    outline,
    movedAt: Date.now(),
  });
}

export function showOnMap(request) {
  moveMapWhenShown(request);
  openTab('Map');
}

/** Opens the Map on these spots alone, as a filter named `title`, in place of any others. */
export function showSpotsOnMap({ ids, title }) {
  showAllSpots();
  useSpotSet.setState({ ids, title });
  const pins = pinsWithIds(engine.store.getState().pins, ids);
  showOnMap(pins.length > 0 ? { box: boxToShow(pins) } : CITY_VIEW);
}
