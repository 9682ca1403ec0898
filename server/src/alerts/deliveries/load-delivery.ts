import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { MessageAlert, MessageUser } from '../messages/message-input.js';
import type { DeliveryRow } from '../rows.js';

/** A delivery with all that is needed to decide on it and to compose its message. */
export interface LoadedDelivery extends DeliveryRow {
  userId: string;
  user: MessageUser;
  alert: MessageAlert;
  contactId: string | null;
  linkToken: string | null;
  /** The recipient's email address or phone number, as it was at dispatch. */
  address: string;
  optOutToken: string | null;
  isOptedOut: boolean;
  /** True if the last delivery to `address` failed permanently on any channel. */
  hasAddressFailed: boolean;
}

const address = sql<string>`case channel when 'email' then recipients.email else recipients.phone end`;

/** Runs before every attempt, so it is a single query. */
export async function loadDelivery(
  db: Database,
  deliveryId: string,
): Promise<LoadedDelivery | undefined> {
  const row = await db
    .selectFrom('deliveries')
    .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
    .innerJoin('alerts', 'alerts.id', 'deliveries.alertId')
    .innerJoin('users', 'users.id', 'alerts.userId')
    .leftJoin('contactAddresses', join =>
      join.onRef('contactAddresses.userId', '=', 'users.id').on('address', '=', address),
    )
    .leftJoin('smsOptOuts', join =>
      join.onRef('smsOptOuts.phone', '=', 'recipients.phone').on('channel', '=', 'sms'),
    )
    .selectAll('deliveries')
    .select(['alerts.userId', 'contactId', 'linkToken', 'optOutToken', address.as('address')])
    .select(['users.name', 'users.email', 'users.phone', 'timeZone', 'emergencyNumber'])
    .select(['reason', 'message', 'note', 'location', 'photoId', 'triggeredAt'])
    .select(['resolvedAt', 'resolution', 'resolvedByName'])
    .select(
      sql<boolean>`opted_out_at is not null or sms_opt_outs.phone is not null`.as('isOptedOut'),
    )
    .select(
      sql<boolean>`(has_sms_failed or has_call_failed or has_email_failed) is true`.as(
        'hasAddressFailed',
      ),
    )
    .where('deliveries.id', '=', deliveryId)
    .executeTakeFirst();
  return row && { ...row, user: row, alert: row };
}
