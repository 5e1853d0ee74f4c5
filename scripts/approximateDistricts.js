// Draws the bundled districts from districtFacts.csv: each gets the ground within its extent that
// is nearer to its centre than to another's, larger districts reaching further. A district in
// several parts has a row for each.
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { boxesMeet, distanceMetres, MOSCOW_CENTRE, polygonParts, RADIANS } from '../rules/index.js';
import { BUNDLE_FILE, writeBundledDistricts } from '../server/geo/bundledDistricts.js';
import { districtIdOf } from '../server/geo/districtNames.js';
import { measureRing, pointOf } from '../server/geo/lines.js';
import {
  intersect,
  polygonOfRegion,
  regionOfRings,
  removeOverlaps,
  subtract,
  unite,
  widen,
} from '../server/geo/polygons.js';

const LON_SCALE = Math.cos(MOSCOW_CENTRE.lat * RADIANS);
// The share of an extent's sides that its cut corners take, since no district fills its box.
const CORNER = 0.15;
// Longer than any district, in degrees.
const FAR = 1;
// About 5 m.
const SPIKE_UNITS = 500;

function extentOf({ west, south, east, north }) {
  const across = (east - west) * CORNER;
  const along = (north - south) * CORNER;
  const half = (lat, turn, from, to) => [
    [from, lat + along * turn],
    [from + across * turn, lat],
    [to - across * turn, lat],
    [to, lat + along * turn],
  ];
  return regionOfRings([[...half(south, 1, west, east), ...half(north, -1, east, west)]]);
}

/** The half-plane on `rival`'s side of a line that divides the way between the two centres. */
function sideOf(rival, part) {
  const east = (rival.lon - part.lon) * LON_SCALE;
  const north = rival.lat - part.lat;
  const length = Math.hypot(east, north);
  const reach = (facts) => {
    const width = (facts.east - facts.west) * LON_SCALE;
    const span = Math.hypot(width * east, (facts.north - facts.south) * north);
    return Math.sqrt(span * Math.sqrt(facts.km2));
  };
  const border = (length * reach(part)) / (reach(part) + reach(rival));
  const at = (forward, aside) => [
    part.lon + (east * forward - north * aside) / length / LON_SCALE,
    part.lat + (north * forward + east * aside) / length,
  ];
  return regionOfRings([[at(border, -FAR), at(border, FAR), at(FAR, FAR), at(FAR, -FAR)]]);
}

function cellOf(part, parts) {
  const lost = parts
    .filter((rival) => rival !== part && boxesMeet(part, rival))
    .map((rival) => intersect(extentOf(rival), sideOf(rival, part)));
  return subtract(extentOf(part), unite(lost));
}

const withoutSpikes = (region) => widen(widen(region, -SPIKE_UNITS), SPIKE_UNITS);

const facts = await readFile(new URL('districtFacts.csv', import.meta.url));
const parts = parse(facts, { columns: true, cast: true });
const names = [...new Set(parts.map(({ name }) => name))];
const regions = names.map((name) =>
  unite(parts.filter((part) => part.name === name).map((part) => cellOf(part, parts))),
);
// Ground that its neighbours all left to each other goes to the nearest centre.
for (const gap of polygonParts(polygonOfRegion(unite(regions))).flatMap((rings) =>
  rings.slice(1),
)) {
  const metresTo = (part) => distanceMetres(part, pointOf(measureRing(gap).centre));
  const index = names.indexOf(
    parts.toSorted((one, other) => metresTo(one) - metresTo(other))[0].name,
  );
  regions[index] = unite([regions[index], regionOfRings([gap])]);
}
const districts = removeOverlaps(regions.map(withoutSpikes)).map((region, index) => ({
  id: districtIdOf(names[index]),
  name: names[index],
  okrug: parts.find(({ name }) => name === names[index]).okrug,
  approximate: true,
  polygon: polygonOfRegion(region),
}));
await writeBundledDistricts(districts, 'Drawn from centres, areas and extents');
console.log(`Wrote ${districts.length} approximate districts to ${BUNDLE_FILE}`);
