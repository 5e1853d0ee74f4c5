import { useEffect } from 'react';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { choose } from '../../stores/messages/dialog';
import { engine, writes } from '../../stores/engine';
import { showError, showToast } from '../../stores/messages/toast';
import { i18n } from '../../utils/wording/i18n';

const openWaiting = () => navigationRef.navigate('Waiting');
const isOpen = (name) => navigationRef.getCurrentRoute()?.name === name;

async function askSamePlace(op) {
  const answer = await choose({
    title: i18n.t('adding.samePlace.title'),
    message: i18n.t('sync.duplicate.question', { address: op.duplicates[0].address }),
    options: [
      { value: 'compare', title: i18n.t('sync.duplicate.compare') },
      { value: 'continue', title: i18n.t('sync.duplicate.continue') },
    ],
    cancelTitle: i18n.t('sync.duplicate.later'),
  });
  if (answer === 'compare') openWaiting();
  if (answer === 'continue') await writes.confirmDuplicate(op.id).catch(showError);
}

function announce(state, before) {
  if (state.session.expired && !before.session.expired && !isOpen('SignIn')) {
    navigationRef.navigate('SignIn');
  }
  if (state.error?.code === 'storage_full' && before.error?.code !== 'storage_full') {
    showToast(i18n.t('sync.storageFull'), { isError: true });
  }
  if (state.pendingOps === before.pendingOps || isOpen('Waiting')) return;
  const wasPending = ({ id }) => before.pendingOps.find((op) => op.id === id)?.state === 'pending';
  const stopped = state.pendingOps.filter((op) => op.state !== 'pending' && wasPending(op));
  stopped.filter((op) => op.state === 'duplicate').forEach(askSamePlace);
  if (stopped.some((op) => op.state === 'failed')) {
    const action = { title: i18n.t('sync.show'), onPress: openWaiting };
    showToast(i18n.t('sync.failed'), { isError: true, action });
  }
}

/** Tells the driver, on any screen, when the queue or sync needs them. */
export function SyncNotices() {
  useEffect(() => {
    // The launch sync may have met trouble before the navigator was ready.
    const catchUp = setTimeout(() =>
      announce(engine.store.getState(), engine.store.getInitialState()),
    );
    const unsubscribe = engine.store.subscribe(announce);
    return () => {
      clearTimeout(catchUp);
      unsubscribe();
    };
  }, []);
  return null;
}
