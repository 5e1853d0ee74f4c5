import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../hooks/useSyncState';
import { syncNow } from '../../stores/engine';
import { describeError } from '../../utils/wording/problems';
import { EmptyState, Loading } from '../ui/EmptyState';

/** Wraps a list's empty state, since "there are no spots" is not known before the first sync. */
export function OnceSynced({ children }) {
  const { t } = useTranslation();
  const { lastSyncedAt, syncing, error } = useSyncState();
  if (lastSyncedAt) return children;
  if (syncing) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('sync.notLoaded')}
      message={error && describeError(error)}
      action={{ title: t('sync.load'), onPress: () => syncNow() }}
    />
  );
}
