import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DriverTags } from '../components/moderation/DriverTags';
import { ModeratorsOnly } from '../components/moderation/ModeratorsOnly';
import { QueryState } from '../components/moderation/QueryState';
import { Button } from '../components/ui/Button';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Text } from '../components/ui/Text';
import { useModeratorQuery } from '../hooks/useModerationQueue';
import { useServerCall } from '../hooks/useServerCall';
import { useTheme } from '../hooks/useTheme';
import { useSession } from '../stores/account/session';
import { banDriver, unbanDriver } from '../stores/moderation';
import { openSpot } from '../stores/navigation/openSpot';
import { describeCounts, describeWork, driverName } from '../utils/wording/driverWords';
import { formatDateTime } from '../utils/wording/format';

const FIRST_SHOWN = 3;

function Work({ kind, items }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  return (
    <View>
      <SectionTitle>{t(`moderation.driver.kinds.${kind}`)}</SectionTitle>
      {(showsAll ? items : items.slice(0, FIRST_SHOWN)).map((item, index) => (
        <Row
          key={index}
          title={item.address}
          titleLines={2}
          detail={describeWork(kind, item.detail)}
          onPress={() => openSpot(item.spotId)}
        >
          <Text variant="caption">{formatDateTime(item.createdAt)}</Text>
        </Row>
      ))}
      {!showsAll && items.length > FIRST_SHOWN && (
        <Button
          compact
          variant="plain"
          title={t('moderation.driver.showMore', { more: items.length - FIRST_SHOWN })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

function BanButton({ driver: { id, displayName, isBanned } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, isPending } = useServerCall(() =>
    isBanned ? unbanDriver(id) : banDriver(id, driverName(displayName)),
  );
  return (
    <Button
      variant="outline"
      color={isBanned ? undefined : colors.destructive}
      title={t(isBanned ? 'moderation.driver.unban' : 'moderation.driver.ban')}
      busy={isPending}
      onPress={() => run()}
    />
  );
}

function Driver({ id }) {
  const { t } = useTranslation();
  const query = useModeratorQuery(`/moderation/drivers/${encodeURIComponent(id)}`);
  const driver = query.data;
  const isOneself = useSession(({ accountId }) => accountId === id);
  const title = t('moderation.driver.title');
  if (!driver) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={!isOneself && <BanButton driver={driver} />}>
      <Text role="heading" aria-level={2} variant="heading">
        {driverName(driver.displayName)}
      </Text>
      <DriverTags driver={driver} />
      <View>
        <Text variant="section">{t('moderation.driver.lately')}</Text>
        <Text>{describeCounts(driver.mailbox.counts)}</Text>
      </View>
      {Object.entries(driver.work).map(([kind, items]) => (
        <Work key={kind} kind={kind} items={items} />
      ))}
    </Screen>
  );
}

export function DriverScreen({ route }) {
  const { t } = useTranslation();
  const { driverId } = route.params;
  return (
    <ModeratorsOnly title={t('moderation.driver.title')}>
      <Driver key={driverId} id={driverId} />
    </ModeratorsOnly>
  );
}
