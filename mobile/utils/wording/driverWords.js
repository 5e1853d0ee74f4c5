import { isReservedName } from '@free-parking-map/rules';
import { i18n } from './i18n';

export function driverName(name) {
  if (typeof name !== 'string') return i18n.t('spot.formerDriver');
  // Release 1.0.0 let a driver take a name such as "You".
  return isReservedName(name) ? i18n.t('profile.name.lookalike', { name }) : name;
}

/** A line such as "Spots: 2 · Disputes: 20", without the kinds at zero. */
export function describeCounts(counts) {
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${i18n.t(`moderation.driver.kinds.${kind}`)}:\u00a0${count}`);
  return parts.join(' · ') || i18n.t('moderation.driver.idle');
}

/** The words, the reason or the stars of one item of a driver's work. */
export function describeWork(kind, detail) {
  if (!detail) return '';
  if (kind === 'ratings') return i18n.t('moderation.driver.stars', { stars: detail });
  if (kind === 'reports') return i18n.t(`moderation.reasons.${detail}`);
  if (kind === 'disputes') return i18n.t(`trust.reasons.${detail}`);
  return detail;
}
