import { sql } from 'kysely';
import { db } from './server.js';

const { rows: tables } = await sql<{ name: string }>`
  select tablename as name from pg_tables
  where schemaname = 'public' and tablename not like 'kysely%'
`.execute(db);

const selections = [
  ...tables.map(
    ({ name }) => sql`select ${name} || to_json(record) as text from ${sql.table(name)} as record`,
  ),
  // The worker deletes a finished job asynchronously, so a locked one can outlast `runDueJobs`.
  sql`select 'jobs' || to_json(job) from graphile_worker.jobs as job where locked_at is null`,
];

/** Returns every row and every waiting job, each as its table's name followed by JSON. */
export async function listDatabaseRows() {
  const query = sql<{ text: string }>`${sql.join(selections, sql` union all `)}`;
  const { rows } = await query.execute(db);
  return rows.map(row => row.text);
}
