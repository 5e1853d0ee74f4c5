import { MOSCOW_BOX } from '@free-parking-map/rules';
import { cellCode, cellsOfBox, GRID_BITS, UNITS_PER_LAT, UNITS_PER_LON } from './pinGrid.js';

// Every group has the same fields, even those that only a lone pin uses: one shape is read faster.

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
    marker: null,
    judgedFor: null,
  };
}

/**
 * The groups of pins at one zoom. A cell is grouped when it first comes into view, so a pan pays
 * only for new ground. It joins a neighbour's group if their markers would be closer than `gap`.
 * Cells smaller than that are taken a block at a time, so that empty ones cost nothing.
 */
export function createLayer({ codes, rankOf }, { counts, disputes, lats, lons }, cellBits, gap) {
  const blockBits = Math.min(GRID_BITS, Math.max(cellBits, Math.ceil(Math.log2(gap))));
  // By row and column: the block's chain of cells, null if it has no pins, undefined until seen.
  const rows = [];
  const columns = cellsOfBox(MOSCOW_BOX, blockBits).right + 1;
  const [cellSpan, blockSpan] = [1 << (2 * cellBits), 1 << (2 * blockBits)];
  const [lonGap, latGap] = [gap / UNITS_PER_LON, gap / UNITS_PER_LAT];

  function findCovered(column, row, lat, lon) {
    for (let near = row > 0 ? row - 1 : 0; near <= row + 1; near++) {
      const blocks = rows[near];
      if (blocks === undefined) continue;
      for (let at = column > 0 ? column - 1 : 0; at <= column + 1; at++) {
        for (let cell = blocks[at]; cell; cell = cell.next) {
          const { group } = cell;
          const across = (group.lon - lon) / lonGap;
          const down = (group.lat - lat) / latGap;
          if (across * across + down * down < 1) return group;
        }
      }
    }
    return null;
  }

  function explore(column, row, found) {
    const blocks = rows[row];
    const start = cellCode(column, row, blockBits);
    const end = start + blockSpan;
    blocks[column] = null;
    for (let from = rankOf(start), to; codes[from] < end; from = to) {
      const code = codes[from] & -cellSpan;
      // A pin that is alone in its cell needs no search.
      to = codes[from + 1] < code + cellSpan ? rankOf(code + cellSpan) : from + 1;
      const count = counts[to] - counts[from];
      if (count === 0) continue;
      const lat = (lats[to] - lats[from]) / count;
      const lon = (lons[to] - lons[from]) / count;
      const disputed = disputes[to] - disputes[from];
      const other = findCovered(column, row, lat, lon);
      const cell = (blocks[column] = { from, to, group: null, next: blocks[column] });
      // No cell of another size has its middle at this code.
      cell.group = {
        id: 2 * code + cellSpan,
        lat,
        lon,
        count,
        disputed,
        cells: [cell],
        slot: 0,
        marker: null,
        judgedFor: null,
      };
      if (other === null) continue;
      const joined = mergeGroups(other, cell.group);
      for (let at = 0; at < joined.cells.length; at++) joined.cells[at].group = joined;
      if (found[other.slot] === other) found[other.slot] = joined;
    }
    return blocks[column];
  }

  return function groupsIn(box) {
    // The blocks just beyond each side have the markers that reach over the edge.
    const { left, right, top, bottom } = cellsOfBox(box, blockBits, 1);
    const found = [];
    for (let row = top; row <= bottom; row++) {
      const blocks = (rows[row] ??= new Array(columns));
      for (let column = left; column <= right; column++) {
        let cell = blocks[column];
        if (cell === undefined) cell = explore(column, row, found);
        for (; cell !== null; cell = cell.next) {
          // A group of several cells is met several times, and its `slot` says if it is listed.
          const { group } = cell;
          if (found[group.slot] !== group) found[(group.slot = found.length)] = group;
        }
      }
    }
    return found;
  };
}
