// The part of the world for which detail is drawn. It is measured in the units of rules/detail.js.
import { latOfY, lonOfX, TILE_POINTS, xOfLon, yOfLat } from '@free-parking-map/rules';
import { CELL_UNITS, CELL_ZOOM } from '@free-parking-map/rules/detail';
import { MAP_ZOOMS } from '../map/mapView';

const WORLD_UNITS = CELL_UNITS * 2 ** CELL_ZOOM;
// A native map reports zoom 16 as a little more or less.
const FIRST_ZOOM = MAP_ZOOMS.street - 0.25;
// In points. The frame moves in steps, so that a small pan redraws nothing.
const STEP = 64;
// How far it reaches past the screen, by zoom: the closer, the fewer shapes that takes.
const MARGINS = { 16: 0, 17: 64, 18: 192, 19: 256 };
const PHONE_AREA = 430 * 932;

export const unitsPerPoint = (zoom) => WORLD_UNITS / (TILE_POINTS * 2 ** zoom);
export const positionOf = (x, y) => [latOfY(y / WORLD_UNITS), lonOfX(x / WORLD_UNITS)];

/**
 * `{ zoom, bounds, screens }` for a map of `size` points, or null when it is too far out.
 * `bounds` is `[left, top, right, bottom]`, and `screens` how many phones the map would cover.
 */
export function frameOfView(view, { width, height }) {
  if (view.zoom < FIRST_ZOOM) return null;
  const zoom = Math.min(MAP_ZOOMS.max, Math.round(view.zoom));
  const [x, y] = [xOfLon(view.lon) * WORLD_UNITS, yOfLat(view.lat) * WORLD_UNITS];
  const step = STEP * unitsPerPoint(zoom);
  const [across, down] = [width, height].map(
    (side) => (side / 2) * unitsPerPoint(view.zoom) + MARGINS[zoom] * unitsPerPoint(zoom),
  );
  const bounds = [
    ...[x - across, y - down].map((edge) => Math.floor(edge / step) * step),
    ...[x + across, y + down].map((edge) => Math.ceil(edge / step) * step),
  ];
  return { zoom, bounds, screens: Math.max(1, (width * height) / PHONE_AREA) };
}

/** The `{ x, y }` of each cell that the frame meets. */
export function cellsOfFrame({ bounds }) {
  const [left, top, right, bottom] = bounds.map((edge) => edge / CELL_UNITS);
  const cells = [];
  for (let y = Math.floor(top); y < bottom; y++) {
    for (let x = Math.floor(left); x < right; x++) cells.push({ x, y });
  }
  return cells;
}
