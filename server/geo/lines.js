// Lines and rings are lists of `[x, y]`, in degrees or in any other plane.
import simplify from 'simplify-js';
import { remember } from '../../rules/collections.js';

export const isClosed = (line) => line.length > 3 && `${line[0]}` === `${line.at(-1)}`;

/** Joins lines that share an end, whatever their order and direction. Rings stop once closed. */
export function joinLines(lines) {
  const byEnd = new Map();
  for (const line of lines) {
    for (const end of [`${line[0]}`, `${line.at(-1)}`]) {
      remember(byEnd, end, () => []).push(line);
    }
  }
  const unused = new Set(lines);

  function extend(chain) {
    while (!isClosed(chain)) {
      const end = `${chain.at(-1)}`;
      const next = byEnd.get(end).find((line) => unused.has(line) && !isClosed(line));
      if (!next) break;
      unused.delete(next);
      const onward = `${next[0]}` === end ? next : next.toReversed();
      for (let index = 1; index < onward.length; index++) chain.push(onward[index]);
    }
    return chain;
  }

  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line]).reverse()).reverse());
  }
  return chains;
}

export function simplifyLine(line, tolerance) {
  if (line.length < 3) return line;
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, tolerance, true).map(({ x, y }) => [x, y]);
}

/** The area of a ring and its centre of mass. */
export function measureRing(ring) {
  const [originX, originY] = ring[0];
  let [doubleArea, sumX, sumY] = [0, 0, 0];
  for (let index = 2; index < ring.length; index++) {
    const [fromX, fromY] = [ring[index - 1][0] - originX, ring[index - 1][1] - originY];
    const [toX, toY] = [ring[index][0] - originX, ring[index][1] - originY];
    const cross = fromX * toY - toX * fromY;
    doubleArea += cross;
    sumX += (fromX + toX) * cross;
    sumY += (fromY + toY) * cross;
  }
  if (doubleArea === 0) return { area: 0, centre: ring[0] };
  const centre = [originX + sumX / (3 * doubleArea), originY + sumY / (3 * doubleArea)];
  return { area: Math.abs(doubleArea) / 2, centre };
}

export const largestFirst = (rings) =>
  rings.length === 1
    ? rings
    : rings.toSorted((one, other) => measureRing(other).area - measureRing(one).area);

export const pointOf = ([lon, lat]) => ({ lat, lon });
