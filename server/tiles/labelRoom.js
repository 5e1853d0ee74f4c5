// The room that labels take. A label is `{ kind, text, zoom, parts: [its point or its line] }`.
import { measureLine, pad, unitsPerPoint } from './plane.js';
import { LABELS, labelSize } from '../../rules/mapStyle.js';
import { textWidth } from './text.js';

export const ROW_HEIGHT = 1.15;

export const iconRadius = (size) => size * 0.55;

/** How far below its point the middle of a label's first row is, in points. */
export function firstRowOffset(kind, size, rowCount) {
  const rowHeight = size * ROW_HEIGHT;
  return LABELS[kind].icon
    ? iconRadius(size) + 1.5 + rowHeight / 2
    : (rowHeight * (1 - rowCount)) / 2;
}

export function boxesOf({ kind, text, zoom, parts: [points] }) {
  const { weight, icon, isAlongLine } = LABELS[kind];
  const size = labelSize(kind, zoom);
  const unit = unitsPerPoint(zoom);
  const around = ([x, y], radius) => pad([x, y, x, y], radius * unit);
  if (isAlongLine) {
    const { length, pointAt } = measureLine(points);
    const count = Math.ceil(length / (size * unit));
    const at = (_, index) => around(pointAt((length * (index + 0.5)) / count), size * 0.6);
    return Array.from({ length: count }, at);
  }
  const [[x, y]] = points;
  const rows = text ? text.split('\n') : [];
  const boxes = rows.map((row, index) => {
    const middle = y + (firstRowOffset(kind, size, rows.length) + index * size * ROW_HEIGHT) * unit;
    const [halfWidth, halfHeight] = [(textWidth(row, weight, size) * unit) / 2, (size * unit) / 2];
    return [x - halfWidth, middle - halfHeight, x + halfWidth, middle + halfHeight];
  });
  return icon ? [around([x, y], iconRadius(size)), ...boxes] : boxes;
}

// A small integer, which Map finds quickest. Squares too far apart to matter may share one.
const squareKey = (x, y) => ((x & 0x7fff) << 15) | (y & 0x7fff);

/** Remembers which boxes are taken at one zoom. */
export function createRoom(zoom, gridPoints = 96) {
  const unit = unitsPerPoint(zoom);
  const squares = new Map();

  function keysOf(box) {
    const [left, top, right, bottom] = box.map((edge) => Math.floor(edge / (gridPoints * unit)));
    const keys = [];
    for (let x = left; x <= right; x++)
      for (let y = top; y <= bottom; y++) keys.push(squareKey(x, y));
    return keys;
  }

  // A square lists the edges of its boxes in one flat array: a city has millions of them.
  function meets([left, top, right, bottom], edges = []) {
    for (let at = 0; at < edges.length; at += 4) {
      const isAbreast = left < edges[at + 2] && edges[at] < right;
      if (isAbreast && top < edges[at + 3] && edges[at + 1] < bottom) return true;
    }
    return false;
  }

  const isTaken = (box) => keysOf(box).some((key) => meets(box, squares.get(key)));

  return {
    isFree: (boxes, gap) => !boxes.some((box) => isTaken(pad(box, gap * unit))),
    take(boxes) {
      for (const box of boxes) {
        const edges = box.map(Math.round);
        for (const key of keysOf(box)) squares.set(key, squares.get(key)?.concat(edges) ?? edges);
      }
    },
  };
}
