import { createCanvas } from '@napi-rs/canvas';
import { overlap, TILE_POINTS, TILE_SIZE_PX } from '../../rules/index.js';
import { readRecords } from './cells.js';
import { drawDot, drawLabels } from './drawLabels.js';
import { encodePng } from './palette.js';
import { boundsOf, pad, tileBounds, unitsPerPoint } from './plane.js';
import {
  AREAS,
  atZoom,
  COLOURS,
  EDGE_WIDTH,
  GATE_RADIUS,
  isShapeShown,
  labelSize,
  LINES,
} from '../../rules/mapStyle.js';

// How far outside a tile, in points, a shape or a label can still matter to it.
const SHAPE_REACH = 20;
const LABEL_REACH = 200;

const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
context.scale(TILE_SIZE_PX / TILE_POINTS, TILE_SIZE_PX / TILE_POINTS);
Object.assign(context, { lineCap: 'round', lineJoin: 'round' });

function selectRecords(tile, cell) {
  const within = (points) => pad(tileBounds(tile), points * unitsPerPoint(tile.z));
  const [shapeBounds, labelBounds] = [within(SHAPE_REACH), within(LABEL_REACH)];
  const shapes = Object.fromEntries(Object.keys({ ...AREAS, ...LINES }).map((kind) => [kind, []]));
  const shown = new Set(Object.keys(shapes).filter((kind) => isShapeShown(kind, tile.z)));
  const found = { shapes, labels: [], houses: [], gates: [] };
  for (const record of cell ? readRecords(cell) : []) {
    const { kind, zoom, parts } = record;
    const isNear = (bounds) => overlap(boundsOf(parts), bounds);
    if (zoom > 0) {
      if (zoom === tile.z && isNear(labelBounds)) found.labels.push(record);
    } else if (kind === 'house') {
      if (labelSize(kind, tile.z) > 0 && isNear(labelBounds)) found.houses.push(record);
    } else if (kind === 'gate') {
      if (atZoom(GATE_RADIUS, tile.z) > 0 && isNear(shapeBounds)) found.gates.push(parts[0][0]);
    } else if (shown.has(kind) && isNear(shapeBounds)) {
      shapes[kind].push(parts);
    }
  }
  return found;
}

function trace(parts, toTile) {
  context.beginPath();
  for (const part of parts) {
    context.moveTo(...toTile(part[0]));
    for (let index = 1; index < part.length; index++) context.lineTo(...toTile(part[index]));
  }
}

function drawAreas(shapes, zoom, toTile) {
  for (const [kind, { fill, edge, edgeFrom }] of Object.entries(AREAS)) {
    context.fillStyle = COLOURS[fill];
    if (edge) Object.assign(context, { strokeStyle: COLOURS[edge], lineWidth: EDGE_WIDTH });
    for (const rings of shapes[kind]) {
      trace(rings, toTile);
      context.fill('evenodd');
      if (zoom >= edgeFrom) context.stroke();
    }
  }
}

function drawLines(shapes, zoom, toTile) {
  function stroke(kind, colour, lineWidth) {
    if (shapes[kind].length === 0) return;
    trace(shapes[kind].flat(), toTile);
    Object.assign(context, { strokeStyle: COLOURS[colour], lineWidth }).stroke();
  }
  const styles = Object.entries(LINES).map(([kind, style]) => ({
    ...style,
    kind,
    width: atZoom(style.width, zoom),
  }));
  const roads = styles.filter(({ edge }) => edge);
  for (const line of styles.filter(({ edge }) => !edge)) stroke(line.kind, line.stroke, line.width);
  // All edges go under all surfaces, so that roads flow into each other at junctions.
  for (const { kind, edge, edgeFrom, width } of roads) {
    if (zoom >= edgeFrom) stroke(kind, edge, width + 2 * EDGE_WIDTH);
  }
  for (const road of roads) stroke(road.kind, road.stroke, road.width);
}

/** A tile as a PNG, from its cell's data if it has any. */
export function drawTile(tile, cell) {
  const [left, top] = tileBounds(tile);
  const unit = unitsPerPoint(tile.z);
  const toTile = ([x, y]) => [(x - left) / unit, (y - top) / unit];
  const found = selectRecords(tile, cell);

  context.fillStyle = COLOURS.land;
  context.clearRect(0, 0, TILE_POINTS, TILE_POINTS);
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  drawAreas(found.shapes, tile.z, toTile);
  drawLines(found.shapes, tile.z, toTile);
  for (const gate of found.gates) {
    drawDot(context, toTile(gate), atZoom(GATE_RADIUS, tile.z), 'faintText');
  }
  drawLabels(context, found, tile.z, toTile);
  return encodePng(context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data);
}
