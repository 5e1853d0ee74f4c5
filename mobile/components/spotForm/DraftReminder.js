import { useEffect, useState } from 'react';
import { useMySpotIds } from '../../hooks/useMySpotIds';
import { navigationRef } from '../../navigation/navigationRef';
import { useSession } from '../../stores/session';
import { draftsOf } from '../../stores/spotDrafts';
import { showToast } from '../../stores/toast';
import { i18n } from '../../utils/i18n';

const REMINDER_MS = 8000;

/** As the app starts, offers the way back to a form that was left unsaved. */
export function DraftReminder() {
  const mySpotIds = useMySpotIds();
  const [draft] = useState(() =>
    draftsOf(useSession.getState().accountId)
      .map(([, stored]) => stored)
      // An edit needs its spot, and a new spot that exists was saved after all.
      .find(({ id, original }) => mySpotIds.includes(id) === Boolean(original)),
  );

  useEffect(() => {
    if (!draft || navigationRef.getCurrentRoute()?.name === 'SpotForm') return;
    const resume = () =>
      navigationRef.navigate('SpotForm', draft.original ? { spotId: draft.id } : {});
    showToast(i18n.t('adding.draft.reminder'), {
      durationMs: REMINDER_MS,
      action: { title: i18n.t('adding.draft.resume'), onPress: resume },
    });
  }, [draft]);

  return null;
}
