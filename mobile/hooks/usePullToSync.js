import { useState } from 'react';
import { engine, syncNow } from '../stores/engine';
import { showError } from '../stores/messages/toast';
import { useScreenInsets } from './useScreenInsets';

/** The props of a RefreshControl that syncs. Syncs that the driver did not ask for stay unseen. */
export function usePullToSync() {
  const { top } = useScreenInsets();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { error } = engine.store.getState();
    if (error) showError(error);
  }
  return { refreshing, onRefresh, progressViewOffset: top };
}
