import { useIsJustMounted } from '../../hooks/useIsJustMounted';

const DOUBLE_TAP_WINDOW_MS = 500;

/**
 * Returns true just after mounting. Start and Cancel replace each other in the same position, so a
 * double tap on one would also press the other.
 */
export function useDoubleTapGuard(): boolean {
  return useIsJustMounted(DOUBLE_TAP_WINDOW_MS);
}
