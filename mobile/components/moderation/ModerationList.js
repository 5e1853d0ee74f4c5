import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { showError } from '../../stores/messages/toast';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen, useContentStyle } from '../ui/Screen';
import { QueryState } from './QueryState';

/** One tab of the Moderation screen: a FlatList of what `query` has loaded. */
export function ModerationList({ query, emptyTitle, gap, ...listProps }) {
  const { t } = useTranslation();
  const refresh = (
    <IconButton
      icon="refresh"
      label={t('moderation.queue.refresh')}
      busy={query.isRefetching}
      onPress={() => query.refetch({ throwOnError: true }).catch(showError)}
    />
  );
  const empty = (
    <QueryState query={query}>
      <EmptyState icon="shield-checkmark-outline" title={emptyTitle} />
    </QueryState>
  );
  return (
    <Screen title={t('moderation.queue.title')} actions={refresh} scroll={false}>
      <FlatList
        ListEmptyComponent={empty}
        contentContainerStyle={[useContentStyle(), { gap }]}
        {...listProps}
      />
    </Screen>
  );
}
