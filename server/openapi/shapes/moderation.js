import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGETS, WRITABLE_SPOT_FIELDS } from '../../../rules/index.js';
import { WRITE_KINDS } from '../../accounts/dailyLimits.js';
import { WORK_KINDS } from '../../moderation/drivers.js';
import { Comment } from './comments.js';
import { Photo } from './media.js';
import { count, id, shape, text, time } from './parts.js';
import { Spot } from './spots.js';

export const targetType = z.enum(REPORT_TARGETS);

export const Report = shape({
  id,
  reporterId: id,
  targetType,
  targetId: id,
  spotId: id,
  reason: z.enum(REPORT_REASONS),
  text,
  state: z.enum(['open', 'actioned', 'dismissed']),
  handledBy: id.nullable(),
  createdAt: time,
});

const each = (names, value) => Object.fromEntries(names.map((name) => [name, value]));

const QueuedReport = Report.extend({
  spot: Spot.pick({ address: true, status: true }),
  hiddenByModerator: z.boolean(),
  target: z.union([Spot, Comment, Photo.extend({ authorName: text.nullable() })]),
  reported: z
    .union([Spot.pick(each(WRITABLE_SPOT_FIELDS, true)).partial(), shape({ text })])
    .nullable(),
});

const counts = shape(each(Object.keys(WRITE_KINDS), count));
const Driver = shape({
  id,
  displayName: text.nullable(),
  isDeleted: z.boolean(),
  isBanned: z.boolean(),
  counts,
  mailbox: shape({ id, accounts: count, counts }),
});
const work = z.array(shape({ spotId: id, address: text, detail: text, createdAt: time }));

export const ANSWERS = {
  'POST /reports': Report,
  'GET /moderation/reports': shape({
    reports: z.array(QueuedReport),
    hasMore: z.boolean(),
  }),
  'GET /moderation/drivers': shape({ drivers: z.array(Driver) }),
  'GET /moderation/drivers/:id': Driver.extend({ work: shape(each(WORK_KINDS, work)) }),
};
