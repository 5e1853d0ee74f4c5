// A cell holds all that is drawn on one tile, or on the tiles below it from CELL_ZOOM on.
// Its records are `{ kind, parts, text, zoom }`, where only a placed label has a zoom.
import { clipPolygon, clipPolyline } from 'lineclip';
import Pbf from 'pbf';
import { remember } from '../../rules/collections.js';
import { CELL_ZOOM } from '../../rules/detail.js';
import { cornerTiles, MOSCOW_BOX, overlap } from '../../rules/index.js';
import { readList, writeList } from '../../rules/packedLists.js';
import { boundsOf, pad, tileBounds, unitsPerTile } from './plane.js';

/** How many points past its cell a shape is kept, which covers the widest stroke. */
export const SHAPE_MARGIN = 6;

export function cellOf({ z, x, y }) {
  const steps = Math.max(0, z - CELL_ZOOM);
  return { z: z - steps, x: x >> steps, y: y >> steps };
}

function writeRecord(pbf, { kind, text = '', zoom = 0 }, parts) {
  pbf.writeString(kind);
  pbf.writeString(text);
  pbf.writeVarint(zoom);
  let [lastX, lastY] = [0, 0];
  function writePoint(point) {
    const [x, y] = [Math.round(point[0]), Math.round(point[1])];
    pbf.writeSVarint(x - lastX);
    pbf.writeSVarint(y - lastY);
    [lastX, lastY] = [x, y];
  }
  writeList(pbf, parts, (part) => writeList(pbf, part, writePoint));
}

export function* readRecords(data) {
  const pbf = new Pbf(data);
  while (pbf.pos < pbf.length) {
    const record = { kind: pbf.readString(), text: pbf.readString(), zoom: pbf.readVarint() };
    let [x, y] = [0, 0];
    const readPoint = () => [(x += pbf.readSVarint()), (y += pbf.readSVarint())];
    record.parts = readList(pbf, () => readList(pbf, readPoint));
    yield record;
  }
}

export const cutRings = (rings, bounds) =>
  rings.map((ring) => clipPolygon(ring, bounds)).filter((ring) => ring.length > 2);
export const cutLines = (lines, bounds) => lines.flatMap((line) => clipPolyline(line, bounds));

export function createCellWriter() {
  const cells = new Map();
  const corners = Array.from({ length: CELL_ZOOM + 1 }, (_, z) => cornerTiles(MOSCOW_BOX, z));
  const keyOf = ({ z, x, y }) => (z * 2 ** CELL_ZOOM + x) * 2 ** CELL_ZOOM + y;

  function write(cell, record, parts) {
    const { pbf } = remember(cells, keyOf(cell), () => ({ ...cell, pbf: new Pbf() }));
    writeRecord(pbf, record, parts);
  }

  return {
    /** Puts a record in each cell of zoom `z` within `margin` of it, trimmed by `cut` if given. */
    add(record, z, margin, cut) {
      const [first, last] = corners[z];
      const allowed = [first.x, first.y, last.x, last.y];
      const reach = pad(boundsOf(record.parts), margin);
      const cityBounds = [...tileBounds(first).slice(0, 2), ...tileBounds(last).slice(2)];
      if (!overlap(reach, cityBounds)) return;

      // Halving the range keeps the work near the size of the shape, however many cells it meets.
      function spread(parts, [left, top, right, bottom]) {
        if (left === right && top === bottom) return write({ z, x: left, y: top }, record, parts);
        const [x, y] = [(left + right) >> 1, (top + bottom) >> 1];
        const halves =
          right - left > bottom - top
            ? [
                [left, top, x, bottom],
                [x + 1, top, right, bottom],
              ]
            : [
                [left, top, right, y],
                [left, y + 1, right, bottom],
              ];
        for (const half of halves) {
          const bounds = half.map((edge, side) => (side < 2 ? edge : edge + 1) * unitsPerTile(z));
          const kept = cut ? cut(parts, pad(bounds, margin)) : parts;
          if (kept.length > 0) spread(kept, half);
        }
      }

      const clamp = (edge, side) => (side < 2 ? Math.max : Math.min)(edge, allowed[side]);
      spread(
        record.parts,
        reach.map((edge, side) => clamp(Math.floor(edge / unitsPerTile(z)), side)),
      );
    },

    finish() {
      for (const [key, { pbf, ...cell }] of cells) cells.set(key, { ...cell, data: pbf.finish() });
      return {
        cells: [...cells.values()],
        cellFor: (tile) => cells.get(keyOf(cellOf(tile)))?.data,
      };
    },
  };
}
