import type { Database } from '../db/database.js';
import { getAlertSettings } from '../settings/alert-settings.js';
import { runWithActiveAlert } from './active-alerts.js';
import { getNextUpdateTime, updateAndScheduleAlert } from './deadlines.js';
import {
  createDeliveries,
  excludeDestinations,
  type Destination,
} from './deliveries/create-deliveries.js';
import type { AlertRow } from './rows.js';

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

export function sendLiveUpdate(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, async (transaction, alert) => {
    if (alert.nextUpdateAt === null || alert.nextUpdateAt > new Date()) {
      return;
    }
    const settings = await getAlertSettings(transaction, alert.userId);
    const nextUpdateAt = getNextUpdateTime(alert, settings);
    if (settings.liveUpdates) {
      const kind = nextUpdateAt === null ? 'updates_stopped' : 'location_update';
      await sendUpdateEmails(transaction, alert, kind);
    }
    const hasUnreportedFix = alert.hasUnreportedFix && !settings.liveUpdates;
    await updateAndScheduleAlert(transaction, alert, { nextUpdateAt, hasUnreportedFix });
  });
}
