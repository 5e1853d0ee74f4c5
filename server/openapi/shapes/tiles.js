import { z } from 'zod';
import { count, position, shape, text } from './parts.js';

export const ANSWERS = {
  'GET /tiles/:z/:x/:y.png': 'image/png',
  'GET /tiles/pack.json': shape({
    version: text,
    hasStreets: z.boolean(),
    bytes: count.describe('An estimate'),
    tileCount: count,
    zooms: z.record(text, z.array(z.array(count).length(3).describe('y, first x, last x'))),
  }),
  'GET /tiles/names.json': shape({
    version: text,
    names: z.array(shape({ name: text, kind: text, ...position })),
  }),
};
