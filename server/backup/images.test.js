import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { jest } from '@jest/globals';
import { addPhoto, addSpot } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { saveRowsAndImages } from './backUp.js';
import { listImages } from './files.js';

let server, driver, directory, kept, doomed;
beforeEach(async () => {
  server = await startTestServer();
  directory = await mkdtemp(path.join(os.tmpdir(), 'free-parking-backup-'));
  driver = await server.signIn();
  const spot = await addSpot(driver);
  [kept, doomed] = [await addPhoto(driver, spot), await addPhoto(driver, spot)];
});
afterEach(() => Promise.all([server.close(), rm(directory, { recursive: true })]));

const dataDir = () => server.services.config.dataDir;
const save = () => saveRowsAndImages(server.db, dataDir(), directory);
const filesOf = async ({ storageKey }) =>
  (await listImages(dataDir())).filter((file) => file.includes(storageKey)).sort();

/** Runs `meddle` between the first snapshot of the rows and the copying of the files. */
function afterSnapshot(meddle) {
  const { transaction } = server.db;
  jest.spyOn(server.db, 'transaction').mockImplementationOnce(async (work) => {
    const snapshot = await transaction(work);
    await meddle();
    return snapshot;
  });
}

test.each([
  ['both its files are', []],
  ['its thumbnail is', [0]],
  ['its full image is', [1]],
])('a photo is deleted and %s gone when their turn comes', async (_, stillThere) => {
  const files = await filesOf(doomed);
  afterSnapshot(async () => {
    jest.spyOn(server.services.media.files, 'remove').mockResolvedValueOnce();
    await driver.api.delete(`/photos/${doomed.id}`).expect(204);
    for (const [index, file] of files.entries()) {
      if (!stillThere.includes(index)) await rm(path.join(dataDir(), file));
    }
  });

  expect(await save()).toMatchObject({ imageFiles: 2, missingImages: 0 });
  expect((await listImages(directory)).sort()).toEqual(await filesOf(kept));
  const photos = await readFile(path.join(directory, 'tables/photos.jsonl'), 'utf8');
  expect(photos).toContain(kept.storageKey);
  expect(photos).not.toContain(doomed.storageKey);
});

test('a photo that lacks one of its files is reported', async () => {
  await rm(path.join(dataDir(), (await filesOf(doomed))[0]));
  expect(await save()).toMatchObject({ imageFiles: 3, missingImages: 1 });
});
