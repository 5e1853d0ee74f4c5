import { distanceMetres, isInMoscow } from '../../rules/index.js';
import { pointOf } from '../geo/lines.js';
import { positionOf } from './addresses.js';
import { isStreet, landmarkKindOf, nameOf } from './tags.js';

// Points of one name in neighbouring squares of about a kilometre are one place.
const SQUARES_PER_DEGREE = { lat: 111, lon: 63 };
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
  const mean = { lat: meanOf('lat'), lon: meanOf('lon') };
  return points.reduce((best, point) =>
    distanceMetres(point, mean) < distanceMetres(best, mean) ? point : best,
  );
}

/** Collects streets and metro stations, one row for each locality that has the name. */
export function createPlaceList() {
  const squaresByName = { street: new Map(), metro: new Map() };

  function add(kind, name, point) {
    if (!isInMoscow(point)) return;
    if (!squaresByName[kind].has(name)) squaresByName[kind].set(name, new Map());
    const squares = squaresByName[kind].get(name);
    const square = squareOf(point);
    if (!squares.has(square)) squares.set(square, []);
    squares.get(square).push(point);
  }

  return {
    read(element) {
      const name = nameOf(element.tags);
      if (!name) return;
      if (element.lines && isStreet(element.tags)) {
        for (const point of element.lines.flatMap(pointsAlong)) add('street', name, point);
      } else if (landmarkKindOf(element.tags) === 'metro' && positionOf(element)) {
        add('metro', name, pointOf(positionOf(element)));
      }
    },

    /** Some streets are known only from the addresses on them. */
    rowsWith(addresses) {
      for (const address of addresses) add('street', address.street, address);
      return Object.entries(squaresByName).flatMap(([kind, names]) =>
        [...names].flatMap(([name, squares]) =>
          localitiesOf(squares)
            .map(middleOf)
            .map(({ lat, lon }) => ({ kind, name, lat, lon })),
        ),
      );
    },
  };
}
