import { addWeeks } from 'date-fns/addWeeks';
import type { ScheduledNotification } from './NotificationsService';

/** Returns the first occurrence after `afterMs`, or null when a single notification is past. */
export function getNextTriggerTime(
  { timestampMs, repeatsWeekly }: Pick<ScheduledNotification, 'timestampMs' | 'repeatsWeekly'>,
  afterMs: number,
): number | null {
  if (!repeatsWeekly) {
    return timestampMs > afterMs ? timestampMs : null;
  }
  let triggerTimeMs = timestampMs;
  while (triggerTimeMs <= afterMs) {
    // Calendar weeks keep the local time of day across a daylight saving change.
    triggerTimeMs = addWeeks(triggerTimeMs, 1).getTime();
  }
  return triggerTimeMs;
}
