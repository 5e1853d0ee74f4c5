import { z } from 'zod';
import { commentSchema } from '../../../rules/index.js';
import { shape } from './parts.js';

export const Comment = commentSchema;

export const ANSWERS = {
  'GET /spots/:id/comments': shape({ comments: z.array(Comment), hasMore: z.boolean() }),
  'POST /spots/:id/comments': Comment,
  'PATCH /comments/:id': Comment,
};
