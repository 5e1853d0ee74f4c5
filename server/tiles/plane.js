// The map's own plane: Web Mercator in whole units, eight to a pixel at the deepest zoom.
import { TILE_POINTS, xOfLon, yOfLat } from '../../rules/index.js';

const WORLD_UNITS = 2 ** 30;

export const unitsPerTile = (zoom) => WORLD_UNITS >> zoom;
export const unitsPerPoint = (zoom) => unitsPerTile(zoom) / TILE_POINTS;

export function project([lon, lat]) {
  return [Math.round(xOfLon(lon) * WORLD_UNITS), Math.round(yOfLat(lat) * WORLD_UNITS)];
}

/** `[left, top, right, bottom]` around lists of points. */
export function boundsOf(parts) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const part of parts) {
    for (const [x, y] of part) {
      if (x < bounds[0]) bounds[0] = x;
      if (y < bounds[1]) bounds[1] = y;
      if (x > bounds[2]) bounds[2] = x;
      if (y > bounds[3]) bounds[3] = y;
    }
  }
  return bounds;
}

export const pad = ([left, top, right, bottom], by) => [
  left - by,
  top - by,
  right + by,
  bottom + by,
];

export function tileBounds({ z, x, y }) {
  const size = unitsPerTile(z);
  return [x * size, y * size, (x + 1) * size, (y + 1) * size];
}

export const distance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** A line by distance along it. Beyond its ends it runs straight on. */
export function measureLine(line) {
  const marks = [0];
  for (let index = 1; index < line.length; index++) {
    marks.push(marks[index - 1] + distance(line[index - 1], line[index]));
  }

  function segmentAt(along) {
    let [low, high] = [1, line.length - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (marks[middle] <= along) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function pointAt(along) {
    const index = segmentAt(along);
    const [from, to] = [line[index - 1], line[index]];
    const share = (along - marks[index - 1]) / (marks[index] - marks[index - 1] || 1);
    return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
  }

  return {
    length: marks.at(-1),
    pointAt,
    slice: (from, to) => [
      pointAt(from),
      ...line.slice(segmentAt(from), segmentAt(to)),
      pointAt(to),
    ],
  };
}
