import { createClient } from '../api/client';
import { createClock } from './clock';
import { createCopy } from './copy';
import { createDistricts } from './districts';
import { createOpStore } from './queue/opStore';
import { createSender } from './queue/sender';
import { createWrites } from './queue/writes';
import { createReachability } from './reachability';
import { createSession } from './session';
import { createSync } from './sync';
import { createView } from './view';

/** Joins the engine's parts for one run of the app, which `signal` ends. */
export function assemble(device, store, signal) {
  const parts = { ...device, store, signal, isReady: false };
  const send = createClient({ ...device, signal, onAnswer: () => parts.reachability.noteAnswer() });
  const syncNow = () => parts.isReady && parts.sync.syncNow();

  async function onChange() {
    if (!parts.isReady) return;
    await parts.view.refresh();
    parts.sender.wake();
  }

  parts.forgetAccount = async () => {
    const { session, queue } = parts;
    const { accountId } = session.current();
    if (!accountId) return;
    await queue.change(() => ({ remove: queue.opsOf(accountId) }));
    await session.signOut();
    store.setState({ forgottenAccountId: accountId });
    syncNow();
  };
  parts.request = (call) =>
    send(call).catch(async (error) => {
      // The server ends the old token before the answer with the new one gets here.
      if (error.status === 401 && !call.replacesToken) await parts.tokenReplacement;
      if (error.status === 401 && call.token && call.token === parts.session.current().token) {
        await (error.details.accountDeleted
          ? parts.forgetAccount()
          : parts.session.expire(call.token));
      }
      throw error;
    });
  parts.reachability = createReachability({
    ...parts,
    askHealth: () =>
      send({ method: 'GET', path: '/health' }).then(
        (answer) => answer === null,
        () => false,
      ),
    onChange(online, previous) {
      store.setState({ online });
      if (online && parts.isReady) parts.sender.wake();
      if (online && previous === false) syncNow();
    },
  });
  parts.clock = createClock(parts);
  parts.districts = createDistricts(parts);
  parts.copy = createCopy({ ...parts, onDamage: syncNow });
  parts.queue = createOpStore({ ...parts, onChange });
  parts.session = createSession({ ...parts, onChange });
  parts.view = createView(parts);
  parts.sync = createSync({ ...parts, onStatus: store.setState });
  parts.sender = createSender({
    ...parts,
    onDrained: syncNow,
    onProgress(opId, fraction) {
      const { [opId]: previous, ...others } = store.getState().progress;
      if (fraction === previous) return;
      store.setState({
        progress: fraction === undefined ? others : { ...others, [opId]: fraction },
      });
    },
  });
  parts.writes = createWrites(parts);
  return parts;
}
