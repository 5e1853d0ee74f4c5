// A dispute belongs to the place: a spot that comes to a place takes on its unanswered disputes.
import {
  boxAround,
  checkApplies,
  distanceMetres,
  isConfirmation,
  isSamePlace,
  SAME_PLACE_METRES,
  unansweredDisputes,
} from '../../rules/index.js';
import { remember } from '../../rules/collections.js';
import { mailboxIdOf } from '../accounts/accountSql.js';
import { findSpot, lockSpots } from './access.js';
import { CHECKS_OF_SPOT } from './checkSummary.js';
import { lockPlacement } from './placement.js';
import { publishChangedSpots } from './publish.js';

// The spots that stand or stood near each arrival, and have a dispute to pass on.
const SELECT_SOURCES = `
  SELECT arrival.id AS arrival_id, ${mailboxIdOf('"authorId"')} AS arrival_mailbox_id,
    stood.*, spots.author_id, spots.loosened_at, spots.lat AS lat_now, spots.lon AS lon_now
  FROM json_to_recordset($1::text::json) AS arrival (
      id uuid, "authorId" uuid, south float8, west float8, north float8, east float8),
    LATERAL (SELECT box(point(west, south), point(east, north)) AS area) near,
    LATERAL (
      SELECT id, lat, lon, NULL::timestamptz AS left_at FROM spots
      WHERE status <> 'active' AND point(lon, lat) <@ area
      UNION ALL SELECT id, lat, lon, NULL FROM spots
      WHERE status = 'active' AND point(lon, lat) <@ area
        AND ${mailboxIdOf('author_id')} = ${mailboxIdOf('"authorId"')}
      UNION ALL SELECT spot_id, lat, lon, left_at FROM former_places WHERE point(lon, lat) <@ area
    ) stood JOIN spots ON spots.id = stood.id
  WHERE spots.id <> arrival.id AND ($2::uuid IS NULL OR spots.id = $2) AND (
    EXISTS (SELECT FROM checks WHERE spot_id = spots.id AND verdict <> 'free')
    OR EXISTS (SELECT FROM inherited_disputes WHERE spot_id = spots.id))`;

async function loadChecks(tx, spotIds) {
  const rows = await tx.query(
    `SELECT spots.id AS holder_id, checks.* FROM spots, LATERAL (${CHECKS_OF_SPOT}) checks
     WHERE spots.id = ANY($1::uuid[])`,
    [spotIds],
  );
  const checks = new Map();
  for (const row of rows) {
    remember(checks, row.holder_id, () => []).push({
      ...row,
      createdAt: row.created_at.toISOString(),
    });
  }
  return checks;
}

function passesOnTo(arrival, source) {
  const isStillHere = isSamePlace(arrival, { lat: source.lat_now, lon: source.lon_now });
  return isSamePlace(arrival, source) && !(source.left_at && isStillHere);
}

/** Withdrawn disputes pass on too, so that lifting a ban puts everything back. */
function disputesLeftAt(source, checks, now) {
  const place = { lat: source.lat, lon: source.lon, loosenedAt: source.loosened_at?.toISOString() };
  const answers = checks.filter(
    (check) => isConfirmation(check) && !check.is_withdrawn && checkApplies(check, place),
  );
  // What a spot got after it had left belongs to its later place, unless it was only sent late.
  const wasHere = (check) =>
    !source.left_at || check.held_since <= source.left_at || isSamePlace(check, place);
  const disputes = checks.filter((check) => !isConfirmation(check) && wasHere(check));
  return [false, true].flatMap((isWithdrawn) =>
    unansweredDisputes(
      [...answers, ...disputes.filter((check) => check.is_withdrawn === isWithdrawn)],
      now,
    ),
  );
}

const wasMadeElsewhere = (dispute, arrival) =>
  distanceMetres(dispute, arrival) > 2 * SAME_PLACE_METRES;

/** The driver whose spot brought a dispute from elsewhere, if it was not made here. */
const carrierOf = (dispute, source, arrival) =>
  wasMadeElsewhere(dispute, arrival) ? (dispute.carrier_id ?? source.author_id) : null;

/**
 * The rows of `inherited_disputes` for these spots. One `isOwn` if the spot's own mailbox made the
 * dispute. An author's own stays where it was made, or one moving spot could leave it everywhere.
 */
async function findLinks(tx, spots, now, fromId = null) {
  const areas = spots.map(({ id, authorId, lat, lon }) => ({
    id,
    authorId,
    ...boxAround({ lat, lon }, SAME_PLACE_METRES),
  }));
  const sources = await tx.query(SELECT_SOURCES, [JSON.stringify(areas), fromId]);
  if (sources.length === 0) return [];
  const arrivals = new Map(spots.map((spot) => [spot.id, spot]));
  const checks = await loadChecks(
    tx,
    sources.map(({ id }) => id),
  );
  return sources.flatMap((source) => {
    const arrival = arrivals.get(source.arrival_id);
    if (!passesOnTo(arrival, source)) return [];
    return disputesLeftAt(source, checks.get(source.id), now)
      .filter((dispute) => dispute.spot_id !== arrival.id)
      .filter((dispute) => !(dispute.byAuthor && wasMadeElsewhere(dispute, arrival)))
      .map((dispute) => ({
        spot_id: arrival.id,
        check_id: dispute.id,
        carrier_id: carrierOf(dispute, source, arrival),
        isOwn: dispute.mailbox_id === source.arrival_mailbox_id,
      }));
  });
}

/** Gives the ids of the disputes that were new to their spots. */
async function saveLinks(tx, links, now) {
  if (links.length === 0) return [];
  const saved = await tx.query(
    `INSERT INTO inherited_disputes
     SELECT DISTINCT ON (spot_id, check_id) spot_id, check_id, carrier_id, $2::timestamptz
     FROM json_populate_recordset(NULL::inherited_disputes, $1::text::json)
     ORDER BY spot_id, check_id, carrier_id NULLS FIRST
     ON CONFLICT DO NOTHING RETURNING check_id`,
    [JSON.stringify(links), new Date(now)],
  );
  return saved.map((row) => row.check_id);
}

/**
 * For spots, as `{ id, authorId, lat, lon }`, that have just been added or moved. Call it under
 * the placement lock, before they are published. Tells whether one took on its own mailbox's.
 */
export async function inheritDisputes(tx, spots, now) {
  const links = await findLinks(tx, spots, now);
  const taken = await saveLinks(tx, links, now);
  return links.some((link) => link.isOwn && taken.includes(link.check_id));
}

/** The same in a driver's write. Uncounted, one dispute could redden any number of own spots. */
export async function arriveAtPlace(write, spot) {
  if (await inheritDisputes(write.tx, [spot], write.now))
    await write.daily.spend(write, 'disputes');
}

/**
 * Takes the locks for a spot that may be about to be moved, deleted or hidden. Gives its twins,
 * locked too: the same mailbox's other spots there.
 */
export async function lockForLeaving(tx, spotId) {
  await lockPlacement(tx);
  const spot = await findSpot(tx, spotId);
  if (!spot) return [];
  const { south, west, north, east } = boxAround(spot, SAME_PLACE_METRES);
  const nearby = await tx.query(
    `SELECT spots.id, author_id AS "authorId", lat, lon
     FROM spots JOIN profiles authors ON authors.id = author_id
     WHERE mailbox_id = ${mailboxIdOf('$1')} AND status <> 'deleted'
       AND point(lon, lat) <@ box(point($2, $3), point($4, $5))`,
    [spot.author_id, west, south, east, north],
  );
  const twins = nearby.filter((one) => one.id !== spotId && isSamePlace(one, spot));
  await lockSpots(tx, [spotId, ...twins.map(({ id }) => id)]);
  return twins;
}

/** Otherwise an author could add a twin beforehand, and be rid of whichever is disputed. */
export async function leaveDisputesTo(tx, twins, spotId, now) {
  if (twins.length === 0) return;
  const links = await findLinks(tx, twins, now, spotId);
  const byOthers = links.filter(({ isOwn }) => !isOwn);
  await saveLinks(tx, byOthers, now);
  await publishChangedSpots(
    tx,
    twins.map(({ id }) => id),
    now,
  );
}

/** Remembers where a moved spot stood, and gives it the disputes of its new place. */
export async function changePlace(write, before, after, twins) {
  const { tx, now } = write;
  await tx.query(
    `INSERT INTO former_places VALUES ($1, $2, $3, $4)
     ON CONFLICT (spot_id, lat, lon) DO UPDATE SET left_at = $4`,
    [before.id, before.lat, before.lon, new Date(now)],
  );
  await arriveAtPlace(write, after);
  const leftBehind = twins.filter((twin) => !isSamePlace(twin, after));
  await leaveDisputesTo(tx, leftBehind, after.id, now);
}

/** Locks the spot on which a dispute was made and those that took it on, and gives their ids. */
export async function lockHolders(tx, dispute) {
  await lockPlacement(tx);
  const heirs = await tx.query('SELECT spot_id FROM inherited_disputes WHERE check_id = $1', [
    dispute.id,
  ]);
  const spotIds = [dispute, ...heirs].map((row) => row.spot_id);
  await lockSpots(tx, spotIds);
  return spotIds;
}
