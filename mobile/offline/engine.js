import { createStore } from 'zustand/vanilla';
import { assemble } from './assemble';
import { EMPTY_VIEW } from './view';

/**
 * The local copy, sync and the queue of one device. `device` has `storage`, `files`, `tokenStore`,
 * `network`, `http`, `timers`, `newId` and `bundledDistricts`, and may have `onNews` (see news.js).
 * Screens follow `store`.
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
    undoableOpIds: [],
    strandedCount: 0,
    forgottenAccountId: null,
    lostOpCount: 0,
  }));
  let lifetime = new AbortController();
  let parts = assemble(device, store, lifetime.signal);
  let started;

  return {
    store,
    /** Resolves once the stored state is in view. It never waits for the network. */
    start: () =>
      (started ??= parts.load().catch((error) => {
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
      get: (path, options) => parts.calls.call('GET', path, options),
      post: (path, body) => parts.calls.call('POST', path, { body }),
      delete: (path, body) => parts.calls.call('DELETE', path, { body }),
      url: (path) => device.http.getUri({ url: path }),
      authHeaders() {
        const token = parts.session.liveToken();
        return token ? { Authorization: `Bearer ${token}` } : {};
      },
    },

    now: () => parts.clock.now(),
    syncNow: () => parts.sync.syncNow(),
    syncQuietly: () => parts.sync.syncNow({ isQuiet: true }),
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
      await parts.stranded.noteOwner();
      await parts.session.signIn(token);
      parts.sync.syncNow();
    },

    async savePassword(body) {
      await parts.calls.savePassword(body);
      parts.sync.syncNow();
    },

    signOut: () => parts.stranded.noteOwner().then(parts.session.signOut),
    adoptStrandedWork: () => parts.stranded.adopt(),
    discardStrandedWork: () => parts.stranded.discard(),
    forgetAccount: () => parts.forgetAccount(),
  };
}
