import type { Pool } from 'pg';
import { readDatabaseUrl } from '../config.js';
import { checkConnection } from '../db/check-connection.js';
import { createPool } from '../db/database.js';
import { createLogger } from '../logger.js';
import { exitWithError } from '../startup-error.js';

/** Runs `command` against `DATABASE_URL` and prints the line that it returns. */
export async function runCommand(command: (pool: Pool) => Promise<string>): Promise<void> {
  try {
    const databaseUrl = readDatabaseUrl(process.env);
    await checkConnection(databaseUrl);
    const pool = createPool(databaseUrl, 2, createLogger('warn'));
    console.log(await command(pool));
    await pool.end();
  } catch (error) {
    exitWithError(error);
  }
}
