import { z } from 'zod';
import { CELL_ZOOM } from '../../rules/detail.js';
import { cornerTiles, MOSCOW_BOX, TILE_ZOOMS } from '../../rules/index.js';
import { noSuch } from '../http/errors.js';
import { answerKeptJson } from '../http/keptJson.js';
import { sendRange } from './sendRange.js';

const tileNumber = z
  .string()
  .regex(/^-?\d+$/, 'must be a whole number')
  .transform(Number);

function isDrawn(tile) {
  if (tile.z < TILE_ZOOMS.min || tile.z > TILE_ZOOMS.max) return false;
  const [first, last] = cornerTiles(MOSCOW_BOX, tile.z);
  return tile.x >= first.x && tile.x <= last.x && tile.y >= first.y && tile.y <= last.y;
}

const versioned = z.object({ v: z.string().optional() });

const cachingOf = (isCurrent) => (isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache');

function sendFile(req, res, { hash, data }) {
  const isCurrent = Boolean(hash) && req.input.query?.v === hash;
  // Nothing on the way may compress what a range counts in bytes.
  res.set('Cache-Control', `${cachingOf(isCurrent)}, no-transform`);
  sendRange(req, res.type('bin'), data);
}

export function tileRoutes({ tiles }) {
  return [
    {
      method: 'get',
      path: '/tiles/pack.json',
      access: 'public',
      summary: 'List the tiles and files of the offline pack',
      answers: {
        200: '`{ version, hasStreets, bytes, tileCount, zooms: { z: [[y, firstX, lastX]] }, files }`',
      },
      handle: answerKeptJson(tiles.version, tiles.pack),
    },
    {
      method: 'get',
      path: '/tiles/names.json',
      access: 'public',
      summary: 'List streets and metro stations for offline search',
      answers: { 200: '`{ version, names: [{ name, kind, lat, lon }] }`' },
      handle: answerKeptJson(tiles.version, tiles.names),
    },
    {
      method: 'get',
      path: '/tiles/files/:name',
      access: 'public',
      summary: 'Get a file of the pack, or a range of it; `v` is its hash',
      params: z.object({ name: z.string() }),
      query: versioned,
      answers: {
        200: 'The file',
        206: 'The range',
        404: 'The pack has no such file, or no longer',
      },
      async handle(req, res) {
        const { params, query } = req.input;
        const file = await tiles.file(params.name);
        if (!file || (query.v ?? file.hash) !== file.hash) {
          throw noSuch('file');
        }
        sendFile(req, res, file);
      },
    },
    {
      method: 'get',
      path: '/tiles/detail/:x/:y',
      access: 'public',
      summary: "Get the detail on a tile of zoom 14; `v` is its block's hash",
      params: z.object({ x: tileNumber, y: tileNumber }),
      query: versioned,
      answers: { 200: 'A cell as in rules/detail.js', 404: 'It is outside the Moscow box' },
      async handle(req, res) {
        const cell = req.input.params;
        if (!isDrawn({ ...cell, z: CELL_ZOOM })) throw noSuch('cell');
        sendFile(req, res, await tiles.detail(cell));
      },
    },
    {
      method: 'get',
      path: '/tiles/fingerprints/:page',
      access: 'public',
      summary: "Get the CRC-32 of each of 50 of the pack's tiles, to find those that changed",
      params: z.object({ page: tileNumber.pipe(z.number().min(0)) }),
      answers: { 200: 'Four bytes a tile, big-endian, in the order of pack.json' },
      async handle(req, res) {
        sendFile(req, res, { data: await tiles.fingerprints(req.input.params.page) });
      },
    },
    {
      method: 'get',
      path: '/tiles/:z/:x/:y.png',
      access: 'public',
      summary: 'Get a map tile; with the current version as `v` it may be cached for good',
      params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
      query: versioned,
      answers: {
        200: 'A 512 px PNG, with its version in `X-Tiles-Version`',
        206: 'A range of it',
        304: 'The tile has not changed',
        404: 'The tile is outside the Moscow box or the drawn zooms',
        429: 'Too many tiles are waiting to be drawn',
      },
      async handle(req, res) {
        const { params: tile, query } = req.input;
        if (!isDrawn(tile)) throw noSuch('tile');
        const { version, png } = await tiles.tile(tile);
        res.set({
          'Cache-Control': cachingOf(query.v === version),
          ETag: `"${version}"`,
          'X-Tiles-Version': version,
          'Access-Control-Expose-Headers': 'X-Tiles-Version',
          // The map page on Android comes from the phone's own disk.
          'Cross-Origin-Resource-Policy': 'cross-origin',
        });
        sendRange(req, res.type('png'), png);
      },
    },
  ];
}
