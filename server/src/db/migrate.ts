import fs from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Kysely, Migrator, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

function createMigrator(pool: Pool): Migrator {
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY }),
  });
}

/** Brings the queue's schema and Holdfast's up to date. Returns the applied migrations' names. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });

  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error !== undefined) {
    throw new Error('Database migration failed', { cause: error });
  }
  return results.map(result => result.migrationName);
}

export async function listPendingMigrations(pool: Pool): Promise<string[]> {
  const migrations = await createMigrator(pool).getMigrations();
  return migrations.filter(({ executedAt }) => executedAt === undefined).map(({ name }) => name);
}
