import { Piscina } from 'piscina';
import { MINUTE_MS, Refusal } from '../../rules/index.js';

// About as many as two threads finish before the app stops waiting.
const MAX_WAITING = 100;

/** Hashes in worker threads: on the event loop, each hash would stall every other request. */
export function createPasswords({ passwordCost }) {
  const pool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    workerData: { cost: passwordCost },
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE_MS,
  });

  async function run(name, task) {
    if (pool.queueSize >= MAX_WAITING) {
      throw new Refusal('rate_limited', 'The server is busy. Try again, or sign in with a code.');
    }
    return pool.run(task, { name });
  }

  return {
    hash: (password) => run('hash', { password }),
    matches: (password, passwordHash) => run('matches', { password, passwordHash }),
    close: () => pool.destroy(),
  };
}
