// An op's effect may be in the data already, as when its answer was lost or a sync has just
// brought it. So every function of the overlay gives the same result on data with or without it.
import { newestFirst } from '@free-parking-map/rules';

const deliveryOf = ({ state, id }) => (state === 'sent' ? undefined : { state, opId: id });

/** Of two ops on one item, the driver needs to see the one that is stuck. */
export function tagged(item, op) {
  const isStuck = item.delivery && item.delivery.state !== 'pending';
  const delivery = isStuck ? item.delivery : (deliveryOf(op) ?? item.delivery);
  return delivery ? { ...item, delivery } : item;
}

export const hasId = (items, id) => items.some((item) => item.id === id);

function changeItem(items, id, change) {
  return items.map((item) => (item.id === id ? change(item) : item));
}

/** An item whose deletion failed is back, flagged. */
export function withDeletion(items, op) {
  const { id } = op.payload;
  return op.state === 'failed'
    ? changeItem(items, id, (item) => tagged(item, op))
    : items.filter((item) => item.id !== id);
}

/** A list of comments after `op`. `author` is `{ authorId, authorName }`. */
export function overlayComments(comments, op, author) {
  const { id, text, createdAt } = op.payload;
  switch (op.kind) {
    case 'comment': {
      if (hasId(comments, id)) return comments;
      const comment = { id, spotId: op.spotId, ...author, text, createdAt, editedAt: null };
      return [tagged({ ...comment, status: 'visible' }, op), ...comments].sort(newestFirst);
    }
    case 'editComment':
      return changeItem(comments, id, (comment) =>
        tagged({ ...comment, text, editedAt: op.createdAt }, op),
      );
    case 'deleteComment':
      return withDeletion(comments, op);
    default:
      return comments;
  }
}

export const ratingOf = ({ spotId, payload, createdAt }) => ({
  spotId,
  stars: payload.stars,
  updatedAt: createdAt,
});
