import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../device/storage';
import { showError } from './messages/toast';

const FORMAT_VERSION = 1;

const deviceStorage = createJSONStorage(() => ({
  getItem: async (key) => (await storage.get(key)) ?? null,
  setItem: (key, text) => storage.set(key, text).catch(showError),
  removeItem: (key) => storage.remove([key]),
}));

const stores = [];

/** A zustand store kept on the device. `options` are those of zustand's `persist`. */
export function persistedStore(name, initialState, options) {
  const store = create(
    persist(() => initialState, {
      name: `store:${name}`,
      version: FORMAT_VERSION,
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
