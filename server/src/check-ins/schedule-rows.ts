import type { Database } from '../db/database.js';
import { enqueueJobs, type Job } from '../queue/jobs.js';
import { getUser } from '../users/get-user.js';
import { findLastCheckIn } from './list-check-ins.js';
import { getDeadline, getNextDeadline, isCheckedIn, type Schedule } from './schedule.js';

export const DETECT_MISSED_CHECK_IN_TASK = 'detect_missed_check_in';

const DEFAULT_ROW = {
  times: ['09:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  remindersEnabled: false,
  missedAlertEnabled: false,
  graceMin: 60,
  pausedUntil: null,
  nextDueAt: null,
  nextWindowOpensAt: null,
};

export async function getSchedule(db: Database, userId: string): Promise<Schedule> {
  const { timeZone } = await getUser(db, userId);
  const lastCheckIn = await findLastCheckIn(db, userId);
  const row = await db
    .selectFrom('checkInSchedules')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  const { nextDueAt: dueAt, nextWindowOpensAt: windowOpensAt, ...settings } = row ?? DEFAULT_ROW;
  return {
    ...settings,
    userId,
    timeZone,
    nextDueTime: dueAt && windowOpensAt && { dueAt, windowOpensAt },
    lastCheckedInAt: lastCheckIn?.checkedInAt ?? null,
  };
}

/**
 * Returns the job for the next deadline, if there is one. Thousands of users share a round hour,
 * so the jobs of those who have checked in wait for the jobs that raise an alert.
 */
export function createDeadlineJobs(schedule: Schedule): Job[] {
  const { userId, nextDueTime } = schedule;
  if (nextDueTime === null) {
    return [];
  }
  const runAt = getDeadline(schedule, nextDueTime);
  const key = `${userId} ${runAt.toISOString()}`;
  const isLowPriority = isCheckedIn(schedule, nextDueTime);
  return [{ task: DETECT_MISSED_CHECK_IN_TASK, rowId: userId, userId, runAt, key, isLowPriority }];
}

/** Stores `schedule`, with a job for its next deadline if that differs from that of `previous`. */
export async function saveSchedule(
  transaction: Database,
  schedule: Schedule,
  previous: Schedule,
): Promise<void> {
  const { userId } = schedule;
  const values = {
    userId,
    times: schedule.times,
    weekdays: schedule.weekdays,
    remindersEnabled: schedule.remindersEnabled,
    missedAlertEnabled: schedule.missedAlertEnabled,
    graceMin: schedule.graceMin,
    pausedUntil: schedule.pausedUntil,
    nextDueAt: schedule.nextDueTime?.dueAt ?? null,
    nextWindowOpensAt: schedule.nextDueTime?.windowOpensAt ?? null,
  };
  await transaction
    .insertInto('checkInSchedules')
    .values(values)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
    .execute();

  if (getNextDeadline(schedule)?.getTime() !== getNextDeadline(previous)?.getTime()) {
    await enqueueJobs(transaction, createDeadlineJobs(schedule));
  }
}
