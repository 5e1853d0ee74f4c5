import {
  boxAround,
  findUnansweredDuplicates,
  isInMoscow,
  Refusal,
  SAME_PLACE_METRES,
} from '../../rules/index.js';
import { takeLock } from '../db/sql.js';
import { DUPLICATES_SHOWN } from './limits.js';
import { loadSpots } from './spotView.js';

/**
 * Placements take turns, so that two drivers adding one place cannot both pass unasked.
 * This lock comes before any spot's.
 */
export const lockPlacement = (tx) => takeLock(tx, 'spot placement');

async function refuseDuplicates(tx, place, answer, now) {
  const { south, west, north, east } = boxAround(place, SAME_PLACE_METRES);
  const nearby = await tx.query(
    `SELECT id, lat, lon FROM spots
     WHERE status = 'active' AND point(lon, lat) <@ box(point($1, $2), point($3, $4))`,
    [west, south, east, north],
  );
  const ids = findUnansweredDuplicates(place, nearby, answer).map(({ id }) => id);
  if (ids.length === 0) return;
  const spots = (await loadSpots(tx, ids.slice(0, DUPLICATES_SHOWN), now)).filter(
    ({ status }) => status === 'active',
  );
  if (spots.length === 0) return;
  const message = `There is already a spot within ${SAME_PLACE_METRES} m.`;
  throw new Refusal('duplicate_nearby', message, { spots });
}

/**
 * Applies the box and duplicate rules to a new or moved spot, and gives its district's id.
 * `answer` has the request's `allowDuplicate` and `distinctFrom`.
 */
export async function approvePlace({ tx, geo, now }, { id, lat, lon }, answer) {
  const place = { id, lat, lon };
  if (!isInMoscow(place)) throw new Refusal('outside_moscow', 'Spots can only be added in Moscow');
  await refuseDuplicates(tx, place, answer, now);
  return geo.districtIdAt(place, tx);
}
