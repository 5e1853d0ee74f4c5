import { z } from 'zod';
import { listedCheckSchema, spotSchema } from '../../../rules/index.js';
import { id, shape, text, time } from './parts.js';

export const Check = listedCheckSchema;
export const Spot = spotSchema;
export const { verdict } = Check.shape;

export const GoneSpot = shape({ id, status: z.enum(['hidden', 'deleted']), updatedAt: time });
const spotOrGone = z.union([Spot, GoneSpot]);
const packedSpot = shape({
  pin: z.array(z.unknown()),
  address: text,
  details: text,
  updatedAt: time,
}).describe('Only in answer to `packed`. What it holds is for the app alone');

export const ANSWERS = {
  'GET /spots': shape({
    spots: z.array(z.union([Spot, GoneSpot, packedSpot])),
    syncedAt: text.describe('The next `updatedAfter`'),
    hasMore: z.boolean(),
    reset: z.boolean().describe('The cursor was unknown, and this page starts a full sync'),
    serverTime: time,
    epoch: text,
    districtsVersion: text,
  }),
  'GET /spots/:id': Spot,
  'POST /spots': spotOrGone,
  'PATCH /spots/:id': spotOrGone,
  'POST /spots/:id/checks': shape({ spot: spotOrGone, nextCheckAt: time }),
  'PUT /spots/:id/rating': spotOrGone,
};
