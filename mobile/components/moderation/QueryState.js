import { useTranslation } from 'react-i18next';
import { showError } from '../../stores/messages/toast';
import { describeError } from '../../utils/wording/problems';
import { EmptyState, Loading } from '../ui/EmptyState';

/** The wait for a call, or its failure with a way to try again; else `children`. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.isPending) return <Loading />;
  if (!query.isError) return children;
  const onPress = () => query.refetch({ throwOnError: true }).catch(showError);
  return (
    <EmptyState
      icon={query.error.code === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={describeError(query.error)}
      action={{ title: t('common.retry'), onPress }}
    />
  );
}
