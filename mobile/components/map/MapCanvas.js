import { isInBox } from '@free-parking-map/rules';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { files } from '../../device/files';
import { useDetail } from '../../hooks/useDetail';
import { useOverlays } from '../../hooks/useOverlays';
import { useStay } from '../../hooks/useStay';
import { useTileSources } from '../../hooks/useTileSources';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { guardTap } from '../../stores/tapGuard';
import { sizes } from '../../theme';
import { createClusters } from '../../utils/pins/clusters';
import {
  boxOfPoints,
  boxOfView,
  clampZoom,
  MAP_ZOOMS,
  shiftViewUp,
  viewOfBox,
  zoomViewAbout,
} from '../../utils/map/mapView';
import { NO_FILTERS } from '../../utils/pins/pinFilters';
import { Attribution } from './Attribution';
import { MapSurface } from './MapSurface';
import { createMarkerDrawer, drawFix, drawPlace } from './markerDrawings';

const READY_TIMEOUT_MS = 12 * 1000;
const NO_PINS = [];

/** Roughly: Leaflet rounds the zoom, and Apple Maps shifts its centre for the status bar. */
function isSameView(one, other) {
  const middle = boxOfView(one, { width: 2 * sizes.touch, height: 2 * sizes.touch });
  return Math.abs(one.zoom - other.zoom) <= 0.5 && isInBox(other, middle);
}

/**
 * The street map with clustered pins. `insets` are the heights that a header and a card cover,
 * and `insets.credit` puts the credit line lower than that. `fix` marks the driver, and `place` a flag.
 * `outline` is a GeoJSON polygon to draw the border of, and `onLongPress` gets a position.
 * `onSelect` gets a spot's id, or null for a tap beside the pins. `onOpenStack` gets the place of
 * spots that no zoom would part. `onUnavailable` says that this phone cannot draw the map, and
 * `onReady` that it does after all.
 */
export function MapCanvas({
  ref,
  initialView,
  pins = NO_PINS,
  filters = NO_FILTERS,
  selectedId,
  suggestedIds,
  fix,
  place,
  outline,
  insets = {},
  ...handlers
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stay = useStay();
  const { top = 0, bottom = 0 } = insets;
  const rise = (bottom - top) / 2;
  const sources = useTileSources();
  const surface = useRef(null);
  const latest = useRef(null);
  // Where the map is going, until it gets there.
  const heading = useRef(null);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);
  const [view, setView] = useState({ ...initialView, zoom: clampZoom(initialView.zoom) });
  const [isReady, setReady] = useState(false);
  // Android detaches a screen that is out of view. Its map then leaks, and loses the markers and
  // tiles that change meanwhile, so it is made anew instead.
  const isMounted = useIsFocused() || Platform.OS !== 'android';
  if (isReady && !isMounted) setReady(false);

  const { isNight } = useTheme();
  const closeUp = useDetail(view, size, !sources.isMapbox);
  const detail = useOverlays(closeUp, { outline, place, zoom: Math.round(view.zoom) });

  // Grouping the whole city anew must not hold up the answer to a check.
  const deferredPins = useDeferredValue(pins);
  const clusters = useMemo(() => createClusters(deferredPins, filters), [deferredPins, filters]);
  const markers = useMemo(
    () => clusters.markersIn(boxOfView(view, size), view.zoom, { stay, selectedId, suggestedIds }),
    [clusters, view, size, stay, selectedId, suggestedIds],
  );
  const drawMarkers = useMemo(() => createMarkerDrawer(t), [t]);
  const drawings = useMemo(
    () =>
      [...drawMarkers(markers), fix && drawFix(fix, t), place && drawPlace(place)].filter(Boolean),
    [markers, drawMarkers, fix, place, t],
  );
  // A screenful of new markers takes long to draw, and must not hold up the card that a tap opened.
  const deferredDrawings = useDeferredValue(drawings);

  useEffect(() => {
    if (isReady || !isMounted) return undefined;
    const giveUp = () => latest.current.onUnavailable?.();
    const timer = setTimeout(giveUp, READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, isMounted]);

  function moveTo({ lat, lon, zoom = view.zoom }) {
    const target = { lat, lon, zoom: clampZoom(zoom) };
    heading.current = target;
    if (isReady) surface.current.show(target);
  }

  // A native map drops what it is told before it is ready.
  function becomeReady() {
    setReady(true);
    if (heading.current) surface.current.show(heading.current);
    handlers.onReady?.();
  }

  function viewToFit(box) {
    const clear = (points) => Math.max(sizes.touch, points - 2 * sizes.touch);
    const room = { width: clear(size.width), height: clear(size.height - top - bottom) };
    return viewOfBox(box, room);
  }

  function moveClearOfInsets(target, zoom) {
    moveTo(shiftViewUp({ ...target, zoom: clampZoom(Math.floor(zoom)) }, rise));
  }

  function isInClearView(point, from) {
    const width = size.width - 2 * sizes.touch;
    const height = Math.max(0, size.height - top - bottom - sizes.touch);
    return isInBox(point, boxOfView(shiftViewUp(from, -rise), { width, height }));
  }

  useImperativeHandle(ref, () => ({
    moveTo,
    zoomToFit: (box) => viewToFit(box).zoom,
    fitBox(box) {
      const target = viewToFit(box);
      moveClearOfInsets(target, target.zoom);
    },
    /** About `point` if that is in view, and otherwise about the middle of what is not covered. */
    zoomBy(steps, point) {
      const from = heading.current ?? view;
      const anchor = point && isInClearView(point, from) ? point : shiftViewUp(from, -rise);
      moveTo(zoomViewAbout(from, anchor, clampZoom(Math.round(from.zoom) + steps)));
    },
    /** Moves the map only if `point` is at its edge, or a header or a card covers it. */
    keepInView(point) {
      const from = heading.current ?? view;
      if (!isInClearView(point, from)) moveTo(shiftViewUp({ ...point, zoom: from.zoom }, rise));
    },
  }));

  function openCluster({ id }) {
    // A drawing outlasts the grouping that it was made from.
    const cluster = markers.find((marker) => marker.id === id);
    if (!cluster?.count) return;
    const box = boxOfPoints(clusters.pinsIn(cluster));
    const target = viewToFit(box);
    const partingZoom = viewOfBox(box, { width: sizes.touch, height: sizes.touch }).zoom;
    const isStack = partingZoom > MAP_ZOOMS.max + 0.5 || view.zoom > MAP_ZOOMS.max - 0.5;
    if (isStack && handlers.onOpenStack)
      handlers.onOpenStack({ lat: cluster.lat, lon: cluster.lon });
    else moveClearOfInsets(target, Math.max(target.zoom, Math.round(view.zoom) + 1));
  }

  useEffect(() => {
    latest.current = { ...handlers, openCluster };
  });

  const pressMarker = useCallback((marker) => {
    const { openCluster: open, onSelect } = latest.current;
    guardTap(() => (marker.count ? open(marker) : onSelect?.(marker.id)));
  }, []);

  function settle({ byGesture, ...next }) {
    // A map also settles on its way, when it is resized or a move is cut short by the next.
    if (byGesture || (heading.current && isSameView(next, heading.current))) heading.current = null;
    setView(next);
    handlers.onViewChange?.({ ...next, box: boxOfView(next, size), byGesture });
  }

  // A screen under another one may be laid out with no size.
  function measure({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  if (!isMounted) return <View style={styles.map} />;
  return (
    <View style={styles.map} onLayout={measure}>
      <MapSurface
        ref={surface}
        label={t('map.label')}
        view={view}
        size={size}
        sources={sources}
        detail={detail}
        drawings={deferredDrawings}
        isNight={isNight}
        uriOfFile={files.uri}
        onReady={becomeReady}
        onSettle={settle}
        onPress={() => handlers.onSelect?.(null)}
        onLongPress={(position) => handlers.onLongPress?.(position)}
        onMarkerPress={pressMarker}
      />
      <Attribution showsMapbox={sources.isMapbox} bottom={insets.credit ?? bottom} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.field },
}));
