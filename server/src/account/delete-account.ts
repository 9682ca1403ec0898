import { addSeconds } from 'date-fns/addSeconds';
import { listActiveAlerts } from '../alerts/active-alerts.js';
import { hasUnsentAllClear } from '../alerts/all-clear.js';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import { deleteUserRateLimits } from '../http/rate-limits.js';
import { revokeAllSessions } from '../http/sessions.js';
import { formatUserName } from '../messaging/format.js';
import { deleteUserJobs, enqueueJobs } from '../queue/jobs.js';
import { findUser, type UserRow } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';

export const DELETE_ACCOUNT_TASK = 'delete_account';

const RETRY_INTERVAL_SEC = 10;

/** What the user is told. It never depends on a duress alert. */
type DeletionState = 'pending' | 'deleted';

async function eraseAccount(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await deleteUserRateLimits(transaction, userId);
  await deleteUserJobs(transaction, userId);
}

async function deferDeletion(transaction: Database, user: UserRow): Promise<void> {
  const now = new Date();
  await transaction
    .updateTable('users')
    .set({ deletionRequestedAt: user.deletionRequestedAt ?? now })
    .where('id', '=', user.id)
    .execute();
  // A missed check-in alert every day would defer the deletion indefinitely.
  await transaction.deleteFrom('checkInSchedules').where('userId', '=', user.id).execute();
  const runAt = addSeconds(now, RETRY_INTERVAL_SEC);
  await enqueueJobs(transaction, [
    { task: DELETE_ACCOUNT_TASK, rowId: user.id, userId: user.id, runAt },
  ]);
}

/** Makes every API response that of a deleted account, while messages to contacts continue. */
async function closeAccount(transaction: Database, user: UserRow): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ name: formatUserName(user), email: `${createRandomToken()}@deleted.invalid` })
    .where('id', '=', user.id)
    .execute();
  await revokeAllSessions(transaction, user.id);
  // The user can no longer cancel a running timer.
  await transaction.deleteFrom('timers').where('userId', '=', user.id).execute();
}

/**
 * Deletes the account once no alert is active and the all-clear has gone out, and repeats itself
 * as a job until then. The user stays signed in only while they have an alert to end.
 */
export function deleteAccount(db: Database, userId: string): Promise<DeletionState> {
  return runWithUserLock(db, userId, async transaction => {
    const user = await findUser(transaction, userId);
    if (user === undefined) {
      return 'deleted';
    }
    const activeAlerts = await listActiveAlerts(transaction, userId);
    if (activeAlerts.length === 0 && !(await hasUnsentAllClear(transaction, userId))) {
      await eraseAccount(transaction, userId);
      return 'deleted';
    }
    await deferDeletion(transaction, user);
    if (activeAlerts.some(alert => alert.reason !== 'duress')) {
      return 'pending';
    }
    await closeAccount(transaction, user);
    return 'deleted';
  });
}
