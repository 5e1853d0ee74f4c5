import {
  checkSchema,
  commentEditSchema,
  ERROR_STATUS,
  isInMoscow,
  newSpotSchema,
  parseInput,
  PHOTO_LIMITS,
  profileEditSchema,
  ratingSchema,
  Refusal,
  reportSchema,
  spotEditSchema,
} from '@free-parking-map/rules';
import { myRatingAndCheck } from '../overlay/account';
import { createdId, dependantsAmong, isUnsent, OP_KINDS } from './kinds';
import { asUntried, isUndoable } from './schedule';

const UNDO_HOLD_MS = 5_000;

const photoFields = ({ id, path, width, height }) => ({ id, path, width, height });

function requireMoscow(position) {
  if (!isInMoscow(position)) {
    throw new Refusal('outside_moscow', 'Spots can only be added in Moscow');
  }
}

/** `changes` laid over `fields`. Leave to be a duplicate holds only for the place that got it. */
function amended(fields, changes) {
  const moves = ['lat', 'lon'].some((axis) => axis in changes && changes[axis] !== fields[axis]);
  return { ...fields, ...(moves && { allowDuplicate: undefined }), ...changes };
}

const withoutUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Whether the server may have what `create` makes: a call can arrive and go unanswered. */
function mayHaveArrived(create, neverSentMark) {
  const { state, lastError } = create;
  // The server knows a replay before any other rule, but not before its rate limit.
  const isRefusal = ERROR_STATUS[lastError] < 500 && lastError !== 'rate_limited';
  return create.neverSentMark !== neverSentMark && (state === 'pending' || !isRefusal);
}

/** The ops to store so that nothing of a discarded `op` is, or stays, published. */
function takeBack(op, { unsent, make, neverSentMark }) {
  if (op.unedited) {
    const creates = unsent.filter((other) => createdId(other) === op.unedited.id);
    return creates.map((create) => asUntried({ ...create, payload: op.unedited }));
  }
  const id = createdId(op);
  return id && mayHaveArrived(op, neverSentMark)
    ? [make(OP_KINDS[op.kind].undoneBy, op.spotId, { id })]
    : [];
}

/** Everything that a driver can change. Each write resolves once it is on disk and in view. */
export function createWrites({ queue, session, copy, sender, clock, timers, newId, view }) {
  const nowIso = () => new Date(clock.now()).toISOString();

  /** Runs `plan({ ops, unsent, make, neverSentMark })` on the signed-in account's freshest ops. */
  async function change(plan) {
    const { accountId } = session.current();
    if (!accountId) throw new Refusal('unauthorized', 'Sign in first.');
    await queue.change((neverSentMark) => {
      const ops = queue.opsOf(accountId);
      let order = ops.at(-1)?.order ?? 0;
      const make = (kind, spotId, payload) =>
        asUntried({
          id: newId(),
          accountId,
          order: ++order,
          kind,
          spotId,
          payload,
          createdAt: nowIso(),
          neverSentMark,
        });
      return plan({ ops, unsent: ops.filter(isUnsent), make, neverSentMark });
    });
  }

  const add = (kind, spotId, payload) =>
    change(({ make }) => ({ put: [make(kind, spotId, payload)] }));

  /** Only the last word counts, so that an old op, tried again, cannot undo a newer one. */
  const replace = (kind, spotId, payload) =>
    change(({ unsent, make }) => ({
      put: [make(kind, spotId, payload)],
      remove: unsent.filter((op) => op.kind === kind && op.spotId === spotId),
    }));

  /**
   * An unsent create takes the edit too, as the edit may fix what got it refused. The edit is
   * queued all the same: the create may have arrived already, and its replay changes nothing.
   */
  const edit = (kind, spotId, itemId, changes) =>
    change(({ unsent, make }) => {
      const creates = unsent.filter((op) => createdId(op) === itemId);
      const earlier = unsent.filter(
        (op) => op.kind === kind && (op.payload.id ?? op.spotId) === itemId,
      );
      const merged = [...earlier.map((op) => op.payload), changes].reduce(amended);
      const amend = (op) => asUntried({ ...op, payload: amended(op.payload, changes) });
      const unedited = earlier[0]?.unedited ?? creates[0]?.payload;
      const op = { ...make(kind, spotId, merged), unedited };
      return { put: [...creates.map(amend), op], remove: earlier };
    });

  const erase = (kind, spotId, id) =>
    change(({ unsent, make, neverSentMark }) => {
      const create = unsent.find((op) => createdId(op) === id);
      return {
        put: !create || mayHaveArrived(create, neverSentMark) ? [make(kind, spotId, { id })] : [],
        remove: unsent.filter((op) => op.spotId === id || op.payload.id === id),
      };
    });

  const changeOp = (opId, plan) =>
    change((context) => {
      const op = context.unsent.find(({ id }) => id === opId);
      return op && plan(op, dependantsAmong(context.unsent, op), context);
    });

  return {
    async createSpot(fields, photos = []) {
      const spot = parseInput(newSpotSchema, { ...fields, createdAt: nowIso() });
      requireMoscow(spot);
      if (photos.length > PHOTO_LIMITS.perNewSpot) {
        throw new Refusal('invalid', `A new spot takes at most ${PHOTO_LIMITS.perNewSpot} photos.`);
      }
      await change(({ ops, make }) => {
        if (copy.pins.get(spot.id) || ops.some((op) => createdId(op) === spot.id)) return {};
        const create = make('createSpot', spot.id, spot);
        return {
          put: [create, ...photos.map((photo) => make('photo', spot.id, photoFields(photo)))],
        };
      });
    },

    async editSpot(id, input) {
      const changes = withoutUndefined(parseInput(spotEditSchema, input));
      if ('lat' in changes || 'lon' in changes) {
        const spot = (await view.readSpots([id])).get(id);
        Object.assign(changes, { lat: changes.lat ?? spot?.lat, lon: changes.lon ?? spot?.lon });
        requireMoscow(changes);
      }
      await edit('editSpot', id, id, changes);
    },

    deleteSpot: (id) => erase('deleteSpot', id, id),

    async check({ id: spotId, lat, lon }, verdict, { canUndo = true } = {}) {
      const payload = parseInput(checkSchema, {
        id: newId(),
        verdict,
        createdAt: nowIso(),
        lat,
        lon,
      });
      let op;
      await change(({ ops, unsent, make }) => {
        const { nextCheckAt } = myRatingAndCheck(session.current().snapshot, ops, spotId);
        if (nextCheckAt > clock.now()) {
          throw new Refusal('check_too_soon', 'You can check again tomorrow', {
            nextCheckAt: new Date(nextCheckAt).toISOString(),
          });
        }
        const older = unsent.filter((other) => other.kind === 'check' && other.spotId === spotId);
        op = {
          ...make('check', spotId, payload),
          ...(canUndo && { wait: { from: timers.now(), ms: UNDO_HOLD_MS } }),
          displaced: older.map(({ displaced, ...other }) => other),
        };
        return { put: [op], remove: older };
      });
      return op;
    },

    rate: async (spotId, stars) => replace('rating', spotId, parseInput(ratingSchema, { stars })),
    setFavorite: (spotId, isFavorite) => replace('favorite', spotId, { isFavorite }),

    comment: async (spotId, text) =>
      add('comment', spotId, {
        id: newId(),
        ...parseInput(commentEditSchema, { text }),
        createdAt: nowIso(),
      }),
    editComment: async ({ id, spotId }, text) =>
      edit('editComment', spotId, id, { id, ...parseInput(commentEditSchema, { text }) }),
    deleteComment: ({ id, spotId }) => erase('deleteComment', spotId, id),

    addPhoto: (spotId, photo) => add('photo', spotId, photoFields(photo)),
    deletePhoto: ({ id, spotId }) => erase('deletePhoto', spotId, id),

    report: async ({ spotId, ...report }) =>
      add('report', spotId, parseInput(reportSchema, { ...report, id: newId() })),

    rename: async (displayName) =>
      replace('rename', null, parseInput(profileEditSchema, { displayName })),
    setAvatar: (photo) => replace('avatar', null, photo ? { path: photo.path } : {}),

    retry: (opId) => changeOp(opId, (op) => op.kind !== 'unreadable' && { put: [asUntried(op)] }),

    confirmDuplicate: (opId) =>
      changeOp(opId, (op, dependants) => ({
        put: [op, ...dependants.filter(({ kind }) => kind === 'editSpot')].map((allowed) =>
          asUntried({ ...allowed, payload: { ...allowed.payload, allowDuplicate: true } }),
        ),
      })),

    /** Gives false if the op has been sent, or is on its way. */
    async discard(opId) {
      let wasWaiting = false;
      await changeOp(opId, (op, dependants, context) => {
        wasWaiting = sender.recall(op);
        if (!wasWaiting) return {};
        const isUndo = isUndoable(op, timers.now());
        return { remove: [op, ...dependants], put: isUndo ? op.displaced : takeBack(op, context) };
      });
      return wasWaiting;
    },

    dependantsOf(opId) {
      const ops = queue.opsOf(session.current().accountId);
      const op = ops.find(({ id }) => id === opId);
      return op ? dependantsAmong(ops, op) : [];
    },
  };
}
