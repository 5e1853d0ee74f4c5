import { z } from 'zod';
import { idSchema } from '../../rules/index.js';

export const idParams = z.object({ id: idSchema });

export const NO_SUCH_SPOT = { 404: 'The spot is missing, deleted or hidden from the caller' };

export const createAnswers = (noun) => ({
  200: `A replay: the ${noun} as it is now, with nothing changed`,
  201: `The new ${noun}`,
  409: '`id_taken`: another account has used this id',
});

export function answerCreate(res, { created, item }) {
  res.status(created ? 201 : 200).json(item);
}
