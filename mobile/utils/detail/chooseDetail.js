import { overlap, RADIANS } from '@free-parking-map/rules';
import { CELL_UNITS } from '@free-parking-map/rules/detail';
import { chooseLabels } from './chooseLabels';
import { positionOf, unitsPerPoint } from './frame';
import { coloursOf, gateReach, layerLooks } from './looks';

const MAX_SHAPES = 400;
// With too many shapes, those whose size times this is least give way. Other kinds count 10.
const WORTH = { path: 0.1, siding: 0.1, grass: 0.2, building: 2, driveway: 3, land: Infinity };

/** Hides the enlarged tile. Neighbours overlap a little, or a seam would show. */
function landOf({ x, y }, { bounds }) {
  const [left, top] = [x, y].map((at, side) => Math.max(bounds[side], at * CELL_UNITS - 1));
  const [right, bottom] = [x, y].map((at, side) =>
    Math.min(bounds[side + 2], (at + 1) * CELL_UNITS + 1),
  );
  const parts = [[left, top, right, top, right, bottom, left, bottom]];
  return { id: `${[left, top, right, bottom]}`, kind: 'land', bounds, parts };
}

function barOf({ id, x, y, angle }, zoom) {
  const reach = gateReach(zoom) * unitsPerPoint(zoom);
  const [across, down] = [Math.cos(angle * RADIANS) * reach, Math.sin(angle * RADIANS) * reach];
  return {
    id: `${id}/${zoom}`,
    kind: 'gate',
    bounds: [x - reach, y - reach, x + reach, y + reach],
    parts: [[x - across, y - down, x + across, y + down]],
  };
}

function shapesInFrame(frame, cells, kinds) {
  const found = cells.map((cell) => landOf(cell, frame));
  for (const { shapes, labels } of cells) {
    const bars = labels.filter(({ kind }) => kind === 'gate').map((at) => barOf(at, frame.zoom));
    for (const shape of shapes.concat(bars)) {
      if (overlap(shape.bounds, frame.bounds) && kinds.has(shape.kind)) found.push(shape);
    }
  }
  return found;
}

const worthOf = ({ kind, bounds }) =>
  (WORTH[kind] ?? 10) * (bounds[2] - bounds[0] + bounds[3] - bounds[1] + 1);

/** A shape costs one for each layer that draws it. Roads lose their edges before any shape goes. */
function withinBudget(shapes, allLooks, budget) {
  const costsIn = (looks) => {
    const costs = {};
    for (const { kind } of looks) costs[kind] = (costs[kind] ?? 0) + 1;
    return costs;
  };
  const fits = (costs) => shapes.reduce((sum, { kind }) => sum + costs[kind], 0) <= budget;
  if (fits(costsIn(allLooks))) return { shapes, looks: allLooks };

  const looks = allLooks.filter(({ isEdge }) => !isEdge);
  const costs = costsIn(looks);
  let left = budget;
  const best = shapes
    .map((shape) => ({ shape, worth: worthOf(shape) }))
    .sort((one, other) => other.worth - one.worth || 0)
    .filter(({ shape }) => (left -= costs[shape.kind]) >= 0);
  return { shapes: best.map(({ shape }) => shape), looks };
}

// A shape is the same object from one frame to the next, so a map redraws only what is new.
const drawn = new WeakMap();

function draw(shape) {
  if (!drawn.has(shape)) {
    const parts = shape.parts.map((part) => {
      const positions = [];
      for (let at = 0; at < part.length; at += 2)
        positions.push(positionOf(part[at], part[at + 1]));
      return positions;
    });
    drawn.set(shape, { id: shape.id, parts });
  }
  return drawn.get(shape);
}

/**
 * What to draw in `frame`, as plain data for any map. `cells` are decoded, each with its `x` and `y`.
 *
 *   layers  from the bottom up, `{ id, fill?, stroke?, width?, shapes: [{ id, parts }] }`. A part is a
 *           list of `[lat, lon]`: a line, or with a `fill` an outline and then its holes.
 *   labels  `{ id, kind, lat, lon, text, angle, size, width, height, colour, halo?, plate? }`
 */
export function chooseDetail(frame, cells, isNight) {
  const colours = coloursOf(isNight);
  const allLooks = layerLooks(frame.zoom, colours);
  const found = shapesInFrame(frame, cells, new Set(allLooks.map(({ kind }) => kind)));
  const { shapes, looks } = withinBudget(found, allLooks, MAX_SHAPES * frame.screens);
  const byKind = {};
  for (const shape of shapes) (byKind[shape.kind] ??= []).push(draw(shape));
  return {
    layers: looks
      .filter(({ kind }) => byKind[kind])
      .map(({ kind, isEdge, ...look }) => ({ ...look, shapes: byKind[kind] })),
    labels: chooseLabels(frame, cells, colours),
  };
}
