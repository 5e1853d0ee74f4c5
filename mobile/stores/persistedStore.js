// The one owner of state that is tied to an account. A store made here shows only what belongs to
// whoever is signed in, and is erased when its `keep` says so.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../device/storage';
import { migrate, versionAfter } from '../offline/formats';
import { isSameJson, parseOrNull } from '../offline/records';
import { STORE_PREFIX, storedTexts } from './storedTexts';

const GUEST = 'guest';

const deviceStores = [];
const tiedStores = [];
const memoryStores = [];
// The id of the account whose state the stores show, GUEST, or undefined until the session is known.
let owner;
let opening;
let markOpen;

const keyOf = (name, whose) => STORE_PREFIX + (whose ? `${name}/${whose}` : name);

/**
 * A zustand store kept on the device.
 *
 *   keep        'signIn': erased when the driver signs out or another signs in.
 *               'account': out of sight until that driver is back, and erased with the account.
 *               'device': the same for everyone, so it must say nothing of any account.
 *   partialize  the part of the state that is stored; `migrations` are as in offline/formats.js
 *   fromGuest   `(state, guestState)`: what follows a guest who signs in. By default, all they set.
 *   onErase     `(state)`: removes the files that it points to
 *   followsOtherTabs  it takes up what another browser tab stores
 *   splitShared `(state)`: `{ [accountId]: state }`, if release 1.0.0 kept several accounts in it
 */
export function persistedStore(name, initialState, options = {}) {
  const { keep = 'signIn', migrations = [], partialize = (state) => state } = options;
  const store = create(
    persist(() => initialState, {
      name: keyOf(name, keep === 'device' ? undefined : GUEST),
      version: versionAfter(migrations),
      migrate: (state, version) => migrate(migrations, state, version),
      merge: (stored) => ({ ...initialState, ...stored }),
      partialize,
      storage: createJSONStorage(() => storedTexts),
      skipHydration: true,
    }),
  );
  if (keep === 'device') deviceStores.push(store);
  else tiedStores.push({ ...options, name, keep, migrations, store });
  return store;
}

/** A zustand store in memory, which starts anew when the driver signs out or another signs in. */
export function signInStore(initialState) {
  memoryStores.push(create(() => initialState));
  return memoryStores.at(-1);
}

/** Counts the drivers who have left. As a `key`, it makes a component forget what they typed. */
export const useDriversLeft = create(() => ({ count: 0 }));

function show({ name, store }) {
  store.persist.setOptions({ name: keyOf(name, owner) });
  store.persist.rehydrate();
}

function erase({ name, migrations, store, onErase }, whose) {
  const text = storedTexts.getItem(keyOf(name, whose));
  if (!text) return;
  const { state, version } = parseOrNull(text) ?? {};
  onErase?.({ ...store.getInitialState(), ...migrate(migrations, state, version) });
  storedTexts.removeItem(keyOf(name, whose));
}

/** Release 1.0.0 kept one value for each store, which was the signed-in driver's. */
async function adoptShared({ name, splitShared = (state) => ({ [owner]: state }) }) {
  const shared = parseOrNull(storedTexts.getItem(keyOf(name)));
  if (!shared?.state) return;
  const writes = Object.entries(splitShared(shared.state))
    .filter(([whose]) => !storedTexts.getItem(keyOf(name, whose)))
    .map(([whose, state]) =>
      storedTexts.setItem(keyOf(name, whose), JSON.stringify({ ...shared, state })),
    );
  if ((await Promise.all(writes)).every(Boolean)) await storedTexts.removeItem(keyOf(name));
}

/** It goes by what is on the disk, so it also finishes a sign-out that a kill cut short. */
function eraseEndedSignIns() {
  for (const tied of tiedStores.filter(({ keep }) => keep === 'signIn')) {
    const prefix = `${keyOf(tied.name)}/`;
    const keys = storedTexts.keys().filter((key) => key.startsWith(prefix));
    const others = keys.map((key) => key.slice(prefix.length)).filter((whose) => whose !== owner);
    others.forEach((whose) => erase(tied, whose));
  }
}

function bringGuestAlong(tied) {
  const { name, store, fromGuest } = tied;
  const [guest, initial] = [store.getState(), store.getInitialState()];
  const changed = Object.entries(guest).filter(([key, value]) => !isSameJson(value, initial[key]));
  show(tied);
  if (changed.length > 0) {
    store.setState(fromGuest?.(store.getState(), guest) ?? Object.fromEntries(changed));
  }
  storedTexts.removeItem(keyOf(name, GUEST));
}

/** The first step of a launch. The stores that are tied to an account wait for `openStoresOf`. */
export async function loadPersistedStores() {
  owner = undefined;
  opening = new Promise((resolve) => (markOpen = resolve));
  await storedTexts.load();
  await Promise.all(deviceStores.map((store) => store.persist.rehydrate()));
}

export async function openStoresOf(accountId) {
  owner = accountId ?? GUEST;
  await Promise.all(tiedStores.map(adoptShared));
  eraseEndedSignIns();
  tiedStores.forEach(show);
  markOpen();
}

/** Gives whose state the stores show. The launch sync may ask before they have opened. */
export async function whenStoresOpen() {
  await opening;
  return owner;
}

storage.watch(async (keys) => {
  const changed = tiedStores.filter(
    ({ name, followsOtherTabs }) => followsOtherTabs && keys.includes(keyOf(name, owner)),
  );
  for (const tied of changed) {
    await storedTexts.reload(keyOf(tied.name, owner));
    show(tied);
  }
});

export function switchStoresTo(accountId) {
  const before = owner;
  if (!before || before === (accountId ?? GUEST)) return;
  owner = accountId ?? GUEST;
  if (before === GUEST) return tiedStores.forEach(bringGuestAlong);
  tiedStores.forEach(show);
  eraseEndedSignIns();
  memoryStores.forEach((store) => store.setState(store.getInitialState(), true));
  useDriversLeft.setState(({ count }) => ({ count: count + 1 }));
}

export function eraseStoresOf(accountId) {
  tiedStores.forEach((tied) => erase(tied, accountId));
}
