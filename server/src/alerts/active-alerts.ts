import type { Database } from '../db/database.js';
import { runWithUserLock } from '../users/lock-user.js';
import type { AlertRow } from './rows.js';

/** Returns the alerts that have not ended, oldest first. */
export function listActiveAlerts(db: Database, userId: string): Promise<AlertRow[]> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .where('resolvedAt', 'is', null)
    .orderBy('triggeredAt')
    .execute();
}

/** Every alert but a test is real, including one in its cancel window and a duress alert. */
export async function hasActiveRealAlert(db: Database, userId: string): Promise<boolean> {
  const alerts = await listActiveAlerts(db, userId);
  return alerts.some(alert => alert.reason !== 'test');
}

export function findActiveAlert(db: Database, alertId: string): Promise<AlertRow | undefined> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', alertId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
}

/** Runs `operation` under the user's lock, unless the alert has ended or no longer exists. */
export async function runWithActiveAlert(
  db: Database,
  alertId: string,
  operation: (transaction: Database, alert: AlertRow) => Promise<unknown>,
): Promise<void> {
  const userId = (await findActiveAlert(db, alertId))?.userId;
  if (userId === undefined) {
    return;
  }
  await runWithUserLock(db, userId, async transaction => {
    // The alert can change while this transaction waits for the lock.
    const alert = await findActiveAlert(transaction, alertId);
    if (alert !== undefined) {
      await operation(transaction, alert);
    }
  });
}
