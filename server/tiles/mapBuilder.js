import { remember } from '../../rules/collections.js';
import { CELL_ZOOM } from '../../rules/detail.js';
import { TILE_ZOOMS } from '../../rules/index.js';
import { joinLines, measureRing, simplifyLine } from '../geo/lines.js';
import { innerPosition } from '../geo/polygons.js';
import { createCellWriter, cutLines, cutRings, SHAPE_MARGIN } from './cells.js';
import { placeLabels } from './placeLabels.js';
import { boundsOf, measureLine, project, unitsPerPoint } from './plane.js';
import { AREAS, isShapeShown, LABELS } from '../../rules/mapStyle.js';
import { abbreviate, wrap } from './text.js';

// In points. They cover every house number that could show on a tile, and whatever could crowd it out.
const MARK_MARGIN = 26;
const LABEL_MARGIN = 72;
const TOLERANCE = 0.3;
const SMALLEST_AREA = 6;
const LONGEST_NAME = 60;

const ZOOMS = Array.from(
  { length: TILE_ZOOMS.max - TILE_ZOOMS.min + 1 },
  (_, index) => TILE_ZOOMS.min + index,
);

const projectAll = (parts) => parts.map((part) => part.map(project));
const lineWish = (text, line) => ({ text, line, fullLength: measureLine(line).length });
const rankOf = ({ fullLength, span }) => fullLength ?? span ?? 0;

/** Takes features in `[lon, lat]`, by the kinds of rules/mapStyle.js, and gives the cells to draw from. */
export function createMapBuilder() {
  const writer = createCellWriter();
  const wishes = Object.fromEntries(Object.keys(LABELS).map((kind) => [kind, []]));
  const namedLines = new Map();
  let shapeCount = 0;

  /** The ways of one street are joined, so that its name need not fit on any one of them. */
  function wishLineNames() {
    for (const { kind, text, lines } of namedLines.values()) {
      for (const line of joinLines(lines)) wishes[kind].push(lineWish(text, line));
    }
    namedLines.clear();
  }

  function addLabel(label, boxes) {
    const [left, top, right, bottom] = boundsOf(
      boxes.map((box) => [box.slice(0, 2), box.slice(2)]),
    );
    const margin = Math.max(right - left, bottom - top) + LABEL_MARGIN * unitsPerPoint(label.zoom);
    writer.add(label, Math.min(label.zoom, CELL_ZOOM), margin);
  }

  return {
    countShapes: () => shapeCount,

    addShape(kind, positions) {
      shapeCount++;
      const isArea = kind in AREAS;
      const add = (parts, z) =>
        writer.add(
          { kind, parts },
          z,
          SHAPE_MARGIN * unitsPerPoint(z),
          isArea ? cutRings : cutLines,
        );
      const parts = projectAll(positions);
      if (isShapeShown(kind, TILE_ZOOMS.max)) add(parts, CELL_ZOOM);
      for (let z = TILE_ZOOMS.min; z < CELL_ZOOM; z++) {
        if (!isShapeShown(kind, z)) continue;
        const unit = unitsPerPoint(z);
        const visible = parts
          .filter((part) => !isArea || measureRing(part).area > SMALLEST_AREA * unit ** 2)
          .map((part) => simplifyLine(part, TOLERANCE * unit));
        if (visible.length > 0) add(visible, z);
      }
    },

    /** A gate, a metro entrance or a house number: too many to place ahead, so each tile sorts out its own. */
    addMark(kind, position, text) {
      const margin = MARK_MARGIN * unitsPerPoint(CELL_ZOOM);
      writer.add({ kind, text, parts: [[project(position)]] }, CELL_ZOOM, margin);
    },

    addPointName(kind, name, position) {
      if (name.length > LONGEST_NAME) return;
      wishes[kind].push({ text: wrap(name), point: project(position) });
    },

    /** Shown from the zoom at which the area is about as wide as its name. */
    addAreaName(kind, name, positions) {
      if (name.length > LONGEST_NAME) return;
      const rings = projectAll(positions);
      const span = Math.sqrt(measureRing(rings[0]).area);
      wishes[kind].push({ text: wrap(name), point: innerPosition(rings), span });
    },

    addLineName(kind, name, positions) {
      if (!LABELS[kind]?.isAlongLine || name.length > LONGEST_NAME) return;
      const named = remember(namedLines, `${kind} ${name}`, () => ({
        kind,
        text: abbreviate(name),
        lines: [],
      }));
      named.lines.push(...projectAll(positions));
    },

    addOneWay(positions) {
      for (const line of projectAll(positions)) wishes.oneWay.push(lineWish('→', line));
    },

    /** Gives `{ cells, cellFor(tile) }`. `walk` may wrap the list of zooms to report progress. */
    finish(walk = (zooms) => zooms) {
      wishLineNames();
      for (const list of Object.values(wishes))
        list.sort((one, other) => rankOf(other) - rankOf(one));
      for (const zoom of walk(ZOOMS)) placeLabels(wishes, zoom, addLabel);
      return writer.finish();
    },
  };
}
