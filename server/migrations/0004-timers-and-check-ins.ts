import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type timer_state as enum ('running', 'cancelled', 'fired');

    create table timers (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      state timer_state not null,
      duration_sec integer not null check (duration_sec between 60 and 86400),
      note text not null default '',
      location jsonb,
      ends_at timestamptz not null,
      created_at timestamptz not null,
      -- The note and the location exist only for the alert that the timer may raise.
      check (state = 'running' or (note = '' and location is null))
    );
    create index on timers (user_id, created_at desc);
    create unique index timers_one_running_per_user on timers (user_id) where state = 'running';

    create table check_ins (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      location jsonb,
      checked_in_at timestamptz not null,
      created_at timestamptz not null
    );
    create index on check_ins (user_id, checked_in_at desc);

    create table check_in_emails (
      routine_email_id uuid primary key references routine_emails on delete cascade,
      check_in_id uuid not null references check_ins on delete cascade
    );
    create index on check_in_emails (check_in_id);

    create table check_in_schedules (
      user_id uuid primary key references users on delete cascade,
      times text[] not null check (cardinality(times) > 0),
      weekdays integer[] not null
        check (cardinality(weekdays) > 0 and weekdays <@ '{1, 2, 3, 4, 5, 6, 7}'),
      reminders_enabled boolean not null,
      missed_alert_enabled boolean not null,
      grace_min integer not null check (grace_min between 15 and 240),
      -- Text, because pg parses a date column in the time zone of the process.
      paused_until text check (paused_until ~ '^[0-9]{4}-[0-9]{2}-[0-9]{2}$'),
      -- The earliest due time that has not yet been checked for a missed check-in.
      next_due_at timestamptz,
      next_window_opens_at timestamptz,
      check (missed_alert_enabled = (next_due_at is not null)),
      check (missed_alert_enabled = (next_window_opens_at is not null))
    );

    -- A check-in made at window_opens_at or later ends the alert.
    create table missed_check_ins (
      alert_id uuid primary key references alerts on delete cascade,
      user_id uuid not null references users on delete cascade,
      window_opens_at timestamptz not null
    );
    create index on missed_check_ins (user_id);
  `.execute(db);
}
