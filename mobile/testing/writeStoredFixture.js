// Saves what a phone stores, in today's formats. Jest runs it, for the sake of its doubles:
// FIXTURE=mobile/testing/storedAppFormatN.json npm run fixture:app
import { HOUR_MS, MOSCOW_CENTRE } from '@free-parking-map/rules';
import { writeHouses } from '@free-parking-map/rules/testing/houses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { files } from '../device/files';
import { markAsked } from '../stores/account/namePrompt';
import { draftKey, keepDraft } from '../stores/drafts/spotDrafts';
import { setDraft } from '../stores/drafts/commentDrafts';
import { engine, writes } from '../stores/engine';
import { pack } from '../stores/map/pack';
import { setParkingTime } from '../stores/map/parkingTime';
import { changeFilters } from '../stores/map/view';
import { useSettings } from '../stores/settings';
import { keepDestination } from '../stores/trip/destination';
import { useTrip } from '../stores/trip/trip';
import { newDraft } from '../utils/spotForm/spotDraft';
import { detailFiles } from './detailCells';
import { fileSystem } from './doubles/fileSystem';
import { addDriver, addPhoto, addSpot, fakeServer, renderApp, setOnline, sync } from './renderApp';
import { addComment } from './seed';
import { serveTiles } from './steps';

const conditions = {
  freeTimes: [{ days: [6, 7], from: '20:00', to: '08:00' }],
  maxStayMinutes: 120,
  barrier: true,
  size: '5-10',
};

async function takePhoto() {
  const photo = { id: randomUUID(), path: `outbox/${randomUUID()}.jpg`, width: 8, height: 6 };
  await files.write(photo.path, Uint8Array.from([0xff, 0xd8, 0xff, 0xd9]));
  return photo;
}

/** The fake server imports no lists. */
function showAsListed({ id }) {
  const readFeed = fakeServer.routes['GET /spots'];
  const listed = { authorId: null, authorName: null, source: 'A list' };
  fakeServer.routes['GET /spots'] = (...call) => {
    const page = readFeed(...call);
    return {
      ...page,
      spots: page.spots.map((one) => (one.id === id ? { ...one, ...listed } : one)),
    };
  };
}

/** The driver's favourite has been disputed by the time of the last sync. */
async function fillCopy(driver) {
  const [author, other] = [addDriver(), addDriver()];
  const favourite = addSpot({ conditions, description: 'By the school' }, author);
  const own = addSpot({}, driver);
  showAsListed(addSpot({}, author));
  addPhoto(favourite, author);
  addComment(author, favourite, 'Sent');
  driver.call('PUT', `/favorites/${favourite.id}`, { name: 'Work' });
  await renderApp({ driver });
  await sync();
  const dispute = { id: randomUUID(), verdict: 'paid_or_forbidden', reason: 'no_parking' };
  other.call('POST', `/spots/${favourite.id}/checks`, dispute);
  await sync();
  return { favourite, own };
}

async function fillPack() {
  const tiles = serveTiles();
  const house = { street: 'Плотников переулок', house: '10', ...MOSCOW_CENTRE };
  const houses = Buffer.from(await writeHouses(({ addHouse }) => addHouse(house)));
  tiles.files = { houses, ...detailFiles() };
  await act(() => pack.download({ onMobileData: true }));
}

async function fillStores(driver, { favourite }) {
  useSettings.setState({ navigator: 'twoGis', colorScheme: 'dark' });
  changeFilters({ kinds: ['courtyard'] });
  setParkingTime({ parkAt: null, minutes: 120 });
  keepDestination({ ...MOSCOW_CENTRE, label: 'The dentist' });
  useTrip.setState({ trip: { spotId: favourite.id, startedAt: engine.now() - HOUR_MS } });
  markAsked();
  setDraft(favourite.id, 'Half a thought');
  keepDraft(draftKey(driver.id), {
    ...newDraft(randomUUID(), { lat: 55.72412, lon: 37.5634 }),
    ...{ step: 2, isPlaced: true, isTouched: true, typedAddress: 'Тверская, 7', kind: 'street' },
    ...{ description: 'Behind the pharmacy', conditions, photos: [await takePhoto()] },
  });
}

async function fillQueue({ own }) {
  await writes.check(own, 'paid_or_forbidden', { canUndo: false });
  await writes.editSpot(own.id, { description: 'Displaced by the deletion' });
  await writes.deleteSpot(own.id);
  await writes.rename('A new name');
  // The last change gets no further than the journal.
  AsyncStorage.disk.beforeWrite = (key) => {
    if (key.startsWith('queue/op/')) throw new Error('Cut short');
  };
  const fields = { id: randomUUID(), lat: 55.7, lon: 37.6, address: 'Unsent', kind: 'park' };
  await writes.createSpot({ ...fields, conditions }, [await takePhoto()]);
}

test('the fixture is written', async () => {
  const driver = addDriver({ email: 'driver@example.org' });
  const spots = await fillCopy(driver);
  await fillPack();
  await setOnline(false);
  await act(() => fillStores(driver, spots));
  await act(() => fillQueue(spots));
  await waitFor(() => expect([...AsyncStorage.disk.values.keys()]).toContain('queue/journal'));

  const stored = [...fileSystem.files].filter(([uri]) => uri.startsWith(fileSystem.documents));
  const fixture = {
    token: driver.token,
    // As the server gave them, to hold against what is read back.
    spots: driver.call('GET', '/spots').spots.filter(({ id }) => id !== spots.own.id),
    values: Object.fromEntries(AsyncStorage.disk.values),
    files: Object.fromEntries(
      stored.map(([uri, bytes]) => [
        uri.slice(fileSystem.documents.length),
        Buffer.from(bytes).toString('base64'),
      ]),
    ),
  };
  writeFileSync(process.env.FIXTURE, `${JSON.stringify(fixture, null, 2)}\n`);
});
