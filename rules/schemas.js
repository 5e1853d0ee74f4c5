import { z } from 'zod';
import {
  DISPUTE_REASONS,
  REPORT_REASONS,
  REPORT_TARGETS,
  TEXT_LIMITS,
  VERDICTS,
} from './limits.js';

// Neither Hermes nor the web build's content security policy lets zod compile code.
z.config({ jitless: true });

export const countCharacters = (value) => [...value].length;

// With the `u` flag, a surrogate matches only when it has lost its other half.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Each issue's `params` holds a `problem` and a `limit`, which the app puts into words. */
function withLength(schema, { min, max }) {
  return schema
    .superRefine((value, context) => {
      const refuse = (problem, message, limit) =>
        context.addIssue({ code: 'custom', message, params: { problem, limit } });
      const length = countCharacters(value);
      if (UNSTORABLE.test(value)) refuse('badCharacter', 'has a character that cannot be stored');
      else if (length === 0 && min > 0) refuse('required', 'must not be empty');
      else if (length < min) refuse('tooShort', `must have at least ${min} characters`, min);
      else if (length > max) refuse('tooLong', `must have at most ${max} characters`, max);
    })
    .meta({ minLength: min, maxLength: max });
}

// The last five are letters and signs that are drawn as nothing. A NUL is left to be refused.
// eslint-disable-next-line no-control-regex -- control characters are among the blank ones
const BLANK = /^[\p{Cf}\p{Z}\p{M}\x01-\x1F\x7F-\x9F\u115F\u1160\u2800\u3164\uFFA0]*$/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;

export const isBlank = (text) => BLANK.test(text);

/** Lines that show nothing go from both ends, and fold into one between the others. */
function withoutBlankRuns(text) {
  const lines = text.split(LINE_BREAK).map((line) => (isBlank(line) ? '' : line));
  return lines.join('\n').replace(/\n{3,}/g, '\n\n');
}

export const textSchema = (limits) =>
  withLength(z.string().overwrite(withoutBlankRuns).trim(), limits);

export const idSchema = z.guid().toLowerCase();
export const timeSchema = z.iso
  .datetime({ offset: true })
  .refine((iso) => Date.parse(iso) >= 0, 'must not be before 1970');
export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'must be six digits');
// Spaces around a password are part of it.
export const passwordSchema = withLength(z.string(), TEXT_LIMITS.password);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const disputeReasonSchema = z.object({ reason: z.enum(DISPUTE_REASONS) });

export const checkSchema = positionSchema
  .partial()
  .extend({
    id: idSchema,
    verdict: z.enum(VERDICTS),
    reason: disputeReasonSchema.shape.reason.nullish(),
    createdAt: timeSchema.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    message: 'lat and lon go together',
    path: ['lat'],
  })
  .refine(({ verdict, reason }) => !reason || verdict !== 'free', {
    message: 'only a dispute has one',
    path: ['reason'],
  });

export const ratingSchema = z.object({
  stars: z.int().min(1).max(5),
  createdAt: timeSchema.optional(),
});

export const commentEditSchema = z.object({ text: textSchema(TEXT_LIMITS.comment) });
export const newCommentSchema = commentEditSchema.extend({
  id: idSchema,
  createdAt: timeSchema.optional(),
});

export const reportSchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  text: textSchema(TEXT_LIMITS.report).optional(),
});
export const reportTargetSchema = reportSchema.pick({ targetType: true, targetId: true });
