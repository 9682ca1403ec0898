/** What falls due after dispatch: the next round, the next live update and the expiry. */
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import type { AlertSettings } from '../settings/schemas.js';
import type { AlertRow } from './rows.js';
import { ESCALATE_ALERT_TASK, EXPIRE_ALERT_TASK, SEND_LIVE_UPDATE_TASK } from './task-names.js';

const MAX_ROUND_COUNT = 3;
const ESCALATION_DELAY_MS = 5 * millisecondsInMinute;
const LIVE_UPDATE_DURATION_MS = 2 * millisecondsInHour;
const ALERT_LIFETIME_MS = millisecondsInDay;
const TEST_ALERT_LIFETIME_MS = 10 * millisecondsInMinute;

/** Counts from now, when the last contact of `alert.round` is tried. Null if no round follows. */
export function getNextRoundTime({ reason, round }: AlertRow): Date | null {
  return reason === 'test' || round >= MAX_ROUND_COUNT
    ? null
    : new Date(Date.now() + ESCALATION_DELAY_MS);
}

/**
 * Returns null after `LIVE_UPDATE_DURATION_MS`. It ignores `settings.liveUpdates`, which is
 * read when each update is due, so that turning it on applies to an active alert.
 */
export function getNextUpdateTime(alert: AlertRow, settings: AlertSettings): Date | null {
  const nowMs = Date.now();
  const stopTimeMs = (alert.dispatchedAt?.getTime() ?? nowMs) + LIVE_UPDATE_DURATION_MS;
  return alert.reason === 'test' || nowMs >= stopTimeMs
    ? null
    : new Date(Math.min(nowMs + settings.updateIntervalMin * millisecondsInMinute, stopTimeMs));
}

export function getExpiryTime({ reason, createdAt }: AlertRow): Date {
  const lifetimeMs = reason === 'test' ? TEST_ALERT_LIFETIME_MS : ALERT_LIFETIME_MS;
  return new Date(createdAt.getTime() + lifetimeMs);
}

/**
 * Applies `changes` to the alert, and enqueues a job for each deadline among them. The jobs for
 * rounds and updates reread the stored deadline, so a later call can move or clear it.
 */
export async function updateAndScheduleAlert(
  transaction: Database,
  alert: AlertRow,
  { expiresAt, ...changes }: Partial<AlertRow> & { expiresAt?: Date },
): Promise<AlertRow> {
  const { id, userId } = alert;
  await transaction.updateTable('alerts').set(changes).where('id', '=', id).execute();
  const jobs = [
    { task: ESCALATE_ALERT_TASK, runAt: changes.nextRoundAt },
    { task: SEND_LIVE_UPDATE_TASK, runAt: changes.nextUpdateAt },
    { task: EXPIRE_ALERT_TASK, runAt: expiresAt },
  ].flatMap(({ task, runAt }) => (runAt ? [{ task, rowId: id, userId, runAt }] : []));
  await enqueueJobs(transaction, jobs);
  return { ...alert, ...changes };
}
