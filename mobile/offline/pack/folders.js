// Where the pack lies. Tiles are kept by version, and other files by their contents, so an update
// writes beside the pack in use and shares with it the files that have not changed.
export const PACKS_DIR = 'tiles';

export const packDir = (version) => `${PACKS_DIR}/${version}`;
export const tileName = ({ z, x, y }) => `${z}/${x}/${y}`;

/** The layout that react-native-maps reads: no extension and no index. */
export const tilePath = (dir, tile) => `${dir}/${tileName(tile)}`;

/** A file is in its folder as `whole`, or while it arrives as pieces named by their offsets. */
export const fileDir = (name, { hash }) => `${PACKS_DIR}/${name}.${hash}`;
export const filePath = (name, file) => `${fileDir(name, file)}/whole`;

/**
 * The size of each stored file, by its path. An empty one, as a power cut leaves, is removed:
 * Android's map throws on it, and neither phone's would look for a lower zoom in its place.
 */
export async function listStored(files) {
  const stored = new Map();
  for (const { path, bytes } of await files.list(PACKS_DIR)) {
    if (bytes > 0) stored.set(path, bytes);
    else await files.remove(path);
  }
  return stored;
}

/** `{ count, bytes }` for each folder. */
export function totalsByFolder(stored) {
  const totals = {};
  for (const [path, bytes] of stored) {
    const total = (totals[path.split('/', 2).join('/')] ??= { count: 0, bytes: 0 });
    total.count++;
    total.bytes += bytes;
  }
  return totals;
}

export const foldersOf = (pack) => Object.keys(totalsOfPack(pack));

/** Removes every folder but those of `packs`. Gives what `listStored` found before. */
export async function keepOnly(files, packs) {
  const kept = packs.filter(Boolean).flatMap(foldersOf);
  const stored = await listStored(files);
  for (const folder of Object.keys(totalsByFolder(stored))) {
    if (!kept.includes(folder)) await files.remove(folder);
  }
  return stored;
}

/** Whether everything that the record of a pack names is there. */
export function isWhole({ version, tileCount, files }, stored) {
  return (
    totalsByFolder(stored)[packDir(version)]?.count >= tileCount &&
    Object.entries(files).every(([name, file]) => stored.get(filePath(name, file)) === file.bytes)
  );
}

/** The totals that the folders of a whole pack have. */
function totalsOfPack({ version, tileCount, files }) {
  const named = Object.entries(files).map(([name, file]) => [fileDir(name, file), file]);
  return { [packDir(version)]: { count: tileCount }, ...Object.fromEntries(named) };
}

/** About how much of the offer has yet to come. Until the disk has been seen, the record is trusted. */
export function bytesLeft({ offer, installed, folders }) {
  const { version, tileCount, bytes, files } = offer;
  const totals = folders ?? (installed ? totalsOfPack(installed) : {});
  const tileShare = Math.max(0, 1 - (totals[packDir(version)]?.count ?? 0) / tileCount);
  return Object.entries(files).reduce(
    (sum, [name, file]) =>
      sum + Math.max(0, file.bytes - (totals[fileDir(name, file)]?.bytes ?? 0)),
    Math.round(bytes * tileShare),
  );
}
