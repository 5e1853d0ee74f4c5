import { boxesOf, createRoom, firstRowOffset, iconRadius, ROW_HEIGHT } from './labelRoom.js';
import { measureLine, unitsPerPoint } from './plane.js';
import { COLOURS, LABELS, labelSize } from '../../rules/mapStyle.js';
import { fontOf, textWidth } from './text.js';

// In points.
const HALO = 2;
const HOUSE_GAP = 1.5;
const WIDEST_HOUSE = 64;
// From the middle of the capitals to the baseline, as a share of the size.
const BASELINE = 0.33;

/** Pieces of text, each `[text, x, y, angle]` at its middle. A bent label has one for each letter. */
function piecesOf({ kind, text }, points, size) {
  const { weight, isAlongLine } = LABELS[kind];
  if (!isAlongLine) {
    const rows = text.split('\n');
    const [x, y] = points[0];
    const top = y + firstRowOffset(kind, size, rows.length);
    return rows.map((row, index) => [row, x, top + index * size * ROW_HEIGHT, 0]);
  }
  const { pointAt } = measureLine(points);
  let along = 0;
  return (points.length === 2 ? [text] : [...text]).map((piece) => {
    const width = textWidth(piece, weight, size);
    const [from, to] = [pointAt(along + width / 2 - size), pointAt(along + width / 2 + size)];
    along += width;
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    return [piece, (from[0] + to[0]) / 2, (from[1] + to[1]) / 2, angle];
  });
}

function paint(context, method, pieces, size) {
  for (const [text, x, y, angle] of pieces) {
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context[method](text, 0, size * BASELINE);
    context.restore();
  }
}

export function drawDot(context, [x, y], radius, colour) {
  for (const [reach, fill] of [
    [radius + 0.75, COLOURS.road],
    [radius, COLOURS[colour]],
  ]) {
    context.beginPath();
    context.arc(x, y, reach, 0, 2 * Math.PI);
    context.fillStyle = fill;
    context.fill();
  }
}

function drawIcon(context, kind, point, size) {
  const isMetro = kind === 'metro';
  drawDot(context, point, iconRadius(size) * (isMetro ? 1 : 0.55), LABELS[kind].icon);
  if (!isMetro) return;
  context.font = fontOf(600, size * 0.72);
  context.fillStyle = COLOURS.road;
  paint(context, 'fillText', [['М', ...point, 0]], size * 0.78);
}

function drawLabel(context, label, toTile) {
  const { kind, zoom } = label;
  const { weight, colour, icon } = LABELS[kind];
  const size = labelSize(kind, zoom);
  const points = label.parts[0].map(toTile);
  if (icon) drawIcon(context, kind, points[0], size);
  const pieces = piecesOf(label, points, size);
  context.font = fontOf(weight, size);
  context.fillStyle = COLOURS[colour];
  if (kind !== 'house' && kind !== 'oneWay') paint(context, 'strokeText', pieces, size);
  paint(context, 'fillText', pieces, size);
}

/**
 * A number gives way to labels and to every earlier number, shown or not. So the choice depends
 * only on its surroundings, and two tiles that share it agree.
 */
function chooseHouses(houses, labels, zoom) {
  const room = createRoom(zoom);
  for (const label of labels) room.take(boxesOf(label));
  return houses.filter((house) => {
    const boxes = boxesOf(house);
    if (boxes[0][2] - boxes[0][0] > WIDEST_HOUSE * unitsPerPoint(zoom)) return false;
    const isFree = room.isFree(boxes, HOUSE_GAP);
    room.take(boxes);
    return isFree;
  });
}

export function drawLabels(context, { labels, houses }, zoom, toTile) {
  Object.assign(context, { textAlign: 'center', strokeStyle: COLOURS.road, lineWidth: HALO });
  const numbered = houses.map((house) => ({ ...house, zoom }));
  for (const label of [...chooseHouses(numbered, labels, zoom), ...labels]) {
    drawLabel(context, label, toTile);
  }
}
