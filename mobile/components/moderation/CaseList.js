import { useTranslation } from 'react-i18next';
import { useModerationQueue } from '../../hooks/useModerationQueue';
import { showError } from '../../stores/messages/toast';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { CaseCard } from './CaseCard';
import { ModerationList } from './ModerationList';

const CASES_ON_A_SCREEN = 3;

/** `state` is 'open' or 'hidden'. */
export function CaseList({ state, tabs }) {
  const { t } = useTranslation();
  const { cases, query } = useModerationQueue(state);
  // The server refuses to go on from a report that has been withdrawn, so the pages are read anew.
  const loadMore = () =>
    query
      .fetchNextPage({ throwOnError: true })
      .catch((error) =>
        error.code === 'invalid' ? query.refetch({ throwOnError: true }) : showError(error),
      )
      .catch(showError);
  const more = (
    <Button
      variant="plain"
      title={t('moderation.queue.more')}
      busy={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );
  return (
    <ModerationList
      query={query}
      emptyTitle={t(`moderation.queue.empty.${state}`)}
      gap={space.md}
      data={cases}
      initialNumToRender={CASES_ON_A_SCREEN}
      renderItem={({ item }) => <CaseCard {...item} />}
      ListHeaderComponent={tabs}
      ListFooterComponent={query.hasNextPage ? more : null}
    />
  );
}
