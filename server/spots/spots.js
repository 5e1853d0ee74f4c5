import {
  applyEdit,
  isSamePoint,
  OPTIONAL_SPOT_FIELDS,
  recordedTime,
  writtenFields,
} from '../../rules/index.js';
import { eraseReportedContent } from '../moderation/reportedContent.js';
import { lockSpot, requireAuthor, requireVisible, wasDeletedBy } from './access.js';
import { eraseComments } from './comments.js';
import { removeFavorite } from './favorites.js';
import { arriveAtPlace, changePlace, leaveDisputesTo, lockForLeaving } from './placeDisputes.js';
import { approvePlace, lockPlacement } from './placement.js';
import { publishLockedSpot } from './publish.js';
import { findReplay } from './replay.js';
import { insertSpot, updateSpot, updateSpots } from './spotColumns.js';
import { loadSpot, loadSpotForReplay } from './spotView.js';

export async function readSpot(db, spotId, account, now) {
  const spot = await loadSpot(db, spotId, now, account);
  requireVisible(spot && { author_id: spot.authorId, status: spot.status }, account, 'spot');
  return spot;
}

export async function createSpot(write, fields) {
  const { tx, account, now } = write;
  const { id } = fields;
  if (await findReplay(tx, 'spots', id, account)) {
    return { created: false, item: await loadSpotForReplay(write, id) };
  }
  await lockPlacement(tx);
  const districtId = await approvePlace(write, fields, fields);
  const createdAt = new Date(recordedTime(fields.createdAt, now));
  await write.daily.spend(write, 'spots');
  await insertSpot(tx, {
    ...writtenFields(fields),
    id,
    authorId: account.id,
    districtId,
    createdAt,
    updatedAt: createdAt,
  });
  await arriveAtPlace(write, { ...fields, authorId: account.id });
  return { created: true, item: await publishLockedSpot(tx, id, now) };
}

export async function editSpot(write, spotId, changes) {
  const { tx, account, now } = write;
  const twins = 'lat' in changes || 'lon' in changes ? await lockForLeaving(tx, spotId) : [];
  requireAuthor(await lockSpot(tx, spotId), account, 'spot');
  const before = await loadSpot(tx, spotId, now);
  const after = applyEdit(before, changes, now);
  if (after === before) return before;
  const isMoved = !isSamePoint(before, after);
  const districtId = isMoved ? await approvePlace(write, after, changes) : before.districtId;
  await updateSpot(tx, spotId, { ...after, districtId });
  if (isMoved) await changePlace(write, before, after, twins);
  return publishLockedSpot(tx, spotId, now);
}

/** Empties locked spots. Gives their photos' storage keys, whose files go after the commit. */
export async function eraseSpots({ tx, media }, spotIds) {
  await updateSpots(tx, spotIds, { ...OPTIONAL_SPOT_FIELDS, address: '', status: 'deleted' });
  const withMore = await tx.query(
    `SELECT spot_id FROM comments WHERE spot_id = ANY($1::uuid[])
     UNION SELECT spot_id FROM photos WHERE spot_id = ANY($1::uuid[])
     UNION SELECT spot_id FROM reports WHERE spot_id = ANY($1::uuid[])`,
    [spotIds],
  );
  const storageKeys = [];
  for (const { spot_id: spotId } of withMore) {
    await eraseReportedContent(tx, 'spot', 'id', spotId);
    await eraseComments(tx, 'spot_id', spotId);
    storageKeys.push(...(await media.eraseBySpot(tx, spotId)).storageKeys);
  }
  return storageKeys;
}

export async function deleteSpot(write, spotId) {
  const { tx, account, now } = write;
  const twins = await lockForLeaving(tx, spotId);
  const spot = await lockSpot(tx, spotId);
  if (wasDeletedBy(spot, account)) return [];
  requireAuthor(spot, account, 'spot');
  // Other drivers keep theirs, as a line that says what became of it.
  await removeFavorite(write, spotId);
  const storageKeys = await eraseSpots(write, [spotId]);
  await leaveDisputesTo(tx, twins, spotId, now);
  await publishLockedSpot(tx, spotId, now);
  return storageKeys;
}
