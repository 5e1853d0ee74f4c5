import { useShallow } from 'zustand/react/shallow';
import { useEngineState } from '../stores/engine';

/** `{ lastSyncedAt, spotCount, bytes, syncing, error }`. The time (ms) is null before a whole sync. */
export const useSyncState = () =>
  useEngineState(useShallow(({ summary, syncing, error }) => ({ ...summary, syncing, error })));
