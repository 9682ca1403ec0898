import { applyFix } from '../alerts/apply-fix.js';
import { findOwnAlert } from '../alerts/find-alert.js';
import { raiseAlert } from '../alerts/raise-alert.js';
import type { Database } from '../db/database.js';
import { markOldLocation } from '../db/stored-location.js';
import { enqueueJobs } from '../queue/jobs.js';
import { runWithUserLock } from '../users/lock-user.js';
import { endTimer, findTimer, type TimerRow } from './timer-rows.js';

export const FIRE_TIMER_TASK = 'fire_timer';

export async function scheduleFiring(transaction: Database, timer: TimerRow): Promise<void> {
  await enqueueJobs(transaction, [
    { task: FIRE_TIMER_TASK, rowId: timer.id, userId: timer.userId, runAt: timer.endsAt },
  ]);
}

/** Fires a running timer that has reached its deadline or that the phone has fired. */
export async function fireTimerIfDue(transaction: Database, timer: TimerRow): Promise<TimerRow> {
  const { id, userId, note, endsAt, sourceTokenHash } = timer;
  const now = new Date();
  const alert = await findOwnAlert(transaction, userId, id);
  if (alert === undefined && endsAt > now) {
    return timer;
  }
  const location = timer.location && markOldLocation(timer.location, now);
  if (alert === undefined) {
    await raiseAlert(transaction, {
      id,
      userId,
      reason: 'timer',
      triggeredAt: endsAt,
      location,
      sourceTokenHash,
      note,
    });
  } else if (alert.resolvedAt === null) {
    // A phone that has just restarted may have fired without a fix.
    await applyFix(transaction, alert, location);
  }
  return endTimer(transaction, id, 'fired');
}

export async function handleTimerDeadline(db: Database, timerId: string): Promise<void> {
  const key = await db
    .selectFrom('timers')
    .select(['id', 'userId'])
    .where('id', '=', timerId)
    .executeTakeFirst();
  if (key === undefined) {
    return;
  }
  await runWithUserLock(db, key.userId, async transaction => {
    // A cancel or an extension may have committed while this job waited for the lock.
    const timer = await findTimer(transaction, key);
    if (timer?.state === 'running') {
      await fireTimerIfDue(transaction, timer);
    }
  });
}
