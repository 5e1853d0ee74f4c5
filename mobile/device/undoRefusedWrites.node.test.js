import { createAsyncStorage } from '../testing/doubles/asyncStorage';
import { undoRefusedWrites } from './undoRefusedWrites';

let storage;

beforeEach(async () => {
  storage = undoRefusedWrites(createAsyncStorage('ios'));
  await storage.setItem('kept', 'old');
  storage.disk.writesLeft = 0;
});

test.each([
  ['kept', 'old'],
  ['new', null],
])('a refused write of "%s" leaves %s', async (key, value) => {
  await expect(storage.setItem(key, 'refused')).rejects.toThrow();
  expect(await storage.getItem(key)).toBe(value);
});

test('a removal that follows a refused write at once is not undone', async () => {
  await Promise.allSettled([storage.setItem('kept', 'refused'), storage.multiRemove(['kept'])]);
  expect(await storage.getItem('kept')).toBeNull();
});

test('a write that follows a refused one at once is not undone', async () => {
  storage.disk.writesLeft = Infinity;
  storage.disk.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('No room'));
  await Promise.allSettled([storage.setItem('kept', 'refused'), storage.setItem('kept', 'saved')]);
  expect(await storage.getItem('kept')).toBe('saved');
});
