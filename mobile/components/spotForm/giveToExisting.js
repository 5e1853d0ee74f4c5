import { engine, writes } from '../../stores/engine';
import { choose } from '../../stores/messages/dialog';
import { showError, showToast } from '../../stores/messages/toast';
import { describeConditions } from '../../utils/wording/conditionWords';
import { i18n } from '../../utils/wording/i18n';

const say = (key, values) => i18n.t(`adding.samePlace.${key}`, values);

/**
 * "Same place?" was answered yes: offers to confirm `spot`, and to give it the new spot's `fields`
 * as a comment, with its `photos`. A queued new spot is named by `createOpId`, and has its photos
 * in the queue. Gives false if the driver backs out, or it cannot be saved.
 */
export async function giveToExisting(spot, { canConfirm }, { fields, photos = [], createOpId }) {
  const text = [fields.description, describeConditions(fields.conditions)]
    .filter(Boolean)
    .join('\n');
  const isOwnPhoto = (op) => createOpId && op.kind === 'photo' && op.spotId === fields.id;
  const hasPhotos = photos.length > 0 || engine.store.getState().pendingOps.some(isOwnPhoto);
  const hasGifts = Boolean(text) || hasPhotos;
  const answer = await choose({
    title: say('yesTitle'),
    message: say(hasGifts ? 'yesWithGifts' : 'yesAlone', { address: spot.address }),
    options: [
      canConfirm && { value: 'confirm', title: say(hasGifts ? 'confirmAndGive' : 'confirm') },
      { value: 'give', title: say(hasGifts ? 'give' : 'goThere') },
    ].filter(Boolean),
  });
  if (!answer) return false;
  try {
    await writes.giveToSpot(spot.id, { text, photos, createOpId });
  } catch (error) {
    showError(error);
    return false;
  }
  if (hasGifts || answer === 'confirm') showToast(say('given'));
  // Dated when the driver stood there, which for a queued spot may be days ago.
  const options = { canUndo: false, createdAt: fields.createdAt };
  if (answer === 'confirm') await writes.check(spot, 'free', options).catch(showError);
  return true;
}
