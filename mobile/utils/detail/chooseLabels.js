import { RADIANS } from '@free-parking-map/rules';
import { positionOf, unitsPerPoint } from './frame';
import { LABEL_LOOKS } from './looks';

const MAX_LABELS = 60;
// Shares of the type's size. No text can be measured here, so they allow for wide letters.
const LETTER_WIDTH = 0.68;
const ROW_HEIGHT = 1.3;
const PADDING = 6;
// Room is taken in squares of this many points.
const SQUARE = 5;
const RANKS = Object.fromEntries(Object.keys(LABEL_LOOKS).map((kind, rank) => [kind, rank]));

function measure(label, zoom) {
  const { sizes, write } = LABEL_LOOKS[label.kind];
  const text = write ? write(label.text) : label.text;
  const size = sizes[zoom];
  const width = Math.ceil(text.length * size * LETTER_WIDTH) + PADDING;
  return { label, text, size, width, height: Math.ceil(size * ROW_HEIGHT) };
}

/** Gives `claim(measured)`, which says whether there was room. */
function createRoom({ zoom, bounds }) {
  const unit = unitsPerPoint(zoom) * SQUARE;
  const taken = new Set();
  const namesakes = new Map();

  function squaresOf({ label: { x, y, angle }, size, width }) {
    const [alongX, alongY] = [Math.cos(angle * RADIANS), Math.sin(angle * RADIANS)];
    // With its padding, or two numbers would read as one.
    const reach = Math.ceil(width / SQUARE) / 2;
    const side = size / 2 / SQUARE;
    const squares = [];
    for (let along = -reach; along <= reach; along++) {
      for (let across = -side; across <= side; across += side) {
        const column = (x - bounds[0]) / unit + along * alongX - across * alongY;
        const row = (y - bounds[1]) / unit + along * alongY + across * alongX;
        squares.push(Math.floor(row) * 4096 + Math.floor(column));
      }
    }
    return squares;
  }

  return function claim(measured) {
    const { kind, text, x, y, angle } = measured.label;
    const { apart } = LABEL_LOOKS[kind];
    // The two sides of a boulevard each keep their arrow.
    const name = apart && (kind === 'oneWay' ? Math.round(angle / 90) : text);
    const others = (apart && namesakes.get(name)) || [];
    const isNear = (other) => Math.hypot(other.x - x, other.y - y) < apart * unitsPerPoint(zoom);
    if (others.some(isNear)) return false;
    const squares = squaresOf(measured);
    if (squares.some((square) => taken.has(square))) return false;
    for (const square of squares) taken.add(square);
    if (apart) namesakes.set(name, [...others, measured.label]);
    return true;
  };
}

function draw({ label: { id, kind, x, y, angle }, ...measured }, colours) {
  const { colour, sign } = LABEL_LOOKS[kind];
  const [lat, lon] = positionOf(x, y);
  const ink = sign
    ? { colour: colours.onSign, plate: colours[sign] }
    : { colour: colours[colour], halo: colours.halo };
  return { id, kind, lat, lon, angle, ...measured, ...ink };
}

/** The labels that have room, and of too many those nearest to the middle of the frame. */
export function chooseLabels(frame, cells, colours) {
  const { zoom, screens } = frame;
  const [left, top, right, bottom] = frame.bounds;
  const offCentre = ({ x, y }) =>
    Math.max(
      Math.abs(2 * x - left - right) / (right - left),
      Math.abs(2 * y - top - bottom) / (bottom - top),
    );
  const wanted = [];
  for (const { labels } of cells) {
    for (const label of labels) {
      const isInFrame = label.x >= left && label.x < right && label.y >= top && label.y < bottom;
      if (isInFrame && label.zoom <= zoom && label.kind in RANKS) wanted.push(label);
    }
  }
  // Of a street's places for its name, one in the middle is best: the frame's rim is off the screen.
  wanted.sort(
    (one, other) =>
      RANKS[one.kind] - RANKS[other.kind] ||
      (one.kind === 'street' ? offCentre(one) - offCentre(other) : 0),
  );
  return wanted
    .map((label) => measure(label, zoom))
    .filter(({ text }) => text)
    .filter(createRoom(frame))
    .map((measured) => ({ measured, away: offCentre(measured.label) }))
    .sort((one, other) => one.away - other.away)
    .slice(0, MAX_LABELS * screens)
    .map(({ measured }) => draw(measured, colours));
}
