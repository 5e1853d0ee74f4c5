import { MOSCOW_CENTRE, tileAt, tilesOfRuns } from '@free-parking-map/rules';
import { mapValues } from '@free-parking-map/rules/collections';
import { blockNameOf, cellInBlock } from '@free-parking-map/rules/detail';
import { fingerprintOf } from '@free-parking-map/rules/fingerprint';
import { tileName } from '../offline/pack/folders';

const PNG_HEAD = '89504e470d0a1a0a0000000d494844520000020000000200';
const PNG_FOOT = '0000000049454e44ae426082';

/** The frame of a 512 px PNG around `mark`. */
export const tileBytes = (mark) =>
  Buffer.concat([Buffer.from(PNG_HEAD, 'hex'), Buffer.from(mark), Buffer.from(PNG_FOOT, 'hex')]);

const JPEG_BYTES = Buffer.from('ffd8000000000000ffd9', 'hex');

function inRange(bytes, { Range } = {}) {
  if (!Range) return { status: 200, bytes };
  const [from, to] = Range.match(/\d+/g).map(Number);
  return { status: 206, bytes: bytes.subarray(from, to + 1) };
}

/**
 * A pack of 31 tiles, and of `files`, which holds bytes by name. `answer(url, count, options)` may
 * stand in for a download's answer; `options.usual` is the one that it would replace.
 */
export function createTileServer() {
  const { x, y } = tileAt(MOSCOW_CENTRE, 15);
  const zooms = { 10: [[320, 618, 618]], 15: [y, y + 1, y + 2].map((row) => [row, x, x + 9]) };

  function bytesAt(path) {
    const [, kind, first, second] = path.split('/').slice(1);
    if (kind === 'files') return server.files[first];
    if (kind === 'detail') {
      const cell = { x: Number(first), y: Number(second) };
      return cellInBlock(server.files[blockNameOf(cell)], cell);
    }
    if (kind === 'fingerprints') {
      const tiles = tilesOfRuns(zooms).map((tile) => server.tile(tileName(tile)));
      return Buffer.from(tiles.map((png) => fingerprintOf(png).padStart(8, '0')).join(''), 'hex');
    }
    return path.endsWith('.jpg') ? JPEG_BYTES : server.tile(path.slice('/tiles/'.length, -4));
  }

  const server = {
    version: 'first',
    hasStreets: true,
    files: {},
    tile: () => tileBytes(server.version),
    downloads: [],
    answer: () => undefined,

    manifest() {
      const { version, hasStreets } = server;
      const files = mapValues(server.files, (bytes) => ({
        hash: fingerprintOf(bytes),
        bytes: bytes.length,
      }));
      return { version, hasStreets, bytes: 2_500_000, tileCount: 31, zooms, files };
    },

    async serve(url, options) {
      server.downloads.push(url);
      const usual = inRange(bytesAt(new URL(url).pathname), options.headers);
      return (await server.answer(url, server.downloads.length, { ...options, usual })) ?? usual;
    },
  };
  return server;
}
