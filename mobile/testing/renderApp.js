import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { resetStores } from 'zustand';
import { createFakeServer } from '../api/fakeServer';
import { FAKE_CODE } from '../api/fakeServer/accounts';
import { http } from '../api/http';
import { App } from '../App';
import { tokenStore } from '../device/token';
import { stopPack } from '../stores/map/pack';
import { navigationRef } from '../stores/navigation/navigationRef';
import { queryClient } from '../stores/queryClient';
import { engine } from '../stores/engine';
import { useSettings } from '../stores/settings';
import { fileSystem } from './doubles/fileSystem';
import { resetMaps } from './doubles/maps';
import { setConnection } from './doubles/netInfo';
import { keychain } from './doubles/secureStore';
import { seedingFor } from './seed';

// The first and last bytes of each format, which is all that the app checks.
const JPEG = [0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9];
const PNG = [...Buffer.from('89504e470d0a1a0a0000000049454e44ae426082', 'hex')];

/** New for each test. A test may replace any of its `routes`, such as 'GET /reverse'. */
export const fakeServer = { codeFor: () => FAKE_CODE };
export const { addDriver, addSpot, addPhoto } = seedingFor(() => fakeServer);

let isOnline;
let view;

function whileOnline(answer) {
  return async (...args) => {
    if (!isOnline) throw new Error('Network Error');
    return answer(...args);
  };
}

http.defaults.adapter = whileOnline((config) => fakeServer.adapter(config));

beforeEach(() => {
  // The whole app runs on real timers, so it rightly updates between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(fakeServer, createFakeServer({ newId: randomUUID }));
  isOnline = true;
  setConnection('wifi');
  AsyncStorage.disk.values.clear();
  keychain.entries.clear();
  resetMaps();
  fileSystem.reset();
  fileSystem.serve = whileOnline((url) => ({ status: 200, bytes: /\.png/.test(url) ? PNG : JPEG }));
});

/** Lets pending promises, and so every call to the doubles, finish. */
const settle = () => act(() => new Promise(jest.requireActual('node:timers').setImmediate));

async function closeApp() {
  view?.unmount();
  view = undefined;
  stopPack();
  AsyncStorage.disk.writesLeft = Infinity;
  await settle();
  // Resetting the stores writes to the disk and clears caches, which closing an app does not.
  const stored = new Map(AsyncStorage.disk.values);
  const storedFiles = new Map(fileSystem.files);
  await engine.stop();
  resetStores();
  queryClient.clear();
  await settle();
  AsyncStorage.disk.values = stored;
  fileSystem.files = storedFiles;
  keychain.unsaved.clear();
}

afterEach(closeApp);

async function openApp() {
  view = render(<App />);
  await settle();
  await screen.findAllByRole('button', {}, { timeout: 30_000 });
  await settle();
}

export async function setOnline(online, connection = online ? 'wifi' : 'none') {
  isOnline = online;
  act(() => setConnection(connection));
  await settle();
}

/**
 * The whole app on the fake server, after its first sync. `driver` is signed in, and `fresh`
 * stops at the disclaimer.
 */
export async function renderApp({ driver, fresh, online = true, language = 'en' } = {}) {
  useSettings.setState({ disclaimerAccepted: !fresh, language });
  if (driver) await tokenStore.write(driver.token);
  await setOnline(online);
  await openApp();
}

/** Closes the app and opens it again, with only what it had stored. */
export async function restartApp() {
  await closeApp();
  await openApp();
}

/** Android mounts the app anew with its memory intact, as when the size of text is changed. */
export async function remountApp() {
  view.unmount();
  await openApp();
}

export async function navigate(name, params) {
  act(() => navigationRef.navigate(name, params));
  await settle();
}

export const sync = () => act(() => engine.syncNow());

// Waiting is by condition, so only a failing test meets this limit, however slow the machine.
configure({ asyncUtilTimeout: 15_000 });
