// What a spot is. docs/architecture.md has the recipe for a new field.
import { z } from 'zod';
import { isSameValue, mapValues, pick } from './collections.js';
import { conditionsSchema } from './conditions.js';
import { DISTINCT_SPOTS_LIMIT, SPOT_KINDS, TEXT_LIMITS } from './limits.js';
import { idSchema, positionSchema, textSchema, timeSchema } from './schemas.js';
import { commentSchema, listedCheckSchema, photoSchema, shapes } from './spotItems.js';

const { id, time, count, authorName } = shapes;

// Each takes the field's schema, and the value that a spot has until one is given.
/** The author writes it, and it has a column. One with no default is required. */
const written = (schema, initial) => ({ schema, initial, isStored: true, isWritable: true });
/** The server sets it, and it has a column. */
const stored = (schema, initial) => ({ schema, initial, isStored: true });
/** The server works it out from other tables. */
const derived = (schema, initial) => ({ schema, initial });

const FIELDS = {
  id: stored(id),
  authorId: stored(id.nullable()),
  authorName: derived(authorName),
  source: stored(z.string().nullable().describe('The list that it was imported from'), null),
  lat: written(positionSchema.shape.lat),
  lon: written(positionSchema.shape.lon),
  address: written(textSchema(TEXT_LIMITS.address)),
  districtId: stored(z.string().nullable(), null),
  kind: written(z.enum(SPOT_KINDS)),
  description: written(textSchema(TEXT_LIMITS.description), ''),
  conditions: written(conditionsSchema, {}),
  loosenedAt: stored(time.nullable().describe('Confirmations made up to then do not count'), null),
  status: stored(z.enum(['active', 'hidden']), 'active'),
  ratingSum: derived(count, 0),
  ratingCount: derived(count, 0),
  confirmFree: derived(count, 0),
  confirmPaid: derived(count, 0),
  lastConfirmedAt: derived(time.nullable(), null),
  checks: derived(
    z.array(listedCheckSchema).describe('The last 60 days, and older ones that trust depends on'),
    [],
  ),
  commentCount: derived(count, 0),
  comments: derived(z.array(commentSchema).describe('The newest 20'), []),
  photos: derived(z.array(photoSchema), []),
  createdAt: stored(time),
  updatedAt: stored(time),
};

const namesWhere = (holds) => Object.keys(FIELDS).filter((name) => holds(FIELDS[name]));
const hasDefault = ({ initial }) => initial !== undefined;
const defaultsWhere = (holds) => mapValues(pick(FIELDS, namesWhere(holds)), (one) => one.initial);

export const STORED_SPOT_FIELDS = namesWhere(({ isStored }) => isStored);
export const WRITABLE_SPOT_FIELDS = namesWhere(({ isWritable }) => isWritable);
export const SPOT_DEFAULTS = defaultsWhere(hasDefault);
/** The fields that an author may leave out, as they then are. */
export const OPTIONAL_SPOT_FIELDS = defaultsWhere((one) => one.isWritable && hasDefault(one));

/** A spot as the API gives it. */
export const spotSchema = z.strictObject(mapValues(FIELDS, ({ schema }) => schema));

export const spotFieldsSchema = z.object({
  ...mapValues(pick(FIELDS, WRITABLE_SPOT_FIELDS), (field) =>
    hasDefault(field) ? field.schema.optional() : field.schema,
  ),
  allowDuplicate: z.boolean().optional(),
  distinctFrom: z
    .array(idSchema)
    .max(DISTINCT_SPOTS_LIMIT)
    .optional()
    .describe('Narrows `allowDuplicate` to these spots'),
});
export const newSpotSchema = spotFieldsSchema.extend({
  id: idSchema,
  createdAt: timeSchema.optional(),
});
export const spotEditSchema = spotFieldsSchema.partial();

/** For a new spot, and for one that was stored before some field existed. */
export const withSpotDefaults = (spot) => ({ ...SPOT_DEFAULTS, ...spot });

/** What the author of a new spot has said, out of a checked request. */
export const writtenFields = (input) => ({
  ...OPTIONAL_SPOT_FIELDS,
  ...pick(input, WRITABLE_SPOT_FIELDS),
});

/** The writable fields of `input` that differ from the spot's. */
export function changedFields(spot, input) {
  const differs = (name) => !isSameValue(input[name], spot[name]);
  return pick(input, WRITABLE_SPOT_FIELDS.filter(differs));
}

/** A guest has no id and a listed spot no author, which does not make it theirs. */
export const isAuthorOf = (spot, accountId) => Boolean(accountId) && spot?.authorId === accountId;

/** A spot from a list has no author, so moderators look after it. */
export const canChangeSpot = ({ authorId }, { accountId, isModerator }) =>
  authorId === null ? isModerator : authorId === accountId;
