import { useMemo } from 'react';
import { useOffline } from '../stores/runtime';

/** The signed-in account's unsent ops, oldest first. An upload under way has `progress`, 0 to 1. */
export function usePendingOps() {
  const ops = useOffline((state) => state.pendingOps);
  const progress = useOffline((state) => state.progress);
  return useMemo(() => ops.map((op) => ({ ...op, progress: progress[op.id] })), [ops, progress]);
}
