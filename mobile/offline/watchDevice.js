import { MINUTE_MS } from '@free-parking-map/rules';
import { MANIFEST_KEY, TIMES_KEY } from './copy/manifest';
import { QUEUE_PREFIX } from './queue/opStore';
import { SNAPSHOT_PREFIX } from './session';

/** Follows the time, the connection, the app's state and other tabs, until `signal` ends. */
export function watchDevice({ network, storage, tokenStore, timers }, parts) {
  const { store, clock, session, queue, copy, view, reachability, sender, sync, signal } = parts;
  let ticker;
  function tick() {
    store.setState({ now: clock.now() });
    ticker = timers.setTimeout(tick, MINUTE_MS);
  }
  tick();

  const stops = [
    () => timers.clearTimeout(ticker),
    network.watch(({ onWifi }) => {
      store.setState({ onWifi });
      if (network.isInForeground()) reachability.probe();
    }),
    network.watchForeground(() => {
      store.setState({ now: clock.now() });
      sender.wake();
      sync.syncNow();
    }),
    network.watchLeaving(({ isClosing }) =>
      isClosing ? sender.sendChecksAtOnce() : sender.endHolds(),
    ),
    tokenStore.watch(() => session.load().then(() => sync.syncNow())),
    storage.watch(async (keys) => {
      const touches = (prefix) => keys.some((key) => key.startsWith(prefix));
      if (touches(MANIFEST_KEY) || touches(TIMES_KEY)) await copy.load().then(view.refresh);
      if (touches(SNAPSHOT_PREFIX)) await session.load();
      if (touches(QUEUE_PREFIX)) await queue.change();
    }),
  ];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
}
