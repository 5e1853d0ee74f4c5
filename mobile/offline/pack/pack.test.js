import { MOSCOW_BOX, MOSCOW_CENTRE } from '@free-parking-map/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '../../device/files';
import { storage } from '../../device/storage';
import { fileSystem } from '../../testing/doubles/fileSystem';
import { createTileServer, tileBytes } from '../../testing/tileServer';
import { createPack } from '.';
import { tilesAroundPlaces } from './manifest';

let server;
let pack;
const state = () => pack.store.getState();
const download = (places = []) => pack.download({ places, onMobileData: false });
const stored = async () => (await files.list('tiles')).map(({ path }) => path).sort();
const hang = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve()));

async function startApp() {
  const api = { get: async (path) => server.get(path), url: (path) => `http://api.test${path}` };
  pack = createPack({ api, files, storage, now: () => 1000 });
  await pack.open();
}

/** Starts a download, and waits until its eleventh and later tiles hang. */
async function downloadPartly() {
  const from = server.downloads.length;
  await new Promise((resolve) => {
    server.answer = (url, count, { signal }) => {
      if (count === from + 16) resolve();
      return count > from + 10 ? hang(signal) : undefined;
    };
    download();
  });
  server.answer = () => undefined;
}

beforeEach(async () => {
  fileSystem.reset();
  AsyncStorage.disk.values.clear();
  AsyncStorage.disk.writesLeft = Infinity;
  server = createTileServer();
  fileSystem.serve = server.serve;
  await startApp();
});

test("a pack is stored in the native layer's layout, and survives the documents moving", async () => {
  await download();
  fileSystem.moveDocuments();
  await startApp();
  expect(state()).toMatchObject({
    unfinished: null,
    installed: { version: 'first', tileCount: 31 },
  });
  expect(await stored()).toContain('tiles/first/10/618/320');
  expect(await pack.readNames('first')).toEqual(server.names);
});

test('a pack names its format, and one of another format is downloaded again', async () => {
  await download();
  const record = JSON.parse(await storage.get('pack:record'));
  expect(record.format).toBe(1);

  await storage.set('pack:record', JSON.stringify({ ...record, format: 2 }));
  await startApp();
  expect(state().installed).toBeNull();

  await download();
  await startApp();
  expect(state().installed).toMatchObject({ version: 'first', tileCount: 31 });
});

const FAULTS = [
  ['a cut-off tile', 'bad_answer', () => ({ status: 200, bytes: tileBytes('x').subarray(0, 30) })],
  ['a broken connection', 'network', () => ({ status: 200, bytes: [1], cutOff: true })],
  ["a captive portal's page", 'bad_answer', () => ({ status: 200, bytes: Buffer.from('<html>') })],
  ['a server error', 'bad_answer', () => ({ status: 500 })],
  ['a busy server', 'network', () => ({ status: 429 })],
  ['a restarting server', 'network', () => ({ status: 502 })],
  ['a full disk', 'storage_full', () => void (fileSystem.isFull = true)],
];

describe.each(FAULTS)('%s', (_, error, fault) => {
  function breakAfterTen() {
    const from = server.downloads.length;
    server.answer = (url, count) => (count > from + 10 ? fault() : undefined);
  }

  test('never ends as ready, and the next download fetches only the rest', async () => {
    breakAfterTen();
    await download();
    expect(state()).toMatchObject({ installed: null, progress: null, error });
    const held = (await stored()).length;

    Object.assign(server, { answer: () => undefined, downloads: [] });
    fileSystem.isFull = false;
    await download();
    expect(server.downloads).toHaveLength(31 - held);
    expect(state()).toMatchObject({ error: null, installed: { bytes: expect.any(Number) } });
    expect([...fileSystem.files.values()]).toEqual(
      Array(31).fill(Uint8Array.from(tileBytes('first'))),
    );
  });

  test('in an update leaves the old pack usable after a restart', async () => {
    await download();
    const old = await stored();
    server.version = 'second';
    breakAfterTen();
    await download();
    expect(state().error).toBe(error);
    await startApp();
    expect(state().installed.version).toBe('first');
    expect(await stored()).toEqual(expect.arrayContaining(old));
    expect(await pack.readNames('first')).toEqual(server.names);
  });
});

test('a tile that fails once is tried again', async () => {
  server.answer = (url, count) => (count === 3 ? { status: 503 } : undefined);
  await download();
  expect(state().installed.tileCount).toBe(31);
});

test.each([1, 2])('storage that fills after %d writes never ends as ready', async (writes) => {
  AsyncStorage.disk.writesLeft = writes;
  await download();
  expect(state()).toMatchObject({ installed: null, error: 'storage_full' });
});

test('a download resumes after a restart', async () => {
  await downloadPartly();
  expect(state().progress).toMatchObject({ done: 10, total: 31 });
  pack.pause();
  await startApp();
  expect(state()).toMatchObject({ installed: null, unfinished: { version: 'first' } });
  server.downloads = [];
  await download();
  expect(server.downloads).toHaveLength(21);
});

test('cancelling an update removes its files and keeps the old pack', async () => {
  await download();
  const old = await stored();
  server.version = 'second';
  await downloadPartly();
  await pack.cancel();
  expect(state()).toMatchObject({ installed: { version: 'first' }, unfinished: null, error: null });
  expect(await stored()).toEqual(old);
});

test('an import during a download gives the new map alone', async () => {
  server.answer = (url, count) => void (count === 10 && (server.version = 'second'));
  await download();
  expect(state().installed.version).toBe('second');
  expect([...fileSystem.files.values()]).toEqual(
    Array(31).fill(Uint8Array.from(tileBytes('second'))),
  );
  expect(await pack.readNames('first')).toEqual([]);
});

test('clearing during a download leaves nothing behind', async () => {
  await downloadPartly();
  await pack.clear();
  expect([fileSystem.files.size, AsyncStorage.disk.values.size]).toEqual([0, 0]);
  expect(state()).toMatchObject({ installed: null, unfinished: null, progress: null });
});

test('a record without its files is no pack', async () => {
  await download();
  fileSystem.reset();
  await startApp();
  expect(state().installed).toBeNull();
});

test('a version that is no folder name is refused', async () => {
  server.version = '../outbox';
  await download();
  expect([state().error, server.downloads]).toEqual(['bad_answer', []]);
});

test("names past Android's value limit read back", async () => {
  server.names = Array.from({ length: 30_000 }, (_, at) => ({ ...server.names[0], at }));
  await download();
  expect(await pack.readNames('first')).toHaveLength(30_000);
});

test('a new favourite gets its closer zooms once, inside the Moscow box', async () => {
  const places = [MOSCOW_CENTRE, { lat: MOSCOW_BOX.north, lon: MOSCOW_BOX.west }];
  await download();
  await pack.keepCloseTilesAround(places);
  await startApp();
  const lookUps = jest.spyOn(files, 'exists');
  await pack.keepCloseTilesAround(places);
  expect(lookUps).not.toHaveBeenCalled();
  const tileCount = 31 + tilesAroundPlaces(places).length;
  expect([state().installed.tileCount, server.downloads.length]).toEqual([tileCount, tileCount]);
  expect((await stored()).some((path) => path.startsWith('tiles/first/17/'))).toBe(true);
});
