import { sql } from 'kysely';
import { db } from './server.js';

const { rows: tables } = await sql<{ name: string }>`
  select tablename as name from pg_tables where schemaname = 'public'
`.execute(db);

const selections = [...tables.map(table => table.name), 'graphile_worker.jobs'].map(
  name => sql`select ${name} || to_json(record) as text from ${sql.table(name)} as record`,
);

/** Returns every row of every table and every job, each as its table's name followed by JSON. */
export async function listDatabaseRows() {
  const { rows } = await sql<{ text: string }>`${sql.join(selections, sql` union all `)}`.execute(
    db,
  );
  return rows.map(row => row.text);
}
