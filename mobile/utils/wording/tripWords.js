import { distanceMetres, isInMoscow } from '@free-parking-map/rules';
import { formatAgo, formatDistance } from './format';
import { i18n } from './i18n';

// 4.8 km/h, along streets that are 1.3 times the straight line.
const STRAIGHT_METRES_PER_MINUTE = 80 / 1.3;
const LONGEST_WALK_MINUTES = 60;

/** Why the driver should not rely on a fix, or null. */
export function describeFixTrouble(fix) {
  const trouble = isInMoscow(fix) ? fix.doubt : 'outside';
  const distance = formatDistance(fix.accuracy ?? 0);
  return trouble && i18n.t(`map.location.${trouble}`, { distance });
}

export const describeAge = (ageMs) => formatAgo(0, ageMs);

/**
 * "350 m from the destination · ~6 min walk". An origin is `{ lat, lon, kind, ageMs? }`,
 * and its `kind` is 'driver', 'destination', 'centre', 'point' or 'tried'.
 */
export function describeDistance(origin, spot) {
  const { kind, ageMs } = origin;
  const metres = distanceMetres(origin, spot);
  const distance = i18n.t(`trip.from.${ageMs ? 'driverEarlier' : kind}`, {
    distance: formatDistance(metres),
    ago: ageMs && describeAge(ageMs),
  });
  const minutes = Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE));
  const isWalked = kind === 'destination' && minutes <= LONGEST_WALK_MINUTES;
  return isWalked ? `${distance} · ${i18n.t('trip.walk', { minutes })}` : distance;
}
