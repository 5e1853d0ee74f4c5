import { PHOTO_LIMITS } from '@free-parking-map/rules';

/** How many photos one pick or one form may add to `spot`, or to a new spot without it. */
export function roomForPhotos(spot) {
  const shown = spot?.photos.filter(({ status }) => status !== 'hidden').length ?? 0;
  return Math.max(0, Math.min(PHOTO_LIMITS.perNewSpot, PHOTO_LIMITS.perSpot - shown));
}
