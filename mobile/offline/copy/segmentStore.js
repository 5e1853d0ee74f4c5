import { decodeRecord, encodeRecord, keysUnder, readEach } from '../records';
import { EMPTY_MANIFEST, MANIFEST_KEY, restarted, TIMES_KEY } from './manifest';
import { createPinIndex } from './pinIndex';
import { keysOf, readSegments, SEGMENT_PREFIX } from './segments';

/** Keeps the manifest, the segments and the pins in memory in step. Work on it `inTurn`. */
export function createSegmentStore({ storage, onDamage }) {
  const pins = createPinIndex();
  let manifest = EMPTY_MANIFEST;
  let manifestText = null;
  let times = {};

  async function commit(next, packed = []) {
    const entries = packed.flatMap((made) => made.entries);
    const text = encodeRecord('manifest', next);
    try {
      await storage.setMany(entries);
      await storage.set(MANIFEST_KEY, text);
    } catch (error) {
      await storage.remove(entries.map(([key]) => key));
      throw error;
    }
    const kept = new Set(next.segments.map(({ id }) => id));
    const dropped = manifest.segments.filter(({ id }) => !kept.has(id));
    [manifest, manifestText] = [next, text];
    pins.follow(next.segments, new Map(packed.map((made) => [made.segment.id, made.pins])));
    await storage.remove(dropped.flatMap(keysOf));
  }

  /** A stale segment is on its way out already, so damage to it starts nothing. */
  async function reportDamage(segment) {
    if (manifest.segments.find(({ id }) => id === segment.id)?.stale) return;
    manifest = restarted(manifest);
    // With the disk full as well, the resync still starts from what is in memory.
    await commit(manifest).catch(() => {});
    onDamage();
  }

  async function read(segments, reading) {
    const found = await readSegments(storage, segments, reading);
    const damaged = segments.filter((segment, index) => !found[index]);
    for (const segment of damaged) await reportDamage(segment);
    return found;
  }

  /** Takes up what was stored before this launch, or by another tab. */
  async function catchUp() {
    const [text, timesText] = await readEach(storage, [MANIFEST_KEY, TIMES_KEY]);
    times = decodeRecord('copyTimes', timesText) ?? {};
    if (text === manifestText) return;
    [manifest, manifestText] = [decodeRecord('manifest', text) ?? EMPTY_MANIFEST, text];
    const unseen = manifest.segments.filter((segment) => !pins.hasSegment(segment));
    const found = await readSegments(storage, unseen, 'pins');
    pins.follow(manifest.segments, new Map(unseen.map(({ id }, at) => [id, found[at] ?? []])));
    for (const segment of unseen.filter((_, at) => !found[at])) await reportDamage(segment);
  }

  return {
    pins,
    manifest: () => manifest,
    times: () => times,
    commit,
    read,
    reportDamage,
    inTurn: (task) => storage.lock(MANIFEST_KEY, () => catchUp().then(task)),

    async saveTimes(changes) {
      await storage.set(TIMES_KEY, encodeRecord('copyTimes', { ...times, ...changes }));
      times = { ...times, ...changes };
    },

    /** Removes segments that a kill left outside the manifest. */
    async sweep() {
      const used = new Set(manifest.segments.flatMap(keysOf));
      const stored = await keysUnder(storage, SEGMENT_PREFIX);
      await storage.remove(stored.filter((key) => !used.has(key)));
    },

    /** In one call, so that on a full iPhone the segments free the room that a removal needs. */
    async erase() {
      const segmentKeys = await keysUnder(storage, SEGMENT_PREFIX);
      await storage.remove([MANIFEST_KEY, TIMES_KEY, ...segmentKeys]);
      [manifest, manifestText, times] = [EMPTY_MANIFEST, null, {}];
      pins.follow([], new Map());
    },
  };
}
