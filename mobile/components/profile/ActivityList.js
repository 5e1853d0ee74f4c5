import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useSpot } from '../../hooks/useSpot';
import { openSpot } from '../../navigation/openSpot';
import { space } from '../../theme';
import { formatDateWithWeekday } from '../../utils/format';
import { TaggedRow } from '../spot/TaggedRow';
import { useContentStyle } from '../ui/Screen';
import { Text } from '../ui/Text';

function ActivityRow({ item, icon, children }) {
  const { t } = useTranslation();
  const { spot, loading } = useSpot(item.spotId);
  return (
    <TaggedRow
      item={item}
      icon={icon}
      title={spot?.address ?? t(loading ? 'common.loading' : 'spot.gone')}
      detail={formatDateWithWeekday(item.createdAt)}
      onPress={() => openSpot(item.spotId)}
    >
      {children}
    </TaggedRow>
  );
}

/** The driver's checks or comments, each leading to its spot. `total` may exceed what is kept. */
export function ActivityList({ items, total, icon, renderDetail, empty }) {
  const { t } = useTranslation();
  const footer = (
    <Text variant="muted" centred style={styles.footer}>
      {t('profile.newestShown', { shown: items.length, total })}
    </Text>
  );
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => (
        <ActivityRow item={item} icon={icon}>
          {renderDetail(item)}
        </ActivityRow>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={total > items.length ? footer : null}
      contentContainerStyle={useContentStyle()}
      {...usePullToSync()}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: space.lg } });
