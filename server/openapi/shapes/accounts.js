import { z } from 'zod';
import { count, id, shape, text, time } from './parts.js';

export const Profile = shape({
  id,
  displayName: text,
  avatarUrl: text.nullable(),
  role: z.enum(['driver', 'moderator']),
  createdAt: time,
  deletedAt: z.null(),
  email: text,
  hasPassword: z.boolean(),
  hasDefaultName: z.boolean(),
  counts: shape({ spots: count, confirmations: count, comments: count }),
});

export const Token = shape({ token: text });

export const ANSWERS = {
  'POST /auth/verify': Token,
  'POST /auth/password': Token,
  'POST /auth/refresh': Token,
  'PUT /me/password': Token,
  'GET /me': Profile,
  'GET /me/export': z
    .object({ exportedAt: time, profile: z.looseObject({ id, email: text }) })
    .catchall(z.array(z.looseObject({}))),
  'GET /operator': shape({ contact: text.nullable(), privacyUrl: text.nullable() }),
  'PATCH /me': Profile,
  'PUT /me/avatar': Profile,
  'DELETE /me/avatar': Profile,
};
