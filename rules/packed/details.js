// A spot's details as one stored line, about half the size of its JSON. The commonest fields
// are cells of an array, what can be worked out is left out, and any other field keeps its name.
// So a new field needs no change here, and the cells below must stay as they are.
import { isSameValue } from '../collections.js';
import { SPOT_DEFAULTS } from '../spot.js';

const plain = { pack: (value) => value, unpack: (cell) => cell };

// Counted from 2027 and not from 1970, a time has two digits fewer.
const START = Date.UTC(2027, 0);
const time = {
  pack: (value) => (value?.length === 24 ? Date.parse(value) - START : value),
  unpack: (cell) => (typeof cell === 'number' ? new Date(cell + START).toISOString() : cell),
};

// In base64 a uuid takes 22 characters and not 36.
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const toByte = (hex) => String.fromCharCode(parseInt(hex, 16));
const toHex = (byte) => byte.charCodeAt(0).toString(16).padStart(2, '0');
const uuid = {
  pack: (value) =>
    UUID.test(value) ? btoa(value.match(/\w\w/g).map(toByte).join('')).slice(0, 22) : [value],
  unpack(cell) {
    if (Array.isArray(cell)) return cell[0];
    const hex = Array.from(atob(`${cell}==`), toHex).join('');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  },
};

const oneOf = (...values) => ({
  pack: (value) => values.indexOf(value) + 1 || [value],
  unpack: (cell) => (Array.isArray(cell) ? cell[0] : values[cell - 1]),
});

/** `implied(item, spot)` gives the fields that are not stored unless they differ from it. */
function record(fields, implied = () => ({})) {
  const [names, codecs] = [Object.keys(fields), Object.values(fields)];
  return {
    pack(item, spot) {
      const cells = [];
      for (let at = 0; at < names.length; at += 1)
        cells.push(codecs[at].pack(item[names[at]], spot));
      const known = implied(item, spot);
      let others;
      for (const name in item) {
        if (name in fields || item[name] === known[name] || isSameValue(item[name], known[name]))
          continue;
        (others ??= {})[name] = item[name];
      }
      if (others) cells.push(others);
      return cells;
    },
    unpack(cells, spot) {
      const item = {};
      names.forEach((name, at) => (item[name] = codecs[at].unpack(cells[at], spot)));
      return { ...implied(item, spot), ...item, ...cells[names.length] };
    },
  };
}

const listOf = ({ pack, unpack }) => ({
  pack: (items, spot) => items.map((item) => pack(item, spot)),
  unpack: (cells, spot) => cells.map((item) => unpack(item, spot)),
});

const check = record({
  createdAt: time,
  verdict: oneOf('free', 'paid_or_forbidden'),
  byAuthor: oneOf(false, true),
});

const comment = record(
  { id: uuid, authorId: uuid, authorName: plain, text: plain, createdAt: time },
  (item, spot) => ({ spotId: spot.id, status: 'visible', editedAt: null }),
);

const photo = record(
  { id: uuid, authorId: uuid, storageKey: uuid, width: plain, height: plain, createdAt: time },
  (item, spot) => ({
    spotId: spot.id,
    status: 'ready',
    url: `/photos/${item.id}.jpg`,
    thumbnailUrl: `/photos/${item.id}/thumbnail.jpg`,
  }),
);

const details = record(
  {
    authorName: plain,
    description: plain,
    ratingSum: plain,
    ratingCount: plain,
    confirmFree: plain,
    confirmPaid: plain,
    commentCount: plain,
    lastConfirmedAt: time,
    createdAt: time,
    checks: listOf(check),
    comments: listOf(comment),
    photos: listOf(photo),
  },
  (item, { id, lat, lon, kind, districtId, authorId, address, updatedAt }) => ({
    ...SPOT_DEFAULTS,
    ...{ id, lat, lon, kind, districtId, authorId, address, updatedAt },
  }),
);

export const packDetails = (spot) => JSON.stringify(details.pack(spot, spot));

/** The stored line. `updatedAt` comes apart, since the server knows it only as it commits. */
export const dateDetails = (packed, updatedAt) => `[${Date.parse(updatedAt) - START},${packed}]`;

/** The spot of a stored row. Null if its line is damaged. */
export function unpackSpot({ pin, address, details: line }) {
  try {
    const [date, cells] = JSON.parse(line);
    return details.unpack(cells, { ...pin, address, updatedAt: time.unpack(date) });
  } catch {
    return null;
  }
}

/** Whether a newer line of a spot has lost any words of an older one. */
export function hasLostText(olderLine, line) {
  return (olderLine.match(/"(?:[^"\\]|\\.)+"|""/g) ?? []).some(
    (text) => text !== '""' && !line.includes(text),
  );
}
