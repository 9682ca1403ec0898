import type { Database } from '../db/database.js';
import { getPhotoUrl } from '../photos/photo-url.js';
import { getAlertState } from './alert-state.js';
import { getCancelWindowRemainingMs } from './cancel-window.js';
import type { Alert, Delivery, Recipient } from './response-schemas.js';
import type { AlertRow, DeliveryRow, RecipientRow } from './rows.js';

interface AlertDetails {
  recipients: RecipientRow[];
  deliveries: DeliveryRow[];
}

async function loadDetails(db: Database, alerts: AlertRow[]): Promise<AlertDetails> {
  const alertIds = alerts.filter(alert => alert.dispatchedAt !== null).map(alert => alert.id);
  if (alertIds.length === 0) {
    return { recipients: [], deliveries: [] };
  }
  const [recipients, deliveries] = await Promise.all([
    db
      .selectFrom('recipients')
      .selectAll()
      .where('alertId', 'in', alertIds)
      .orderBy('sortOrder')
      .execute(),
    db
      .selectFrom('deliveries')
      .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
      .selectAll('deliveries')
      .where('deliveries.alertId', 'in', alertIds)
      .where('kind', '=', 'sos')
      .orderBy('createdAt')
      .orderBy('sortOrder')
      .orderBy('channel')
      .execute(),
  ]);
  return { recipients, deliveries };
}

function serializeRecipient({
  id,
  contactId,
  firstRecipientId,
  name,
  startsAt,
  respondedAt,
}: RecipientRow): Recipient {
  return {
    id,
    contactId,
    firstRecipientId: firstRecipientId ?? undefined,
    name,
    startsAt: startsAt?.toISOString() ?? null,
    respondedAt: respondedAt?.toISOString() ?? null,
  };
}

function serializeDelivery(delivery: DeliveryRow, recipients: Recipient[]): Delivery {
  const { id, alertId, recipientId, channel, round, state, providerId, error } = delivery;
  return {
    id,
    alertId,
    recipientId,
    contactId: recipients.find(recipient => recipient.id === recipientId)?.contactId ?? null,
    channel,
    round,
    state,
    providerId,
    error,
    attemptedAt: delivery.attemptedAt?.toISOString() ?? null,
  };
}

function createAlertResponse(alert: AlertRow, details: AlertDetails): Alert {
  const now = new Date();
  const recipients = details.recipients
    .filter(({ alertId }) => alertId === alert.id)
    .map(serializeRecipient);
  const deliveries = details.deliveries
    .filter(({ alertId }) => alertId === alert.id)
    .map(delivery => serializeDelivery(delivery, recipients));
  return {
    id: alert.id,
    reason: alert.reason,
    state: getAlertState(alert, deliveries),
    mode: alert.mode,
    message: alert.message,
    note: alert.note,
    location: alert.location,
    photoUrl: alert.photoId === null ? null : getPhotoUrl(alert.photoId),
    triggeredAt: alert.triggeredAt.toISOString(),
    createdAt: alert.createdAt.toISOString(),
    cancelWindowRemainingMs: getCancelWindowRemainingMs(alert, now),
    dispatchedAt: alert.dispatchedAt?.toISOString() ?? null,
    resolvedAt: alert.resolvedAt?.toISOString() ?? null,
    resolution: alert.resolution,
    resolvedByName: alert.resolvedByName,
    recipients,
    deliveries,
    serverTime: now.toISOString(),
  };
}

export async function serializeAlert(db: Database, alert: AlertRow): Promise<Alert> {
  return createAlertResponse(alert, await loadDetails(db, [alert]));
}

/** Takes two queries, however many alerts there are. */
export async function serializeAlerts(db: Database, alerts: AlertRow[]): Promise<Alert[]> {
  const details = await loadDetails(db, alerts);
  return alerts.map(alert => createAlertResponse(alert, details));
}
