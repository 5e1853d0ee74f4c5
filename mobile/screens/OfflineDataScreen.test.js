import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { files } from '../device/files';
import { signOut } from '../stores/account/session';
import { clearOfflineData } from '../stores/map/pack';
import { detailFiles } from '../testing/detailCells';
import { fileSystem } from '../testing/doubles/fileSystem';
import { press } from '../testing/forms';
import {
  addDriver,
  addPhoto,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { serveTiles } from '../testing/steps';
import { goThrough } from '../testing/system';

let tiles;
const packIsReady = () => within(screen.getByTestId('pack-card')).findByLabelText('Ready');
const photoFiles = () => fileSystem.urisIn('photos');

function addFavouriteWithPhoto(driver) {
  const author = addDriver();
  const spot = addSpot({}, author);
  const photo = addPhoto(spot, author);
  driver.call('PUT', `/favorites/${spot.id}`);
  return { spot, photo, author };
}

beforeEach(() => {
  tiles = serveTiles();
});

test('acceptance check 8: Offline read', async () => {
  const driver = addDriver();
  const { spot } = addFavouriteWithPhoto(driver);
  await renderApp({ driver });
  await press('Download');
  await navigate('OfflineData');
  await packIsReady();
  await screen.findByText('1 of 1 photo of favourites and your spots');

  tiles.answer = () => Promise.reject(new Error('Airplane mode'));
  await setOnline(false);
  fileSystem.moveDocuments();
  await restartApp();
  const { tileCachePath } = screen.getByTestId('pack-layer').props;
  expect(fileSystem.files.has(encodeURI(`file://${tileCachePath}/10/618/320`))).toBe(true);
  expect(screen.queryByTestId('online-layer')).toBeNull();

  await navigate('SpotDetail', { spotId: spot.id });
  expect(await screen.findByText(spot.address)).toBeTruthy();
  const shown = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
  await waitFor(() => expect(shown().some((uri) => photoFiles().includes(uri))).toBe(true));
});

test("signing out leaves no list of the driver's favourites behind", async () => {
  const driver = addDriver();
  const spot = addSpot();
  driver.call('PUT', `/favorites/${spot.id}`);
  const traces = () =>
    [...AsyncStorage.disk.values]
      .filter(([key]) => !key.startsWith('copy/segment/'))
      .filter(([, text]) => text.includes(spot.id) || text.includes(`${spot.lat},${spot.lon}`))
      .map(([key]) => key);
  await renderApp({ driver });
  await press('Download');
  await waitFor(() => expect(traces().join()).toMatch(/copy\/photos/));

  await setOnline(false);
  await act(signOut);
  await waitFor(() => expect(traces()).toEqual([]));
});

test('the size shows beforehand, and mobile data needs a yes', async () => {
  await renderApp();
  await setOnline(true, 'cellular');
  await navigate('OfflineData');
  await screen.findByText('About 2.5 MB to download');
  await press('Download / Update');
  await press('Cancel');
  expect(tiles.downloads).toEqual([]);
  await press('Download / Update');
  await press('Download anyway');
  expect(await packIsReady()).toBeTruthy();
});

test('a download begun on Wi-Fi waits on mobile data, and resumes by itself', async () => {
  tiles.answer = (url, count) => (count > 10 ? { status: 503 } : undefined);
  await renderApp();
  await press('Download');
  await navigate('OfflineData');
  await screen.findByText(/^Stopped/);
  await setOnline(true, 'cellular');
  Object.assign(tiles, { answer: () => undefined, downloads: [] });
  await restartApp();
  await navigate('OfflineData');
  await screen.findByText(/^Paused.* resumes on Wi-Fi/);
  await screen.findByText('About 1.7 MB left to download');
  expect(tiles.downloads).toEqual([]);
  await setOnline(true, 'wifi');
  await packIsReady();
  expect(tiles.downloads).toHaveLength(21);
});

describe('in the middle of a download', () => {
  let open;

  beforeEach(async () => {
    open = [];
    tiles.answer = (url, count, { signal }) =>
      count > 10
        ? new Promise((resolve, reject) => {
            open.push({ signal, reject });
            signal.addEventListener('abort', () => resolve());
          })
        : undefined;
    await renderApp();
    await press('Download');
    await navigate('OfflineData');
    await waitFor(() => expect(open).toHaveLength(6));
    Object.assign(tiles, { answer: () => undefined, downloads: [] });
  });

  test('a change to mobile data stops it at once, and Wi-Fi brings only the rest', async () => {
    await setOnline(true, 'cellular');
    await screen.findByText(/^Paused.* resumes on Wi-Fi/);
    expect([open.every(({ signal }) => signal.aborted), tiles.downloads]).toEqual([true, []]);
    await setOnline(true, 'wifi');
    await packIsReady();
    expect(tiles.downloads).toHaveLength(21);
  });

  test('a suspension that cuts its connections costs no tap and no tile', async () => {
    await goThrough('background');
    open.forEach(({ reject }) => reject(new Error('The network connection was lost.')));
    await goThrough('active');
    await packIsReady();
    expect(tiles.downloads).toHaveLength(21);
  });
});

test('a pack with no streets says so, and an import offers an update', async () => {
  tiles.hasStreets = false;
  await renderApp();
  await press('Not now');
  await navigate('OfflineData');
  await press('Download / Update');
  await packIsReady();
  expect(screen.getByText(/no street data yet/)).toBeTruthy();
  Object.assign(tiles, { version: 'second', hasStreets: true });
  await restartApp();
  await navigate('OfflineData');
  expect(await screen.findByText('An update is available, about 2.5 MB')).toBeTruthy();
});

test.each([
  ['the server failed', { status: 500 }],
  ['the server is busy', { status: 503 }],
  ['Wi-Fi may need a sign-in', { status: 200, bytes: Buffer.from('<html>') }],
])('the map says "%s", and the download resumes by itself', async (why, answer) => {
  tiles.answer = (url, count) => (count > 10 ? answer : undefined);
  await renderApp();
  await press('Download');
  await screen.findByText(`Map download stopped: ${why} · synced just now`);
  tiles.answer = () => undefined;
  await screen.findByText('Synced just now');
  await navigate('OfflineData');
  expect(await packIsReady()).toBeTruthy();
});

test('the map says that a download waits for Wi-Fi, or for any connection if that was allowed', async () => {
  tiles.answer = (url, count, { signal }) =>
    count > 10
      ? new Promise((resolve) => signal.addEventListener('abort', () => resolve()))
      : undefined;
  await renderApp();
  await press('Download');
  await waitFor(() => expect(tiles.downloads).toHaveLength(16));
  await setOnline(true, 'cellular');
  await screen.findByText(/^Map download stopped: waiting for Wi-Fi/);

  tiles.answer = () => Promise.reject(new Error('No signal'));
  await navigate('OfflineData');
  await press('Download / Update');
  await screen.findByText(/^About 1.7 MB will be downloaded/);
  await press('Download anyway');
  await setOnline(false);
  expect(await screen.findByText(/resumes when the connection is back/)).toBeTruthy();
});

test('a pack that has lost files is not called ready, and is mended on Wi-Fi', async () => {
  await renderApp();
  await press('Download');
  await navigate('OfflineData');
  await packIsReady();
  await setOnline(false);
  await files.remove('tiles/first/15');
  await restartApp();
  await screen.findByText(/^Offline · part of the map is lost/);
  await navigate('OfflineData');
  await screen.findByText('Part of the map is missing from this phone');
  expect(within(screen.getByTestId('pack-card')).queryByLabelText('Ready')).toBeNull();
  await setOnline(true);
  await packIsReady();
  expect(fileSystem.urisIn('first')).toHaveLength(31);
});

test('the map offers an update that brings streets or detail, until it is turned down', async () => {
  tiles.hasStreets = false;
  await renderApp();
  await press('Download');
  await waitFor(() => expect(fileSystem.urisIn('first')).toHaveLength(31));
  await screen.findByText('Synced just now');
  Object.assign(tiles, { version: 'second', hasStreets: true });
  fakeServer.db.districts = { ...fakeServer.db.districts, version: 'second' };
  await sync();
  await screen.findByText(/can now have streets/);
  await press('Update');
  await waitFor(() => expect(fileSystem.urisIn('first')).toEqual([]));

  tiles.files = detailFiles();
  await restartApp();
  await screen.findByText(/can now have house numbers/);
  await press('Not now');
  await restartApp();
  expect(screen.queryByText(/can now have/)).toBeNull();
});

test('after "Clear" with a signal, the spots come back', async () => {
  const spot = addSpot();
  await renderApp();
  await navigate('OfflineData');
  await screen.findByText(/^1 spot ·/);
  addSpot();
  await act(clearOfflineData);
  await screen.findByText(/^2 spots ·/);
  await navigate('SpotDetail', { spotId: spot.id });
  expect(await screen.findByText(spot.address)).toBeTruthy();
});

test("a deleted photo's file is gone after the next sync", async () => {
  const driver = addDriver();
  const { photo, author } = addFavouriteWithPhoto(driver);
  await renderApp({ driver });
  await waitFor(() => expect(photoFiles()).toHaveLength(2));
  author.call('DELETE', `/photos/${photo.id}`);
  await sync();
  await waitFor(() => expect(photoFiles()).toEqual([]));
});

test('"Clear" removes the map, spots and photos', async () => {
  const driver = addDriver();
  addFavouriteWithPhoto(driver);
  await renderApp({ driver });
  await press('Download');
  await navigate('OfflineData');
  await packIsReady();
  await setOnline(false);
  await press('Clear');
  await act(
    async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Clear' }).at(-1)),
  );
  await screen.findByText('Not downloaded');
  await screen.findByText(/^0 spots/);
  expect(fileSystem.files.size).toBe(0);
});
