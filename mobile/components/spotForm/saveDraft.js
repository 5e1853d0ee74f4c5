import { isLoosened, DISTINCT_SPOTS_LIMIT } from '@free-parking-map/rules';
import { confirm } from '../../stores/messages/dialog';
import { writes } from '../../stores/engine';
import { i18n } from '../../utils/wording/i18n';
import {
  changesOf,
  dropsConfirmations,
  fieldsOf,
  hasNewPosition,
} from '../../utils/spotForm/spotDraft';

function confirmMove() {
  return confirm({
    title: i18n.t('adding.move.question'),
    message: i18n.t('adding.move.detail'),
    confirmTitle: i18n.t('adding.move.confirm'),
    destructive: true,
  });
}

function confirmLoosening() {
  return confirm({
    title: i18n.t('trust.form.loosenQuestion'),
    message: i18n.t('trust.form.loosenDetail'),
    confirmTitle: i18n.t('trust.form.loosen'),
    destructive: true,
  });
}

/**
 * Puts the draft in the queue. `spot` is the one being edited, and `seenIds` the neighbours that the
 * driver says it is not. Gives false if the driver backs out.
 */
export async function saveDraft(editor, spot, seenIds) {
  const draft = editor.read();
  // The server still asks about a spot that this phone has not seen.
  const distinctFrom = seenIds.slice(0, DISTINCT_SPOTS_LIMIT);
  const answer = distinctFrom.length > 0 && { allowDuplicate: true, distinctFrom };
  if (!spot) {
    await writes.createSpot({ id: draft.id, ...fieldsOf(draft), ...answer }, draft.photos);
    return true;
  }
  const isCostly = hasNewPosition(draft) && dropsConfirmations(spot, draft.position);
  if (isCostly && !(await confirmMove())) return false;
  const changes = changesOf(draft);
  const loosens = changes.conditions && isLoosened(spot.conditions, changes.conditions);
  if (loosens && spot.confirmFree > 0 && !(await confirmLoosening())) return false;
  if (Object.keys(changes).length > 0) await writes.editSpot(spot.id, { ...changes, ...answer });
  for (const photo of draft.photos) {
    await writes.addPhoto(spot.id, photo);
    editor.releasePhoto(photo);
  }
  return true;
}
