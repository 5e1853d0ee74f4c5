import { storage } from '../device/storage';
import {
  eraseStoresOf,
  loadPersistedStores,
  openStoresOf,
  persistedStore,
  signInStore,
  switchStoresTo,
} from './persistedStore';

test('a store migrates from its own version, and leaves the others alone', async () => {
  const stored = JSON.stringify({ state: { text: 'Kept' }, version: 1 });
  await storage.setMany([
    ['store:changed', stored],
    ['store:same', stored],
  ]);
  const migrations = [({ text }) => ({ lines: [text] })];
  const changed = persistedStore('changed', { lines: [] }, { keep: 'device', migrations });
  const same = persistedStore('same', { text: '' }, { keep: 'device' });
  await loadPersistedStores();
  await loadPersistedStores();
  expect([changed.getState(), same.getState()]).toEqual([{ lines: ['Kept'] }, { text: 'Kept' }]);
  expect(JSON.parse(await storage.get('store:changed')).version).toBe(2);
  expect(await storage.get('store:same')).toBe(stored);
});

test('a change that is not kept writes nothing, unless the last write failed', async () => {
  const partialize = ({ text }) => ({ text });
  const store = persistedStore('partly', { text: '', taps: 0 }, { keep: 'device', partialize });
  await loadPersistedStores();
  const set = jest.spyOn(storage, 'set').mockRejectedValueOnce({ code: 'storage_full' });
  await store.setState({ text: 'Kept' });
  await store.setState({ taps: 1 });
  await store.setState({ taps: 2 });
  expect(set).toHaveBeenCalledTimes(2);
  expect(JSON.parse(await storage.get('store:partly')).state).toEqual({ text: 'Kept' });
  set.mockRestore();
});

describe('state that is tied to an account', () => {
  const onErase = jest.fn();
  const plain = persistedStore('plain', { text: '' });
  const lasting = persistedStore('lasting', { text: '' }, { keep: 'account', onErase });
  const unstored = signInStore({ text: '' });
  const stores = [plain, lasting, unstored];
  const type = (text) => stores.forEach((store) => store.setState({ text }));
  const shown = () => stores.map((store) => store.getState().text);
  const settle = () => new Promise(setImmediate);
  const keys = () => settle().then(storage.keys);
  const launchAs = (accountId) =>
    settle()
      .then(loadPersistedStores)
      .then(() => openStoresOf(accountId));

  beforeEach(async () => storage.remove(await keys()));

  test.each([null, 'boris'])(
    'is out of sight for %s, and only what lasts comes back',
    async (next) => {
      await launchAs('anna');
      type('Anna’s');
      switchStoresTo(next);
      expect(shown()).toEqual(['', '', '']);
      expect(await keys()).toEqual(['store:lasting/anna']);
      switchStoresTo('anna');
      expect(shown()).toEqual(['', 'Anna’s', '']);
    },
  );

  test('follows a guest who signs in, and is not left for the next guest', async () => {
    await launchAs(null);
    type('Begun');
    switchStoresTo('anna');
    expect(shown()).toEqual(['Begun', 'Begun', 'Begun']);
    switchStoresTo(null);
    expect(shown()).toEqual(['', '', '']);
  });

  test('goes at the next launch if the app was killed while signing out', async () => {
    await launchAs('anna');
    type('Anna’s');
    await launchAs(null);
    expect(await keys()).toEqual(['store:lasting/anna']);
  });

  test('is erased with the account, files and all', async () => {
    await launchAs('anna');
    type('Anna’s');
    switchStoresTo(null);
    eraseStoresOf('anna');
    expect(await keys()).toEqual([]);
    expect(onErase.mock.calls).toEqual([[{ text: 'Anna’s' }]]);
  });

  test('from release 1.0.0 becomes the signed-in driver’s', async () => {
    await storage.set('store:lasting', JSON.stringify({ state: { text: 'Old' }, version: 1 }));
    await launchAs('anna');
    expect(lasting.getState().text).toBe('Old');
    expect(await keys()).toEqual(['store:lasting/anna']);
  });
});
