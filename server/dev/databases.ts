import pg from 'pg';
import { pino } from 'pino';
import { checkConnection } from '../src/db/check-connection.js';
import { createPool } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/holdfast_dev';
}

export function getDevDatabaseName(): string {
  return decodeURIComponent(new URL(getDevDatabaseUrl()).pathname.slice(1));
}

/** Returns the address of the database `name` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery<Row extends pg.QueryResultRow>(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult<Row>> {
  const adminUrl = getDatabaseUrl('postgres');
  await checkConnection(adminUrl);
  const client = new pg.Client({ connectionString: adminUrl });
  await client.connect();
  try {
    return await client.query<Row>(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, migrates it and returns its address. */
export async function prepareDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
  const pool = createPool(getDatabaseUrl(name), 2, pino({ level: 'error' }));
  await migrateDatabase(pool).finally(() => pool.end());
  return getDatabaseUrl(name);
}

/** Creates the database `name` as a copy of `templateName` and returns its address. */
export async function copyDatabase(templateName: string, name: string): Promise<string> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
