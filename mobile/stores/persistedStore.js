import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../device/storage';
import { migrate, versionAfter } from '../offline/formats';
import { showError } from './messages/toast';

const deviceStorage = createJSONStorage(() => ({
  getItem: async (key) => (await storage.get(key)) ?? null,
  setItem: (key, text) => storage.set(key, text).catch(showError),
  removeItem: (key) => storage.remove([key]),
}));

const stores = [];

/**
 * A zustand store kept on the device. `migrations` are as in offline/formats.js, and the other
 * `options` are those of zustand's `persist`.
 */
export function persistedStore(name, initialState, { migrations = [], ...options } = {}) {
  const store = create(
    persist(() => initialState, {
      name: `store:${name}`,
      version: versionAfter(migrations),
      migrate: (state, version) => migrate(migrations, state, version),
      storage: deviceStorage,
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

export function loadPersistedStores() {
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}
