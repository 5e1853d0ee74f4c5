import { useEffect } from 'react';
import { navigationRef } from '../stores/navigation/navigationRef';
import { recoverInterruptedPick } from '../stores/drafts/photoPick';
import { engine } from '../stores/engine';
import { listDrafts } from '../stores/drafts/spotDrafts';
import { showToast } from '../stores/messages/toast';
import { i18n } from '../utils/wording/i18n';

const REMINDER_MS = 8000;

/** `home` is the arguments that navigate to the work. */
function offerToResume(message, home) {
  const onPress = () => navigationRef.navigate(...home);
  showToast(i18n.t(message), {
    durationMs: REMINDER_MS,
    action: { title: i18n.t('adding.draft.resume'), onPress },
  });
}

function offerDraft() {
  const { mySpotIds } = engine.store.getState();
  const draft = listDrafts()
    .map(([, stored]) => stored)
    // An edit needs its spot, and a new spot that exists was saved after all.
    .find(({ id, original }) => mySpotIds.includes(id) === Boolean(original));
  if (!draft || navigationRef.getCurrentRoute()?.name === 'SpotForm') return;
  offerToResume('adding.draft.reminder', ['SpotForm', draft.original ? { spotId: draft.id } : {}]);
}

function resume(pick) {
  if (!pick) offerDraft();
  else if (pick.isKept) navigationRef.navigate(...pick.home);
  else offerToResume('adding.picker.lost', pick.home);
}

/** As the app starts, goes back to a photo just taken, says that one was lost, or offers an unsaved form. */
export function UnfinishedWork() {
  useEffect(() => {
    recoverInterruptedPick().then(resume);
  }, []);
  return null;
}
