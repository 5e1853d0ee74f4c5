import { districtBox, isInBox, Refusal } from '@free-parking-map/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mapView } from '../testing/doubles/maps';
import { openTab, press } from '../testing/forms';
import { addSpot, fakeServer, navigate, renderApp, setOnline, sync } from '../testing/renderApp';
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
  await waitFor(() => expect(mapView().zoom).toBeCloseTo(MAP_ZOOMS.street, 0));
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
