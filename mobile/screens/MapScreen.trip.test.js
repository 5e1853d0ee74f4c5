import { northOf } from '@free-parking-map/rules/testing/places';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, Platform, TextInput } from 'react-native';
import { showOnMap, showSpotsOnMap } from '../stores/map/view';
import { dragMapTo, longPressMapAt, mapView } from '../testing/doubles/maps';
import { openTab, press, see } from '../testing/forms';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
} from '../testing/renderApp';
import { boxOfView } from '../utils/map/mapView';

const HOUSE = { lat: 55.7312, lon: 37.5874, label: 'Фрунзенская набережная, 8' };
const northOfHouse = (metres) => northOf(HOUSE, metres);
const card = () => within(screen.getByTestId('place-card'));
const pinOf = ({ id }) => screen.queryByTestId(`pin-${id}`);
const tapPin = (spot) => act(async () => void fireEvent.press(pinOf(spot)));

async function searchFor(text) {
  await act(async () => openTab('Search'));
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), text);
}

test('a destination outlasts "My location" and a restart, until it is cleared', async () => {
  addSpot({ ...northOfHouse(300), address: 'Двор' });
  await renderApp();
  act(() => showOnMap(HOUSE));
  await press('My location');
  await restartApp();
  expect(card().getByText(HOUSE.label)).toBeOnTheScreen();
  expect(await card().findByText(/^300.m from the destination · ~5.min.walk/)).toBeOnTheScreen();

  await press('Take the address off the map');
  await restartApp();
  expect(screen.queryByTestId('place-card')).toBeNull();
  await act(async () => openTab('Search'));
  await press(HOUSE.label);
  expect(card().getByText(HOUSE.label)).toBeOnTheScreen();
});

test('a pin that is already on the map rises over the others while it is suggested', async () => {
  const spot = addSpot(northOfHouse(30));
  await renderApp();
  act(() => showOnMap(HOUSE));
  await card().findByText(spot.address);
  dragMapTo({ ...HOUSE, zoom: 17 });
  const level = () => pinOf(spot).props.zIndex;
  const usual = level();
  dragMapTo({ ...HOUSE, zoom: 14 });
  await waitFor(() => expect(level()).toBeGreaterThan(usual));
  await press('Take the address off the map');
  expect(level()).toBe(usual);
});

test('a row and its preview give the same distance, and the preview has the heart', async () => {
  addSpot({ ...northOfHouse(100), address: 'Двор', description: 'Через арку.\nПосле семи пусто.' });
  await renderApp();
  act(() => showOnMap(HOUSE));
  await press(/100.m from the destination/);
  const preview = within(await screen.findByTestId('spot-preview'));
  expect(preview.getByText(/^100.m from the destination/)).toBeOnTheScreen();
  expect(preview.getByText('Через арку. После семи пусто.')).toBeOnTheScreen();
  expect(preview.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

test('on a small phone the preview sets the address smaller, so that its number fits', async () => {
  const spot = addSpot(northOfHouse(0));
  await renderApp();
  await tapPin(spot);
  const address = () => within(screen.getByTestId('spot-preview')).getByText(spot.address);
  expect(address()).toHaveStyle({ fontSize: 20 });
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: 320, height: 568 } }));
  expect(address()).toHaveStyle({ fontSize: 16 });
  act(() => Dimensions.set({ window }));
});

test('Search takes a pasted position, and says what is wrong with one that it cannot use', async () => {
  await renderApp();
  await searchFor('Я тут https://yandex.ru/maps/-/CDabc');
  await see(/^This link holds no coordinates/);
  await searchFor('59.9, 30.3');
  await see('This point is outside Moscow.');
  await searchFor('37.5874, 55.7312');
  await see(/wrong way round/);
  await searchFor('geo:55.7312,37.5874?q=Кафе');
  await see(/searches near this point/);
  await searchFor('7 с 1');
  await see('Nothing found – try a street name');

  await searchFor(`${'Жду тебя! '.repeat(30)}maps://?saddr=55.7,37.5&daddr=55.7312,37.5874`);
  await press(/Park near this position/);
  expect(card().getByText('55.73120, 37.58740')).toBeOnTheScreen();
  expect(screen.getByTestId('searched-place').props.coordinate.latitude).toBe(HOUSE.lat);
});

test('after a restart an active filter comes first, and "Show all" clears every one', async () => {
  const street = addSpot({ ...northOfHouse(0), kind: 'street' });
  await renderApp();
  await tapPin(street);
  await press('Near a park', 'checkbox');
  expect(pinOf(street)).toBeNull();

  await restartApp();
  const chips = within(screen.getByLabelText('Filters')).getAllByRole('checkbox');
  expect(chips[1]).toHaveAccessibleName('Near a park');
  await navigate('Nearby');
  await press('Needs a check', 'checkbox');
  expect(screen.getByText('Needs a check · Near a park')).toBeOnTheScreen();
  await press('Show all');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('All');
  await see(street.address);
});

test('a set of spots stands alone on the map, as a filter', async () => {
  const [mine, other] = [addSpot(northOfHouse(0)), addSpot(northOfHouse(90))];
  await renderApp();
  await press('Near a park', 'checkbox');
  act(() => showSpotsOnMap({ ids: [mine.id], title: 'My favourites' }));
  expect(within(screen.getByTestId('active-filters')).getByText('My favourites')).toBeTruthy();
  expect([pinOf(mine), pinOf(other)].map(Boolean)).toEqual([true, false]);
  await press('Show all');
  expect(pinOf(other)).toBeOnTheScreen();
});

test('at street zoom only spots that overlap are a cluster, and a tap parts them', async () => {
  const [one, other, third] = [0, 22, 85].map((metres) =>
    addSpot({ ...northOfHouse(metres), allowDuplicate: true }),
  );
  await renderApp();
  dragMapTo({ ...HOUSE, zoom: 16 });
  expect(pinOf(third)).toBeOnTheScreen();
  const cluster = await screen.findByTestId('cluster');
  await act(async () => void fireEvent.press(cluster));
  expect([pinOf(one), pinOf(other)].map(Boolean)).toEqual([true, true]);
});

test('the buttons zoom by one step, and open the legend', async () => {
  await renderApp();
  dragMapTo({ ...HOUSE, zoom: 14 });
  await press('Zoom in');
  await press('Zoom in');
  await press('Zoom out');
  expect(mapView().zoom).toBeCloseTo(15);
  await press('What the pins mean');
  expect(screen.getByRole('heading', { name: 'What the pins mean' })).toBeOnTheScreen();
});

test('a destination shows its best spots as pins, and a far one does not take the map out', async () => {
  const [best] = [250, 290, 1900].map((metres) => addSpot(northOfHouse(metres)));
  await renderApp();
  act(() => showOnMap(HOUSE));
  await card().findByText(/^250.m from the destination/);
  expect(await screen.findByTestId(`pin-${best.id}`)).toBeOnTheScreen();
  expect(Math.round(mapView().zoom)).toBeGreaterThanOrEqual(15);
});

test('the buttons zoom about a destination that is in view, and otherwise about the middle', async () => {
  await renderApp();
  act(() => showOnMap(HOUSE));
  dragMapTo({ ...HOUSE, lon: HOUSE.lon + 0.004, zoom: 15 });
  await press('Zoom in');
  await press('Zoom in');
  expect(mapView().lon).toBeCloseTo(HOUSE.lon + 0.001, 5);

  dragMapTo({ ...HOUSE, lon: 37.7, zoom: 15 });
  await press('Zoom in');
  expect(mapView().lon).toBeCloseTo(37.7, 5);
});

test('a long press offers to park near the point, or to add a spot there', async () => {
  fakeServer.routes['GET /reverse'] = () => ({ address: 'улица Ефремова, 2', districtId: null });
  await renderApp({ driver: addDriver() });
  longPressMapAt(northOfHouse(0));
  await see('Near улица Ефремова, 2');
  await press('Park near here');
  expect(card().getByText('Near улица Ефремова, 2')).toBeOnTheScreen();

  longPressMapAt({ lat: 55.7, lon: 37.5 });
  await press('Add a spot here');
  expect(await screen.findByDisplayValue('55.70000, 37.50000')).toBeOnTheScreen();
});

test('the map moves the point of a long press from under its card, and stays for one in the clear', async () => {
  await renderApp();
  dragMapTo({ ...HOUSE, zoom: 15 });
  longPressMapAt(northOfHouse(0));
  await see('Park near here');
  expect(mapView().lat).toBeCloseTo(HOUSE.lat, 5);

  const { height, width } = Dimensions.get('window');
  const { south } = boxOfView(mapView(), { width, height: height - 2 * 200 });
  longPressMapAt({ lat: south, lon: HOUSE.lon });
  await waitFor(() => expect(mapView().lat).toBeLessThan(south));
});

test('a map that Android would detach is unmounted, and comes back where it was', async () => {
  const spot = addSpot(northOfHouse(0));
  await renderApp();
  dragMapTo({ ...HOUSE, zoom: 15 });
  await navigate('SpotDetail', { spotId: spot.id });
  const hidden = screen.queryAllByTestId('map', { includeHiddenElements: true });
  expect(hidden).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  await press('Back');
  expect(mapView()).toMatchObject({ lat: expect.closeTo(HOUSE.lat), zoom: expect.closeTo(15) });
  expect(pinOf(spot)).toBeOnTheScreen();
});

describe('after a dispute, the next best spot', () => {
  async function dispute(spot) {
    await navigate('SpotDetail', { spotId: spot.id });
    await press('Now paid or forbidden');
    return within(await screen.findByTestId('next-best'));
  }

  test('is for the same destination, however far its spots are', async () => {
    const [first] = [5000, 6500, -6000].map((metres) => addSpot(northOfHouse(metres)));
    await renderApp({ driver: addDriver() });
    act(() => showOnMap(HOUSE));
    expect(await (await dispute(first)).findByText(/^6.km from the destination/)).toBeTruthy();
  });

  test('is near the disputed one when the destination is from another trip', async () => {
    const [elsewhere] = [9000, 9200, 100, 200, 300].map((metres) => addSpot(northOfHouse(metres)));
    await renderApp({ driver: addDriver() });
    act(() => showOnMap(HOUSE));
    expect(await (await dispute(elsewhere)).findByText(/^200.m from the spot you/)).toBeTruthy();
  });
});
