import { randomUUID } from 'node:crypto';
import { endAlert } from '../alerts/end-alert.js';
import { raiseAlert } from '../alerts/raise-alert.js';
import type { Database } from '../db/database.js';
import { findUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { getNextDueTime, type DueTime } from './due-times.js';
import { findLastCheckIn, type CheckInRow } from './list-check-ins.js';
import { getSchedule, saveSchedule } from './schedule-rows.js';
import { getDeadline, isCheckedIn, listPendingDueTimes, type Schedule } from './schedule.js';

async function raiseMissedCheckInAlert(
  transaction: Database,
  schedule: Schedule,
  dueTime: DueTime,
): Promise<void> {
  const { userId } = schedule;
  const alertId = randomUUID();
  const lastLocation = (await findLastCheckIn(transaction, userId))?.location ?? null;
  await raiseAlert(transaction, {
    id: alertId,
    userId,
    reason: 'missed_checkin',
    triggeredAt: getDeadline(schedule, dueTime),
    location: lastLocation && { ...lastLocation, isApproximate: true },
  });
  await transaction
    .insertInto('missedCheckIns')
    .values({ alertId, userId, windowOpensAt: dueTime.windowOpensAt })
    .execute();
}

/** Alerts the contacts if a deadline has passed without a check-in, and schedules the next one. */
export function detectMissedCheckIn(db: Database, userId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    // The account may have been deleted while this job waited for the lock.
    if ((await findUser(transaction, userId)) === undefined) {
      return;
    }
    const schedule = await getSchedule(transaction, userId);
    if (!schedule.missedAlertEnabled) {
      return;
    }
    const now = new Date();
    // After an outage several deadlines have passed. A check-in for the last counts for them all.
    const dueTime = listPendingDueTimes(schedule, now, 1).findLast(
      pending => getDeadline(schedule, pending) <= now,
    );
    if (dueTime === undefined) {
      return;
    }
    if (!isCheckedIn(schedule, dueTime)) {
      await raiseMissedCheckInAlert(transaction, schedule, dueTime);
    }
    const nextDueTime = getNextDueTime(schedule, dueTime.dueAt);
    await saveSchedule(transaction, { ...schedule, nextDueTime }, schedule);
  });
}

/** Ends each missed check-in alert that `checkIn` counts for, and returns how many there were. */
export async function endMissedCheckInAlerts(
  transaction: Database,
  { userId, checkedInAt }: CheckInRow,
): Promise<number> {
  const missedCheckIns = await transaction
    .deleteFrom('missedCheckIns')
    .where('userId', '=', userId)
    .where('windowOpensAt', '<=', checkedInAt)
    .returning('alertId')
    .execute();
  for (const { alertId } of missedCheckIns) {
    await endAlert(transaction, { userId, alertId, resolution: 'checked_in' });
  }
  return missedCheckIns.length;
}
