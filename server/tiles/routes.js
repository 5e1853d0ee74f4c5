import { z } from 'zod';
import { cornerTiles, MOSCOW_BOX, Refusal, TILE_ZOOMS } from '../../rules/index.js';
import { answerKeptJson } from '../http/keptJson.js';

const tileNumber = z
  .string()
  .regex(/^-?\d+$/, 'must be a whole number')
  .transform(Number);

function isDrawn(tile) {
  if (tile.z < TILE_ZOOMS.min || tile.z > TILE_ZOOMS.max) return false;
  const [first, last] = cornerTiles(MOSCOW_BOX, tile.z);
  return tile.x >= first.x && tile.x <= last.x && tile.y >= first.y && tile.y <= last.y;
}

export function tileRoutes({ tiles }) {
  return [
    {
      method: 'get',
      path: '/tiles/pack.json',
      access: 'public',
      summary: 'List the tiles of the offline pack',
      answers: {
        200: '`{ version, hasStreets, bytes, tileCount, zooms: { z: [[y, firstX, lastX]] } }`',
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
      path: '/tiles/:z/:x/:y.png',
      access: 'public',
      summary: 'Get a map tile; with the current version as `v` it may be cached for good',
      params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
      query: z.object({ v: z.string().optional() }),
      answers: {
        200: 'A 512 px PNG, with its version in `X-Tiles-Version`',
        304: 'The tile has not changed',
        404: 'The tile is outside the Moscow box or the drawn zooms',
        429: 'Too many tiles are waiting to be drawn',
      },
      async handle(req, res) {
        const { params: tile, query } = req.input;
        if (!isDrawn(tile)) throw new Refusal('not_found', 'There is no such tile.');
        const { version, png } = await tiles.tile(tile);
        res.set({
          'Cache-Control': query.v === version ? 'public, max-age=31536000, immutable' : 'no-cache',
          ETag: `"${version}"`,
          'X-Tiles-Version': version,
          'Access-Control-Expose-Headers': 'X-Tiles-Version',
        });
        res.type('png').send(png);
      },
    },
  ];
}
