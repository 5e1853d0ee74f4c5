const HOLD_MS = 600;
const STILL_PIXELS = 10;

/**
 * Calls `onHold(event)` when a finger or the mouse rests on `element`, which only some browsers
 * report themselves. Gives the function that stops watching.
 */
export function watchLongPress(element, onHold) {
  const watch = new AbortController();
  const listen = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, signal: watch.signal });
  let start;
  let timer;
  let wasHeld = false;
  const cancel = () => clearTimeout(timer);

  listen('pointerdown', (event) => {
    cancel();
    wasHeld = false;
    start = event;
    if (!event.isPrimary || event.button !== 0 || !element.contains(event.target)) return;
    timer = setTimeout(() => {
      wasHeld = true;
      onHold(event);
    }, HOLD_MS);
  });
  listen('pointermove', ({ clientX, clientY }) => {
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > STILL_PIXELS)
      cancel();
  });
  listen('pointerup', cancel);
  listen('pointercancel', cancel);
  // Lifting the finger is no tap, on the map or on the card that has opened under it.
  listen('click', (event) => {
    if (wasHeld && event.detail > 0) event.stopPropagation();
    wasHeld = false;
  });

  return () => {
    cancel();
    watch.abort();
  };
}
