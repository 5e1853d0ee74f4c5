import { trustFacts } from '@free-parking-map/rules';
import { unpackSpot } from '@free-parking-map/rules/packed/details';
import { packEntry, rowOfEntry } from '@free-parking-map/rules/packed/entry';
import { packPin, unpackPin } from '@free-parking-map/rules/packed/pin';
import { fromRecord, versionOf } from '../formats';
import { parseOrNull, readEach } from '../records';

// A segment is three stored values that never change, each with one row a spot. The small `pins`
// are read at launch, `addresses` for a search, and `details` only for spots that are opened.
const PARTS = ['pins', 'addresses', 'details'];
const MAX_ROWS = 100;
const MAX_CHARACTERS = 200_000;
// Bounds the details that are in memory at once, and how long one read holds up another.
export const SEGMENTS_PER_BATCH = 10;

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

const rowOf = (spot) => rowOfEntry(packEntry(spot));

/** An entry of the feed, packed or plain, as `{ id, status, row }`. A spot that is gone has no row. */
export function changeOf(entry) {
  if (!entry.pin && entry.status !== 'active') return { id: entry.id, status: entry.status };
  const row = entry.pin ? rowOfEntry(entry) : rowOf(entry);
  return { id: row.pin.id, status: 'active', row };
}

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
      JSON.stringify(pins.map((pin) => packPin(pin, pin.facts))),
      JSON.stringify(group.map((row) => row.address)),
      // JSON has no raw line breaks, so one spot can be parsed without its neighbours.
      group.map((row) => row.details).join('\n'),
    ];
    const bytes = texts.reduce((sum, text) => sum + new TextEncoder().encode(text).length, 0);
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

function decodePins(text) {
  const rows = parseOrNull(text);
  return Array.isArray(rows) && rows.every(Array.isArray) ? rows.map(unpackPin) : null;
}

function decodeRows(addressText, detailsText) {
  const addresses = parseOrNull(addressText);
  const lines = detailsText?.split('\n');
  if (!lines || addresses?.length !== lines.length) return null;
  return lines.map((details, row) => ({ address: addresses[row], details }));
}

// What can be read of a segment: the stored parts that it takes, and one row of it from a spot.
const READINGS = {
  pins: { parts: ['pins'], decode: decodePins, ofSpot: pinOf },
  addresses: { parts: ['addresses'], decode: parseOrNull, ofSpot: (spot) => spot.address },
  rows: { parts: ['addresses', 'details'], decode: decodeRows, ofSpot: rowOf },
};

/** The spots of a segment in an older format, migrated. Format 1 kept them as plain JSON. */
async function readOutdated(storage, segment) {
  const format = formatOf(segment);
  const [pinText, addressText, details] = await readEach(storage, keysOf(segment));
  const [pins, addresses] = format === 1 ? [] : [decodePins(pinText), parseOrNull(addressText)];
  const spots = details?.split('\n').map((line, row) => {
    const value =
      format === 1
        ? parseOrNull(line)
        : pins &&
          addresses &&
          unpackSpot({ pin: pins[row], address: addresses[row], details: line });
    return fromRecord('segment', { format, value });
  });
  return spots?.every(Boolean) ? spots : null;
}

/** For each segment, one of its READINGS, or null where it is damaged. */
export async function readSegments(storage, segments, reading) {
  const { parts, decode, ofSpot } = READINGS[reading];
  const current = segments.filter((segment) => !isOutdated(segment));
  const keys = current.flatMap(({ id }) => parts.map((part) => keyOf(id, part)));
  const texts = await readEach(storage, keys);
  const found = new Map(
    current.map((segment) => [segment, decode(...texts.splice(0, parts.length))]),
  );
  // One at a time, since all the details would not fit in memory.
  for (const segment of segments.filter(isOutdated)) {
    found.set(segment, (await readOutdated(storage, segment))?.map(ofSpot));
  }
  return segments.map((segment) => {
    const rows = found.get(segment);
    return Array.isArray(rows) && rows.length === segment.rows ? rows : null;
  });
}
