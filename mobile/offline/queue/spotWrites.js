import {
  DISTINCT_SPOTS_LIMIT,
  isInMoscow,
  newSpotSchema,
  parseInput,
  PHOTO_LIMITS,
  pick,
  Refusal,
  spotEditSchema,
  commentEditSchema,
} from '@free-parking-map/rules';
import { withEditedCreate } from './edits';
import { createdId, dependantsAmong, isDispute } from './kinds';
import { asUntried } from './outcomes';
import { planDeletion, planPhotos } from './planner';

function requireMoscow(position) {
  if (!isInMoscow(position)) {
    throw new Refusal('outside_moscow', 'Spots can only be added in Moscow');
  }
}

const placesSpot = ({ kind, payload }) =>
  ['createSpot', 'editSpot'].includes(kind) && 'lat' in payload;

/** `op` with the driver's word that it is none of the spots `ids`. */
function distinctFrom(op, ids) {
  const { allowDuplicate, distinctFrom: earlier } = op.payload;
  if (allowDuplicate && !earlier) return op;
  const all = [...new Set([...ids, ...(earlier ?? [])])].slice(0, DISTINCT_SPOTS_LIMIT);
  return { ...op, payload: { ...op.payload, allowDuplicate: true, distinctFrom: all } };
}

/** An answer about two of the driver's unsent spots holds for both, whichever arrives first. */
function answerBack(spotId, payload, unsent) {
  const others = unsent.filter((op) => placesSpot(op) && payload.distinctFrom?.includes(op.spotId));
  return others.map((op) => distinctFrom(op, [spotId]));
}

// Of what was made for a spot that turned out to exist already, these suit the existing one too.
const isTransferable = (op) =>
  isDispute(op) || ['photo', 'comment', 'editComment', 'rating', 'favorite'].includes(op.kind);

/** Adding, editing and deleting a spot, and the answers to "Same place?". */
export function spotWrites(change, { clock, newId }) {
  const nowIso = () => new Date(clock.now()).toISOString();

  return {
    async createSpot(fields, photos = []) {
      const payload = parseInput(newSpotSchema, { ...fields, createdAt: nowIso() });
      const { id } = payload;
      requireMoscow(payload);
      if (photos.length > PHOTO_LIMITS.perNewSpot) {
        throw new Refusal('invalid', `A new spot takes at most ${PHOTO_LIMITS.perNewSpot} photos.`);
      }
      await change(id, (context) => {
        const { spot, ops, unsent, make } = context;
        if (spot || ops.some((op) => createdId(op) === id)) return {};
        const about = pick(payload, ['address', 'lat', 'lon']);
        const made = [make('createSpot', payload), ...planPhotos(photos, context, clock.now())];
        return {
          put: [...answerBack(id, payload, unsent), ...made.map((op) => ({ ...op, about }))],
        };
      });
    },

    async editSpot(id, input) {
      const parsed = parseInput(spotEditSchema, input);
      await change(id, ({ spot, unsent, make }) => {
        const changes = pick(parsed, Object.keys(parsed));
        if ('lat' in changes || 'lon' in changes) {
          Object.assign(changes, { lat: changes.lat ?? spot?.lat, lon: changes.lon ?? spot?.lon });
          requireMoscow(changes);
        }
        const edit = make('editSpot', changes, { before: pick(spot ?? {}, Object.keys(changes)) });
        return { put: [...answerBack(id, changes, unsent), ...withEditedCreate(edit, id, unsent)] };
      });
    },

    deleteSpot: (id) => change(id, (context) => planDeletion('deleteSpot', id, context)),

    /** "No": the op goes on, past the spots that the server named and no others. */
    confirmDuplicate: (opId) =>
      change(null, ({ unsent }) => {
        const op = unsent.find(({ id, state }) => id === opId && state === 'duplicate');
        if (!op) return {};
        const shownIds = op.duplicates.map(({ id }) => id);
        const placing = [op, ...dependantsAmong(unsent, op).filter(placesSpot)];
        return { put: placing.map((one) => asUntried(distinctFrom(one, shownIds))) };
      }),

    /**
     * "Yes": the existing spot `spotId` gets the `text` as a comment, and the `photos`. If the new
     * spot is queued already, as `createOpId`, it goes, and what was made for it moves over.
     */
    async giveToSpot(spotId, { text, photos = [], createOpId }) {
      const comment = text && { id: newId(), ...parseInput(commentEditSchema, { text }) };
      await change(spotId, (context) => {
        const { unsent, make } = context;
        const create = unsent.find(({ id, state }) => id === createOpId && state === 'duplicate');
        if (createOpId && !create) return {};
        const dependants = create ? dependantsAmong(unsent, create) : [];
        const moved = dependants
          .filter(isTransferable)
          .map(({ kind, payload, createdAt }) => make(kind, payload, { createdAt }));
        const said = comment ? [make('comment', { ...comment, createdAt: nowIso() })] : [];
        return {
          put: [...said, ...moved, ...planPhotos(photos, context, clock.now())],
          remove: create ? [create, ...dependants] : [],
        };
      });
    },
  };
}
