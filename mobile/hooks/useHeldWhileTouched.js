import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

// Long enough to read a row that was scrolled to, and tap it.
const AFTER_TOUCH_MS = 3000;

/**
 * `held` is `value`, but stands still while a finger is on the list that has `touchProps`, and a
 * little longer, so that no row moves under it. `letGo()` catches up at once.
 */
export function useHeldWhileTouched(value) {
  const [frozen, setFrozen] = useState(null);
  const letGo = () => setFrozen(null);
  const letGoSoon = useDebouncedCallback(letGo, AFTER_TOUCH_MS);

  function hold() {
    letGoSoon.cancel();
    setFrozen((earlier) => earlier ?? { value });
  }

  const release = () => letGoSoon();
  const touchProps = {
    onTouchStart: hold,
    onTouchEnd: release,
    // Android cancels the touch once it becomes a scroll.
    onTouchCancel: release,
    onScroll: () => letGoSoon.isPending() && letGoSoon(),
  };
  return { held: frozen ? frozen.value : value, touchProps, letGo };
}
