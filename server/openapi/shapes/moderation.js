import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGETS } from '../../../rules/index.js';
import { Comment } from './comments.js';
import { Photo } from './media.js';
import { id, shape, text, time } from './parts.js';
import { Spot } from './spots.js';

export const targetType = z.enum(REPORT_TARGETS);

export const Report = shape({
  id,
  reporterId: id,
  targetType,
  targetId: id,
  spotId: id,
  reason: z.enum(REPORT_REASONS),
  text,
  state: z.enum(['open', 'actioned', 'dismissed']),
  handledBy: id.nullable(),
  createdAt: time,
});

export const ANSWERS = {
  'POST /reports': Report,
  'GET /moderation/reports': shape({
    reports: z.array(Report.extend({ target: z.union([Spot, Comment, Photo]) })),
    hasMore: z.boolean(),
  }),
};
