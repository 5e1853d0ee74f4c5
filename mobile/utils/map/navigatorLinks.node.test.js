import { parseCoordinates } from '@free-parking-map/rules';
import { NAVIGATORS, routeLinks } from './navigatorLinks';

test.each(NAVIGATORS)('the links written for %s read back', (navigator) => {
  const position = { lat: 55.731245, lon: 37.587401 };
  for (const platform of ['ios', 'android']) {
    for (const link of Object.values(routeLinks(navigator, position, platform))) {
      expect(parseCoordinates(link)).toEqual({ position });
    }
  }
});
