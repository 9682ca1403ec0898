import type { CheckInSchedule } from '../../api/types';

/** A due time of the schedule, on the phone's clock. */
export interface DueTime {
  windowOpensAtMs: number;
  dueAtMs: number;
  /** The end of the grace period. Null while the missed check-in alert is off. */
  alertsAtMs: number | null;
  /** `unconfirmed`: a check-in that counts is still in the outbox. */
  status: 'awaited' | 'unconfirmed' | 'checkedIn';
}

interface CheckInTimes {
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
  /** The latest confirmed check-in, on the server's clock. It can be newer than the schedule. */
  confirmedAt: string | undefined;
  /** The latest check-in in the outbox, on the phone's clock. */
  queuedAtMs: number | undefined;
}

export function createDueTime(
  { windowOpensAt, dueAt, alertsAt, isCheckedIn }: CheckInSchedule['upcoming'][number],
  { clockOffsetMs, confirmedAt, queuedAtMs }: CheckInTimes,
): DueTime {
  const times = {
    windowOpensAtMs: Date.parse(windowOpensAt) + clockOffsetMs,
    dueAtMs: Date.parse(dueAt) + clockOffsetMs,
    alertsAtMs: alertsAt === null ? null : Date.parse(alertsAt) + clockOffsetMs,
  };
  if (isCheckedIn || (confirmedAt !== undefined && confirmedAt >= windowOpensAt)) {
    return { ...times, status: 'checkedIn' };
  }
  const isQueued = queuedAtMs !== undefined && queuedAtMs >= times.windowOpensAtMs;
  return { ...times, status: isQueued ? 'unconfirmed' : 'awaited' };
}

/** Returns the next due time that needs a check-in. With an alert, only a confirmed one counts. */
export function findNextDueTime(dueTimes: DueTime[], nowMs: number): DueTime | undefined {
  return dueTimes.find(({ status, dueAtMs, alertsAtMs }) =>
    alertsAtMs === null ? status === 'awaited' && dueAtMs > nowMs : status !== 'checkedIn',
  );
}
