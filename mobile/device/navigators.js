import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { routeLinks } from '../utils/map/navigatorLinks';

/** Opens a route in the navigator's app, or on its website if the app is not installed. */
export function openRoute(navigator, position) {
  const { app, web } = routeLinks(navigator, position, Platform.OS);
  // Unlike canOpenURL, this needs no list of schemes in the app's manifest.
  return openURL(app).catch(() => openURL(web));
}
