import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { storageOver } from '../../device/storageOver';
import { undoRefusedWrites } from '../../device/undoRefusedWrites';
import { createAsyncStorage } from '../../testing/doubles/asyncStorage';
import { createEngine } from '../engine';
import { createTimers } from './timers';

const never = () => new Promise(() => {});
const nextTurn = () => new Promise(setImmediate);

/** What the network may do to a call. Each takes `(config, forward)`, as `device.link` does. */
export const LINKS = {
  working: (config, forward) => forward(config),
  down: () => Promise.reject(new Error('Network Error')),
  losesAnswer: (config, forward) => forward(config).then(LINKS.down),
  silent: ({ signal }) =>
    new Promise((resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    ),
  captivePortal: async () => ({ status: 200, data: '<html>Accept the terms</html>' }),
  serverError: async () => ({ status: 500, data: { error: { code: 'internal', message: '' } } }),
};

/** A link that does `fault` to the calls that match, such as /^POST \/photos/. */
export const onCalls = (pattern, fault) => (config, forward) =>
  pattern.test(`${config.method.toUpperCase()} ${config.url}`)
    ? fault(config, forward)
    : forward(config);

/** A phone that runs the real engine against `backend`, and can be killed at any moment. */
export function createDevice(
  backend,
  { platform = 'ios', link = LINKS.working, token = null } = {},
) {
  const asyncStorage = createAsyncStorage(platform);
  const photos = new Map();
  const atServer = new Set();
  let life;

  function forward(config) {
    const call = backend.adapter({ ...config, signal: undefined });
    const landed = call.catch(() => {}).then(() => atServer.delete(landed));
    atServer.add(landed);
    return call;
  }

  async function settle() {
    do {
      await Promise.all(atServer);
      await nextTurn();
    } while (atServer.size > 0);
  }

  /** A killed app's calls do nothing and never return. */
  function mortal(methods) {
    const own = life;
    const guarded = Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => (own.isOver ? never() : method(...args)),
    ]);
    return Object.fromEntries(guarded);
  }

  /** Even a call that names another adapter, as a closing tab's does, goes over the link. */
  function createHttp() {
    const http = axios.create(backend.settings);
    const overLink = mortal({ adapter: (config) => device.link(config, forward) });
    const options = { synchronous: true };
    http.interceptors.request.use((config) => ({ ...config, ...overLink }), null, options);
    return http;
  }

  const device = {
    link,
    isInForeground: true,
    disk: asyncStorage.disk,
    photos,
    timers: createTimers(settle),
    settle,
    advance: (ms) => device.timers.advance(ms),
    state: () => device.engine.store.getState(),
    spot: async (id) => (await device.engine.readSpots([id])).get(id),
    isDead: () => life.isOver,

    /** Gives `work`'s result, or nothing if the app is killed first. */
    unlessKilled: (work) => Promise.race([work, life.ended]),

    /** Another engine on the same storage and locks, as a second browser tab is. */
    async openTab() {
      const engine = createEngine(life.parts);
      await device.unlessKilled(engine.start());
      return engine;
    },

    async launch() {
      if (life) device.kill();
      await settle();
      device.disk.beforeWrite = null;
      life = {};
      life.ended = new Promise((resolve) => (life.end = resolve));
      const { disk, ...methods } = asyncStorage;
      const native = mortal(methods);
      life.parts = {
        storage: storageOver(platform === 'ios' ? undoRefusedWrites(native) : native),
        files: mortal({
          exists: async (path) => photos.has(path),
          remove: async (path) => photos.delete(path),
          uploadPart: async (path) =>
            new File([photos.get(path)], 'photo.jpg', { type: 'image/jpeg' }),
        }),
        tokenStore: {
          ...mortal({
            read: async () => token,
            write: async (next) => (token = next),
            clear: async () => (token = null),
          }),
          watch: () => () => {},
        },
        network: {
          watch: () => () => {},
          freeConnections() {},
          isInForeground: () => device.isInForeground,
          watchForeground(listener) {
            device.comeBack = listener;
            return () => {};
          },
          watchLeaving(listener) {
            device.leave = listener;
            return () => {};
          },
        },
        http: createHttp(),
        timers: device.timers,
        newId: randomUUID,
        bundledDistricts: { districts: [], approximate: true, version: backend.districtsVersion },
      };
      device.engine = await device.openTab();
      device.writes = device.engine.writes;
      await settle();
      return device;
    },

    kill() {
      life.isOver = true;
      life.end();
      device.timers.clearAll();
    },

    /** Lets `count` more writes reach the disk, and kills the app before the next. */
    killAfterWrites(count) {
      let left = count;
      device.disk.beforeWrite = () => {
        if (left-- === 0) device.kill();
        return life.isOver ? never() : undefined;
      };
    },

    async signIn(driver) {
      await device.unlessKilled(device.engine.signIn(driver.token));
      await settle();
      return device;
    },

    async sync() {
      device.engine.syncNow();
      await settle();
    },

    takePhoto() {
      const photo = { id: randomUUID(), path: `outbox/${randomUUID()}.jpg`, width: 8, height: 8 };
      photos.set(photo.path, backend.jpeg);
      return photo;
    },
  };
  return device;
}
