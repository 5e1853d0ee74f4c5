import { isInRings } from '../districts.js';
import { boxAround, boxesMeet, distanceMetres, metresToLine } from '../geo.js';
import { ADDRESS_METRES } from '../limits.js';
import { writeAddress } from './file.js';

const NAME_METRES = 500;
// A car at the kerb is on the street, even where the street runs through a park.
const KERB_METRES = 30;

/** A street is also where its houses are, and a place is all the ground in its outline. */
function metresToName(point, { kind }, { points, lines, houses }) {
  const isInside = (line) => isInRings(point, [line.map(({ lon, lat }) => [lon, lat])]);
  if (kind !== 'street' && lines.some(isInside)) return KERB_METRES;
  const distances = [
    ...[...points, ...houses].map((other) => distanceMetres(point, other)),
    ...lines.map((line) => metresToLine(point, line)),
  ];
  const least = distances.reduce((one, other) => Math.min(one, other), Infinity);
  return kind === 'street' ? least : least + KERB_METRES;
}

function nearestHouse(file, point) {
  const box = boxAround(point, ADDRESS_METRES);
  let nearest = { metres: ADDRESS_METRES, address: null };
  for (const record of file.records) {
    if (!boxesMeet(record, box)) continue;
    for (const { house, lat, lon } of file.read(record).houses) {
      if (lat < box.south || lat > box.north || lon < box.west || lon > box.east) continue;
      const metres = distanceMetres(point, { lat, lon });
      if (metres >= nearest.metres) continue;
      nearest = { metres, address: writeAddress(record.area, record.label, house) };
    }
  }
  return nearest.address;
}

function nearestName(file, point) {
  const box = boxAround(point, NAME_METRES);
  let nearest = { metres: NAME_METRES, address: null };
  for (const record of file.records) {
    if (!boxesMeet(record, box)) continue;
    const metres = metresToName(point, record, file.read(record));
    if (metres >= nearest.metres) continue;
    const label = record.kind === 'metro' ? `метро ${record.label}` : record.label;
    nearest = { metres, address: writeAddress(record.area, label) };
  }
  return nearest.address;
}

/** The nearest house within 150 m, or else street or place within 500 m, or null. */
export const findAddressAt = (file, point) => nearestHouse(file, point) ?? nearestName(file, point);
