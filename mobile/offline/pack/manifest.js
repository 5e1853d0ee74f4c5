import { badAnswer } from '../checkedDownload';

// The whole city is about 3,000 tiles, and its largest file about 3 MB.
const MAX_TILES = 100_000;
const MAX_FILE_BYTES = 50e6;

const isName = (text) => /^\w[\w.-]{0,63}$/.test(text ?? '');
const isRow = (row) => Array.isArray(row) && row.length === 3 && row.every(Number.isInteger);
const rowLength = ([, firstX, lastX]) => Math.max(0, lastX - firstX + 1);
const isFile = ([name, file]) =>
  isName(name) && isName(file?.hash) && file.bytes > 0 && file.bytes <= MAX_FILE_BYTES;

/** The server's description of its pack. Its names become folders, so they are checked strictly. */
export async function fetchManifest(api, signal) {
  const manifest = { files: {}, ...(await api.get('/tiles/pack.json', { signal })) };
  const rows = Object.values(manifest.zooms ?? {}).flat();
  const count = rows.every(isRow) ? rows.reduce((sum, row) => sum + rowLength(row), 0) : 0;
  const isSound =
    isName(manifest.version) &&
    count === manifest.tileCount &&
    Object.entries(manifest.files ?? { none: null }).every(isFile);
  if (!isSound || count === 0 || count > MAX_TILES) throw badAnswer();
  return manifest;
}

/** Whether `pack` holds all that the server offers. */
export const isSameMap = (pack, offer) =>
  pack?.version === offer.version &&
  Object.entries(offer.files).every(([name, { hash }]) => pack.files[name]?.hash === hash);
