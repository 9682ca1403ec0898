import type { Pool } from 'pg';
import type { MessageAlert, MessageUser } from '../messages/message-input.js';
import type { DeliveryRow } from '../rows.js';

type AttemptColumn = 'providerId' | 'error' | 'attemptedAt' | 'isInFlight';

/** A delivery with all that is needed to decide on it and to compose its message. */
export interface LoadedDelivery extends Omit<DeliveryRow, AttemptColumn> {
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
  hasResponse: boolean;
  hasOtherDuressAlert: boolean;
}

type JoinedRow = Omit<LoadedDelivery, 'user' | 'alert'> & MessageUser & MessageAlert;

/**
 * A prepared statement, because it runs before every attempt and takes PostgreSQL seven times as
 * long to plan as to run. With `*` in it, a migration that adds a column would make it fail on the
 * instances that are still running.
 */
const LOAD_DELIVERY_STATEMENT = {
  name: 'load_delivery',
  text: `
    select
      deliveries.id, deliveries.alert_id as "alertId", deliveries.recipient_id as "recipientId",
      deliveries.kind, deliveries.channel, deliveries.round, deliveries.state,
      deliveries.is_redial as "isRedial", deliveries.has_new_location as "hasNewLocation",
      deliveries.attempt_count as "attemptCount",
      deliveries.due_at as "dueAt", deliveries.created_at as "createdAt",
      recipients.contact_id as "contactId", recipients.link_token as "linkToken",
      alerts.user_id as "userId", alerts.reason, alerts.message, alerts.note, alerts.location,
      alerts.photo_id as "photoId", alerts.triggered_at as "triggeredAt", alerts.resolution,
      alerts.resolved_at as "resolvedAt", alerts.resolved_by_name as "resolvedByName",
      alerts.ending_pressed_at as "endingPressedAt",
      users.name, users.email, users.phone,
      users.time_zone as "timeZone", users.emergency_number as "emergencyNumber",
      destination.address, opt_out_token as "optOutToken",
      opted_out_at is not null or (
        channel = 'sms' and exists (select from sms_opt_outs where phone = destination.address)
      ) as "isOptedOut",
      (has_sms_failed or has_call_failed or has_email_failed) is true as "hasAddressFailed",
      exists (
        select from recipients as responders
        where responders.alert_id = alerts.id and responders.responded_at is not null
      ) as "hasResponse",
      exists (
        select from alerts as others
        where others.user_id = users.id and others.id != alerts.id
          and others.reason = 'duress' and others.resolved_at is null
      ) as "hasOtherDuressAlert"
    from deliveries
    join recipients on recipients.id = deliveries.recipient_id
    join alerts on alerts.id = deliveries.alert_id
    join users on users.id = alerts.user_id
    cross join lateral (
      select case channel when 'email' then recipients.email else recipients.phone end as address
    ) as destination
    left join contact_addresses
      on contact_addresses.user_id = users.id and contact_addresses.address = destination.address
    where deliveries.id = $1
  `,
};

export async function loadDelivery(
  pool: Pool,
  deliveryId: string,
): Promise<LoadedDelivery | undefined> {
  const { rows } = await pool.query<JoinedRow>({
    ...LOAD_DELIVERY_STATEMENT,
    values: [deliveryId],
  });
  const [row] = rows;
  return row && { ...row, user: row, alert: row };
}
