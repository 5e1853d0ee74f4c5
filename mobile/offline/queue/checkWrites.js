import {
  checkSchema,
  disputeReasonSchema,
  isConfirmation,
  parseInput,
  Refusal,
} from '@free-parking-map/rules';
import { nextCheckTimesOf, overlayActivity } from '../overlay/account';
import { isDispute } from './kinds';
import { mayHaveArrived } from './outcomes';

const UNDO_HOLD_MS = 5_000;

export function checkWrites(change, { session, clock, reachability, newId }) {
  return {
    /** Gives the op. `createdAt` is when the driver saw the spot, if that was not just now. */
    async check({ id: spotId, lat, lon }, verdict, { canUndo = true, createdAt } = {}) {
      const payload = parseInput(checkSchema, {
        id: newId(),
        verdict,
        createdAt: createdAt ?? new Date(clock.now()).toISOString(),
        lat,
        lon,
      });
      let op;
      await change(spotId, ({ ops, unsent, make, deviceNow }) => {
        const activity = overlayActivity(session.current().snapshot, ops, {});
        const mine = nextCheckTimesOf(activity, spotId);
        const nextCheckAt = isConfirmation(payload) ? mine.nextCheckAt : mine.nextDisputeAt;
        if (nextCheckAt > clock.now()) {
          throw new Refusal('check_too_soon', 'You can check again tomorrow', {
            nextCheckAt: new Date(nextCheckAt).toISOString(),
          });
        }
        // An unsent confirmation gives way to a newer check. A dispute never does.
        const older = unsent.filter((other) => other.kind === 'check' && other.spotId === spotId);
        const outdone = older.filter((other) => !isDispute(other));
        op = make('check', payload, {
          wait: canUndo ? { from: deviceNow, ms: UNDO_HOLD_MS } : undefined,
          // A closing tab sends it with no time to take off its `neverSentMark`.
          goesAtClosing: reachability.isOnline(),
          // The server takes one check a day, however far apart they were made.
          waitsItsTurn: older.some((other) => isDispute(other) || other.waitsItsTurn),
          displaced: outdone.map(({ displaced, ...other }) => other),
        });
        return { put: [op], remove: outdone };
      });
      return op;
    },

    /** The reason joins a dispute that still waits, and follows one that may have arrived. */
    async explainDispute({ id, spotId, createdAt }, chosen) {
      const { reason } = parseInput(disputeReasonSchema, { reason: chosen });
      await change(spotId, (context) => {
        const own = context.unsent.filter(({ payload }) => payload.id === id);
        const dispute = own.find(isDispute);
        const put = dispute ? [{ ...dispute, payload: { ...dispute.payload, reason } }] : [];
        if (!dispute || mayHaveArrived(dispute, context)) {
          put.push(context.make('checkReason', { id, reason, createdAt }));
        }
        return { put, remove: own.filter((op) => op !== dispute) };
      });
    },
  };
}
