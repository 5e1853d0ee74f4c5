import { MINUTE_MS } from '@free-parking-map/rules';
import { PACKED_FORMAT } from '@free-parking-map/rules/packed/entry';
import { newSpot } from '../../server/testing/client.js';
import { MIGRATIONS, migrate, versionOf } from './formats';
import { readRecord, writeRecord } from './pack/record';
import { startFakeBackend } from './testing/backends';
import { createDevice, LINKS, onCalls } from './testing/device';
import storedFormat1 from './testing/storedFormat1.json';

let backend;
let driver;
let spot;
let phone;
beforeEach(async () => {
  backend = await startFakeBackend();
  driver = await backend.signIn();
  spot = await driver.addSpot();
  await driver.call('PUT', `/favorites/${spot.id}`);
  phone = createDevice({ ...backend, districtsVersion: 'older' });
  await (await phone.launch()).signIn(driver);
  phone.link = LINKS.down;
  await phone.sync();
});
afterEach(() => jest.restoreAllMocks());

/** Updates the app to one with a further migration of `kind`. */
function raise(kind, step) {
  jest.replaceProperty(MIGRATIONS, kind, [...MIGRATIONS[kind], step]);
}

const packStorage = () => ({
  get: async (key) => phone.disk.values.get(key),
  set: async (key, text) => phone.disk.values.set(key, text),
});

async function everythingShown() {
  const { pins, pendingOps, profile, favoriteIds, districts, summary } = phone.state();
  const ids = pins.map(({ id }) => id);
  return {
    pins: pins.map(({ segment, row, ...pin }) => pin),
    spots: await phone.engine.readSpots(ids),
    addresses: await phone.engine.readSpotAddresses(),
    photoLists: await phone.engine.readPhotoLists(ids),
    pack: await readRecord(packStorage()),
    now: phone.engine.now(),
    ...{ pendingOps, profile, favoriteIds, districts, lastSyncedAt: summary.lastSyncedAt },
  };
}

test('migrations run in order from the stored version, and a later version is not guessed at', () => {
  const steps = [(text) => `${text}b`, (text) => `${text}c`];
  const results = [1, 2, 3, 4, undefined].map((version) => migrate(steps, 'a', version));
  expect(results).toEqual(['abc', 'ac', 'a', null, null]);
  expect(migrate([({ missing }) => missing.field], {}, 1)).toBeNull();
});

test('the server packs spots in the format that the app stores', () => {
  expect(PACKED_FORMAT).toBe(versionOf('segment'));
});

test.each(Object.keys(MIGRATIONS))(
  'an update that changes the %s record needs no signal, and leaves the other records alone',
  async (kind) => {
    const other = await driver.addSpot();
    phone.link = LINKS.working;
    await phone.sync();
    phone.link = LINKS.down;
    await phone.sync();
    await writeRecord(packStorage(), { installed: { version: 'first' }, unfinished: null });
    await phone.engine.readPhotoLists([other.id]);
    await phone.writes.comment(spot.id, 'Unsent');
    // Room for the revision and the journal alone, so the journal stays unfinished.
    phone.disk.writesLeft = 2;
    await phone.writes.createSpot(newSpot(), [phone.takePhoto()]);
    phone.disk.writesLeft = Infinity;
    const before = await everythingShown();
    const others = () =>
      Object.keys(MIGRATIONS)
        .filter((name) => name !== kind)
        .map(versionOf);
    const versions = others();

    const step = jest.fn((value) => value);
    raise(kind, step);
    await phone.launch();
    expect(await everythingShown()).toEqual(before);
    expect(before.pendingOps).toMatchObject(Array(3).fill({ state: 'pending' }));
    expect(step).toHaveBeenCalled();
    expect(others()).toEqual(versions);

    const sent = [];
    phone.link = onCalls(/^POST/, (config, forward) => sent.push(config.url) && forward(config));
    await phone.advance(MINUTE_MS);
    await phone.launch();
    expect(sent.sort()).toEqual(['/photos', '/spots', `/spots/${spot.id}/comments`]);
    expect(phone.state().pendingOps).toEqual([]);
  },
);

test.each([
  ['with room on the disk', Infinity, 0],
  ['with a full disk', 0, 1],
])('migrated spots reach the pins and the search %s', async (name, writesLeft, rereads) => {
  const step = jest.fn((stored) => ({ ...stored, kind: 'park', address: `${stored.address}!` }));
  raise('segment', step);
  phone.disk.writesLeft = writesLeft;
  await phone.launch();
  step.mockClear();
  await phone.launch();
  expect(Math.min(1, step.mock.calls.length)).toBe(rereads);
  expect(phone.state().pins).toMatchObject([{ kind: 'park' }]);
  expect(await phone.spot(spot.id)).toMatchObject({ kind: 'park' });
  expect(await phone.engine.readSpotAddresses()).toMatchObject([{ address: `${spot.address}!` }]);
});

test('an op in a journal of format 1 is still known never to have been sent', async () => {
  const [, text] = Object.entries(storedFormat1.values).find(([, op]) => op.includes('"Unsent"'));
  const op = { ...JSON.parse(text).value, accountId: driver.id, spotId: spot.id, lull: 'mark' };
  const journal = { format: 1, value: { put: [op], removedKeys: [] } };
  phone.disk.values.set('queue/journal', JSON.stringify(journal)).set('queue/lull', 'mark');
  await phone.launch();
  expect(phone.state().pendingOps).toMatchObject([{ payload: { text: 'Unsent' } }]);
  await phone.writes.discard(op.id);
  expect(phone.state().pendingOps).toEqual([]);
});
