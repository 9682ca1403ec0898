import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 200;

/** Re-renders at an interval, since the fakes are plain objects. Returns a forced re-render. */
export function usePolling(): () => void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return forceRender;
}
