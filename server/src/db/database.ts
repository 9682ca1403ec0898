import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.generated.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An alert on a quiet server must not wait for new connections.
    idleTimeoutMillis: 0,
    // Detects a database host that disappeared without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    ...overrides,
  });
  // An `error` event without a listener ends the process when PostgreSQL restarts.
  const logError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection failed');
  };
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
