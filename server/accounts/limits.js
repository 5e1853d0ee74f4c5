import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HOUR_MS, MINUTE_MS, Refusal } from '../../rules/index.js';

export const HOURLY_LIMITS = {
  writes: 3000,
  currentPassword: 10,
  // Codes sent and wrong passwords are counted apart, each against these four.
  knownDevice: 10,
  network: 1000,
  emailFromNetwork: 10,
  email: 30,
};

/** An IPv6 subscriber may use any address of a /64, so that is what counts as one network. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Hourly counters, kept in the database so that every process shares them.
 * A budget is `[limit's name, ...whose it is]`.
 */
export function createLimits(db, digest) {
  const storeClient = {
    query: async ({ text, values }) => ({ rows: await db.query(text, values) }),
  };
  const limiters = Object.fromEntries(
    Object.entries(HOURLY_LIMITS).map(([name, points]) => [
      name,
      new RateLimiterPostgres({
        storeClient,
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: HOUR_MS / 1000,
      }),
    ]),
  );

  /** A window that ends more than a window ahead began under a wrong clock, and is over. */
  const consume = (limiter, key) =>
    limiter.consume(key).catch(async (error) => {
      if (!(error.msBeforeNext > HOUR_MS + MINUTE_MS)) throw error;
      await limiter.delete(key);
      await limiter.consume(key);
    });

  /** Stops at the first budget that has run out, so that a refused call drains no later one. */
  async function spend(budgets) {
    try {
      for (const [name, ...owner] of budgets) await consume(limiters[name], digest(...owner));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new Refusal('rate_limited', 'Too many attempts. Try again later.', {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      });
    }
  }

  async function refund(budgets) {
    for (const [name, ...owner] of budgets) await limiters[name].reward(digest(...owner));
  }

  /** Gives what `isRight` does. Only a wrong guess costs, but it pays first, or a burst would pass. */
  async function guess(budgets, isRight) {
    await spend(budgets);
    let outcome;
    try {
      outcome = await isRight();
    } finally {
      if (outcome !== false) await refund(budgets);
    }
    return outcome;
  }

  // The library keeps its windows by the system clock.
  const sweep = () => limiters.writes.clearExpired(Date.now());

  return { spend, refund, guess, sweep };
}
