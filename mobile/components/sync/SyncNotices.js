import { useEffect } from 'react';
import { pausesAmong } from '../../offline/queue/schedule';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { choose, confirm } from '../../stores/messages/dialog';
import { engine, writes } from '../../stores/engine';
import { showError, showToast } from '../../stores/messages/toast';
import { i18n } from '../../utils/wording/i18n';
import { describeEndOfWait } from '../../utils/wording/opWords';

const openWaiting = () => navigationRef.navigate('Waiting');
const isOpen = (name) => navigationRef.getCurrentRoute()?.name === name;

async function askSamePlace(op) {
  const answer = await choose({
    title: i18n.t('adding.samePlace.title'),
    message: i18n.t(`sync.duplicate.${op.kind === 'editSpot' ? 'moveQuestion' : 'question'}`, {
      address: op.duplicates[0].address,
    }),
    options: [
      { value: 'compare', title: i18n.t('sync.duplicate.compare') },
      { value: 'continue', title: i18n.t('sync.duplicate.continue') },
    ],
    cancelTitle: i18n.t('sync.duplicate.later'),
  });
  if (answer === 'compare') openWaiting();
  if (answer === 'continue') await writes.confirmDuplicate(op.id).catch(showError);
}

async function offerStrandedWork(count) {
  const agreed = await confirm({
    title: i18n.t('sync.stranded.title'),
    message: i18n.t('sync.stranded.message', { count }),
    confirmTitle: i18n.t('sync.stranded.send'),
    cancelTitle: i18n.t('sync.duplicate.later'),
  });
  if (agreed) await engine.adoptStrandedWork().catch(showError);
}

/** A pause that goes on, as while the server's disk is full, is told once. */
function findNewPause(ops, before) {
  const isKnown = ({ lastError }) => before.some((op) => op.lastError === lastError);
  return [...pausesAmong(ops, Date.now()).values()].find((op) => !isKnown(op));
}

function announce(state, before, { isLaunch } = {}) {
  if (state.session.expired && !before.session.expired && !isOpen('SignIn')) {
    navigationRef.navigate('SignIn');
  }
  if (state.error?.code === 'storage_full' && before.error?.code !== 'storage_full') {
    showToast(i18n.t('sync.storageFull'), { isError: true });
  }
  if (state.strandedCount > 0 && before.strandedCount === 0 && !isOpen('Waiting'))
    offerStrandedWork(state.strandedCount);
  if (state.pendingOps === before.pendingOps || isOpen('Waiting')) return;
  const wasPending = ({ id }) => before.pendingOps.find((op) => op.id === id)?.state === 'pending';
  const stopped = state.pendingOps.filter((op) => op.state !== 'pending' && wasPending(op));
  stopped.filter((op) => op.state === 'duplicate').forEach(askSamePlace);
  const action = { title: i18n.t('sync.show'), onPress: openWaiting };
  const pause = findNewPause(state.pendingOps, before.pendingOps);
  if (stopped.some((op) => op.state === 'failed')) {
    showToast(i18n.t('sync.failed'), { isError: true, action });
  } else if (pause && !isLaunch) {
    showToast(i18n.t('sync.paused', { time: describeEndOfWait(pause) }), { action });
  }
}

/** Tells the driver, on any screen, when the queue or sync needs them. */
export function SyncNotices() {
  useEffect(() => {
    // The launch sync may have met trouble before the navigator was ready.
    const catchUp = setTimeout(() =>
      announce(engine.store.getState(), engine.store.getInitialState(), { isLaunch: true }),
    );
    const unsubscribe = engine.store.subscribe(announce);
    return () => {
      clearTimeout(catchUp);
      unsubscribe();
    };
  }, []);
  return null;
}
