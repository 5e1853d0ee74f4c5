import { districtBox, isInBox, MOSCOW_CENTRE, Refusal } from '@free-parking-map/rules';
import { writeHouses } from '@free-parking-map/rules/testing/houses';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { navigationRef } from '../stores/navigation/navigationRef';
import { pack } from '../stores/map/pack';
import { mapView } from '../testing/doubles/maps';
import { openTab, press } from '../testing/forms';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { serveTiles } from '../testing/steps';
import { MAP_ZOOMS } from '../utils/map/mapView';

const HOUSE = {
  address: 'улица Усачёва, 9',
  lat: 55.7283,
  lon: 37.5724,
  match: 'nearest',
  missingHouse: '11',
};
const MARKUP = `<b>Лесная</b> &amp; '); DROP TABLE spots; -- {{count}} $t(common.back)`;

const type = (text) => fireEvent.changeText(screen.getByPlaceholderText(/Street|District/), text);

async function openSearch(options) {
  await renderApp(options);
  openTab('Search');
}

// A phone opens the keyboard for `autoFocus` when a new field first joins the window. A `focus()`
// would run before the tab is attached.
test('each visit brings a field that opens the keyboard, but a way back from a result does not', async () => {
  const field = () => screen.getByPlaceholderText(/Street/);
  await openSearch();
  const first = field();
  expect(first.props.autoFocus).toBe(true);

  type('Тверская');
  await navigate('SpotDetail', { spotId: addSpot().id });
  act(() => navigationRef.goBack());
  expect(field() === first).toBe(true);

  openTab('Map');
  openTab('Search');
  expect(field() === first).toBe(false);
  expect(field()).toHaveDisplayValue('Тверская');
});

test('acceptance check 9: Search', async () => {
  const inside = addSpot({ address: 'улица Усачёва, 29', lat: 55.728, lon: 37.572 });
  const outside = addSpot({ address: 'Русаковская улица, 1', lat: 55.785, lon: 37.675 });
  const district = fakeServer.db.districts.districts.find(({ id }) => id === inside.districtId);
  expect(district.name).toBe('Хамовники');
  await openSearch();

  openTab('District');
  type('хамов');
  expect(screen.queryByText('Сокольники')).toBeNull();
  await press('Хамовники');

  expect(await screen.findByText(inside.address)).toBeOnTheScreen();
  expect(screen.queryByText(outside.address)).toBeNull();
  expect(screen.getByText(/borders are approximate/)).toBeOnTheScreen();
  const layout = { width: 350, height: 260 };
  fireEvent(screen.getByTestId('district-map'), 'layout', { nativeEvent: { layout } });
  expect(isInBox(mapView(), districtBox(district))).toBe(true);

  await press('Open the big map');
  await waitFor(() => expect(mapView().zoom).toBeGreaterThan(MAP_ZOOMS.city + 1));
  expect(screen.queryByTestId('district-map')).toBeNull();
  expect(isInBox(mapView(), districtBox(district))).toBe(true);
});

test('only the finished text is sent, and its result says what it is and opens the map', async () => {
  const asked = [];
  fakeServer.routes['GET /geocode'] = (db, { query }) => {
    asked.push(query.q);
    return { results: [HOUSE] };
  };
  await openSearch();
  for (const text of ['ус', 'усач', 'усачева 11 ']) type(text);

  await press(/Nearest number: No. 11 not found/);

  expect(asked).toEqual(['усачева 11']);
  await waitFor(() => expect(mapView().zoom).toBeGreaterThanOrEqual(MAP_ZOOMS.street));
  expect(screen.getByTestId('place-card')).toHaveTextContent(HOUSE.address, { exact: false });
  expect(mapView().lon).toBeCloseTo(HOUSE.lon, 3);
});

test('offline, saved spots are found, and ones that a sync brings join them', async () => {
  addSpot({ address: 'ул. Усачева, д. 29, к. 2' });
  await openSearch();
  await setOnline(false);
  type('Усачёва 29к2');
  expect(await screen.findByText('ул. Усачева, д. 29, к. 2')).toBeOnTheScreen();
  expect(screen.getByText(/Searching only what is saved/)).toBeOnTheScreen();

  addSpot({ address: 'Усачёва 31' });
  await setOnline(true);
  await sync();
  await press(/Усачёва 31/);
  expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

test('a failing server is not passed off as an address that does not exist', async () => {
  fakeServer.routes['GET /geocode'] = () => {
    throw new Refusal('internal', 'Failed');
  };
  await openSearch();
  type('Лесная');
  expect(await screen.findByText(/Searching only what is saved/)).toBeOnTheScreen();
  expect(await screen.findByText('Nothing found – try a street name')).toBeOnTheScreen();
});

test('a search that failed is asked again, and its warning goes', async () => {
  fakeServer.routes['GET /geocode'] = () => {
    fakeServer.routes['GET /geocode'] = () => ({ results: [HOUSE] });
    throw new Refusal('internal', 'Failed');
  };
  await openSearch();
  type('Усачёва 11');
  await screen.findByText(/Searching only what is saved/);
  expect(await screen.findByText(HOUSE.address, {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.queryByText(/Searching only what is saved/)).toBeNull();
});

test('with no signal, the pack gives a house to Search and its address to the form', async () => {
  const tiles = serveTiles();
  const house = { street: 'Плотников переулок', house: '10', ...MOSCOW_CENTRE };
  tiles.files = { houses: Buffer.from(await writeHouses(({ addHouse }) => addHouse(house))) };
  await renderApp({ driver: addDriver() });
  await act(() => pack.download({ onMobileData: true }));
  await setOnline(false);
  await restartApp();

  openTab('Search');
  type('Плотников 900');
  expect(await screen.findByText('No. 900 not found: showing the street')).toBeOnTheScreen();
  type('Плотников 10');
  expect(await screen.findByText('Плотников переулок, 10')).toBeOnTheScreen();
  expect(screen.queryByText(/To find houses offline/)).toBeNull();

  await navigate('SpotForm');
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '55.7525, 37.6156');
  expect(await screen.findByDisplayValue('Плотников переулок, 10')).toBeOnTheScreen();
});

test('markup and SQL are searched for and shown as plain text', async () => {
  addSpot({ address: MARKUP });
  await openSearch();
  type(MARKUP);
  expect(await screen.findByText(MARKUP)).toBeOnTheScreen();
});

test('a district is not called empty before the spots have been loaded', async () => {
  const spot = addSpot();
  await renderApp({ online: false });
  await navigate('District', { districtId: spot.districtId });
  expect(await screen.findByText('The spots are not on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText(/No spots in this district|0 spots/)).toBeNull();
  await setOnline(true);
  expect(await screen.findByText(spot.address)).toBeOnTheScreen();
});

test("a district has no pull on Android, where it would take the map's downward drags", async () => {
  const spot = addSpot();
  await renderApp();
  await navigate('District', { districtId: spot.districtId });
  await screen.findByText(spot.address);
  expect(screen.UNSAFE_queryAllByType(RefreshControl)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
