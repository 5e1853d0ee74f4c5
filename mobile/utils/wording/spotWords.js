import { averageRating } from '@free-parking-map/rules';
import { formatAgo, formatOneDecimal } from './format';
import { i18n } from './i18n';
import { describeDistance } from './tripWords';

// For each state: its icon, and the tone where that is not the one of its freshness.
const BADGES = {
  fresh: ['checkmark-circle'],
  freshDaysOff: ['calendar-clear-outline'],
  freshNights: ['moon-outline'],
  freshRecheck: ['help-circle-outline'],
  freshAuthor: ['person-outline'],
  unconfirmed: ['add-circle-outline'],
  ageing: ['refresh'],
  stale: ['archive-outline'],
  listed: ['list', 'neutral'],
  tooShort: ['hourglass-outline', 'neutral'],
  outsideHours: ['time-outline', 'neutral'],
  underReview: ['eye-off-outline', 'neutral'],
  disputed: ['alert-circle', 'danger'],
  reportedPaid: ['warning', 'danger'],
};
const FRESHNESS_TONES = { fresh: 'good', ageing: 'caution', stale: 'neutral' };

function badgeKey(badge, { dispute, confirmedOnWorkingNight }) {
  if (badge === 'disputed' && dispute?.reason) return `trust.found.${dispute.reason}`;
  if (badge === 'freshDaysOff' && confirmedOnWorkingNight)
    return 'trust.badges.freshDaysOffAndNights';
  return `trust.badges.${badge}`;
}

/** The answer of `assessTrust` as tags. A tag is `hollow` where its green pin is. */
export function trustTags(trust, now) {
  const { state, freshness, dispute } = trust;
  const badge = state.endsWith('Unconfirmed') ? 'unconfirmed' : state;
  const [icon, tone = FRESHNESS_TONES[freshness]] = BADGES[badge];
  // The author's word must not make a solid green look newer than it is.
  const since = state === 'fresh' ? trust.confirmedByOthersAt : trust.since;
  const ago = formatAgo(dispute?.createdAt ?? since, now);
  const title = i18n.t(badgeKey(badge, trust), { ago });
  const tags = [{ title, icon, tone, hollow: tone === 'good' && state !== 'fresh' }];
  if (trust.confirmedByAuthor && ['ageing', 'stale'].includes(state)) {
    tags.push({
      title: i18n.t('trust.badges.authorsWord'),
      icon: 'person-outline',
      tone: 'neutral',
    });
  }
  return tags;
}

/** "Courtyard · 350 m from you · ★ 4.5 (12)". `from` is an origin, if there is one. */
export function describeSpot(spot, from) {
  const average = averageRating(spot);
  return [
    i18n.t(`common.kinds.${spot.kind}`),
    from && describeDistance(from, spot),
    average === null
      ? i18n.t('spot.rating.none')
      : `★ ${formatOneDecimal(average)} (${spot.ratingCount})`,
  ]
    .filter(Boolean)
    .join(' · ');
}
