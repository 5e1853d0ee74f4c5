// How detail looks. By day it has the colours and widths of the tiles, so that zoom 16 continues 15.
import { AREAS, atZoom, COLOURS, EDGE_WIDTH, LINES } from '@free-parking-map/rules/mapStyle';

const DAY = {
  ...COLOURS,
  parking: '#d5daf0',
  parkingText: '#3d4c8f',
  gate: '#8e3b38',
  halo: COLOURS.road,
  onSign: '#ffffff',
};

const NIGHT = {
  ...DAY,
  land: '#22222a',
  industry: '#26252c',
  grass: '#212d26',
  park: '#1f3026',
  wood: '#1c3324',
  water: '#1b3346',
  parking: '#2d3352',
  square: '#30303a',
  building: '#3a3943',
  buildingEdge: '#4d4c58',
  road: '#565666',
  roadEdge: '#17171d',
  throughRoad: '#5f5a52',
  mainRoad: '#6a5b3c',
  motorway: '#76602f',
  mainRoadEdge: '#17171d',
  railway: '#62606b',
  text: '#f2f0f6',
  faintText: '#d8d5df',
  districtText: '#cdc0f2',
  parkText: '#a3cfa4',
  waterText: '#9cc8ea',
  parkingText: '#b4c0f7',
  gate: '#ff9d94',
  halo: '#17171d',
};

export const coloursOf = (isNight) => (isNight ? NIGHT : DAY);

/** The first zoom of the kinds that would crowd zoom 16. */
const FIRST_ZOOMS = { path: 17, siding: 17 };
// The tiles' widths end at zoom 18.
const WIDER_AT_19 = 1.6;
const WALL_WIDTH = 0.75;

/** Half the length of a gate's bar, in points. */
export const gateReach = (zoom) => lineWidth(LINES.driveway, zoom) / 2 + 2.5;

const lineWidth = ({ width }, zoom) => atZoom(width, zoom) * (zoom > 18 ? WIDER_AT_19 : 1);

/** From the bottom up, `{ id, kind, fill?, stroke?, width? }`. An edge is a layer of its own. */
export function layerLooks(zoom, colours) {
  const isShown = ([kind]) => zoom >= (FIRST_ZOOMS[kind] ?? 0);
  const { building, ...areas } = AREAS;
  const lines = Object.entries(LINES).filter(isShown);
  const roads = lines.filter(([, { edge }]) => edge);
  const line = ([kind, style]) => ({
    id: kind,
    kind,
    stroke: colours[style.stroke],
    width: lineWidth(style, zoom),
  });
  const wall = { stroke: colours[building.edge], width: WALL_WIDTH };
  return [
    { id: 'land', kind: 'land', fill: colours.land },
    ...Object.entries(areas).map(([kind, { fill }]) => ({ id: kind, kind, fill: colours[fill] })),
    // Each piece's fill hides the wall along the other piece's cut.
    { id: 'cutWall', kind: 'cutBuilding', fill: wall.stroke, ...wall, width: 2 * WALL_WIDTH },
    { id: 'cutBuilding', kind: 'cutBuilding', fill: colours[building.fill] },
    { id: 'building', kind: 'building', fill: colours[building.fill], ...wall },
    ...lines.filter(([, { edge }]) => !edge).map(line),
    // All edges go under all surfaces, so that roads flow into each other at junctions.
    ...roads.map(([kind, style]) => ({
      id: `${kind}Edge`,
      kind,
      isEdge: true,
      stroke: colours[style.edge],
      width: lineWidth(style, zoom) + 3 * EDGE_WIDTH,
    })),
    ...roads.map(line),
    { id: 'gate', kind: 'gate', stroke: colours.gate, width: zoom > 17 ? 4 : 2.5 },
  ];
}

const NAME = { 16: 11, 17: 12, 18: 13, 19: 14 };
const NUMBER = { 16: 10, 17: 11, 18: 13, 19: 15 };

/**
 * Labels claim their room in this order. `sign` is the colour of a plate behind the text, and
 * `apart` how many points must lie between two that say the same.
 */
export const LABEL_LOOKS = {
  metro: { sizes: NAME, sign: 'metro', write: (name) => `М ${name}`.trim() },
  entrance: { sizes: NUMBER, sign: 'metro', write: (number) => `М${number}` },
  street: { sizes: NAME, colour: 'text', apart: 220 },
  station: { sizes: NAME, colour: 'faintText' },
  oneWay: { sizes: { 16: 12, 17: 14, 18: 17, 19: 20 }, colour: 'faintText', apart: 90 },
  parking: { sizes: NAME, colour: 'parkingText', write: () => 'P' },
  house: { sizes: NUMBER, colour: 'faintText' },
  mall: { sizes: NUMBER, colour: 'districtText' },
  parkName: { sizes: NUMBER, colour: 'parkText' },
  waterName: { sizes: NUMBER, colour: 'waterText', apart: 220 },
};
