import { addMinutes } from 'date-fns/addMinutes';
import { generateDueTimes, getResumeTimeMs, type DueTime } from './due-times.js';
import type { CheckInSchedule, ScheduleSettings } from './schemas.js';

/** iOS holds at most 64 pending notifications, so the app has no use for more. */
const UPCOMING_DUE_TIME_COUNT = 60;

export interface Schedule extends ScheduleSettings {
  userId: string;
  timeZone: string;
  /** The earliest due time not yet checked for a miss. Null while `missedAlertEnabled` is off. */
  nextDueTime: DueTime | null;
  lastCheckedInAt: Date | null;
}

/** Returns the end of the grace period of `dueTime`. */
export function getDeadline(schedule: Schedule, dueTime: DueTime): Date {
  return addMinutes(dueTime.dueAt, schedule.graceMin);
}

export function getNextDeadline(schedule: Schedule): Date | null {
  return schedule.nextDueTime && getDeadline(schedule, schedule.nextDueTime);
}

export function isCheckedIn({ lastCheckedInAt }: Schedule, dueTime: DueTime): boolean {
  return lastCheckedInAt !== null && lastCheckedInAt >= dueTime.windowOpensAt;
}

/** Returns the due times not yet checked for a miss: all up to `now`, and `futureCount` after it. */
export function listPendingDueTimes(schedule: Schedule, now: Date, futureCount: number): DueTime[] {
  const { nextDueTime } = schedule;
  const dueTimes = nextDueTime === null ? [] : [nextDueTime];
  const generator = generateDueTimes(schedule, nextDueTime?.dueAt ?? now);
  while (dueTimes.filter(({ dueAt }) => dueAt > now).length < futureCount) {
    dueTimes.push(generator.next().value);
  }
  return dueTimes;
}

/** Returns the pending due times, up to the first after `now`, that still need a check-in. */
export function listAwaitedDueTimes(schedule: Schedule, now: Date): DueTime[] {
  return schedule.missedAlertEnabled
    ? listPendingDueTimes(schedule, now, 1).filter(dueTime => !isCheckedIn(schedule, dueTime))
    : [];
}

export function serializeSchedule(schedule: Schedule, now: Date): CheckInSchedule {
  const { remindersEnabled, missedAlertEnabled } = schedule;
  const dueTimes =
    remindersEnabled || missedAlertEnabled
      ? listPendingDueTimes(schedule, now, UPCOMING_DUE_TIME_COUNT)
      : [];
  return {
    times: schedule.times,
    weekdays: schedule.weekdays,
    remindersEnabled,
    missedAlertEnabled,
    graceMin: schedule.graceMin,
    pausedUntil: getResumeTimeMs(schedule) > now.getTime() ? schedule.pausedUntil : null,
    timeZone: schedule.timeZone,
    upcoming: dueTimes.map(dueTime => ({
      dueAt: dueTime.dueAt.toISOString(),
      windowOpensAt: dueTime.windowOpensAt.toISOString(),
      alertsAt: missedAlertEnabled ? getDeadline(schedule, dueTime).toISOString() : null,
      isCheckedIn: isCheckedIn(schedule, dueTime),
    })),
    serverTime: now.toISOString(),
  };
}
