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

type JoinedRow = Omit<LoadedDelivery, 'user' | 'alert'> & MessageUser & MessageAlert;

/** Runs before every attempt. It is plain SQL because building it with Kysely slows a burst. */
export async function loadDelivery(
  db: Database,
  deliveryId: string,
): Promise<LoadedDelivery | undefined> {
  const { rows } = await sql<JoinedRow>`
    select
      deliveries.*,
      recipients.contact_id, recipients.link_token,
      alerts.user_id, alerts.reason, alerts.message, alerts.note, alerts.location, alerts.photo_id,
      alerts.triggered_at, alerts.resolved_at, alerts.resolution, alerts.resolved_by_name,
      users.name, users.email, users.phone, users.time_zone, users.emergency_number,
      destination.address, opt_out_token,
      opted_out_at is not null or (
        channel = 'sms' and exists (select from sms_opt_outs where phone = destination.address)
      ) as is_opted_out,
      (has_sms_failed or has_call_failed or has_email_failed) is true as has_address_failed
    from deliveries
    join recipients on recipients.id = deliveries.recipient_id
    join alerts on alerts.id = deliveries.alert_id
    join users on users.id = alerts.user_id
    cross join lateral (
      select case channel when 'email' then recipients.email else recipients.phone end as address
    ) as destination
    left join contact_addresses
      on contact_addresses.user_id = users.id and contact_addresses.address = destination.address
    where deliveries.id = ${deliveryId}
  `.execute(db);
  const [row] = rows;
  return row && { ...row, user: row, alert: row };
}
