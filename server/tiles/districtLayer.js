import { MOSCOW_CENTRE, polygonParts } from '../../rules/index.js';
import { innerPosition, polygonOfRegion, regionOfPolygon, unite } from '../geo/polygons.js';

const polygonOfAll = (districts) =>
  polygonOfRegion(unite(districts.map(({ polygon }) => regionOfPolygon(polygon))));

/** Adds the city, its okrugs and its districts. Without streets, district names stay up close. */
export function addDistricts(map, districts, { hasStreets }) {
  map.addPointName('capital', 'Москва', [MOSCOW_CENTRE.lon, MOSCOW_CENTRE.lat]);
  for (const okrug of new Set(districts.map((district) => district.okrug))) {
    const polygon = polygonOfAll(districts.filter((district) => district.okrug === okrug));
    map.addPointName('okrug', okrug, innerPosition(polygon));
  }
  for (const { name, polygon } of districts) {
    const rings = polygonParts(polygon).flat();
    const position = innerPosition(polygon);
    map.addShape('moscow', rings);
    map.addShape('border', rings);
    map.addPointName('district', name, position);
    if (!hasStreets) map.addPointName('loneDistrict', name, position);
  }
}
