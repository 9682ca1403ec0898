import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/database.js';

/** The dependencies that every router and task shares. */
export interface Context {
  db: Database;
  /** The pool behind `db`, for libraries that take a `pg` pool. */
  pool: Pool;
  logger: Logger;
  /** The address at which contacts open links, without a trailing slash. */
  publicUrl: string;
}
