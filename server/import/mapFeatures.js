import { positionOf } from './addresses.js';
import {
  areaKindOf,
  cleanText,
  directionOf,
  isMetroEntrance,
  isStreet,
  landmarkKindOf,
  lineKindOf,
  nameOf,
} from './tags.js';

const NAMED_AREAS = { park: 'parkName', wood: 'parkName', water: 'waterName' };
const WAYS_WITH_GATES = ['driveway', 'street', 'tertiary'];
const WAYS_WITH_ARROWS = [...WAYS_WITH_GATES, 'secondary', 'primary', 'link', 'motorway'];

function addLine(map, kind, { tags, lines, gates }) {
  const name = (isStreet(tags) || kind === 'river') && nameOf(tags);
  const direction = WAYS_WITH_ARROWS.includes(kind) && directionOf(tags);
  map.addShape(kind, lines);
  if (name) map.addLineName(kind, name, lines);
  if (direction) map.addOneWay(direction > 0 ? lines : lines.map((line) => line.toReversed()));
  if (WAYS_WITH_GATES.includes(kind)) for (const gate of gates) map.addMark('gate', gate);
}

/** Adds to the map what an element of the extract shows there, if anything. */
export function addMapFeatures(map, element) {
  const { tags, lines, rings } = element;
  const lineKind = lines && lineKindOf(tags);
  const areaKind = !lineKind && rings?.length > 0 && areaKindOf(tags);
  const name = nameOf(tags);
  if (lineKind) addLine(map, lineKind, element);
  if (areaKind) map.addShape(areaKind, rings);
  if (name && NAMED_AREAS[areaKind]) map.addAreaName(NAMED_AREAS[areaKind], name, rings);

  const landmarkKind = name && landmarkKindOf(tags);
  const position = landmarkKind && positionOf(element);
  if (position) map.addPointName(landmarkKind, name, position);
  if (element.position && isMetroEntrance(tags)) {
    map.addMark('entrance', element.position, /^\d{1,2}$/.test(tags.ref) ? tags.ref : '');
  }
  const house = areaKind === 'building' && cleanText(tags['addr:housenumber']);
  if (house) map.addMark('house', positionOf(element), house);
}
