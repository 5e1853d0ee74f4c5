import { median } from '../../rules/collections.js';
import { MOSCOW_CENTRE, polygonParts } from '../../rules/index.js';
import { middleOfPolygon } from '../geo/polygons.js';

/** Adds the city, its okrugs and its districts. Without streets, borders and names stay up close. */
export function addDistricts(map, districts, { hasStreets }) {
  const middlesByOkrug = new Map(districts.map(({ okrug }) => [okrug, []]));
  for (const { name, okrug, polygon } of districts) {
    const rings = polygonParts(polygon).flat();
    const middle = middleOfPolygon(polygon);
    middlesByOkrug.get(okrug).push(middle);
    map.addShape('moscow', rings);
    map.addShape(hasStreets ? 'border' : 'loneBorder', rings);
    map.addPointName('district', name, middle);
    if (!hasStreets) map.addPointName('loneDistrict', name, middle);
  }
  for (const [okrug, middles] of middlesByOkrug) {
    const position = [0, 1].map((axis) => median(middles.map((middle) => middle[axis])));
    map.addPointName('okrug', okrug, position);
  }
  map.addPointName('capital', 'Москва', [MOSCOW_CENTRE.lon, MOSCOW_CENTRE.lat]);
}
