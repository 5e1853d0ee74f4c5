import { createClient } from '../api/client';
import { createAccountCalls } from './accountCalls';
import { createClock } from './clock';
import { createCopy } from './copy';
import { createDistricts } from './districts';
import { createForegroundTimers } from './foreground';
import { deliver } from './queue/deliver';
import { isUnsent } from './queue/kinds';
import { createOpStore } from './queue/opStore';
import { createStrandedWork } from './queue/restore';
import { createSender } from './queue/sender';
import { createWrites } from './queue/writes';
import { createReachability } from './reachability';
import { createSession } from './session';
import { createSync } from './sync';
import { createView } from './view';
import { watchDevice } from './watchDevice';

/**
 * Joins the engine's parts for one run of the app, which `signal` ends. Each part is handed those
 * made before it, and reaches the later ones only through the listeners at the bottom.
 */
export function assemble(device, store, signal) {
  const { storage, files, tokenStore, network, http, timers, newId, bundledDistricts } = device;
  const onStatus = store.setState;
  let isLoaded = false;

  const send = createClient({ http, timers, signal, onAnswer, onStall: network.freeConnections });
  const foreground = createForegroundTimers({ network, timers, signal });
  const reachability = createReachability({
    askHealth,
    foreground,
    signal,
    onChange: onConnection,
  });
  const clock = createClock({ storage, timers });
  const copy = createCopy({ storage, newId, onDamage: syncNow });
  const queue = createOpStore({ storage, files, newId, onChange });
  const session = createSession({ storage, newId, tokenStore, onChange });
  const calls = createAccountCalls({
    send,
    session,
    reachability,
    onAccountDeleted: forgetAccount,
  });
  const { request } = calls;
  const districts = createDistricts({ storage, newId, bundledDistricts, request });
  const view = createView({ store, copy, queue, session, districts, clock, signal });
  const sync = createSync({
    storage,
    timers,
    request,
    session,
    copy,
    queue,
    clock,
    districts,
    view,
    reachability,
    foreground,
    signal,
    onStatus,
    onNews: device.onNews,
    newId,
  });
  const sender = createSender({
    storage,
    timers,
    queue,
    session,
    reachability,
    signal,
    store,
    deliver: deliverDated,
    clock,
    readEpoch: () => copy.position().then(({ epoch }) => epoch),
    onDrained: syncNow,
  });
  const writes = createWrites({
    queue,
    session,
    view,
    sender,
    reachability,
    clock,
    timers,
    newId,
    syncNow,
  });
  const stranded = createStrandedWork({ queue, session, store });

  async function deliverDated(op, options) {
    if (clock.isInDoubt()) await sync.syncNow({ isQuiet: true });
    const mended = (item) =>
      item.createdAt ? { ...item, createdAt: clock.mend(item.createdAt) } : item;
    return deliver({ request, files }, { ...mended(op), payload: mended(op.payload) }, options);
  }

  function askHealth() {
    return send({ method: 'GET', path: '/health' }).then(
      (answer) => answer === null,
      () => false,
    );
  }

  function onAnswer() {
    reachability.noteAnswer();
  }

  function onConnection(online, previous) {
    store.setState({ online });
    if (online && isLoaded) sender.wake();
    if (online && previous === false && isLoaded) sync.syncOnReconnection();
  }

  async function onChange() {
    if (!isLoaded) return;
    await view.refresh();
    stranded.publish();
    sender.wake();
  }

  function syncNow() {
    if (isLoaded) sync.syncNow();
  }

  async function forgetAccount() {
    const { accountId } = session.current();
    if (!accountId) return;
    const lostOpCount = queue.opsOf(accountId).filter(isUnsent).length;
    await queue.change(() => ({ remove: queue.opsOf(accountId) }));
    await session.signOut();
    store.setState({ forgottenAccountId: accountId, lostOpCount });
    // The driver's words leave this disk as soon as they have left the feed.
    sync.syncNow().then(() => copy.purge(timers.now()).catch(() => {}));
  }

  /** Brings the stored state into view, then starts sending and syncing. */
  async function load() {
    await Promise.all([
      clock.load(),
      districts.load(),
      copy.load(),
      queue.change(),
      session.load(),
    ]);
    isLoaded = true;
    await onChange();
    watchDevice(device, {
      store,
      clock,
      session,
      queue,
      copy,
      view,
      reachability,
      sender,
      sync,
      signal,
    });
    syncNow();
  }

  return { load, forgetAccount, calls, clock, copy, session, view, sync, sender, writes, stranded };
}
