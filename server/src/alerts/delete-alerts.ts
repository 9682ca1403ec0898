/**
 * Deleting an alert erases its locations, text, photo and links at once. The emptied row stays
 * for a day, so that it still counts towards the alert limits, a late retry of its request sends
 * nothing, and its all-clear can go out.
 */
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJobs } from '../queue/jobs.js';
import { runWithUserLock } from '../users/lock-user.js';
import { hasActiveRealAlert } from './active-alerts.js';
import { hasUnsentAllClear } from './all-clear.js';
import { getOwnAlert } from './find-alert.js';
import { PURGE_DELETED_ALERTS_TASK } from './task-names.js';

const DELETED_ROW_LIFETIME_MS = millisecondsInDay;
const PURGE_RETRY_DELAY_MS = millisecondsInHour;

async function isAllClearOutstanding(db: Database, userId: string): Promise<boolean> {
  return (await hasActiveRealAlert(db, userId)) || hasUnsentAllClear(db, userId);
}

function schedulePurge(transaction: Database, userId: string, delayMs: number): Promise<void> {
  const runAt = new Date(Date.now() + delayMs);
  return enqueueJobs(transaction, [
    { task: PURGE_DELETED_ALERTS_TASK, rowId: userId, userId, runAt },
  ]);
}

/** Erases the alert `alertId`, or every alert that has ended if it is undefined. */
async function eraseAlerts(transaction: Database, userId: string, alertId?: string): Promise<void> {
  let alerts = transaction
    .selectFrom('alerts')
    .where('userId', '=', userId)
    .where('resolvedAt', 'is not', null)
    .where('deletedAt', 'is', null);
  if (alertId !== undefined) {
    alerts = alerts.where('id', '=', alertId);
  }
  const alertIds = alerts.select('id');

  await transaction.deleteFrom('photos').where('id', 'in', alerts.select('photoId')).execute();
  if (await isAllClearOutstanding(transaction, userId)) {
    await transaction
      .updateTable('recipients')
      .set({ linkToken: null })
      .where('alertId', 'in', alertIds)
      .execute();
  } else {
    await transaction.deleteFrom('recipients').where('alertId', 'in', alertIds).execute();
  }
  const { numUpdatedRows } = await transaction
    .updateTable('alerts')
    .set({ deletedAt: new Date(), location: null, initialLocation: null, message: '', note: '' })
    .where('id', 'in', alertIds)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await schedulePurge(transaction, userId, DELETED_ROW_LIFETIME_MS);
  }
}

export function deleteAlert(db: Database, userId: string, alertId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const alert = await getOwnAlert(transaction, userId, alertId);
    if (alert.resolvedAt === null) {
      throw new ApiError(
        409,
        'alert_active',
        'This alert is still active. End it before you delete it.',
      );
    }
    await eraseAlerts(transaction, userId, alert.id);
  });
}

export function deleteEndedAlerts(db: Database, userId: string): Promise<void> {
  return runWithUserLock(db, userId, transaction => eraseAlerts(transaction, userId));
}

export function purgeDeletedAlerts(db: Database, userId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    if (await isAllClearOutstanding(transaction, userId)) {
      await schedulePurge(transaction, userId, PURGE_RETRY_DELAY_MS);
      return;
    }
    await transaction
      .deleteFrom('alerts')
      .where('userId', '=', userId)
      .where('deletedAt', '<=', new Date(Date.now() - DELETED_ROW_LIFETIME_MS))
      .execute();
  });
}
