import { fileSystem } from '../testing/doubles/fileSystem';
import { files } from './files';

const URL = 'https://api.example.org/tile.png';

beforeEach(() => fileSystem.reset());

test('a kept file survives a cache purge and a move of the documents directory', async () => {
  await files.keep(fileSystem.addToCache('picked.jpg', [1, 2, 3]), 'outbox/one.jpg');
  fileSystem.purgeCache();
  fileSystem.moveDocuments();
  expect(await files.list('outbox')).toEqual([{ path: 'outbox/one.jpg', bytes: 3 }]);
  expect((await files.uploadPart('outbox/one.jpg')).uri).toBe(
    `${fileSystem.documents}outbox/one.jpg`,
  );
  expect(files.plainPath('outbox')).toMatch(/^\/container \d+\/Documents\/outbox$/);
});

test.each([
  ['an error status', { status: 404 }, { status: 404 }],
  ['a cut connection', { status: 200, bytes: [9], cutOff: true }, { code: 'network' }],
])('a download that meets %s leaves nothing behind', async (name, answer, error) => {
  fileSystem.serve = async () => answer;
  await expect(files.fetch(URL, {})).rejects.toMatchObject(error);
  expect(fileSystem.files.size).toBe(0);
});

test('a full disk is named, and leaves the old file', async () => {
  fileSystem.serve = async () => ({ status: 200, bytes: [9] });
  await files.write('tiles/1', await files.fetch(URL, {}));
  fileSystem.isFull = true;
  await expect(files.fetch(URL, {})).rejects.toMatchObject({ code: 'storage_full' });
  await expect(files.write('tiles/1', [1])).rejects.toMatchObject({ code: 'storage_full' });
  expect([await files.read('tiles/1'), await files.read('tiles/2')]).toEqual([
    Uint8Array.of(9),
    null,
  ]);
  expect(fileSystem.files.size).toBe(1);
});

test('a file that only partly fits is not kept', async () => {
  fileSystem.room = 2;
  await expect(files.write('tiles/1', Uint8Array.of(1, 2, 3))).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(fileSystem.files.size).toBe(0);
});

test('remove takes a file, a directory, or nothing', async () => {
  for (const path of ['a/one', 'a/b/two', 'ab/three']) {
    await files.keep(fileSystem.addToCache('picked', [1]), path);
  }
  for (const path of ['a/one', 'a/b', 'missing']) await files.remove(path);
  expect(await files.list('a')).toEqual([]);
  expect(await files.exists('ab/three')).toBe(true);
});
