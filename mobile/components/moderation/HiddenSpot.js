import { useTranslation } from 'react-i18next';
import { useModeratorQuery } from '../../hooks/useModerationQueue';
import { describeConditions } from '../../utils/wording/conditionWords';
import { Banner } from '../spot/Banner';
import { CheckHistory } from '../spot/CheckHistory';
import { SpotHeading } from '../spot/SpotHeading';
import { StatusTags } from '../spot/StatusTags';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { AuthorRow } from './AuthorRow';
import { QueryState } from './QueryState';
import { ReportedTarget } from './ReportedTarget';

function Items({ targetType, items }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{t(`moderation.driver.kinds.${targetType}s`)}</SectionTitle>
      {items.map((item) => (
        <Card key={item.id}>
          <StatusTags item={item} />
          <ReportedTarget targetType={targetType} target={item} />
          {targetType === 'comment' && <AuthorRow item={item} />}
        </Card>
      ))}
    </>
  );
}

function Detail({ spot }) {
  const { t } = useTranslation();
  const conditions = describeConditions(spot.conditions);
  return (
    <>
      {spot.status === 'hidden' && (
        <Banner
          tone="info"
          icon="eye-off-outline"
          title={t('moderation.queue.isHidden')}
          message={t('moderation.hiddenSpot')}
        />
      )}
      <SpotHeading spot={spot} />
      {Boolean(conditions) && <Text variant="muted">{conditions}</Text>}
      {Boolean(spot.description) && <Text selectable>{spot.description}</Text>}
      <AuthorRow item={spot} />
      <CheckHistory checks={spot.checks} />
      <Items targetType="photo" items={spot.photos} />
      <Items targetType="comment" items={spot.comments} />
    </>
  );
}

/** For a moderator: a spot that the phone's copy lacks, as the server has it. */
export function HiddenSpot({ spotId }) {
  const { t } = useTranslation();
  const query = useModeratorQuery(`/spots/${encodeURIComponent(spotId)}`);
  return (
    <Screen title={t('spot.title')}>
      <QueryState query={query}>{query.data && <Detail spot={query.data} />}</QueryState>
    </Screen>
  );
}
