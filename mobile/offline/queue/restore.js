// Restoring a backup takes from the server what it accepted since, whole accounts included.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createdId, isStopped, neededIds } from './kinds';
import { asUntried } from './outcomes';

/**
 * `ops` with `lost` ones waiting to go again. A later op of the same kind may have reached the
 * restored server first, so it gets a new Idempotency-Key and has the last word once more. One sent
 * before any epoch was known has most likely not been lost, so it is only repeated.
 */
function planResending(ops, lost, newId) {
  const lostIds = new Set(lost.map(({ id }) => id));
  const createdIds = new Set(lost.map(createdId));
  const resent = new Set();
  const plan = { put: [], remove: [] };
  for (const op of ops) {
    const subject = `${op.kind}/${op.spotId}`;
    const missedItem =
      op.lastError === 'not_found' && neededIds(op).some((id) => createdIds.has(id));
    if (resent.has(subject) && op.kind !== 'check' && (missedItem || !isStopped(op))) {
      plan.remove.push(op);
      plan.put.push(asUntried({ ...op, id: newId() }));
    } else if (lostIds.has(op.id) || missedItem) {
      plan.put.push(asUntried(op));
      if (missedItem || op.result.epoch) resent.add(subject);
    }
  }
  return plan;
}

/**
 * After a whole sync in `epoch`: the ops that were `delivered` before it began are now in the copy,
 * unless they went to a database that has since been replaced.
 */
export function planAfterSync(ops, delivered, epoch, newId) {
  const sent = ops.filter(({ state }) => state === 'sent');
  const lost = sent.filter(({ result }) => result.epoch !== epoch);
  const seen = delivered.filter(({ id }) => sent.some((op) => op.id === id && !lost.includes(op)));
  const isSeen = ({ id }) => seen.some((op) => op.id === id);
  const { put, remove } = planResending(
    ops.filter((op) => !isSeen(op)),
    lost,
    newId,
  );
  return { put, remove: [...seen, ...remove] };
}

// The phone keeps no address of an account that has signed out.
const digestOf = (accountId, email) => bytesToHex(sha256(utf8ToBytes(`${accountId} ${email}`)));

/** Work of an account that the server has lost, for a new account with the same e-mail address. */
export function createStrandedWork({ queue, session, store }) {
  const emailNow = () => session.current().snapshot?.profile.email;

  function find() {
    const { accountId, expired } = session.current();
    const email = !expired && emailNow();
    const isTheirs = (op) => op.ownerDigest && op.ownerDigest === digestOf(op.accountId, email);
    const others = queue.accountIds().filter((id) => email && id !== accountId);
    return others
      .map(queue.opsOf)
      .filter((ops) => ops.some(isTheirs))
      .flat();
  }

  return {
    publish() {
      const strandedCount = find().length;
      if (strandedCount !== store.getState().strandedCount) store.setState({ strandedCount });
    },

    /** Call before the session leaves an account. With a full disk, it still may leave. */
    noteOwner: () =>
      queue
        .change(() => {
          const { accountId } = session.current();
          const newest = queue.opsOf(accountId).findLast(({ kind }) => kind !== 'unreadable');
          const ownerDigest = newest && emailNow() && digestOf(accountId, emailNow());
          return ownerDigest && { put: [{ ...newest, ownerDigest }] };
        })
        .catch(() => {}),

    /** The work goes as the signed-in account's, ahead of its newer work. */
    adopt: () =>
      queue.change(() => {
        const { accountId } = session.current();
        const stranded = find().filter(({ kind }) => kind !== 'unreadable');
        const last = Math.max(...stranded.map(({ order }) => order));
        const shift = (queue.opsOf(accountId)[0]?.order ?? 1) - 1 - last;
        const adopted = ({ ownerDigest, displaced, ...op }) =>
          asUntried({
            ...op,
            accountId,
            order: op.order + shift,
            displaced: displaced?.map(adopted),
          });
        return { put: stranded.map(adopted), remove: stranded };
      }),

    discard: () => queue.change(() => ({ remove: find() })),
  };
}
