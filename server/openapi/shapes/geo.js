import { z } from 'zod';
import { ADDRESS_MATCHES } from '../../../rules/index.js';
import { position, shape, text } from './parts.js';

export const ANSWERS = {
  'GET /districts': shape({
    districts: z.array(
      shape({
        id: text,
        name: text,
        okrug: text,
        approximate: z.boolean(),
        polygon: shape({
          type: z.enum(['Polygon', 'MultiPolygon']),
          coordinates: z.array(z.unknown()),
        }),
      }),
    ),
    approximate: z.boolean(),
    version: text,
  }),
  'GET /reverse': shape({ address: text.nullable(), districtId: text.nullable() }),
  'GET /geocode': shape({
    results: z.array(
      shape({
        address: text,
        ...position,
        match: z.enum(ADDRESS_MATCHES),
        missingHouse: text.optional(),
        isSimilar: z.boolean().optional(),
        near: text.optional(),
      }),
    ),
  }),
};
