import { z } from 'zod';
import {
  ERROR_STATUS,
  REPORT_REASONS,
  REPORT_TARGETS,
  SPOT_KINDS,
  VERDICTS,
} from '../../rules/index.js';

// Strict, so that a test which parses a real answer fails on any field not listed here.
const shape = z.strictObject;
const id = z.guid();
const time = z.iso.datetime();
const count = z.int().min(0);
const text = z.string();
const position = { lat: z.number(), lon: z.number() };
const authorName = text.nullable().describe('Null for a former driver');
const verdict = z.enum(VERDICTS);
const targetType = z.enum(REPORT_TARGETS);

const Check = shape({
  verdict,
  createdAt: time,
  byAuthor: z.boolean(),
  lat: z.number().optional().describe('Only on a confirmation made before a small move'),
  lon: z.number().optional(),
});

const Comment = shape({
  id,
  spotId: id,
  authorId: id,
  authorName,
  text,
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: time,
  editedAt: time.nullable(),
});

const Photo = shape({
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

const Spot = shape({
  id,
  authorId: id,
  authorName,
  ...position,
  address: text,
  districtId: text.nullable(),
  kind: z.enum(SPOT_KINDS),
  description: text,
  status: z.enum(['active', 'hidden']),
  ratingSum: count,
  ratingCount: count,
  confirmFree: count,
  confirmPaid: count,
  lastConfirmedAt: time.nullable(),
  checks: z.array(Check).describe('The last 60 days, and older ones that trust still depends on'),
  commentCount: count,
  comments: z.array(Comment).describe('The newest 20'),
  photos: z.array(Photo),
  createdAt: time,
  updatedAt: time,
});

const GoneSpot = shape({ id, status: z.enum(['hidden', 'deleted']), updatedAt: time });
const spotOrGone = z.union([Spot, GoneSpot]);

const Report = shape({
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

const Profile = shape({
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

const Token = shape({ token: text });

const Failure = shape({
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

export const SHAPES = { Spot, GoneSpot, Check, Comment, Photo, Report, Profile, Token, Failure };

/** What each call answers on success: a JSON shape, or a media type. A 204 needs no entry. */
export const ANSWERS = {
  'GET /spots': shape({
    spots: z.array(spotOrGone),
    syncedAt: text.describe('The next `updatedAfter`'),
    hasMore: z.boolean(),
    reset: z.boolean().describe('The cursor was unknown, and this page starts a full sync'),
    serverTime: time,
    epoch: text,
    districtsVersion: text,
  }),
  'GET /spots/:id': Spot,
  'POST /spots': spotOrGone,
  'PATCH /spots/:id': spotOrGone,
  'POST /spots/:id/checks': shape({ spot: spotOrGone, nextCheckAt: time }),
  'PUT /spots/:id/rating': spotOrGone,
  'GET /spots/:id/comments': shape({ comments: z.array(Comment), hasMore: z.boolean() }),
  'POST /spots/:id/comments': Comment,
  'PATCH /comments/:id': Comment,
  'GET /favorites': shape({ favorites: z.array(shape({ spotId: id, createdAt: time })) }),
  'POST /photos': Photo,
  'GET /photos/:id.jpg': 'image/jpeg',
  'GET /photos/:id/thumbnail.jpg': 'image/jpeg',
  'GET /avatars/:id.jpg': 'image/jpeg',
  'POST /auth/verify': Token,
  'POST /auth/password': Token,
  'POST /auth/refresh': Token,
  'PUT /me/password': Token,
  'GET /me': Profile,
  'PATCH /me': Profile,
  'PUT /me/avatar': Profile,
  'DELETE /me/avatar': Profile,
  'GET /me/activity': shape({
    ratings: z.array(shape({ spotId: id, stars: count, updatedAt: time })),
    checks: z.array(shape({ id, spotId: id, verdict, createdAt: time, nextCheckAt: time })),
    comments: z.array(Comment),
    reports: z.array(shape({ id, targetType, targetId: id })),
    hidden: shape({ spots: z.array(Spot), comments: z.array(Comment), photos: z.array(Photo) }),
  }),
  'POST /reports': Report,
  'GET /moderation/reports': shape({
    reports: z.array(Report.extend({ target: z.union([Spot, Comment, Photo]) })),
    hasMore: z.boolean(),
  }),
  'GET /districts': shape({
    districts: z.array(
      shape({
        id: text,
        name: text,
        okrug: text,
        approximate: z.boolean(),
        polygon: shape({
          type: z.enum(['Polygon', 'MultiPolygon']),
          coordinates: z.array(z.unknown()),
        }),
      }),
    ),
    approximate: z.boolean(),
    version: text,
  }),
  'GET /reverse': shape({ address: text.nullable(), districtId: text.nullable() }),
  'GET /geocode': shape({ results: z.array(shape({ address: text, ...position, match: text })) }),
  'GET /tiles/:z/:x/:y.png': 'image/png',
  'GET /tiles/pack.json': shape({
    version: text,
    hasStreets: z.boolean(),
    bytes: count.describe('An estimate'),
    tileCount: count,
    zooms: z.record(text, z.array(z.array(count).length(3).describe('y, first x, last x'))),
  }),
  'GET /tiles/names.json': shape({
    version: text,
    names: z.array(shape({ name: text, kind: text, ...position })),
  }),
};
