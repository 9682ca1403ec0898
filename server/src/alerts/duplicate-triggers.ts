import type { Database } from '../db/database.js';
import type { AlertReason } from '../db/schema.generated.js';
import { listActiveAlerts } from './active-alerts.js';
import type { NewAlert } from './raise-alert.js';
import type { AlertRow } from './rows.js';

const DUPLICATE_WINDOW_MS = 30_000;
const REASONS_NEVER_MERGED: AlertReason[] = ['timer', 'missed_checkin', 'test', 'duress'];

/** Merged with an alert whose ending arrives late, a new call for help would end with it. */
function isMergeable({ reason, followsEnding }: NewAlert | AlertRow): boolean {
  return !followsEnding && !REASONS_NEVER_MERGED.includes(reason);
}

/** Compares trigger times, not arrival times, because either request can arrive late. */
function isDuplicate(trigger: NewAlert, alert: AlertRow): boolean {
  const intervalMs = Math.abs(trigger.triggeredAt.getTime() - alert.triggeredAt.getTime());
  return intervalMs < DUPLICATE_WINDOW_MS && isMergeable(trigger) && isMergeable(alert);
}

/** Returns the active alert that `trigger` was merged into, or undefined if it is no duplicate. */
export async function mergeDuplicateTrigger(
  transaction: Database,
  trigger: NewAlert,
): Promise<AlertRow | undefined> {
  const activeAlerts = await listActiveAlerts(transaction, trigger.userId);
  const alert = activeAlerts.findLast(activeAlert => isDuplicate(trigger, activeAlert));
  if (alert !== undefined) {
    await transaction
      .insertInto('duplicateTriggers')
      .values({ id: trigger.id, alertId: alert.id, triggeredAt: trigger.triggeredAt })
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
    // The user is with the device that triggered last.
    await transaction
      .updateTable('alerts')
      .set({ sourceTokenHash: trigger.sourceTokenHash })
      .where('id', '=', alert.id)
      .execute();
  }
  return alert;
}

/**
 * A trigger time is late by the network delay of the request that reported it, so the earliest
 * report is the most accurate. Keeping it means that a slow retry never outdates an ending.
 */
export async function keepEarliestTriggerTime(
  transaction: Database,
  trigger: NewAlert,
): Promise<void> {
  await transaction
    .updateTable('duplicateTriggers')
    .set({ triggeredAt: trigger.triggeredAt })
    .where('id', '=', trigger.id)
    .where('triggeredAt', '>', trigger.triggeredAt)
    .execute();
}

/**
 * Returns true if a trigger of `alert` came after `time`. It leaves out the trigger `triggerId`,
 * which came before its own ending whatever network delay does to the two times.
 */
export async function hasLaterTrigger(
  db: Database,
  alert: AlertRow,
  triggerId: string,
  time: Date,
): Promise<boolean> {
  const duplicates = await db
    .selectFrom('duplicateTriggers')
    .select(['id', 'triggeredAt'])
    .where('alertId', '=', alert.id)
    .execute();
  return [alert, ...duplicates].some(
    ({ id, triggeredAt }) => id !== triggerId && triggeredAt > time,
  );
}
