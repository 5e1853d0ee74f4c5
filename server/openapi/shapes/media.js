import { photoSchema } from '../../../rules/index.js';
import { count, shape } from './parts.js';

export const Photo = photoSchema;

export const ANSWERS = {
  'POST /photos': Photo,
  'GET /uploads/:id': shape({ idleMs: count.nullable() }),
  'GET /photos/:id.jpg': 'image/jpeg',
  'GET /photos/:id/thumbnail.jpg': 'image/jpeg',
  'GET /avatars/:id.jpg': 'image/jpeg',
};
