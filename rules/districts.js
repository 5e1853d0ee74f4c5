import { distanceMetres, isInBox } from './geo.js';
import { MOSCOW_CENTRE } from './limits.js';

// A part that is this much smaller than the largest is an outlying plot.
const LEAST_SHARE = 0.2;

/** A GeoJSON Polygon or MultiPolygon as a list of parts, each an outer ring and its holes. */
export function polygonParts({ type, coordinates }) {
  return type === 'Polygon' ? [coordinates] : coordinates;
}

/** The box around `[lon, lat]` positions. */
export function boxOfPositions(positions) {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lon, lat] of positions) {
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
  }
  return box;
}

/**
 * The box around the part that people mean by a district's name: of its larger parts, the nearest
 * to the centre. Kuntsevo's largest is a stud farm 30 km out.
 */
export function districtBox(district) {
  const boxes = polygonParts(district.polygon).map(([outer]) => boxOfPositions(outer));
  const sizeOf = ({ south, west, north, east }) => (north - south) * (east - west);
  const metresOut = ({ south, west, north, east }) =>
    distanceMetres({ lat: (south + north) / 2, lon: (west + east) / 2 }, MOSCOW_CENTRE);
  const least = Math.max(...boxes.map(sizeOf)) * LEAST_SHARE;
  return boxes
    .filter((box) => sizeOf(box) >= least)
    .sort((one, other) => metresOut(one) - metresOut(other))[0];
}

/** By the even-odd rule, under which a point on a shared border belongs to one side only. */
export function isInRings({ lat, lon }, rings) {
  let inside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from[1] > lat === to[1] > lat) continue;
      // Always from the southern end, so that both neighbours round the crossing alike.
      const [low, high] = from[1] < to[1] ? [from, to] : [to, from];
      const crossing = low[0] + ((lat - low[1]) / (high[1] - low[1])) * (high[0] - low[0]);
      if (lon < crossing) inside = !inside;
    }
  }
  return inside;
}

/** Gives a function from a point to the id of its district, or null. */
export function createDistrictLocator(districts) {
  const parts = districts.flatMap(({ id, polygon }) =>
    polygonParts(polygon).map((rings) => ({ id, rings, box: boxOfPositions(rings[0]) })),
  );
  return (point) =>
    parts.find(({ box, rings }) => isInBox(point, box) && isInRings(point, rings))?.id ?? null;
}

/** The bundled GeoJSON in the shape of GET /districts. */
export function readDistrictCollection({ features }) {
  const districts = features.map(({ id, properties, geometry }) => ({
    id,
    ...properties,
    polygon: geometry,
  }));
  return { districts, approximate: districts.some((district) => district.approximate) };
}
