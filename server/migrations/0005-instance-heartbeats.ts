import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged, because every running instance rewrites its row each second.
    create unlogged table instance_heartbeats (
      instance_id uuid primary key,
      worker_pool_ids text[] not null,
      seen_at timestamptz not null
    );
  `.execute(db);
}
