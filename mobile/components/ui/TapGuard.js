import { StyleSheet, View } from 'react-native';
import { GUARD_RADIUS, noteTouch, useTapGuard } from '../../stores/tapGuard';

// A tap on the shield must not take the focus from a field that the first tap opened.
const keepFocus = (event) => event.preventDefault();

/** Covers the point of the last tap, for what is no Touchable: fields, links, pins, the map. */
function Shield() {
  const point = useTapGuard((state) => state.point);
  if (!point) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        testID="tap-shield"
        collapsable={false}
        onMouseDown={keepFocus}
        style={[styles.shield, { left: point.x - GUARD_RADIUS, top: point.y - GUARD_RADIUS }]}
      />
    </View>
  );
}

/** Goes round all that fills a window: the app, and the content of a Modal. */
export function TapGuard({ children }) {
  return (
    <View testID="tap-guard" style={styles.fill} onTouchStart={noteTouch} onPointerDown={noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
