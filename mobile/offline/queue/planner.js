import { pick, Refusal } from '@free-parking-map/rules';
import { keepEditsInOrder } from './edits';
import { createdId, isDispute, isUnsent, placesOf } from './kinds';
import { asUntried, mayHaveArrived } from './outcomes';

/**
 * Gives `change(spotId, plan)`, which stores the `{ put, remove }` that `plan` makes of the signed-in
 * account's freshest ops. `plan` gets `{ ops, unsent, spot, make, neverSentMark, deviceNow }`.
 */
export function createPlanner({ queue, session, view, clock, timers, newId }) {
  return async function change(spotId, plan) {
    const { accountId } = session.current();
    if (!accountId) throw new Refusal('unauthorized', 'Sign in first.');
    await queue.change(async (neverSentMark) => {
      const spot = spotId && (await view.readSpots([spotId])).get(spotId);
      const ops = queue.opsOf(accountId);
      let order = ops.at(-1)?.order ?? 0;
      const make = (kind, payload, fields) => ({
        id: newId(),
        accountId,
        order: ++order,
        kind,
        spotId,
        payload,
        createdAt: new Date(clock.now()).toISOString(),
        neverSentMark,
        // The op may outlast the spot, or the copy.
        about: spot ? pick(spot, ['address', 'lat', 'lon']) : undefined,
        ...asUntried({}),
        ...fields,
      });
      const context = {
        ops,
        unsent: ops.filter(isUnsent),
        spot,
        make,
        neverSentMark,
        deviceNow: timers.now(),
      };
      return keepEditsInOrder(ops, plan(context) || {});
    });
  };
}

/** Deletes the item `id`. The ops that this makes pointless come back if it is discarded. */
export function planDeletion(kind, id, context, before) {
  const own = context.unsent.filter((op) => op.spotId === id || op.payload.id === id);
  const create = own.find((op) => createdId(op) === id);
  if (create && !mayHaveArrived(create, context)) return { remove: own };
  // A dispute belongs to the place, and outlives the spot.
  const displaced = own.filter((op) => create || !isDispute(op));
  const deletion = context.make(kind, { id }, { displaced, before });
  // Neighbours that waited for the spot to move away now wait for it to go.
  const { order } = displaced.find((op) => placesOf(op).length > 0) ?? deletion;
  return { put: [{ ...deletion, order }], remove: displaced };
}

/** Ops for `photos`, dated apart, since the server shows a driver's photos by their dates. */
export function planPhotos(photos, { ops, make }, now) {
  const last = ops.findLast(({ kind }) => kind === 'photo');
  // Counted back from now, because the server would not keep a date in the future.
  const first = Math.max(now - photos.length, Date.parse(last?.createdAt) + 1 || 0);
  return photos.map((photo, index) =>
    make('photo', pick(photo, ['id', 'path', 'width', 'height']), {
      createdAt: new Date(first + index).toISOString(),
    }),
  );
}
