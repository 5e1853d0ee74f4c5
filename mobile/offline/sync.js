import { noAnswer } from '../api/client';
import { planAfterSync } from './queue/restore';
import { isSameJson } from './records';

const RETRY_MS = 30_000;

const isPage = (answer) => Array.isArray(answer?.spots) && answer.syncedAt && answer.epoch;
const isPowerOfTwo = (number) => Number.isInteger(Math.log2(number));

/** Brings the account's snapshot, the copy and the districts up to date. */
export function createSync(parts) {
  const { storage, timers, request, session, copy, queue, clock, districts, view } = parts;
  const { reachability, signal: lifetime, onStatus, newId } = parts;
  let running;
  let following;
  let cancel = () => {};
  let retryTimer;

  async function pullAccount({ accountId, token, snapshot }, signal) {
    const [profile, activity, saved] = await Promise.all(
      ['/me', '/me/activity', '/favorites'].map((path) =>
        request({ method: 'GET', path, token, signal }),
      ),
    );
    if (profile?.id !== accountId || !activity?.hidden || !saved?.favorites) throw noAnswer();
    const fresh = { profile, activity, favorites: saved.favorites };
    if (!isSameJson(fresh, snapshot)) await session.saveSnapshot(accountId, fresh);
  }

  /** The page after `cursor`, or null if the server does not know that place. */
  async function fetchPage({ cursor, epoch }, signal) {
    try {
      const params = { updatedAfter: cursor ?? undefined };
      const page = await request({ method: 'GET', path: '/spots', params, signal });
      if (!isPage(page)) throw noAnswer();
      await clock.correct(Date.parse(page.serverTime));
      return cursor && (page.reset || page.epoch !== epoch) ? null : page;
    } catch (error) {
      if (cursor && error.code === 'invalid') return null;
      throw error;
    }
  }

  /** Starts on the page after `page`, so that it travels while that one is stored. */
  function fetchAhead({ syncedAt: cursor, epoch }, signal) {
    const page = fetchPage({ cursor, epoch }, signal);
    // Nobody waits for it if the storing fails.
    page.catch(() => {});
    return { cursor, page };
  }

  /** Gives the last page. */
  async function pullFeed(signal) {
    let ahead;
    for (let count = 1; ; count += 1) {
      const position = await copy.position();
      const isAhead = ahead?.cursor === position.cursor;
      const page = await (isAhead ? ahead.page : fetchPage(position, signal));
      ahead = page?.hasMore ? fetchAhead(page, signal) : undefined;
      if (!page) await copy.restart();
      else if ((await copy.addPage(position.cursor, page)) && !page.hasMore) return page;
      // Pins appear as they come, but redrawing all of them for each page would be quadratic.
      if (isPowerOfTwo(count)) await view.refresh();
    }
  }

  async function pullAll(signal) {
    const account = session.current();
    const isSignedIn = account.accountId && !account.expired;
    // Only what the server accepted before this sync began is sure to be in its answers.
    const delivered = queue.opsOf(account.accountId).filter(({ state }) => state === 'sent');
    // Trouble with the account must not keep the map out of date.
    const accountError = isSignedIn && (await pullAccount(account, signal).catch((error) => error));
    const { districtsVersion, epoch } = await pullFeed(signal);
    await view.refresh();
    if (accountError && accountError.status !== 401) throw accountError;
    if (isSignedIn && !accountError) {
      await queue.change(() =>
        planAfterSync(queue.opsOf(account.accountId), delivered, epoch, newId),
      );
      if (session.current().token === account.token && session.isDueForRenewal(clock.now())) {
        const { token } = account;
        const answer = await request({ method: 'POST', path: '/auth/refresh', token, signal });
        if (answer?.token) await session.renew(token, answer.token);
      }
    }
    await districts.update(districtsVersion);
    await copy.tidy();
  }

  async function run() {
    const controller = new AbortController();
    cancel = () => controller.abort();
    timers.clearTimeout(retryTimer);
    onStatus({ syncing: true });
    let error = null;
    try {
      await storage.lock('sync', () => pullAll(controller.signal));
    } catch (failure) {
      if (!controller.signal.aborted && !lifetime.aborted) error = failure;
    }
    await view.refresh();
    onStatus({ syncing: false, error });
    // While offline there is no timer: the reconnection starts the next sync.
    if (error && (await reachability.probe()) && !lifetime.aborted) {
      retryTimer = timers.setTimeout(syncNow, RETRY_MS);
    }
  }

  /** Resolves, never rejecting, once a sync that began after this call has ended. */
  function syncNow() {
    if (lifetime.aborted) return Promise.resolve();
    if (!running) return (running = run().finally(() => (running = undefined)));
    return (following ??= running.then(() => {
      following = undefined;
      return syncNow();
    }));
  }

  async function interrupt() {
    while (running || following) {
      cancel();
      await (running ?? Promise.resolve());
    }
  }

  lifetime.addEventListener('abort', () => timers.clearTimeout(retryTimer));

  return { syncNow, interrupt };
}
