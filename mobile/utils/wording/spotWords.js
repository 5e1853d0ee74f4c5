import { averageRating, distanceMetres } from '@free-parking-map/rules';
import { formatAgo, formatDistance, formatOneDecimal } from './format';
import { i18n } from './i18n';

const FRESHNESS_TONES = { fresh: 'good', ageing: 'caution', stale: 'neutral' };
const FRESHNESS_ICONS = { fresh: 'checkmark-circle', ageing: 'time', stale: 'hourglass-outline' };

function mainTag({ state, freshness, since, confirmed, disputedAt }, now) {
  if (state === 'reportedPaid') {
    return { title: i18n.t('spot.trust.reportedPaid'), icon: 'warning', tone: 'danger' };
  }
  if (state === 'disputed') {
    const title = i18n.t('spot.trust.disputed', { ago: formatAgo(disputedAt, now) });
    return { title, icon: 'alert-circle', tone: 'danger' };
  }
  const ago = formatAgo(since, now);
  return {
    title: i18n.t(`spot.trust.${confirmed ? freshness : 'unconfirmed'}`, { ago }),
    icon: confirmed ? FRESHNESS_ICONS[freshness] : 'help-circle-outline',
    tone: FRESHNESS_TONES[freshness],
  };
}

/** The answer of `assessTrust` as tags: the state first, then what weakens its confirmation. */
export function trustTags(trust, now) {
  const main = mainTag(trust, now);
  if (main.tone === 'danger') return [main];
  return [
    main,
    trust.confirmedByAuthor && {
      title: i18n.t('spot.trust.authorsWord'),
      icon: 'person-outline',
      tone: 'neutral',
    },
    trust.sundaysOnly && {
      title: i18n.t('spot.trust.sundaysOnly'),
      icon: 'calendar-outline',
      tone: 'caution',
    },
  ].filter(Boolean);
}

/** "Courtyard · 350 m · ★ 4.5 (12)". The distance is from `from`, if that is known. */
export function describeSpot(spot, from) {
  const average = averageRating(spot);
  return [
    i18n.t(`common.kinds.${spot.kind}`),
    from && formatDistance(distanceMetres(from, spot)),
    average === null
      ? i18n.t('spot.rating.none')
      : `★ ${formatOneDecimal(average)} (${spot.ratingCount})`,
  ]
    .filter(Boolean)
    .join(' · ');
}
