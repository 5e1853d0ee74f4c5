// Labels are placed once for the whole map, so that neighbouring tiles draw the same ones.
import { remember } from '../../rules/collections.js';
import { LABELS, labelSize } from '../../rules/mapStyle.js';
import { simplifyLine } from '../geo/lines.js';
import { boxesOf, createRoom } from './labelRoom.js';
import { distance, measureLine, unitsPerPoint } from './plane.js';
import { textWidth } from './text.js';

// In points.
const GAP = 3;
const REPEAT_EVERY = 280;
const NAMESAKE_GAP = 135;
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

/** `wishes` lists by kind, best first, `{ text, line }` or `{ text, point, span? }`. */
export function placeLabels(wishes, zoom, onLabel) {
  const unit = unitsPerPoint(zoom);
  const room = createRoom(zoom);
  const namesakeRooms = new Map();

  /** Keeps a name from standing again close to itself, as on the two sides of a boulevard. */
  function namesakesOf(kind, text) {
    const key = `${LABELS[kind].colour} ${text}`;
    const namesakes = remember(namesakeRooms, key, () => createRoom(zoom, 4 * NAMESAKE_GAP));
    return {
      areNear: ([x, y]) => !namesakes.isFree([[x, y, x, y]], NAMESAKE_GAP),
      add: ([x, y]) => namesakes.take([[x, y, x, y]]),
    };
  }

  function place(kind, text, points) {
    const label = { kind, text, zoom, parts: [points] };
    const boxes = boxesOf(label);
    if (!room.isFree(boxes, GAP)) return false;
    room.take(boxes);
    onLabel(label, boxes);
    return true;
  }

  function placeAtPoint(kind, { text, point, span = Infinity }, size) {
    const { weight, icon } = LABELS[kind];
    const width = Math.max(...text.split('\n').map((row) => textWidth(row, weight, size)));
    if (span < width * unit * 0.7) return;
    const namesakes = namesakesOf(kind, text);
    if (!namesakes.areNear(point) && place(kind, text, [point])) namesakes.add(point);
    else if (icon) place(kind, '', [point]);
  }

  function placeAlongLine(kind, { text, line, fullLength }, size) {
    const isArrow = kind === 'oneWay';
    const width = textWidth(text, LABELS[kind].weight, size) * unit;
    if (fullLength < (isArrow ? ONE_WAY_MIN_LENGTH * unit : width - OVERHANG * unit)) return;
    const { length, pointAt, slice } = measureLine(simplifyLine(line, 1.5 * unit));
    const count = Math.max(1, Math.round(length / (REPEAT_EVERY * unit)));
    const slack = Math.max(0, length - width) / 2;
    const namesakes = isArrow ? undefined : namesakesOf(kind, text);

    function tryAt(wanted) {
      const along = Math.min(Math.max(wanted, length / 2 - slack), length / 2 + slack);
      const middle = pointAt(along);
      if (namesakes?.areNear(middle)) return false;
      const path = slice(along - width / 2, along + width / 2);
      if (!isArrow && path[0][0] > path.at(-1)[0]) path.reverse();
      if (!isReadable(path, width) || !place(kind, text, path)) return false;
      namesakes?.add(middle);
      return true;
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
