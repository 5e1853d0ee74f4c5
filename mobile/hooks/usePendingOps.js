import { useMemo } from 'react';
import { useEngineState } from '../stores/engine';

/** The signed-in account's unsent ops, oldest first. An upload under way has `progress`, 0 to 1. */
export function usePendingOps() {
  const ops = useEngineState((state) => state.pendingOps);
  const progress = useEngineState((state) => state.progress);
  return useMemo(() => ops.map((op) => ({ ...op, progress: progress[op.id] })), [ops, progress]);
}
