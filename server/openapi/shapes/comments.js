import { z } from 'zod';
import { authorName, id, shape, text, time } from './parts.js';

export const Comment = shape({
  id,
  spotId: id,
  authorId: id,
  authorName,
  text,
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: time,
  editedAt: time.nullable(),
});

export const ANSWERS = {
  'GET /spots/:id/comments': shape({ comments: z.array(Comment), hasMore: z.boolean() }),
  'POST /spots/:id/comments': Comment,
  'PATCH /comments/:id': Comment,
};
