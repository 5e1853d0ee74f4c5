import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../stores/navigation/navigationRef';
import { choose } from '../stores/messages/dialog';
import { hasUnsavedWork } from '../utils/spotForm/spotDraft';
import { useOneAtATime } from './useOneAtATime';

/**
 * Asks before the form's work is left behind, and makes the system's Back go from step 2 to 1.
 * `close()` is the form's own way out; `leaveBy(navigate)` asks nothing.
 */
export function useAskBeforeLeaving(draft, editor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  const leaveBy = (navigate) => setExit({ navigate });

  const askAndLeaveBy = useOneAtATime(async (navigate) => {
    if (!hasUnsavedWork(editor.read())) return leaveBy(navigate);
    const answer = await choose({
      title: t('adding.draft.leaveQuestion'),
      options: [
        { value: 'keep', title: t('adding.draft.keep') },
        { value: 'discard', title: t('adding.draft.discard'), destructive: true },
      ],
      cancelTitle: t('adding.draft.stay'),
    });
    if (answer === 'discard') editor.discard();
    if (answer) leaveBy(navigate);
  });

  usePreventRemove(!exit && (hasUnsavedWork(draft) || draft.step === 2), ({ data: { action } }) => {
    const isBack = ['GO_BACK', 'POP'].includes(action.type);
    if (isBack && draft.step === 2) editor.adjust({ step: 1 });
    else askAndLeaveBy(() => navigation.dispatch(action));
  });

  // The guard is lifted by a render and its effects, so the navigation comes after them.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return { close: () => askAndLeaveBy(goBack), leaveBy, isLeaving: Boolean(exit) };
}
