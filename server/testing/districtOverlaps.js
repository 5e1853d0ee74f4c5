import { intersect, regionOfPolygon } from '../geo/polygons.js';

/** The pairs of ids whose polygons share any ground. */
export function findOverlaps(districts) {
  const regions = districts.map(({ polygon }) => regionOfPolygon(polygon));
  return districts.flatMap(({ id }, index) =>
    districts
      .slice(0, index)
      .filter((_, other) => intersect(regions[index], regions[other]).length > 0)
      .map((other) => [id, other.id]),
  );
}
