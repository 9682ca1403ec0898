import { useEffect, useState } from 'react';

/** Returns the time in milliseconds and re-renders at each interval. Use it in a leaf component. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return nowMs;
}
