import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { worldPoints } from '../../utils/map/mapView';
import { markerUnder } from './markerDrawings';
import { LEAST_HEIGHT, regionOfView, viewOfRegion, zoomLimits } from './nativeCamera';
import { NativeLabel } from './NativeLabel';
import { NativeMarker } from './NativeMarker';
import { NativeShapes } from './NativeShapes';
import { drawableOnline, NativeTiles } from './NativeTiles';
import { useVoiceOver } from './useVoiceOver';

const MOVE_MS = 350;
// Apple Maps takes its own time over a move, and may never report the end of a long one.
const MOVE_UNREPORTED_MS = 1200;
// Apple Maps reports a tap on a marker as a tap on the map too.
const SAME_TAP_MS = 500;
// It may also leave a new tile layer blank until the map moves, so it is moved too little to see.
const REPAINT_AFTER_MS = 300;
const REPAINT_POINTS = 0.2;

/** A MapSurface on react-native-maps. */
export function NativeSurface({
  ref,
  label,
  view,
  size,
  sources,
  detail,
  drawings,
  isNight,
  onMarkerPress,
  ...handlers
}) {
  const map = useRef(null);
  const wasTouched = useRef(false);
  const markerPressedAt = useRef(-Infinity);
  const [firstView] = useState(view);
  const moveTimer = useRef(null);
  const latest = useRef(null);
  const [isReady, setReady] = useState(false);
  // VoiceOver knows a marker only by its title, which a tap also shows in a bubble.
  const isTitled = useVoiceOver();
  const { pack } = sources;
  const online = drawableOnline(sources.online);

  function stopWaitingForMove() {
    clearTimeout(moveTimer.current);
    moveTimer.current = null;
  }

  function settle(next, details) {
    // Apple Maps never sets isGesture.
    const byGesture = Boolean(details?.isGesture) || wasTouched.current;
    wasTouched.current = false;
    stopWaitingForMove();
    if (!(next.longitudeDelta > 0)) return;
    handlers.onSettle({ ...viewOfRegion(next, size), byGesture });
  }

  function repaint() {
    // A map that is moving paints by itself.
    if (wasTouched.current || moveTimer.current) return;
    const lon = view.lon + (360 * REPAINT_POINTS) / worldPoints(view.zoom);
    map.current.animateToRegion(regionOfView({ ...view, lon }, size), 0);
  }

  function endUnreportedMove(next) {
    // Until it jumps, the map would leave the driver's next drag unreported too.
    map.current.animateToRegion(next, 0);
    settle(next);
  }

  function press(drawing) {
    const marker = drawing.marker ?? markerUnder(drawing, drawings, view.zoom);
    markerPressedAt.current = performance.now();
    if (marker) onMarkerPress(marker);
    else handlers.onPress();
  }

  useEffect(() => {
    latest.current = { endUnreportedMove, repaint, press };
  });
  useEffect(() => stopWaitingForMove, []);

  const tilesText = JSON.stringify([pack, online]);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isReady) return undefined;
    const timer = setTimeout(() => latest.current.repaint(), REPAINT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isReady, tilesText]);

  useImperativeHandle(ref, () => ({
    show(target) {
      const next = regionOfView(target, size);
      wasTouched.current = false;
      stopWaitingForMove();
      if (Platform.OS === 'ios') {
        moveTimer.current = setTimeout(
          () => latest.current.endUnreportedMove(next),
          MOVE_UNREPORTED_MS,
        );
      }
      map.current.animateToRegion(next, MOVE_MS);
    },
  }));

  const pressDrawing = useCallback((drawing) => latest.current.press(drawing), []);

  function noteTouch() {
    wasTouched.current = true;
    stopWaitingForMove();
  }

  function becomeReady() {
    setReady(true);
    handlers.onReady();
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={styles.map}
      initialRegion={regionOfView(firstView, size)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={isNight ? 'dark' : 'light'}
      {...zoomLimits(size)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={becomeReady}
      onPanDrag={noteTouch}
      onDoublePress={noteTouch}
      onRegionChangeComplete={settle}
      onPress={() =>
        performance.now() - markerPressedAt.current > SAME_TAP_MS && handlers.onPress()
      }
      onLongPress={({ nativeEvent: { coordinate } }) =>
        handlers.onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      <NativeTiles pack={pack} online={online} zoom={view.zoom} />
      <NativeShapes
        layers={detail.layers}
        layersKey={detail.key}
        tilesKey={`${pack?.dir}/${Boolean(online)}`}
        isNight={isNight}
      />
      {detail.labels.map(({ id, ...look }) => (
        <NativeLabel
          key={`${id}/${look.text}/${look.size}/${look.colour}/${isTitled}`}
          isTitled={isTitled}
          {...look}
        />
      ))}
      {drawings.map((drawing) => (
        <NativeMarker
          // Android reads a marker's zIndex only when it is made.
          key={`${drawing.id}/${drawing.look}/${drawing.zIndex}/${isTitled}`}
          isTitled={isTitled}
          drawing={drawing}
          onPress={pressDrawing}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, minHeight: LEAST_HEIGHT },
});
