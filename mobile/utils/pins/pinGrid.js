// Pins sorted along a Z-order curve. Every square cell of a grid, at every zoom, is then one run
// of the sorted pins. A cell is 2 ** cellBits units wide, and is named by the code at its start.
import { MOSCOW_BOX, RADIANS } from '@free-parking-map/rules';
import { remember } from '@free-parking-map/rules/collections';

const { north, south, west } = MOSCOW_BOX;
export const GRID_BITS = 15;
/** A unit is about five metres each way. Moscow is small enough to need no projection. */
export const UNITS_PER_WORLD = 2 ** 22;
export const UNITS_PER_LON = UNITS_PER_WORLD / 360;
export const UNITS_PER_LAT = UNITS_PER_LON / Math.cos(((north + south) / 2) * RADIANS);

/** A sort key holds a pin's position in the input below what it is sorted by, in a double's 53 bits. */
export const POSITIONS = 2 ** 22;
// A table says where each block of 128 by 128 units starts, which leaves little to search.
const BLOCK_BITS = 14;

// A number's bits, with a gap after each.
const SPREAD = new Int32Array(2 ** GRID_BITS);
for (let value = 1; value < SPREAD.length; value++) {
  SPREAD[value] = (SPREAD[value >> 1] << 2) | (value & 1);
}

/** The bits of the cell's column and row, interleaved. */
export const cellCode = (column, row, cellBits) =>
  SPREAD[column << cellBits] | (SPREAD[row << cellBits] << 1);

/** The columns and rows of the cells that touch `box`, with `margin` more on each side. */
export function cellsOfBox(box, cellBits, margin = 0) {
  const side = 1 << cellBits;
  const first = (units) => Math.max(0, Math.floor(units / side) - margin);
  const last = (units) => Math.min(SPREAD.length / side - 1, Math.floor(units / side) + margin);
  return {
    left: first((box.west - west) * UNITS_PER_LON),
    right: last((box.east - west) * UNITS_PER_LON),
    top: first((north - box.north) * UNITS_PER_LAT),
    bottom: last((north - box.south) * UNITS_PER_LAT),
  };
}

function buildGrid(unsorted) {
  const count = unsorted.length;
  const keys = new Float64Array(count);
  for (let at = 0; at < count; at++) {
    const { lat, lon } = unsorted[at];
    const code = cellCode((lon - west) * UNITS_PER_LON, (north - lat) * UNITS_PER_LAT, 0);
    keys[at] = code * POSITIONS + at;
  }
  // A typed array sorts in native code, which matters on an engine with no JIT.
  keys.sort();

  const sorted = new Array(count);
  const ranks = new Int32Array(count);
  const codes = new Int32Array(count);
  const starts = new Int32Array(2 ** (2 * GRID_BITS - BLOCK_BITS) + 1);
  let blocks = 0;
  for (let rank = 0; rank < count; rank++) {
    const key = keys[rank];
    const code = (codes[rank] = (key / POSITIONS) | 0);
    const at = (key - code * POSITIONS) | 0;
    sorted[rank] = unsorted[at];
    ranks[at] = rank;
    const block = code >> BLOCK_BITS;
    if (block < blocks) continue;
    starts.fill(rank, blocks, block + 1);
    blocks = block + 1;
  }
  starts.fill(count, blocks);

  /** The place in `sorted` of the first pin at or after `code`. */
  function rankOf(code) {
    const block = code >> BLOCK_BITS;
    let low = starts[block];
    let high = code === block << BLOCK_BITS ? low : starts[block + 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (codes[middle] < code) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return { sorted, ranks, codes, rankOf };
}

const grids = new WeakMap();

/**
 * `{ sorted, ranks, codes, rankOf }`, built once for an array of pins, however many screens ask.
 * `ranks` has the place in `sorted` of each of `pins`.
 */
export const gridOf = (pins) => remember(grids, pins, () => buildGrid(pins));

/** The pins in a small `box`, and a few around it. */
export function pinsAround(pins, box) {
  const { sorted, rankOf } = gridOf(pins);
  const cellBits = 4;
  const { left, right, top, bottom } = cellsOfBox(box, cellBits);
  const found = [];
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const code = cellCode(column, row, cellBits);
      const end = rankOf(code + 4 ** cellBits);
      for (let rank = rankOf(code); rank < end; rank++) found.push(sorted[rank]);
    }
  }
  return found;
}
