import { storage } from '../device/storage';
import { loadPersistedStores, persistedStore } from './persistedStore';

test('a store migrates from its own version, and leaves the others alone', async () => {
  const stored = JSON.stringify({ state: { text: 'Kept' }, version: 1 });
  await storage.setMany([
    ['store:changed', stored],
    ['store:same', stored],
  ]);
  const migrations = [({ text }) => ({ lines: [text] })];
  const changed = persistedStore('changed', { lines: [] }, { migrations });
  const same = persistedStore('same', { text: '' });
  await loadPersistedStores();
  await loadPersistedStores();
  expect([changed.getState(), same.getState()]).toEqual([{ lines: ['Kept'] }, { text: 'Kept' }]);
  expect(JSON.parse(await storage.get('store:changed')).version).toBe(2);
  expect(await storage.get('store:same')).toBe(stored);
});
