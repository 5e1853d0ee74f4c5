import { noAnswer } from '../api/client';
import { createFeedReader } from './feedReader';
import { createNewsFinder } from './news';
import { planAfterSync } from './queue/restore';

// With one stall of 15 s on top, a change still reaches an open map within 75 s.
const POLL_MS = 55_000;
const RETRY_MS = 30_000;

/** Brings the account's snapshot, the copy and the districts up to date, and keeps them so. */
export function createSync(parts) {
  const { storage, request, session, copy, queue, clock, districts, view } = parts;
  const { timers, reachability, foreground, signal: lifetime, onStatus, newId } = parts;
  const readFeed = createFeedReader(parts);
  const findNews = createNewsFinder(parts);
  let running;
  let following;
  let tidying;
  let reconnecting;
  let cancel = () => {};
  let cancelPoll = () => {};

  async function pullAccount({ accountId, token, snapshot }, signal) {
    const call = { method: 'GET', path: '/me/changes', params: snapshot?.digests };
    const { favorites, ...news } =
      (await request({ ...call, token, signal, mayBeLarge: true })) ?? {};
    const fresh = { ...snapshot, ...news, ...favorites };
    const isWhole = news.digests && fresh.activity?.hidden && fresh.favorites;
    if (!isWhole || fresh.profile?.id !== accountId) throw noAnswer();
    if (news.profile || news.activity || favorites) await session.saveSnapshot(accountId, fresh);
  }

  async function renewToken({ token }, signal) {
    if (session.current().token !== token || !session.isDueForRenewal(clock.now())) return;
    const answer = await request({ method: 'POST', path: '/auth/refresh', token, signal }).catch(
      // A server that takes no writes for now can still be synced with.
      (error) => (error.status ? null : Promise.reject(error)),
    );
    if (answer?.token) await session.renew(token, answer.token);
  }

  async function pullAll(signal) {
    const account = session.current();
    const isSignedIn = account.accountId && !account.expired;
    // Only what the server accepted before this sync began is sure to be in its answers.
    const delivered = queue.opsOf(account.accountId).filter(({ state }) => state === 'sent');
    const tryAccount = () => pullAccount(account, signal).catch((error) => error);
    // Trouble with the account must not keep the map out of date.
    let accountError = isSignedIn && (await tryAccount());
    const { districtsVersion, epoch } = await readFeed(signal, (page) => findNews(page, account));
    await view.refresh();
    // After a stall it comes in parts.
    if (accountError?.isStall) accountError = await tryAccount();
    if (accountError && accountError.status !== 401) throw accountError;
    if (isSignedIn && !accountError) {
      await queue.change(() =>
        planAfterSync(queue.opsOf(account.accountId), delivered, epoch, newId),
      );
      await renewToken(account, signal);
    }
    await districts.update(districtsVersion, signal);
  }

  function pollIn(ms) {
    cancelPoll();
    cancelPoll = foreground.setTimeout(() => {
      // While offline, the reconnection starts the next sync.
      if (reachability.isOnline()) syncNow({ isQuiet: true });
      else tidy().then(() => pollIn(POLL_MS));
    }, ms);
  }

  function tidy() {
    // A full disk can do without it until the next poll.
    tidying ??= copy
      .tidy(timers.now())
      .catch(() => {})
      .then(() => (tidying = undefined));
    return tidying;
  }

  async function run() {
    const controller = new AbortController();
    cancel = () => controller.abort();
    cancelPoll();
    let error = null;
    try {
      await storage.lock('sync', () => pullAll(controller.signal));
    } catch (failure) {
      if (!controller.signal.aborted && !lifetime.aborted) error = failure;
    }
    await view.refresh();
    onStatus({ syncing: false, error });
    if (error) reachability.probe();
    pollIn(error ? RETRY_MS : POLL_MS);
    tidy();
  }

  /**
   * Resolves, never rejecting, once a sync that began after this call has ended. One that `isQuiet`
   * is not shown as `syncing`.
   */
  function syncNow({ isQuiet } = {}) {
    if (lifetime.aborted) return Promise.resolve();
    if (!isQuiet) onStatus({ syncing: true });
    if (!running) return (running = run().finally(() => (running = undefined)));
    return (following ??= running.then(() => {
      following = undefined;
      return syncNow({ isQuiet });
    }));
  }

  /** On a link that passes only some calls, each sync's own answer would start the next at once. */
  function syncOnReconnection() {
    reconnecting ??= syncNow().then(() => (reconnecting = undefined));
  }

  async function interrupt() {
    while (running || following) {
      cancel();
      await (running ?? Promise.resolve());
    }
    await tidying;
  }

  return { syncNow, syncOnReconnection, interrupt };
}
