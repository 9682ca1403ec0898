import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type alert_reason as enum (
      'button', 'timer', 'voice', 'earphone', 'bluetooth', 'widget', 'message_ext',
      'missed_checkin', 'test', 'duress'
    );
    create type alert_resolution as enum (
      'cancelled', 'stopped', 'safe', 'checked_in', 'contact', 'expired'
    );
    create type delivery_kind as enum (
      'sos', 'location_update', 'updates_stopped', 'all_clear', 'contact_resolution'
    );
    create type delivery_state as enum ('queued', 'sent', 'delivered', 'failed', 'skipped');

    create table alerts (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      reason alert_reason not null,
      mode send_mode not null,
      message text not null,
      note text not null default '',
      initial_location jsonb,
      location jsonb,
      photo_id uuid references photos on delete set null,
      triggered_at timestamptz not null,
      last_triggered_at timestamptz not null,
      created_at timestamptz not null,
      dispatched_at timestamptz,
      resolved_at timestamptz,
      resolution alert_resolution,
      resolved_by_name text,
      check ((resolved_at is null) = (resolution is null))
    );
    create index on alerts (user_id, created_at desc, id desc);
    create index on alerts (photo_id) where photo_id is not null;

    -- A contact as they were at dispatch, so that history outlives the contact.
    create table recipients (
      id uuid primary key default gen_random_uuid(),
      alert_id uuid not null references alerts on delete cascade,
      contact_id uuid references contacts on delete set null,
      sort_order integer not null,
      name text not null,
      phone text,
      email text,
      link_token text unique,
      responded_at timestamptz,
      unique (alert_id, sort_order)
    );
    create index on recipients (contact_id);
    create index on recipients (phone) where phone is not null;

    create table deliveries (
      id uuid primary key default gen_random_uuid(),
      alert_id uuid not null references alerts on delete cascade,
      recipient_id uuid not null references recipients on delete cascade,
      kind delivery_kind not null,
      channel channel not null,
      round integer not null default 1,
      state delivery_state not null,
      provider_id text,
      error text,
      attempt_count integer not null default 0,
      attempted_at timestamptz,
      created_at timestamptz not null
    );
    create index on deliveries (alert_id);
    create index on deliveries (recipient_id);
  `.execute(db);
}
