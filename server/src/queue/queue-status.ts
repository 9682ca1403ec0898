import { sql } from 'kysely';
import type { Database } from '../db/database.js';

const MAX_JOB_DELAY_MS = 30_000;
/** Longer than the longest job, which is a call. */
const MAX_JOB_DURATION_MS = 300_000;

/**
 * Returns true if a job is overdue while no job is in progress. A backlog that is being worked
 * through is not a stall: reporting it would make a load balancer drop every instance at once.
 */
export async function isQueueStalled(db: Database): Promise<boolean> {
  const overdueBefore = new Date(Date.now() - MAX_JOB_DELAY_MS);
  const startedAfter = new Date(Date.now() - MAX_JOB_DURATION_MS);
  const { rows } = await sql`
    select from graphile_worker.jobs
    where run_at < ${overdueBefore} and locked_at is null and attempts < max_attempts
      and not exists (select from graphile_worker.jobs where locked_at > ${startedAfter})
    limit 1
  `.execute(db);
  return rows.length > 0;
}
