import { createDistrictLocator, isInMoscow, isInRings } from '../../rules/index.js';
import { districtIdOf, shortName } from '../geo/districtNames.js';
import { pointOf } from '../geo/lines.js';
import {
  areaOf,
  middleOfPolygon,
  polygonOfRegion,
  regionOfPolygon,
  regionOfRings,
  removeOverlaps,
} from '../geo/polygons.js';
import { nameOf } from './tags.js';

const MOSCOW_OKTMO = '45';
const idOf = (boundary) => districtIdOf(boundary.name) || `osm-${boundary.id}`;
const holds = (boundary, point) => boundary.isComplete && isInRings(point, boundary.rings);

/** The okrug of a district of Moscow, or undefined for another region's district. */
function findOkrug(boundary, point, { city, okrugs, current, locateCurrent }) {
  if (!isInMoscow(point) || (city && !holds(city, point))) return undefined;
  const okrug =
    okrugs.find(({ members }) =>
      members.some(({ type, ref }) => type === 'relation' && ref === boundary.id),
    ) ?? okrugs.find((candidate) => holds(candidate, point));
  if (okrug) return shortName(okrug.name);

  // A small extract has no whole okrug, so the district's own tags and the current ones decide.
  const { tags, name } = boundary;
  const here = current.find(({ id }) => id === locateCurrent(point));
  const namesake = current.find(({ id }) => id === idOf(boundary));
  const oktmo = tags.oktmo ?? tags['oktmo:user'];
  const region = tags['addr:region'];
  const isSaidMoscow = oktmo ? oktmo.startsWith(MOSCOW_OKTMO) : region && region === 'Москва';
  // Only Moscow calls its units of this level «район».
  const looksLikeMoscow = here && (namesake || /район/iu.test(name));
  if (!city && !(isSaidMoscow ?? looksLikeMoscow)) return undefined;
  return (namesake ?? here)?.okrug ?? 'Москва';
}

function readDistricts(boundaries, context) {
  const found = new Map();
  for (const boundary of boundaries) {
    const region = regionOfRings(boundary.rings);
    const polygon = polygonOfRegion(region);
    const okrug = polygon && findOkrug(boundary, pointOf(middleOfPolygon(polygon)), context);
    if (!okrug) continue;
    const id = found.has(idOf(boundary)) ? `${idOf(boundary)}-${boundary.id}` : idOf(boundary);
    found.set(id, { id, name: shortName(boundary.name), okrug, approximate: false, region });
  }
  // The smaller goes first, since an enclave is often not cut out of the district around it.
  return [...found.values()].sort((one, other) => areaOf(one.region) - areaOf(other.region));
}

/**
 * The districts after an import, none overlapping, and how many came from the extract. A current
 * district stays where the extract has nothing whole to put in its place.
 */
export function mergeDistricts(allBoundaries, current) {
  const atLevel = (level) =>
    allBoundaries
      .map((boundary) => ({ ...boundary, name: nameOf(boundary.tags) }))
      .filter(({ name, tags }) => name && tags.admin_level === level)
      .sort((one, other) => one.id - other.id);
  const city = atLevel('4').find(({ name, isComplete }) => isComplete && name === 'Москва');
  const okrugs = atLevel('5').filter(({ name }) => /административный округ/iu.test(name));
  const imported = readDistricts(
    atLevel('8').filter(({ isComplete }) => isComplete),
    { city, okrugs, current, locateCurrent: createDistrictLocator(current) },
  );
  if (imported.length === 0) return { districts: current, importedCount: 0 };

  const importedIds = new Set(imported.map(({ id }) => id));
  const namedIds = new Set(atLevel('8').map(idOf));
  // An extract of the whole city names every district that still exists.
  const kept = current
    .filter(({ id }) => !importedIds.has(id) && (!city || namedIds.has(id)))
    .map(({ polygon, ...district }) => ({ ...district, region: regionOfPolygon(polygon) }));
  const candidates = [...imported, ...kept];
  const regions = removeOverlaps(candidates.map(({ region }) => region));
  const districts = candidates.flatMap(({ region, ...district }, index) => {
    const isReplaced = !namedIds.has(district.id) && areaOf(regions[index]) < areaOf(region) / 2;
    const polygon = !isReplaced && polygonOfRegion(regions[index]);
    return polygon ? [{ ...district, polygon }] : [];
  });
  return { districts, importedCount: districts.filter(({ id }) => importedIds.has(id)).length };
}
