import { fork } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { Refusal } from '../../rules/index.js';
import { drawImage, openImage } from './drawImage.js';

export const MAX_MEGAPIXELS = 30;
const MAX_SIDE_PX = 16_000;
const MAX_UNPACKED_BYTES = 56e6;
// About how many rows of a plain PNG are in memory at once.
const PNG_ROWS_HELD = 2000;
// More than any JPEG from the app.
const HEAVY_BYTES = 3e6;
const DRAW_PROCESS = new URL('./drawProcess.js', import.meta.url);

// JPEG, PNG and WebP. Nothing else reaches sharp, which would also parse SVG, TIFF and more.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// sharp shares Node's four background threads with file reads and compression, which every other
// call needs.
const inTurn = pLimit(2);
const heavyInTurn = pLimit(1);

function refuseUnreadable() {
  throw new Refusal('invalid', 'file: must be a whole JPEG, PNG or WebP image', { field: 'file' });
}

/** About what decoding takes. Only a plain JPEG or a WebP can be shrunk as it is read. */
function unpackedBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}) {
  const rows = isProgressive ? height : Math.min(height, PNG_ROWS_HELD);
  // A 16-bit sample is worked on in 32.
  if (format === 'png') return width * rows * channels * (depth === 'ushort' ? 4 : 1);
  if (!isProgressive) return width * height;
  return width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2);
}

/** In the server's own process, each thread would keep the memory that it had once taken. */
function drawApart(task) {
  return new Promise((resolve, reject) => {
    let drawn;
    fork(DRAW_PROCESS, { execArgv: [], serialization: 'advanced' })
      .on('message', (answer) => (drawn = answer))
      .on('error', reject)
      .on('close', (code, signal) => {
        if (drawn !== undefined) resolve(drawn);
        else reject(new Error(`Drawing an image ended with ${signal ?? code}.`));
      })
      .send(task);
  });
}

/**
 * Decodes an image once its header alone has shown it to be worth it. `file` is its bytes, or the
 * path of an upload, which goes if its client does.
 */
async function render(kind, file) {
  const bytes = Buffer.isBuffer(file) ? file : await readFile(file).catch(refuseUnreadable);
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  const header = await openImage(bytes).metadata().catch(refuseUnreadable);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `An image may have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const unpacked = unpackedBytes(header);
  if (unpacked > MAX_UNPACKED_BYTES || Math.max(header.width, header.height) > MAX_SIDE_PX) {
    throw new Refusal('too_large', 'This image takes too much to unpack. Send a plain JPEG.');
  }
  const task = { kind, bytes };
  const drawn = await (unpacked > HEAVY_BYTES ? heavyInTurn(drawApart, task) : drawImage(task));
  return drawn ?? refuseUnreadable();
}

export const renderPhoto = (file) => inTurn(render, 'photo', file);
export const renderAvatar = (file) => inTurn(render, 'avatar', file);
