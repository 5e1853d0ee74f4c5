import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { confirm } from '../stores/messages/dialog';
import { goBack } from '../stores/navigation/navigationRef';

/**
 * For a short form with no draft: asks `question` before typed text is left behind.
 * `closeSaved()` leaves without asking, and `isSaved` says that it has been called.
 */
export function useAskBeforeDiscarding(hasTyped, question) {
  const navigation = useNavigation();
  const [isSaved, setSaved] = useState(false);

  usePreventRemove(hasTyped && !isSaved, async ({ data }) => {
    if (await confirm({ ...question, destructive: true })) navigation.dispatch(data.action);
  });

  // The guard is lifted by a render, so the navigation comes after it.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return { isSaved, closeSaved: () => setSaved(true) };
}
