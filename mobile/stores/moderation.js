// What a moderator does. It all needs the server, so none of it goes through the queue.
import { i18n } from '../utils/wording/i18n';
import { describeError } from '../utils/wording/problems';
import { withAccount } from './account/withAccount';
import { api, syncNow } from './engine';
import { confirm } from './messages/dialog';
import { showToast } from './messages/toast';
import { navigationRef } from './navigation/navigationRef';
import { queryClient } from './queryClient';

const UNDO_MS = 10_000;

function showRefusal(error) {
  const words = i18n.t(`moderation.problems.${error.details.problem}`, describeError(error));
  showToast(words, { isError: true, durationMs: UNDO_MS });
}

/** Makes the call, and says `message` once the screens show its outcome. */
function send(path, body, message, options) {
  return withAccount(async () => {
    try {
      await api.post(`/moderation/${path}`, body).finally(() => {
        // A call that got no answer may have worked all the same.
        syncNow();
        return queryClient.invalidateQueries({ queryKey: ['moderation'] });
      });
      showToast(message, options);
    } catch (error) {
      if (!error.details?.problem) throw error;
      showRefusal(error);
    }
  });
}

function offerUndo({ targetType, targetId }) {
  const onPress = () => send('undo', { targetType, targetId }, i18n.t('moderation.undone'));
  return { action: { title: i18n.t('moderation.undo'), onPress }, durationMs: UNDO_MS };
}

/** Which of `moderation.outcomes` is true after `action` on this report's target. */
function outcomeOf(action, { targetType, target, spot, hiddenByModerator }) {
  if (action === 'hide') return 'hidden';
  const done = action === 'dismiss' ? 'dismissed' : 'restored';
  if (action === 'dismiss' && hiddenByModerator) return 'dismissed.staysHidden';
  if (targetType !== 'spot' && spot.status === 'hidden') return `${done}.spotIsHidden`;
  return target.status === 'hidden' || action === 'restore'
    ? `${done}.shownAgain`
    : 'dismissed.staysShown';
}

/** `action` is 'hide', 'dismiss' or 'restore'. It settles every report on the same target. */
export function decide(report, action) {
  const message = i18n.t(`moderation.outcomes.${outcomeOf(action, report)}`);
  return send(`reports/${report.id}/${action}`, undefined, message, offerUndo(report));
}

export function hideItem(targetType, { id: targetId }) {
  const target = { targetType, targetId };
  return send('hide', target, i18n.t('moderation.outcomes.hidden'), offerUndo(target));
}

export async function banDriver(id, name) {
  const isSure = await confirm({
    title: i18n.t('moderation.driver.banQuestion', { name }),
    message: i18n.t('moderation.driver.banDetail'),
    confirmTitle: i18n.t('moderation.driver.ban'),
    destructive: true,
  });
  if (isSure) await send(`drivers/${id}/ban`, undefined, i18n.t('moderation.outcomes.banned'));
}

export const unbanDriver = (id) =>
  send(`drivers/${id}/unban`, undefined, i18n.t('moderation.outcomes.unbanned'));

export const openDriver = (driverId) => navigationRef.navigate('Driver', { driverId });
