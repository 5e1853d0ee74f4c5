import { i18n } from '../../utils/wording/i18n';
import { api, engine } from '../engine';
import { choose } from '../messages/dialog';
import { showToast } from '../messages/toast';

let isDeletingHere = false;

export async function deleteAccount() {
  isDeletingHere = true;
  try {
    await api.delete('/me').catch((error) => {
      // An earlier try went through, and only its answer was lost.
      if (!error.details?.accountDeleted) throw error;
    });
    await engine.forgetAccount();
  } finally {
    isDeletingHere = false;
  }
  showToast(i18n.t('profile.deletion.done'));
}

// The driver's other phones learn of it from a 401.
engine.store.subscribe(({ forgottenAccountId, lostOpCount: count }, before) => {
  if (!forgottenAccountId || forgottenAccountId === before.forgottenAccountId || isDeletingHere)
    return;
  const title = i18n.t('profile.deletion.done');
  if (count === 0) return showToast(title, { durationMs: 10_000 });
  const message = i18n.t('profile.deletion.workLost', { count });
  choose({ title, message, options: [], cancelTitle: i18n.t('common.close') });
});
