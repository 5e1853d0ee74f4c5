import { isInMoscow, MINUTE_MS, xOfLon, yOfLat } from '@free-parking-map/rules';
import { useEffect, useRef, useState } from 'react';
import { useMapStore } from '../stores/map/view';
import { MAP_ZOOMS, worldPoints } from '../utils/map/mapView';
import { positionOf } from '../utils/spotForm/spotDraft';
import { useMyLocation } from './useMyLocation';

const PLACING_ZOOM = MAP_ZOOMS.street + 1;
// Further out, a finger's width is a whole block.
const COARSEST_ZOOM = MAP_ZOOMS.street - 1.5;
// A map reports its centre rounded to its own pixels, which must not nudge an exact position.
const ROUNDING_POINTS = { gesture: 1, other: 4 };
const FLIGHT_MS = 1000;
const LATE_FIX_MS = 4000;
const CHOSEN_VIEW_MS = 10 * MINUTE_MS;

function pointsApart(view, position) {
  const [x, y] = [xOfLon(view.lon) - xOfLon(position.lon), yOfLat(view.lat) - yOfLat(position.lat)];
  return Math.hypot(x, y) * worldPoints(view.zoom);
}

/** The driver has just brought the Map to a street, so that is the place they mean. */
function hasChosenStreet() {
  const { view, movedAt } = useMapStore.getState();
  return view.zoom >= COARSEST_ZOOM && Date.now() - (movedAt ?? 0) < CHOSEN_VIEW_MS;
}

/**
 * Keeps the draft's pin and the map's centre on the same point, whichever of them moves. While
 * `hasNoMap`, a drag can adjust a placed pin but cannot place one.
 */
export function usePinPlacement(editor, { hasNoMap }) {
  const { fix, isLocating, locate, locateQuietly } = useMyLocation();
  const map = useRef(null);
  const touchCount = useRef(0);
  const flyingUntil = useRef(0);
  const [initialView] = useState(() => ({ ...editor.read().position, zoom: PLACING_ZOOM }));
  const [isCoarse, setCoarse] = useState(false);

  function showPin() {
    flyingUntil.current = performance.now() + FLIGHT_MS;
    map.current?.moveTo({ ...editor.read().position, zoom: PLACING_ZOOM });
    setCoarse(false);
  }

  function placeAt(position, update = editor.change) {
    update({ position: positionOf(position), isPlaced: true });
    showPin();
  }

  function followView({ byGesture, ...view }) {
    const distance = pointsApart(view, editor.read().position);
    const isOnPin = distance < ROUNDING_POINTS[byGesture ? 'gesture' : 'other'];
    if (!isOnPin && !byGesture && performance.now() < flyingUntil.current) return;
    flyingUntil.current = 0;
    setCoarse(view.zoom < COARSEST_ZOOM);
    if (isOnPin) return;
    const isPlaced = editor.read().isPlaced || !hasNoMap;
    editor.change({ position: positionOf(view), isPlaced, typedCoordinates: null });
  }

  /** A fix that is doubtful, or that the driver has overtaken by hand, moves nothing. */
  async function findUsableFix(find) {
    const before = { touches: touchCount.current, position: editor.read().position };
    const found = await find();
    const isOvertaken =
      touchCount.current !== before.touches || editor.read().position !== before.position;
    return found && !found.doubtful && !isOvertaken && map.current ? found : null;
  }

  async function placeAtMyLocation() {
    const found = await findUsableFix(locate);
    if (!found) return;
    editor.change({ typedCoordinates: null });
    placeAt(found);
  }

  const [startAtMyLocation] = useState(() => async () => {
    const isOpen = () => !editor.read().isPlaced && !editor.read().isTouched;
    if (!isOpen() || hasChosenStreet()) return;
    const deadline = performance.now() + LATE_FIX_MS;
    const found = await findUsableFix(locateQuietly);
    if (found && isInMoscow(found) && isOpen() && performance.now() < deadline) {
      placeAt(found, editor.adjust);
    }
  });
  useEffect(() => {
    startAtMyLocation();
  }, [startAtMyLocation]);

  return {
    mapProps: { ref: map, initialView, fix, onViewChange: followView },
    isCoarse,
    isLocating,
    noteTouch: () => touchCount.current++,
    showPin,
    placeAt,
    placeAtMyLocation,
  };
}
