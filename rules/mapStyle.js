// The look of the map, for the server's tiles and the app's detail. Sizes are in screen points, of
// which a tile has 256 a side.
import { TILE_ZOOMS } from './tiles.js';

// Raise this with any change to how stored cells are drawn: it renews caches and offline packs.
export const STYLE_VERSION = 1;

export const COLOURS = {
  land: '#edece8',
  industry: '#e7e5e2',
  grass: '#dfebd8',
  park: '#d4e7cd',
  wood: '#c8dfc2',
  water: '#b7d8ec',
  parking: '#e0e2ee',
  square: '#f6f5f2',
  building: '#d9d5cc',
  buildingEdge: '#c9c4ba',
  road: '#ffffff',
  roadEdge: '#d6d3cb',
  throughRoad: '#fff6dc',
  mainRoad: '#fde5a9',
  motorway: '#f8d184',
  mainRoadEdge: '#e8c887',
  railway: '#b9b6b8',
  border: '#c0b5d9',
  text: '#45434a',
  faintText: '#5e5a54',
  districtText: '#5b4d8c',
  parkText: '#3d6b3e',
  waterText: '#2f6288',
  metro: '#c2413d',
};

/** A value that runs evenly between those given for some zooms, and is 0 before the first. */
export function atZoom(stops, zoom) {
  let [below, above] = [zoom, zoom];
  while (below > 0 && !stops[below]) below--;
  while (above <= TILE_ZOOMS.max && !stops[above]) above++;
  if (below === above || !stops[below] || !stops[above]) return stops[below] ?? 0;
  return stops[below] + ((stops[above] - stops[below]) * (zoom - below)) / (above - below);
}

// Areas and lines are painted in the order given.
export const AREAS = {
  moscow: { fill: 'square', from: 8, to: 10 },
  industry: { fill: 'industry', from: 12 },
  park: { fill: 'park', from: 9 },
  wood: { fill: 'wood', from: 8 },
  square: { fill: 'square', from: 15 },
  grass: { fill: 'grass', from: 16 },
  water: { fill: 'water', from: 8 },
  parking: { fill: 'parking', from: 15 },
  building: { fill: 'building', from: 15, edge: 'buildingEdge', edgeFrom: 16 },
};

const road = (width, edgeFrom) => ({ stroke: 'road', width, edge: 'roadEdge', edgeFrom });
const mainRoad = (stroke, width) => ({ stroke, width, edge: 'mainRoadEdge', edgeFrom: 9 });

export const LINES = {
  stream: { stroke: 'water', width: { 14: 0.75, 18: 3 } },
  river: { stroke: 'water', width: { 8: 0.75, 12: 1.5, 15: 3, 18: 8 } },
  border: { stroke: 'border', width: { 11: 0.5, 13: 0.75 }, to: 13 },
  loneBorder: { stroke: 'border', width: { 8: 0.3, 11: 0.75, 14: 1.5 } },
  runway: { stroke: 'roadEdge', width: { 10: 1, 14: 8, 16: 30 } },
  path: { stroke: 'square', width: { 16: 1, 18: 2.5 } },
  siding: { stroke: 'roadEdge', width: { 16: 0.75, 18: 1.25 } },
  railway: { stroke: 'railway', width: { 11: 0.4, 15: 0.75, 18: 1.5 } },
  tunnel: { stroke: 'square', width: { 13: 1.5, 15: 3.5, 18: 10 } },
  pedestrian: { stroke: 'square', width: { 14: 1.5, 16: 4, 18: 10 } },
  driveway: road({ 15: 2, 16: 3, 17: 5, 18: 9 }, 16),
  street: road({ 13: 1, 14: 2.25, 15: 4.5, 16: 7, 17: 11, 18: 18 }, 15),
  tertiary: road({ 12: 1, 13: 2, 14: 3.75, 15: 6, 16: 9, 17: 14, 18: 23 }, 14),
  link: mainRoad('mainRoad', { 13: 1, 15: 3.5, 16: 5.5, 18: 15 }),
  secondary: {
    ...road({ 11: 0.9, 12: 1.6, 13: 3, 14: 4.75, 15: 7, 16: 10.5, 17: 16, 18: 27 }, 12),
    stroke: 'throughRoad',
  },
  primary: mainRoad('mainRoad', {
    9: 0.1,
    10: 0.6,
    12: 1.75,
    13: 3,
    15: 7.5,
    16: 11,
    17: 18,
    18: 30,
  }),
  motorway: mainRoad('motorway', { 8: 1.25, 11: 2, 13: 3.5, 15: 8, 16: 12, 17: 19, 18: 32 }),
};
export const EDGE_WIDTH = 0.5;

const streetName = (from) => ({
  size: { [from]: 9.5, 16: 10.5, 18: 12 },
  weight: 500,
  colour: 'text',
  isAlongLine: true,
});
const landmarkName = (size, colour) => ({ size, weight: 500, colour });

// Labels claim their room in the order given. `to` is the last zoom, and `icon` the icon's colour.
export const LABELS = {
  capital: { size: { 8: 14, 9: 16 }, to: 9, weight: 600, colour: 'districtText' },
  city: { size: { 8: 10, 12: 13 }, to: 13, weight: 600, colour: 'text' },
  okrug: { size: { 10: 10 }, to: 10, weight: 600, colour: 'districtText' },
  metro: { size: { 13: 9, 15: 10, 18: 12 }, weight: 600, colour: 'text', icon: 'metro' },
  district: { size: { 11: 9, 13: 12 }, to: 13, weight: 600, colour: 'districtText' },
  loneDistrict: { size: { 14: 13 }, weight: 600, colour: 'districtText' },
  town: { size: { 9: 9, 13: 12 }, to: 13, weight: 500, colour: 'text' },
  motorway: streetName(12),
  primary: streetName(13),
  secondary: streetName(13),
  station: { ...landmarkName({ 14: 9, 18: 11 }, 'faintText'), icon: 'faintText' },
  tertiary: streetName(14),
  river: { size: { 12: 9.5, 18: 12 }, weight: 500, colour: 'waterText', isAlongLine: true },
  street: streetName(15),
  pedestrian: streetName(15),
  driveway: streetName(16),
  village: { ...landmarkName({ 12: 9, 15: 11 }, 'faintText'), to: 15 },
  parkName: landmarkName({ 11: 9, 18: 12 }, 'parkText'),
  waterName: landmarkName({ 11: 9, 18: 12 }, 'waterText'),
  mall: landmarkName({ 15: 9, 18: 11 }, 'districtText'),
  oneWay: { size: { 16: 9, 18: 13 }, weight: 500, colour: 'railway', isAlongLine: true },
  house: { size: { 16: 8.5, 18: 11.5 }, weight: 500, colour: 'faintText' },
};

export const GATE_RADIUS = { 16: 1.5, 18: 3 };

export function labelSize(kind, zoom) {
  const { size, to = Infinity } = LABELS[kind];
  return zoom > to ? 0 : atZoom(size, zoom);
}

export function isShapeShown(kind, zoom) {
  const { from, to = Infinity, width } = AREAS[kind] ?? LINES[kind];
  return zoom <= to && (width ? atZoom(width, zoom) > 0 : zoom >= from);
}
