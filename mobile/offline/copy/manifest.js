// The manifest says which segments make up the copy and how far the feed has been read. Writing it
// is the one step that changes the copy. In a segment's entry, `dead` lists the rows that a later
// page replaced or removed, and `stale` marks what a resync has yet to see again.
import { remember } from '@free-parking-map/rules/collections';

export const MANIFEST_KEY = 'copy/manifest';
// `{ cursor, lastSyncedAt, purgedAt }`, so that a sync with no news need not write the manifest.
export const TIMES_KEY = 'copy/times';
export const EMPTY_MANIFEST = { epoch: null, cursor: null, lastSyncedAt: null, segments: [] };

/** Reads the feed from its start, leaving today's spots in view until it ends. */
export function restarted(manifest) {
  const segments = manifest.segments.map((segment) => ({ ...segment, stale: true }));
  return { ...manifest, cursor: null, segments };
}

/** The manifest after a page of the feed, which outdates `replacedPins` and adds segments. */
export function afterPage(manifest, page, replacedPins, added) {
  const deadRows = new Map();
  for (const { segment, row } of replacedPins) remember(deadRows, segment, () => []).push(row);
  const kept = manifest.segments
    .map((segment) =>
      deadRows.has(segment.id)
        ? { ...segment, dead: [...segment.dead, ...deadRows.get(segment.id)] }
        : segment,
    )
    .filter(({ dead, rows, stale }) => dead.length < rows && (page.hasMore || !stale));
  return {
    epoch: page.epoch,
    cursor: page.syncedAt,
    lastSyncedAt: page.hasMore ? manifest.lastSyncedAt : Date.parse(page.serverTime),
    segments: [...kept, ...added],
  };
}
