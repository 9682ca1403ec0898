import { millisecondsInDay } from 'date-fns/constants';
import { listContacts } from '../contacts/list-contacts.js';
import type { Database } from '../db/database.js';
import { createFieldError } from '../http/api-error.js';
import { runWithUserLock } from '../users/lock-user.js';
import { assertHasCheckInRecipient } from './check-in-recipients.js';
import { getNextDueTime, getResumeTimeMs, isDueAt, type DueTime } from './due-times.js';
import { getSchedule, saveSchedule } from './schedule-rows.js';
import { getDeadline, listAwaitedDueTimes, type Schedule } from './schedule.js';
import type { CheckInScheduleUpdate } from './schemas.js';

const MAX_PAUSE_MS = 366 * millisecondsInDay;

function assertPauseInRange(schedule: Schedule, now: Date): void {
  const pauseMs = getResumeTimeMs(schedule) - now.getTime();
  if (pauseMs <= 0 || pauseMs > MAX_PAUSE_MS) {
    throw createFieldError('pausedUntil', 'Choose a date between tomorrow and a year from now.');
  }
}

function listOverdueTimes(schedule: Schedule, now: Date): DueTime[] {
  return listAwaitedDueTimes(schedule, now).filter(({ dueAt }) => dueAt <= now);
}

/**
 * An edit never causes an alert for a time that has already passed. A check-in that was overdue
 * stays so, unless the edit removes its due time or moves its deadline into the past.
 */
function selectNextDueTime(edited: Schedule, previous: Schedule, now: Date): DueTime {
  const isGraceShortened = edited.graceMin < previous.graceMin;
  const overdueTime = listOverdueTimes(previous, now)
    .filter(dueTime => isDueAt(edited, dueTime.dueAt))
    .find(dueTime => !isGraceShortened || getDeadline(edited, dueTime) > now);
  return overdueTime ?? getNextDueTime(edited, now);
}

export function updateSchedule(
  db: Database,
  userId: string,
  update: CheckInScheduleUpdate,
): Promise<Schedule> {
  return runWithUserLock(db, userId, async transaction => {
    const now = new Date();
    const previous = await getSchedule(transaction, userId);
    const edited = { ...previous, ...update };
    if (edited.pausedUntil !== null && edited.pausedUntil !== previous.pausedUntil) {
      assertPauseInRange(edited, now);
    }
    if (edited.missedAlertEnabled && !previous.missedAlertEnabled) {
      assertHasCheckInRecipient(await listContacts(transaction, userId));
    }
    const nextDueTime = edited.missedAlertEnabled ? selectNextDueTime(edited, previous, now) : null;
    const schedule = { ...edited, nextDueTime };
    await saveSchedule(transaction, schedule, previous);
    return schedule;
  });
}

/**
 * Moves the next due time into the time zone that `transaction`, which holds the user's lock, has
 * just written to the profile. A check-in that is overdue keeps its deadline.
 */
export async function applyTimeZoneChange(
  transaction: Database,
  userId: string,
  previousTimeZone: string,
): Promise<void> {
  const schedule = await getSchedule(transaction, userId);
  if (!schedule.missedAlertEnabled) {
    return;
  }
  const now = new Date();
  const previous = { ...schedule, timeZone: previousTimeZone };
  const nextDueTime = listOverdueTimes(previous, now)[0] ?? getNextDueTime(schedule, now);
  await saveSchedule(transaction, { ...schedule, nextDueTime }, previous);
}
