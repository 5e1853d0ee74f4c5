import { SMALL_JPEG } from '../../media/testing/photos.js';

export const sendAvatar = ({ api }, file = SMALL_JPEG) =>
  api.put('/me/avatar').attach('file', file, 'me.jpg');
