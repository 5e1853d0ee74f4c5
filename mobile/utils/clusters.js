import { latOfY, lonOfX, worldPoints, xOfLon, yOfLat } from './mapView.js';
import { curveCode, GRID, GRID_BITS } from './pinIndex.js';

export const MAX_MARKERS = 150;
const CELL_POINTS = 76;
/** Markers whose centres are closer than this would cover each other. */
const MARKER_GAP_POINTS = 44;

function firstRankFrom({ codes, count }, code) {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (codes[middle] < code) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The cells that touch a stretch of one axis, and one more each side for markers on the edge. */
function cellRange(from, to, cellBits) {
  const side = 2 ** cellBits;
  return [
    Math.max(0, Math.floor(from / side) - 1),
    Math.min(2 ** (GRID_BITS - cellBits) - 1, Math.floor(to / side) + 1),
  ];
}

/** One group for each grid cell in `box` that holds pins, row by row. */
function groupByCell(shown, box, cellBits) {
  const unitX = (lon) => (xOfLon(lon) - GRID.left) * GRID.unitsPerWorld;
  const unitY = (lat) => (yOfLat(lat) - GRID.top) * GRID.unitsPerWorld;
  const [firstColumn, lastColumn] = cellRange(unitX(box.west), unitX(box.east), cellBits);
  const [firstRow, lastRow] = cellRange(unitY(box.north), unitY(box.south), cellBits);
  const groups = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const code = curveCode(column << cellBits, row << cellBits);
      const from = firstRankFrom(shown, code);
      const to = firstRankFrom(shown, code + (1 << (2 * cellBits)));
      if (from === to) continue;
      const count = to - from;
      groups.push({
        key: `${cellBits}/${column}/${row}`,
        row,
        runs: [[from, to]],
        count,
        x: (shown.xTotals[to] - shown.xTotals[from]) / count,
        y: (shown.yTotals[to] - shown.yTotals[from]) / count,
        disputed: shown.disputeTotals[to] - shown.disputeTotals[from],
      });
    }
  }
  return groups;
}

function findOverlapped(groups, { row, x, y }, gap) {
  for (let at = groups.length - 1; at >= 0 && groups[at].row >= row - 1; at--) {
    const other = groups[at];
    if ((other.x - x) ** 2 + (other.y - y) ** 2 < gap * gap) return other;
  }
  return undefined;
}

/** Joins groups that a cell border parted but whose markers would cover each other. */
function joinOverlapping(groups, gap) {
  const joined = [];
  for (const group of groups) {
    const other = findOverlapped(joined, group, gap);
    if (!other) {
      joined.push(group);
      continue;
    }
    const share = group.count / (other.count + group.count);
    other.x += (group.x - other.x) * share;
    other.y += (group.y - other.y) * share;
    other.count += group.count;
    other.disputed += group.disputed;
    other.runs.push(...group.runs);
  }
  return joined;
}

function pinMarker({ pins, states, selected }, at) {
  const { id, lat, lon, kind, delivery } = pins[at];
  return { id, lat, lon, kind, state: states[at], unsent: !!delivery, selected: at === selected };
}

function markerOf(shown, { key, runs, count, x, y, disputed }) {
  if (count === 1) return pinMarker(shown, shown.positions[runs[0][0]]);
  const lat = latOfY(GRID.top + y / GRID.unitsPerWorld);
  const lon = lonOfX(GRID.left + x / GRID.unitsPerWorld);
  return { id: key, lat, lon, count, disputed, runs };
}

/**
 * The markers for a view of `shown` (from filterIndex), never more than MAX_MARKERS. A pin has
 * its trust `state`. A cluster has a `count`, and `disputed` says how many of those are disputed.
 */
export function markersInView(shown, { box, zoom }) {
  const unitsPerPoint = GRID.unitsPerWorld / worldPoints(zoom);
  const selected = shown.selected < 0 ? [] : [pinMarker(shown, shown.selected)];
  const idealBits = Math.round(Math.log2(CELL_POINTS * unitsPerPoint));
  // A large screen has room for more cells than the map can draw, so its cells grow.
  for (let cellBits = Math.min(GRID_BITS, Math.max(0, idealBits)); ; cellBits++) {
    const cells = groupByCell(shown, box, cellBits);
    const groups = joinOverlapping(cells, MARKER_GAP_POINTS * unitsPerPoint);
    if (groups.length + selected.length <= MAX_MARKERS) {
      return [...groups.map((group) => markerOf(shown, group)), ...selected];
    }
  }
}

export function pinsInCluster({ pins, positions }, cluster) {
  return cluster.runs.flatMap(([from, to]) =>
    Array.from(positions.subarray(from, to), (at) => pins[at]),
  );
}
