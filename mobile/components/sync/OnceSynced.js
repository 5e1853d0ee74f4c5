import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { useSyncState } from '../../hooks/useSyncState';
import { syncNow } from '../../stores/engine';
import { describeError } from '../../utils/wording/problems';
import { EmptyState, Loading } from '../ui/EmptyState';

/**
 * Wraps a list's empty state, since "there are no spots" is not known before the first sync. A list
 * that `needsAccount` is not known either until the account's own data has arrived.
 */
export function OnceSynced({ needsAccount, children }) {
  const { t } = useTranslation();
  const { lastSyncedAt, syncing, error } = useSyncState();
  const lacksAccount = !useProfile() && needsAccount;
  if (lastSyncedAt && !lacksAccount) return children;
  if (syncing) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(lastSyncedAt ? 'common.live.accountNotLoaded' : 'sync.notLoaded')}
      message={error && describeError(error)}
      action={{ title: t(lastSyncedAt ? 'common.retry' : 'sync.load'), onPress: () => syncNow() }}
    />
  );
}
