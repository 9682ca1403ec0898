import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type routine_email_state as enum ('queued', 'sent', 'failed');

    create table routine_emails (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      state routine_email_state not null default 'queued',
      attempt_count integer not null default 0,
      expires_at timestamptz not null,
      sent_at timestamptz,
      created_at timestamptz not null,
      check ((state = 'sent') = (sent_at is not null))
    );
    create index on routine_emails (user_id);

    -- Holds reset codes and locations, so a row exists only while its email is queued.
    create table routine_email_contents (
      email_id uuid primary key references routine_emails on delete cascade,
      address text not null,
      subject text not null,
      text text not null,
      html text not null,
      opt_out_url text
    );
  `.execute(db);
}
