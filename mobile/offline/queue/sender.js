import { isSameJson } from '../records';
import { keepEditsInOrder } from './edits';
import { isMedia, laneOf } from './kinds';
import { afterRefusal, afterSetback, isTurnedDown } from './outcomes';
import { dueAmong, isUndoable, remainingWait } from './schedule';

// A browser has six connections to a host. Uploads never take them all, and one is left for reads.
const SLOTS = { media: 2, other: 3 };
const STORAGE_TROUBLE_PAUSE_MS = 30_000;

const withoutHold = ({ wait, ...op }) => op;

/**
 * Sends the signed-in account's ops whenever `wake` finds some that are due. It keeps `progress`
 * and `undoableOpIds` in `store`.
 */
export function createSender(parts) {
  const { storage, timers, clock, queue, session, reachability, signal, store } = parts;
  const { deliver, readEpoch, onDrained } = parts;
  const flights = new Map();
  let timer;
  let pause = {};
  let hasNews = false;

  const ownOps = () => queue.opsOf(session.current().accountId);

  function dueNow(ops = ownOps(), now = timers.now()) {
    const isPaused = remainingWait(pause, now) > 0;
    const canSend = session.liveToken() && reachability.isOnline() && !isPaused && !signal.aborted;
    return canSend ? dueAmong(ops, now) : [];
  }

  /** The driver may have replaced or discarded the op while it was on its way. */
  function record(op, update) {
    return queue.change(() => {
      const latest = queue.latest(op);
      return latest && keepEditsInOrder(queue.opsOf(op.accountId), { put: [update(latest)] });
    });
  }

  async function recordFailure(op, error, neverSentMark) {
    if (error.status === 401) return;
    if (isTurnedDown(error)) {
      hasNews ||= error.code !== 'rate_limited' && error.status !== 507;
      await record(op, (latest) => {
        const isUnchanged = isSameJson(latest.payload, op.payload);
        const next = isUnchanged ? afterRefusal(latest, error, timers.now(), clock.now()) : latest;
        // A call that was turned down has published nothing.
        return { ...next, neverSentMark };
      });
    } else if (await reachability.probe()) {
      await record(op, (latest) => afterSetback(latest, error, timers.now()));
    }
  }

  async function attempt(launched, flightSignal) {
    const epoch = await readEpoch();
    // Another tab may have sent it while this one waited for the lane.
    const untouched = await queue.beforeSending(launched);
    const op = untouched && dueNow().find(({ id }) => id === launched.id);
    if (!op) return;
    let answer;
    try {
      answer = await deliver(op, {
        // Taken in the same tick as the op, so the two are always of one account.
        token: session.liveToken(),
        signal: flightSignal,
        onProgress: (fraction) => showProgress(op.id, fraction),
      });
    } catch (error) {
      const isWanted = !flightSignal.aborted && !signal.aborted;
      if (isWanted) await recordFailure(op, error, untouched.neverSentMark);
      return;
    }
    hasNews = true;
    // It stays in the overlay until a sync brings the server's version. With no room to note
    // that, it is dropped: left pending, it would hold back its spot.
    const sent = { state: 'sent', lastError: null, wait: undefined, result: { ...answer, epoch } };
    await record(op, (latest) => ({ ...latest, ...sent })).catch(() =>
      queue.change(() => ({ remove: [op] })),
    );
  }

  function showProgress(opId, fraction) {
    const { [opId]: previous, ...others } = store.getState().progress;
    if (fraction === previous) return;
    store.setState({ progress: fraction === undefined ? others : { ...others, [opId]: fraction } });
  }

  function launch(op) {
    const controller = new AbortController();
    const done = storage
      .lock(`send/${laneOf(op)}`, () => attempt(op, controller.signal))
      .catch(() => {
        // An outcome that cannot be stored would otherwise be sought again without a pause.
        pause = { wait: { from: timers.now(), ms: STORAGE_TROUBLE_PAUSE_MS } };
      })
      .then(() => {
        flights.delete(laneOf(op));
        showProgress(op.id, undefined);
        wake();
      });
    flights.set(laneOf(op), { op, controller, done });
  }

  function hasSlotFor(op) {
    const alike = [...flights.values()].filter((flight) => isMedia(flight.op) === isMedia(op));
    return !flights.has(laneOf(op)) && alike.length < (isMedia(op) ? SLOTS.media : SLOTS.other);
  }

  function wake() {
    timers.clearTimeout(timer);
    if (signal.aborted) return;
    const [ops, now] = [ownOps(), timers.now()];
    for (const op of dueNow(ops, now)) if (hasSlotFor(op)) launch(op);

    // The offer to undo ends with the hold, with or without a connection.
    const undoableOpIds = ops.filter((op) => isUndoable(op, now)).map(({ id }) => id);
    if (!isSameJson(undoableOpIds, store.getState().undoableOpIds)) {
      store.setState({ undoableOpIds });
    }

    const waits = [...ops, pause].map((item) => remainingWait(item, now)).filter(Boolean);
    if (waits.length > 0) timer = timers.setTimeout(wake, Math.min(...waits));
    if (hasNews && [...flights.values()].every((flight) => isMedia(flight.op))) {
      hasNews = false;
      onDrained();
    }
  }

  signal.addEventListener('abort', () => timers.clearTimeout(timer));

  const heldOps = () => ownOps().filter((op) => isUndoable(op, timers.now()));

  return {
    wake,

    /** Timers stop in the background, so a check does not wait out the time for Undo. */
    endHolds: () => queue.change(() => ({ put: heldOps().map(withoutHold) })).catch(() => {}),

    /** A closing page has no time for the disk. The next launch replays these, to no effect. */
    sendChecksAtOnce() {
      const held = heldOps();
      const ops = ownOps().map((op) => (held.includes(op) ? withoutHold(op) : op));
      for (const op of dueNow(ops).filter(({ goesAtClosing }) => goesAtClosing)) {
        deliver(op, { token: session.liveToken(), keepalive: true }).catch(() => {});
      }
    },

    /** Gives false if it is too late. An upload can be broken off; a small call is gone at once. */
    recall(op) {
      const flight = flights.get(laneOf(op));
      if (flight?.op.id !== op.id) return true;
      if (isMedia(op)) flight.controller.abort();
      return isMedia(op);
    },

    landed: () => Promise.all([...flights.values()].map((flight) => flight.done)),
  };
}
