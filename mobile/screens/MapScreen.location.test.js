import { MINUTE_MS, MOSCOW_CENTRE } from '@free-parking-map/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';
import { driveTo, gps, interruptLocation, resetGps } from '../testing/doubles/location';
import { mapView } from '../testing/doubles/maps';
import { openTab, press, see } from '../testing/forms';
import { addSpot, renderApp } from '../testing/renderApp';
import { goThrough, pass, takeOverTheClock } from '../testing/system';

const START = { lat: 55.7412, lon: 37.6291 };
const FURTHER_ON = { lat: 55.745, lon: 37.62 };
const TVER = { lat: 56.8587, lon: 35.9176 };
const RUNWAY = { lat: 55.9847, lon: 37.3537 };

const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

const drive = (position) => act(async () => driveTo(position));
const listed = () => screen.getAllByText(/^(First|Second)$/).map(({ props }) => props.children);

async function startAt(position) {
  addSpot({ ...START, address: 'First' });
  addSpot({ ...FURTHER_ON, address: 'Second' });
  Object.assign(gps, { answer: 'granted', position });
  await renderApp();
  await press('My location');
}

beforeEach(() => {
  resetGps();
  takeOverTheClock();
});
afterEach(() => jest.useRealTimers());

test('the position follows the car without moving the map, and only while it is in view', async () => {
  await startAt(START);
  await drive(FURTHER_ON);
  expect(screen.getByTestId('my-location').props.coordinate.latitude).toBe(FURTHER_ON.lat);
  expect(mapView()).toMatchObject(near(START));

  await press('Nearest spots');
  await see(/710.m from you/);
  expect(listed()).toEqual(['Second', 'First']);

  await press('Back');
  await act(async () => openTab('Profile'));
  expect(gps.watchers.size).toBe(0);
});

test('the position follows the car again after location was turned off and on', async () => {
  await startAt(START);
  await goThrough('background');
  interruptLocation();
  await goThrough('active');
  await drive(FURTHER_ON);
  expect(screen.getByTestId('my-location').props.coordinate.latitude).toBe(FURTHER_ON.lat);
});

test('no row moves under a finger', async () => {
  await startAt(START);
  await press('Nearest spots');
  await see('Second');
  const list = screen.UNSAFE_getByType(FlatList);
  fireEvent(list, 'touchStart');
  await drive(FURTHER_ON);
  await pass(5000);
  expect(listed()).toEqual(['First', 'Second']);
  fireEvent(list, 'touchEnd');
  await pass(4000);
  expect(listed()).toEqual(['Second', 'First']);
});

test('an old position stays the origin, and shows its age', async () => {
  await startAt(START);
  await press('Nearest spots');
  await pass(7 * MINUTE_MS);
  expect(screen.getByText(/710.m from where you were [67].min/)).toBeOnTheScreen();
  expect(screen.getByText(/^Your location was last known/)).toBeOnTheScreen();
});

test.each([
  ['in Tver', TVER, /outside Moscow/],
  ['on a runway', RUNWAY, /on an airfield/],
])('after a first fix %s, the true one is taken', async (_, wrong, warning) => {
  await startAt(wrong);
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(mapView()).toMatchObject(near(MOSCOW_CENTRE));
  gps.position = START;
  await press('My location');
  expect(mapView()).toMatchObject(near(START));
});

test('a doubted fix is never the origin of the list', async () => {
  await startAt(RUNWAY);
  await press('Nearest spots');
  await press('My location', 'radio');
  expect(await screen.findAllByText(/from the map centre/)).toHaveLength(2);

  await drive(START);
  await drive(RUNWAY);
  expect(screen.getByText(/710.m from you/)).toBeOnTheScreen();
  expect(screen.getByText(/has jumped/)).toBeOnTheScreen();
});

test('from another city the list says so', async () => {
  await startAt({ lat: 59.94, lon: 30.31 });
  await pass(10_000);
  await press('Nearest spots');
  expect(await screen.findAllByText(/km from you/)).toHaveLength(2);
  expect(screen.getByText(/outside Moscow/)).toBeOnTheScreen();
});

test('a cold fix that comes after the wait still moves the map', async () => {
  await startAt(null);
  await pass(10_000);
  expect(screen.getByText(/could not be found/)).toBeOnTheScreen();
  await drive(START);
  expect(mapView()).toMatchObject(near(START));
});

test('the wait does not run while Android asks to turn location on', async () => {
  let agree;
  gps.turnOnQuestion = new Promise((resolve) => (agree = resolve));
  await startAt(START);
  await pass(30_000);
  expect(screen.queryByText(/could not be found/)).toBeNull();
  await act(async () => agree());
  expect(mapView()).toMatchObject(near(START));
});

test('with no Google services, Android says at once that it cannot locate', async () => {
  gps.hasGoogleServices = false;
  await startAt(START);
  expect(screen.queryByText(/Move the map by hand/) !== null).toBe(Platform.OS === 'android');
  expect(screen.getByRole('button', { name: 'My location' })).not.toBeBusy();
});
