import { isInMoscow } from '@free-parking-map/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { locate, NOTICE_MS } from '../stores/map/location';
import { useMapStore } from '../stores/map/view';
import { showToast } from '../stores/messages/toast';
import { MAP_ZOOMS } from '../utils/map/mapView';

const closeUp = ({ lat, lon }) => ({
  lat,
  lon,
  zoom: Math.max(useMapStore.getState().view.zoom, MAP_ZOOMS.street),
});

/** Ties the Map screen's canvas to the stored view, to other screens' requests and to GPS. */
export function useMapCamera() {
  const { t } = useTranslation();
  const canvas = useRef(null);
  const request = useMapStore((state) => state.request);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!request || !isFocused) return;
    useMapStore.setState({ request: null });
    if (request.box) canvas.current.fitBox(request.box);
    else canvas.current.moveTo({ ...closeUp(request), ...request });
  }, [request, isFocused]);

  function rememberView({ lat, lon, zoom, byGesture }) {
    useMapStore.setState({ view: { lat, lon, zoom }, ...(byGesture && { movedAt: Date.now() }) });
  }

  function goToFix(fix) {
    useMapStore.setState({ movedAt: null, place: null, selectedId: null });
    canvas.current?.moveTo(closeUp(fix));
  }

  async function goToMyLocation() {
    const { movedAt } = useMapStore.getState();
    const fix = await locate();
    // A driver who moved the map while the fix was coming keeps their view.
    if (!fix || useMapStore.getState().movedAt !== movedAt) return;
    const objection = isInMoscow(fix) ? fix.doubt : 'outside';
    if (!objection || objection === 'poor') return goToFix(fix);
    const action = { title: t('map.location.showAnyway'), onPress: () => goToFix(fix) };
    showToast(t(`map.location.${objection}`), { action, durationMs: NOTICE_MS });
  }

  return { canvas, rememberView, goToMyLocation };
}
