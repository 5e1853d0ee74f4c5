function listen(target, events, listener) {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
}

// Where a browser has the Network Information API, NetInfo ignores these two events.
export const network = {
  watch(listener) {
    const report = () => listener({ onWifi: navigator.connection?.type === 'wifi' });
    report();
    const stops = [
      listen(window, ['online', 'offline'], report),
      navigator.connection && listen(navigator.connection, ['change'], report),
    ];
    return () => stops.forEach((stop) => stop?.());
  },
  /** Pictures have no time limit, and six that hang take all of a browser's connections to us. */
  freeConnections() {
    for (const image of document.images) {
      if (!image.complete && image.src.startsWith(location.origin)) image.src = '';
    }
  },
  isInForeground: () => document.visibilityState !== 'hidden',
  watchForeground: (listener) =>
    listen(document, ['visibilitychange'], () => !document.hidden && listener()),
  watchLeaving(listener) {
    const stops = [
      listen(
        document,
        ['visibilitychange'],
        () => document.hidden && listener({ isClosing: false }),
      ),
      listen(window, ['pagehide'], () => listener({ isClosing: true })),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
