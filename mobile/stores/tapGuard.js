import { create } from 'zustand';

// Longer than the systems' own double tap, and as wide as a thumb wanders between two taps.
export const GUARD_MS = 500;
export const GUARD_RADIUS = 32;

/** `point` is where the last tap has just done something. */
export const useTapGuard = create(() => ({ point: null }));

let touch = null;
let timer;

export function noteTouch({ nativeEvent }) {
  const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
  touch = { x: pageX, y: pageY };
}

const isNear = (one, other) =>
  Math.abs(one.x - other.x) <= GUARD_RADIUS && Math.abs(one.y - other.y) <= GUARD_RADIUS;

/**
 * Runs what a tap asks for, then guards its point for a moment, so that the second half of a double
 * tap reaches neither this control nor one that takes its place. A key press has no point,
 * and a `repeatable` control guards none.
 */
export function guardTap(action, { repeatable = false } = {}) {
  const [point, guarded] = [touch, useTapGuard.getState().point];
  touch = null;
  // On a busy phone the second tap can land before the shield is drawn.
  if (point && guarded && isNear(point, guarded)) return undefined;
  if (point && !repeatable) {
    useTapGuard.setState({ point });
    clearTimeout(timer);
    timer = setTimeout(() => useTapGuard.setState({ point: null }), GUARD_MS);
  }
  return action();
}
