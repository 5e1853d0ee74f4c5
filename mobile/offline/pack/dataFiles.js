// The pack's files beside its tiles: the blocks of detail and the houses.
import { fingerprintOf } from '@free-parking-map/rules/fingerprint';
import { badAnswer } from '../checkedDownload';
import { fileDir, filePath } from './folders';

/** Goes on from the pieces that are `stored`. `onBytes` hears of each piece that arrives. */
export async function downloadFile({ files, fetchRange, stored, onBytes }, name, file) {
  const url = `/tiles/files/${name}?v=${file.hash}`;
  const piecePath = (offset) => `${fileDir(name, file)}/${offset}`;
  const whole = new Uint8Array(file.bytes);
  let [filled, hash] = [0, undefined];

  function append({ from, bytes }) {
    whole.set(bytes.subarray(0, file.bytes - from), from);
    // Piece by piece, since a whole file would hold up a phone's thread.
    hash = fingerprintOf(bytes, from > 0 ? hash : undefined);
    filled = from + bytes.length;
  }

  while (filled < file.bytes) {
    const piece = stored.has(piecePath(filled)) && (await files.read(piecePath(filled)));
    const range = piece
      ? { from: filled, bytes: piece }
      : await fetchRange(url, { from: filled, total: file.bytes });
    const before = filled;
    append(range);
    if (piece) continue;
    if (filled < file.bytes) await files.write(piecePath(range.from), range.bytes);
    onBytes(filled - before);
  }
  await files.remove(fileDir(name, file));
  if (hash !== file.hash) throw badAnswer();
  await files.write(filePath(name, file), whole);
}
