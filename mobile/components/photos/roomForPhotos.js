import { isAuthorOf, PHOTO_LIMITS } from '@free-parking-map/rules';
import { currentSession } from '../../stores/account/session';

/**
 * How many photos one pick or one form may add to `spot`, or to a new spot without it. Other
 * drivers' photos never take the author's room.
 */
export function roomForPhotos(spot) {
  const { accountId } = currentSession();
  const isAuthor = isAuthorOf(spot, accountId);
  const counts = ({ status, authorId }) =>
    status !== 'hidden' && (!isAuthor || authorId === accountId);
  const taken = spot?.photos.filter(counts).length ?? 0;
  return Math.max(0, Math.min(PHOTO_LIMITS.perNewSpot, PHOTO_LIMITS.perSpot - taken));
}
