// Close-zoom detail as it travels and is stored. A cell holds what lies on one tile of zoom 14, and
// a block, which is one file of the pack, holds the cells of one tile of zoom 10.
import Pbf from 'pbf';
import { readList, writeList } from './packedLists.js';

export const CELL_ZOOM = 14;
/** Along a cell's side. One is about 0.3 m. */
export const CELL_UNITS = 4096;
const BLOCK_STEPS = 4;

// Stored by their place in these lists, so only append. An app passes over a kind that it lacks.
export const SHAPE_KINDS = [
  ...['industry', 'park', 'wood', 'square', 'grass', 'water', 'parking', 'building', 'cutBuilding'],
  ...['stream', 'river', 'runway', 'path', 'siding', 'railway', 'tunnel', 'pedestrian'],
  ...['driveway', 'street', 'tertiary', 'link', 'secondary', 'primary', 'motorway'],
];
const LABEL_KINDS = [
  ...['metro', 'entrance', 'station', 'street', 'house', 'oneWay', 'gate', 'parking'],
  ...['mall', 'parkName', 'waterName'],
];

/** A new format takes a new name, so that an older app neither fetches nor misreads it. */
export const blockNameOf = ({ x, y }) => `detail-${x >> BLOCK_STEPS}-${y >> BLOCK_STEPS}`;
export const hasDetail = (files = {}) => Object.keys(files).some((name) => /^detail-/.test(name));

/**
 * `shapes` are `{ kind, parts }`: one line, or an outline and its holes, as lists of `[x, y]`.
 * `labels` are `{ kind, text, point, angle, zoom }`, with the angle in degrees clockwise from east
 * and the first zoom that has room for it. Points are in whole units from the cell's corner.
 */
export function encodeCell({ shapes, labels }) {
  const pbf = new Pbf();
  let [lastX, lastY] = [0, 0];
  function writePoint([x, y]) {
    pbf.writeSVarint(x - lastX);
    pbf.writeSVarint(y - lastY);
    [lastX, lastY] = [x, y];
  }
  writeList(pbf, shapes, ({ kind, parts }) => {
    pbf.writeVarint(SHAPE_KINDS.indexOf(kind));
    writeList(pbf, parts, (part) => writeList(pbf, part, writePoint));
  });
  const texts = [...new Set(labels.map(({ text }) => text))];
  const placeOfText = new Map(texts.map((text, place) => [text, place]));
  writeList(pbf, texts, (text) => pbf.writeString(text));
  writeList(pbf, labels, ({ kind, text, point, angle, zoom }) => {
    pbf.writeVarint(LABEL_KINDS.indexOf(kind) * 8 + zoom - CELL_ZOOM);
    pbf.writeVarint(placeOfText.get(text));
    pbf.writeSVarint(angle);
    writePoint(point);
  });
  return pbf.finish();
}

/**
 * Like the input of `encodeCell`, but in units from the corner of the world, and with an `id` for
 * everything. A part is a flat list of x and y, and `bounds` is `[left, top, right, bottom]`.
 */
export function decodeCell(bytes, cell) {
  const pbf = new Pbf(bytes);
  let x = cell.x * CELL_UNITS;
  let y = cell.y * CELL_UNITS;
  let count = 0;
  const nextId = () => `${cell.x}/${cell.y}/${count++}`;

  function readPart(bounds) {
    const part = [];
    for (let left = pbf.readVarint(); left > 0; left--) {
      part.push((x += pbf.readSVarint()), (y += pbf.readSVarint()));
      if (x < bounds[0]) bounds[0] = x;
      if (y < bounds[1]) bounds[1] = y;
      if (x > bounds[2]) bounds[2] = x;
      if (y > bounds[3]) bounds[3] = y;
    }
    return part;
  }

  const shapes = readList(pbf, () => {
    const kind = SHAPE_KINDS[pbf.readVarint()];
    const bounds = [Infinity, Infinity, -Infinity, -Infinity];
    return { id: nextId(), kind, bounds, parts: readList(pbf, () => readPart(bounds)) };
  });
  const texts = readList(pbf, () => pbf.readString());
  const labels = readList(pbf, () => {
    const kindAndZoom = pbf.readVarint();
    return {
      id: nextId(),
      kind: LABEL_KINDS[kindAndZoom >> 3],
      zoom: CELL_ZOOM + (kindAndZoom & 7),
      text: texts[pbf.readVarint()],
      angle: pbf.readSVarint(),
      x: (x += pbf.readSVarint()),
      y: (y += pbf.readSVarint()),
    };
  });
  if (pbf.pos !== pbf.length) throw new Error('This is no cell of detail.');
  return { shapes: shapes.filter(({ kind }) => kind), labels: labels.filter(({ kind }) => kind) };
}

export const EMPTY_CELL = encodeCell({ shapes: [], labels: [] });

/** `cells` are `{ x, y, bytes }`. */
export function encodeBlock(cells) {
  const pbf = new Pbf();
  for (const { x, y, bytes } of cells) {
    pbf.writeVarint(x);
    pbf.writeVarint(y);
    pbf.writeBytes(bytes);
  }
  return pbf.finish();
}

/** The bytes of one cell. A block leaves out the cells in which nothing lies. */
export function cellInBlock(block, cell) {
  const pbf = new Pbf(block);
  while (pbf.pos < pbf.length) {
    const [x, y, bytes] = [pbf.readVarint(), pbf.readVarint(), pbf.readBytes()];
    if (x === cell.x && y === cell.y) return bytes;
  }
  return EMPTY_CELL;
}
