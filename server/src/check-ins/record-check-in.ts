import { millisecondsInHour } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { listContacts } from '../contacts/list-contacts.js';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { createNotFoundError, RateLimitError } from '../http/api-error.js';
import { createStoredLocation } from '../http/location-schemas.js';
import { getRetryAfterMs } from '../http/rolling-limit.js';
import { enqueueJobs } from '../queue/jobs.js';
import { runWithUserLock } from '../users/lock-user.js';
import { enqueueCheckInEmails } from './check-in-email.js';
import { assertHasCheckInRecipient, selectCheckInRecipients } from './check-in-recipients.js';
import { loadCheckInResponse, type CheckInRow } from './list-check-ins.js';
import { endMissedCheckInAlerts } from './missed-check-ins.js';
import { createDeadlineJobs, getSchedule } from './schedule-rows.js';
import { listAwaitedDueTimes, type Schedule } from './schedule.js';
import type { CheckIn, CheckInInput } from './schemas.js';

const HOURLY_LIMIT = { maxCount: 30, windowMs: millisecondsInHour };

async function assertWithinHourlyLimit(db: Database, userId: string): Promise<void> {
  const checkIns = db.selectFrom('checkIns').select('createdAt').where('userId', '=', userId);
  const retryAfterMs = await getRetryAfterMs(db, checkIns, HOURLY_LIMIT);
  if (retryAfterMs > 0) {
    const message = `You can check in up to ${HOURLY_LIMIT.maxCount} times an hour.`;
    throw new RateLimitError(message, retryAfterMs);
  }
}

/** Returns whether `checkIn`, which is not stored yet, is the first to count for a deadline. */
function isCheckInAwaited(schedule: Schedule, checkIn: CheckInRow): boolean {
  return listAwaitedDueTimes(schedule, checkIn.createdAt).some(
    dueTime => checkIn.checkedInAt >= dueTime.windowOpensAt,
  );
}

async function insertCheckIn(transaction: Database, checkIn: CheckInRow): Promise<void> {
  await transaction
    .insertInto('checkIns')
    .values(checkIn)
    // Under the user's lock, only another user's check-in can hold the id.
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('check-in'));
}

async function createCheckIn(
  transaction: Database,
  userId: string,
  { id, location, ageMs }: CheckInInput,
  publicUrl: string,
): Promise<CheckInRow> {
  const now = new Date();
  const checkIn = {
    id,
    userId,
    location: location && createStoredLocation(location, now),
    checkedInAt: subMilliseconds(now, ageMs),
    createdAt: now,
  };
  const contacts = await listContacts(transaction, userId);
  const schedule = await getSchedule(transaction, userId);
  const isAwaited = isCheckInAwaited(schedule, checkIn);
  const endedAlertCount = await endMissedCheckInAlerts(transaction, checkIn);
  // A check-in that ends or prevents an alert is never refused.
  if (endedAlertCount === 0 && !isAwaited) {
    assertHasCheckInRecipient(contacts);
    await assertWithinHourlyLimit(transaction, userId);
  }
  await insertCheckIn(transaction, checkIn);
  if (isAwaited) {
    const lastCheckedInAt = checkIn.checkedInAt;
    await enqueueJobs(transaction, createDeadlineJobs({ ...schedule, lastCheckedInAt }));
  }
  await enqueueCheckInEmails(transaction, checkIn, selectCheckInRecipients(contacts), publicUrl);
  return checkIn;
}

/** Records a check-in and queues its emails. A repeated id returns the first check-in. */
export function recordCheckIn(
  { db, publicUrl }: Context,
  userId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  return runWithUserLock(db, userId, async transaction => {
    const stored = await transaction
      .selectFrom('checkIns')
      .selectAll()
      .where('id', '=', input.id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    const checkIn = stored ?? (await createCheckIn(transaction, userId, input, publicUrl));
    return loadCheckInResponse(transaction, checkIn);
  });
}
