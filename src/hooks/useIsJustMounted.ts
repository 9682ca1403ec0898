import { useState } from 'react';
import { useIsPast } from './useIsPast';

/** Returns true for the first `durationMs` after the component mounts. */
export function useIsJustMounted(durationMs: number): boolean {
  const [mountedAtMs] = useState(() => Date.now());
  return !useIsPast(mountedAtMs + durationMs);
}
