import type { Database } from '../db/database.js';
import type { AlertResolution } from '../db/schema.generated.js';
import { ApiError } from '../http/api-error.js';
import { runWithUserLock } from '../users/lock-user.js';
import { runWithActiveAlert } from './active-alerts.js';
import { sendAllClearIfDue } from './all-clear.js';
import { ENDING_KINDS } from './deliveries/kinds.js';
import { hasLaterTrigger } from './duplicate-triggers.js';
import { findOwnAlert, getOwnAlert } from './find-alert.js';
import type { AlertRow } from './rows.js';
import type { UserResolution } from './schemas.js';

/** A press of Cancel, Stop or "I'm safe". */
export interface UserEnding {
  /** The id under which the phone knows the alert. */
  triggerId: string;
  resolution: UserResolution;
  pressedAt: Date;
}

/** A send in flight is left alone: its job records the result and starts no further attempt. */
async function stopDeliveries(transaction: Database, alertId: string): Promise<void> {
  const updateQueued = transaction
    .updateTable('deliveries')
    .where('alertId', '=', alertId)
    .where('kind', 'not in', ENDING_KINDS)
    .where('state', '=', 'queued')
    .where('isInFlight', '=', false);
  await updateQueued
    .where('attemptCount', '=', 0)
    .set({ state: 'skipped', error: 'alert_ended' })
    .execute();
  await updateQueued.set({ state: 'failed' }).execute();
  await transaction
    .updateTable('recipients')
    .set({ startsAt: null })
    .where('alertId', '=', alertId)
    .execute();
}

/** Every way of ending an alert goes through here. `transaction` must hold the user's lock. */
export async function recordEnding(
  transaction: Database,
  alert: AlertRow,
  resolution: AlertResolution,
  details: { resolvedByName?: string; endingPressedAt?: Date } = {},
): Promise<void> {
  await transaction
    .updateTable('alerts')
    .set({ resolvedAt: new Date(), resolution, resolvedByName: null, ...details })
    .where('id', '=', alert.id)
    .execute();
  await stopDeliveries(transaction, alert.id);
  if (alert.reason !== 'test') {
    await sendAllClearIfDue(transaction, alert);
  }
}

/** After a contact's resolution or an expiry, the contacts have yet to hear from the user. */
function canUserEnd({ resolution }: AlertRow): boolean {
  return resolution === null || resolution === 'contact' || resolution === 'expired';
}

export async function applyUserEnding(
  transaction: Database,
  alert: AlertRow,
  ending: UserEnding,
): Promise<void> {
  const isLateCancel = ending.resolution === 'cancelled' && alert.dispatchedAt !== null;
  // Cancel needs no PIN, so cancelling a duplicate must not stop the alert that has gone out.
  const cancelsDuplicateOnly = isLateCancel && ending.triggerId !== alert.id;
  if (cancelsDuplicateOnly || !canUserEnd(alert)) {
    return;
  }
  // Network delay makes a press look later than it was, and a late Cancel has been delayed.
  const pressedAt = isLateCancel ? alert.triggeredAt : ending.pressedAt;
  if (await hasLaterTrigger(transaction, alert, ending.triggerId, pressedAt)) {
    throw new ApiError(
      409,
      'outdated_ending',
      'You sent another SOS after that, so the alert is still active.',
    );
  }
  await recordEnding(transaction, alert, isLateCancel ? 'stopped' : ending.resolution, {
    endingPressedAt: ending.pressedAt,
  });
}

export function receiveEnding(db: Database, userId: string, ending: UserEnding): Promise<AlertRow> {
  return runWithUserLock(db, userId, async transaction => {
    const alert = await getOwnAlert(transaction, userId, ending.triggerId);
    await applyUserEnding(transaction, alert, ending);
    return getOwnAlert(transaction, userId, alert.id);
  });
}

/**
 * Ends an alert because the user cancelled its timer or checked in. Does nothing if they have no
 * such alert or have already ended it. `transaction` must hold the user's lock.
 */
export async function endAlert(
  transaction: Database,
  {
    userId,
    alertId,
    resolution,
  }: { userId: string; alertId: string; resolution: 'stopped' | 'checked_in' },
): Promise<void> {
  const alert = await findOwnAlert(transaction, userId, alertId);
  if (alert !== undefined && canUserEnd(alert)) {
    await recordEnding(transaction, alert, resolution);
  }
}

export function expireAlert(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, (transaction, alert) =>
    recordEnding(transaction, alert, 'expired'),
  );
}
