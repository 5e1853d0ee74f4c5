import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openRoute } from './navigators';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const SPOT = { lat: 55.72412, lon: 37.5634123456 };
const YANDEX_WEB = 'https://yandex.ru/maps/?rtext=~55.724120,37.563412&rtt=auto';
const SYSTEM_APP = {
  ios: 'maps://?daddr=55.724120,37.563412',
  android: 'geo:55.724120,37.563412?q=55.724120,37.563412',
};

describe.each([
  [
    'yandexNavigator',
    'yandexnavi://build_route_on_map?lat_to=55.724120&lon_to=37.563412',
    YANDEX_WEB,
  ],
  ['yandexMaps', 'yandexmaps://maps.yandex.ru/?rtext=~55.724120,37.563412&rtt=auto', YANDEX_WEB],
  [
    'twoGis',
    'dgis://2gis.ru/routeSearch/rsType/car/to/37.563412,55.724120',
    'https://2gis.ru/routeSearch/rsType/car/to/37.563412,55.724120',
  ],
  [
    'system',
    SYSTEM_APP[Platform.OS],
    'https://www.google.com/maps/dir/?api=1&destination=55.724120,37.563412',
  ],
])('%s', (navigator, app, web) => {
  beforeEach(() => openURL.mockReset().mockResolvedValue(true));

  test('opens its app', async () => {
    await openRoute(navigator, SPOT);
    expect(openURL.mock.calls).toEqual([[app]]);
  });

  test('falls back to the web when its app is not installed', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await openRoute(navigator, SPOT);
    expect(openURL.mock.calls).toEqual([[app], [web]]);
  });
});
