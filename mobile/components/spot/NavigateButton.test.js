import { waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { press } from '../../testing/forms';
import { addSpot, navigate, renderApp } from '../../testing/renderApp';

const SPOT = { lat: 55.72412, lon: 37.5634123456 };
const YANDEX_WEB = 'https://yandex.ru/maps/?rtext=~55.724120,37.563412&rtt=auto';
const SYSTEM_APP = {
  ios: 'maps://?daddr=55.724120,37.563412',
  android: 'geo:55.724120,37.563412?q=55.724120,37.563412',
};

test.each([
  [
    'Yandex Navigator',
    'yandexnavi://build_route_on_map?lat_to=55.724120&lon_to=37.563412',
    YANDEX_WEB,
  ],
  ['Yandex Maps', 'yandexmaps://maps.yandex.ru/?rtext=~55.724120,37.563412&rtt=auto', YANDEX_WEB],
  [
    '2GIS',
    'dgis://2gis.ru/routeSearch/rsType/car/to/37.563412,55.724120',
    'https://2gis.ru/routeSearch/rsType/car/to/37.563412,55.724120',
  ],
  [
    'System maps',
    SYSTEM_APP[Platform.OS],
    'https://www.google.com/maps/dir/?api=1&destination=55.724120,37.563412',
  ],
])('%s opens its app, or its website if that is not installed', async (name, app, web) => {
  openURL.mockReset().mockResolvedValue(true);
  const { id: spotId } = addSpot(SPOT);
  await renderApp();
  await navigate('SpotDetail', { spotId });
  await press('Navigate');
  await press(name);
  await waitFor(() => expect(openURL.mock.calls).toEqual([[app]]));

  openURL.mockClear().mockRejectedValueOnce(new Error('Unable to open URL'));
  await press('Navigate');
  await waitFor(() => expect(openURL.mock.calls).toEqual([[app], [web]]));
});
