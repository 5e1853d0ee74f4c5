import { MOSCOW_CENTRE } from '@free-parking-map/rules';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { showOnMap } from '../stores/map/view';
import { hideToast, showToast } from '../stores/messages/toast';
import { useTrip } from '../stores/trip/trip';
import { webViews } from '../testing/doubles/domWebView';
import { gps, resetGps } from '../testing/doubles/location';
import { dragMapTo, maps, mapView } from '../testing/doubles/maps';
import { press } from '../testing/forms';
import {
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
  setOnline,
} from '../testing/renderApp';
import { pass, takeOverTheClock } from '../testing/system';
import { createTileServer } from '../testing/tileServer';
import { MAP_ZOOMS } from '../utils/map/mapView';

const OSTANKINO = { lat: 55.81, lon: 37.61 };
const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

beforeEach(() => {
  resetGps();
});
afterEach(() => jest.restoreAllMocks());

describe('with the clock in hand', () => {
  beforeEach(() => takeOverTheClock());
  afterEach(() => jest.useRealTimers());

  test('a map that never becomes ready gives way to the list', async () => {
    maps.becomesReady = false;
    jest.replaceProperty(webViews, 'loads', false);
    const spot = addSpot();
    await renderApp();
    expect(screen.queryByText(spot.address)).toBeNull();
    await pass(12_000);
    expect(await screen.findByText(spot.address)).toBeTruthy();
  });

  test('a card in that list scrolls by itself, which Android allows only on request', async () => {
    maps.becomesReady = false;
    jest.replaceProperty(webViews, 'loads', false);
    const spot = addSpot();
    await renderApp();
    await pass(12_000);
    act(() => showOnMap({ ...OSTANKINO, label: 'Останкино' }));
    await act(() => useTrip.setState({ trip: { spotId: spot.id, startedAt: Date.now() } }));
    for (const card of ['place-card', 'return-card']) {
      const rows = within(await screen.findByTestId(card)).UNSAFE_getByType(ScrollView);
      expect(rows.props.nestedScrollEnabled).toBe(true);
    }
  });

  test('a slow fix does not move a map that the driver has moved', async () => {
    Object.assign(gps, { status: 'granted', lastKnown: MOSCOW_CENTRE });
    await renderApp();
    await press('My location');
    dragMapTo(OSTANKINO);
    await pass(10_000);
    expect(screen.getByTestId('my-location')).toBeTruthy();
    expect(mapView()).toMatchObject(near(OSTANKINO));
  });

  test('"My location" goes to the driver, and does not follow a jump', async () => {
    Object.assign(gps, { answer: 'granted', position: OSTANKINO });
    await renderApp();
    await press('My location');
    expect(mapView()).toEqual({ ...near(OSTANKINO), zoom: expect.closeTo(16) });
    gps.position = { lat: 55.97, lon: 37.41 };
    await press('My location');
    expect(screen.getByText(/has jumped/)).toBeTruthy();
    expect(mapView()).toMatchObject(near(OSTANKINO));
  });
});

test('acceptance check 1: First launch', async () => {
  addSpot();
  await renderApp({ fresh: true, online: false });
  await press('I understand');
  expect(await screen.findByText('No offline data yet')).toBeTruthy();
  expect(screen.getByText(/^Go online once/)).toBeTruthy();
  expect(screen.queryAllByTestId(/^(pin-|cluster)/)).toEqual([]);
});

test('a cluster zooms in, and a pin opens its preview', async () => {
  const [spot] = [addSpot(), addSpot()];
  await renderApp();
  const cluster = await screen.findByTestId('cluster');
  await act(async () => void fireEvent.press(cluster));
  await act(async () => void fireEvent.press(screen.getByTestId(`pin-${spot.id}`)));
  expect(within(await screen.findByTestId('spot-preview')).getByText(spot.address)).toBeTruthy();
});

test('the view and the filters outlive the app', async () => {
  const street = addSpot({ ...OSTANKINO, kind: 'street' });
  addSpot({ ...OSTANKINO, kind: 'park', allowDuplicate: true });
  await renderApp();
  dragMapTo({ ...OSTANKINO, zoom: 15 });
  await press('Street', 'checkbox');
  await restartApp();
  expect(mapView()).toEqual({ ...near(OSTANKINO), zoom: expect.closeTo(15) });
  expect(screen.getByTestId(`pin-${street.id}`)).toBeTruthy();
});

test('location is asked for at the first tap, and a refusal leaves the city in view', async () => {
  await renderApp();
  expect(gps.asked).toBe(0);
  await press('My location');
  expect(screen.getByText(/Location is not allowed/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeTruthy();
  expect(mapView()).toMatchObject(near(MOSCOW_CENTRE));
});

test('offline with no pack, the badge says so and leads to Offline data', async () => {
  await renderApp();
  await setOnline(false);
  await press(/^Offline · no map downloaded · synced just now/);
  expect(screen.getByText('Not downloaded')).toBeTruthy();
});

test('the download offer neither comes nor goes beneath a toast, which it would move', async () => {
  const offer = () => screen.queryByRole('button', { name: 'Download' });
  const showReminder = () => act(() => showToast('A reminder', { durationMs: 60_000 }));
  fakeServer.routes['GET /tiles/pack.json'] = () => createTileServer().manifest();
  await renderApp({ online: false });
  showReminder();
  await setOnline(true);
  await screen.findByText('Synced just now');
  expect(offer()).toBeNull();
  act(hideToast);
  expect(offer()).toBeOnTheScreen();
  showReminder();
  expect(offer()).toBeOnTheScreen();
});

test('the map zooms as far on both platforms', async () => {
  await renderApp();
  dragMapTo({ ...OSTANKINO, zoom: 3 });
  expect(mapView().zoom).toBeCloseTo(MAP_ZOOMS.min);
  dragMapTo({ ...OSTANKINO, zoom: 21 });
  expect(mapView().zoom).toBeCloseTo(MAP_ZOOMS.max);
});

test('a move that was cut short is made once the map is ready again', async () => {
  await renderApp();
  maps.settlesEarly = true;
  act(() => showOnMap(OSTANKINO));
  maps.settlesEarly = false;
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(mapView()).toEqual({ ...near(OSTANKINO), zoom: expect.closeTo(MAP_ZOOMS.street) });
});

test('with no pack, the streets in view outlast an outage and are fetched anew after it', async () => {
  await renderApp();
  const layer = screen.getByTestId('online-layer');
  const { urlTemplate } = layer.props;
  await setOnline(false);
  expect(layer.props.urlTemplate).toBe(urlTemplate);
  await setOnline(true);
  expect(layer).toBeOnTheScreen();
  expect(layer.props.urlTemplate).not.toBe(urlTemplate);
});

test('an address that was searched for is named, leads to its nearest spots and can be removed', async () => {
  const spot = addSpot();
  await renderApp();
  act(() => showOnMap({ ...OSTANKINO, label: 'Аргуновская улица, 8' }));
  await press('Spots near this address');
  expect(await screen.findByText(spot.address)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Аргуновская улица, 8' })).toBeChecked();
  await press('Back');
  await press('Take the address off the map');
  expect(screen.queryByTestId('searched-place')).toBeNull();
});

test('"Needs a check" is turned off by "Confirmed only" and by "All"', async () => {
  await renderApp();
  await navigate('Nearby');
  const chosen = () =>
    screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel);
  for (const name of ['Needs a check', 'Confirmed only', 'Needs a check', 'All']) {
    await press(name, 'checkbox');
    expect(chosen()).toEqual([name]);
  }
});

test('the legend explains the pins', async () => {
  await renderApp();
  await navigate('Nearby');
  await press('What the pins mean');
  expect(screen.getByText('Reported paid')).toBeOnTheScreen();
});
