import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import { getUser } from '../users/get-user.js';
import { findLastCheckIn } from './list-check-ins.js';
import { getNextDeadline, type Schedule } from './schedule.js';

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

  const runAt = getNextDeadline(schedule);
  if (runAt !== null && runAt.getTime() !== getNextDeadline(previous)?.getTime()) {
    await enqueueJobs(transaction, [
      { task: DETECT_MISSED_CHECK_IN_TASK, rowId: userId, userId, runAt },
    ]);
  }
}
