import { recordedTime } from '../../rules/index.js';
import { lockSpot, requireAuthor, requireVisible, wasDeletedBy } from './access.js';
import { eraseComments } from './comments.js';
import { approvePlace, lockPlacement } from './placement.js';
import { publishLockedSpot } from './publish.js';
import { findReplay } from './replay.js';
import { loadSpot, loadSpotForReplay } from './spotView.js';

const EDITABLE_FIELDS = ['lat', 'lon', 'address', 'kind', 'description'];

export async function readSpot(db, spotId, account, now) {
  const spot = await loadSpot(db, spotId, now, account);
  requireVisible(spot && { author_id: spot.authorId, status: spot.status }, account, 'spot');
  return spot;
}

export async function createSpot(write, fields) {
  const { tx, account, now } = write;
  const { id, lat, lon, address, kind, description = '' } = fields;
  if (await findReplay(tx, 'spots', id, account)) {
    return { created: false, item: await loadSpotForReplay(write, id) };
  }
  await lockPlacement(tx);
  const districtId = await approvePlace(write, fields);
  const createdAt = new Date(recordedTime(fields.createdAt, now));
  await tx.query(
    `INSERT INTO spots
       (id, author_id, lat, lon, address, district_id, kind, description, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9)`,
    [id, account.id, lat, lon, address, districtId, kind, description, createdAt],
  );
  return { created: true, item: await publishLockedSpot(tx, id, now) };
}

export async function editSpot(write, spotId, changes) {
  const { tx, account, now } = write;
  if ('lat' in changes || 'lon' in changes) await lockPlacement(tx);
  const before = requireAuthor(await lockSpot(tx, spotId), account, 'spot');
  const after = { ...before, ...changes };
  const differs = (field) => after[field] !== before[field];
  if (!EDITABLE_FIELDS.some(differs)) return loadSpot(tx, spotId, now);
  const isMoved = differs('lat') || differs('lon');
  const districtId = isMoved ? await approvePlace(write, after) : before.district_id;
  await tx.query(
    `UPDATE spots SET district_id = $2, lat = $3, lon = $4, address = $5, kind = $6, description = $7
     WHERE id = $1`,
    [spotId, districtId, ...EDITABLE_FIELDS.map((field) => after[field])],
  );
  return publishLockedSpot(tx, spotId, now);
}

/** Gives the storage keys of the spot's photos, whose files go once the transaction commits. */
export async function deleteSpot({ tx, account, now, media }, spotId) {
  const spot = await lockSpot(tx, spotId);
  if (wasDeletedBy(spot, account)) return [];
  requireAuthor(spot, account, 'spot');
  await tx.query(
    "UPDATE spots SET status = 'deleted', address = '', description = '' WHERE id = $1",
    [spotId],
  );
  await tx.query('DELETE FROM favorites WHERE spot_id = $1', [spotId]);
  await eraseComments(tx, 'spot_id', spotId);
  const { storageKeys } = await media.eraseBySpot(tx, spotId);
  await publishLockedSpot(tx, spotId, now);
  return storageKeys;
}
