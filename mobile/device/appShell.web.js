/** Keeps the web build's own files for use with no network. Browsers allow it on HTTPS and localhost. */
export function keepAppShell() {
  // It fails while offline, and is tried again at the next start.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
