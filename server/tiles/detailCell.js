// Turns a stored cell, which tiles are drawn from, into the detail that the app draws.
import { CELL_UNITS, CELL_ZOOM, encodeCell, SHAPE_KINDS } from '../../rules/detail.js';
import { remember } from '../../rules/collections.js';
import { overlap, RADIANS } from '../../rules/index.js';
import { AREAS, LABELS } from '../../rules/mapStyle.js';
import { joinLines, measureRing, simplifyLine } from '../geo/lines.js';
import { innerPosition, outlinesWithHoles } from '../geo/polygons.js';
import { cutLines, readRecords, SHAPE_MARGIN } from './cells.js';
import { boundsOf, measureLine, pad, tileBounds, unitsPerPoint, unitsPerTile } from './plane.js';

const FIRST_ZOOM = 16;
const STORED_PER_UNIT = unitsPerTile(CELL_ZOOM) / CELL_UNITS;
const CELL = [0, 0, CELL_UNITS, CELL_UNITS];
const STORED_REACH = pad(CELL, (SHAPE_MARGIN * unitsPerPoint(CELL_ZOOM)) / STORED_PER_UNIT);
// In units. What a driver steers by keeps its corners; the edge of a wood need not.
const TOLERANCES = { building: 1, parking: 1, driveway: 1, other: 2 };
// About 200 m², or ten cars.
const SMALLEST_SIGNED_CAR_PARK = 1800;

const NAMES = ['metro', 'station', 'mall', 'parkName', 'waterName', 'oneWay'];
const MARKS = ['house', 'gate', 'entrance'];

const rounded = (point) => point.map(Math.round);
const isInCell = ([x, y]) => x >= 0 && x < CELL_UNITS && y >= 0 && y < CELL_UNITS;
const simplified = (kind, line) => simplifyLine(line, TOLERANCES[kind] ?? TOLERANCES.other);
const angleOf = (from, to) => Math.round(Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS);

function recordsOf(cell, data) {
  const [left, top] = tileBounds({ z: CELL_ZOOM, ...cell });
  const toUnits = ([x, y]) => rounded([(x - left) / STORED_PER_UNIT, (y - top) / STORED_PER_UNIT]);
  return Array.from(readRecords(data), (record) => ({
    ...record,
    parts: record.parts.map((part) => part.map(toUnits)),
  }));
}

/** A building that its cell cuts off has a kind of its own, so that no wall is drawn along the cut. */
function areasOf({ kind, parts }) {
  const bounds = boundsOf(parts);
  if (!overlap(bounds, CELL)) return [];
  const isCut = kind === 'building' && bounds.some((edge, side) => edge === STORED_REACH[side]);
  return outlinesWithHoles(parts.map((ring) => simplified(kind, ring))).map((rings) => ({
    kind: isCut ? 'cutBuilding' : kind,
    parts: rings,
  }));
}

/** Ways are joined, since a native map pays for each line, however long. */
function linesOf(records) {
  const byKind = new Map();
  for (const { kind, parts } of records) {
    remember(byKind, kind, () => []).push(...cutLines(parts, CELL));
  }
  return [...byKind].flatMap(([kind, lines]) =>
    joinLines(lines).map((line) => ({ kind, parts: [simplified(kind, line).map(rounded)] })),
  );
}

/** A gate is a point of its road, and lies across it. */
function turnGates(gates, lineRecords) {
  const byPoint = new Map(gates.map((gate) => [`${gate.point}`, gate]));
  for (const line of lineRecords.flatMap(({ parts }) => parts)) {
    for (const [index, point] of line.entries()) {
      const gate = byPoint.get(`${point}`);
      if (gate) gate.angle = angleOf(line[index - 1] ?? point, line[index + 1] ?? point) + 90;
    }
  }
}

function labelKindOf({ kind, zoom }) {
  if (zoom === 0) return MARKS.includes(kind) ? kind : undefined;
  if (zoom < FIRST_ZOOM) return undefined;
  if (NAMES.includes(kind)) return kind;
  if (kind === 'river') return 'waterName';
  return LABELS[kind].isAlongLine ? 'street' : undefined;
}

/** The import has placed names for each zoom. One along a line stands at its middle. */
function labelsOf(records) {
  const labels = new Map();
  for (const record of records) {
    const kind = labelKindOf(record);
    if (!kind) continue;
    const [points] = record.parts;
    const line = points.length > 1 && measureLine(points);
    const point = line ? rounded(line.pointAt(line.length / 2)) : points[0];
    if (!isInCell(point)) continue;
    const label = remember(labels, `${kind} ${point}`, () => ({
      kind,
      point,
      angle: angleOf(points[0], points.at(-1)),
      zoom: record.zoom || FIRST_ZOOM,
    }));
    label.text ||= record.text.replace(/-\n/g, '-').replace(/\n/g, ' ');
  }
  return [...labels.values()];
}

function carParkSigns(areas) {
  return areas
    .filter(({ kind }) => kind === 'parking')
    .filter(({ parts }) => measureRing(parts[0]).area > SMALLEST_SIGNED_CAR_PARK)
    .map(({ parts }) => rounded(innerPosition(parts)))
    .filter(isInCell)
    .map((point) => ({ kind: 'parking', text: '', point, angle: 0, zoom: FIRST_ZOOM }));
}

/** The detail of `cell`, which is `{ x, y }`, from its stored `data`. */
export function makeDetailCell(cell, data) {
  const records = recordsOf(cell, data);
  const shapeRecords = records.filter(({ kind, zoom }) => !zoom && SHAPE_KINDS.includes(kind));
  const lineRecords = shapeRecords.filter(({ kind }) => !(kind in AREAS));
  const areas = shapeRecords.filter(({ kind }) => kind in AREAS).flatMap(areasOf);
  const labels = [...labelsOf(records), ...carParkSigns(areas)];
  turnGates(
    labels.filter(({ kind }) => kind === 'gate'),
    lineRecords,
  );
  return encodeCell({ shapes: [...areas, ...linesOf(lineRecords)], labels });
}
