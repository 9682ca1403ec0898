import type { Database } from '../db/database.js';
import { runWithActiveAlert } from './active-alerts.js';
import { recordEnding } from './end-alert.js';

/** Records "I'm responding". The first time is kept, and an alert that has ended is unchanged. */
export async function recordResponse(db: Database, recipientId: string): Promise<void> {
  await db
    .updateTable('recipients')
    .from('alerts')
    .set({ respondedAt: new Date() })
    .whereRef('alerts.id', '=', 'recipients.alertId')
    .where('recipients.id', '=', recipientId)
    .where('contactId', 'is not', null)
    .where('respondedAt', 'is', null)
    .where('resolvedAt', 'is', null)
    .execute();
}

/**
 * Records a text reply of `1` from `phone`. A number can be a contact of several users, so the
 * reply counts only for the one whose alert was sent to it last.
 */
export async function recordTextResponse(db: Database, phone: string): Promise<void> {
  const recipients = await db
    .selectFrom('recipients')
    .innerJoin('alerts', 'alerts.id', 'recipients.alertId')
    .innerJoin('deliveries', 'deliveries.recipientId', 'recipients.id')
    .select(['recipients.id', 'alerts.userId'])
    .where('phone', '=', phone)
    .where('resolvedAt', 'is', null)
    .where('kind', '=', 'sos')
    .where('channel', '!=', 'email')
    .where('attemptCount', '>', 0)
    .groupBy(['recipients.id', 'alerts.userId'])
    .orderBy(builder => builder.fn.max('attemptedAt'), 'desc')
    .execute();
  const userId = recipients[0]?.userId;
  for (const recipient of recipients.filter(candidate => candidate.userId === userId)) {
    await recordResponse(db, recipient.id);
  }
}

/** Records "I've confirmed they're safe". A duress alert can be ended only by its user. */
export async function resolveAlertByContact(db: Database, recipientId: string): Promise<void> {
  const recipient = await db
    .selectFrom('recipients')
    .select(['alertId', 'name'])
    .where('id', '=', recipientId)
    .where('contactId', 'is not', null)
    .executeTakeFirst();
  if (recipient === undefined) {
    return;
  }
  await runWithActiveAlert(db, recipient.alertId, async (transaction, alert) => {
    if (alert.reason === 'duress') {
      return;
    }
    await transaction
      .updateTable('recipients')
      .set({ hasResolved: true })
      .where('id', '=', recipientId)
      .execute();
    await recordEnding(transaction, alert, 'contact', { resolvedByName: recipient.name });
  });
}
