// What OpenStreetMap's tags mean to this map. The kinds are those of rules/mapStyle.js.

const invert = (valuesByKind) =>
  new Map(
    Object.entries(valuesByKind).flatMap(([kind, values]) =>
      values.split(' ').map((value) => [value, kind]),
    ),
  );

const ROADS = invert({
  motorway: 'motorway trunk',
  primary: 'primary',
  link: 'motorway_link trunk_link primary_link',
  secondary: 'secondary',
  tertiary: 'tertiary secondary_link tertiary_link',
  street: 'residential unclassified living_street road',
  driveway: 'service',
  pedestrian: 'pedestrian',
  path: 'footway path steps cycleway track',
});

// The first key that matches decides.
const AREAS = Object.entries({
  natural: invert({ water: 'water', wood: 'wood', park: 'scrub wetland heath' }),
  waterway: invert({ water: 'riverbank' }),
  amenity: invert({ parking: 'parking', park: 'grave_yard' }),
  leisure: invert({ park: 'park golf_course', grass: 'garden pitch stadium common' }),
  landuse: invert({
    water: 'reservoir basin',
    wood: 'forest',
    park: 'cemetery recreation_ground',
    grass: 'grass meadow village_green',
    industry: 'industrial railway garages',
  }),
  aeroway: invert({ industry: 'aerodrome' }),
});

const WATERWAYS = invert({ river: 'river canal', stream: 'stream' });
const SETTLEMENTS = invert({ city: 'city', town: 'town', village: 'village hamlet' });
const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'chain', 'bollard', 'block'];

const isSet = (value) => value !== undefined && value !== 'no';

const isOutOfSight = (tags) =>
  isSet(tags.indoor) || tags.location === 'underground' || tags.parking === 'underground';

/** One line of text that the database can store, or undefined. */
export const cleanText = (text) =>
  text
    ?.replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, 255)
    .toWellFormed() || undefined;

export const nameOf = (tags) => cleanText(tags['name:ru'] ?? tags.name);

export const isGate = (tags) => GATES.includes(tags.barrier);

export const isMetroEntrance = (tags) => tags.railway === 'subway_entrance';

export function areaKindOf(tags) {
  if (isOutOfSight(tags)) return undefined;
  if (isSet(tags.building)) return tags.layer?.startsWith('-') ? undefined : 'building';
  if (tags.highway === 'pedestrian' && (tags.area === 'yes' || tags.type)) return 'square';
  for (const [key, kinds] of AREAS) if (kinds.has(tags[key])) return kinds.get(tags[key]);
  return undefined;
}

export function lineKindOf(tags) {
  if (isOutOfSight(tags) || tags.area === 'yes') return undefined;
  const isTunnel = isSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const road = ROADS.get(tags.highway);
  if (road === 'path' || road === 'pedestrian') {
    return isTunnel || ['sidewalk', 'crossing'].includes(tags.footway) ? undefined : road;
  }
  if (road) return isTunnel ? 'tunnel' : road;
  if (isTunnel) return undefined;
  if (tags.railway === 'rail') return tags.service ? 'siding' : 'railway';
  if (tags.aeroway === 'runway') return 'runway';
  return WATERWAYS.get(tags.waterway);
}

/** The kind of a thing that is shown by its name at a point. */
export function landmarkKindOf(tags) {
  if (tags.railway === 'station' && (tags.station === 'subway' || tags.subway === 'yes')) {
    return 'metro';
  }
  if (tags.railway === 'station' || tags.railway === 'halt') return 'station';
  return tags.shop === 'mall' ? 'mall' : SETTLEMENTS.get(tags.place);
}

/** Whether a driver could look this way up by its name. */
export const isStreet = (tags) => ROADS.has(tags.highway) && ROADS.get(tags.highway) !== 'path';

/** 1 along the way, -1 against it, 0 for two-way traffic. */
export function directionOf({ oneway, junction }) {
  if (oneway === '-1') return -1;
  return Number(oneway ? oneway === 'yes' : junction === 'roundabout');
}
