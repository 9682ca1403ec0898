import { selectChannels } from '../contacts/channels.js';
import { listContacts, type ListedContact } from '../contacts/list-contacts.js';
import type { Database } from '../db/database.js';
import type { Channel, DeliveryError } from '../db/schema.generated.js';
import { runWithActiveAlert } from './active-alerts.js';
import { addRecipients } from './add-recipients.js';
import { getNextRoundTime, updateAndScheduleAlert } from './deadlines.js';
import {
  createDeliveries,
  excludeDestinations,
  type NewDelivery,
} from './deliveries/create-deliveries.js';
import { isOnFreePlan } from './plan-limits.js';
import type { AlertRow, DeliveryRow, RecipientRow } from './rows.js';
import { startNextTurn } from './sequence.js';

interface RoundInput {
  recipients: RecipientRow[];
  contacts: ListedContact[];
  /** SOS deliveries of earlier rounds that are still being retried, and so need no repeat. */
  queuedDeliveries: DeliveryRow[];
}

function listChannels(recipient: RecipientRow, contact: ListedContact): Channel[] {
  return selectChannels({
    sms: contact.useSms && recipient.phone !== null,
    call: contact.useCall && recipient.phone !== null,
    email: contact.useEmail && recipient.email !== null,
  });
}

function getSkipReason(
  contact: ListedContact,
  channel: Channel,
  isFreePlan: boolean,
): DeliveryError | null {
  if (isFreePlan && channel !== 'email') {
    return 'plan_restricted';
  }
  return contact.optedOutChannels.includes(channel) ? 'opted_out' : null;
}

function planDeliveries(
  alert: AlertRow,
  recipient: RecipientRow,
  contact: ListedContact,
  isFreePlan: boolean,
): NewDelivery[] {
  return listChannels(recipient, contact).map(channel => {
    const skipReason = getSkipReason(contact, channel, isFreePlan);
    const waitsForTurn = alert.mode === 'sequential' && channel !== 'email' && skipReason === null;
    return {
      recipientId: recipient.id,
      kind: 'sos',
      channel,
      round: alert.round,
      skipReason,
      waitsForTurn,
    };
  });
}

/** Creates the SOS deliveries of `alert.round`, under the plan that is in effect now. */
export async function startRound(
  transaction: Database,
  alert: AlertRow,
  { recipients, contacts, queuedDeliveries }: RoundInput,
): Promise<void> {
  const isFreePlan = await isOnFreePlan(transaction, alert.userId);
  const plannedDeliveries = recipients.flatMap(recipient => {
    const contact = contacts.find(({ id }) => id === recipient.contactId);
    return contact === undefined ? [] : planDeliveries(alert, recipient, contact, isFreePlan);
  });
  const deliveries = excludeDestinations(plannedDeliveries, queuedDeliveries);
  await createDeliveries(transaction, alert, deliveries);
  if (deliveries.some(delivery => delivery.waitsForTurn)) {
    await startNextTurn(transaction, alert);
  }
}

/** Starts the next round when it is due, unless a contact has responded. */
export function escalateAlert(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, async (transaction, alert) => {
    const recipients = await transaction
      .selectFrom('recipients')
      .selectAll()
      .where('alertId', '=', alertId)
      .orderBy('sortOrder')
      .execute();
    const isDue = alert.nextRoundAt !== null && alert.nextRoundAt <= new Date();
    const hasResponse = recipients.some(
      ({ contactId, respondedAt }) => contactId !== null && respondedAt !== null,
    );
    if (!isDue || hasResponse) {
      return;
    }
    const round = alert.round + 1;
    const nextRoundAt = getNextRoundTime({ ...alert, round });
    const escalatedAlert = await updateAndScheduleAlert(transaction, alert, { round, nextRoundAt });
    const queuedDeliveries = await transaction
      .selectFrom('deliveries')
      .selectAll()
      .where('alertId', '=', alertId)
      .where('kind', '=', 'sos')
      .where('state', '=', 'queued')
      .execute();
    const contacts = await listContacts(transaction, alert.userId);
    // Whoever holds the phone during a duress alert could add themselves, and so learn of it.
    const addedContacts = alert.reason === 'duress' ? [] : contacts;
    await startRound(transaction, escalatedAlert, {
      recipients: await addRecipients(transaction, alert, addedContacts, recipients),
      contacts,
      queuedDeliveries,
    });
  });
}
