import { files } from '../device/files';
import { fileSystem } from '../testing/doubles/fileSystem';
import { createTileServer } from '../testing/tileServer';
import { createPhotoCache } from './photoCache';

let server;
let cache;
const api = { url: (path) => `http://api.test${path}`, authHeaders: () => ({}) };
const openCache = () => createPhotoCache({ api, files, limits: { bytes: 40, files: 100 } });
const urlOf = (name) => `/photos/${name}.jpg`;
const spotWith = (id, names) => ({
  id,
  photos: names.map((name) => ({ spotId: id, url: urlOf(name) })),
});
const held = async () =>
  (await files.list('photos'))
    .map(({ path }) => path.at(-5))
    .sort()
    .join('');

async function see(names, spotId = 'spot') {
  for (const name of names) await cache.fetchPhoto(urlOf(name), spotId);
}

beforeEach(() => {
  fileSystem.reset();
  server = createTileServer();
  fileSystem.serve = server.serve;
  cache = openCache();
});

test('a photo is fetched once, and is there after a restart', async () => {
  await Promise.all([see('a'), see('a')]);
  fileSystem.moveDocuments();
  const path = await openCache().fetchPhoto(urlOf('a'));
  expect(await files.uri(path)).toContain(fileSystem.documents);
  expect(server.downloads).toHaveLength(1);
});

test("the least recently seen photo goes first, but never a favourite's", async () => {
  await cache.want([spotWith('favourite', ['f'])]);
  await cache.fetchAhead();
  await see('abcad');
  expect(await held()).toBe('acdf');
  expect(cache.store.getState()).toEqual({ bytes: 40, wanted: 1, saved: 1 });
});

test('fetching ahead passes over a refused photo, and stays within the limit', async () => {
  server.answer = (url) => (url.endsWith('a.jpg') ? { status: 404 } : undefined);
  await cache.want([spotWith('favourite', [...'abcdefgh'])]);
  await cache.fetchAhead();
  expect(await held()).toBe('bcde');
});

test("a captive portal's page is not kept as a photo", async () => {
  server.answer = () => ({ status: 200, bytes: Buffer.from('<html>') });
  await expect(see('a')).rejects.toMatchObject({ code: 'bad_answer' });
  expect(await held()).toBe('');
});

test('hidden and deleted photos, and those of a deleted spot, are removed', async () => {
  await see('ab');
  await see('c', 'deleted');
  const readSpots = async () => [spotWith('spot', ['a'])];
  await cache.dropWithdrawn(readSpots, () => false);
  expect(await held()).toBe('abc');
  await cache.dropWithdrawn(readSpots, () => true);
  expect(await held()).toBe('a');
});

test('an avatar goes with its account, and everything with "Clear"', async () => {
  await see('a');
  await see('b', null);
  await cache.dropUnattached();
  expect(await held()).toBe('a');
  await cache.clear();
  expect(await held()).toBe('');
});
