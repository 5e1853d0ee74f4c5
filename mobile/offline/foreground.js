/**
 * Timers that do nothing while the app is out of view, or once `signal` has ended. Nothing is owed
 * for them, since a return to the app starts a sync.
 */
export function createForegroundTimers({ network, timers, signal }) {
  const waiting = new Set();
  signal.addEventListener('abort', () => waiting.forEach((cancel) => cancel()));

  return {
    /** Gives a function that cancels it. */
    setTimeout(task, ms) {
      if (signal.aborted) return () => {};
      const timer = timers.setTimeout(() => {
        waiting.delete(cancel);
        if (network.isInForeground()) task();
      }, ms);
      function cancel() {
        waiting.delete(cancel);
        timers.clearTimeout(timer);
      }
      waiting.add(cancel);
      return cancel;
    },
  };
}
