import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type channel as enum ('sms', 'call', 'email');
    create type plan as enum ('free', 'monthly', 'annual', 'pass');
    create type send_mode as enum ('simultaneous', 'sequential');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      password_hash text not null,
      name text,
      phone text,
      country_code text,
      emergency_number text not null default '112',
      time_zone text not null default 'UTC',
      home_address text not null default '',
      access_notes text not null default '',
      medical_notes text not null default '',
      last_test_alert_at timestamptz,
      deletion_requested_at timestamptz,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table password_resets (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null,
      expires_at timestamptz not null
    );

    -- The columns are those that rate-limiter-flexible expects. The "C" collation lets the
    -- primary key serve a search by key prefix.
    create table rate_limits (
      key varchar(255) collate "C" primary key,
      points integer not null default 0,
      expire bigint
    );

    create table alert_settings (
      user_id uuid primary key references users on delete cascade,
      message text not null default '' check (char_length(message) <= 300),
      mode send_mode not null default 'simultaneous',
      sequential_wait_sec integer not null default 120
        check (sequential_wait_sec between 60 and 600),
      autodial boolean not null default false,
      include_photo boolean not null default true,
      live_updates boolean not null default true,
      update_interval_min integer not null default 5 check (update_interval_min between 1 and 60)
    );

    create table entitlements (
      user_id uuid primary key references users on delete cascade,
      plan plan not null default 'free',
      expires_at timestamptz,
      source text not null default 'default',
      started_at timestamptz,
      is_reminder_sent boolean not null default false
    );

    create table contacts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      phone text check (phone ~ '^[+][1-9][0-9]{7,14}$'),
      email text,
      use_sms boolean not null,
      use_call boolean not null,
      use_email boolean not null,
      receives_check_in boolean not null,
      sort_order integer not null,
      created_at timestamptz not null,
      check (phone is not null or email is not null)
    );
    create index on contacts (user_id);

    -- A row per email address or phone number that a user has entered. It outlives the contact,
    -- so that an opt-out still applies when the contact is deleted and added again.
    create table contact_addresses (
      user_id uuid not null references users on delete cascade,
      address text not null,
      opt_out_token text not null unique,
      opted_out_at timestamptz,
      introduced_at timestamptz,
      -- The channels on which the last delivery to this address failed permanently.
      has_sms_failed boolean not null default false,
      has_call_failed boolean not null default false,
      has_email_failed boolean not null default false,
      created_at timestamptz not null,
      primary key (user_id, address)
    );

    -- All users share the sender's number, so a STOP reply applies to all of them.
    create table sms_opt_outs (
      phone text primary key,
      created_at timestamptz not null
    );

    create table photos (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      jpeg bytea not null,
      -- True until the photo is attached to a dispatched alert.
      is_pending boolean not null default true,
      taken_at timestamptz not null,
      created_at timestamptz not null
    );
    create index on photos (user_id);
    create unique index photos_one_pending_per_user on photos (user_id) where is_pending;

    create table trigger_devices (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      ble_id text not null,
      battery_percent integer check (battery_percent between 0 and 100),
      last_seen timestamptz not null,
      created_at timestamptz not null,
      unique (user_id, ble_id)
    );
  `.execute(db);
}
