/** Every spot's pin, which also says where its details are stored. `version` counts changes. */
export function createPinIndex() {
  const byId = new Map();
  const loaded = new Map();
  let version = 0;

  function drop(pin, segmentId) {
    // A pin that moved to another segment, or that a newer one replaced, is not this one's to drop.
    if (pin?.segment !== segmentId || byId.get(pin.id) !== pin) return;
    byId.delete(pin.id);
    version += 1;
  }

  function add(segment, pins) {
    const dead = segment.dead.length > 0 ? new Set(segment.dead) : null;
    for (let row = 0; row < pins.length; row += 1) {
      const pin = pins[row];
      if (dead?.has(row)) continue;
      const isNew = pin.segment === '';
      pin.segment = segment.id;
      pin.row = row;
      if (isNew) {
        byId.set(pin.id, pin);
        version += 1;
      }
    }
    loaded.set(segment.id, { pins, deadCount: segment.dead.length });
  }

  return {
    get: (id) => byId.get(id),
    all: () => Array.from(byId.values()),
    size: () => byId.size,
    version: () => version,
    hasSegment: ({ id }) => loaded.has(id),
    livePins: ({ id }) =>
      loaded.get(id).pins.filter((pin) => pin.segment === id && byId.get(pin.id) === pin),
    /** The spots whose rows in this segment are dead, each as `{ id, row }`. */
    deadPins({ id, dead }) {
      const pins = loaded.get(id)?.pins ?? [];
      return dead.filter((row) => pins[row]).map((row) => ({ id: pins[row].id, row }));
    },

    /** Follows a manifest's `segments`. `newPins` has the pins of those not seen before. */
    follow(segments, newPins) {
      const gone = new Set(loaded.keys());
      for (const segment of segments) {
        if (!gone.delete(segment.id)) add(segment, newPins.get(segment.id));
        const known = loaded.get(segment.id);
        if (known.deadCount === segment.dead.length) continue;
        segment.dead.forEach((row) => drop(known.pins[row], segment.id));
        known.deadCount = segment.dead.length;
      }
      for (const id of gone) {
        loaded.get(id).pins.forEach((pin) => drop(pin, id));
        loaded.delete(id);
      }
    },
  };
}
