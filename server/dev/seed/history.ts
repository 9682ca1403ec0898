import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import type { Selectable } from 'kysely';
import { selectChannels } from '../../src/contacts/channels.js';
import { listContacts } from '../../src/contacts/list-contacts.js';
import type { Database } from '../../src/db/database.js';
import type { Alerts, Channel, Deliveries } from '../../src/db/schema.generated.js';
import type { StoredLocation } from '../../src/db/stored-location.js';
import type { Coordinates, SeedAccount, SeedAlert } from './accounts.js';

type DeliveryResult = Pick<Selectable<Deliveries>, 'state' | 'error'>;

function createLocation(coordinates: Coordinates, capturedAt: Date): StoredLocation {
  return {
    ...coordinates,
    accuracyM: 12,
    capturedAt: capturedAt.toISOString(),
    isApproximate: false,
    batteryPercent: 64,
  };
}

function getDeliveryResult(channel: Channel, isPaid: boolean, isReached: boolean): DeliveryResult {
  if (channel === 'email') {
    return { state: 'sent', error: null };
  }
  if (!isPaid) {
    return { state: 'skipped', error: 'plan_restricted' };
  }
  return isReached
    ? { state: 'delivered', error: null }
    : { state: 'failed', error: channel === 'call' ? 'no_answer' : 'undelivered' };
}

function insertAlert(
  db: Database,
  userId: string,
  message: string,
  seedAlert: SeedAlert,
): Promise<Selectable<Alerts>> {
  const { reason, resolution, note } = seedAlert;
  const triggeredAt = subHours(new Date(), seedAlert.ageHours);
  const location = createLocation(seedAlert.coordinates, triggeredAt);
  const isCancelled = resolution === 'cancelled';
  return db
    .insertInto('alerts')
    .values({
      id: randomUUID(),
      userId,
      reason,
      mode: 'simultaneous',
      message,
      note,
      location,
      initialLocation: location,
      triggeredAt,
      createdAt: triggeredAt,
      dispatchedAt: isCancelled ? null : addSeconds(triggeredAt, 5),
      resolvedAt: isCancelled ? addSeconds(triggeredAt, 3) : addMinutes(triggeredAt, 10),
      resolution,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertRecipients(
  db: Database,
  alert: Selectable<Alerts>,
  seedAlert: SeedAlert,
  isPaid: boolean,
): Promise<void> {
  const { id: alertId, userId, createdAt, dispatchedAt } = alert;
  for (const contact of await listContacts(db, userId)) {
    const { id: contactId, sortOrder, name, phone, email } = contact;
    const respondedAt = name === seedAlert.responderName ? addMinutes(createdAt, 2) : null;
    const { id: recipientId } = await db
      .insertInto('recipients')
      .values({ alertId, contactId, sortOrder, name, phone, email, respondedAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    const channels = selectChannels({
      sms: contact.useSms,
      call: contact.useCall,
      email: contact.useEmail,
    });
    const deliveries = channels.map(channel => {
      const result = getDeliveryResult(channel, isPaid, name !== seedAlert.unreachedName);
      const attemptedAt = result.state === 'skipped' ? null : dispatchedAt;
      return {
        ...result,
        alertId,
        recipientId,
        kind: 'sos' as const,
        channel,
        attemptedAt,
        createdAt,
      };
    });
    await db.insertInto('deliveries').values(deliveries).execute();
  }
}

async function insertCheckIn(
  db: Database,
  userId: string,
  coordinates: Coordinates,
  ageHours: number,
): Promise<void> {
  const createdAt = subHours(new Date(), ageHours);
  const checkInId = randomUUID();
  const routineEmailId = randomUUID();
  const location = createLocation(coordinates, createdAt);
  await db
    .insertInto('checkIns')
    .values({ id: checkInId, userId, location, checkedInAt: createdAt, createdAt })
    .execute();
  await db
    .insertInto('routineEmails')
    .values({
      id: routineEmailId,
      userId,
      state: 'sent',
      sentAt: createdAt,
      expiresAt: createdAt,
      createdAt,
    })
    .execute();
  await db.insertInto('checkInEmails').values({ checkInId, routineEmailId }).execute();
}

/** Inserts the account's past alerts and check-ins. Nothing is sent. */
export async function insertHistory(
  db: Database,
  userId: string,
  account: SeedAccount,
): Promise<void> {
  for (const seedAlert of account.alerts) {
    const alert = await insertAlert(db, userId, account.message, seedAlert);
    if (alert.dispatchedAt !== null) {
      await insertRecipients(db, alert, seedAlert, account.plan !== 'free');
    }
    if (alert.reason === 'test') {
      await db
        .updateTable('users')
        .set({ lastTestAlertAt: alert.createdAt })
        .where('id', '=', userId)
        .execute();
    }
  }
  for (const { coordinates, ageHours } of account.checkIns) {
    await insertCheckIn(db, userId, coordinates, ageHours);
  }
}
