import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useModeratorQuery } from '../../hooks/useModerationQueue';
import { openDriver } from '../../stores/moderation';
import { space } from '../../theme';
import { describeCounts, driverName } from '../../utils/wording/driverWords';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { DriverTags } from './DriverTags';
import { ModerationList } from './ModerationList';

/** One account for each mailbox: its busiest that still has a name. */
function oneOfEachMailbox(drivers) {
  const chosen = new Map();
  for (const driver of drivers) {
    if (chosen.get(driver.mailbox.id)?.isDeleted ?? true) chosen.set(driver.mailbox.id, driver);
  }
  return [...chosen.values()];
}

const renderDriver = ({ item }) => (
  <Row
    testID="moderation-driver"
    title={driverName(item.displayName)}
    titleLines={1}
    detail={describeCounts(item.mailbox.counts)}
    onPress={() => openDriver(item.id)}
  >
    <DriverTags driver={item} />
  </Row>
);

export function DriverList({ tabs }) {
  const { t } = useTranslation();
  const [bannedOnly, setBannedOnly] = useState(false);
  const state = bannedOnly ? 'banned' : 'active';
  const query = useModeratorQuery('/moderation/drivers', { state });
  const header = (
    <View style={styles.header}>
      {tabs}
      <Text variant="muted">{t('moderation.drivers.about')}</Text>
      <Chip
        title={t('moderation.drivers.bannedOnly')}
        icon={bannedOnly ? 'checkbox' : 'square-outline'}
        selected={bannedOnly}
        onPress={() => setBannedOnly(!bannedOnly)}
        style={styles.filter}
      />
    </View>
  );
  return (
    <ModerationList
      query={query}
      emptyTitle={t(`moderation.drivers.empty.${state}`)}
      data={oneOfEachMailbox(query.data?.drivers ?? [])}
      renderItem={renderDriver}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  filter: { alignSelf: 'flex-start' },
});
