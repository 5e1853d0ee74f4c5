import { isConfirmation } from '@free-parking-map/rules';

const spotPath = ({ spotId }, rest = '') => `/spots/${spotId}${rest}`;
const commentPath = ({ payload }) => `/comments/${payload.id}`;

/**
 * For each kind of op: its `call` (method, path, body), and
 * - `undoneBy`: it creates what its payload's id names, and this kind deletes that;
 * - `removes`: a 404 is success, since the item is gone or never arrived;
 * - `isMedia`: it may be slow, so it travels apart from the spot's other ops.
 */
export const OP_KINDS = {
  createSpot: { undoneBy: 'deleteSpot', call: (op) => ['POST', '/spots', op.payload] },
  editSpot: { call: (op) => ['PATCH', spotPath(op), op.payload] },
  deleteSpot: { removes: true, call: (op) => ['DELETE', spotPath(op)] },
  check: { call: (op) => ['POST', spotPath(op, '/checks'), op.payload] },
  checkReason: {
    // The dispute may have been refused, and it carries the reason itself when tried again.
    removes: true,
    call: ({ payload }) => ['PUT', `/checks/${payload.id}/reason`, { reason: payload.reason }],
  },
  rating: {
    call: (op) => ['PUT', spotPath(op, '/rating'), { ...op.payload, createdAt: op.createdAt }],
  },
  favorite: {
    call: ({ spotId, payload: { isFavorite, name } }) => [
      isFavorite ? 'PUT' : 'DELETE',
      `/favorites/${spotId}`,
      name === undefined ? undefined : { name },
    ],
  },
  comment: {
    undoneBy: 'deleteComment',
    call: (op) => ['POST', spotPath(op, '/comments'), op.payload],
  },
  editComment: { call: (op) => ['PATCH', commentPath(op), { text: op.payload.text }] },
  deleteComment: { removes: true, call: (op) => ['DELETE', commentPath(op)] },
  photo: {
    undoneBy: 'deletePhoto',
    isMedia: true,
    call: (op) => [
      'POST',
      '/photos',
      { id: op.payload.id, spotId: op.spotId, createdAt: op.createdAt },
    ],
  },
  deletePhoto: {
    removes: true,
    isMedia: true,
    call: (op) => ['DELETE', `/photos/${op.payload.id}`],
  },
  report: { call: (op) => ['POST', '/reports', op.payload] },
  rename: { call: (op) => ['PATCH', '/me', op.payload] },
  avatar: { isMedia: true, call: (op) => [op.payload.path ? 'PUT' : 'DELETE', '/me/avatar'] },
};

export const isUnsent = (op) => op.state !== 'sent';
/** It goes no further without the driver. */
export const isStopped = ({ state }) => state === 'failed' || state === 'duplicate';
export const isDispute = ({ kind, payload }) => kind === 'check' && !isConfirmation(payload);
export const byOrder = (one, other) => one.order - other.order;
export const isMedia = (op) => Boolean(OP_KINDS[op.kind]?.isMedia);

/** The id of the spot, comment or photo that `op` brings into being, if any. */
export const createdId = (op) => (OP_KINDS[op.kind]?.undoneBy ? op.payload.id : undefined);

/** The ids of what must be on the server before `op` can go. */
export const neededIds = (op) =>
  [op.spotId, op.payload.id, op.payload.targetId].filter((id) => id && id !== createdId(op));

/** The unsent ops among `ops` that make no sense without `op`. */
export function dependantsAmong(ops, op) {
  return ops.filter((other) => isUnsent(other) && neededIds(other).includes(createdId(op)));
}

/** One op of a lane is on its way at a time. */
export const laneOf = (op) => `${op.spotId ?? op.accountId}${isMedia(op) ? '/media' : ''}`;

/** The server limits each kind of write by itself, and disputes apart from other checks. */
export const limitOf = (op) => (isDispute(op) ? 'dispute' : op.kind);

/** The places where `op` makes its spot appear or vanish. */
export function placesOf({ kind, spotId, payload, about, displaced = [] }) {
  const isMove = kind === 'editSpot' && 'lat' in payload;
  if (!isMove && kind !== 'createSpot' && kind !== 'deleteSpot') return [];
  return [payload, about, ...displaced.flatMap(placesOf)]
    .filter((place) => place?.lat !== undefined)
    .map(({ lat, lon }) => ({ id: spotId, lat, lon }));
}

/** The files that `op` holds, with those of the ops that discarding it would bring back. */
export const pathsOf = ({ payload, displaced = [] }) =>
  [payload.path, ...displaced.flatMap(pathsOf)].filter(Boolean);
