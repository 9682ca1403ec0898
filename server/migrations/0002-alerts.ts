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
    create type delivery_error as enum (
      'provider_unavailable', 'not_available', 'address_rejected', 'undelivered',
      'busy', 'no_answer', 'call_rejected',
      'plan_restricted', 'opted_out', 'alert_ended', 'contact_deleted'
    );

    create table alerts (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      reason alert_reason not null,
      mode send_mode not null,
      message text not null,
      note text not null default '',
      -- The first fresh fix, or the approximate one until that arrives.
      initial_location jsonb,
      location jsonb,
      photo_id uuid references photos on delete set null,
      triggered_at timestamptz not null,
      created_at timestamptz not null,
      dispatched_at timestamptz,
      round integer not null default 1,
      next_round_at timestamptz,
      -- In sequential mode, the sort_order of the recipient whose turn it is.
      turn_sort_order integer,
      next_update_at timestamptz,
      has_unreported_fix boolean not null default false,
      resolved_at timestamptz,
      resolution alert_resolution,
      resolved_by_name text,
      -- Earlier than resolved_at if the user ended the alert while offline.
      ending_pressed_at timestamptz,
      -- A deleted alert keeps its row, without its content, until its all-clear has gone out.
      deleted_at timestamptz,
      check ((resolved_at is null) = (resolution is null)),
      check (deleted_at is null or resolved_at is not null)
    );
    create index on alerts (user_id, created_at desc, id desc);
    create index alerts_active on alerts (user_id) where resolved_at is null;
    create index on alerts (photo_id) where photo_id is not null;

    -- A trigger that was merged into an active alert, under the id that the phone gave it.
    create table duplicate_triggers (
      id uuid primary key,
      alert_id uuid not null references alerts on delete cascade,
      triggered_at timestamptz not null
    );
    create index on duplicate_triggers (alert_id);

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
      -- In sequential mode, when this recipient's turn is due. Null once it has started.
      starts_at timestamptz,
      responded_at timestamptz,
      has_resolved boolean not null default false,
      is_all_clear_owed boolean not null default false,
      unique (alert_id, sort_order)
    );
    create index on recipients (contact_id);
    create index on recipients (phone) where phone is not null;

    -- An all-clear covers several alerts, so its recipient can belong to another alert than
    -- alert_id, which is the alert whose ending it reports.
    create table deliveries (
      id uuid primary key default gen_random_uuid(),
      alert_id uuid not null references alerts on delete cascade,
      recipient_id uuid not null references recipients on delete cascade,
      kind delivery_kind not null,
      channel channel not null,
      round integer not null default 1,
      is_redial boolean not null default false,
      -- False for a location_update that reports that no fix has arrived.
      has_new_location boolean not null default false,
      state delivery_state not null,
      provider_id text,
      error delivery_error,
      attempt_count integer not null default 0,
      attempted_at timestamptz,
      is_in_flight boolean not null default false,
      -- Null while the delivery waits for its recipient's turn.
      due_at timestamptz,
      created_at timestamptz not null,
      check (state = 'queued' or not is_in_flight)
    );
    create index on deliveries (alert_id);
    create index on deliveries (recipient_id);
  `.execute(db);
}
