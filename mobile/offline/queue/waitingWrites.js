import { withoutEdit } from './edits';
import { createdId, dependantsAmong, OP_KINDS } from './kinds';
import { asUntried, mayHaveArrived } from './outcomes';
import { isUndoable } from './schedule';

/** What takes the place of a discarded `op`, so that things are as they were just before it. */
function leftBehindBy(op, context) {
  const id = createdId(op);
  if (id) {
    const { spotId, about, payload } = op;
    const before = { text: payload.text };
    const deletion = context.make(OP_KINDS[op.kind].undoneBy, { id }, { spotId, about, before });
    return mayHaveArrived(op, context) ? [deletion] : [];
  }
  // Past the moment for Undo, the driver has seen the older check give way.
  const restores = op.kind !== 'check' || isUndoable(op, context.deviceNow);
  return [...withoutEdit(op, context.unsent), ...((restores && op.displaced) || [])];
}

/** What the driver can do about ops that wait. */
export function waitingWrites(change, { sender, syncNow }) {
  const changeOp = (opId, plan) =>
    change(null, (context) => {
      const op = context.unsent.find(({ id }) => id === opId);
      return op && plan(op, context);
    });

  return {
    /** A check that came too soon then waits its turn, since the driver stands by it. */
    retry: (...opIds) =>
      change(null, ({ unsent }) => ({
        put: unsent
          .filter(({ id, kind }) => opIds.includes(id) && kind !== 'unreadable')
          .map((op) => asUntried(op.kind === 'check' ? { ...op, waitsItsTurn: true } : op)),
      })),

    /** What the driver should know before `discard`. Null if the op has gone meanwhile. */
    async foreseeDiscard(opId) {
      let outlook = null;
      await changeOp(opId, (op, context) => {
        outlook = {
          dependantCount: dependantsAmong(context.unsent, op).length,
          mayHaveArrived: op.kind !== 'unreadable' && mayHaveArrived(op, context),
          isTakenBack: Boolean(createdId(op)),
        };
      });
      return outlook;
    },

    /** Gives false if the op has been sent, or is on its way. */
    async discard(opId) {
      let wasWaiting = false;
      let isInDoubt = false;
      await changeOp(opId, (op, context) => {
        wasWaiting = sender.recall(op);
        if (!wasWaiting) return {};
        isInDoubt = mayHaveArrived(op, context);
        return {
          remove: [op, ...dependantsAmong(context.unsent, op)],
          put: leftBehindBy(op, context),
        };
      });
      // Only the server can say whether it arrived.
      if (isInDoubt) syncNow();
      return wasWaiting;
    },
  };
}
