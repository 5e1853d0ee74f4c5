import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomBytes } from 'node:crypto';
import { files } from '../../device/files';
import { storage } from '../../device/storage';
import { fileSystem } from '../../testing/doubles/fileSystem';
import { createTileServer, tileBytes } from '../../testing/tileServer';
import { STALL_MS } from '../checkedDownload';
import { createPack } from '.';
import { bytesLeft } from './folders';
import { SMALL_RANGE_BYTES } from './rangeSize';

let server;
let pack;
const state = () => pack.store.getState();
const download = () => pack.download({ onMobileData: false });
const stored = async () => (await files.list('tiles')).map(({ path }) => path).sort();
const asked = () => server.downloads.map((url) => new URL(url).pathname.replace('/tiles/', ''));
const expectStored = async (name) =>
  expect(server.files[name].equals(await pack.readFile(name))).toBe(true);
const hang = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve()));

async function startApp() {
  const api = { get: async () => server.manifest(), url: (path) => `http://api.test${path}` };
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
  Object.assign(AsyncStorage.disk, { writesLeft: Infinity, fitsManifest: () => true });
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
});

test('a pack names its format, and one from a later app is downloaded again', async () => {
  await download();
  const record = JSON.parse(await storage.get('pack:record'));
  expect(record.format).toBe(2);

  await storage.set('pack:record', JSON.stringify({ ...record, format: 3 }));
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
  ['a server error', 'server_failed', () => ({ status: 500 })],
  ['a busy server', 'server_busy', () => ({ status: 429 })],
  ['a restarting server', 'server_busy', () => ({ status: 502 })],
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
  });
});

test.each([
  ['bad_answer', { code: 'network', foreignStatus: 200 }],
  ['server_busy', { code: 'network', foreignStatus: 503 }],
  ['server_failed', { code: 'internal', status: 500 }],
  ['stalled', { code: 'network', isStall: true }],
])('a download whose first call fails as %s can be resumed', async (error, failure) => {
  const failing = jest.spyOn(server, 'manifest').mockRejectedValue(failure);
  await download();
  expect(state().error).toBe(error);
  failing.mockRestore();
  await pack.resume();
  expect(state()).toMatchObject({ error: null, installed: { tileCount: 31 } });
});

test('a tile that fails once is tried again', async () => {
  server.answer = (url, count) => (count === 3 ? { status: 503 } : undefined);
  await download();
  expect(state().installed.tileCount).toBe(31);
});

test.each([0, 1, 2, 3])(
  'storage that fills after %d writes never ends as ready',
  async (writes) => {
    AsyncStorage.disk.writesLeft = writes;
    await download();
    expect(state()).toMatchObject({ installed: null, error: 'storage_full' });
  },
);

test('a download resumes after a restart', async () => {
  await downloadPartly();
  pack.pause();
  await startApp();
  await pack.checkFiles();
  expect(bytesLeft(state())).toBeCloseTo((2_500_000 * 21) / 31, -1);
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
});

test('clearing during a download leaves nothing behind', async () => {
  await downloadPartly();
  await pack.clear();
  expect([fileSystem.files.size, AsyncStorage.disk.values.size]).toEqual([0, 0]);
  expect(state()).toMatchObject({ installed: null, unfinished: null, progress: null });
});

test('clearing works on a disk with no room left at all', async () => {
  await download();
  AsyncStorage.disk.fitsManifest = () => fileSystem.files.size === 0;
  await pack.clear();
  expect([fileSystem.files.size, AsyncStorage.disk.values.size]).toEqual([0, 0]);
});

test('a record without its files is no pack', async () => {
  await download();
  fileSystem.reset();
  await startApp();
  await pack.checkFiles();
  expect(state().installed).toBeNull();
});

test('a version that is no folder name is refused', async () => {
  server.version = '../outbox';
  await download();
  expect([state().error, server.downloads]).toEqual(['bad_answer', []]);
});

test('a pack that has lost files is noticed, and mended with those alone', async () => {
  server.files = { houses: randomBytes(100) };
  await download();
  await files.remove('tiles/first/10');
  await files.remove((await stored()).find((path) => path.includes('houses')));
  await startApp();
  await pack.checkFiles();
  expect(state().installed.isDamaged).toBe(true);

  server.downloads = [];
  await pack.resume();
  expect(asked()).toEqual(['files/houses', '10/618/320.png']);
  expect(state().installed.isDamaged).toBeUndefined();
  await expectStored('houses');
});

test('a tile that a power cut left empty is removed, since the map would take it for an image', async () => {
  await download();
  const tile = 'tiles/first/10/618/320';
  await files.write(tile, new Uint8Array());
  await startApp();
  await pack.checkFiles();
  expect(state().installed.isDamaged).toBe(true);
  expect(await stored()).not.toContain(tile);
});

test('only the first launch after a download looks for empty tiles ahead', async () => {
  const tile = 'tiles/first/10/618/320';
  async function isRemovedAtLaunch() {
    await files.write(tile, new Uint8Array());
    await startApp();
    await pack.checkNewFiles();
    return !(await files.exists(tile));
  }
  await downloadPartly();
  await pack.open();
  expect(await isRemovedAtLaunch()).toBe(true);
  expect(await isRemovedAtLaunch()).toBe(false);
  await pack.resume();
  expect(await isRemovedAtLaunch()).toBe(true);
});

describe('detail and houses', () => {
  beforeEach(
    () => (server.files = { houses: randomBytes(600_000), 'detail-1-1': randomBytes(90) }),
  );

  test('come before the tiles, and serve while those are still missing', async () => {
    server.answer = (url) => (url.includes('.png') ? { status: 500 } : undefined);
    await download();
    await startApp();
    expect(asked().slice(0, 3).sort()).toEqual([
      'files/detail-1-1',
      'files/houses',
      'files/houses',
    ]);
    expect(state().installed).toBeNull();
    await expectStored('houses');
  });

  test('are all that the update of a format-1 pack fetches', async () => {
    const named = server.files;
    server.files = {};
    await download();
    await files.write('tiles/first/17/1/1', tileBytes('deep'));
    const { files: none, ...installed } = {
      ...state().installed,
      tileCount: 32,
      places: ['55,37'],
    };
    await storage.set('pack:record', JSON.stringify({ installed, unfinished: null }));
    await storage.set('pack:names:first:0', '[{"name":"Кленовая улица"}]');
    await startApp();
    await pack.checkFiles();
    expect(state()).toMatchObject({ installed: { version: 'first' }, unfinished: null });

    Object.assign(server, { files: named, answer: () => ({ status: 500 }) });
    await download();
    expect(await pack.readNames('first')).toHaveLength(1);
    expect(await stored()).toHaveLength(32);

    Object.assign(server, { downloads: [], answer: () => undefined });
    await download();
    expect(new Set(asked())).toEqual(new Set(['files/houses', 'files/detail-1-1']));
    expect(await stored()).toHaveLength(31 + 2);
    expect([...AsyncStorage.disk.values.values()].join()).not.toMatch(/Кленовая|55,37/);
  });

  test('an update after an import fetches only the files and tiles that changed', async () => {
    await download();
    const tile = (name) => tileBytes(name === '10/618/320' ? 'changed' : 'first');
    Object.assign(server, { version: 'second', tile, downloads: [] });
    server.files['detail-1-1'] = randomBytes(90);
    await download();
    expect(asked()).toEqual(['files/detail-1-1', 'fingerprints/0', '10/618/320.png']);
    expect(state().installed).toMatchObject({ version: 'second', tileCount: 31 });
    expect(await stored()).toHaveLength(31 + 2);
    await expectStored('detail-1-1');
  });

  test('a file goes on after a restart from the piece where it stopped', async () => {
    const ranges = [];
    server.answer = (url, count, { headers }) =>
      headers?.Range.startsWith('bytes=512000') ? { status: 503 } : undefined;
    await download();
    await startApp();
    server.answer = (url, count, { headers }) => void (headers && ranges.push(headers.Range));
    await download();
    expect(ranges).toEqual(['bytes=512000-1023999']);
    await expectStored('houses');
  });

  test('a file with the right size and the wrong bytes is not kept', async () => {
    server.answer = (url, count, { usual }) =>
      url.includes('houses') ? { ...usual, bytes: randomBytes(usual.bytes.length) } : undefined;
    await download();
    expect(state()).toMatchObject({ installed: null, error: 'bad_answer' });
    expect((await stored()).filter((path) => path.includes('houses'))).toEqual([]);
  });

  test('a cache that ignores ranges does no harm', async () => {
    server.answer = (url) =>
      url.includes('houses') ? { status: 200, bytes: server.files.houses } : undefined;
    await download();
    await expectStored('houses');
  });
});

describe('on a bad link', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  async function waitedForDownload() {
    const started = Date.now();
    download();
    while (state().progress) await jest.advanceTimersByTimeAsync(1000);
    return Date.now() - started;
  }

  test('a hang is noticed within 15 s, and a slow download is never cut', async () => {
    server.answer = (url, count, { signal }) => hang(signal);
    download();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(state().error).toBe('stalled');
    await pack.cancel();

    server.downloads = [];
    server.answer = async (url, count, { onProgress }) => {
      for (let step = 0; count === 1 && step < 10; step++) {
        await new Promise((resolve) => setTimeout(resolve, 9000));
        onProgress();
      }
    };
    await waitedForDownload();
    expect([state().error, server.downloads.length]).toEqual([null, 31]);
  });

  test('one that freezes after 16 kB passes the whole pack, with few stalls', async () => {
    const png = tileBytes(randomBytes(25_000));
    Object.assign(server, { files: { houses: randomBytes(900_000) }, tile: () => png });
    server.answer = (url, count, { signal, usual, headers }) =>
      usual.bytes.length > 16_000 || !headers?.['X-Close-Connection'] ? hang(signal) : undefined;
    expect(await waitedForDownload()).toBeLessThan(5 * STALL_MS);
    expect(state()).toMatchObject({ error: null, installed: { tileCount: 31 } });
    await expectStored('houses');
    expect(Buffer.from(await files.read('tiles/first/10/618/320'))).toEqual(png);
  });

  test('a download that the system suspended goes on at full size, and blames no link', async () => {
    const errors = new Set();
    pack.store.subscribe(({ error }) => errors.add(error));
    const ranges = new Set();
    server.answer = (url, count, { signal, headers }) => {
      ranges.add(headers?.Range);
      return count === 1 ? hang(signal) : undefined;
    };
    download();
    await jest.advanceTimersByTimeAsync(1000);
    // The clock goes on while no timer runs.
    jest.setSystemTime(Date.now() + 600_000);
    await waitedForDownload();
    expect([...errors, ...ranges, state().installed.tileCount]).toEqual([null, undefined, 31]);
  });

  test('ranges grow again once the link is good', async () => {
    const sizes = [];
    server.files = { houses: randomBytes(3_000_000) };
    server.answer = (url, count, { signal, usual }) =>
      count === 1 ? hang(signal) : void sizes.push(usual.bytes.length);
    await waitedForDownload();
    expect(sizes[0]).toBe(SMALL_RANGE_BYTES);
    expect(Math.max(...sizes)).toBeGreaterThan(30 * SMALL_RANGE_BYTES);
  });
});
