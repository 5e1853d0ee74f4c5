// Pins sorted along a Z-order curve. Every square of a grid, at every zoom, is then one run of
// the sorted pins, and running totals give its count and centre without visiting its pins.
import { MOSCOW_BOX, trustState } from '@free-parking-map/rules';
import { xOfLon, yOfLat } from './mapView.js';
import { passesFilters } from './pinFilters.js';

export const GRID_BITS = 15;
const GRID_SIDE = 2 ** GRID_BITS;
/** The grid is a square that covers the Moscow box; a unit of it is about five metres. */
export const GRID = {
  left: xOfLon(MOSCOW_BOX.west),
  top: yOfLat(MOSCOW_BOX.north),
  unitsPerWorld: GRID_SIDE * 128,
};
// A sort key holds the pin's position in the input below its code, within a double's 53 bits.
const POSITIONS = 2 ** 22;

const SPREAD_BYTE = Int32Array.from({ length: 256 }, (_, byte) => parseInt(byte.toString(2), 4));

/** The place of a grid unit on the curve: the bits of its column and row, interleaved. */
export function curveCode(column, row) {
  const low = SPREAD_BYTE[column & 255] | (SPREAD_BYTE[row & 255] << 1);
  const high = SPREAD_BYTE[column >> 8] | (SPREAD_BYTE[row >> 8] << 1);
  return (high << 16) | low;
}

/** Sorts the pins along the curve and judges each one's trust at `now`. */
export function indexPins(pins, now) {
  const count = pins.length;
  const { left, top, unitsPerWorld } = GRID;
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  const codes = new Int32Array(count);
  const keys = new Float64Array(count);
  const kinds = new Array(count);
  const states = new Array(count);
  for (let at = 0; at < count; at++) {
    const pin = pins[at];
    const x = (xs[at] = (xOfLon(pin.lon) - left) * unitsPerWorld);
    const y = (ys[at] = (yOfLat(pin.lat) - top) * unitsPerWorld);
    keys[at] = (codes[at] = curveCode(x | 0, y | 0)) * POSITIONS + at;
    kinds[at] = pin.kind;
    states[at] = trustState(pin.facts, now);
  }
  // A typed array sorts in native code, which matters on an engine with no JIT.
  keys.sort();
  const order = new Int32Array(count);
  for (let rank = 0; rank < count; rank++) order[rank] = keys[rank] % POSITIONS;
  return { pins, xs, ys, codes, kinds, states, order };
}

/** The indexed pins that pass `filters`, with running totals. The selected pin is set apart. */
export function filterIndex(index, filters, selectedId) {
  const { pins, xs, ys, kinds, states, order } = index;
  const selected = selectedId ? pins.findIndex((pin) => pin.id === selectedId) : -1;
  const total = order.length;
  const allCodes = index.codes;
  const positions = new Int32Array(total);
  const codes = new Int32Array(total);
  const xTotals = new Float64Array(total + 1);
  const yTotals = new Float64Array(total + 1);
  const disputeTotals = new Int32Array(total + 1);
  let count = 0;
  let x = 0;
  let y = 0;
  let disputes = 0;
  for (let rank = 0; rank < total; rank++) {
    const at = order[rank];
    const state = states[at];
    if (at === selected || !passesFilters(filters, kinds[at], state)) continue;
    if (state === 'disputed' || state === 'reportedPaid') disputes++;
    positions[count] = at;
    codes[count++] = allCodes[at];
    xTotals[count] = x += xs[at];
    yTotals[count] = y += ys[at];
    disputeTotals[count] = disputes;
  }
  return { pins, states, selected, count, positions, codes, xTotals, yTotals, disputeTotals };
}
