function listen(target, events, listener) {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
}

// Where a browser has the Network Information API, NetInfo ignores these two events.
export const network = {
  watch(listener) {
    const report = () => listener({ onWifi: navigator.connection?.type === 'wifi' });
    report();
    return listen(window, ['online', 'offline'], report);
  },
  watchForeground: (listener) =>
    listen(document, ['visibilitychange'], () => !document.hidden && listener()),
};
