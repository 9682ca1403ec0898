import { useEffect, useState } from 'react';

/** Returns whether `timeMs` has passed, and re-renders once when it does. */
export function useIsPast(timeMs: number): boolean {
  const [reachedTimeMs, setReachedTimeMs] = useState(() => Date.now());
  const isPast = reachedTimeMs >= timeMs;

  useEffect(() => {
    if (!isPast) {
      const timeout = setTimeout(() => setReachedTimeMs(timeMs), Math.max(0, timeMs - Date.now()));
      return () => clearTimeout(timeout);
    }
  }, [isPast, timeMs]);

  return isPast;
}
