import { boxAround, isSamePlace, SAME_PLACE_METRES } from '../../rules/index.js';

// Wider than the distance within which places are the same, in both directions.
const CELL_DEGREES = 0.001;

const REASONS = {
  active: `within ${SAME_PLACE_METRES} m of a spot`,
  hidden: `within ${SAME_PLACE_METRES} m of a spot that is hidden`,
  listed: `within ${SAME_PLACE_METRES} m of a listed spot that a moderator removed or moved`,
};

// Each branch has a spatial index of its own.
const SELECT_NEARBY = `
  SELECT wanted.at, near.*
  FROM json_to_recordset($1::text::json)
    AS wanted (at int, south float8, west float8, north float8, east float8),
  LATERAL (SELECT box(point(west, south), point(east, north)) AS area) around,
  LATERAL (
    SELECT lat, lon, status FROM spots WHERE status = 'active' AND point(lon, lat) <@ area
    UNION ALL SELECT lat, lon, status FROM spots
      WHERE status = 'hidden' AND point(lon, lat) <@ area
    UNION ALL SELECT lat, lon, 'listed' FROM listed_places WHERE point(lon, lat) <@ area
  ) near
  ORDER BY near.status`;

/** For each place, why the database has no room for it, or undefined. */
export async function findTakenPlaces(db, places) {
  const boxes = places.map((place, at) => ({ at, ...boxAround(place, SAME_PLACE_METRES) }));
  const reasons = [];
  for (const near of await db.query(SELECT_NEARBY, [JSON.stringify(boxes)])) {
    if (isSamePlace(places[near.at], near)) reasons[near.at] ??= REASONS[near.status];
  }
  return reasons;
}

/** The places that earlier rows of the same list have taken. */
export function createRowPlaces() {
  const cells = new Map();
  const cellOf = (lat, lon) =>
    `${Math.floor(lat / CELL_DEGREES)} ${Math.floor(lon / CELL_DEGREES)}`;
  return {
    add(place) {
      const { south, west, north, east } = boxAround(place, SAME_PLACE_METRES);
      const corners = [south, north].flatMap((lat) => [cellOf(lat, west), cellOf(lat, east)]);
      for (const cell of new Set(corners)) cells.set(cell, [...(cells.get(cell) ?? []), place]);
    },
    reasonFor(place) {
      const near = cells.get(cellOf(place.lat, place.lon))?.find((one) => isSamePlace(one, place));
      return near && `${REASONS.active} (row ${near.row})`;
    },
  };
}
