const yandexRoute = (lat, lon) => `?rtext=~${lat},${lon}&rtt=auto`;
const yandexWeb = (lat, lon) => `https://yandex.ru/maps/${yandexRoute(lat, lon)}`;
// 2GIS alone puts longitude first.
const twoGisRoute = (lat, lon) => `2gis.ru/routeSearch/rsType/car/to/${lon},${lat}`;

const LINKS = {
  yandexNavigator: (lat, lon) => ({
    app: `yandexnavi://build_route_on_map?lat_to=${lat}&lon_to=${lon}`,
    web: yandexWeb(lat, lon),
  }),
  yandexMaps: (lat, lon) => ({
    app: `yandexmaps://maps.yandex.ru/${yandexRoute(lat, lon)}`,
    web: yandexWeb(lat, lon),
  }),
  twoGis: (lat, lon) => ({
    app: `dgis://${twoGisRoute(lat, lon)}`,
    web: `https://${twoGisRoute(lat, lon)}`,
  }),
  system: (lat, lon, platform) => ({
    // Without `q`, Android's maps centre on the point but mark nothing to drive to.
    app: platform === 'ios' ? `maps://?daddr=${lat},${lon}` : `geo:${lat},${lon}?q=${lat},${lon}`,
    web: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`,
  }),
};

export const NAVIGATORS = Object.keys(LINKS);

/** The links that open a route to `position`: in the navigator's `app`, and on the `web`. */
export function routeLinks(navigator, { lat, lon }, platform) {
  return LINKS[navigator](lat.toFixed(6), lon.toFixed(6), platform);
}
