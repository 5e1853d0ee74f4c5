// Labels are placed once for the whole map, so that neighbouring tiles draw the same ones.
import { boxesOf, createRoom } from './labelRoom.js';
import { distance, measureLine, simplifyLine, unitsPerPoint } from './plane.js';
import { LABELS, labelSize } from './style.js';
import { textWidth } from './text.js';

// In points.
const GAP = 3;
const REPEAT_EVERY = 280;
const NAMESAKE_GAP = 150;
const OVERHANG = 10;
const ONE_WAY_MIN_LENGTH = 40;

const SHARPEST_TURN = Math.PI / 7;
const LEAST_STRAIGHTNESS = 0.95;
// Shares of the stretch that one label serves, tried in turn.
const TRIES = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

function isReadable(path, length) {
  const heading = (index) =>
    Math.atan2(path[index][1] - path[index - 1][1], path[index][0] - path[index - 1][0]);
  for (let index = 2; index < path.length; index++) {
    if (Math.cos(heading(index) - heading(index - 1)) < Math.cos(SHARPEST_TURN)) return false;
  }
  return distance(path[0], path.at(-1)) >= length * LEAST_STRAIGHTNESS;
}

function createNamesakeGuard(gap) {
  const placed = new Map();
  const keyOf = (text, [x, y], right = 0, down = 0) =>
    `${Math.floor(x / gap) + right} ${Math.floor(y / gap) + down} ${text}`;
  const isNearIn = (text, point, right, down) =>
    placed.get(keyOf(text, point, right, down))?.some((other) => distance(point, other) < gap);
  return {
    isNear: (text, point) =>
      [-1, 0, 1].some((right) => [-1, 0, 1].some((down) => isNearIn(text, point, right, down))),
    add: (text, point) =>
      placed.set(keyOf(text, point), [...(placed.get(keyOf(text, point)) ?? []), point]),
  };
}

/** `wishes` lists by kind, best first, `{ text, line }` or `{ text, point, span? }`. */
export function placeLabels(wishes, zoom, onLabel) {
  const unit = unitsPerPoint(zoom);
  const room = createRoom(zoom);
  const namesakes = createNamesakeGuard(NAMESAKE_GAP * unit);

  function place(kind, text, points, middle) {
    const label = { kind, text, zoom, parts: [points] };
    const boxes = boxesOf(label);
    if (!room.isFree(boxes, GAP)) return false;
    room.take(boxes);
    namesakes.add(`${LABELS[kind].colour} ${text}`, middle);
    onLabel(label, boxes);
    return true;
  }
  const isRepeat = (kind, text, point) => namesakes.isNear(`${LABELS[kind].colour} ${text}`, point);

  function placeAtPoint(kind, { text, point, span = Infinity }, size) {
    const { weight, icon } = LABELS[kind];
    const width = Math.max(...text.split('\n').map((row) => textWidth(row, weight, size)));
    if (span < width * unit * 0.7) return;
    const isPlaced = !isRepeat(kind, text, point) && place(kind, text, [point], point);
    if (!isPlaced && icon) place(kind, '', [point], point);
  }

  function placeAlongLine(kind, { text, line, fullLength }, size) {
    const isArrow = kind === 'oneWay';
    const width = textWidth(text, LABELS[kind].weight, size) * unit;
    if (fullLength < (isArrow ? ONE_WAY_MIN_LENGTH * unit : width - OVERHANG * unit)) return;
    const { length, pointAt, slice } = measureLine(simplifyLine(line, 1.5 * unit));
    const count = Math.max(1, Math.round(length / (REPEAT_EVERY * unit)));
    const slack = Math.max(0, length - width) / 2;

    function tryAt(wanted) {
      const along = Math.min(Math.max(wanted, length / 2 - slack), length / 2 + slack);
      const path = slice(along - width / 2, along + width / 2);
      const middle = pointAt(along);
      if (!isReadable(path, width) || (!isArrow && isRepeat(kind, text, middle))) return false;
      const isBackwards = !isArrow && path[0][0] > path.at(-1)[0];
      return place(kind, text, isBackwards ? path.reverse() : path, middle);
    }

    for (let stretch = 0; stretch < count; stretch++) {
      TRIES.some((share) => tryAt(((stretch + share) * length) / count));
    }
  }

  for (const [kind, { isAlongLine }] of Object.entries(LABELS)) {
    const size = labelSize(kind, zoom);
    if (size === 0) continue;
    for (const wish of wishes[kind])
      (isAlongLine ? placeAlongLine : placeAtPoint)(kind, wish, size);
  }
}
