import { z } from 'zod';
import { count, position, shape, text } from './parts.js';

const BYTES = 'application/octet-stream';

export const ANSWERS = {
  'GET /tiles/:z/:x/:y.png': 'image/png',
  'GET /tiles/files/:name': BYTES,
  'GET /tiles/detail/:x/:y': BYTES,
  'GET /tiles/fingerprints/:page': BYTES,
  'GET /tiles/pack.json': shape({
    version: text,
    hasStreets: z.boolean(),
    bytes: count.describe('Of the tiles; an estimate'),
    tileCount: count,
    zooms: z.record(text, z.array(z.array(count).length(3).describe('y, first x, last x'))),
    files: z.record(text, shape({ hash: text.describe('CRC-32'), bytes: count })),
  }),
  'GET /tiles/names.json': shape({
    version: text,
    names: z.array(shape({ name: text, kind: text, ...position })),
  }),
};
