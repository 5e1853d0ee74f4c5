/** A clock that moves only when told. `settle` lets the work that each timer starts finish. */
export function createTimers(settle) {
  const waiting = new Set();
  const startedAt = Date.now();
  const timers = {
    elapsed: 0,
    /** How far the device's clock is from the truth. */
    skew: 0,
    now: () => startedAt + timers.elapsed + timers.skew,
    uptime: () => timers.elapsed,
    setTimeout(task, ms) {
      const timer = { task, at: timers.elapsed + ms };
      waiting.add(timer);
      return timer;
    },
    clearTimeout: (timer) => waiting.delete(timer),
    clearAll: () => waiting.clear(),

    async advance(ms) {
      const end = timers.elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...waiting].sort((one, other) => one.at - other.at);
        if (!next || next.at > end) break;
        waiting.delete(next);
        timers.elapsed = next.at;
        next.task();
      }
      timers.elapsed = end;
    },
  };
  return timers;
}
