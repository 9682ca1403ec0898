import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import { getAlertSettings } from '../settings/alert-settings.js';
import type { AlertSettings } from '../settings/schemas.js';
import { runWithActiveAlert } from './active-alerts.js';
import {
  createDeliveries,
  excludeDestinations,
  type Destination,
} from './deliveries/create-deliveries.js';
import type { AlertRow } from './rows.js';
import { SEND_LIVE_UPDATE_TASK } from './task-names.js';

const LIVE_UPDATE_DURATION_MS = 2 * 60 * 60 * 1000;

function getStopTimeMs({ dispatchedAt, createdAt }: AlertRow): number {
  return (dispatchedAt ?? createdAt).getTime() + LIVE_UPDATE_DURATION_MS;
}

/** Returns the email addresses and text numbers to which the SOS has gone or is going. */
function listDestinations(db: Database, alertId: string): Promise<Destination[]> {
  return db
    .selectFrom('deliveries')
    .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
    .select(['recipientId', 'channel'])
    .where('deliveries.alertId', '=', alertId)
    .where('contactId', 'is not', null)
    .where('kind', '=', 'sos')
    .where('channel', '!=', 'call')
    .where('state', 'not in', ['failed', 'skipped'])
    .where('dueAt', 'is not', null)
    .groupBy(['sortOrder', 'recipientId', 'channel'])
    .orderBy('sortOrder')
    .execute();
}

/** The SOS went out with no location or an old one, so this ignores the live updates setting. */
export async function sendFirstFreshFix(transaction: Database, alert: AlertRow): Promise<void> {
  const destinations = await listDestinations(transaction, alert.id);
  await createDeliveries(
    transaction,
    alert,
    destinations.map(destination => ({
      ...destination,
      kind: 'location_update',
      hasNewLocation: true,
    })),
  );
}

async function sendUpdateEmails(
  transaction: Database,
  alert: AlertRow,
  kind: 'location_update' | 'updates_stopped',
): Promise<void> {
  // An email that is still being retried will carry the latest fix, so an outage builds no backlog.
  const queuedDeliveries = await transaction
    .selectFrom('deliveries')
    .select(['recipientId', 'channel'])
    .where('alertId', '=', alert.id)
    .where('kind', 'in', ['sos', kind])
    .where('state', '=', 'queued')
    .execute();
  const destinations = excludeDestinations(
    await listDestinations(transaction, alert.id),
    queuedDeliveries,
  ).filter(({ channel }) => channel === 'email');
  await createDeliveries(
    transaction,
    alert,
    destinations.map(destination => ({
      ...destination,
      kind,
      hasNewLocation: alert.hasUnreportedFix,
    })),
  );
}

/** The job runs with live updates off too, so that turning them on applies to an active alert. */
export async function scheduleLiveUpdate(
  transaction: Database,
  alert: AlertRow,
  settings: AlertSettings,
): Promise<void> {
  const { id, userId } = alert;
  const runAt = new Date(
    Math.min(Date.now() + settings.updateIntervalMin * 60_000, getStopTimeMs(alert)),
  );
  await transaction
    .updateTable('alerts')
    .set({ nextUpdateAt: runAt })
    .where('id', '=', id)
    .execute();
  await enqueueJobs(transaction, [{ task: SEND_LIVE_UPDATE_TASK, rowId: id, userId, runAt }]);
}

export function sendLiveUpdate(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, async (transaction, alert) => {
    if (alert.nextUpdateAt === null || alert.nextUpdateAt > new Date()) {
      return;
    }
    const settings = await getAlertSettings(transaction, alert.userId);
    const isLastUpdate = Date.now() >= getStopTimeMs(alert);
    if (settings.liveUpdates) {
      await sendUpdateEmails(
        transaction,
        alert,
        isLastUpdate ? 'updates_stopped' : 'location_update',
      );
    }
    await transaction
      .updateTable('alerts')
      .set({
        nextUpdateAt: null,
        hasUnreportedFix: alert.hasUnreportedFix && !settings.liveUpdates,
      })
      .where('id', '=', alertId)
      .execute();
    if (!isLastUpdate) {
      await scheduleLiveUpdate(transaction, alert, settings);
    }
  });
}
