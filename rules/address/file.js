// The houses file: every street, house and named place, in about six bytes a house. The server
// searches the same bytes that it sends to phones, so both give the same answers.
//
// All numbers are varints, and positions are steps from the one before.
//   format, the texts, the districts' names, the count of records, each record's head, each body
//   head: kind, name, area, isOutside, count of houses, box, length of the body
//   body: points, lines, houses (the text of its number, and a position)
import Pbf from 'pbf';
import { remember } from '../collections.js';
import { NAME_KINDS } from './kinds.js';
import { foldText } from './text.js';
import { readList, writeList } from '../packedLists.js';

const FORMAT = 1;
// About a metre.
const UNITS_PER_DEGREE = 1e5;

const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);
const numberOf = (house) => Number(/\d+/.exec(house)?.[0] ?? 0);

function writeRecord({ heads, bodies, idOf }, record) {
  const { kind, label, area, isOutside, points, lines, houses } = record;
  const all = [points, ...lines, houses].flat();
  const [south, west, north, east] = [Math.min, Math.max].flatMap((pick) =>
    ['y', 'x'].map((axis) => all.reduce((most, spot) => pick(most, spot[axis]), all[0][axis])),
  );
  let last = { y: south, x: west };
  function writePosition(position) {
    bodies.writeSVarint(position.y - last.y);
    bodies.writeSVarint(position.x - last.x);
    last = position;
  }

  const start = bodies.pos;
  writeList(bodies, points, writePosition);
  writeList(bodies, lines, (line) => writeList(bodies, line, writePosition));
  // Neighbouring numbers stand close together, which keeps the steps short.
  houses.sort((one, other) => one.order - other.order);
  writeList(bodies, houses, (house) => {
    bodies.writeVarint(idOf(house.text));
    writePosition(house);
  });
  const head = [NAME_KINDS.indexOf(kind), idOf(label), idOf(area), +isOutside, houses.length];
  for (const number of [...head, south, west, north - south, east - west, bodies.pos - start]) {
    heads.writeVarint(number);
  }
}

/** Collects rows, each with its `{ area, isOutside }`. A place's `lines` hold `[lon, lat]`. */
export function createHousesWriter(districtNames = []) {
  const records = new Map();
  const spellings = new Map();
  // "переулок Плотников" joins "Плотников переулок", so that a street is always written one way.
  const keyOf = (label) =>
    remember(spellings, label, () => foldText(label).split(' ').sort().join(' '));
  const positionOf = (lat, lon) => ({ y: toUnits(lat), x: toUnits(lon) });
  const recordFor = (kind, label, { area = '', isOutside = false } = {}) =>
    remember(records, `${kind}|${area}|${isOutside}|${keyOf(label)}`, () => {
      return { kind, label, area, isOutside, points: [], lines: [], houses: [] };
    });

  const ids = new Map();
  const idOf = (text) => remember(ids, text, () => ids.size);
  // The commonest house numbers get the ids that take one byte.
  for (let number = 1; number < 128; number++) idOf(String(number));

  return {
    addPlace({ kind, name, lat, lon, lines }, whereabouts) {
      const record = recordFor(kind, name, whereabouts);
      record.points.push(positionOf(lat, lon));
      for (const line of lines ?? []) record.lines.push(line.map(([x, y]) => positionOf(y, x)));
    },

    addHouse({ street, house, lat, lon }, whereabouts) {
      const entry = { y: toUnits(lat), x: toUnits(lon), text: house, order: numberOf(house) };
      recordFor('street', street, whereabouts).houses.push(entry);
    },

    /** Gives the bytes. `visit(items, visitOne)` may let other work run between the records. */
    async finish(visit) {
      const parts = { heads: new Pbf(), bodies: new Pbf(), idOf };
      await visit(records.values(), (record) => writeRecord(parts, record));
      const districts = districtNames.map(idOf);
      const file = new Pbf();
      file.writeVarint(FORMAT);
      writeList(file, [...ids.keys()], (text) => file.writeString(text));
      writeList(file, districts, (id) => file.writeVarint(id));
      file.writeVarint(records.size);
      const pieces = [file, parts.heads, parts.bodies].map((pbf) => pbf.finish());
      const bytes = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
      pieces.reduce((at, piece) => (bytes.set(piece, at), at + piece.length), 0);
      return bytes;
    },
  };
}

/**
 * Reads only the heads: `records` are `{ kind, label, area, isOutside, houseCount }` with a box.
 * `read(record)` decodes one street's or place's `{ points, lines, houses }`.
 */
export function openHousesFile(bytes) {
  const pbf = new Pbf(bytes);
  if (pbf.readVarint() !== FORMAT) throw new Error('The houses file is of an unknown format.');
  const textStarts = readList(pbf, () => {
    const start = pbf.pos;
    pbf.skip(Pbf.Bytes);
    return start;
  });
  const texts = new Array(textStarts.length);
  const textReader = new Pbf(bytes);
  function readText() {
    const id = pbf.readVarint();
    textReader.pos = textStarts[id];
    return (texts[id] ??= textReader.readString());
  }
  const readDegrees = () => pbf.readVarint() / UNITS_PER_DEGREE;

  const districtNames = readList(pbf, readText);
  let bodyBytes = 0;
  const records = readList(pbf, () => {
    const record = {
      kind: NAME_KINDS[pbf.readVarint()],
      label: readText(),
      area: readText(),
      isOutside: pbf.readVarint() === 1,
      houseCount: pbf.readVarint(),
      south: readDegrees(),
      west: readDegrees(),
      north: readDegrees(),
      east: readDegrees(),
      offset: bodyBytes,
    };
    record.north += record.south;
    record.east += record.west;
    bodyBytes += pbf.readVarint();
    return record;
  });
  const firstBody = pbf.pos;
  if (firstBody + bodyBytes !== bytes.length) throw new Error('The houses file is damaged.');

  function read({ offset, south, west }) {
    pbf.pos = firstBody + offset;
    let y = toUnits(south);
    let x = toUnits(west);
    const readLat = () => (y += pbf.readSVarint()) / UNITS_PER_DEGREE;
    const readLon = () => (x += pbf.readSVarint()) / UNITS_PER_DEGREE;
    const readPoint = () => ({ lat: readLat(), lon: readLon() });
    return {
      points: readList(pbf, readPoint),
      lines: readList(pbf, () => readList(pbf, readPoint)),
      houses: readList(pbf, () => ({ house: readText(), lat: readLat(), lon: readLon() })),
    };
  }

  // A newer server may know kinds of place that this app does not.
  return { records: records.filter(({ kind }) => kind), districtNames, read };
}

/** "Зеленоград, к1104" names the town once, though it is both the area and the street. */
export const writeAddress = (...parts) => [...new Set(parts)].filter(Boolean).join(', ');
