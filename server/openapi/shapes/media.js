import { z } from 'zod';
import { count, id, shape, text, time } from './parts.js';

export const Photo = shape({
  id,
  spotId: id,
  authorId: id,
  storageKey: text.nullable(),
  status: z.enum(['ready', 'hidden', 'deleted']),
  width: count,
  height: count,
  createdAt: time,
  url: text,
  thumbnailUrl: text,
});

export const ANSWERS = {
  'POST /photos': Photo,
  'GET /photos/:id.jpg': 'image/jpeg',
  'GET /photos/:id/thumbnail.jpg': 'image/jpeg',
  'GET /avatars/:id.jpg': 'image/jpeg',
};
