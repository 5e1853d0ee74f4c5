import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet } from 'react-native';
import { http } from '../../api/http';
import { files } from '../../device/files';
import { pack } from '../../stores/map/pack';
import { markPoint, showOnMap, useMapStore } from '../../stores/map/view';
import { useSettings } from '../../stores/settings';
import { box, detailFiles, inCell, label, YARD } from '../../testing/detailCells';
import { dragMapTo, maps, mapView } from '../../testing/doubles/maps';
import { fill } from '../../testing/forms';
import {
  addDriver,
  addSpot,
  navigate,
  renderApp,
  restartApp,
  setOnline,
} from '../../testing/renderApp';
import { serveTiles } from '../../testing/steps';

const MIDDLE = inCell(2048, 2048);
const HIDDEN = { includeHiddenElements: true };
const propsOf = (testID) => screen.getAllByTestId(testID)[0].props;
const download = () => act(() => pack.download({ onMobileData: false }));
let tiles;

function expectBottomUp(...testIDs) {
  const levels = testIDs.map((testID) =>
    screen.getAllByTestId(testID).map(({ props }) => props.level),
  );
  for (let at = 1; at < levels.length; at++) {
    expect(Math.max(...levels[at - 1])).toBeLessThan(Math.min(...levels[at]));
  }
}

beforeEach(() => {
  tiles = Object.assign(serveTiles(), { files: detailFiles() });
});
afterEach(() => jest.restoreAllMocks());

test('close up, the same detail is drawn from the server and, with no signal, from the pack', async () => {
  const drawn = async () => {
    await screen.findByText('12', HIDDEN);
    return screen.getAllByTestId(/^shape-/).map(({ props: { level, ...props } }) => props);
  };
  await renderApp();
  dragMapTo({ ...MIDDLE, zoom: 15 });
  expect(tiles.downloads).toEqual([]);
  dragMapTo({ ...MIDDLE, zoom: 18 });
  const online = await drawn();
  expect(propsOf('online-layer')).toMatchObject({
    urlTemplate: expect.stringMatching(/\.png\?v=first$/),
    maximumNativeZ: 15,
  });

  await download();
  tiles.answer = () => Promise.reject(new Error('Airplane mode'));
  await setOnline(false);
  await restartApp();
  expect(await drawn()).toEqual(online);
  dragMapTo({ ...MIDDLE, zoom: 19 });
  expect(propsOf('pack-layer').farthestZoom).toBeLessThanOrEqual(15);
});

test('shapes keep their order over the tiles through pans, nightfall and a new tile layer', async () => {
  tiles.files = detailFiles({ ...YARD, shapes: [...YARD.shapes, box('parking', 2700, 2000, 50)] });
  await renderApp();
  await download();
  await setOnline(false);
  dragMapTo({ ...MIDDLE, zoom: 18 });
  await screen.findByTestId('shape-gate');
  dragMapTo({ ...inCell(2300, 2048), zoom: 18 });
  await waitFor(() => expect(screen.getAllByTestId('shape-parking')).toHaveLength(2));
  const shapes = ['land', 'parking', 'building', 'street'].map((id) => `shape-${id}`);
  expectBottomUp('pack-layer', ...shapes);
  act(() => void useSettings.setState({ colorScheme: 'dark' }));
  await setOnline(true);
  await screen.findByTestId('online-layer');
  expectBottomUp('pack-layer', 'online-layer', 'night-shade', ...shapes);
});

test("a pin over a house's number takes the tap", async () => {
  const spot = addSpot(inCell(2100, 2100));
  await renderApp();
  dragMapTo({ ...MIDDLE, zoom: 18 });
  const number = await screen.findByTestId('label-house');
  const pin = screen.getByTestId(`pin-${spot.id}`);
  expect(number.props.zIndex).toBeLessThan(pin.props.zIndex);
  // iOS gives a tap to whichever frame it finds first, and Android draws only what is in the frame.
  const { width } = StyleSheet.flatten(number.props.children.props.style);
  expect(width > 1).toBe(Platform.OS === 'android');
  expect(within(number).queryByText('12')).toBeNull();
  fireEvent.press(pin);
  expect(useMapStore.getState().selectedId).toBe(spot.id);
});

test('markers have titles for VoiceOver alone, since a tap shows a title in a bubble', async () => {
  const spot = addSpot(MIDDLE);
  const titles = () => [`pin-${spot.id}`, 'label-house'].map((testID) => propsOf(testID).title);
  AccessibilityInfo.addEventListener.mockClear();
  await renderApp();
  dragMapTo({ ...MIDDLE, zoom: 18 });
  await screen.findByTestId('label-house');
  expect(titles()).toEqual([undefined, undefined]);

  const turn = (isOn) =>
    AccessibilityInfo.addEventListener.mock.calls
      .filter(([event]) => event === 'screenReaderChanged')
      .forEach(([, listener]) => act(() => listener(isOn)));
  turn(true);
  expect(titles()).toEqual(
    Platform.OS === 'ios' ? [expect.stringMatching(/^\w.+, \w/), '12'] : [undefined, undefined],
  );
  turn(false);
  expect(titles()).toEqual([undefined, undefined]);
});

test('a name lies on its upright street, in its halo', async () => {
  const labels = [label('street', 'Кленовая ул.', 2048, 2048, { angle: 90 })];
  tiles.files = detailFiles({ ...YARD, labels });
  await renderApp();
  dragMapTo({ ...MIDDLE, zoom: 18 });
  const frame = (await screen.findByTestId('label-street')).props.children;
  const [outer, inner] = [frame, frame.props.children].map(({ props }) =>
    StyleSheet.flatten(props.style),
  );
  // Android widens its snapshot to hold each view as it lies unturned, and anchors the middle of that.
  const isInFrame =
    inner.left + inner.width <= outer.width && inner.top + inner.height <= outer.height;
  expect(isInFrame).toBe(Platform.OS === 'android');
  // iOS draws no shadow without an offset.
  expect(screen.getByText('Кленовая ул.', HIDDEN)).toHaveStyle({
    textShadowOffset: { width: 0, height: 0 },
  });
});

test('the flag lies over the pins, and passes a tap on to the one under it, or to the map', async () => {
  const spot = addSpot(MIDDLE);
  await renderApp();
  dragMapTo({ ...MIDDLE, zoom: 16 });
  act(() => markPoint(inCell(2300, 2048)));
  fireEvent.press(await screen.findByTestId('searched-place'));
  expect(useMapStore.getState()).toMatchObject({ selectedId: null, pressedPoint: null });

  act(() => markPoint(inCell(2048, 1950)));
  const flag = await screen.findByTestId('searched-place');
  expect(flag.props.zIndex).toBeGreaterThan(propsOf(`pin-${spot.id}`).zIndex);
  fireEvent.press(flag);
  expect(useMapStore.getState().selectedId).toBe(spot.id);
});

test("the form's low map opens as close as it asks, and moves when the keyboard leaves it no room", async () => {
  await renderApp({ driver: addDriver() });
  maps.height = 300;
  await navigate('SpotForm');
  expect(mapView().zoom).toBeCloseTo(17);
  maps.height = 0;
  await fill('Coordinates', '55.7, 37.6');
  expect(mapView()).toEqual({ lat: 55.7, lon: 37.6, zoom: expect.closeTo(17) });
});

test("a district's list does not detach its map when that is scrolled out of view", async () => {
  const { districtId } = addSpot();
  await renderApp();
  await navigate('District', { districtId });
  const list = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((one) => within(one).queryByTestId('district-map'));
  expect(list.props.removeClippedSubviews).toBe(false);
});

test('with no server address, the map opens with no online layer', async () => {
  jest.replaceProperty(http.defaults, 'baseURL', undefined);
  await renderApp();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(screen.queryByTestId('online-layer')).toBeNull();
});

test('the pins of the new view come although the map does not report its move, and the next drag is heard', async () => {
  const spot = addSpot(MIDDLE);
  await renderApp();
  dragMapTo({ lat: 55.6, lon: 37.6, zoom: 16 });
  expect(screen.queryByTestId(`pin-${spot.id}`)).toBeNull();
  maps.swallowsMoves = true;
  act(() => showOnMap(MIDDLE));
  expect(await screen.findByTestId(`pin-${spot.id}`)).toBeOnTheScreen();
  dragMapTo({ lat: 55.6, lon: 37.6 });
  expect(useMapStore.getState().view.lat).toBe(55.6);
});

test("the pack's layer is mounted once, and every new layer gets painted", async () => {
  tiles.answer = (url, count) => (count > 10 ? { status: 500 } : undefined);
  await renderApp();
  await download();
  const layer = screen.getByTestId('pack-layer');
  const { urlTemplate } = layer.props;
  tiles.answer = () => undefined;
  await download();
  await setOnline(false);
  expect(layer).toBeOnTheScreen();
  expect(layer.props.urlTemplate).not.toBe(urlTemplate);
  await waitFor(() => expect(layer.props.isPainted).toBe(true));
  await setOnline(true);
  await waitFor(() => expect(propsOf('online-layer').isPainted).toBe(true));
  expect(layer).toBeOnTheScreen();
});

test("Android's map does not open on a tile that a power cut left empty", async () => {
  const tile = 'tiles/first/10/618/320';
  await renderApp();
  await download();
  await files.write(tile, new Uint8Array());
  await restartApp();
  expect(screen.getByTestId('pack-layer')).toBeOnTheScreen();
  expect(await files.exists(tile)).toBe(Platform.OS === 'ios');
});
