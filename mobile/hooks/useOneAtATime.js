import { useRef } from 'react';

/** Wraps an async action so that a second tap does nothing while the first is under way. */
export function useOneAtATime(action) {
  const isRunning = useRef(false);
  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...args);
    } finally {
      isRunning.current = false;
    }
  };
}
