import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { pack } from '../../stores/map/pack';
import { callFromPage, killPage, pageProps } from '../../testing/doubles/domWebView';
import { maps } from '../../testing/doubles/maps';
import { press } from '../../testing/forms';
import { addDriver, addSpot, renderApp } from '../../testing/renderApp';
import { serveTiles } from '../../testing/steps';
import { pass, takeOverTheClock } from '../../testing/system';

const PLACE = { lat: 55.81, lon: 37.61 };
const drawings = () => JSON.parse(pageProps().drawingsText);
const hasNoKey = () => jest.replaceProperty(Constants.expoConfig.extra, 'hasGoogleMapsKey', false);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

if (Platform.OS === 'ios') {
  test("iOS draws Apple's map, with no Google key", async () => {
    hasNoKey();
    await renderApp();
    expect(screen.getByTestId('map')).toBeTruthy();
    expect(screen.queryByTestId('map-page')).toBeNull();
  });
} else {
  test('with no Google key, the page shows the clusters and pins, and takes their taps', async () => {
    hasNoKey();
    const spot = addSpot(PLACE);
    addSpot({ ...PLACE, lat: PLACE.lat + 0.003 });
    await renderApp();
    expect(screen.queryByTestId('map')).toBeNull();
    const [cluster] = drawings();
    expect(cluster).toMatchObject({ label: '2 spots', picture: { type: 'cluster' } });

    await callFromPage('onMarkerPress', cluster.marker);
    const { target } = pageProps().move;
    expect(target.zoom).toBeGreaterThan(14);
    await callFromPage('onSettle', { ...target, byGesture: false });
    await callFromPage('onMarkerPress', drawings().find(({ id }) => id === spot.id).marker);
    expect(await screen.findByText(spot.address)).toBeTruthy();
  });

  test("the page reads the pack's files, and comes back to its place after Android kills it", async () => {
    hasNoKey();
    const tiles = serveTiles();
    await renderApp();
    await act(() => pack.download({ onMobileData: false }));
    const tile = tiles.downloads.join().match(/\/tiles(\/\d+\/\d+\/\d+)\.png/)[1];
    expect(await callFromPage('uriOfFile', pageProps().sources.pack.dir + tile)).toMatch(/^file:/);

    await callFromPage('onSettle', { ...PLACE, zoom: 15, byGesture: true });
    await killPage();
    await waitFor(() => expect(pageProps().move.target).toEqual({ ...PLACE, zoom: 15 }));
  });

  test('a native map that does not become ready gives way to the page, in the form too', async () => {
    takeOverTheClock();
    maps.becomesReady = false;
    await renderApp({ driver: addDriver() });
    await pass(5000);
    expect(screen.getByTestId('map-page')).toBeTruthy();

    await press('Add a spot');
    expect(screen.queryByTestId('map')).toBeNull();
    await callFromPage('onSettle', { ...PLACE, zoom: 17, byGesture: true });
    expect(await screen.findByDisplayValue('55.81000, 37.61000')).toBeTruthy();
  });
}
