import { useShallow } from 'zustand/react/shallow';
import { useOffline } from '../stores/runtime';

/** `{ lastSyncedAt, spotCount, bytes, syncing, error }`. The time (ms) is null before a whole sync. */
export const useSyncState = () =>
  useOffline(useShallow(({ summary, syncing, error }) => ({ ...summary, syncing, error })));
