import { tilesOfRuns } from '@free-parking-map/rules';
import { downloadFile } from './dataFiles';
import { fileDir, filePath, keepOnly, packDir, tilePath, totalsByFolder } from './folders';
import { downloadTiles } from './tileFiles';
import { eachSideBySide } from './transfer';

const REPORT_EVERY_MS = 250;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Stores all that `manifest` lists and the disk lacks, and gives the size of the whole. The detail
 * and the houses come first: they are small, and the last hundred metres need them most.
 */
export async function fetchVersion(manifest, { installed, onProgress, onFiles, ...transfer }) {
  const { version, zooms, files } = manifest;
  const stored = await keepOnly(transfer.files, [manifest, installed]);
  const tiles = tilesOfRuns(zooms);
  const heldTiles = tiles.flatMap((tile) => stored.get(tilePath(packDir(version), tile)) ?? []);
  const totals = totalsByFolder(stored);
  const named = Object.entries(files);
  const allFileBytes = sum(named.map(([, { bytes }]) => bytes));
  let fileBytes = sum(named.map((entry) => totals[fileDir(...entry)]?.bytes ?? 0));
  let [done, tileBytes] = [heldTiles.length, sum(heldTiles)];

  let timer;
  function report() {
    timer = undefined;
    const share =
      (fileBytes + (manifest.bytes * done) / tiles.length) / (allFileBytes + manifest.bytes);
    const percent = Math.min(100, Math.floor(100 * share));
    onProgress({ done, total: tiles.length, bytes: fileBytes + tileBytes, percent });
  }
  function noteArrival() {
    transfer.onArrival();
    timer ??= setTimeout(report, REPORT_EVERY_MS);
  }
  function onBytes(length) {
    fileBytes += length;
    noteArrival();
  }
  function onTile(length) {
    done++;
    tileBytes += length;
    noteArrival();
  }

  report();
  try {
    const job = { ...transfer, stored, onBytes };
    const missing = named.filter(([name, file]) => stored.get(filePath(name, file)) !== file.bytes);
    await eachSideBySide(missing, ([name, file]) => downloadFile(job, name, file));
    await onFiles();
    await downloadTiles(job, { version, tiles, oldVersion: installed?.version, onTile });
  } finally {
    clearTimeout(timer);
  }
  return allFileBytes + tileBytes;
}
