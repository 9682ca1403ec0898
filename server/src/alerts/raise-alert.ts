import type { Database } from '../db/database.js';
import type { AlertReason } from '../db/schema.generated.js';
import type { StoredLocation } from '../db/stored-location.js';
import { enqueueJobs } from '../queue/jobs.js';
import { getAlertSettings } from '../settings/alert-settings.js';
import type { AlertSettings } from '../settings/schemas.js';
import { getCancelWindowRemainingMs } from './cancel-window.js';
import { dispatchAlert } from './dispatch-alert.js';
import type { UserEnding } from './end-alert.js';
import type { AlertRow } from './rows.js';
import { DISPATCH_ALERT_TASK } from './task-names.js';

export interface NewAlert {
  id: string;
  userId: string;
  reason: AlertReason;
  triggeredAt: Date;
  location: StoredLocation | null;
  /** Absent if no device raised the alert. */
  sourceTokenHash?: string | null;
  /** If absent or empty, the message in the alert settings is used. */
  message?: string;
  note?: string;
  /** The user has ended another alert, and that request may still be in flight. */
  followsEnding?: boolean;
}

/** Returns undefined if an alert with that id exists. */
function insertAlert(
  transaction: Database,
  {
    id,
    userId,
    reason,
    triggeredAt,
    location,
    sourceTokenHash,
    message,
    note,
    followsEnding,
  }: NewAlert,
  settings: AlertSettings,
  ending?: UserEnding,
): Promise<AlertRow | undefined> {
  return transaction
    .insertInto('alerts')
    .values({
      id,
      userId,
      reason,
      mode: settings.mode,
      message: message || settings.message,
      note,
      followsEnding,
      initialLocation: location,
      location,
      sourceTokenHash,
      triggeredAt,
      createdAt: new Date(),
      resolution: ending?.resolution,
      resolvedAt: ending?.pressedAt,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/**
 * Stores an alert and dispatches it, at once or at the end of its cancel window. Does nothing if
 * an alert with that id exists. `transaction` must hold the user's lock.
 */
export async function raiseAlert(transaction: Database, newAlert: NewAlert): Promise<void> {
  const { id, userId } = newAlert;
  const settings = await getAlertSettings(transaction, userId);
  const alert = await insertAlert(transaction, newAlert, settings);
  if (alert === undefined) {
    return;
  }
  const remainingMs = getCancelWindowRemainingMs(alert, alert.createdAt);
  if (remainingMs === 0) {
    await dispatchAlert(transaction, alert, settings);
    return;
  }
  const runAt = new Date(alert.createdAt.getTime() + remainingMs);
  await enqueueJobs(transaction, [{ task: DISPATCH_ALERT_TASK, rowId: id, userId, runAt }]);
}

/** Stores, as history only, an alert that the user ended before the server had received it. */
export async function storeEndedAlert(
  transaction: Database,
  newAlert: NewAlert,
  ending: UserEnding,
): Promise<void> {
  const settings = await getAlertSettings(transaction, newAlert.userId);
  await insertAlert(transaction, newAlert, settings, ending);
}
