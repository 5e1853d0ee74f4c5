// Each kind of stored record has a version of its own: 1, plus the number of its migrations. To
// change a record's shape, append a function from the last shape to the new one. Never edit one.

function renameLull({ lull, displaced, ...op }) {
  return { ...op, neverSentMark: lull, displaced: displaced?.map(renameLull) };
}

/** Release 1.0.0 listed only the last of a spot's old disputes. */
function markUnlistedDisputes(spot) {
  const listed = spot.checks.filter(({ verdict }) => verdict !== 'free').length;
  return spot.confirmPaid > listed ? { ...spot, hasUnlistedDisputes: true } : spot;
}

// The server shows photos by their dates, and those of one form used to share one.
function datePhotosApart(op) {
  if (op.kind !== 'photo') return op;
  return { ...op, createdAt: new Date(Date.parse(op.createdAt) + op.order).toISOString() };
}

// Their authors may since have deleted their accounts.
function dropNeighboursNames(op) {
  return { ...op, duplicates: op.duplicates?.map((spot) => ({ ...spot, authorName: null })) };
}

function addActivityLists({ activity, ...snapshot }) {
  return { ...snapshot, activity: { goneFavorites: [], spotIdsUnderReview: [], ...activity } };
}

function addPackFiles({ installed, unfinished }) {
  const { places, firstTile, ...pack } = installed ?? {};
  return {
    installed: installed && { ...pack, files: {} },
    unfinished: unfinished && { ...unfinished, files: {} },
  };
}

export const MIGRATIONS = {
  op: [renameLull, datePhotosApart, dropNeighboursNames],
  // Its ops are records with a version of their own.
  journal: [(entry) => ({ ...entry, put: entry.put.map((value) => ({ format: 1, value })) })],
  manifest: [],
  copyTimes: [],
  // Of one spot in a segment's details. The pin and the address are then made from that anew.
  // The server's PACKED_FORMAT rises with it.
  segment: [markUnlistedDisputes],
  photoLists: [],
  snapshot: [addActivityLists],
  districts: [],
  clock: [],
  // Also covers the street names and the layout of the tiles, which only this record points to.
  pack: [addPackFiles],
};

export const versionAfter = (migrations) => migrations.length + 1;

/** `value`, stored as `version`, in today's shape. Null if it is damaged or from a later app. */
export function migrate(migrations, value, version) {
  if (!value || !(version >= 1 && version <= versionAfter(migrations))) return null;
  try {
    return migrations.slice(version - 1).reduce((older, step) => step(older), value);
  } catch {
    return null;
  }
}

export const versionOf = (kind) => versionAfter(MIGRATIONS[kind]);

export const toRecord = (kind, value) => ({ format: versionOf(kind), value });
export const fromRecord = (kind, record) =>
  migrate(MIGRATIONS[kind], record?.value, record?.format);
