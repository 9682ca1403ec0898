import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table alerts add column follows_ending boolean not null default false;
  `.execute(db);
}
