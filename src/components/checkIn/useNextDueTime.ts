import { useNow } from '../../hooks/useNow';
import { selectDueTimes } from '../../store/checkIns/checkInSelectors';
import { useStoreSelector } from '../../store/hooks';
import { findNextDueTime, type DueTime } from '../../utils/checkIns/checkInDueTimes';

const TICK_INTERVAL_MS = 5_000;

export function useNextDueTime(): { dueTime: DueTime | undefined; nowMs: number } {
  const nowMs = useNow(TICK_INTERVAL_MS);
  return { dueTime: findNextDueTime(useStoreSelector(selectDueTimes), nowMs), nowMs };
}
