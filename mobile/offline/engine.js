import { MINUTE_MS } from '@free-parking-map/rules';
import { createStore } from 'zustand/vanilla';
import { assemble } from './assemble';
import { MANIFEST_KEY } from './copy/manifest';
import { QUEUE_PREFIX } from './queue/opStore';
import { SNAPSHOT_PREFIX } from './session';
import { EMPTY_VIEW } from './view';

// A 401 from these means a wrong code or password, not that the session has ended.
const SIGN_IN_PATHS = ['/auth/code', '/auth/verify', '/auth/password'];

function watchDevice(parts) {
  const { network, storage, tokenStore, timers, store, clock, session, queue, copy, view } = parts;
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
      parts.reachability.probe();
    }),
    network.watchForeground(() => {
      store.setState({ now: clock.now() });
      parts.sender.wake();
      parts.sync.syncNow();
    }),
    tokenStore.watch(() => session.load().then(parts.sync.syncNow)),
    storage.watch(async (keys) => {
      const touches = (prefix) => keys.some((key) => key.startsWith(prefix));
      if (touches(MANIFEST_KEY)) await copy.load().then(view.refresh);
      if (touches(SNAPSHOT_PREFIX)) await session.load();
      if (touches(QUEUE_PREFIX)) await queue.change();
    }),
  ];
  parts.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
}

/**
 * The local copy, sync and the queue of one device. `device` has `storage`, `files`, `tokenStore`,
 * `network`, `http`, `timers`, `newId` and `bundledDistricts`. Screens follow `store`.
 */
export function createEngine(device) {
  const store = createStore(() => ({
    ...EMPTY_VIEW,
    districts: device.bundledDistricts,
    now: device.timers.now(),
    online: null,
    onWifi: false,
    syncing: false,
    error: null,
    progress: {},
    forgottenAccountId: null,
  }));
  let lifetime = new AbortController();
  let parts = assemble(device, store, lifetime.signal);
  let started;

  async function load() {
    const { clock, districts, copy, queue, session } = parts;
    await Promise.all([
      clock.load(),
      districts.load(),
      copy.load(),
      queue.change(),
      session.load(),
    ]);
    parts.isReady = true;
    await parts.view.refresh();
    watchDevice(parts);
    parts.sender.wake();
    parts.sync.syncNow();
  }

  /** The token to send, unless the server has turned it down. */
  function liveToken() {
    const { token, expired } = parts.session.current();
    return expired ? null : token;
  }

  function call(method, path, options) {
    const token = SIGN_IN_PATHS.includes(path) ? null : liveToken();
    return parts.request({ method, path, token, ...options }).catch((error) => {
      if (error.code === 'network' && !options?.signal?.aborted) parts.reachability.probe();
      throw error;
    });
  }

  return {
    store,
    /** Resolves once the stored state is in view. It never waits for the network. */
    start: () =>
      (started ??= load().catch((error) => {
        started = undefined;
        throw error;
      })),

    /** Ends all activity and forgets what is in memory, as closing the app does. */
    async stop() {
      await started;
      lifetime.abort();
      await Promise.all([parts.sync.interrupt(), parts.sender.landed()]);
      store.setState(store.getInitialState(), true);
      lifetime = new AbortController();
      parts = assemble(device, store, lifetime.signal);
      started = undefined;
    },

    writes: Object.fromEntries(
      Object.keys(parts.writes).map((name) => [name, (...args) => parts.writes[name](...args)]),
    ),

    api: {
      get: (path, options) => call('GET', path, options),
      post: (path, body) => call('POST', path, { body }),
      delete: (path, body) => call('DELETE', path, { body }),
      url: (path) => device.http.getUri({ url: path }),
      authHeaders: () => (liveToken() ? { Authorization: `Bearer ${liveToken()}` } : {}),
    },

    now: () => parts.clock.now(),
    syncNow: () => parts.sync.syncNow(),
    peekSpot: (id) => parts.view.peekSpot(id),
    readSpots: (ids) => parts.view.readSpots(ids),
    readPhotoLists: (ids) => parts.view.readPhotoLists(ids),
    forgetPhotoLists: () => parts.copy.forgetPhotoLists(),
    readSpotAddresses: () => parts.view.readAddresses(),

    async clearSpotCopy() {
      await parts.sync.interrupt();
      await parts.copy.clear();
      await parts.view.refresh();
    },

    async signIn(token) {
      await parts.session.signIn(token);
      parts.sync.syncNow();
    },

    /** The change ends every token, this phone's too, so the new one takes its place. */
    async savePassword(body) {
      const oldToken = liveToken();
      const saving = call('PUT', '/me/password', { body, replacesToken: true }).then(({ token }) =>
        parts.session.renew(oldToken, token),
      );
      parts.tokenReplacement = Promise.allSettled([saving]);
      await saving;
      parts.sync.syncNow();
    },

    signOut: () => parts.session.signOut(),
    forgetAccount: () => parts.forgetAccount(),
  };
}
