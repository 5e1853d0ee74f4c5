import { z } from 'zod';
import { ERROR_STATUS } from '../../../rules/index.js';
import { count, shape, text, time } from './parts.js';
import { Spot } from './spots.js';

export const Failure = shape({
  error: z.looseObject({
    code: z.enum(Object.keys(ERROR_STATUS)),
    message: text,
    field: text.optional(),
    spots: z.array(Spot).optional(),
    nextCheckAt: time.optional(),
    retryAfterSeconds: count.optional(),
    accountDeleted: z.boolean().optional(),
  }),
});
