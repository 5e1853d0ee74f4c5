import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CaseCard } from '../components/moderation/CaseCard';
import { Button } from '../components/ui/Button';
import { EmptyState, Loading } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen, useContentStyle } from '../components/ui/Screen';
import { Tabs } from '../components/ui/Tabs';
import { useModerationQueue } from '../hooks/useModerationQueue';
import { useSession } from '../stores/account/session';
import { showError } from '../stores/messages/toast';
import { space } from '../theme';
import { describeError } from '../utils/wording/problems';

function Queue() {
  const { t } = useTranslation();
  const [state, setState] = useState('open');
  const { cases, query } = useModerationQueue(state);
  const refresh = () => query.refetch({ throwOnError: true }).catch(showError);
  // The server refuses to go on from a report that has been withdrawn, so the pages are read anew.
  const loadMore = () =>
    query
      .fetchNextPage({ throwOnError: true })
      .catch((error) => (error.code === 'invalid' ? refresh() : showError(error)));

  let empty = (
    <EmptyState icon="shield-checkmark-outline" title={t(`moderation.queue.empty.${state}`)} />
  );
  if (query.isPending) {
    empty = <Loading />;
  } else if (query.isError) {
    const action = { title: t('common.retry'), onPress: refresh };
    empty = (
      <EmptyState icon="cloud-offline-outline" title={describeError(query.error)} action={action} />
    );
  }
  const tabs = (
    <Tabs
      titles={{ open: t('moderation.queue.tabs.open'), hidden: t('moderation.queue.tabs.hidden') }}
      selected={state}
      onSelect={setState}
    />
  );
  const more = (
    <Button
      variant="plain"
      title={t('moderation.queue.more')}
      busy={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );
  return (
    <Screen
      title={t('moderation.queue.title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('moderation.queue.refresh')}
          busy={query.isRefetching}
          onPress={refresh}
        />
      }
      scroll={false}
    >
      <FlatList
        data={cases}
        renderItem={({ item }) => <CaseCard {...item} />}
        ListHeaderComponent={tabs}
        ListEmptyComponent={empty}
        ListFooterComponent={query.hasNextPage ? more : null}
        contentContainerStyle={[useContentStyle(), styles.list]}
      />
    </Screen>
  );
}

export function ModerationScreen() {
  const { t } = useTranslation();
  if (useSession(({ isModerator }) => isModerator)) return <Queue />;
  return (
    <Screen title={t('moderation.queue.title')}>
      <EmptyState icon="lock-closed-outline" title={t('moderation.queue.moderatorsOnly')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
