import { MOSCOW_BOX } from '@free-parking-map/rules';
import { cellCode, cellsOfBox, UNITS_PER_LAT, UNITS_PER_LON } from './pinGrid.js';

/** `group` with `other`'s pins added, or taken out if its counts are negative. */
export function mergeGroups(group, other) {
  const count = group.count + other.count;
  const share = other.count / count;
  return {
    id: group.id,
    lat: group.lat + (other.lat - group.lat) * share,
    lon: group.lon + (other.lon - group.lon) * share,
    count,
    disputed: group.disputed + other.disputed,
    cells: group.cells.concat(other.cells),
    slot: group.slot,
  };
}

/**
 * The groups of pins at one zoom. A cell is grouped when it first comes into view, so a pan pays
 * only for new ground. It joins a neighbour's group if their markers would be closer than `gap`.
 */
export function createLayer({ codes, rankOf }, { counts, disputes, lats, lons }, cellBits, gap) {
  // By row and column: the cell's group, null if it has no pins, or undefined until it is seen.
  const rows = [];
  const columns = cellsOfBox(MOSCOW_BOX, cellBits).right + 1;
  const span = 4 ** cellBits;
  const [lonGap, latGap] = [gap / UNITS_PER_LON, gap / UNITS_PER_LAT];
  // How many cells away a marker can still be closer than `gap`.
  const reach = Math.ceil(gap / 2 ** cellBits);

  function findCovered(column, row, lat, lon) {
    for (let near = row - reach; near <= row + reach; near++) {
      const groups = rows[near];
      for (let at = column - reach; groups && at <= column + reach; at++) {
        const other = groups[at];
        if (!other) continue;
        const across = (other.lon - lon) / lonGap;
        const down = (other.lat - lat) / latGap;
        if (across * across + down * down < 1) return other;
      }
    }
    return null;
  }

  function explore(column, row, found) {
    const code = cellCode(column, row, cellBits);
    const from = rankOf(code);
    if (!(codes[from] < code + span)) return null;
    const to = rankOf(code + span);
    const count = counts[to] - counts[from];
    if (count === 0) return null;
    const lat = (lats[to] - lats[from]) / count;
    const lon = (lons[to] - lons[from]) / count;
    const disputed = disputes[to] - disputes[from];
    const cells = [{ column, row, from, to }];
    // No cell of another size has its middle at this code.
    const group = { id: 2 * code + span, lat, lon, count, disputed, cells, slot: 0 };
    const other = findCovered(column, row, lat, lon);
    if (!other) return group;
    const joined = mergeGroups(other, group);
    other.cells.forEach((cell) => (rows[cell.row][cell.column] = joined));
    if (found[other.slot] === other) found[other.slot] = joined;
    return joined;
  }

  return function groupsIn(box) {
    // The cells just beyond each side have the markers that reach over the edge.
    const { left, right, top, bottom } = cellsOfBox(box, cellBits, reach);
    const found = [];
    for (let row = top; row <= bottom; row++) {
      const groups = (rows[row] ??= new Array(columns));
      for (let column = left; column <= right; column++) {
        let group = groups[column];
        if (group === undefined) group = groups[column] = explore(column, row, found);
        // A group of several cells is met several times, and its `slot` says if it is listed.
        if (group !== null && found[group.slot] !== group)
          found[(group.slot = found.length)] = group;
      }
    }
    return found;
  };
}
