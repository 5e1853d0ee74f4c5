import { northOf } from '@free-parking-map/rules/testing/places';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import * as jpeg from '../device/jpeg';
import * as deviceLocation from '../device/location';
import { navigationRef } from '../stores/navigation/navigationRef';
import { api, engine } from '../stores/engine';
import { fileSystem } from '../testing/doubles/fileSystem';
import { picker } from '../testing/doubles/imagePicker';
import { gps, resetGps } from '../testing/doubles/location';
import { webViews } from '../testing/doubles/domWebView';
import { dragMapTo, maps, mapView } from '../testing/doubles/maps';
import {
  addDriver,
  addSpot,
  navigate,
  renderApp,
  restartApp,
  setOnline,
} from '../testing/renderApp';
import { addPhotos, expectOnServer } from '../testing/steps';
import { pass, takeOverTheClock } from '../testing/system';

const HERE = { lat: 55.72412, lon: 37.56341 };
const north = (metres) => northOf(HERE, metres);
const CAMERA_IMAGE = { width: 4032, height: 3024 };

const field = (name) => screen.getByLabelText(name);
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

function deferred() {
  const handle = {};
  handle.promise = new Promise((resolve) => (handle.resolve = resolve));
  return handle;
}

/** Holds each address lookup until the test answers it. */
function holdLookups() {
  const lookups = [];
  const { get } = api;
  jest.spyOn(api, 'get').mockImplementation((path, options) => {
    if (path !== '/reverse') return get(path, options);
    lookups.push(deferred());
    return lookups.at(-1).promise;
  });
  return {
    expectCount: (count) => waitFor(() => expect(lookups).toHaveLength(count)),
    answer: (index, address) => act(async () => lookups[index].resolve({ address })),
  };
}

let driver;

async function start({ spot } = {}) {
  driver = addDriver();
  if (spot) addSpot(spot, addDriver());
  await renderApp({ driver });
}

async function openForm() {
  await press('Add a spot');
  await screen.findByText('Add spot · 1 of 2');
}

function place({ lat, lon }, address = 'Тверская, 7') {
  fireEvent.changeText(field('Coordinates'), `${lat}, ${lon}`);
  fireEvent.changeText(field('Address'), address);
}

async function reachDetails() {
  await openForm();
  place(HERE);
  await press('Next');
  await press('Courtyard', 'radio');
}

afterEach(() => {
  jest.restoreAllMocks();
  picker.reset();
  resetGps();
});

test('acceptance check 2: Add a spot', async () => {
  await start();
  await reachDetails();
  await addPhotos(2);
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);

  await screen.findByRole('button', { name: 'Still free' });
  // The carousel hides all but its current slide from screen readers.
  const slides = await screen.findAllByLabelText(/^Photo \d/, { includeHiddenElements: true });
  expect(slides).toHaveLength(2);
  expect(screen.getByText('Тверская, 7')).toBeVisible();
  expect(screen.getByText(/55\.72412, 37\.56341/)).toBeVisible();
  const photo = { status: 'ready' };
  await expectOnServer([{ ...HERE, kind: 'courtyard', photos: [photo, photo] }]);
  await press('Back');
  expect(await screen.findByTestId(/^pin-/)).toBeOnTheScreen();
});

test('acceptance check 3: Outside Moscow', async () => {
  await start();
  await openForm();
  fireEvent.changeText(field('Address'), 'Невский, 1');
  dragMapTo({ lat: 59.9, lon: 30.3 });
  await press('Next');
  expect(screen.getByText('Spots can only be added in Moscow')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(field('Address')).toHaveDisplayValue('Невский, 1');
});

test('acceptance check 4: Duplicate warning', async () => {
  await start({ spot: { ...HERE, address: 'Соседний двор', kind: 'street' } });
  await openForm();
  place(north(20));
  await press('Next');
  expect(screen.getByText('Same place?')).toBeVisible();
  expect(await screen.findByText(/Соседний двор · Street · 20\sm away/)).toBeVisible();
  await press('Continue');
  await press('Courtyard', 'radio');
  await press('Save');
  await expectOnServer([HERE, north(20)]);
});

test('"Same place?" scolds only a driver who has tried to pass it', async () => {
  const scolding = () => screen.queryByText(/Open the spot that is already there/);
  await start({ spot: HERE });
  await openForm();
  place({ lat: 59.9, lon: 30.3 });
  await press('Next');
  place(north(20));
  await screen.findByText('Same place?');
  expect(scolding()).toBeNull();
  await press('Next');
  expect(scolding()).toBeVisible();
});

describe('the pin', () => {
  const openWithFix = async (position) => {
    await start();
    Object.assign(gps, { status: 'granted', position });
    await openForm();
  };

  test('starts at a good fix', async () => {
    await openWithFix(HERE);
    await screen.findByDisplayValue('55.72412, 37.56341');
    expect(mapView()).toMatchObject(HERE);
  });

  test('is not moved by a rough fix, even on request', async () => {
    await openWithFix({ ...HERE, accuracy: 2000 });
    const before = field('Coordinates').props.value;
    await press('My location');
    await screen.findByText(/Your location may be off/);
    expect(field('Coordinates')).toHaveDisplayValue(before);
  });

  test('stays where the driver put it when a fix comes late', async () => {
    const fix = deferred();
    await start();
    gps.status = 'granted';
    jest.spyOn(deviceLocation, 'readPosition').mockImplementation(() => fix.promise);
    await openForm();
    dragMapTo({ lat: 55.8, lon: 37.5 });
    await act(async () => fix.resolve({ ...HERE, accuracy: 5, time: Date.now() }));
    expect(field('Coordinates')).toHaveDisplayValue('55.80000, 37.50000');
  });

  test('placed from far out, is shown closer before it is accepted', async () => {
    await start();
    await openForm();
    fireEvent.changeText(field('Address'), 'Тверская, 7');
    dragMapTo({ ...HERE, zoom: 11 });
    await press('Next');
    expect(mapView().zoom).toBeCloseTo(17);
    await press('Next');
    expect(await screen.findByText('Add spot · 2 of 2')).toBeVisible();
  });

  test('has its coordinates selected at a tap, but never while they are typed', async () => {
    await start();
    await openForm();
    fireEvent.changeText(field('Coordinates'), '55.7558, 37.6');
    expect(field('Coordinates')).toHaveProp('selectTextOnFocus', false);
    await act(async () => fireEvent(field('Coordinates'), 'blur'));
    expect(field('Coordinates')).toHaveProp('selectTextOnFocus', true);
  });

  test('takes swapped coordinates only once the driver agrees', async () => {
    await start();
    await openForm();
    place({ lat: HERE.lon, lon: HERE.lat });
    await press('Next');
    expect(screen.getByText('Latitude and longitude seem to be swapped')).toBeVisible();
    await press('Use “55.72412, 37.56341”');
    expect(mapView()).toMatchObject(HERE);
  });

  test('is neither left at the default position of a blank map nor dragged over it', async () => {
    await start();
    await setOnline(false);
    await openForm();
    fireEvent.changeText(field('Address'), 'Тверская, 7');
    await press('Next');
    expect(screen.getByText(/No map without a connection/)).toBeVisible();
    dragMapTo(north(100));
    await press('Next');
    expect(screen.getByText(/No map without a connection/)).toBeVisible();
    Object.assign(gps, { status: 'granted', position: HERE });
    await press('My location');
    await screen.findByDisplayValue('55.72412, 37.56341');
    await press('Next');
    expect(await screen.findByText('Add spot · 2 of 2')).toBeVisible();
  });

  test('can be dragged over streets that were drawn before the signal went', async () => {
    await start();
    await openForm();
    await setOnline(false);
    dragMapTo(HERE);
    fireEvent.changeText(field('Address'), 'Тверская, 7');
    await press('Next');
    expect(await screen.findByText('Add spot · 2 of 2')).toBeVisible();
  });

  test('must be given by hand when the map cannot load', async () => {
    await start();
    jest.replaceProperty(maps, 'becomesReady', false);
    jest.replaceProperty(webViews, 'loads', false);
    takeOverTheClock();
    await openForm();
    await pass(12_000);
    jest.useRealTimers();
    await screen.findByText(/The map cannot be shown\. Use your location/);
    fireEvent.changeText(field('Address'), 'Тверская, 7');
    await press('Next');
    expect(screen.getByText(/Type the latitude, then the longitude/)).toBeVisible();
    fireEvent.changeText(field('Coordinates'), '55,75 37,61');
    await press('Next');
    expect(await screen.findByText('55.75000, 37.61000')).toBeVisible();
  });
});

test('a stale address never wins, and none replaces what the driver typed', async () => {
  await start();
  const lookups = holdLookups();
  await openForm();
  await lookups.expectCount(1);
  dragMapTo(HERE);
  await lookups.expectCount(2);
  await lookups.answer(1, 'Новый, 2');
  await screen.findByDisplayValue('Новый, 2');
  await lookups.answer(0, 'Старый, 1');
  dragMapTo(north(500));
  expect(field('Address')).toHaveDisplayValue('');

  await lookups.expectCount(3);
  fireEvent.changeText(field('Address'), 'У аптеки');
  await lookups.answer(2, 'Третий, 3');
  await screen.findByRole('button', { name: 'Use “Третий, 3”' });
  expect(field('Address')).toHaveDisplayValue('У аптеки');
});

test('bad input and a failed save are explained, and the form keeps its contents', async () => {
  await start();
  await reachDetails();
  await addPhotos(1);
  fireEvent.changeText(field('Description (optional)'), '🚗'.repeat(501));
  await press('Save');
  expect(screen.getByText('Use at most 500 characters')).toBeVisible();

  fireEvent.changeText(field('Description (optional)'), '🚗'.repeat(500));
  jest.spyOn(engine.writes, 'createSpot').mockRejectedValueOnce({ code: 'storage_full' });
  await press('Save');
  await screen.findByText(/the phone is out of space/);
  await press('Save');
  await expectOnServer([{ description: '🚗'.repeat(500), photos: [{ status: 'ready' }] }]);
});

test('Save waits for a photo that is being prepared, even after a visit to step 1', async () => {
  const drawn = deferred();
  const { drawJpeg } = jpeg;
  jest
    .spyOn(jpeg, 'drawJpeg')
    .mockImplementation((...args) => drawn.promise.then(() => drawJpeg(...args)));
  await start();
  await reachDetails();
  picker.images = [CAMERA_IMAGE];
  await press('Add photo');
  await press('Take a photo');
  await press('Back');
  await press('Next');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  drawn.resolve();
  await screen.findByText('Photos · 1 of 5');
  await press('Save');
  await expectOnServer([{ photos: [{ status: 'ready' }] }]);
});

test('an unsent photo shows how far its upload has come', async () => {
  await start();
  await setOnline(false);
  await reachDetails();
  await addPhotos(1);
  await press('Save');
  await screen.findByRole('button', { name: 'Still free' });
  const { id } = engine.store.getState().pendingOps.find(({ kind }) => kind === 'photo');
  act(() => engine.store.setState({ progress: { [id]: 0.4 } }));
  expect(screen.getByRole('progressbar', { name: 'Sending 40%' })).toBeOnTheScreen();
});

test('a refused camera leads to the system settings', async () => {
  await start();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await reachDetails();
  picker.allowsCamera = false;
  await press('Add photo');
  await press('Take a photo');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

describe('a draft', () => {
  test('survives the app being killed behind the camera', async () => {
    await start();
    await reachDetails();
    await addPhotos(1);
    picker.images = deferred().promise;
    await press('Add photo');
    await press('Take a photo');
    picker.interrupted = [CAMERA_IMAGE];
    await restartApp();

    if (Platform.OS !== 'android') await press('Resume');
    const photos = Platform.OS === 'android' ? 2 : 1;
    await screen.findByText(`Photos · ${photos} of 5`);
    expect(screen.getByRole('radio', { name: 'Courtyard' })).toBeChecked();
    expect(screen.getByText('Тверская, 7')).toBeVisible();
  });

  test('survives a detour through Sign-in', async () => {
    await start();
    await reachDetails();
    await navigate('SignIn');
    act(() => navigationRef.goBack());
    expect(await screen.findByRole('radio', { name: 'Courtyard' })).toBeChecked();
  });

  test('is discarded only after a question, and its photo files with it', async () => {
    await start();
    await reachDetails();
    await addPhotos(2);
    await press('Remove photo 1');
    expect(fileSystem.urisIn('outbox')).toHaveLength(2);
    act(() => navigationRef.goBack());
    await screen.findByText('Add spot · 1 of 2');
    act(() => navigationRef.goBack());
    await press('Discard');
    await openForm();
    expect(field('Address')).toHaveDisplayValue('');
    expect(fileSystem.urisIn('outbox')).toEqual([]);
  });

  test('is erased with its account', async () => {
    await start();
    await reachDetails();
    await addPhotos(1);
    await act(() => engine.forgetAccount());
    expect(fileSystem.urisIn('outbox')).toEqual([]);
  });
});
