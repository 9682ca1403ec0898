import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import { runWithActiveAlert } from './active-alerts.js';
import { recordEnding } from './end-alert.js';
import type { AlertRow } from './rows.js';
import { EXPIRE_ALERT_TASK } from './task-names.js';

const ALERT_LIFETIME_MS = 24 * 60 * 60 * 1000;
const TEST_ALERT_LIFETIME_MS = 10 * 60 * 1000;

export async function scheduleExpiry(transaction: Database, alert: AlertRow): Promise<void> {
  const { id, userId, reason, createdAt } = alert;
  const lifetimeMs = reason === 'test' ? TEST_ALERT_LIFETIME_MS : ALERT_LIFETIME_MS;
  const runAt = new Date(createdAt.getTime() + lifetimeMs);
  await enqueueJobs(transaction, [{ task: EXPIRE_ALERT_TASK, rowId: id, userId, runAt }]);
}

export function expireAlert(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, (transaction, alert) =>
    recordEnding(transaction, alert, 'expired'),
  );
}
