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
  rating: { call: (op) => ['PUT', spotPath(op, '/rating'), op.payload] },
  favorite: { call: (op) => [op.payload.isFavorite ? 'PUT' : 'DELETE', `/favorites/${op.spotId}`] },
  comment: {
    undoneBy: 'deleteComment',
    call: (op) => ['POST', spotPath(op, '/comments'), op.payload],
  },
  editComment: { call: (op) => ['PATCH', commentPath(op), { text: op.payload.text }] },
  deleteComment: { removes: true, call: (op) => ['DELETE', commentPath(op)] },
  photo: {
    undoneBy: 'deletePhoto',
    isMedia: true,
    call: (op) => ['POST', '/photos', { id: op.payload.id, spotId: op.spotId }],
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
