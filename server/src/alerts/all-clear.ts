/**
 * The message that tells contacts how things ended: an `all_clear` when the user ended the last
 * alert, a `contact_resolution` when a contact did, and nothing when it expired. It waits until
 * no real alert is active, and then covers the recipients of all the alerts that have ended.
 */
import { millisecondsInDay } from 'date-fns/constants';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database.js';
import type { DB, DeliveryKind } from '../db/schema.generated.js';
import { hasActiveRealAlert } from './active-alerts.js';
import {
  createDeliveries,
  excludeDestinations,
  type Destination,
} from './deliveries/create-deliveries.js';
import { ENDING_KINDS } from './deliveries/kinds.js';
import type { AlertRow } from './rows.js';

/** No attempt at an all-clear starts this long after the ending that it reports. */
export const ALL_CLEAR_LIFETIME_MS = millisecondsInDay;

interface ContactDestination extends Destination {
  contactId: string | null;
}

function selectAlertIds(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'alerts', { id: string }> {
  return db.selectFrom('alerts').select('id').where('userId', '=', userId);
}

export async function hasUnsentAllClear(db: Database, userId: string): Promise<boolean> {
  const delivery = await db
    .selectFrom('deliveries')
    .select('id')
    .where('alertId', 'in', selectAlertIds(db, userId))
    .where('kind', 'in', ENDING_KINDS)
    .where('state', '=', 'queued')
    .executeTakeFirst();
  return delivery !== undefined;
}

/** Skips the all-clears that are waiting to be sent. Their recipients get the next one. */
export async function withdrawAllClear(transaction: Database, userId: string): Promise<void> {
  await transaction
    .with('withdrawn', query =>
      query
        .updateTable('deliveries')
        .set({ state: 'skipped' })
        .where('alertId', 'in', selectAlertIds(transaction, userId))
        .where('kind', 'in', ENDING_KINDS)
        .where('state', '=', 'queued')
        .where('isInFlight', '=', false)
        .returning('recipientId'),
    )
    .updateTable('recipients')
    .set({ isAllClearOwed: true })
    .where('id', 'in', builder => builder.selectFrom('withdrawn').select('recipientId'))
    .execute();
}

/** Contacts never heard of an alert that ended in its cancel window, so that one does not count. */
function findLastEndedAlert(db: Database, endedAlert: AlertRow): Promise<AlertRow | undefined> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', endedAlert.userId)
    .where('reason', '!=', 'test')
    .where('dispatchedAt', 'is not', null)
    .where('resolvedAt', '>', new Date(Date.now() - ALL_CLEAR_LIFETIME_MS))
    .orderBy(builder => builder('id', '=', endedAlert.id), 'desc')
    .orderBy('resolvedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * Returns each attempted address of each contact once, as a recipient of `alert` if possible. An
 * address that the user has replaced is left out if its alert ended long before `alert`.
 */
async function listOwedDestinations(db: Database, alert: AlertRow): Promise<ContactDestination[]> {
  const earliestEnding = new Date(alert.createdAt.getTime() - ALL_CLEAR_LIFETIME_MS);
  const attempts = await db
    .selectFrom('recipients')
    .innerJoin('alerts', 'alerts.id', 'recipients.alertId')
    .innerJoin('contacts', 'contacts.id', 'recipients.contactId')
    .innerJoin('deliveries', 'deliveries.recipientId', 'recipients.id')
    .select(['recipientId', 'contactId', 'channel', 'recipients.email', 'recipients.phone'])
    .where('alerts.userId', '=', alert.userId)
    .where('isAllClearOwed', '=', true)
    .where('attemptCount', '>', 0)
    .where(builder =>
      builder.or([
        builder('resolvedAt', '>', earliestEnding),
        builder('channel', '=', 'email').and(
          'recipients.email',
          '=',
          builder.ref('contacts.email'),
        ),
        builder('channel', '!=', 'email').and(
          'recipients.phone',
          '=',
          builder.ref('contacts.phone'),
        ),
      ]),
    )
    .orderBy(builder => builder('recipients.alertId', '=', alert.id))
    .orderBy('recipients.sortOrder')
    .orderBy('recipientId')
    .execute();
  const destinationByKey = new Map<string, ContactDestination>();
  for (const { recipientId, contactId, channel, email, phone } of attempts) {
    // A contact who was called gets a text.
    const isEmail = channel === 'email';
    const key = `${contactId} ${isEmail ? email : phone}`;
    destinationByKey.set(key, { recipientId, contactId, channel: isEmail ? 'email' : 'sms' });
  }
  return [...destinationByKey.values()];
}

/** Leaves out the destinations that already have this message, as after a partial withdrawal. */
async function createMissingDeliveries(
  transaction: Database,
  alert: AlertRow,
  kind: DeliveryKind,
  destinations: Destination[],
): Promise<void> {
  const existingDeliveries = await transaction
    .selectFrom('deliveries')
    .select(['recipientId', 'channel'])
    .where('alertId', '=', alert.id)
    .where('kind', '=', kind)
    .where('state', '!=', 'skipped')
    .execute();
  const deliveries = excludeDestinations(destinations, existingDeliveries).map(
    ({ recipientId, channel }) => ({ recipientId, channel, kind }),
  );
  await createDeliveries(transaction, alert, deliveries);
}

/** The all-clear stays owed, because the user can still confirm that they are safe. */
async function sendContactResolution(transaction: Database, alert: AlertRow): Promise<void> {
  const resolver = await transaction
    .selectFrom('recipients')
    .select('contactId')
    .where('alertId', '=', alert.id)
    .where('hasResolved', '=', true)
    .executeTakeFirst();
  const destinations = await listOwedDestinations(transaction, alert);
  const otherDestinations = destinations.filter(
    ({ contactId }) => contactId !== resolver?.contactId,
  );
  await createMissingDeliveries(transaction, alert, 'contact_resolution', otherDestinations);
}

async function sendAllClear(transaction: Database, alert: AlertRow): Promise<void> {
  await createMissingDeliveries(
    transaction,
    alert,
    'all_clear',
    await listOwedDestinations(transaction, alert),
  );
  await transaction
    .updateTable('recipients')
    .set({ isAllClearOwed: false })
    .where('alertId', 'in', selectAlertIds(transaction, alert.userId))
    .where('isAllClearOwed', '=', true)
    .execute();
}

/** Call this in the transaction that ends a real alert. */
export async function sendAllClearIfDue(
  transaction: Database,
  endedAlert: AlertRow,
): Promise<void> {
  if (await hasActiveRealAlert(transaction, endedAlert.userId)) {
    return;
  }
  await withdrawAllClear(transaction, endedAlert.userId);
  const alert = await findLastEndedAlert(transaction, endedAlert);
  if (alert === undefined || alert.resolution === 'expired') {
    return;
  }
  await (alert.resolution === 'contact'
    ? sendContactResolution(transaction, alert)
    : sendAllClear(transaction, alert));
}
