// The items that a spot lists. Strict, so that a test which parses a real answer fails on any
// field not named here.
import { z } from 'zod';
import { DISPUTE_REASONS, VERDICTS } from './limits.js';

/** The plain values that answers are made of. */
export const shapes = {
  id: z.guid(),
  time: z.iso.datetime(),
  count: z.int().min(0),
  authorName: z.string().nullable().describe('Null for a former driver'),
};
const { id, time, count, authorName } = shapes;

export const listedCheckSchema = z.strictObject({
  verdict: z.enum(VERDICTS),
  createdAt: time,
  byAuthor: z.boolean(),
  reason: z.enum(DISPUTE_REASONS).optional(),
  repeat: z.literal(true).optional().describe('A further dispute from one mailbox'),
  lat: z.number().optional().describe('Only on a confirmation made before a small move'),
  lon: z.number().optional(),
});

export const commentSchema = z.strictObject({
  id,
  spotId: id,
  authorId: id,
  authorName,
  text: z.string(),
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: time,
  editedAt: time.nullable(),
});

export const photoSchema = z.strictObject({
  id,
  spotId: id,
  authorId: id,
  storageKey: z.string().nullable(),
  status: z.enum(['ready', 'hidden', 'deleted']),
  width: count,
  height: count,
  createdAt: time,
  url: z.string(),
  thumbnailUrl: z.string(),
});
