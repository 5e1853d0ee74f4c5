import { trustFacts } from '@free-parking-map/rules';
import { packFacts, unpackFacts } from './packedFacts';
import { fromRecord, versionOf } from '../formats';
import { parseOrNull, readEach } from '../records';

// A segment is three stored values that never change, each with one row a spot. The small `pins`
// are read at launch, `addresses` for a search, and `details` only for spots that are opened.
const PARTS = ['pins', 'addresses', 'details'];
const MAX_ROWS = 100;
const MAX_CHARACTERS = 200_000;

export const SEGMENT_PREFIX = 'copy/segment/';
const keyOf = (segmentId, part) => `${SEGMENT_PREFIX}${segmentId}/${part}`;
export const keysOf = ({ id }) => PARTS.map((part) => keyOf(id, part));

export const isSmall = ({ rows, bytes }) => rows < MAX_ROWS / 2 && bytes < MAX_CHARACTERS / 2;

const formatOf = ({ format = 1 }) => format;
export const isOutdated = (segment) => formatOf(segment) !== versionOf('segment');

export function pinOf(spot) {
  const { id, lat, lon, kind, districtId, authorId } = spot;
  return { id, lat, lon, kind, districtId, authorId, facts: trustFacts(spot), segment: '', row: 0 };
}

export const rowOf = (spot) => ({
  pin: pinOf(spot),
  address: spot.address,
  details: JSON.stringify(spot),
});

function encodePin({ id, lat, lon, kind, districtId, authorId, facts }) {
  return [id, lat, lon, kind, districtId, authorId, ...packFacts(facts)];
}

// By index, since destructuring an array runs an iterator, which is slow without a JIT.
const decodePin = (cells) => ({
  id: cells[0],
  lat: cells[1],
  lon: cells[2],
  kind: cells[3],
  districtId: cells[4],
  authorId: cells[5],
  facts: unpackFacts(cells, 6),
  segment: '',
  row: 0,
});

function groupRows(rows) {
  const groups = [];
  let characters = Infinity;
  for (const row of rows) {
    characters += row.details.length;
    if (characters > MAX_CHARACTERS || groups.at(-1).length === MAX_ROWS) {
      groups.push([]);
      characters = row.details.length;
    }
    groups.at(-1).push(row);
  }
  return groups;
}

/** New segments for `rows`: each one's manifest entry, pins and storage entries. */
export function packSegments(rows, newId) {
  return groupRows(rows).map((group) => {
    const pins = group.map((row) => row.pin);
    const texts = [
      JSON.stringify(pins.map(encodePin)),
      JSON.stringify(group.map((row) => row.address)),
      // JSON has no raw line breaks, so one spot can be parsed without its neighbours.
      group.map((row) => row.details).join('\n'),
    ];
    const bytes = new TextEncoder().encode(texts.join('')).length;
    const segment = {
      id: newId().slice(-12),
      format: versionOf('segment'),
      rows: group.length,
      bytes,
      dead: [],
    };
    return { segment, pins, entries: keysOf(segment).map((key, part) => [key, texts[part]]) };
  });
}

const DECODERS = {
  pins(text) {
    const rows = parseOrNull(text);
    return Array.isArray(rows) && rows.every(Array.isArray) ? rows.map(decodePin) : null;
  },
  addresses: parseOrNull,
  details: (text) => text?.split('\n'),
};

const PART_OF_SPOT = {
  pins: pinOf,
  addresses: (spot) => spot.address,
  details: (spot) => JSON.stringify(spot),
};

/** One part of a segment in an older format, made anew from its migrated details. */
async function readOutdated(storage, segment, part) {
  const [text] = await readEach(storage, [keyOf(segment.id, 'details')]);
  const spots = DECODERS.details(text)?.map((line) =>
    fromRecord('segment', { format: formatOf(segment), value: parseOrNull(line) }),
  );
  return spots?.every(Boolean) ? spots.map(PART_OF_SPOT[part]) : null;
}

/** For each segment, the rows of one part, or null where it is damaged. */
export async function readPart(storage, segments, part) {
  const current = segments.filter((segment) => !isOutdated(segment));
  const texts = await readEach(
    storage,
    current.map(({ id }) => keyOf(id, part)),
  );
  const found = new Map(current.map((segment, index) => [segment, DECODERS[part](texts[index])]));
  // One at a time, since all the details would not fit in memory.
  for (const segment of segments.filter(isOutdated)) {
    found.set(segment, await readOutdated(storage, segment, part));
  }
  return segments.map((segment) => {
    const rows = found.get(segment);
    return Array.isArray(rows) && rows.length === segment.rows ? rows : null;
  });
}
