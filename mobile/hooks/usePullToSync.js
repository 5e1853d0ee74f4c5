import { useState } from 'react';
import { offline, syncNow } from '../stores/runtime';
import { showError } from '../stores/toast';
import { useScreenInsets } from './useScreenInsets';

/** The props of a RefreshControl that syncs. Syncs that the driver did not ask for stay unseen. */
export function usePullToSync() {
  const { top } = useScreenInsets();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { error } = offline.store.getState();
    if (error) showError(error);
  }
  return { refreshing, onRefresh, progressViewOffset: top };
}
