import { useEffect } from 'react';
import { navigationRef } from '../stores/navigation/navigationRef';
import { resumeInterruptedPick } from '../stores/drafts/photoPick';
import { engine } from '../stores/engine';
import { listDrafts } from '../stores/drafts/spotDrafts';
import { showToast } from '../stores/messages/toast';
import { i18n } from '../utils/wording/i18n';

const REMINDER_MS = 8000;

function offerDraft() {
  const { mySpotIds } = engine.store.getState();
  const draft = listDrafts()
    .map(([, stored]) => stored)
    // An edit needs its spot, and a new spot that exists was saved after all.
    .find(({ id, original }) => mySpotIds.includes(id) === Boolean(original));
  if (!draft || navigationRef.getCurrentRoute()?.name === 'SpotForm') return;
  const resume = () =>
    navigationRef.navigate('SpotForm', draft.original ? { spotId: draft.id } : {});
  showToast(i18n.t('adding.draft.reminder'), {
    durationMs: REMINDER_MS,
    action: { title: i18n.t('adding.draft.resume'), onPress: resume },
  });
}

/** As the app starts, goes back to a photo just taken, or else offers an unsaved form. */
export function UnfinishedWork() {
  useEffect(() => {
    resumeInterruptedPick().then((isResumed) => isResumed || offerDraft());
  }, []);
  return null;
}
