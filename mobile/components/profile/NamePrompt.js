import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openTabName, useOpenTab } from '../../hooks/useOpenTab';
import { useProfile } from '../../hooks/useProfile';
import { openTab } from '../../stores/navigation/navigationRef';
import { markAsked, setEditingName, useNamePrompt } from '../../stores/account/namePrompt';
import { showToast, useToast, withdrawOffer } from '../../stores/messages/toast';

const OFFER_MS = 10_000;
// On the other tabs a toast would cover the search field or the first favourite.
const TABS_TO_ASK_ON = ['Map', 'Profile'];

function chooseName() {
  setEditingName(true);
  openTab('Profile');
}

/**
 * Asks a new driver for a name, once. It waits until they are back on a tab with nothing else to
 * read, so it never stands in the way of what they signed in for.
 */
export function NamePrompt() {
  const { t } = useTranslation();
  const profile = useProfile();
  const tab = useOpenTab();
  const toast = useToast((state) => state.toast);
  const isDue = useNamePrompt(({ wasAsked }) => Boolean(profile?.hasDefaultName) && !wasAsked);

  useEffect(() => {
    // A resumed action may have opened its screen since this render.
    if (!isDue || !TABS_TO_ASK_ON.includes(tab) || toast || openTabName() !== tab) return;
    markAsked();
    if (tab === 'Profile') setEditingName(true);
    else {
      showToast(t('profile.name.offer', { name: profile.displayName }), {
        action: { title: t('profile.name.choose'), onPress: chooseName },
        durationMs: OFFER_MS,
      });
    }
  }, [isDue, tab, toast, profile, t]);

  // The offer does not follow the driver to another screen.
  useEffect(() => () => withdrawOffer(chooseName), [tab]);

  return null;
}
