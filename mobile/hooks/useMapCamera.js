import { isInMoscow } from '@free-parking-map/rules';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { locate, NOTICE_MS } from '../stores/map/location';
import { useMapStore } from '../stores/map/view';
import { showToast } from '../stores/messages/toast';
import { boxToShow, MAP_ZOOMS } from '../utils/map/mapView';
import { i18n } from '../utils/wording/i18n';
import { describeFixTrouble } from '../utils/wording/tripWords';
import { useSpots } from './useSpots';

// How far out the map goes to show a destination with its best spot, and with the other ones.
const WIDEST_ZOOMS = { best: MAP_ZOOMS.street - 3, others: MAP_ZOOMS.street - 1 };

const closeUp = ({ lat, lon }) => ({
  lat,
  lon,
  zoom: Math.max(useMapStore.getState().view.zoom, MAP_ZOOMS.street),
});

function rememberView({ lat, lon, zoom, byGesture }) {
  useMapStore.setState({ view: { lat, lon, zoom }, ...(byGesture && { movedAt: Date.now() }) });
}

async function goToMyLocation(canvas) {
  const before = useMapStore.getState().movedAt;

  function goTo(fix) {
    useMapStore.setState({ movedAt: null, selectedId: null, pressedPoint: null });
    canvas.current?.moveTo(closeUp(fix));
  }

  function goOrOffer(fix) {
    const { movedAt } = useMapStore.getState();
    // A driver who moved the map while the fix was coming keeps their view.
    if (!fix || (movedAt && movedAt !== before)) return;
    if (isInMoscow(fix) && [null, 'poor'].includes(fix.doubt)) return goTo(fix);
    const action = { title: i18n.t('map.location.showAnyway'), onPress: () => goTo(fix) };
    showToast(describeFixTrouble(fix), { action, durationMs: NOTICE_MS });
  }

  goOrOffer(await locate(goOrOffer));
}

/**
 * Ties the Map screen's canvas to the stored view, to other screens' requests and to GPS. A new
 * destination is shown together with its `best` pins.
 */
export function useMapCamera(best) {
  const canvas = useRef(null);
  const request = useMapStore((state) => state.request);
  const isFocused = useIsFocused();
  // The frames of a flight would hold up the reading of the best spots, so their rows go first.
  const { loading } = useSpots(request?.label ? best.map(({ id }) => id) : []);

  const carryOut = useEffectEvent(() => {
    useMapStore.setState({ request: null });
    if (request.box) return canvas.current.fitBox(request.box);
    if (!request.label) return canvas.current.moveTo({ ...closeUp(request), ...request });
    const shown = [request];
    for (const pin of best) {
      const widest = pin === best[0] ? WIDEST_ZOOMS.best : WIDEST_ZOOMS.others;
      if (canvas.current.zoomToFit(boxToShow([...shown, pin])) >= widest) shown.push(pin);
    }
    canvas.current.fitBox(boxToShow(shown));
  });
  useEffect(() => {
    if (request && isFocused && !loading) carryOut();
  }, [request, isFocused, loading]);

  const locateDriver = useCallback(() => goToMyLocation(canvas), []);
  return { canvas, rememberView, goToMyLocation: locateDriver };
}
