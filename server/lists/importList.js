import { randomUUID } from 'node:crypto';
import { batchesOf } from '../../rules/collections.js';
import { writtenFields } from '../../rules/index.js';
import { holdDistricts } from '../geo/queries.js';
import { inheritDisputes } from '../spots/placeDisputes.js';
import { lockPlacement } from '../spots/placement.js';
import { publishSpots } from '../spots/publish.js';
import { insertSpots } from '../spots/spotColumns.js';
import { placeOf, spotOfPoint } from './listedSpot.js';
import { createRowPlaces, findTakenPlaces } from './takenPlaces.js';

// A driver who adds a spot meanwhile waits for one batch at most.
const BATCH_POINTS = 100;

async function addSpots(tx, { geo, now }, source, spots) {
  await holdDistricts(tx);
  const { locate } = await geo.currentDistricts(tx);
  const createdAt = new Date(now());
  const records = spots.map(({ fields }) => ({
    ...writtenFields(fields),
    id: randomUUID(),
    authorId: null,
    source,
    districtId: locate(fields),
    createdAt,
    updatedAt: createdAt,
  }));
  const ids = records.map(({ id }) => id);
  await insertSpots(tx, records);
  await tx.query(
    'INSERT INTO listed_places SELECT id, lat, lon FROM spots WHERE id = ANY($1::uuid[])',
    [ids],
  );
  await inheritDisputes(tx, records, now());
  await publishSpots(tx, ids, now());
}

/**
 * Adds a spot for each point that has room. Calls `report` for every point, in order, with its
 * `row` and either the spot's `fields` and `remarks`, or the `reason` for skipping it.
 */
export async function importList(services, points, { source, isDryRun, report }) {
  const { db, search } = services;
  const rowPlaces = createRowPlaces();

  async function placeBatch(tx, spots) {
    await lockPlacement(tx);
    const taken = await findTakenPlaces(
      tx,
      spots.map(({ fields }) => fields),
    );
    for (const [at, spot] of spots.entries()) {
      spot.reason = rowPlaces.reasonFor(spot.fields) ?? taken[at];
      if (!spot.reason) rowPlaces.add({ ...spot.fields, row: spot.row });
    }
    const added = spots.filter(({ reason }) => !reason);
    if (added.length > 0 && !isDryRun) await addSpots(tx, services, source, added);
  }

  for (const batch of batchesOf(points, BATCH_POINTS)) {
    const outcomes = [];
    for (const point of batch) {
      const place = placeOf(point);
      outcomes.push({
        row: point.row,
        ...(place.reason ? place : await spotOfPoint(point, place, search.addressAt)),
      });
    }
    await db.transaction((tx) =>
      placeBatch(
        tx,
        outcomes.filter(({ reason }) => !reason),
      ),
    );
    outcomes.forEach((outcome) => report(outcome));
  }
}
