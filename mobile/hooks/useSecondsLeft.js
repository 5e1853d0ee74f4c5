import { useEffect, useState } from 'react';

/** Counts down to `deadline` (ms) by the clock, since timers stop while another app is in front. */
export function useSecondsLeft(deadline) {
  const [, setTicks] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return secondsLeft;
}
