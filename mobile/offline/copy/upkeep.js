import { HOUR_MS } from '@free-parking-map/rules';
import { hasLostText } from '@free-parking-map/rules/packed/details';
import { isOutdated, isSmall, packSegments, SEGMENTS_PER_BATCH } from './segments';

// A segment is rewritten once a seventh of it is dead, so a changed spot costs six others at most.
const DEAD_SHARE = 1 / 7;
const SMALL_TO_JOIN = 8;
// Under a day, so that a driver who opens the app each morning meets it each morning.
const PURGE_EVERY_MS = 20 * HOUR_MS;

const isWasteful = (segment) =>
  isOutdated(segment) || segment.dead.length >= DEAD_SHARE * segment.rows;

/** Small segments are joined only with others of their size, so no row is rewritten often. */
function findSmallToJoin(segments) {
  const small = segments.filter(isSmall);
  const sizes = [small.filter(({ rows }) => rows < 8), small.filter(({ rows }) => rows >= 8)];
  return sizes.find(({ length }) => length >= SMALL_TO_JOIN) ?? [];
}

/** Keeps the copy small, and takes removed text off the disk, at little cost in writing. */
export function createUpkeep(store, newId) {
  const { pins, inTurn, manifest } = store;
  const current = () => manifest().segments.filter(({ stale }) => !stale);
  let isSwept = false;

  /** Rewrites a few of the `chosen` without their dead rows. Gives whether it did. */
  async function rewrite(chosen) {
    const batch = chosen.slice(0, SEGMENTS_PER_BATCH);
    const found = await store.read(batch, 'rows');
    if (batch.length === 0 || found.includes(null)) return false;
    const rows = batch.flatMap((segment, index) =>
      pins.livePins(segment).map((pin) => ({ ...found[index][pin.row], pin })),
    );
    const packed = packSegments(rows, newId);
    const others = manifest().segments.filter((segment) => !batch.includes(segment));
    const segments = [...others, ...packed.map((made) => made.segment)];
    await store.commit({ ...manifest(), segments }, packed);
    return true;
  }

  async function rewriteAll(choose) {
    while (await inTurn(() => rewrite(choose(current()))));
  }

  /** Calls `visit(segment, rows)` for those that still exist when their turn comes. */
  async function visitEach(segmentIds, visit) {
    const left = [...segmentIds];
    while (left.length > 0) {
      const ids = left.splice(0, SEGMENTS_PER_BATCH);
      await inTurn(async () => {
        const batch = current().filter(({ id }) => ids.includes(id));
        const found = await store.read(batch, 'rows');
        batch.forEach((segment, index) => found[index] && visit(segment, found[index]));
      });
    }
  }

  /** Most dead rows differ from their spot only by a check or a new comment, and may stay. */
  async function findRemovedText() {
    const withDead = await inTurn(() => current().filter(({ dead }) => dead.length > 0));
    const changed = new Set(withDead.flatMap(pins.deadPins).map(({ id }) => id));
    const liveRows = new Map();
    await visitEach(new Set([...changed].map((id) => pins.get(id)?.segment)), (segment, rows) => {
      for (const { id, row } of pins.livePins(segment)) {
        if (changed.has(id)) liveRows.set(id, rows[row]);
      }
    });
    const tainted = new Set();
    await visitEach(
      withDead.map(({ id }) => id),
      (segment, rows) => {
        const hasRemovedText = ({ id, row }) => {
          const live = liveRows.get(id);
          return (
            live?.address !== rows[row].address || hasLostText(rows[row].details, live.details)
          );
        };
        if (pins.deadPins(segment).some(hasRemovedText)) tainted.add(segment.id);
      },
    );
    return tainted;
  }

  async function purge(deviceNow) {
    const tainted = await findRemovedText();
    await rewriteAll((segments) => segments.filter(({ id }) => tainted.has(id)));
    await inTurn(() => manifest().cursor && store.saveTimes({ purgedAt: deviceNow }));
  }

  return {
    purge,

    async tidy(deviceNow) {
      if (!isSwept) await inTurn(store.sweep);
      isSwept = true;
      await rewriteAll((segments) => segments.filter(isWasteful));
      await rewriteAll(findSmallToJoin);
      const { purgedAt = 0 } = store.times();
      if (Math.abs(deviceNow - purgedAt) >= PURGE_EVERY_MS) await purge(deviceNow);
    },
  };
}
