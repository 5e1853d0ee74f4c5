import { z } from 'zod';
import { SPOT_KINDS, VERDICTS } from '../../../rules/index.js';
import { Comment } from './comments.js';
import { Photo } from './media.js';
import { authorName, count, id, position, shape, text, time } from './parts.js';

export const verdict = z.enum(VERDICTS);

export const Check = shape({
  verdict,
  createdAt: time,
  byAuthor: z.boolean(),
  lat: z.number().optional().describe('Only on a confirmation made before a small move'),
  lon: z.number().optional(),
});

export const Spot = shape({
  id,
  authorId: id,
  authorName,
  ...position,
  address: text,
  districtId: text.nullable(),
  kind: z.enum(SPOT_KINDS),
  description: text,
  status: z.enum(['active', 'hidden']),
  ratingSum: count,
  ratingCount: count,
  confirmFree: count,
  confirmPaid: count,
  lastConfirmedAt: time.nullable(),
  checks: z.array(Check).describe('The last 60 days, and older ones that trust still depends on'),
  commentCount: count,
  comments: z.array(Comment).describe('The newest 20'),
  photos: z.array(Photo),
  createdAt: time,
  updatedAt: time,
});

export const GoneSpot = shape({ id, status: z.enum(['hidden', 'deleted']), updatedAt: time });
const spotOrGone = z.union([Spot, GoneSpot]);

export const ANSWERS = {
  'GET /spots': shape({
    spots: z.array(spotOrGone),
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
