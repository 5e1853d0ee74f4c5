import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useSpot } from '../../hooks/useSpot';
import { openSpot } from '../../stores/navigation/openSpot';
import { space } from '../../theme';
import { formatDateWithWeekday } from '../../utils/wording/format';
import { RowWithStatus } from '../spot/RowWithStatus';
import { FIRST_ROWS } from '../spot/SpotList';
import { Screen, useContentStyle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { NoContributions } from './NoContributions';
import { ProfileGate } from './ProfileGate';

const LISTS = {
  checks: { count: 'confirmations', icon: 'checkmark-done-outline' },
  comments: { count: 'comments', icon: 'chatbubble-outline' },
};

function ActivityRow({ item, children }) {
  const { t } = useTranslation();
  const { spot, loading } = useSpot(item.spotId);
  const isUnderReview = useActivity().spotIdsUnderReview.includes(item.spotId);
  const absence = isUnderReview ? 'profile.spotUnderReview' : 'spot.gone';
  return (
    <RowWithStatus
      item={item}
      title={spot?.address ?? t(loading ? 'common.loading' : absence)}
      detail={formatDateWithWeekday(item.createdAt)}
      onPress={() => openSpot(item.spotId)}
    >
      {children}
    </RowWithStatus>
  );
}

/** The profile's count may exceed what the phone keeps. */
function ActivityList({ list, profile, renderDetail }) {
  const { t } = useTranslation();
  const items = useActivity()[list];
  const total = profile.counts[LISTS[list].count];
  const footer = (
    <Text variant="muted" centred style={styles.footer}>
      {t('profile.newestShown', { shown: items.length, total })}
    </Text>
  );
  return (
    <FlatList
      data={items}
      initialNumToRender={FIRST_ROWS}
      windowSize={7}
      renderItem={({ item }) => <ActivityRow item={item}>{renderDetail(item)}</ActivityRow>}
      ListEmptyComponent={<NoContributions list={list} icon={LISTS[list].icon} />}
      ListFooterComponent={total > items.length ? footer : null}
      contentContainerStyle={useContentStyle()}
      {...usePullToSync()}
    />
  );
}

/** The driver's 'checks' or 'comments', each leading to its spot. */
export function ActivityPage({ list, renderDetail }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`profile.${list}.title`)} scroll={false}>
      <ProfileGate>
        {(profile) => <ActivityList list={list} profile={profile} renderDetail={renderDetail} />}
      </ProfileGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { padding: space.lg } });
