export const CREDIT_LINKS = {
  osm: 'https://www.openstreetmap.org/copyright',
  districts: 'https://gis-lab.info/qa/moscow-atd.html',
  mapbox: 'https://www.mapbox.com/about/maps/',
  improve: 'https://apps.mapbox.com/feedback/',
  fonts: 'https://openfontlicense.org',
  icons: 'https://ionic.io/ionicons',
};
