import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Joins the recipients of one contact after contact_id has become null. It needs no foreign
    -- key, because the recipients of an alert are deleted together.
    alter table recipients add column first_recipient_id uuid;

    update recipients
    set first_recipient_id = first_recipients.id
    from (
      select distinct on (alert_id, contact_id) id, alert_id, contact_id
      from recipients
      order by alert_id, contact_id, sort_order
    ) as first_recipients
    where recipients.alert_id = first_recipients.alert_id
      and recipients.contact_id = first_recipients.contact_id
      and recipients.id <> first_recipients.id;
  `.execute(db);
}
