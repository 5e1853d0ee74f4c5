import { routeLinks } from '../utils/map/navigatorLinks';

/** A browser cannot tell whether an app's link worked, so it goes straight to the website. */
export async function openRoute(navigator, position) {
  window.open(routeLinks(navigator, position).web, '_blank', 'noopener,noreferrer');
}
