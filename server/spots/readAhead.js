// How long a page that nobody has come for keeps others from being read ahead.
const WAIT_MS = 5000;

/**
 * Lets `read(...args)` run before a client asks for it. The arguments must settle the answer.
 * One answer waits at a time, so many clients at once cost no more memory and no more queries.
 */
export function withReadAhead(read, now) {
  let waiting;

  return {
    async read(...args) {
      if (waiting?.key !== JSON.stringify(args)) return read(...args);
      const { answer } = waiting;
      waiting = undefined;
      return (await answer) ?? read(...args);
    },

    readAhead(...args) {
      if (waiting && Math.abs(now() - waiting.since) < WAIT_MS) return;
      // A failure shows when the client asks.
      const answer = read(...args).catch(() => null);
      waiting = { key: JSON.stringify(args), answer, since: now() };
    },

    settled: () => waiting?.answer,
  };
}
