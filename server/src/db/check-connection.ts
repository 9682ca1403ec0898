import pg from 'pg';
import { StartupError } from '../startup-error.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Throws a `StartupError` that names `DATABASE_URL` unless PostgreSQL accepts a connection. */
export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A refusal on both IPv4 and IPv6 is an AggregateError, whose message is empty.
    const reason = error.message || error.code;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or correct DATABASE_URL.`,
    );
  });
  await client.end();
}
