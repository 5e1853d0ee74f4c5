// What a map's link points at. Each reader lists the parts that can name a target, the strongest
// first, and the first one present decides: a route to a name must not pass for the map's centre.
const NO_POSITION = '';
const LINK =
  /(?:\b[a-z]+:\/\/|\bgeo:|\bgoogle\.navigation:|\b(?:[a-z\d-]+\.)+[a-z]{2,}[/?])[^\s<>«»]+/g;
const DECIMAL_PAIR = /(-?\d+\.\d+) ?, ?(-?\d+\.\d+)/;

const lastOf = (list, separator) => list?.split(separator).at(-1);
/** A route with one stop has only a start. */
const routeEnd = (stops, separator) =>
  stops && (stops.includes(separator) ? lastOf(stops, separator) : NO_POSITION);
const joined = (lat, lon) => lat && lon && `${lat},${lon}`;
const ifPair = (text) => (/^[ns]?[-\d .,°'"nsew]+$/.test(text ?? '') ? text : undefined);
const noPositionIf = (namesTarget) => (namesTarget ? NO_POSITION : undefined);

/** Yandex and 2GIS mostly put longitude first. */
function lonFirst(text) {
  const [, lon, lat] = text?.match(DECIMAL_PAIR) ?? [];
  return text && (joined(lat, lon) ?? NO_POSITION);
}

/** OpenStreetMap's and OsmAnd's "zoom/lat/lon". */
const viewInHash = (hash) => joined(...(hash.match(/\d\/(-?[\d.]+)\/(-?[\d.]+)/)?.slice(1) ?? []));

const yandex = ({ path, params }) => [
  joined(params.lat_to, params.lon_to),
  routeEnd(params.rtext, '~'),
  noPositionIf(params.lat_from),
  lonFirst(params['whatshere[point]'] ?? params['poi[point]'] ?? params['panorama[point]']),
  noPositionIf(params.pt?.includes('~')),
  lonFirst(params.pt),
  joined(params.lat, params.lon),
  params.text,
  path.match(/\/search\/([^/]*)/)?.[1],
  noPositionIf(/\/(org|house|geo|stops|routes|streets|category|-)\//.test(path)),
  noPositionIf(params.oid ?? params.ouri ?? params['poi[uri]'] ?? params.um),
  lonFirst(params.ll),
];

function twoGis({ path, params }) {
  return [
    lonFirst(routeEnd(path.match(/\/points\/([^/]*)/)?.[1], '|')),
    lonFirst(path.match(/\/to\/([^/]*)/)?.[1]),
    noPositionIf(/\/(directions|routesearch)\b/.test(path)),
    lonFirst(path.match(/\/(?:geo|firm|inside|station|stop)\/(.*?)(?:\/center\/|$)/)?.[1]),
    path.match(/\/search\/([^/]*)/)?.[1],
    // Any other thing that is named by its number.
    noPositionIf(/\/\d{6,}(\/|$)/.test(path)),
    lonFirst(params.m ?? path.match(DECIMAL_PAIR)?.[0]),
  ];
}

function googleRouteEnd(path) {
  const stops = path.match(/\/dir\/(.*?)(?:\/@|\/data=|\/?$)/)?.[1];
  if (!stops) return noPositionIf(/\/dir\b/.test(path));
  // Each stop has a block that begins with "!1m", and a named one may have its position in it.
  const named = lonFirst(
    path.match(/!2m2!1d([\d.-]+!2d[\d.-]+)(?!.*!1m)/)?.[1].replace('!2d', ','),
  );
  const end = lastOf(stops, '/').replace(/^'(.*)'$/, '$1');
  return stops.includes('/') ? (ifPair(end) ?? named ?? NO_POSITION) : NO_POSITION;
}

const google = ({ path, params }) => [
  params.destination ?? lastOf(params.daddr, ' to:'),
  noPositionIf(params.saddr),
  googleRouteEnd(path),
  joined(...(path.match(/.*!3d([\d.-]+)!4d([\d.-]+)/)?.slice(1) ?? [])),
  params.query ?? params.q,
  path.match(/\/(?:place|search)\/([^/]*)/)?.[1],
  noPositionIf(params.cid ?? params.ftid ?? params.mid ?? path.includes('!1s0x')),
  params.viewpoint ?? params.ll ?? params.center ?? path.match(/\/@([\d.-]+,[\d.-]+)/)?.[1],
];

// Here `ll` is the pin, and `q` its label.
const apple = ({ params }) => [
  params.daddr ?? params.destination,
  noPositionIf(params.saddr ?? params.source),
  params.coordinate ?? ifPair(params.q) ?? params.ll,
  params.q ?? params.query ?? params.address,
  noPositionIf(params.auid ?? params['place-id']),
  params.center ?? params.sll,
];

const openStreetMap = ({ path, params, hash }) => [
  routeEnd(params.route, ';'),
  params.to,
  joined(params.mlat, params.mlon),
  params.marker ?? params.query,
  joined(params.lat, params.lon),
  noPositionIf(/\/(directions|node|way|relation|note)\b/.test(path)),
  viewInHash(hash),
];

const osmAnd = ({ params, hash }) => [
  params.finish ?? params.end,
  noPositionIf(params.start),
  params.pin,
  joined(params.lat, params.lon),
  viewInHash(hash),
];

// "geo:0,0" stands for no position.
const geoPoint = (path) => path.match(DECIMAL_PAIR)?.[0].replace(/^0\.0+,0\.0+$/, NO_POSITION);

// A name in `q` is searched for around the point, unless brackets make it the point's label.
const geoUri = ({ path, params }) => [
  params.q?.match(DECIMAL_PAIR)?.[0] ?? ifPair(params.q),
  noPositionIf(/^[^(]/.test(params.q ?? '')),
  geoPoint(path),
];

const READERS = [
  [/^geo:/, geoUri],
  [/^yandex\w+:|\b(yandex\.|ya\.ru)/, yandex],
  [/^dgis:|\b2gis\./, twoGis],
  [/^comgooglemaps:|\bgoogle\./, google],
  [/^maps:|\bapple\b/, apple],
  [/\b(openstreetmap|osm)\./, openStreetMap],
  [/\bosmand\./, osmAnd],
];

function decode(text) {
  const spaced = text.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spaced).toLowerCase();
  } catch {
    return spaced;
  }
}

/** By hand, since React Native's URL class cannot take an app's scheme apart. */
function partsOf(link) {
  const [address, hash = ''] = link.replace(/^google\.navigation:/, '$&?').split('#');
  const [path, query = ''] = address.split('?');
  const params = query.split(/&(?:amp;)?/).map((param) => param.split('=').map(decode));
  return { path: decode(path), params: Object.fromEntries(params), hash };
}

function targetOf(link) {
  const [site] = link.match(/^(?:[a-z]+:\/\/)?[^/?#]*/);
  const read = READERS.find(([pattern]) => pattern.test(site))?.[1];
  const target = read?.(partsOf(link)).find((part) => part !== undefined) ?? NO_POSITION;
  // A position may come with a label: "loc:55.7,37.6", "55.7,37.6 (Home)" or "Home@55.7,37.6".
  return target.replace(/^loc:|^.*@| ?\(.*/g, '');
}

/**
 * Takes lower-case text. `targets` has, for each link in it, what that points at: a position with
 * latitude first, a name, or ''. `geoPoints` has the point of each "geo:" link, target or not, and
 * `rest` is the text around the links.
 */
export function readMapLinks(text) {
  // A link that was decoded on its way here has a space after a comma.
  const whole = text.replace(/([=/@:]-?\d+\.\d+,) (?=-?\d)/g, '$1');
  const links = whole.match(LINK) ?? [];
  return {
    targets: links.map((link) => targetOf(link.replace(/[.,;:!?)\]]+$/, ''))),
    geoPoints: links.flatMap(
      (link) => (link.startsWith('geo:') && geoPoint(partsOf(link).path)) || [],
    ),
    rest: whole.replace(LINK, ' '),
  };
}
