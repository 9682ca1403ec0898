import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The session whose device reports the location. It is no foreign key, so that a concurrent
    -- sign-out can neither block nor fail an alert.
    alter table alerts add column source_token_hash text;
    alter table timers add column source_token_hash text;
  `.execute(db);
}
