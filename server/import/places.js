import { remember } from '../../rules/collections.js';
import { isInMoscow, NAME_KINDS, nearestOf } from '../../rules/index.js';
import { joinLines, pointOf, simplifyLine } from '../geo/lines.js';
import { positionOf } from './addresses.js';
import { otherNamesOf, placeKindOf } from './placeTags.js';
import { isStreet, nameOf } from './tags.js';

// Points of one name in neighbouring squares of about a kilometre are one place.
const SQUARES_PER_DEGREE = { lat: 111, lon: 63 };
// About ten metres.
const ROUGHNESS_DEGREES = 1e-4;
const ROW = 1 << 16;
const NEIGHBOURS = [-ROW - 1, -ROW, -ROW + 1, -1, 1, ROW - 1, ROW, ROW + 1];

const squareOf = ({ lat, lon }) =>
  Math.floor(lat * SQUARES_PER_DEGREE.lat) * ROW + Math.floor(lon * SQUARES_PER_DEGREE.lon);

/** A line's own points, with more between them wherever a square would be skipped. */
function pointsAlong(line) {
  return line.flatMap(([lon, lat], index) => {
    const [nextLon, nextLat] = line[index + 1] ?? line[index];
    const length =
      Math.ceil(Math.hypot(nextLon - lon, nextLat - lat) * SQUARES_PER_DEGREE.lat) || 1;
    return Array.from({ length }, (_, step) => ({
      lat: lat + ((nextLat - lat) * step) / length,
      lon: lon + ((nextLon - lon) * step) / length,
    }));
  });
}

function localitiesOf(squares) {
  const localities = [];
  const unvisited = new Set(squares.keys());
  for (const first of unvisited) {
    const locality = [first];
    unvisited.delete(first);
    for (const square of locality) {
      for (const step of NEIGHBOURS)
        if (unvisited.delete(square + step)) locality.push(square + step);
    }
    localities.push(locality.flatMap((square) => squares.get(square)));
  }
  return localities;
}

/** The point nearest to the mean, which for a ring road is nowhere near the road. */
function middleOf(points) {
  const meanOf = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return nearestOf(points, { lat: meanOf('lat'), lon: meanOf('lon') });
}

const roughly = (line) =>
  simplifyLine(line, ROUGHNESS_DEGREES).map((position) =>
    position.map((degrees) => Number(degrees.toFixed(5))),
  );

/** One point of each line carries it, so that the line goes to that point's locality. */
function rowOf(kind, name, points) {
  const { lat, lon } = middleOf(points);
  const lines = joinLines(points.map(({ line }) => line).filter(Boolean)).map(roughly);
  // Only its houses say which town a street is in.
  const inTown = points.filter(({ town }) => town);
  const town =
    inTown.length * 2 > points.filter(({ house }) => house).length ? middleOf(inTown).town : null;
  return { kind, name, lat, lon, lines, town };
}

/** Collects streets and named places, one row for each locality that has the name. */
export function createPlaceList() {
  const squaresByName = Object.fromEntries(NAME_KINDS.map((kind) => [kind, new Map()]));

  function add(kind, name, point) {
    if (!isInMoscow(point)) return;
    const squares = remember(squaresByName[kind], name, () => new Map());
    remember(squares, squareOf(point), () => []).push(point);
  }

  return {
    read(element) {
      const name = nameOf(element.tags);
      if (!name) return;
      if (element.lines && isStreet(element.tags)) {
        for (const line of element.lines) {
          const points = pointsAlong(line).filter(isInMoscow);
          points.forEach((point, at) => add('street', name, at === 0 ? { ...point, line } : point));
        }
        return;
      }
      const kind = placeKindOf(element.tags);
      const position = kind && positionOf(element);
      if (!position) return;
      const point = pointOf(position);
      add(kind, name, { ...point, line: element.rings?.[0] });
      if (kind !== 'metro') for (const other of otherNamesOf(element.tags)) add(kind, other, point);
    },

    /** Some streets are known only from the addresses on them. */
    rowsWith(addresses) {
      for (const address of addresses) add('street', address.street, address);
      return Object.entries(squaresByName).flatMap(([kind, names]) =>
        [...names].flatMap(([name, squares]) =>
          localitiesOf(squares).map((points) => rowOf(kind, name, points)),
        ),
      );
    },
  };
}
