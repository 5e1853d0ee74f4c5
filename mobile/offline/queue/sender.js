import { isSameJson } from '../records';
import { isMedia, laneOf } from './kinds';
import { afterRefusal, afterSetback, isUndoable, nextInLine, remainingWait } from './schedule';

// A browser has six connections to a host. Uploads never take them all, and one is left for reads.
const SLOTS = { media: 2, other: 3 };
const STORAGE_TROUBLE_PAUSE_MS = 30_000;

const isRefusal = ({ status }) => status >= 400 && status < 500;

/**
 * Sends the signed-in account's ops whenever `wake` finds some that are due. It keeps `progress`
 * and `undoableOpIds` in `store`.
 */
export function createSender(parts) {
  const { storage, timers, queue, session, reachability, signal, store, deliver, onDrained } =
    parts;
  const flights = new Map();
  let timer;
  let pause = {};
  let hasNews = false;

  function mayBeSent(now) {
    const { accountId, expired } = session.current();
    const isPaused = remainingWait(pause, now) > 0;
    if (!accountId || expired || isPaused || !reachability.isOnline() || signal.aborted) return [];
    return nextInLine(queue.opsOf(accountId), now);
  }

  /** The driver may have replaced or discarded the op while it was on its way. */
  function record(op, update) {
    return queue.change(() => {
      const latest = queue.latest(op);
      return latest && { put: [update(latest)] };
    });
  }

  async function recordFailure(op, error) {
    if (error.status === 401) return;
    if (isRefusal(error)) {
      hasNews = true;
      const isUnchanged = (latest) => isSameJson(latest.payload, op.payload);
      await record(op, (latest) => (isUnchanged(latest) ? afterRefusal(latest, error) : latest));
    } else if (await reachability.probe()) {
      await record(op, (latest) => afterSetback(latest, error, timers.now()));
    }
  }

  async function attempt(opId, flightSignal) {
    // Another tab may have sent it while this one waited for the lane.
    await queue.beforeSending();
    const op = mayBeSent(timers.now()).find(({ id }) => id === opId);
    if (!op || remainingWait(op, timers.now()) > 0) return;
    let result;
    try {
      result = await deliver(op, {
        // Taken in the same tick as the op, so the two are always of one account.
        token: session.current().token,
        signal: flightSignal,
        onProgress: (fraction) => showProgress(op.id, fraction),
      });
    } catch (error) {
      if (!flightSignal.aborted && !signal.aborted) await recordFailure(op, error);
      return;
    }
    hasNews = true;
    // It stays in the overlay until a sync brings the server's version. With no room to note
    // that, it is dropped: left pending, it would hold back its spot.
    await record(op, (latest) => ({ ...latest, state: 'sent', lastError: null, result })).catch(
      () => queue.change(() => ({ remove: [op] })),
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
      .lock(`send/${laneOf(op)}`, () => attempt(op.id, controller.signal))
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
    const now = timers.now();
    const inLine = mayBeSent(now);
    for (const op of inLine) if (remainingWait(op, now) === 0 && hasSlotFor(op)) launch(op);

    // The offer to undo ends with the hold, with or without a connection.
    const undoable = queue.opsOf(session.current().accountId).filter((op) => isUndoable(op, now));
    const undoableOpIds = undoable.map(({ id }) => id);
    if (!isSameJson(undoableOpIds, store.getState().undoableOpIds))
      store.setState({ undoableOpIds });

    const waits = [...inLine, ...undoable, pause]
      .map((item) => remainingWait(item, now))
      .filter(Boolean);
    if (waits.length > 0) timer = timers.setTimeout(wake, Math.min(...waits));
    if (hasNews && [...flights.values()].every((flight) => isMedia(flight.op))) {
      hasNews = false;
      onDrained();
    }
  }

  signal.addEventListener('abort', () => timers.clearTimeout(timer));

  return {
    wake,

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
