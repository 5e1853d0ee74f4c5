import ClipperLib from 'clipper-lib';
import polylabel from 'polylabel';
import { boxesMeet, boxOfPositions, polygonParts } from '../../rules/index.js';

// Clipper is exact because it works in integers. These are OpenStreetMap's own, about 1 cm.
const UNITS_PER_DEGREE = 1e7;
// A cut rounds its new corners to whole units; cutting this much more keeps them off the neighbour.
const CLEARANCE = 3;
// About 10 m², below which a part is a leftover of cutting.
const SLIVER_AREA = 1e5;

const { Clipper, ClipType, JS, PolyFillType, PolyType } = ClipperLib;

/** A region is a list of Clipper paths. `rings` of `[lon, lat]` may cross themselves. */
export function regionOfRings(rings) {
  const paths = rings.map((ring) =>
    ring.map(([lon, lat]) => ({
      X: Math.round(lon * UNITS_PER_DEGREE),
      Y: Math.round(lat * UNITS_PER_DEGREE),
    })),
  );
  return clip(ClipType.ctUnion, paths, [], { fill: PolyFillType.pftEvenOdd });
}

export const regionOfPolygon = (polygon) => regionOfRings(polygonParts(polygon).flat());

function clip(operation, subject, other, { fill = PolyFillType.pftNonZero, result = [] } = {}) {
  const clipper = new Clipper();
  // A corner on a straight border may be the neighbour's corner too.
  clipper.PreserveCollinear = true;
  clipper.AddPaths(subject, PolyType.ptSubject, true);
  clipper.AddPaths(other, PolyType.ptClip, true);
  clipper.Execute(operation, result, fill, fill);
  return result;
}

export const intersect = (region, other) => clip(ClipType.ctIntersection, region, other);
export const subtract = (region, other) => clip(ClipType.ctDifference, region, other);
export const unite = (regions) => clip(ClipType.ctUnion, regions.flat(), []);
export const areaOf = (region) => Math.abs(JS.AreaOfPolygons(region));

/** By units of about 1 cm; a negative number narrows. */
export function widen(region, units) {
  const offset = new ClipperLib.ClipperOffset();
  offset.AddPaths(region, ClipperLib.JoinType.jtMiter, ClipperLib.EndType.etClosedPolygon);
  const widened = [];
  offset.Execute(widened, units);
  return widened;
}

/** A GeoJSON Polygon or MultiPolygon with its largest part first, or null if nothing is there. */
export function polygonOfRegion(region) {
  const tree = clip(ClipType.ctUnion, region, [], { result: new ClipperLib.PolyTree() });
  const isKept = (path) => areaOf([path]) > SLIVER_AREA;
  const toRing = (path) =>
    [...path, path[0]].map(({ X, Y }) => [X / UNITS_PER_DEGREE, Y / UNITS_PER_DEGREE]);
  const parts = JS.PolyTreeToExPolygons(tree)
    .filter(({ outer }) => isKept(outer))
    .sort((one, other) => areaOf([other.outer]) - areaOf([one.outer]))
    .map(({ outer, holes }) => [outer, ...holes].map(toRing));
  if (parts.length === 0) return null;
  return parts.length === 1
    ? { type: 'Polygon', coordinates: parts[0] }
    : { type: 'MultiPolygon', coordinates: parts };
}

/** Sorts rings of whole numbers into lists of an outline and its holes, which wind the other way. */
export function outlinesWithHoles(rings) {
  const paths = rings.map((ring) => ring.map(([X, Y]) => ({ X, Y })));
  const options = { fill: PolyFillType.pftEvenOdd, result: new ClipperLib.PolyTree() };
  return JS.PolyTreeToExPolygons(clip(ClipType.ctUnion, paths, [], options)).map(
    ({ outer, holes }) => [outer, ...holes].map((path) => path.map(({ X, Y }) => [X, Y])),
  );
}

/** A point well inside the first ring and outside the others, in the rings' own coordinates. */
export function innerPosition(rings) {
  const { south, west, north, east } = boxOfPositions(rings[0]);
  const precision = Math.max(east - west, north - south) / 30;
  return precision > 0 ? polylabel(rings, precision).slice(0, 2) : rings[0][0];
}

export const middleOfPolygon = (polygon) => innerPosition(polygonParts(polygon)[0]);

/** Where regions overlap, the earlier one keeps the ground. */
export function removeOverlaps(regions) {
  const settled = [];
  for (let region of regions) {
    const box = boxOfPositions(region.flat().map(({ X, Y }) => [X, Y]));
    const near = settled.filter((earlier) => boxesMeet(box, earlier.box)).map((one) => one.region);
    // One cut for all neighbours: a second could round a corner back onto the first.
    if (near.some((other) => intersect(region, other).length > 0)) {
      region = subtract(
        region,
        near.flatMap((other) => widen(other, CLEARANCE)),
      );
    }
    settled.push({ region, box });
  }
  return settled.map(({ region }) => region);
}
