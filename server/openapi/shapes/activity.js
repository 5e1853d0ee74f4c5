import { z } from 'zod';
import { Comment } from './comments.js';
import { Photo } from './media.js';
import { targetType } from './moderation.js';
import { count, id, shape, text, time } from './parts.js';
import { Spot, verdict } from './spots.js';

export const ANSWERS = {
  'GET /favorites': shape({
    favorites: z.array(shape({ spotId: id, createdAt: time, name: text.optional() })),
  }),
  'GET /me/activity': shape({
    ratings: z.array(shape({ spotId: id, stars: count, updatedAt: time })),
    checks: z.array(shape({ id, spotId: id, verdict, createdAt: time, nextCheckAt: time })),
    comments: z.array(Comment),
    reports: z.array(shape({ id, targetType, targetId: id })),
    goneFavorites: z.array(
      shape({
        spotId: id,
        status: z.enum(['hidden', 'deleted']),
        name: text,
        kind: Spot.shape.kind,
        districtId: text.nullable(),
      }),
    ),
    spotIdsUnderReview: z
      .array(id)
      .describe('Of the spots that the caller checked or commented on'),
    hidden: shape({ spots: z.array(Spot), comments: z.array(Comment), photos: z.array(Photo) }),
  }),
};
