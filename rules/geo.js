import { MOSCOW_BOX, SAME_PLACE_METRES } from './limits.js';

const EARTH_RADIUS_METRES = 6371008.8;
/** In one degree. */
export const RADIANS = Math.PI / 180;

export function isInBox({ lat, lon }, box) {
  return lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
}

export const boxesMeet = (one, other) =>
  one.west <= other.east &&
  other.west <= one.east &&
  one.south <= other.north &&
  other.south <= one.north;

export function isInMoscow(point) {
  return isInBox(point, MOSCOW_BOX);
}

export function distanceMetres(from, to) {
  const northing = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const easting = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine =
    northing ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * easting ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** The first of `points` that is nearest to `target`. */
export function nearestOf(points, target) {
  const distances = points.map((point) => distanceMetres(point, target));
  return points[distances.indexOf(distances.reduce((one, other) => Math.min(one, other)))];
}

/** A box that holds every point within `metres`, to narrow a search before measuring. */
export function boxAround({ lat, lon }, metres) {
  const latSpan = (metres * 1.001) / (EARTH_RADIUS_METRES * RADIANS);
  const lonSpan = latSpan / Math.cos(lat * RADIANS);
  return { south: lat - latSpan, west: lon - lonSpan, north: lat + latSpan, east: lon + lonSpan };
}

/** To the nearest point of `line`, a list of positions. */
export function metresToLine(point, line) {
  const squeeze = Math.cos(point.lat * RADIANS) ** 2;
  let least = Infinity;
  for (let at = 1; at < line.length; at++) {
    const from = line[at - 1];
    const north = line[at].lat - from.lat;
    const east = line[at].lon - from.lon;
    const along =
      ((point.lat - from.lat) * north + (point.lon - from.lon) * east * squeeze) /
      (north * north + east * east * squeeze || 1);
    const share = Math.max(0, Math.min(1, along));
    const foot = { lat: from.lat + north * share, lon: from.lon + east * share };
    least = Math.min(least, distanceMetres(point, foot));
  }
  return least;
}

export const isSamePoint = (one, other) => one.lat === other.lat && one.lon === other.lon;

export function isSamePlace(one, other) {
  return distanceMetres(one, other) <= SAME_PLACE_METRES;
}

/** The spots close enough to `place` to ask "Same place?", nearest first. */
export function findDuplicates(place, spots) {
  const box = boxAround(place, SAME_PLACE_METRES);
  return spots
    .filter((spot) => isInBox(spot, box) && spot.id !== place.id && isSamePlace(place, spot))
    .sort((one, other) => distanceMetres(place, one) - distanceMetres(place, other));
}

/** Those of the duplicates that the driver's answer to "Same place?" does not cover. */
export function findUnansweredDuplicates(place, spots, { allowDuplicate, distinctFrom }) {
  const isCovered = ({ id }) => allowDuplicate && (distinctFrom?.includes(id) ?? true);
  return findDuplicates(place, spots).filter((spot) => !isCovered(spot));
}
