import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import type { ScheduledNotification } from '../../services/notifications/NotificationsService';
import { formatClockTime } from '../time';
import type { DueTime } from './checkInDueTimes';

export const CHECK_IN_NOTIFICATION_ID_PREFIX = 'check-in:';

/** iOS keeps 64 pending notifications. The rest are left for the timer's warnings. */
const MAX_NOTIFICATION_COUNT = 60;
const MAX_WARNING_LEAD_MIN = 15;

/** Returns how long before the end of a grace period of `graceMin` the user is warned. */
export function getWarningLeadMin(graceMin: number): number {
  return Math.min(MAX_WARNING_LEAD_MIN, Math.round(graceMin / 3));
}

/** Occurrences that are a whole number of weeks apart get the same `id`. */
function createOccurrence(
  kind: 'reminder' | 'warning',
  timestampMs: number,
  text: { title: string; body: string },
): ScheduledNotification {
  const id = `${CHECK_IN_NOTIFICATION_ID_PREFIX}${kind}:${format(timestampMs, 'EEE-HHmm')}`;
  return { id, ...text, target: 'checkIn', timestampMs };
}

function createReminder({ dueAtMs, status }: DueTime): ScheduledNotification | null {
  const text = { title: 'Time to check in', body: 'Tap to let your contacts know you’re OK.' };
  return status === 'awaited' ? createOccurrence('reminder', dueAtMs, text) : null;
}

/** An unconfirmed check-in keeps its warning, because the server still raises the alert. */
function createWarning({ dueAtMs, alertsAtMs, status }: DueTime): ScheduledNotification | null {
  if (alertsAtMs === null || status === 'checkedIn') {
    return null;
  }
  const leadMs = getWarningLeadMin((alertsAtMs - dueAtMs) / 60_000) * 60_000;
  const consequence = `by ${formatClockTime(alertsAtMs)}, or your contacts will be alerted.`;
  const text =
    status === 'unconfirmed'
      ? { title: 'Your check-in isn’t sent yet', body: `Get a connection ${consequence}` }
      : { title: 'Are you OK?', body: `Check in ${consequence}` };
  return createOccurrence('warning', alertsAtMs - leadMs, text);
}

/**
 * Returns the notifications to schedule, soonest first. Those of the next 7 days repeat weekly, so
 * they continue if the app is never opened. iOS ignores the start date of a repeating notification,
 * so a time that is skipped this week, by a check-in or a pause, gets single notifications instead.
 */
export function planCheckInNotifications(
  dueTimes: DueTime[],
  { remindersEnabled, nowMs }: { remindersEnabled: boolean; nowMs: number },
): ScheduledNotification[] {
  const occurrences = dueTimes
    .flatMap(dueTime => [remindersEnabled ? createReminder(dueTime) : null, createWarning(dueTime)])
    .filter(occurrence => occurrence !== null)
    .filter(({ timestampMs }) => timestampMs > nowMs)
    .sort((first, second) => first.timestampMs - second.timestampMs);

  const weekEndMs = addWeeks(nowMs, 1).getTime();
  const repeating = occurrences
    .filter(({ timestampMs }) => timestampMs <= weekEndMs)
    .map(occurrence => ({ ...occurrence, repeatsWeekly: true }));
  const single = occurrences
    .filter(occurrence => !repeating.some(({ id }) => id === occurrence.id))
    .map(occurrence => ({ ...occurrence, id: `${occurrence.id}:${occurrence.timestampMs}` }));
  return [...repeating, ...single].slice(0, MAX_NOTIFICATION_COUNT);
}
