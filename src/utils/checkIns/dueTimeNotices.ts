import type { Notice } from '../../components/common';
import { formatClockTime, formatDayAndTime } from '../time';
import type { DueTime } from './checkInDueTimes';

/** Returns null unless a check-in is late and missing it alerts the contacts. */
export function describeOverdueCheckIn(dueTime: DueTime | undefined, nowMs: number): Notice | null {
  if (dueTime?.status !== 'awaited' || dueTime.alertsAtMs === null || nowMs < dueTime.dueAtMs) {
    return null;
  }
  const time = formatClockTime(dueTime.alertsAtMs);
  return {
    icon: 'notification-important',
    tone: 'warning',
    title: 'Please check in now',
    body:
      nowMs < dueTime.alertsAtMs
        ? `If you don’t, your contacts will be alerted at ${time}.`
        : `Your contacts were probably alerted at ${time}.`,
  };
}

/** Says when the next check-in is due, and from when one counts for it. */
export function describeUpcomingCheckIn(
  dueTime: DueTime | undefined,
  nowMs: number,
): Notice | null {
  if (dueTime?.status !== 'awaited' || nowMs >= dueTime.dueAtMs) {
    return null;
  }
  return {
    icon: 'event',
    tone: 'info',
    title: `Next due ${formatDayAndTime(dueTime.dueAtMs, nowMs)}`,
    body:
      nowMs < dueTime.windowOpensAtMs
        ? `You can do it early, from ${formatClockTime(dueTime.windowOpensAtMs)}.`
        : 'You can do it now.',
  };
}
