import { createAsyncStorage } from '../testing/doubles/asyncStorage';
import { storageOver } from './storageOver';

const LONG = JSON.stringify({ text: 'Во дворе. '.repeat(200) });
const SHORT = JSON.stringify({ text: 'Во дворе. ' });

const WRITES = {
  set: (storage, text) => storage.set('draft', text),
  setMany: (storage, text) => storage.setMany([['draft', text]]),
};

describe.each(Object.entries(WRITES))('%s on iOS', (_, write) => {
  let asyncStorage;
  const launch = () => storageOver(asyncStorage);

  async function cutShort(storage, text) {
    asyncStorage.disk.beforeWrite = () => Promise.reject(new Error('Cut short'));
    await expect(write(storage, text)).rejects.toMatchObject({ code: 'storage_full' });
  }

  beforeEach(() => (asyncStorage = createAsyncStorage('ios')));

  test('keeps a long value if the short one that replaces it is not written', async () => {
    const storage = launch();
    await write(storage, LONG);
    await cutShort(storage, SHORT);
    expect(await launch().get('draft')).toBe(LONG);
  });

  test.each([
    ['get', 'draft'],
    ['getMany', ['draft']],
  ])('keeps a value that an earlier launch shortened, after %s', async (read, wanted) => {
    const earlier = launch();
    await write(earlier, LONG);
    await write(earlier, SHORT);

    const storage = launch();
    expect([await storage[read](wanted)].flat()).toEqual([SHORT]);
    await cutShort(storage, '{}');
    expect(await launch().get('draft')).toBe(SHORT);
  });
});

test('a removal that finds no room on iOS says that the disk is full', async () => {
  const asyncStorage = createAsyncStorage('ios');
  await asyncStorage.setItem('draft', SHORT);
  asyncStorage.disk.fitsManifest = () => false;
  const removing = storageOver(asyncStorage).remove(['draft']);
  await expect(removing).rejects.toMatchObject({ code: 'storage_full' });
});
