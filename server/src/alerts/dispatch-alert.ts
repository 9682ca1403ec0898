import { listContacts } from '../contacts/list-contacts.js';
import type { Database } from '../db/database.js';
import { getAlertSettings } from '../settings/alert-settings.js';
import type { AlertSettings } from '../settings/schemas.js';
import { runWithActiveAlert } from './active-alerts.js';
import { addRecipients } from './add-recipients.js';
import {
  getExpiryTime,
  getNextRoundTime,
  getNextUpdateTime,
  updateAndScheduleAlert,
} from './deadlines.js';
import { startRound } from './rounds.js';
import type { AlertRow } from './rows.js';

/** Returns the id of the photo, which goes with no later alert. */
async function consumePendingPhoto(transaction: Database, userId: string): Promise<string | null> {
  const photo = await transaction
    .updateTable('photos')
    .set({ isPending: false })
    .where('userId', '=', userId)
    .where('isPending', '=', true)
    .returning('id')
    .executeTakeFirst();
  return photo?.id ?? null;
}

/** Queues the first round of messages, to the contacts as they are now, and the later deadlines. */
export async function dispatchAlert(
  transaction: Database,
  pendingAlert: AlertRow,
  settings: AlertSettings,
): Promise<void> {
  const { userId, reason } = pendingAlert;
  const isTest = reason === 'test';
  // A photo that disappeared from the app would reveal a duress alert.
  const includesPhoto = settings.includePhoto && !isTest && reason !== 'duress';
  const photoId = includesPhoto ? await consumePendingPhoto(transaction, userId) : null;
  const alert = await updateAndScheduleAlert(transaction, pendingAlert, {
    dispatchedAt: new Date(),
    photoId,
    nextRoundAt: getNextRoundTime(pendingAlert),
    nextUpdateAt: getNextUpdateTime(pendingAlert, settings),
    expiresAt: getExpiryTime(pendingAlert),
  });

  const contacts = await listContacts(transaction, userId);
  const recipients = await addRecipients(transaction, alert, contacts);
  await startRound(transaction, alert, { recipients, contacts, queuedDeliveries: [] });

  if (isTest) {
    await transaction
      .updateTable('users')
      .set({ lastTestAlertAt: alert.dispatchedAt })
      .where('id', '=', userId)
      .execute();
  }
}

/** Runs at the end of the cancel window. */
export function dispatchPendingAlert(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, async (transaction, alert) => {
    if (alert.dispatchedAt === null) {
      await dispatchAlert(transaction, alert, await getAlertSettings(transaction, alert.userId));
    }
  });
}
