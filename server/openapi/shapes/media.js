import { photoSchema } from '../../../rules/index.js';

export const Photo = photoSchema;

export const ANSWERS = {
  'POST /photos': Photo,
  'GET /photos/:id.jpg': 'image/jpeg',
  'GET /photos/:id/thumbnail.jpg': 'image/jpeg',
  'GET /avatars/:id.jpg': 'image/jpeg',
};
